import { escape, joinWithAnd, shorten } from './writer.js';

/** A loose word, such as "pave" or "storm", is told as the topic that it was taken for. But a gate is no floodgate. */
function nameOf({ words, isLoose, topics }, isAlone) {
  const isNarrower = topics[0]?.indexOf(words.toLowerCase()) > 0;
  return isAlone && isLoose && topics.length === 1 && !isNarrower ? topics[0] : words;
}

/** The subject in the asker's own words, with typos mended. */
export function subjectLabel({ terms }) {
  const telling = terms.filter((term, index) => !term.isVague || (term.followsDirectly && terms[index - 1]?.isName));
  const joint = (term) =>
    term.isAlternative
      ? term === telling.findLast(({ isAlternative }) => isAlternative)
        ? ' and '
        : ', '
      : term.followsDirectly || !term.isReference
        ? ' '
        : ', ';
  return shorten(
    telling.map((term, index) => (index ? joint(term) : '') + nameOf(term, telling.length === 1)).join(''),
    60,
  );
}

export const peopleLabel = ({ personIds }, { project }) =>
  joinWithAnd(personIds.slice(0, 3).map((id) => escape(project.nameOf(id) ?? 'a former member')));

export function periodLabel({ from, to }, calendar) {
  if (!to) return `since ${calendar.name(from)}`;
  if (!from) return `by ${calendar.name(to)}`;
  if (from !== to) return `from ${calendar.name(from)} to ${calendar.name(to)}`;
  return from === calendar.today ? 'today' : `on ${calendar.name(from)}`;
}
