// A term is one word or phrase of a subject. Its `ways` to be found in the index are [index term, worth] pairs.
import { isVeryCommon } from '../language/english.js';
import { referenceTerms } from '../language/references.js';
import { lookUp } from '../language/wordnet.js';
import { isFiller, isNumber, isVague } from '../language/words.js';
import { EVERYDAY_PHRASES, isAspect, KINDS_OF, termsFor, TRADE_PHRASES } from '../vocabulary/index.js';

const WORTH = {
  trade: 0.92,
  everydayPhrase: 0.9,
  looseTrade: 0.8,
  everyday: 0.8,
  kind: 0.72,
  sort: 0.7,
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
export function isFault(tokens) {
  const meanings = everydayMeanings(tokens);
  return meanings.length > 0 && meanings.every((meaning) => meaning.isFault);
}

function wordTerm(token) {
  const everyday = everydayWays([token], WORTH.everyday);
  const ways = [[token.stem, 1], ...everyday, ...worth(KINDS_OF.get(token.stem) ?? [], WORTH.kind)];
  if (isNumber(token.word)) return { ways, importance: 0.7 };
  if (isVague(token)) return { ways, importance: 0.3, isVague: true };
  const { isThing, isConcrete, isPerson, synonyms, sorts, neighbours } = lookUp(token.word);
  return {
    ways: [
      ...ways,
      ...worth(synonyms.flatMap(termsFor), WORTH.synonym),
      ...worth(sorts.flatMap(termsFor), WORTH.sort),
      ...worth(neighbours.flatMap(termsFor), WORTH.neighbour),
    ],
    isThing,
    isPerson,
    isEveryday: everyday.length > 0,
    isChatter: everyday.length === 0 && !isConcrete,
    importance: (isThing ? 1 : 0.7) * (isVeryCommon(token.word) ? 0.85 : 1),
  };
}

/** `topics` are those that the phrase names; `trades` are those that it only belongs to. */
function tradeTerm(tokens, { meanings }) {
  const word = tokens.length === 1 ? wordTerm(tokens[0]) : null;
  const firm = meanings.filter(({ isWeak }) => !isWeak);
  const names = (firm.some(({ isName }) => isName) ? firm : meanings).filter(({ isName }) => isName);
  const isLoose = Boolean(word) && firm.length === 0;
  const inAspect = meanings.every(({ topic }) => isAspect(topic));
  return {
    ways: [
      ...(word?.ways.filter(([, value]) => value >= WORTH.synonym) ?? everydayWays(tokens, WORTH.everyday)),
      ...meanings.map(({ sense, isName, isWeak }) => [sense, isName || isWeak ? WORTH.looseTrade : WORTH.trade]),
      ...worth(
        firm.flatMap(({ family }) => family ?? []),
        WORTH.family,
      ),
    ],
    topics: topicsOf(names),
    trades: topicsOf(isLoose ? [] : meanings).filter((topic) => !topicsOf(names).includes(topic)),
    isWorker: names.some(({ isWorker }) => isWorker),
    isThing: !(word && (isLoose || inAspect)) || word.isThing !== false,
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
    const saysLittle = own.every((token) => isFiller(token) || isVague(token));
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
