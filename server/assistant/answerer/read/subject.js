// A subject is a list of terms. Each has `ways` to be found in the index, as [index term, worth] pairs.
import { isCommon, isVeryCommon } from '../language/english.js';
import { findReferences, referenceTerms } from '../language/references.js';
import { lookUp } from '../language/wordnet.js';
import { isFiller, isNumber, isVague, stem, tokenize } from '../language/words.js';
import { EVERYDAY_PHRASES, isAspect, KINDS_OF, TRADE_PHRASES } from '../vocabulary/index.js';

const MOST_TERMS = 14;
const WORTH = { trade: 0.92, looseTrade: 0.8, everyday: 0.8, kind: 0.72, sort: 0.7, synonym: 0.6, neighbour: 0.42 };
const CREW = /^(contractors?|subs?|subcontractors?|crews?|guys?|company|outfit|people|folks|vendor|installers?)$/;

const DOER = /^(we|i|anyone|anybody|someone|somebody|it)$/;

const STREET = /^(st|street|rd|road|dr|drive|ln|lane|ct|court|ave|avenue|blvd|boulevard|loop|way|circle|trail|pkwy)$/;

/** People write "Larkspur" for Larkspur Drive, but "Mill" alone is not Mill Road. */
function streetSuffix(tokens, index) {
  const name = tokens[index - 1];
  if (!name || isFiller(name) || !STREET.test(tokens[index].word)) return null;
  const isNeeded = isCommon(name.word) || TRADE_PHRASES.matchAt([name], 0);
  return { topics: [], isLoose: false, isName: true, ...(!isNeeded && { isVague: true, importance: 0.3 }) };
}

const senses = (phrase, worth) => phrase?.meanings.map(({ sense }) => [sense, worth]) ?? [];
const exactly = (book, tokens) => [book.matchAt(tokens, 0)].find((match) => match?.end === tokens.length);

const isFault = (tokens) => Boolean(exactly(EVERYDAY_PHRASES, tokens)?.meanings.every((meaning) => meaning.isFault));

function wordTerm(token) {
  const everyday = exactly(EVERYDAY_PHRASES, [token]);
  const kinds = (KINDS_OF.get(token.stem) ?? []).map((kind) => [kind, WORTH.kind]);
  const ways = [[token.stem, 1], ...senses(everyday, WORTH.everyday), ...kinds];
  if (isNumber(token.word)) return { ways, importance: 0.7 };
  if (isVague(token)) return { ways, importance: 0.3, isVague: true };
  const { isThing, isConcrete, isPerson, synonyms, sorts, neighbours } = lookUp(token.word);
  ways.push(...synonyms.map((word) => [stem(word), WORTH.synonym]));
  ways.push(...sorts.map((word) => [stem(word), WORTH.sort]));
  ways.push(...neighbours.map((word) => [stem(word), WORTH.neighbour]));
  const plainness = isVeryCommon(token.word) ? 0.85 : 1;
  return {
    ways,
    isThing,
    isPerson,
    isEveryday: Boolean(everyday),
    isChatter: !everyday && !isConcrete,
    importance: (isThing ? 1 : 0.7) * plainness,
  };
}

function tradeTerm(tokens, { meanings }) {
  const names = meanings.filter(({ isName }) => isName);
  const own = tokens.length === 1 ? wordTerm(tokens[0]).ways.filter(([, worth]) => worth >= WORTH.synonym) : [];
  const isLoose = tokens.length === 1 && meanings.every(({ isWeak }) => isWeak);
  return {
    ways: [
      ...own,
      ...meanings.map(({ sense, isName, isWeak }) => [sense, isName || isWeak ? WORTH.looseTrade : WORTH.trade]),
      ...senses(exactly(EVERYDAY_PHRASES, tokens), WORTH.everyday),
    ],
    topics: [...new Set(names.map(({ topic }) => topic))],
    trades: [...new Set(meanings.filter(({ isWeak }) => !isWeak).map(({ topic }) => topic))],
    isWorker: names.some(({ isWorker }) => isWorker),
    isThing: true,
    isAspect: meanings.every(({ topic }) => isAspect(topic)),
    isLoose,
    isDistinctive: tokens.length > 1 && !meanings.some(({ isWeak }) => isWeak),
    importance: isLoose ? 0.9 : 1.1 + 0.2 * (tokens.length - 1),
  };
}

