import { addProof } from './uploads.js';

const WAYS = {
  sent: [],
  in_progress: ['start'],
  completed: ['start', 'complete'],
  accepted: ['start', 'complete', 'accept'],
  reopened: ['start', 'complete', 'reopen'],
  declined: ['decline'],
  cancelled: ['cancel'],
};

/** A ticket from the crew's field worker to its contractor, taken to `status` by real moves. */
export async function ticketIn(crew, status) {
  let ticket = await crew.ticket({ send: status !== 'draft' });
  for (const action of WAYS[status] ?? []) {
    if (action === 'complete') await addProof(crew.contractor, ticket);
    const actor = ['start', 'complete', 'decline'].includes(action) ? crew.contractor : crew.field;
    ticket = await actor.move(ticket, action, { note: 'Because' });
  }
  return ticket;
}
