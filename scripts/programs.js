// The outside programs that some test suites need.
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export const PROGRAMS = {
  chromium: {
    commands: ['chromium', 'chromium-browser', 'google-chrome'],
    suite: 'the browser tests',
    get: 'apt-get install chromium, or set CHROMIUM to its path',
  },
  postgres: { suite: 'the PostgreSQL and several-server tests', get: 'apt-get install postgresql' },
  weed: { suite: 'the S3 and several-server tests', get: 'micromamba install -c conda-forge seaweedfs' },
  'llama-server': { suite: 'the language model tests', get: 'micromamba install -c conda-forge llama.cpp' },
};

function searchFolders() {
  const postgresVersions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  return [
    ...process.env.PATH.split(delimiter),
    ...postgresVersions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
    join(import.meta.dirname, '../.tools/bin'),
  ];
}

/** The program's full path, or undefined. A variable named after it (LLAMA_SERVER) overrides the search. */
export function findProgram(name) {
  const commands = PROGRAMS[name].commands ?? [name];
  const candidates = searchFolders().flatMap((folder) => commands.map((command) => join(folder, command)));
  return process.env[name.toUpperCase().replace('-', '_')] ?? candidates.find(existsSync);
}
