#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { readSettings } from './settings.js';

const HELP = `Usage: jobsite COMMAND

  local          Try Jobsite on this computer: any e-mail address signs in with the code 000000
  serve          Run it for real: codes are random, and mailed through SMTP_URL or else printed here
  backup FILE    Write all records and files to FILE; the server may be running
  restore FILE   Read them back, into SQLite or PostgreSQL; its servers must be stopped

  --replace      Let backup overwrite FILE, or restore overwrite the data that is there
  -h, --help     Show this

Settings come from the environment. The main ones are PORT (3000), HOST, DATA_DIR (.jobsite; for local,
.jobsite-local), PUBLIC_URL, SMTP_URL, MAIL_FROM and DATABASE_URL. docs/running.md has them all.`;

const OPTIONS = { help: { type: 'boolean', short: 'h' }, replace: { type: 'boolean' } };

class UsageError extends Error {}

const serverCommand = (mode) => ({
  operands: 0,
  run: async () => {
    const settings = readSettings(mode, process.env);
    await (await import('./run-server.js')).runServer(settings);
  },
});

async function backupCommand(file, options) {
  const { backUp } = await import('./backup/backup.js');
  const { records, files, lost } = await backUp(readSettings('serve', process.env), file, options);
  console.log(`Backed up ${records} records and ${files} files to ${file}.`);
  if (lost.length === 0) return;
  throw new Error(
    `The backup lacks ${lost.length} file(s) that the file store does not have, such as ${lost[0]}. Check DATA_DIR and the S3 settings.`,
  );
}

async function restoreCommand(file, options) {
  const { restore } = await import('./backup/restore.js');
  const { records, files } = await restore(readSettings('serve', process.env), file, options);
  console.log(`Restored ${records} records and ${files} files from ${file}.`);
}

const COMMANDS = new Map([
  ['local', serverCommand('local')],
  ['serve', serverCommand('serve')],
  ['backup', { operands: 1, run: backupCommand }],
  ['restore', { operands: 1, run: restoreCommand }],
]);

async function main() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(HELP);
  const [name, ...operands] = positionals;
  const command = COMMANDS.get(name);
  if (!command) throw new UsageError(name ? `There is no command "${name}".` : 'Name a command.');
  if (operands.length !== command.operands) {
    throw new UsageError(`\`jobsite ${name}\` takes ${command.operands ? 'one file name' : 'no arguments'}.`);
  }
  await command.run(...operands, values);
}

main().catch((error) => {
  const isMisuse = error instanceof UsageError || error.code?.startsWith?.('ERR_PARSE_ARGS');
  const isBug = !isMisuse && (error instanceof TypeError || error instanceof ReferenceError);
  console.error(isBug ? error : `${error.message}${isMisuse ? `\n\n${HELP}` : ''}`);
  process.exit(isMisuse ? 2 : 1);
});
