// Stage two: from what is asked to the records that answer it. A finding's `kind` says how to word it.
import { findWithoutSubject } from './lists.js';
import { matchTerm } from './matching.js';
import { findOnSubject } from './subjects.js';
import { contractorsFor } from './topics.js';

/** "The electrician" stands for a contractor, unless a fact is asked for. */
function withWorkerNamed(question, project) {
  const worker = question.terms.find((term) => term.isWorker);
  const ids = worker && !question.asksFact ? contractorsFor(worker.topics, project) : [];
  if (ids.length === 0 || question.personIds.length > 0) return question;
  return { ...question, personIds: ids, terms: question.terms.filter((term) => term !== worker) };
}

/** In "urgent tickets lingering past due" and "give me the short version on paving", some words are no subject. */
function withoutTurnsOfPhrase(question) {
  const { terms, namesTickets, conditions, wantsCount, asksFact } = question;
  if (namesTickets && (conditions.length > 0 || wantsCount)) {
    return {
      ...question,
      terms: terms.filter(
        (term) =>
          (term.isThing || term.isFault || term.trades.length + term.topics.length > 0) &&
          (!term.isChatter || term.isName),
      ),
    };
  }
  const isOnlyTalk = terms.every(
    (term) =>
      term.isVague ||
      (!term.isFault && !term.trades.length && !term.topics.length && (term.isChatter || !term.isThing)),
  );
  if (
    conditions.length > 0 &&
    (question.asksWhich || wantsCount || question.personIds.length > 0) &&
    !asksFact &&
    isOnlyTalk
  )
    return { ...question, terms: [] };
  const start = terms.findIndex((term, index) => term.followsPreposition && terms[index - 1]?.isChatter);
  const isFrame =
    start > 0 &&
    !asksFact &&
    terms[start].topics.length > 0 &&
    terms.slice(0, start).every((term) => !term.trades.length && !term.isReference);
  return isFrame ? { ...question, asksStanding: true, terms: terms.slice(start) } : question;
}

/** "The state" is a vague word, until it is asked what the state said and a sender goes by that name. */
function withSenderNamed(question, project) {
  if (!question.asksWhatWasSaid || question.terms.length > 0) return question;
  const isSender = ({ stems: [stem] }) =>
    [...project.emails.holding(stem).keys()].some(({ senderStems }) => senderStems.includes(stem));
  return { ...question, terms: question.hints.filter(isSender).map((term) => ({ ...term, isVague: false })) };
}

export function find(asked, context) {
  const { project } = context;
  const question = withWorkerNamed(withSenderNamed(withoutTurnsOfPhrase(asked), project), project);
  if (question.numbers.length > 0) {
    const matches = [...question.terms, ...question.hints].map((term) => matchTerm(term, project));
    return { question, kind: 'tickets', matches, tickets: question.numbers.map((n) => project.ticketNumbered(n)) };
  }
  const hasSubject = question.terms.some((term) => !term.isVague);
  return { question, ...(hasSubject ? findOnSubject(question, context) : findWithoutSubject(question, context)) };
}
