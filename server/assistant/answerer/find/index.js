// Stage two: from what is asked to the records that answer it. A finding's `kind` says how to word it.
import { findWithoutSubject } from './lists.js';
import { matchTerm } from './matching.js';
import { findOnSubject } from './subjects.js';
import { withoutTalk } from './talk.js';
import { contractorsFor } from './topics.js';

/** "The electrician" stands for a contractor, unless a fact is asked for. */
function withWorkerNamed(question, project) {
  const worker = question.terms.find((term) => term.isWorker);
  const ids = worker && !question.asksFact ? contractorsFor(worker.topics, project) : [];
  if (ids.length === 0 || question.personIds.length > 0) return question;
  return { ...question, personIds: ids, terms: question.terms.filter((term) => term !== worker) };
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
  const question = withWorkerNamed(withSenderNamed(withoutTalk(asked), project), project);
  if (question.numbers.length > 0) {
    const matches = [...question.terms, ...question.hints].map((term) => matchTerm(term, project));
    return { question, kind: 'tickets', matches, tickets: question.numbers.map((n) => project.ticketNumbered(n)) };
  }
  const hasSubject = question.terms.some((term) => !term.isVague);
  return { question, ...(hasSubject ? findOnSubject(question, context) : findWithoutSubject(question, context)) };
}
