import { answerWithModel, EMAILS_TO_RANK } from './model/answer.js';
import { lastAnswer } from './queries.js';

/** The built-in answer, worded by the operator's language model where there is one. Stores nothing. */
export async function ask(assistant, member, { question, timeZone }) {
  const { db, model, answerers } = assistant;
  const { projectId } = member;
  const options = {
    now: new Date(),
    timeZone: timeZone ?? 'UTC',
    previous: (await lastAnswer(db, member))?.memo ?? undefined,
  };
  const found = await answerers.answer(projectId, { question, options, emailsToRank: model.url ? EMAILS_TO_RANK : 0 });

  const { text, citations, sourceTicketIds, sourceEmailIds, memo = null } = found.answer;
  const builtIn = {
    text,
    citations,
    sourceTicketIds,
    sourceEmailIds,
    usedEmailIds: sourceEmailIds,
    answeredBy: 'built-in',
  };
  const worded = model.url && (await answerWithModel(assistant, { ...found, ...options, projectId, question }));
  return { ...builtIn, ...worded, memo, position: found.position };
}
