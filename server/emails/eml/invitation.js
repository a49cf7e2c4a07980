import ICAL from 'ical.js';

/** In the organiser's own zone, as they wrote it. */
function whenOf(event) {
  const start = event.getFirstProperty('dtstart');
  const written = start?.getFirstValue().toString();
  const zone = start?.getParameter('tzid') ?? (written?.endsWith('Z') ? 'UTC' : '');
  return written && `${written.slice(0, 16).replace('T', ' ')} ${zone}`;
}

/** What a mail client shows for a calendar entry. Nothing, for one that it could not read either. */
export function invitationText(bytes) {
  try {
    const event = new ICAL.Component(ICAL.parse(Buffer.from(bytes).toString())).getFirstSubcomponent('vevent');
    const value = (name) => event.getFirstPropertyValue(name);
    const title = value('status') === 'CANCELLED' ? 'Cancelled' : 'Meeting';
    const facts = { [title]: value('summary'), When: whenOf(event), Where: value('location') };
    const lines = Object.entries(facts).flatMap(([name, fact]) => (fact ? `${name}: ${fact}` : []));
    return [...lines, '', value('description') ?? ''].join('\n');
  } catch {
    return '';
  }
}
