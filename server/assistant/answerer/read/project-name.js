// The project's own name says nothing about which of its records are meant.
import { isFiller, isNumber, tokenize } from '../language/words.js';
import { TRADE_PHRASES } from '../vocabulary/index.js';
import { longestRun } from './people.js';

const lengthOf = (run) => (run ? run.end - run.start : 0);

/** "Main Street" is a place within "Main Street Rebuild", since tickets go by it. */
function isUsedByTickets(said, project) {
  const phrase = ` ${said.map(({ stem }) => stem).join(' ')} `;
  return [...project.tickets.holding(said[0].stem)].some(
    ([{ stems }, weight]) => weight === 1 && stems.includes(phrase),
  );
}

/** Takes out the name, or a part of it that names no trade, place or member. */
export function takeProjectName(remainder, project) {
  const [tokens, name] = [tokenize(remainder.text), tokenize(project.name)];
  const run = longestRun(tokens, name);
  if (!run) return;
  const said = tokens.slice(run.start, run.end);
  const isMembers = [...project.people.values()].some(({ displayName }) => {
    const theirs = longestRun(tokens, tokenize(displayName));
    return lengthOf(theirs) >= said.length && theirs.start < run.end && theirs.end > run.start;
  });
  const isInTrade = TRADE_PHRASES.matchAll(tokens).some(({ start, end }) => start <= run.start && end >= run.end);
  const isOpening = run.from === 0 && !said.every((token) => isFiller(token) || isNumber(token.word));
  const isWhole = said.length === name.length && name.length > 1;
  // "Tickets for the church" are all those of "Cedar Ford Church - new hall".
  const endsName = tokenize(project.name.split(/ - |[,:(]/)[0]).length === run.from + said.length;
  const isKindOfJob = endsName && tokens[run.start - 1]?.word === 'the' && tokens.slice(run.end).every(isFiller);
  const isShortName = ((isOpening && !isInTrade) || isKindOfJob) && !isUsedByTickets(said, project);
  if (isMembers || !((isWhole && !isInTrade) || isShortName)) return;
  remainder.takeTokens(said, 'job');
}
