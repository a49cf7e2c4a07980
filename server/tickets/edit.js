import { refuseEdit } from '../../domain/refusals.js';
import { refuse } from '../http/refusals.js';
import { recordEvent } from './events.js';
import { checkContractor, planToRecord } from './references.js';
import { changeTicket, loadTicketAtVersion } from './store.js';

export async function editTicket(tx, id, { version, ...fields }) {
  const before = await loadTicketAtVersion(tx, id, version);
  const refusal = refuseEdit(before, tx.member);
  if (refusal) throw refuse.byRule(refusal);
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
