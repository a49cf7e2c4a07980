// "I'm no engineer. How is the substation?" and "Council meets tonight, brief me on paving" open with an aside.
import { takeConditions } from './conditions.js';
import { takePeople } from './people.js';
import { takePeriod } from './period.js';
import { Remainder } from './remainder.js';
import { readSubject } from './subject.js';

const OPENING = /^([a-z]+(?: [a-z]+){2,})(?:[.!,;:]| -) (.+)$/i;
const GREETING = /^(?:good )?(?:morning|afternoon|evening)\b[.!,]? /i;
// "What is left in the kitchen before we can serve lunch?" is about the kitchen.
const PURPOSE = /,? (?:before|so|so that|until|because|since) (?:i|we) .*/i;
const ASKING = /^(what|which|who|when|where|why|how|is|are|was|were|has|have|did|does|do|any|anything|show|list)\b/i;
const LEANS_BACK = /\b(it|that|they|them|there)\b(?! (?:any|anything)\b)|\bany\W*$/i;

const namesWork = (term) =>
  term.isName || term.isFault || (term.topics.length + term.trades.length > 0 && !term.isAspect);

function isAside(clause, { project, calendar }) {
  const remainder = new Remainder(clause);
  if (ASKING.test(clause) || takePeople(remainder, project).length > 0 || takeConditions(remainder).length > 0)
    return false;
  const hasPeriod = Boolean(takePeriod(remainder, calendar));
  const terms = readSubject(remainder.text, project).filter((term) => !term.isVague);
  return !terms.some(namesWork) && (terms.length > 0 || !hasPeriod);
}

const namesSubject = (text, { project }) =>
  readSubject(text, project).some((term) => term.topics.length > 0 || term.isReference);

/** The opening goes when it names no work, and the rest asks something whole. */
function withoutOpening(text, context) {
  const [, opening, rest] = text.match(OPENING) ?? [];
  if (!rest || LEANS_BACK.test(rest) || !isAside(opening, context)) return text;
  return namesSubject(rest, context) || (/^(i|im|we|my)\b/i.test(opening) && rest.split(' ').length > 2) ? rest : text;
}

export function withoutAsides(text, context) {
  const asked = withoutOpening(text.replace(GREETING, ''), context);
  const purposeless = asked.replace(PURPOSE, '');
  return purposeless !== asked && namesSubject(purposeless, context) ? purposeless : asked;
}
