// Stage one: from a person's words to what they ask for.
import { LIMITS } from '../../../../domain/limits.js';
import { fold } from '../language/words.js';
import { withoutAsides } from './asides.js';
import { takeConditions } from './conditions.js';
import { resolveFollowUp } from './follow-up.js';
import { takeManner } from './manner.js';
import { takePeople } from './people.js';
import { takePeriod } from './period.js';
import { takeProjectName } from './project-name.js';
import { Remainder } from './remainder.js';
import { inPlainWords } from './rewording.js';
import { correctSpelling } from './spelling.js';
import { readSubject } from './subject.js';
import { takeBareNumbers, takeTicketNumbers, withFigures } from './ticket-numbers.js';

export function readQuestion(typed, { project, calendar, previous }) {
  const plain = fold(typed.slice(0, LIMITS.question)).replace(/\s+/g, ' ').trim();
  const text = withoutAsides(inPlainWords(withFigures(correctSpelling(plain, project))), { project, calendar });
  const remainder = new Remainder(text);
  takeProjectName(remainder, project);
  const numbers = takeTicketNumbers(remainder, project);
  const personIds = takePeople(remainder, project);
  const manner = takeManner(remainder);
  const period = takePeriod(remainder, calendar);
  const conditions = takeConditions(remainder);
  if (numbers.length === 0) numbers.push(...takeBareNumbers(remainder, project));

  const terms = readSubject(remainder.text, project);
  const subjects = terms.some((term) => !term.isVague) ? [remainder.text] : [];
  const question = resolveFollowUp({ ...manner, numbers, personIds, period, conditions, subjects }, text, previous);
  return {
    ...question,
    terms: question.subjects.flatMap((subject) => (subject === remainder.text ? terms : readSubject(subject, project))),
    // Words such as "approved" and "late" may turn out to describe the subject, not a ticket's state.
    hints: readSubject(conditions.map(({ words }) => words).join(' | '), project).concat(subjects.length ? [] : terms),
  };
}
