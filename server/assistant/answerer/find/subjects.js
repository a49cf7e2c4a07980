// Questions with a subject. They want a filtered list, a survey of everything on it, or the one record that answers.
import { senderTerm } from '../records/project.js';
import { bestMatches } from './best-match.js';
import { asksFor } from './conditions.js';
import { fringeOf } from './fringe.js';
import { findList, isTicket } from './lists.js';
import { matchPeople, matchTerm, recordsAboutAll } from './matching.js';
import { pairsKept } from './ranking.js';
import { survey } from './survey.js';

const isTopic = ({ term }) => term.topics.length > 0;
const isBroad = (match) => isTopic(match) || match.term.isReference;

/** A name such as "North Yard" means those words together, where any record has them so. */
function recordsOn(matches) {
  const records = recordsAboutAll(matches);
  const isName = matches.length > 1 && !matches.some(isBroad);
  const together = isName ? [...records].filter(([record]) => pairsKept(record, matches) === 1) : [];
  return together.length > 0 ? new Map(together) : records;
}

/** In "exterior paving" and "column F-9", a loose word that the records do not repeat must not hide the subject. */
function coreOf(matches) {
  const isLoose = ({ term }, index) =>
    !term.isReference &&
    !term.isFault &&
    (term.isChatter ||
      (matches[index + 1]?.term.followsDirectly &&
        ((term.isLoose && term.topics.length > 0) || !term.isThing || matches[index + 1].term.isReference)));
  const core = matches.filter((match, index) => !isLoose(match, index));
  const isSafeToDrop = (match, index) =>
    core.includes(match) || !(match.term.followsDirectly && core.includes(matches[index - 1]));
  return core.length > 0 && core.length + 1 >= matches.length && core.every(isBroad) && matches.every(isSafeToDrop)
    ? core
    : matches;
}

/** Whether status words filter tickets ("urgent drainage tickets") or only colour a question ("is the leak fixed?"). */
function listingWanted(question, matches) {
  const { conditions, period, wantsCount, namesTickets, asksWhich } = question;
  if (namesTickets && (wantsCount || conditions.length > 0 || period || question.order)) return 'surely';
  if (conditions.length === 0 || (question.asksFact && !wantsCount)) return null;
  const asksIfDone = !asksWhich && ['done', 'completed', 'accepted', 'started'].some((name) => asksFor(question, name));
  // "What's left on the ponds?" is best answered with the whole picture, emails included.
  const asksWhatIsLeft =
    !question.personIds.length && conditions.every(({ name }) => name === 'open') && matches.every(isTopic);
  if (!wantsCount && (asksIfDone || asksWhatIsLeft)) return null;
  return matches.every(isBroad) ? 'surely' : asksWhich && 'if any';
}

function asList(question, matches, records, context) {
  const wanted = listingWanted(question, matches);
  if (!wanted) return null;
  if (records.size === 0) return wanted === 'surely' && question.namesTickets ? { kind: 'nothing' } : null;
  const finding = findList(question, records, context);
  const isSure = wanted === 'surely' && (question.namesTickets || finding.scope.length > 0);
  return isSure || finding.tickets.length > 0 ? finding : null;
}

/** "What did the county say?" asks for a sender's emails: known by their name, or by a subject line of theirs. */
function asCorrespondence(question, matches, records, { project }) {
  if (!question.asksWhatWasSaid || question.personIds.length > 0) return null;
  const stems = matches.flatMap(({ term }) => term.stems);
  const emails = [...records.keys()].filter((record) => !isTicket(record));
  const named = emails.filter(({ senderStems }) => stems.every((stem) => senderStems.includes(stem)));
  const titled = matches.some(isTopic)
    ? []
    : emails.filter((email) => matches.every(({ fits }) => fits.get(email) === 1));
  const senders = new Set((named.length > 0 ? named : titled).map(({ sender }) => sender));
  const theirs = [...senders].flatMap((sender) => [...project.emails.holding(senderTerm(sender))]);
  return theirs.length > 0 ? { kind: 'survey', matches, ...survey(new Map(theirs), project) } : null;
}

function asSurvey(question, matches, records, { project, calendar }) {
  const { personIds, period, asksFact, asksStanding } = question;
  const isWide = matches.every(isBroad);
  if (
    asksFact ||
    !(
      isWide ||
      asksStanding ||
      matches.at(-1).term.isReference ||
      matches.every(({ term }) => term.isThing || term.isName)
    )
  )
    return null;
  const isDuring = period?.from <= calendar.today ? calendar.during(period) : () => true;
  const theirs = personIds.length > 0 && matchPeople(personIds, project).fits;
  const members = new Map([...records].filter(([record]) => isDuring(record.at) && (!theirs || theirs.has(record))));
  const describesFault = matches.length > 1 && matches.some(({ term }) => term.isFault);
  const hasFringe =
    !describesFault &&
    !period &&
    !theirs &&
    !matches.some(({ term }) => term.isReference || (term.isName && !term.topics.length));
  const finding = survey(members, project, hasFringe ? fringeOf(members, matches, project) : []);
  const isEnough = members.size > (isWide ? 0 : 1) && finding.tickets.length + finding.emails.length > 0;
  return isEnough ? { kind: 'survey', matches, ...finding } : null;
}

function asAnswer(question, matches, { project }) {
  const people = question.personIds.length > 0 ? [matchPeople(question.personIds, project)] : [];
  const hints = question.hints.map((term) => matchTerm(term, project));
  const found = bestMatches(question, [...matches, ...people], hints, project);
  return found && { kind: 'answer', matches, ...found };
}

/** When only a question's topic is in the records and the rest names no thing, the topic is what can be told. */
function asTopicAlone(question, matches, answer, context) {
  const topics = matches.filter((match) => isTopic(match) && !match.term.isLoose);
  const others = matches.filter((match) => !topics.includes(match)).map(({ term }) => term);
  const isTalk = (term) => term.isChatter || !term.isThing || (term.isLoose && term.topics.length > 0);
  const isAnswered = answer?.firmTerms.some((term) => others.includes(term));
  if (topics.length === 0 || isAnswered || !others.every(isTalk)) return null;
  const terms = topics.map(({ term }) => term);
  const finding = asSurvey(question, topics, recordsOn(topics), context);
  return finding && { ...finding, question: { ...question, terms } };
}

export function findOnSubject(asked, context) {
  const all = asked.terms.map((term) => matchTerm(term, context.project));
  const telling = all.filter(({ term }) => !term.isVague);
  const literal = recordsOn(telling);
  const matches = literal.size > 1 || asked.asksFact ? telling : coreOf(telling);
  const records = matches === telling ? literal : recordsOn(matches);
  const dropped = telling.filter((match) => !matches.includes(match)).map(({ term }) => term);
  const question = { ...asked, terms: asked.terms.filter((term) => !dropped.includes(term)) };
  const wide =
    asList(question, matches, records, context) ??
    asCorrespondence(question, matches, records, context) ??
    asSurvey(question, matches, records, context);
  if (wide) return { ...wide, question };
  const answer = asAnswer(asked, all, context);
  return asTopicAlone(asked, telling, answer, context) ?? answer ?? { kind: 'nothing' };
}
