import multipart from '@fastify/multipart';
import { MB } from '../../domain/limits.js';
import { parseInput } from '../http/errors.js';
import { refuse } from '../http/refusals.js';

const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 4096 };
const TOO_LARGE = 'FST_REQ_FILE_TOO_LARGE';
const ROOM_FOR_FIELDS = MB / 8;

// An upload is held in memory until it is answered.
const UPLOADS_AT_ONCE = 16;

/** Fails as soon as the limit is passed; `toBuffer` alone would wait for the rest to arrive. */
const readFilePart = (part) =>
  new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(Object.assign(new Error('Past the limit'), { code: TOO_LARGE })));
    part.toBuffer().then(resolve, reject);
  });

async function readParts(request, fileSize) {
  const form = { fields: {} };
  for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize } })) {
    if (part.file) form.bytes = await readFilePart(part);
    else form.fields[part.fieldname] = part.value;
  }
  return form;
}

async function readForm(request, { thing, schema, maxBytes }) {
  const tooLarge = () => refuse.tooLarge(`A ${thing} can be at most ${maxBytes / MB} MB. Send a smaller copy.`);
  if (!request.isMultipart()) throw refuse.wrongKind(`Send the ${thing} as a multipart form, in a part named "file".`);
  if (request.headers['content-length'] > maxBytes + ROOM_FOR_FIELDS) throw tooLarge();

  const { fields, bytes } = await readParts(request, maxBytes).catch((error) => {
    if (error.code === TOO_LARGE) throw tooLarge();
    throw refuse.badInput(
      `The form cannot be read. It must be whole, with one file and at most ${FORM_LIMITS.fields} fields.`,
    );
  });
  const input = parseInput(schema, fields);
  if (!bytes?.length) throw refuse.badField('file', `The ${thing} is missing or empty. Choose it again.`);
  return { ...input, bytes };
}

const underWay = new Map();

/** A route handler that reads a form with one file, and calls `use(request, { ...fields, bytes })`. */
export const uploadHandler = (rules, use) => async (request) => {
  const { id } = request.user;
  const others = underWay.get(id) ?? 0;
  if (others >= UPLOADS_AT_ONCE) throw refuse.tooOften('uploads at once', 5);
  underWay.set(id, others + 1);
  try {
    return await use(request, await readForm(request, rules));
  } finally {
    if (underWay.get(id) > 1) underWay.set(id, underWay.get(id) - 1);
    else underWay.delete(id);
  }
};

export const acceptUploads = (app) => app.register(multipart);
