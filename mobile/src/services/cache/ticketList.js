// A project's cached tickets: { cursor, role, openCount, pages }. Rows are paged by number, so that a change copies,
// and stores again, one page and not the project. `cursor` is null until the list is known to be whole for `role`.
import { isOpen } from '@domain/statuses';

const PAGE_SIZE = 50;

export const EMPTY_LIST = { cursor: null, role: null, openCount: 0, pages: {} };

const pageOf = (number) => Math.floor(number / PAGE_SIZE);

export const rowAt = (list, number) => list?.pages[pageOf(number)]?.find((row) => row.number === number);

const toRow = ({ photos, events, comments, ...row }) => ({ ...row, sync: null });

/** Of two copies of a ticket the one further along the change feed wins, in whatever order they come. */
export function mergeRows(list, tickets) {
  const touched = {};
  let { openCount } = list;
  for (const ticket of tickets) {
    const pageNumber = pageOf(ticket.number);
    const page = touched[pageNumber] ?? list.pages[pageNumber] ?? [];
    const known = page.find((row) => row.number === ticket.number);
    if (known?.id === ticket.id && known.seq >= ticket.seq) continue;
    touched[pageNumber] = [...page.filter((row) => row !== known), toRow(ticket)];
    openCount += Number(isOpen(ticket)) - Number(Boolean(known) && isOpen(known));
  }
  if (Object.keys(touched).length === 0) return list;
  Object.values(touched).forEach((page) => page.sort((a, b) => a.number - b.number));
  return { ...list, openCount, pages: { ...list.pages, ...touched } };
}

const flattened = new WeakMap();

/** Every row by number; the same array for as long as no row changes. */
export function rowsOf({ pages }) {
  if (!flattened.has(pages)) flattened.set(pages, [].concat(...Object.values(pages)));
  return flattened.get(pages);
}
