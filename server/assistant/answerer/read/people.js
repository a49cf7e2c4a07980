import { canTakeTickets } from '../../../../domain/roles.js';
import { isCommon, isFamiliar } from '../language/english.js';
import { isFiller, isVague, tokenize } from '../language/words.js';
import { TRADE_PHRASES } from '../vocabulary/index.js';

const FIRM_WORDS =
  /^(inc|llc|ltd|co|corp|company|group|bros|brothers|sons|services?|systems?|solutions|construction|contractors?|contracting|builders|partners|industries|industrial|commercial|works|specialties)$/;

const ROLE_WORDS =
  /^(assistant|asst|senior|resident|quality|qa|qc|owners?|lead|chief|county|city|state|district|facilities|construction|superintendent)$/;

const isTradeName = (token) => TRADE_PHRASES.matchAt([token], 0)?.meanings.some(({ isName }) => isName);

/** The longest run of the name's words in the question, as { start, end, from }. */
export function longestRun(tokens, name) {
  let best = null;
  tokens.forEach((_, start) =>
    name.forEach((__, from) => {
      let length = 0;
      while (name[from + length] && tokens[start + length]?.stem === name[from + length].stem) length += 1;
      if (length > (best ? best.end - best.start : 0)) best = { start, end: start + length, from };
    }),
  );
  return best;
}

/** "Ridge" is no contractor in "ridge cap", nor in "Cedar Ridge" when the records speak of such a place. */
function isPartOfOtherName(tokens, { start, end }, project) {
  if (
    TRADE_PHRASES.matchAll(tokens).some(
      (phrase) => phrase.start <= start && phrase.end >= end && phrase.end - phrase.start > end - start,
    )
  )
    return true;
  if (!isFamiliar(tokens[start].word)) return false;
  const pairs = [tokens.slice(Math.max(0, start - 1), start + 1), tokens.slice(end - 1, end + 1)];
  return pairs
    .filter((pair) => pair.length === 2 && !pair.some((token) => isFiller(token) || isVague(token)))
    .some(([a, b]) =>
      project.shelves.some((shelf) =>
        [...shelf.holding(a.stem).keys()].some((record) => record.stems.includes(` ${a.stem} ${b.stem} `)),
      ),
    );
}

function mentionOf(person, tokens, project) {
  const name = tokenize(person.displayName);
  const run = longestRun(tokens, name);
  if (!run) return null;
  const said = tokens.slice(run.start, run.end);
  const isWhole = said.length === name.length;
  const isOwnWord = (token, index) =>
    !isFiller(token) &&
    !isVague(token) &&
    !FIRM_WORDS.test(token.word) &&
    !isTradeName(token) &&
    token.word.length > 1 &&
    (run.from + index === 0 || !(isFamiliar(token.word) || TRADE_PHRASES.matchAt([token], 0)));
  // A firm may be named for a thing, as "Greenway" is, where no ticket speaks of the thing.
  const isUnusedWord =
    !isCommon(said[0].word) && !isFiller(said[0]) && project.tickets.holding(said[0].stem).size === 0;
  const isFirmsOpening = canTakeTickets(person) && run.from === 0 && (said.length > 1 || isUnusedWord);
  // Staff may go by their role, and "the owner" or "quality" is seldom a way to name them.
  const isRoleWord = person.role !== 'contractor' && ROLE_WORDS.test(said[0].word);
  if (!isWhole && !isFirmsOpening && (isRoleWord || !said.some(isOwnWord))) return null;
  if (said.length === 1 && (isFiller(said[0]) || isPartOfOtherName(tokens, run, project))) return null;
  return { person, ...run };
}

/** The members named in the question, in full or in part. A pronoun takes each name's place. */
export function takePeople(remainder, project) {
  const tokens = tokenize(remainder.text);
  const mentions = [...project.people.values()].map((person) => mentionOf(person, tokens, project)).filter(Boolean);
  const isOutdone = (mention) =>
    mentions.some(
      ({ start, end }) => start <= mention.start && end >= mention.end && end - start > mention.end - mention.start,
    );
  const named = mentions.filter((mention) => !isOutdone(mention));
  for (const { start, end } of named) remainder.takeTokens(tokens.slice(start, end), 'they');
  return named.map(({ person }) => person.id);
}
