import { commentsOf, eventsOf, photosOf } from './history-queries.js';
import { ticketsChangedSince } from './queries.js';

const PARTS = { photos: photosOf, events: eventsOf, comments: commentsOf };

const AT_ONCE = 100;

/** The tickets, each with its `photos`, `events` and `comments`. */
export async function withHistory(db, tickets) {
  const byId = new Map(tickets.map((ticket) => [ticket.id, { ...ticket, photos: [], events: [], comments: [] }]));
  for (const [part, read] of Object.entries(PARTS)) {
    for (const row of await read(db, [...byId.keys()])) byId.get(row.ticketId)[part].push(row);
  }
  return [...byId.values()];
}

export const fullTicket = async (db, ticket) => (await withHistory(db, [ticket]))[0];

/** Yields, in batches, every ticket that changed after the feed position `seq`: drafts too, with their history. */
export async function* changedTickets(db, projectId, seq) {
  let tickets = await ticketsChangedSince(db, projectId, seq, AT_ONCE);
  while (tickets.length > 0) {
    yield await withHistory(db, tickets);
    tickets = await ticketsChangedSince(db, projectId, tickets.at(-1).seq, AT_ONCE);
  }
}
