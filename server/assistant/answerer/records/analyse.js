import { findReferences, impliedLevels, referenceTerms } from '../language/references.js';
import { isFiller, startsClause, tokenize } from '../language/words.js';
import { EVERYDAY_PHRASES, isAspect, lineageOf, TRADE_PHRASES } from '../vocabulary/index.js';

// How much a part of a record counts when it holds a word of the question, and as a sign of the record's trade.
const ROLES = {
  title: { match: 1, topic: 1 },
  body: { match: 0.92, topic: 0.5 },
  note: { match: 0.88, topic: 0.28 },
  sender: { match: 0.9, topic: 0.65 },
};
const WEAK_CUE = 0.4;
const WIDE_RANGE = 25;
const SETTING = 0.55;
const LOCATIVE = /^(at|in|near|by|behind|under|above|outside|along|beside|next|before|after|from|for)$/;

export const topicTerm = (topic) => `#${topic}`;

/** In "cracked tile at the elevator", the elevator is only where it is. */
function isSetting(tokens, { start }, first) {
  const before = tokens.slice(Math.max(first.end, start - 3), start);
  const joint =
    before.findLast((token) => isFiller(token) && !/^(the|a)$/.test(token.word)) ??
    before.find(({ word }) => LOCATIVE.test(word));
  return LOCATIVE.test(joint?.word ?? '') && !startsClause(tokens[start]);
}

function addEvidence(evidence, { tokens, phrases, references }, weight) {
  for (const phrase of phrases) {
    const placed = weight * (isSetting(tokens, phrase, phrases[0]) ? SETTING : 1);
    // A doubtful word with a tag after it, as in "inlet 14", is the thing itself.
    const isTagged = references.some(({ start, isPlace }) => start === phrase.start && !isPlace);
    const doubt = isTagged && phrase.meanings.length === 1 ? 0.9 : WEAK_CUE;
    const cue = tokens[phrase.start].stem + tokens[phrase.end - 1].stem;
    for (const { topic, isWeak } of phrase.meanings) {
      for (const broader of lineageOf(topic)) {
        const cues = evidence.get(broader) ?? evidence.set(broader, new Map()).get(broader);
        cues.set(cue, Math.max(cues.get(cue) ?? 0, placed * (isWeak ? doubt : 1)));
      }
    }
  }
}

/** Cues add up, and modest evidence counts for more when no other trade has a better claim. 1 is certain. */
function topicStrengths(evidence) {
  const sums = [...evidence].map(([topic, cues]) => [topic, [...cues.values()].reduce((a, b) => a + b)]);
  const rival = Math.max(0, ...sums.filter(([topic]) => !isAspect(topic)).map(([, sum]) => sum));
  const scale = Math.min(1, Math.max(0.6, rival));
  return sums.map(([topic, sum]) => [topic, isAspect(topic) ? sum / 0.8 : sum / scale]);
}

/** From a record's parts, each { text, role }: its weighted index terms, its words, and its stems in order. */
export function analyse(parts) {
  const [terms, words, evidence, stems] = [new Map(), new Set(), new Map(), []];
  const doubtful = [];
  const add = (term, weight) => terms.set(term, Math.max(weight, terms.get(term) ?? 0));
  for (const { text, role } of parts) {
    const { match, topic } = ROLES[role];
    const tokens = tokenize(text);
    const phrases = TRADE_PHRASES.matchAll(tokens);
    for (const token of tokens) {
      add(token.stem, match);
      if (!isFiller(token)) words.add(token.word);
    }
    for (const { meanings } of [...phrases, ...EVERYDAY_PHRASES.matchAll(tokens)]) {
      for (const meaning of meanings) {
        if (meaning.isWeak) doubtful.push({ ...meaning, match });
        else for (const term of [meaning.sense, meaning.family]) if (term) add(term, match);
      }
    }
    const references = findReferences(tokens, phrases);
    for (const reference of references) {
      // "Lots 1-60" says little about any one lot.
      for (const term of referenceTerms(reference)) add(term, reference.ids.length > WIDE_RANGE ? match * 0.65 : match);
      for (const term of impliedLevels(reference)) add(term, match * 0.9);
    }
    addEvidence(evidence, { tokens, phrases, references }, topic);
    stems.push(tokens.map((token) => token.stem).join(' '));
  }
  const topics = topicStrengths(evidence);
  for (const [topic, strength] of topics) add(topicTerm(topic), strength);
  // A "panel" is a solar panel only in a record that is otherwise about solar work.
  for (const { sense, topic, match } of doubtful) add(sense, match * (terms.get(topicTerm(topic)) >= 0.8 ? 0.9 : 0.4));
  return { terms, words, stems: ` ${stems.join(' | ')} ` };
}
