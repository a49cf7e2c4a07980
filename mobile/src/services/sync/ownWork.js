import { isAwaitingReview, isLive, isOpen } from '@domain/statuses';

const MOST_ASSIGNED = 300;
const MOST_CREATED = 100;

export const isOwnWork = (ticket, userId) =>
  ticket.assigneeId === userId ? isOpen(ticket) : ticket.creatorId === userId && isLive(ticket);

/** Whether the next step is this person's, so that they will want its photos at full size. */
export const needsWholePhotos = (ticket, userId) => ticket.assigneeId === userId || isAwaitingReview(ticket);

/** The tickets worth fetching ahead, in that order. */
export function ownWorkOf(rows, userId) {
  const own = rows.filter((row) => isOwnWork(row, userId)).sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  return [
    ...own.filter((row) => row.assigneeId === userId).slice(0, MOST_ASSIGNED),
    ...own.filter((row) => row.assigneeId !== userId).slice(0, MOST_CREATED),
  ];
}
