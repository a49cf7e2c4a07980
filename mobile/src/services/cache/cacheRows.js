// The query cache as AsyncStorage rows: one for each query, and one for each page of a project's tickets.
import { hashKey } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';
import { EMPTY_LIST, mergeRows } from './ticketList';

const isList = ([name]) => name === queryKeys.allTickets[0];

// Tickets repeat their field names, their project and their people, so a page is stored by column, each value once.
function pack(tickets) {
  const columns = Object.keys(tickets[0]).map((field) => {
    const values = [...new Set(tickets.map((ticket) => ticket[field]))];
    return [field, values, tickets.map((ticket) => values.indexOf(ticket[field]))];
  });
  return { count: tickets.length, columns };
}

function unpack({ count, columns }) {
  const tickets = Array.from({ length: count }, () => ({}));
  for (const [field, values, picks] of columns) picks.forEach((pick, row) => (tickets[row][field] = values[pick]));
  return tickets;
}

const stamps = new WeakMap();

/** Differs between any two states of a page, since a ticket's `seq` only grows. */
function stampOf(page) {
  if (!stamps.has(page))
    stamps.set(
      page,
      page.reduce((sum, { seq }) => sum + seq, 0),
    );
  return stamps.get(page);
}

const stampOfList = ({ pages }) => Object.values(pages).map(stampOf).join();

function rowsOfQuery({ queryKey, queryHash, state: { data, dataUpdatedAt } }) {
  const row = (stored) => ({
    name: queryHash,
    source: data,
    text: () => JSON.stringify({ queryKey, dataUpdatedAt, ...stored() }),
  });
  if (!isList(queryKey)) return [row(() => ({ data }))];
  const pages = Object.entries(data.pages).map(([number, page]) => ({
    name: `${queryHash}${number}`,
    source: page,
    text: () => JSON.stringify({ pageOf: queryHash, ...pack(page) }),
  }));
  return [row(() => ({ cursor: data.cursor, role: data.role, stamp: stampOfList(data) })), ...pages.reverse()];
}

/** Rows as { name, source, text() }. A row's text changes only when its `source` is another object. */
export const toRows = (queries) => queries.flatMap(rowsOfQuery);

function readList({ queryKey, cursor, role, stamp }, rows) {
  const hash = hashKey(queryKey);
  const list = mergeRows(EMPTY_LIST, rows.filter((row) => row.pageOf === hash).flatMap(unpack));
  // A page may be missing for want of room, or be another tab's. Then the list is shown, and fetched whole.
  return { ...list, role, cursor: stampOfList(list) === stamp ? cursor : null };
}

export function toQueries(texts) {
  const rows = texts.map((text) => JSON.parse(text));
  return rows
    .filter((row) => row.queryKey)
    .map((row) => ({
      queryKey: row.queryKey,
      queryHash: hashKey(row.queryKey),
      state: {
        status: 'success',
        data: isList(row.queryKey) ? readList(row, rows) : row.data,
        ...{ dataUpdatedAt: row.dataUpdatedAt, dataUpdateCount: 1, isInvalidated: false },
        ...{ error: null, errorUpdatedAt: 0, errorUpdateCount: 0, fetchFailureCount: 0, fetchFailureReason: null },
      },
    }));
}
