// A term is one word or phrase of a subject. Its `ways` to be found in the index are [index term, worth],
// with a third term where the way counts only in a project that holds it.
import { isCommon, isFamiliar, isVeryCommon } from '../language/english.js';
import { referenceTerms } from '../language/references.js';
import { lookUp } from '../language/wordnet.js';
import { isFiller, isNumber, isVague, stem } from '../language/words.js';
import { doubtfulTerm, initialsTerm, plainTopicTerm, tagTerm } from '../records/analyse.js';
import {
  EVERYDAY_PHRASES,
  isAspect,
  KINDS_OF,
  sensesStartingWith,
  termsFor,
  TRADE_PHRASES,
} from '../vocabulary/index.js';

const WORTH = {
  trade: 0.92,
  everydayPhrase: 0.9,
  looseTrade: 0.8,
  everyday: 0.8,
  kind: 0.72,
  sort: 0.7,
  start: 0.68,
  synonym: 0.6,
  family: 0.55,
  neighbour: 0.42,
};

const worth = (terms, value) => terms.map((term) => [term, value]);
const everydayMeanings = (tokens) =>
  [EVERYDAY_PHRASES.matchAt(tokens, 0)].find((match) => match?.end === tokens.length)?.meanings ?? [];
const everydayWays = (tokens, value) =>
  worth(
    everydayMeanings(tokens).map(({ sense }) => sense),
    value,
  );
const topicsOf = (meanings) => [...new Set(meanings.map(({ topic }) => topic))];

/** Says what is wrong with a thing, as "leaking" does. */
export function isFault(tokens, { isThing }) {
  const meanings = everydayMeanings(tokens);
  const faults = meanings.filter((meaning) => meaning.isFault).length;
  return faults > 0 && (!isThing || faults === meanings.length);
}

/** The first half of a compound whose second is a plain noun: the "floor" of "floorboard". */
function halvesOf(word) {
  const cuts = Array.from(word, (_, at) => at).filter((at) => at >= 4 && word.length - at >= 4);
  return isCommon(word)
    ? []
    : cuts.filter((at) => isCommon(word.slice(0, at)) && isCommon(word.slice(at))).map((at) => stem(word.slice(0, at)));
}

/** Crews clip long words: "med", "sync", "gen". A start that is a word in its own right is no clipping. */
const clippingsOf = (word) =>
  [3, 4, 5]
    .filter((length) => length + 3 <= word.length)
    .map((length) => word.slice(0, length))
    .filter((start) => !isFamiliar(start))
    .map(stem);

function wordTerm(token) {
  const everyday = everydayWays([token], WORTH.everyday);
  const ways = [[token.stem, 1], ...everyday, ...worth(KINDS_OF.get(token.stem) ?? [], WORTH.kind)];
  if (isNumber(token.word)) return { ways, importance: 0.7, isThing: true };
  if (isVague(token)) return { ways, importance: 0.3, isVague: true };
  const { isThing, isConcrete, isPerson, synonyms, sorts, neighbours } = lookUp(token.word);
  return {
    ways: [
      ...ways,
      ...worth(isThing ? sensesStartingWith(token) : [], WORTH.start),
      ...worth(token.word.length <= 3 && !isCommon(token.word) ? [initialsTerm(token.word)] : [], WORTH.family),
      ...worth(halvesOf(token.word), WORTH.start),
      ...worth(clippingsOf(token.word), WORTH.synonym),
      ...worth(synonyms.flatMap(termsFor), WORTH.synonym),
      ...worth(isConcrete ? sorts.flatMap(termsFor) : [], WORTH.sort),
      ...worth(neighbours.flatMap(termsFor), WORTH.neighbour),
    ],
    isThing,
    isPerson,
    isEveryday: everyday.length > 0,
    isChatter: everyday.length === 0 && !isConcrete,
    importance: (isThing ? 1 : 0.7) * (isVeryCommon(token.word) ? 0.85 : 1),
  };
}

/** Equipment is tagged by the start of its name, or its initials: INV-04, HSP-2. */
function tagsFor(tokens) {
  const [{ word }] = tokens;
  if (tokens.length > 2) return [tagTerm(tokens.map((token) => token.word[0]).join(''))];
  return tokens.length === 1 && word.length > 5 ? [3, 4].map((length) => tagTerm(word.slice(0, length))) : [];
}

function waysOfMeaning({ sense, topic, isName, isWeak }) {
  const value = isName || isWeak ? WORTH.looseTrade : WORTH.trade;
  return [
    [sense, value],
    [doubtfulTerm(sense), value, plainTopicTerm(topic)],
  ];
}

/** `topics` are those that the phrase names; `trades` are those that it only belongs to. */
function tradeTerm(tokens, { meanings }) {
  const word = tokens.length === 1 ? wordTerm(tokens[0]) : null;
  const firm = meanings.filter(({ isWeak }) => !isWeak);
  const names = (firm.some(({ isName }) => isName) ? firm : meanings).filter(({ isName }) => isName);
  const isLoose = Boolean(word) && firm.length === 0;
  const tags = firm.length > 0 ? tagsFor(tokens) : [];
  const inAspect = meanings.every(({ topic }) => isAspect(topic));
  return {
    ways: [
      ...(word?.ways.filter(([, value]) => value >= WORTH.synonym) ?? everydayWays(tokens, WORTH.everyday)),
      ...meanings.flatMap(waysOfMeaning),
      ...worth(tags, WORTH.trade),
      ...worth(
        firm.flatMap(({ family }) => family ?? []),
        WORTH.family,
      ),
    ],
    topics: topicsOf(names),
    trades: topicsOf(isLoose ? [] : meanings).filter((topic) => !topicsOf(names).includes(topic)),
    isWorker: names.some(({ isWorker }) => isWorker),
    isThing: !(word && (isLoose || inAspect)) || word.isThing !== false,
    tags,
    isAspect: inAspect,
    isLoose,
    importance: isLoose ? 0.9 : 1.1 + 0.2 * (tokens.length - 1),
  };
}

export function referenceTerm(reference) {
  const roomNumbers = reference.ids.filter((id) => id.length > 2 && reference.names[0] !== 'station');
  const ways = [...worth(referenceTerms(reference), 1), ...worth(roomNumbers, 0.85)];
  return { ways, importance: 1.3, isThing: true, isReference: true };
}

/** The longest term that starts at a token, with its `end`; null for a word that says nothing. */
export function termAt(tokens, start) {
  const [trade, everyday] = [TRADE_PHRASES, EVERYDAY_PHRASES]
    .map((book) => book.matchAt(tokens, start))
    .map((match) => (match && !tokens.slice(start, match.end).every(isFiller) ? match : null));
  if (everyday?.end > (trade?.end ?? start + 1)) {
    const own = tokens.slice(start, everyday.end);
    const saysLittle = own.every((token) => isFiller(token) || isVague(token)) && !isFault(own, {});
    return {
      end: everyday.end,
      ways: everydayWays(own, WORTH.everydayPhrase),
      importance: saysLittle ? 0.4 : 0.9,
      isVague: saysLittle,
    };
  }
  const token = tokens[start];
  const isTradeTerm =
    trade &&
    (trade.end > start + 1 || !isVague(token) || trade.meanings.some(({ isName, isWeak }) => isName && !isWeak));
  if (isTradeTerm) return { end: trade.end, ...tradeTerm(tokens.slice(start, trade.end), trade) };
  return isFiller(token) || token.word.length < 2 ? null : { end: start + 1, ...wordTerm(token) };
}
