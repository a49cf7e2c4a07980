// A memo holds what a question was about, never a record's words, so a deleted email cannot come back through it.
import { numberIn } from '../language/references.js';

const THOSE =
  /\b(?:(?:of|among|are|were|about|list|show|show me|has|have|on) (?:those|these|them)|those ones|of (?:which|that))\b|^\W*(?:those|these)\b/i;
const PLAINLY_THOSE = /\b(?:of|among) (?:those|these|them)\b/i;
const IT =
  /\b(?:it|he|she|(?:this|that) (?:one|ticket)|them|those|these)\b|\b(?:that|this|they)(?: \w+)?\W*$|^\W*(?:why|who|when|how come|how much|more|details?)\W*$/i;
const NO_REFERENT =
  /\b(?:how(?:s| is)? it (?:going|looking|coming)|tickets|items|every|anything|everything|all|project|job|week|month)\b/i;
const WHICH_ONES = /\bwhich ones?\b/i;
const WHAT_ABOUT = /^\W*(?:(?:and|ok|okay|so),? )?(?:(?:what|how) about|and|same for)\b/i;
const ONLY = /^\W*(?:just|only)\b/i;
const NTH = /\bthe (first|second|third|fourth|fifth|last) one\b/i;

const SHORT_QUESTION = 8;
const CRITERIA = ['subjects', 'conditions', 'personIds', 'period'];

const isSet = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));

export const memoOf = (question, { citedNumbers, isParticular, ledByEmail }) => ({
  ...Object.fromEntries(CRITERIA.map((name) => [name, question[name]])),
  wantsCount: question.wantsCount,
  valueKinds: question.valueKinds,
  citedNumbers,
  ledByEmail,
  // Otherwise "those" means all that fit the criteria, which may be more than were cited.
  isParticular: isParticular || citedNumbers.length === 1,
});

function narrow(question, previous) {
  return {
    ...question,
    subjects: [...previous.subjects, ...question.subjects].slice(-3),
    conditions: [
      ...previous.conditions.map((condition) => ({ ...condition, isEarlier: true })),
      ...question.conditions,
    ].slice(-6),
    personIds: isSet(question.personIds) ? question.personIds : previous.personIds,
    period: question.period ?? previous.period,
    namesTickets: true,
    isNarrowed: true,
    ...(previous.isParticular &&
      isSet(previous.citedNumbers) && { within: previous.citedNumbers, subjects: question.subjects }),
  };
}

/** "What about the roofer?" asks the last question again, with one part changed. */
function swap(question, previous) {
  const kept = ['conditions', 'period'].filter((name) => !isSet(question[name]));
  if (!isSet(question.subjects) && !isSet(question.personIds)) kept.push('subjects', 'personIds');
  return {
    ...question,
    ...Object.fromEntries(kept.map((name) => [name, previous[name]])),
    wantsCount: question.wantsCount || previous.wantsCount,
    namesTickets: question.namesTickets || previous.wantsCount,
  };
}

/** "What is overdue, and who has them?" needs no earlier question. */
function hasOwnReferent({ conditions }, text) {
  const secondClause = text.search(/(?:[,.?]|\band\b).*\b(?:it|them|those|they)\b/i);
  return conditions.some(({ at }) => at < secondClause);
}

/** Fills in what "those", "it" and "what about" leave unsaid. A question that stands alone is left as it is. */
export function resolveFollowUp(question, text, previous) {
  if (!previous?.subjects || isSet(question.numbers) || hasOwnReferent(question, text)) return question;
  const nth = text.match(NTH)?.[1].toLowerCase();
  const picked = nth && previous.citedNumbers.at(nth === 'last' ? -1 : numberIn(nth) - 1);
  if (picked) return { ...question, numbers: [picked] };
  const standsAlone = isSet(question.subjects) || isSet(question.personIds);
  // In a long question, "it" and "them" mostly mean something within it.
  const isShort = text.split(' ').length <= SHORT_QUESTION;
  const pointsBack = isShort && !standsAlone && IT.test(text) && !NO_REFERENT.test(text);
  if (pointsBack && previous.isParticular && isSet(previous.citedNumbers) && !THOSE.test(text) && !previous.ledByEmail)
    return { ...question, numbers: previous.citedNumbers.slice(0, 1) };
  if (PLAINLY_THOSE.test(text) || ONLY.test(text) || (isShort && THOSE.test(text) && !isSet(question.subjects)))
    return narrow(question, previous);
  // After one list of states, "which ones are late?" may start afresh, and the wider answer hides nothing.
  const startsAfresh = standsAlone || !isShort || (isSet(question.conditions) && isSet(previous.conditions));
  if (WHICH_ONES.test(text) && !startsAfresh) return narrow(question, previous);
  if (WHAT_ABOUT.test(text)) return swap(question, previous);
  if (!pointsBack) return question;
  const { subjects, personIds, valueKinds } = previous;
  if (question.asksIfChanged)
    return { ...question, subjects, personIds, valueKinds, asksFact: true, checksChange: true };
  return { ...question, subjects, personIds, namesTickets: isSet(question.conditions) && !previous.ledByEmail };
}
