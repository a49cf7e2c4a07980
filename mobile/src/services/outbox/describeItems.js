import { groupByTicket, isParked } from './order';

/** Unsent items as screens see them. `sending` maps the ids under way to their progress. */
export function describeItems(items, sending) {
  const groups = groupByTicket(items);
  function stateOf(item) {
    if (item.refused) return 'refused';
    if (isParked(item, groups.get(item.ticketId))) return 'blocked';
    return item.id in sending ? 'sending' : 'waiting';
  }
  return items.map((item) => {
    const { id, op, ticketId, projectId, payload, at, attempts, lastError, before, after } = item;
    return {
      ...{ id, op, ticketId, projectId, payload, at, attempts, lastError, ticket: before },
      state: stateOf(item),
      progress: sending[id] ?? 0,
      conflict: after ? { before, after } : null,
    };
  });
}
