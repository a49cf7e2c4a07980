import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { filesFolder } from '../files/open-store.js';
import { PLAN_BOUNDS } from '../sample/site.js';
import { formOf } from './client.js';

/** One scene, red at top left when upright, in several encodings. */
export const fixture = (name) => readFileSync(join(import.meta.dirname, '../photos/fixtures', name));

export const PHOTO = fixture('orientation-1.jpg');

/** The arguments of a person's `call` or `send`. */
export const photoRequest = (ticket, { bytes = PHOTO, ...fields } = {}) => [
  'POST',
  `/tickets/${ticket.id}/photos`,
  formOf({ kind: 'issue', ...fields }, bytes),
];

export const planRequest = ({ path }, { bytes = PHOTO, ...fields } = {}) => [
  'POST',
  `${path}/plans`,
  formOf({ name: 'C-101', ...PLAN_BOUNDS, ...fields }, bytes),
];

export const storedFiles = (dataDir) => readdir(filesFolder(dataDir));

export const pictureForm = async (fields) => formOf(fields, PHOTO);

export const addProof = (person, ticket) => person.call(...photoRequest(ticket, { kind: 'completion' }));
