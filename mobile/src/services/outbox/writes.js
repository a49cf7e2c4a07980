import { MOVES } from '@domain/moves';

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
    async create(projectId, fields, { send = false, photos } = {}) {
      const ticket = { id: newId(), projectId, title: fields.title, number: null };
      const creation = itemFor(ticket, 'create', { ...fields, send }, { version: 0 });
      await outbox.add([creation, ...photoItems(ticket, 'issue', photos)]);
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

    comment: (ticket, text) => outbox.add([itemFor(ticket, 'comment', { id: newId(), text })]),
  };
}
