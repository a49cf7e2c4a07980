import * as z from 'zod';
import { EMAIL_LIMITS, emailInput, emailSearchInput } from '../../domain/inputs/email.js';
import { canManage } from '../../domain/roles.js';
import { pageLimit } from '../database/paging.js';
import { acceptUploads, uploadHandler } from '../files/upload.js';
import { parseInput } from '../http/errors.js';
import { inProject, onRecord } from '../http/guards.js';
import { listOf, nothing } from '../http/shapes.js';
import { deleteEmail, listEmails, pasteEmail, presentEmail, storeEmail } from './emails.js';
import { createFileReader } from './file-reader.js';
import { findEmail } from './queries.js';
import { emailShape, importedEmailShape, listedEmailShape } from './shapes.js';

const BAD_PAGE = 'The page to continue from is not one that this list gave.';

const listQuery = z.object({
  q: emailSearchInput.optional(),
  brief: z.stringbool('Brief must be true or false.').optional(),
  after: z
    .string(BAD_PAGE)
    .regex(/^[\dT:.Z-]{24}_[\da-f-]{36}$/, BAD_PAGE)
    .optional(),
  limit: pageLimit(200).default(50),
});

const noFields = z.object({});

export async function emailRoutes(app) {
  await acceptUploads(app);
  const reader = createFileReader();
  app.addHook('onClose', reader.close);

  const importFile = uploadHandler(
    { thing: 'saved email', schema: noFields, maxBytes: EMAIL_LIMITS.fileBytes },
    async (request, { bytes }) => {
      const email = await reader.read(bytes);
      return request.write((tx) => storeEmail(tx, email));
    },
  );

  function importPasted(request) {
    const fields = parseInput(emailInput, request.body);
    return request.write((tx) => pasteEmail(tx, fields));
  }

  app.post(
    '/projects/:id/emails',
    {
      onRequest: inProject(canManage),
      config: { rateLimit: { max: 3000, timeWindow: '1 minute' } },
      // The body is JSON or a form, so the handler checks it.
      validatorCompiler: () => () => true,
      schema: {
        summary: 'Import an email, pasted or as an .eml file',
        body: emailInput,
        form: noFields,
        response: { 200: importedEmailShape },
      },
    },
    (request) => (request.isMultipart() ? importFile(request) : importPasted(request)),
  );

  app.get(
    '/projects/:id/emails',
    {
      onRequest: inProject(canManage),
      schema: {
        summary: "List or search a project's emails, newest first",
        querystring: listQuery,
        response: { 200: listOf(listedEmailShape) },
      },
    },
    (request) => listEmails(app.db, request.member.projectId, request.query),
  );

  const onRequest = onRecord('email', findEmail, canManage);

  app.get(
    '/emails/:id',
    { onRequest, schema: { summary: 'Read an email', response: { 200: emailShape } } },
    (request) => presentEmail(request.record),
  );

  app.delete(
    '/emails/:id',
    { onRequest, schema: { summary: 'Delete an email', response: { 200: nothing } } },
    (request) => request.write((tx) => deleteEmail(tx, request.record.id)),
  );
}
