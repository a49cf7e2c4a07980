// Stage two: from what is asked to the records that answer it. Each finding has a `kind`, which says how to word it.
import { assigneeTerm } from '../records/project.js';
import { bestMatches } from './best-match.js';
import { asksFor, ticketTest } from './conditions.js';
import { fringeOf } from './fringe.js';
import { matchPeople, matchTerm, recordsAboutAll } from './matching.js';
import { firstBy, pairsKept } from './ranking.js';
import { survey } from './survey.js';
import { contractorsFor } from './topics.js';

const isTicket = (record) => record.type === 'ticket';
const isBroad = ({ term }) => term.topics.length > 0 || term.isReference;

/** "The electrician" stands for a contractor when tickets are being listed. */
function withWorkers(question, project) {
  const worker = question.terms.find((term) => term.isWorker);
  const ids = worker && !question.asksFact ? contractorsFor(worker.topics, project) : [];
  if (ids.length === 0 || question.personIds.length > 0) return question;
  return { ...question, personIds: ids, terms: question.terms.filter((term) => term !== worker) };
}

/** The records on the subject. A passing word that no record holds does not empty a topic. */
function recordsOnSubject(matches) {
  const telling = matches.filter(({ term }) => !term.isVague);
  const hasTopic = telling.some(isBroad);
  const needed = telling.filter(({ term, firmCount }) => !hasTopic || firmCount > 0 || term.importance > 0.5);
  const records = recordsAboutAll(needed);
  // A name such as "North Yard" means those words together, where any record has them so.
  const together = needed.some(isBroad) ? [] : [...records].filter(([record]) => pairsKept(record, needed) === 1);
  return together.length ? new Map(together) : records;
}

function ticketsInScope({ personIds, within }, records, project) {
  let tickets = records ? [...records.keys()].filter(isTicket) : [...project.tickets.records.values()];
  if (within) tickets = tickets.filter(({ number }) => within.includes(number));
  if (personIds.length === 0) return tickets;
  const isStaff = personIds.every((id) => project.people.get(id)?.role !== 'contractor');
  return tickets.filter((ticket) => personIds.includes(isStaff ? ticket.creatorId : ticket.assigneeId));
}

function list(question, records, { project, calendar }) {
  const scope = ticketsInScope(question, records, project);
  return { kind: 'list', scope, tickets: scope.filter(ticketTest(question, calendar)) };
}

function emailList(question, { project, calendar }) {
  const isDuring = question.period ? calendar.during(question.period) : () => true;
  const from = question.personIds.length ? matchPeople(question.personIds, project).fits : null;
  const emails = [...project.emails.records.values()].filter(
    (email) => isDuring(email.at) && (from?.has(email) ?? true),
  );
  const shown = firstBy(
    emails.filter(({ isBulk }) => !isBulk),
    (a, b) => b.at - a.at,
    question.order ? 1 : 6,
  );
  return { kind: 'emails', count: emails.length, emails: shown.map((record) => ({ record })) };
}

const overview = (project) => ({ kind: 'overview', tickets: [...project.tickets.records.values()] });

function withoutSubject(question, context) {
  const { project } = context;
  const { conditions, period, personIds, wantsCount, namesTickets, order, byContractor, within } = question;
  if (question.namesEmails && !namesTickets) return emailList(question, context);
  if (question.wantsAttention && conditions.length === 0 && personIds.length === 0) return overview(project);
  if (conditions.length || period || wantsCount || order || byContractor || within)
    return list(question, null, context);
  if (personIds.length === 0) {
    const isUnclear = !question.asksStanding && !namesTickets && !question.namesProject;
    return isUnclear ? { kind: 'unclear' } : overview(project);
  }
  if (namesTickets) return list(question, null, context);
  const isTheirs = ([record]) =>
    !isTicket(record) || personIds.some((id) => project.weightIn(record, assigneeTerm(id)));
  const records = new Map([...matchPeople(personIds, project).fits].filter(isTheirs));
  return { kind: 'survey', ...survey(records, project) };
}

