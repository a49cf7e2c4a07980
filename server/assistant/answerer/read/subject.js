// What is left of a question, as terms, each knowing how it stands to its neighbours.
import { isCommon } from '../language/english.js';
import { findReferences, referenceTerms } from '../language/references.js';
import { lookUp } from '../language/wordnet.js';
import { isFiller, tokenize } from '../language/words.js';
import { plainTopicTerm } from '../records/analyse.js';
import { sensesOfRewordings, termsFor, TRADE_PHRASES } from '../vocabulary/index.js';
import { addDescribed } from '../vocabulary/descriptions.js';
import { isFault, referenceTerm, termAt } from './terms.js';

const MOST_TERMS = 14;
const REWORDED = 0.8;
const CREW = /^(contractors?|subs?|subcontractors?|crews?|guys?|company|outfit|people|folks|vendor|installers?)$/;
const DOER = /^(we|i|im|am|anyone|anybody|someone|somebody|it)$/;
// "The pump wont prime" tells of a fault, whatever the verb.
const DENIAL = /^(not|wont|cant|isnt|arent|doesnt|dont)$/;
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
    hasSubjectBefore &&
    isLast &&
    own.length === 1 &&
    /[^e]ed$/.test(own[0].word) &&
    !isFault(own, term) &&
    !term.isAspect &&
    !/^(get|got)$/.test(before.word);
  const wordTerms = own.length > 1 && !term.isReference ? own.flatMap((token) => termAt([token], 0) ?? []) : [];
  return {
    ...NO_TRADE,
    ...term,
    words: own.map(({ raw, gap }, index) => (index ? gap : '') + raw).join(''),
    stems: own.map((token) => token.stem),
    parts: wordTerms.map((part) => ({ ...NO_TRADE, parts: [], ...part })),
    isName: (Boolean(before) && /^\p{Lu}/u.test(own[0].raw)) || STREET.test(after?.word),
    isFault: isFault(own, term) || (!term.isThing && !term.isVague && hasSubjectBefore && DENIAL.test(before.word)),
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
    // "On the 19th" is a day, and no subject.
    ...(before?.word === 'the' &&
      /^\d+(st|nd|rd|th)$/.test(own[0].word) &&
      isLast &&
      !term.isReference && { isVague: true, importance: 0.3 }),
    // What is counted is often left unsaid in the records: "17 sold".
    ...(before?.word === 'many' && { importance: 0.6 * term.importance, isThing: false }),
    ...(own.length === 1 && own[0].word === 'people' && before?.word !== 'many' && { isVague: true, importance: 0.3 }),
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

/** A "lift" is just a word on a job with no elevators, and "site lighting" is the lighting where no record is more exact. */
function topicsMeant({ topics, isLoose, ways, parts, stems }, project) {
  if (topics.some((topic) => project.count(plainTopicTerm(topic)))) return topics;
  if (isLoose && project.count(ways[0][0]) > 0) return [];
  const [head, ...others] = parts.filter(({ isVague }) => !isVague);
  const isOnlyHead = head && others.length === 0 && head.ways[0]?.[0] === stems.at(-1) && !head.isLoose;
  return isOnlyHead && head.topics.length > 0 ? head.topics : topics;
}

export function readSubject(text, project) {
  const tokens = tokenize(text);
  const references = findReferences(tokens, TRADE_PHRASES.matchAll(tokens))
    // "Unit A-108" is that one unit, whether or not a record has it.
    .filter(
      (reference, index, all) =>
        reference.isPlace ||
        (all[index - 1]?.isPlace && all[index - 1].end > reference.start) ||
        referenceTerms(reference).some((term) => project.count(term)),
    )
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
  for (const term of terms) {
    const topics = topicsMeant(term, project);
    if (topics.length !== term.topics.length) term.isThing = true;
    term.topics = topics;
  }
  return terms;
}
