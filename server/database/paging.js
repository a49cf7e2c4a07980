import * as z from 'zod';
import { id } from '../../domain/inputs/fields.js';

export const pageLimit = (most) => {
  const message = `The limit must be a whole number from 1 to ${most}.`;
  return z.coerce.number(message).int(message).min(1, message).max(most, message);
};

export const pageQuery = z.object({
  after: id('The page to continue from').optional(),
  limit: pageLimit(1000).default(200),
});

/** One page of `query`, in the order its rows were made. Rows that are added or changed meanwhile move no others. */
export async function readPage(query, { after, limit }, { column = 'id', newestFirst = false, present } = {}) {
  const rows = await query
    .$if(Boolean(after), (rest) => rest.where(column, newestFirst ? '<' : '>', after))
    .orderBy(column, newestFirst ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  return { items: present ? page.map(present) : page, next: rows.length > limit ? page.at(-1).id : null };
}
