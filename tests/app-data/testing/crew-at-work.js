// What a field worker and a contractor do next, picked by dice, with a ledger of all that their apps accepted.
import { picture, SITE_CENTRE } from '../../../e2e/support/site.js';

export function createCrewAtWork({ site, field, contractor, roll }) {
  const ledger = new Map();
  const crew = { ledger, writes: 0, photos: 0, act };
  const pick = (choices) => choices[roll(choices.length)];

  async function takePhotos(device, count) {
    const photos = [];
    while (photos.length < count) {
      const { buffer } = await picture({
        width: 64 + roll(64),
        height: 48,
        color: { r: roll(256), g: roll(256), b: roll(256) },
      });
      photos.push({ ...device.keepPhoto(buffer), bytes: buffer });
    }
    return photos;
  }

  function note(id, { action, comment, photos = [] }) {
    const entry = ledger.get(id);
    if (action) entry.actions.push(action);
    if (comment) entry.comments.push(comment);
    entry.photos.push(...photos);
    crew.writes += 1 + photos.length;
    crew.photos += photos.length;
  }

  async function move(device, ticket, action, options = {}) {
    await device.move(ticket, action, options);
    note(ticket.id, { action, photos: options.photos });
  }

  async function create() {
    const [send, photos] = [roll(4) > 0, await takePhotos(field, pick([0, 0, 1, 2]))];
    const fields = { title: `Ticket ${ledger.size}`, ...SITE_CENTRE, assigneeId: site.contractor.id };
    const id = await field.create(site.project.id, fields, { send, photos });
    ledger.set(id, { actions: [], comments: [], photos: [] });
    note(id, { action: send && 'send', photos });
  }

  /** Acts on a ticket as that device shows it. Each status is one person's turn, so that nothing should conflict. */
  const on = (device, statuses, deed) => () => {
    const ticket = pick(
      device
        .list()
        .filter(({ status }) => statuses.includes(status))
        .slice(-20),
    );
    return ticket ? deed(ticket) : create();
  };

  const comment = (device) =>
    on(device, ['sent', 'in_progress', 'completed'], async (ticket) => {
      const text = `Comment ${crew.writes}`;
      await device.comment(ticket, text);
      note(ticket.id, { comment: text });
    });

  const complete = async (ticket) =>
    move(contractor, ticket, 'complete', { photos: await takePhotos(contractor, 1 + roll(2)) });

  const DEEDS = [
    create,
    create,
    comment(field),
    comment(contractor),
    on(field, ['draft'], async (ticket) => {
      await field.edit(ticket, { description: `Edit ${crew.writes}` });
      note(ticket.id, { action: 'edit' });
      await move(field, ticket, 'send');
    }),
    on(contractor, ['sent', 'reopened'], async (ticket) => {
      await move(contractor, ticket, 'start');
      if (roll(2)) await complete(contractor.ticket(ticket.id));
    }),
    on(contractor, ['in_progress'], complete),
    on(field, ['completed'], (ticket) =>
      roll(3) ? move(field, ticket, 'accept') : move(field, ticket, 'reopen', { note: 'Not level' }),
    ),
  ];

  function act() {
    return pick(DEEDS)();
  }

  return crew;
}