function referenceTerm(reference) {
  const roomNumbers = reference.ids.filter((id) => id.length > 2 && reference.names[0] !== 'station');
  const ways = [...referenceTerms(reference).map((term) => [term, 1]), ...roomNumbers.map((id) => [id, 0.85])];
  return { ways, importance: 1.3, isThing: true, isReference: true };
}

function termAt(tokens, start, references) {
  const reference = references.find((candidate) => candidate.start === start);
  if (reference) return { end: reference.end, ...referenceTerm(reference) };
  const free = tokens.slice(0, references.find((later) => later.start > start)?.start);
  const [trade, everyday] = [TRADE_PHRASES, EVERYDAY_PHRASES].map((book) => book.matchAt(free, start));
  const isPlain = ({ end }) => tokens.slice(start, end).every(isFiller);
  const isOneVagueWord =
    trade?.end === start + 1 &&
    isVague(tokens[start]) &&
    !trade.meanings.some(({ isName, isWeak }) => isName && !isWeak);
  if (everyday?.end > (trade?.end ?? start + 1) && !isPlain(everyday)) {
    const isVaguePhrase = tokens.slice(start, everyday.end).every((token) => isFiller(token) || isVague(token));
    return {
      end: everyday.end,
      ways: senses(everyday, 0.9),
      importance: isVaguePhrase ? 0.4 : 0.9,
      isVague: isVaguePhrase,
    };
  }
  if (trade && !isPlain(trade) && !isOneVagueWord)
    return { end: trade.end, ...tradeTerm(tokens.slice(start, trade.end), trade) };
  return isFiller(tokens[start]) || tokens[start].word.length < 2
    ? null
    : { end: start + 1, ...wordTerm(tokens[start]) };
}

export function readSubject(text, project) {
  const tokens = tokenize(text);
  const references = findReferences(tokens, TRADE_PHRASES.matchAll(tokens))
    .filter((reference) => reference.isPlace || referenceTerms(reference).some((term) => project.count(term)))
    .filter((reference, index, all) => !(all[index + 1]?.start < reference.end));
  const terms = [];
  for (let start = 0, previousEnd = 0; start < tokens.length && terms.length < MOST_TERMS;) {
    const { end = start + 1, ...term } = termAt(tokens, start, references) ?? {};
    if (term.ways) {
      const own = tokens.slice(start, end);
      const between = tokens.slice(previousEnd, start);
      terms.push({
        topics: [],
        trades: [],
        ...term,
        isName: (start > 0 && /^\p{Lu}/u.test(own[0].raw)) || STREET.test(tokens[end]?.word ?? ''),
        isFault: isFault(own),
        ...streetSuffix(tokens, start),
        ...(DOER.test(tokens[start - 1]?.word ?? '') && !term.isReference && { isThing: false }),
        words: own.map(({ raw, gap }, index) => (index ? gap : '') + raw).join(''),
        stems: own.map((token) => token.stem),
        parts: own.length > 1 && !term.isReference ? own.flatMap((token) => termAt([token], 0, []) ?? []) : [],
        isWorker: term.isWorker || (term.topics?.length > 0 && CREW.test(tokens[end]?.word ?? '')),
        followsPreposition: between.some(({ word }) => /^(on|with|about|of|regarding|for|re)$/.test(word)),
        // "Safe for our operators" is about safety, whoever the records say is at risk.
        ...(term.isPerson && between.some(({ word }) => word === 'for') && { isVague: true }),
        isAlternative: between.some(({ word }) => /^(and|or)$/.test(word)) || /[,&/]/.test(own[0].gap),
        followsDirectly: terms.length > 0 && between.length === 0 && own[0].gap === ' ',
      });
      previousEnd = end;
    }
    start = end;
  }
  return terms;
}
