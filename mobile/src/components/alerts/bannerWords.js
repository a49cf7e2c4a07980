import { alertHeadline } from '@domain/alerts';

export const isOneTicket = (alerts) => alerts.every(({ ticketId }) => ticketId === alerts[0].ticketId);

/** `alerts` are newest first, and of one ticket's only the newest still holds. */
export function bannerWords(alerts) {
  const urgent = alerts.filter(({ priority }) => priority === 'urgent').length;
  const [first] = alerts;
  if (isOneTicket(alerts)) {
    const lead = `${urgent ? 'Urgent: ' : ''}${alertHeadline(first)}`;
    return { urgent, lead, title: first.title, note: first.note && `“${first.note}”` };
  }
  const lead = [...new Set(alerts.map(({ actorName }) => actorName))].join(', ');
  return { urgent, lead, title: `${alerts.length} new alerts${urgent ? `, ${urgent} urgent` : ''}` };
}
