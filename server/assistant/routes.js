import { questionInput } from '../../domain/inputs/question.js';
import { canManage } from '../../domain/roles.js';
import { pageQuery } from '../database/paging.js';
import { inProject } from '../http/guards.js';
import { listOf } from '../http/shapes.js';
import { createAnswerers } from './answerers.js';
import { ask } from './ask.js';
import { historyOf, recordExchange } from './history.js';
import { messageShape } from './shapes.js';

export async function assistantRoutes(app) {
  const answerers = createAnswerers(app);
  const closing = new AbortController();
  const assistant = { db: app.db, log: app.log, model: app.settings.assistant, answerers, closing: closing.signal };
  app.onProjectDeleted(answerers.forget);
  // Questions that wait for a model get the built-in answer, and so do not hold up a shutdown.
  app.addHook('preClose', async () => closing.abort());
  app.addHook('onClose', answerers.close);

  app.post(
    '/projects/:id/assistant',
    {
      onRequest: inProject(canManage),
      config: { rateLimit: { max: 600, timeWindow: '1 minute' } },
      schema: { summary: 'Ask where the project stands', body: questionInput, response: { 200: messageShape } },
    },
    async (request) => {
      const answer = await ask(assistant, request.member, request.body);
      return request.write((tx) => recordExchange(tx, request.body.question, answer), { evenIfArchived: true });
    },
  );

  app.get(
    '/projects/:id/assistant',
    {
      onRequest: inProject(canManage),
      schema: {
        summary: "The caller's questions and their answers, newest first",
        querystring: pageQuery,
        response: { 200: listOf(messageShape) },
      },
    },
    (request) => {
      // Ask Status opens with this list, so the index is built while the question is typed.
      answerers.prepare(request.member.projectId);
      return historyOf(app.db, request.member, request.query);
    },
  );
}
