import { newId } from '../database/ids.js';
import { rewriteReplays } from '../database/replays.js';
import { emailIdsDeletedSince } from '../emails/queries.js';
import { answersUsing, insertMessages, pageOfMessages, updateMessage } from './queries.js';

const NO_SOURCES = { sourceTicketIds: [], sourceEmailIds: [], citations: [], usedEmailIds: [], memo: null };

const PLAIN = { ...NO_SOURCES, answeredBy: null, modelProblem: null, withdrawn: false };

// The whole answer goes: a sum or a date from the email can be in any sentence.
const WITHDRAWN = {
  ...NO_SOURCES,
  text: 'This answer used an email that has since been deleted. Ask again for a current one.',
  modelProblem: null,
  withdrawn: true,
};

const present = ({ usedEmailIds, memo, ...message }) => message;

export async function historyOf(db, member, page) {
  const { items, next } = await pageOfMessages(db, member, page);
  return { items: items.map(present), next };
}

/** Stores a question with its answer. `position` is where the feed stood when the answer was made. */
export async function recordExchange(tx, question, { position, ...answer }) {
  const { projectId, userId } = tx.member;
  const deletedMeanwhile = await emailIdsDeletedSince(tx.db, projectId, position);
  const isOutdated = deletedMeanwhile.some((id) => answer.usedEmailIds.includes(id));
  const message = (fields) => ({ id: newId(), projectId, userId, at: tx.now, ...PLAIN, ...fields });
  const asked = message({ role: 'user', text: question });
  const answered = message({ role: 'assistant', ...answer, ...(isOutdated && WITHDRAWN) });
  await insertMessages(tx.db, [asked, answered]);
  return present(answered);
}

export async function withdrawAnswersUsing(tx, emailId) {
  const withdrawn = new Map();
  for (const answer of await answersUsing(tx.db, tx.project.id, emailId)) {
    await updateMessage(tx.db, { ...answer, ...WITHDRAWN });
    withdrawn.set(answer.id, present({ ...answer, ...WITHDRAWN }));
  }
  if (withdrawn.size > 0) await rewriteReplays(tx.db, tx.project.id, '"answeredBy"', ({ id }) => withdrawn.get(id));
}
