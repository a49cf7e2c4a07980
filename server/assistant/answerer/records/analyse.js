import { findReferences, impliedLevels, referenceTerms } from '../language/references.js';
import { isFiller, tokenize } from '../language/words.js';
import { EVERYDAY_PHRASES, lineageOf, TRADE_PHRASES } from '../vocabulary/index.js';
import { DESCRIBED_PHRASES } from '../vocabulary/descriptions.js';
import { TopicEvidence } from './topic-evidence.js';

// How much a part of a record counts when it holds a word of the question, and as a sign of the record's trade.
const ROLES = {
  title: { match: 1, topic: 1 },
  body: { match: 0.92, topic: 0.5 },
  note: { match: 0.88, topic: 0.28 },
  sender: { match: 0.9, topic: 0.45 },
};
const BORROWED = 0.45;

/** The strength from which a record belongs to a topic, and does not just mention it. */
export const BELONGS = 0.8;

/** Held by a record whose title is in words that the vocabulary lacks. */
export const TRADE_UNKNOWN = '?';

/** A sense that a record has only by a word with other meanings. */
export const doubtfulTerm = (sense) => `${sense}?`;

/** The letters of an equipment tag, such as the INV of INV-04. */
export const tagTerm = (letters) => `tag:${letters}`;

export const initialsTerm = (letters) => `initials:${letters}`;

export const topicTerm = (topic) => `#${topic}`;

/** Held only by records that point to the topic with a word that can mean nothing else. */
export const plainTopicTerm = (topic) => `!${topic}`;

/** The initials of each two or three words in a row, so that "TI" finds "tenant improvement". */
const initialsIn = (tokens) =>
  [2, 3]
    .flatMap((length) => tokens.slice(length - 1).map((_, start) => tokens.slice(start, start + length)))
    .filter((run) => run.every((token) => /^\p{L}{3}/u.test(token.word) && !isFiller(token)))
    .map((run) => run.map(({ word }) => word[0]).join(''));

/** Words that name one trade alone and serve another in a phrase: the "fiber" of "fiber cement". */
function borrowedWords(tokens, { start, end, meanings }) {
  const own = meanings.filter(({ isWeak }) => !isWeak).flatMap(({ topic }) => lineageOf(topic));
  if (end - start === 1 || own.length === 0) return [];
  return tokens.slice(start, end - 1).filter((token) => {
    const names = TRADE_PHRASES.matchAt([token], 0)?.meanings.filter(({ isName, isWeak }) => isName && !isWeak) ?? [];
    return (
      names.length > 0 &&
      !names.some(({ topic }) => own.includes(topic)) &&
      !EVERYDAY_PHRASES.matchAt([token], 0)?.meanings.some(({ isFault }) => isFault)
    );
  });
}

/** Capitals that the trades give no sure meaning: the COR of "COR 11" is no tag for corrosion. */
const isTag = (token) =>
  /^[A-Z]{2,4}$/.test(token.raw) && !TRADE_PHRASES.matchAt([token], 0)?.meanings.some(({ isWeak }) => !isWeak);

/** Phrases and references are compared pairwise, so a long text is read a piece at a time. */
const inPieces = ({ text, role }) =>
  (text.match(/.{1,1000}(?:\s|$)|.{1000}/gs) ?? []).map((piece) => ({ text: piece, role }));

/** From a record's parts, each { text, role }: its weighted index terms, its words, and its stems in order. */
export function analyse(parts) {
  const [terms, words, evidence, stems] = [new Map(), new Set(), new TopicEvidence(), []];
  const doubtful = [];
  const add = (term, weight) => terms.get(term) >= weight || terms.set(term, weight);
  for (const { text, role } of parts.flatMap(inPieces)) {
    const { match, topic } = ROLES[role];
    const tokens = tokenize(text);
    const phrases = TRADE_PHRASES.matchAll(tokens);
    const borrowed = new Set(phrases.flatMap((phrase) => borrowedWords(tokens, phrase)));
    for (const token of tokens) {
      add(token.stem, borrowed.has(token) ? match * BORROWED : match);
      if (!isFiller(token)) words.add(token.word);
    }
    for (const { meanings } of [
      ...phrases,
      ...EVERYDAY_PHRASES.matchAll(tokens),
      ...DESCRIBED_PHRASES.matchAll(tokens),
    ]) {
      for (const meaning of meanings) {
        if (meaning.isWeak) doubtful.push({ sense: meaning.sense, topic: meaning.topic, match });
        else for (const term of [meaning.sense, meaning.family]) if (term) add(term, match);
      }
    }
    if (role === 'title') for (const letters of initialsIn(tokens)) add(initialsTerm(letters), match);
    const references = findReferences(tokens, phrases);
    for (const reference of references) {
      for (const term of referenceTerms(reference)) add(term, match);
      // A room may be asked for by its number, though it is only implied by "301-312".
      for (const id of reference.ids) if (id.length > 2) add(id, match * 0.9);
      if (isTag(tokens[reference.start])) add(tagTerm(tokens[reference.start].word), match);
      for (const term of impliedLevels(reference)) add(term, match * 0.9);
    }
    evidence.add({ tokens, phrases, references }, topic);
    stems.push(tokens.map((token) => token.stem).join(' '));
  }
  for (const { topic, strength, isPlain } of evidence.weigh()) {
    add(topicTerm(topic), strength);
    if (isPlain) add(plainTopicTerm(topic), 1);
  }
  if (!evidence.titleNamesTrade) add(TRADE_UNKNOWN, 1);
  // A "panel" is a solar panel only in a record that is otherwise about solar work.
  for (const { sense, topic, match } of doubtful)
    add(doubtfulTerm(sense), match * (terms.get(topicTerm(topic)) >= BELONGS ? 0.9 : 0.4));
  return { terms, words, stems: ` ${stems.join(' | ')} ` };
}
