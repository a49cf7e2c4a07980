// Questions with a subject. They want a filtered list, a survey of everything on it, or the one record that answers.
import { senderTerm } from '../records/project.js';
import { bestMatches } from './best-match.js';
import { asksFor } from './conditions.js';
import { fringeOf } from './fringe.js';
import { findList, isTicket } from './lists.js';
import { matchPeople, matchTerm } from './matching.js';
import { pairsKept } from './ranking.js';
import { coreOf, isBroad, isTopic, recordsOn, withEithersMerged } from './scope.js';
import { survey } from './survey.js';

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

function asSurvey(question, matches, records, context) {
  const { project, calendar } = context;
  const { personIds, period, asksFact, asksStanding } = question;
  const isWide = matches.every(isBroad);
  const onlyNames = matches.at(-1).term.isReference || matches.every(({ term }) => term.isThing || term.isName);
  if (asksFact || !(isWide || asksStanding || onlyNames)) return null;
  const isDuring = period?.from <= calendar.today ? calendar.during(period) : () => true;
  const theirs = personIds.length > 0 && matchPeople(personIds, project).fits;
  const members = new Map([...records].filter(([record]) => isDuring(record.at) && (!theirs || theirs.has(record))));
  if (question.namesEmails) for (const record of members.keys()) if (isTicket(record)) members.delete(record);
  const describesFault = matches.length > 1 && matches.some(({ term }) => term.isFault);
  const asksOfOne = !asksStanding && !matches.some(isTopic) && question.terms.at(-1).isThing === false;
  const hasFringe =
    !describesFault &&
    !asksOfOne &&
    !question.namesEmails &&
    !period &&
    !theirs &&
    !matches.some(({ term }) => term.isReference || (term.isName && !term.topics.length));
  const fringe = hasFringe ? fringeOf(members, matches, context) : [];
  const finding = survey(members, project, fringe);
  // "The fire marshal" wrote one email, and the tickets on its list go with it.
  const isOneName = matches.length === 1 && matches[0].term.trades.length > 0 && fringe.length > 0;
  const isEnough =
    members.size > (isWide || isOneName || (asksStanding && !describesFault) ? 0 : 1) &&
    finding.tickets.length + finding.emails.length > 0;
  return isEnough ? { kind: 'survey', matches, ...finding } : null;
}

function asAnswer(question, matches, context) {
  const { project } = context;
  const people = question.personIds.length > 0 ? [matchPeople(question.personIds, project)] : [];
  const hints = question.hints.map((term) => matchTerm(term, project));
  const found = bestMatches(question, [...withEithersMerged(matches), ...people], hints, context);
  return found && { kind: 'answer', matches, ...found };
}

/** When a question's topic or place is all that the records have of it, they are all told, and not one by chance. */
function asTopicAlone(question, matches, answer, context) {
  const broad = matches.filter(
    (match) => isBroad(match) && !match.term.isLoose && (match.term.isThing || match.firmCount > 0),
  );
  const trades = broad.filter(({ term }) => !term.isAspect);
  const subject = trades.length > 0 && !answer?.isSure ? trades : broad;
  if (subject.length === 0) return null;
  const others = matches.filter((match) => !subject.includes(match)).map(({ term }) => term);
  const isPlace = !subject.some(isTopic);
  const isTalk = (term) => term.isChatter || !term.isThing || (term.isLoose && term.topics.length > 0);
  const isHeld = (term) => answer.firmTerms.includes(term);
  const tells = (term) => (isPlace ? isHeld(term) && (term.isThing || term.isFault) : isHeld(term) || term.isFault);
  const isMoot = (term) => isTalk(term) || term.isPerson || term.isAspect;
  const restsOnMore = answer && subject.every(({ term }) => isHeld(term)) && others.some(tells);
  if (
    restsOnMore ||
    !others.every(answer ? isMoot : isTalk) ||
    (answer && !isPlace && others.some(({ isFault }) => isFault))
  )
    return null;
  const finding = asSurvey(question, subject, recordsOn(subject), context);
  return finding && { ...finding, question: { ...question, terms: subject.map(({ term }) => term) } };
}

/** "Is the dock tilting?" says something of its topic, and so means one problem and not all of them. */
const asksOfOneThing = ({ asksYesOrNo }, matches) =>
  asksYesOrNo && matches.some((match) => !isBroad(match) && (!match.term.isThing || match.term.isFault));

/** "Room" is vague, but not in "engine room" where the records say so. */
const endsName = (before, match) =>
  match.term.followsDirectly &&
  (before.term.isLoose || !isBroad(before)) &&
  !before.term.isVague &&
  before.term.trades.length === 0 &&
  [...match.fits.keys()].some((record) => pairsKept(record, [before, match]) === 1);

export function findOnSubject(asked, context) {
  const all = asked.terms.map((term) => matchTerm(term, context.project));
  const telling = all.filter((match, at) => !match.term.isVague || endsName(all[at - 1], match));
  const literal = recordsOn(telling);
  const matches =
    literal.size > 1 || asked.asksFact || asksOfOneThing(asked, telling) ? telling : coreOf(telling, literal.size);
  const records = matches === telling ? literal : recordsOn(matches);
  const dropped = telling.filter((match) => !matches.includes(match)).map(({ term }) => term);
  const question = { ...asked, terms: asked.terms.filter((term) => !dropped.includes(term)) };
  const wide =
    asList(question, matches, records, context) ??
    asCorrespondence(question, matches, records, context) ??
    asSurvey(question, matches, records, context);
  if (wide) return { ...wide, question };
  const answer = asAnswer(asked, all, context);
  if (answer && asksOfOneThing(asked, telling)) return answer;
  return asTopicAlone(asked, telling, answer, context) ?? answer ?? { kind: 'nothing' };
}
