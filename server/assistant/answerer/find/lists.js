// Questions that the tickets' own fields answer: filters, counts and the whole project.
import { BELONGS, topicTerm } from '../records/analyse.js';
import { assigneeTerm } from '../records/project.js';
import { ticketTest } from './conditions.js';
import { matchPeople } from './matching.js';
import { firstBy } from './ranking.js';
import { survey } from './survey.js';

const EMAILS_SHOWN = 6;

export const isTicket = (record) => record.type === 'ticket';

/** A contractor's tickets are those they hold; a colleague's are those they raised. */
function ticketsInScope({ personIds, within }, records, project) {
  let tickets = records ? [...records.keys()].filter(isTicket) : project.tickets.all;
  if (within) tickets = tickets.filter(({ number }) => within.includes(number));
  const firms = personIds.filter((id) => project.isFirm(id));
  const staff = personIds.filter((id) => !firms.includes(id));
  if (firms.length > 0) tickets = tickets.filter(({ assigneeId }) => firms.includes(assigneeId));
  return staff.length > 0 ? tickets.filter(({ creatorId }) => staff.includes(creatorId)) : tickets;
}

/** `records` are those on the question's subject, or null when it has none. */
export function findList(question, records, { project, calendar }) {
  const scope = ticketsInScope(question, records, project);
  return { kind: 'list', scope, tickets: scope.filter(ticketTest(question, calendar)) };
}

function findEmails({ period, personIds, order }, { project, calendar }) {
  const isDuring = period ? calendar.during(period) : () => true;
  const theirs = personIds.length > 0 && matchPeople(personIds, project).fits;
  const emails = project.emails.all.filter((email) => isDuring(email.at) && (!theirs || theirs.has(email)));
  const shown = firstBy(
    emails.filter(({ isBulk }) => !isBulk),
    (a, b) => b.at - a.at,
    order ? 1 : EMAILS_SHOWN,
  );
  return { kind: 'emails', count: emails.length, emails: shown.map((record) => ({ record })) };
}

function findPeople({ personIds }, { project }) {
  const isTheirs = ([record]) =>
    !isTicket(record) || personIds.some((id) => project.weightIn(record, assigneeTerm(id)));
  return { kind: 'survey', ...survey(new Map([...matchPeople(personIds, project).fits].filter(isTheirs)), project) };
}

/** The last word on a date of the schedule that has changed, as { record, change }. */
function latestSlip(project) {
  const emails = [...project.emails.holding(topicTerm('schedule'))].filter(([, strength]) => strength >= BELONGS);
  return survey(new Map(emails), project).emails.find(({ change }) => change?.kind === 'date');
}

export function findWithoutSubject(question, context) {
  const { conditions, period, personIds, wantsCount, namesTickets, order, byContractor, within } = question;
  const overview = () => ({
    kind: 'overview',
    tickets: context.project.tickets.all,
    slip: question.asksOfDelay && latestSlip(context.project),
  });
  if (question.namesEmails && !namesTickets) return findEmails(question, context);
  const said = question.asksWhatWasSaid && period && conditions.length === 0 && findEmails(question, context);
  if (said?.count > 0) return said;
  if (question.wantsAttention && conditions.length + personIds.length === 0) return overview();
  if (conditions.length || period || wantsCount || order || byContractor || within)
    return findList(question, null, context);
  if (personIds.length > 0) {
    const isFirm = personIds.every((id) => context.project.isFirm(id));
    return namesTickets || !isFirm ? findList(question, null, context) : findPeople(question, context);
  }
  return question.asksStanding || namesTickets || question.namesProject ? overview() : { kind: 'unclear' };
}
