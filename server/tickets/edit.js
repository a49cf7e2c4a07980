import { canEditTicket, isAssignor } from '../../domain/roles.js';
import { STATUS_LABELS } from '../../domain/statuses.js';
import { refuse } from '../http/refusals.js';
import { recordEvent } from './events.js';
import { checkContractor, planToRecord } from './references.js';
import { changeTicket, loadTicketAtVersion } from './store.js';

function checkMayEdit(ticket, member) {
  if (canEditTicket(ticket, member)) return;
  throw isAssignor(ticket, member)
    ? refuse.notNow(`You can't edit a ticket that is ${STATUS_LABELS[ticket.status].toLowerCase()}.`)
    : refuse.forbidden('Only the person who created this ticket, or a manager, can edit it.');
}

export async function editTicket(tx, id, { version, ...fields }) {
  const before = await loadTicketAtVersion(tx, id, version);
  checkMayEdit(before, tx.member);
  if (fields.description === null) fields.description = '';
  if (fields.planId && fields.planId !== before.planId) fields.planId = await planToRecord(tx, fields.planId);

  const changedFields = Object.keys(fields).filter((field) => fields[field] !== before[field]);
  if (changedFields.length === 0) return before;
  if (changedFields.includes('assigneeId')) {
    if (before.status !== 'draft') {
      throw refuse.badField('assigneeId', 'A sent ticket keeps its contractor. Reassign it, or send a copy.');
    }
    if (fields.assigneeId) await checkContractor(tx, fields.assigneeId);
  }

  const ticket = await changeTicket(tx, before, { ...fields, version: version + 1, updatedAt: tx.now });
  await recordEvent(tx, before, ticket, { action: 'edit', changedFields });
  return ticket;
}
