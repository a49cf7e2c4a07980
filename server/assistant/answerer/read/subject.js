// What is left of a question, as terms, each knowing how it stands to its neighbours.
import { isCommon } from '../language/english.js';
import { findReferences, referenceTerms } from '../language/references.js';
import { lookUp } from '../language/wordnet.js';
import { isFiller, tokenize } from '../language/words.js';
import { sensesOfRewordings, termsFor, TRADE_PHRASES } from '../vocabulary/index.js';
import { addDescribed } from '../vocabulary/descriptions.js';
import { isFault, referenceTerm, termAt } from './terms.js';

const MOST_TERMS = 14;
const REWORDED = 0.8;
const CREW = /^(contractors?|subs?|subcontractors?|crews?|guys?|company|outfit|people|folks|vendor|installers?)$/;
const DOER = /^(we|i|anyone|anybody|someone|somebody|it)$/;
const STREET = /^(st|street|rd|road|dr|drive|ln|lane|ct|court|ave|avenue|blvd|boulevard|loop|way|circle|trail|pkwy)$/;
const NO_TRADE = { topics: [], trades: [] };

/** People write "Foxglove" for Foxglove Drive, but "Mill" alone is not Mill Road. */
function asStreetSuffix(token, name) {
  if (!name || isFiller(name) || !STREET.test(token.word)) return null;
  const isNeeded = isCommon(name.word) || TRADE_PHRASES.matchAt([name], 0);
  return { topics: [], isLoose: false, isName: true, ...(!isNeeded && { isVague: true, importance: 0.3 }) };
}

/** `between` are the small words since the term before. */
function placed(term, { own, before, after, between, isFirst, isLast, hasSubjectBefore }) {
  const follows = (pattern) => between.some(({ word }) => pattern.test(word));
  const asksIfDone =
    hasSubjectBefore && isLast && own.length === 1 && /[^e]ed$/.test(own[0].word) && !isFault(own, term);
  const wordTerms = own.length > 1 && !term.isReference ? own.flatMap((token) => termAt([token], 0) ?? []) : [];
  return {
    ...NO_TRADE,
    ...term,
    words: own.map(({ raw, gap }, index) => (index ? gap : '') + raw).join(''),
    stems: own.map((token) => token.stem),
    parts: wordTerms.map((part) => ({ ...NO_TRADE, parts: [], ...part })),
    isName: (Boolean(before) && /^\p{Lu}/u.test(own[0].raw)) || STREET.test(after?.word),
    isFault: isFault(own, term),
    isWorker: term.isWorker || (term.topics?.length > 0 && CREW.test(after?.word)),
    isAlternative: follows(/^(and|or)$/) || /[,&/]/.test(own[0].gap),
    followsOr: follows(/^or$/),
    followsPreposition: follows(/^(on|with|about|of|regarding|for|re)$/),
    followsDirectly: !isFirst && between.length === 0 && own[0].gap === ' ',
    ...asStreetSuffix(own[0], before),
    ...(DOER.test(before?.word) && !term.isReference && { isThing: false }),
    // "Where are we exposed on…"
    ...(before?.word === 'we' && after?.word === 'on' && { isChatter: true, isFault: false, trades: [] }),
    // "Broken window replaced?" is about the window, whether or not it was.
    ...(asksIfDone && { isThing: false, isVague: true, topics: [], importance: 0.35 }),
    // What is counted is often left unsaid in the records: "17 sold".
    ...(before?.word === 'many' && { importance: 0.6 * term.importance, isThing: false }),
    ...(own[0].word === 'people' && before?.word !== 'many' && { isVague: true, importance: 0.3 }),
    // "Safe for our operators" is about safety, whoever the records say is at risk.
    ...(term.isPerson && follows(/^for$/) && { isVague: true }),
  };
}

/** Two words may be one name, which the records put otherwise: a "fish tank" is an aquarium. */
function addRewordings(first, second) {
  if (first.stems.length + second.stems.length > 2) return;
  const pair = tokenize(`${first.words} ${second.words}`);
  const synonyms = lookUp(pair.map(({ word }) => word).join('_')).synonyms.flatMap(termsFor);
  const ways = [...sensesOfRewordings(...pair), ...synonyms].map((way) => [way, REWORDED]);
  for (const term of [first, second]) term.ways = [...term.ways, ...ways];
}

export function readSubject(text, project) {
  const tokens = tokenize(text);
  const references = findReferences(tokens, TRADE_PHRASES.matchAll(tokens))
    .filter((reference) => reference.isPlace || referenceTerms(reference).some((term) => project.count(term)))
    .filter((reference, index, all) => !(all[index + 1]?.start < reference.end));
  const terms = [];
  let [start, previousEnd] = [0, 0];
  while (start < tokens.length && terms.length < MOST_TERMS) {
    const next = references.find((reference) => reference.start >= start);
    const term =
      next?.start === start ? { end: next.end, ...referenceTerm(next) } : termAt(tokens.slice(0, next?.start), start);
    if (term) {
      const [own, between] = [tokens.slice(start, term.end), tokens.slice(previousEnd, start)];
      terms.push(
        placed(term, {
          own,
          between,
          before: tokens[start - 1],
          after: tokens[term.end],
          isFirst: terms.length === 0,
          hasSubjectBefore: terms.some(({ isVague }) => !isVague),
          isLast: tokens.slice(term.end).every(isFiller),
        }),
      );
      previousEnd = term.end;
    }
    start = term?.end ?? start + 1;
  }
  terms.forEach((term, index) => term.followsDirectly && addRewordings(terms[index - 1], term));
  addDescribed(terms);
  return terms;
}
