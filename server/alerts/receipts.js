// How far an alert got. The ticket shows this for the latest alert to its assignee, and keeps its version.
import { MOVES } from '../../domain/moves.js';
import { findTicket } from '../tickets/queries.js';
import { changeTicket } from '../tickets/store.js';
import { findUndelivered, kindsOfLaterAlerts, stampAlert, unseenAlerts } from './queries.js';

const PER_WRITE = 100;

const isForAssignee = ({ kind }) =>
  Object.values(MOVES).some(({ alert }) => alert?.kind === kind && alert.to === 'assignee');

export async function stamp(tx, id, steps) {
  const alert = await stampAlert(tx.db, { id, ...Object.fromEntries(steps.map((step) => [step, tx.now])) });
  if (!alert || !isForAssignee(alert) || (await kindsOfLaterAlerts(tx.db, alert)).some(isForAssignee)) return;
  const ticket = await findTicket(tx.db, alert.ticketId);
  if (ticket.assigneeId !== alert.userId) return;
  const { emailedAt, deliveredAt, seenAt } = alert;
  await changeTicket(tx, ticket, { receipt: { emailedAt, deliveredAt, seenAt } });
}

/** Alerts are { id, projectId }. A long list goes in parts, so that other people's writes get their turn. */
async function stampAll(app, alerts, steps) {
  for (const projectId of new Set(alerts.map((alert) => alert.projectId))) {
    const waiting = alerts.filter((alert) => alert.projectId === projectId);
    while (waiting.length > 0) {
      const part = waiting.splice(0, PER_WRITE);
      await app
        .write({ projectId, evenIfArchived: true }, async (tx) => {
          for (const { id } of part) await stamp(tx, id, steps);
        })
        .catch((error) => {
          const wasProjectDeleted = error.status === 404;
          if (!wasProjectDeleted) throw error;
        });
    }
  }
}

export const markEmailed = (app, alerts) => stampAll(app, alerts, ['emailedAt']);

export async function markDelivered(app, { id, userId }) {
  const alert = await findUndelivered(app.db, { id, userId });
  if (alert) await stampAll(app, [alert], ['deliveredAt']);
}

/** One ticket's alerts, or all. What was seen has been delivered. */
export async function markSeen(app, userId, ticketId) {
  const alerts = await unseenAlerts(app.db, userId, ticketId);
  await stampAll(app, alerts, ['deliveredAt', 'seenAt']);
  if (alerts.length > 0) app.live.alertsSeen(userId);
}