/** Whether status words filter tickets ("urgent drainage tickets") or only colour a question ("is the leak fixed?"). */
function wantsList(question, matches) {
  const { conditions, period, wantsCount, namesTickets, asksFact, byContractor } = question;
  if (namesTickets && (wantsCount || conditions.length > 0 || period)) return 'surely';
  if (conditions.length === 0) return byContractor && question.order ? 'surely' : null;
  const isSoft =
    !question.asksWhich &&
    !wantsCount &&
    ['done', 'completed', 'accepted', 'started'].some((name) => asksFor(question, name));
  // "What's left on the ponds?" is best answered with the whole picture, emails included.
  const asksWhatIsLeft = !wantsCount && !question.personIds.length && conditions.every(({ name }) => name === 'open');
  if (
    isSoft ||
    (asksWhatIsLeft && matches.every(({ term }) => term.isVague || term.topics.length > 0)) ||
    (asksFact && !wantsCount)
  )
    return null;
  if (matches.every((match) => match.term.isVague || isBroad(match))) return 'surely';
  return question.asksWhich ? 'if any' : null;
}

/** "What did the county say?" asks for the emails whose sender the subject names. */
function emailsFrom(records, matches) {
  const stems = matches.flatMap(({ term }) => term.stems);
  return [...records].filter(
    ([record]) => !isTicket(record) && stems.every((stem) => record.senderStems.includes(stem)),
  );
}

function withSubject(question, context) {
  const { project, calendar } = context;
  const matches = question.terms.map((term) => matchTerm(term, project));
  const records = recordsOnSubject(matches);
  const listing = wantsList(question, matches);
  if (listing && records.size > 0) {
    const finding = list(question, records, context);
    const isSure = listing === 'surely' && (question.namesTickets || finding.scope.length > 0);
    if (isSure || finding.tickets.length > 0) return finding;
  }
  const people = question.personIds.length ? [matchPeople(question.personIds, project)] : [];
  const telling = matches.filter(({ term }) => !term.isVague);
  const isTopic = telling.every(({ term }) => term.topics.length > 0);
  const letters = question.asksWhatWasSaid || question.namesEmails ? emailsFrom(records, telling) : [];
  if (letters.length > 0) return { kind: 'survey', matches, ...survey(new Map(letters), project) };
  const isSweeping =
    telling.every(isBroad) || question.asksStanding || telling.every(({ term }) => term.isThing || term.isName);
  if (!question.asksFact && isSweeping) {
    const isDuring = question.period?.from <= calendar.today ? calendar.during(question.period) : () => true;
    const theirs = [...records].filter(
      ([record]) => people.every(({ fits }) => fits.has(record)) && isDuring(record.at),
    );
    const members = new Map(theirs);
    const hasFringe = isTopic && !question.period && people.length === 0;
    const finding = survey(members, project, hasFringe ? fringeOf(members, telling, project) : []);
    const size = finding.tickets.length + finding.emails.length;
    if (size > (telling.every(isBroad) ? 0 : 1)) return { kind: 'survey', matches, ...finding };
  }
  const hints = question.hints.map((term) => matchTerm(term, project));
  const sources = bestMatches(question, [...matches, ...people], hints, project);
  return sources.length ? { kind: 'answer', matches, sources } : { kind: 'nothing' };
}

/** In "urgent tickets lingering past due", a stray verb is a turn of phrase and no subject. */
function withoutTurnsOfPhrase(question) {
  if (!question.namesTickets || (question.conditions.length === 0 && !question.wantsCount)) return question;
  return { ...question, terms: question.terms.filter((term) => term.isThing || term.isEveryday) };
}

export function find(asked, context) {
  const { project } = context;
  const question = withWorkers(withoutTurnsOfPhrase(asked), project);
  if (question.numbers.length > 0) {
    const matches = [...question.terms, ...question.hints].map((term) => matchTerm(term, project));
    return { question, kind: 'tickets', matches, tickets: question.numbers.map((n) => project.ticketNumbered(n)) };
  }
  const hasSubject = question.terms.some((term) => !term.isVague);
  return { question, ...(hasSubject ? withSubject(question, context) : withoutSubject(question, context)) };
}
