import { alertHeadline } from '../../domain/alerts.js';
import { APP_PATH, ticketPath } from '../../domain/links.js';
import { PRIORITY_LABELS } from '../../domain/priorities.js';
import { newId } from '../database/ids.js';
import { timeIn } from '../database/times.js';
import { queueMail } from '../mail/queries.js';
import { oneLine, quoted } from '../mail/text.js';
import { findTicket } from '../tickets/queries.js';
import { alertsInMail, assignToMail, peopleDueMail } from './queries.js';
import { markEmailed } from './receipts.js';

const LISTED = 25;

/** Once one alert has gone unreceived for long enough, it takes that person's newer ones along in its mail. */
export async function queueAlertMails(app) {
  for (const { userId } of await peopleDueMail(app.db, timeIn(-app.settings.mailTiming.afterMs))) {
    await app.write({}, async (tx) => {
      const id = newId();
      if (await assignToMail(tx.db, userId, id)) await queueMail(tx, { id, kind: 'alerts', userId });
    });
  }
}

const isUrgent = ({ priority }) => priority === 'urgent';

function subjectOf(alerts) {
  const [first] = alerts;
  const gist = alerts.length === 1 ? `${alertHeadline(first)}: ${first.title}` : `${alerts.length} new ticket alerts`;
  return oneLine(alerts.some(isUrgent) ? `Urgent: ${gist}` : gist);
}

async function describe(app, alert) {
  const { description, dueDate } = (await findTicket(app.db, alert.ticketId)) ?? {};
  const facts = [alert.projectName, `${PRIORITY_LABELS[alert.priority]} priority`, dueDate && `due ${dueDate}`];
  const lines = [
    oneLine(`${alertHeadline(alert)}: ${alert.title}`),
    oneLine(facts.filter(Boolean).join(', ')),
    description && quoted(description),
    alert.note && `Note:\n${quoted(alert.note)}`,
    app.publicUrl() + ticketPath(alert.ticketId),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Written when it is sent, so it leaves out what a device received while the mail waited. */
export async function composeAlertMail(app, mail, user) {
  const alerts = user.notifications.email ? await alertsInMail(app.db, mail.id) : [];
  if (alerts.length === 0) return undefined;
  const listed = alerts.toSorted((a, b) => isUrgent(b) - isUrgent(a)).slice(0, LISTED);
  const parts = await Promise.all(listed.map((alert) => describe(app, alert)));
  if (alerts.length > LISTED) parts.push(`And ${alerts.length - LISTED} more:\n${app.publicUrl()}/${APP_PATH}/`);
  parts.push(`Open a link and sign in as ${user.email}. You can turn these mails off in Settings.`);
  return { subject: subjectOf(alerts), text: parts.join('\n\n'), onAccepted: () => markEmailed(app, alerts) };
}
