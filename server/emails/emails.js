import { excerpt } from '../../domain/email-text.js';
import { UNKNOWN_HOUR } from '../../domain/inputs/email.js';
import { withdrawAnswersUsing } from '../assistant/history.js';
import { newId } from '../database/ids.js';
import { rewriteReplays } from '../database/replays.js';
import { refuse } from '../http/refusals.js';
import { announceProject } from '../projects/announce.js';
import { fold, prepareEmail } from './prepare.js';
import { deleteEmailRow, findEmail, findTwin, insertEmail, newestEmails } from './queries.js';

const PREVIEW_LENGTH = 140;

export const presentEmail = ({ datedAt, truncated, ...email }) => ({ ...email, truncated: Boolean(truncated) });

/** Stores what `prepareEmail` gave, unless the project has it already. */
export async function storeEmail(tx, prepared, { sentAt = prepared.sentAt } = {}) {
  const projectId = tx.project.id;
  const twin = await findTwin(tx.db, projectId, prepared);
  if (twin) return { ...presentEmail(twin), duplicate: true };

  const id = newId();
  const origin = { importedBy: tx.member.userId, importedAt: tx.now };
  await insertEmail(tx.db, {
    ...prepared,
    ...origin,
    id,
    projectId,
    seq: tx.nextSeq(),
    sentAt,
    datedAt: sentAt ?? tx.now,
  });
  announceProject(tx);
  return { ...presentEmail(await findEmail(tx.db, id)), duplicate: false };
}

const asTime = (date) => new Date(date.includes('T') ? date : date + UNKNOWN_HOUR).toISOString();

/** With no date, a pasted email is dated now. */
export function pasteEmail(tx, { sentAt, ...fields }) {
  const prepared = prepareEmail({ ...fields, sentAt: sentAt && asTime(sentAt) });
  if (!prepared.body.trim()) throw refuse.badField('body', 'The message is required.');
  return storeEmail(tx, prepared, { sentAt: prepared.sentAt ?? tx.now });
}

export async function listEmails(db, projectId, { q = '', brief, after, limit }) {
  const words = fold(q).split(/\s+/).filter(Boolean);
  const [datedAt, id] = after?.split('_') ?? [];
  const rows = await newestEmails(db, projectId, { words, after: after && { datedAt, id }, limit: limit + 1 });
  const page = rows.slice(0, limit);
  const briefly = ({ body, ...email }) => ({ ...email, preview: excerpt(body, PREVIEW_LENGTH, q.split(/\s/)[0]) });
  return {
    items: page.map(presentEmail).map((email) => (brief ? briefly(email) : email)),
    next: rows.length > limit ? `${page.at(-1).datedAt}_${page.at(-1).id}` : null,
  };
}

/** Its words leave the answers that used it and the replies kept for repeats, too. */
export async function deleteEmail(tx, id) {
  const projectId = tx.project.id;
  if (!(await deleteEmailRow(tx.db, { id, projectId, seq: tx.nextSeq() }))) throw refuse.notFound('email');
  await rewriteReplays(tx.db, projectId, id, (answer) => answer.id === id && { id, projectId, deleted: true });
  await withdrawAnswersUsing(tx, id);
  announceProject(tx);
}
