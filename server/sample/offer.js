import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROLE_LABELS } from '../../domain/roles.js';
import { findUserRow } from '../sign-in/user-queries.js';
import { SAMPLE_SIGN_INS } from './people.js';

const isNew = (folder) =>
  readdir(folder).then(
    (names) => names.length === 0,
    (error) => error.code === 'ENOENT',
  );

/** The server starts with or without it. */
export async function makeSampleIfNew({ sample, dataDir }) {
  if (!sample || !(await isNew(dataDir))) return;
  console.log('Making the sample project…');
  await promisify(execFile)(process.execPath, [join(import.meta.dirname, 'make.js')]).catch((error) =>
    console.error(`The sample project could not be made.\n${error.stderr}`),
  );
}

export async function sampleSignIns({ settings, db }) {
  if (settings.mode !== 'local' || !(await findUserRow(db, SAMPLE_SIGN_INS[0].email))) return [];
  const people = SAMPLE_SIGN_INS.map(({ email, role }) => `  ${ROLE_LABELS[role].padEnd(14)}${email}`);
  return ['To see the sample project, sign in as:', ...people];
}
