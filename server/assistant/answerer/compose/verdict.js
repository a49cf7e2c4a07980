import { UNFINISHED_STATUSES } from '../../../../domain/statuses.js';
import { asksFor } from '../find/conditions.js';

const DONE_WORDS = /^(done|fixed|finished|completed?|resolved|accepted|closed out|signed off)$/i;

/** Only where being done is all that is asked: "is the leak fixed?", but not "was it fixed on Monday?" */
const asksIfDone = ({ asksYesOrNo, conditions, period }) =>
  asksYesOrNo && !period && conditions.length === 1 && !conditions[0].isNegated && DONE_WORDS.test(conditions[0].words);

/** The answer to "is it fixed?", or null. Completed work is only the contractor's word until it is accepted. */
export function verdictOn(tickets, question) {
  const anyIs = (...statuses) => tickets.some(({ status }) => statuses.includes(status));
  if (!asksIfDone(question)) return null;
  if (anyIs(...UNFINISHED_STATUSES)) return 'Not yet.';
  if (anyIs('completed')) return asksFor(question, 'accepted') ? 'Not yet.' : 'The contractor says so.';
  return anyIs('accepted') ? 'Yes.' : null;
}
