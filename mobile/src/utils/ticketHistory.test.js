import { timelineOf } from './ticketHistory';

const at = (hour) => `2026-03-02T${hour}:00:00.000Z`;
const event = (action, round, hour) => ({ id: `${action}${round}`, action, round, at: at(hour) });
const proof = (id, round, hour) => ({ id, kind: 'completion', round, uploadedAt: at(hour) });
const outline = (ticket) =>
  timelineOf(ticket).map(({ action, photos }) => [action, ...photos.map(({ id }) => id)].join(' '));

it('keeps each round’s photos with its own Complete', () => {
  const events = [event('send', 1, 10), event('complete', 1, 12), event('reopen', 2, 13), event('complete', 2, 15)];
  const photos = [{ id: 'before', kind: 'issue', round: 1 }, proof('a', 1, 11), proof('b', 1, 11), proof('c', 2, 14)];
  expect(outline({ round: 2, events, photos })).toEqual(['send', 'complete a b', 'reopen', 'complete c']);
});

it('still shows proof that arrived without its Complete', () => {
  const events = [event('send', 1, 10), event('start', 1, 11), event('cancel', 1, 13)];
  expect(outline({ round: 1, events, photos: [proof('a', 1, 12)] })).toEqual(['send', 'start', 'photos a', 'cancel']);
});
