import { MOVES } from '@domain/moves';

const HANDED_OVER = { action: 'cancel', note: 'This work is going to someone else.' };

// A form's empty text and a missing value are the same thing.
const differs = (a, b) => (a === '' ? null : (a ?? null)) !== (b === '' ? null : (b ?? null));

/** Turns what a person does into outbox items. Each resolves once they are on disk. */
export function createWrites({ outbox, newId, now }) {
  function itemFor(ticket, op, payload, extra) {
    const { photos, events, comments, sync, ...before } = ticket;
    const { id: ticketId, projectId } = ticket;
    return { id: newId(), op, ticketId, projectId, payload, before, at: now(), attempts: 0, lastError: null, ...extra };
  }

  const photoItems = (ticket, kind, photos = []) =>
    photos.map(({ id, file, takenAt, lat, lng }) => itemFor(ticket, 'photo', { id, kind, file, takenAt, lat, lng }));

  return {
    /** `replaces` is a ticket that is cancelled along with it. */
    async create(projectId, fields, { id = newId(), send = false, photos, replaces } = {}) {
      const ticket = { id, projectId, title: fields.title, number: null };
      const creation = itemFor(ticket, 'create', { ...fields, send }, { version: 0 });
      const cancelling = replaces ? [itemFor(replaces, 'move', HANDED_OVER, { version: replaces.version })] : [];
      await outbox.add([creation, ...photoItems(ticket, 'issue', photos), ...cancelling]);
      return ticket.id;
    },

    edit(ticket, fields, { photos } = {}) {
      // Only what changed is sent, so that a retry after a conflict leaves the other person's fields alone.
      const changed = Object.entries(fields).filter(
        ([name, value]) => value !== undefined && differs(value, ticket[name]),
      );
      const edit = itemFor(ticket, 'edit', Object.fromEntries(changed), { version: ticket.version });
      return outbox.add([...(changed.length > 0 ? [edit] : []), ...photoItems(ticket, 'issue', photos)]);
    },

    move(ticket, action, { note, assigneeId, photos } = {}) {
      const kind = MOVES[action].needs === 'photo' ? 'completion' : 'issue';
      const move = itemFor(ticket, 'move', { action, note, assigneeId }, { version: ticket.version });
      return outbox.add([...photoItems(ticket, kind, photos), move]);
    },

    comment: (ticket, text, id = newId()) => outbox.add([itemFor(ticket, 'comment', { id, text })]),
  };
}
