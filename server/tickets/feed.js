// A full list goes by ticket number, which never changes; a list of changes goes by feed position.
// Either way `cursor` is a position from before the walk, so whatever changes during it is in the next `?since=`.
import * as z from 'zod';
import { canCatchUp } from '../../domain/feed.js';
import { canManage } from '../../domain/roles.js';
import { pageLimit } from '../database/paging.js';
import { feedPosition } from '../projects/queries.js';
import { pageBy } from './queries.js';

const LARGEST_PAGE = 2500;

const BAD_CURSOR = 'Pass the cursor that the last list gave.';
const BAD_PAGE = 'Pass the `next` that the last page gave.';

export const feedQuery = z.object({
  since: z
    .string(BAD_CURSOR)
    .regex(/^\d{1,9}$/, BAD_CURSOR)
    .optional(),
  after: z
    .string(BAD_PAGE)
    .regex(/^(number|seq)\.\d{1,9}\.\d{1,9}$/, BAD_PAGE)
    .optional(),
  limit: pageLimit(LARGEST_PAGE).default(LARGEST_PAGE),
});

async function placeInWalk(db, projectId, { since, after }) {
  if (after) {
    const [order, last, cursor] = after.split('.');
    return { order, last: Number(last), cursor: Number(cursor) };
  }
  const cursor = await feedPosition(db, projectId);
  const isCatchingUp = since !== undefined && canCatchUp(since, cursor);
  return isCatchingUp ? { order: 'seq', last: Number(since), cursor } : { order: 'number', last: 0, cursor };
}

/** One page as JSON, joined from the stored tickets without parsing them. */
export async function pageOfTickets(db, member, query) {
  const { projectId, userId } = member;
  const { limit } = query;
  const { order, last, cursor } = await placeInWalk(db, projectId, query);
  const seesPrivate = Number(canManage(member));
  const page = await pageBy[order](db, { projectId, userId, seesPrivate, after: last, limit });
  const next = page.count === limit ? `${order}.${page.last}.${cursor}` : null;
  const parts = ['{"items":[', page.documents ?? '', `],"next":${JSON.stringify(next)},"cursor":"${cursor}"}`];
  return Buffer.concat(parts.map((part) => (Buffer.isBuffer(part) ? part : Buffer.from(part))));
}
