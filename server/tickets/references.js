// Checks on what a ticket points to.
import { canTakeTickets } from '../../domain/roles.js';
import { refuse } from '../http/refusals.js';
import { findMember } from '../members/queries.js';
import { findPlanOwner } from '../plans/queries.js';

export async function checkContractor(tx, userId) {
  const member = await findMember(tx.db, { projectId: tx.project.id, userId });
  if (!member || !canTakeTickets(member))
    throw refuse.badField('assigneeId', "Choose one of this project's contractors.");
}

/** A plan that was deleted while the ticket waited in an outbox is no reason to refuse the ticket. */
export async function planToRecord(tx, planId) {
  if (!planId || planId === tx.project.activePlanId) return planId;
  const plan = await findPlanOwner(tx.db, { planId });
  if (plan && plan.projectId !== tx.project.id)
    throw refuse.badField('planId', "That plan is not one of this project's.");
  return plan ? planId : null;
}
