import { sum } from '../arithmetic.js';
import { sentenceSpans } from '../language/sentences.js';
import { valuesIn } from '../language/values.js';
import { analyse, topicTerm } from '../records/analyse.js';

const MOST_SENTENCES = 120;
const FIGURES = Object.entries({ date: 0.15, sum: 0.25 });

function relevance(text, { matches = [], valueKinds = [], value }) {
  const { terms } = analyse([{ text, role: 'title' }]);
  const fitOf = ({ ways = [], parts = [], topics }) =>
    Math.max(
      ...ways.map(([term, worth]) => (terms.has(term) ? worth : 0)),
      ...topics.map((topic) => (terms.has(topicTerm(topic)) ? 0.6 : 0)),
      parts.filter(({ ways: [[term] = []] }) => terms.has(term)).length / (parts.length || 1),
    );
  const valueRank = valueKinds.findIndex((kind) => valuesIn(text, kind).length > 0);
  const valueWorth = (valueRank < 0 ? 0 : 1.5 / (valueRank + 1)) + (value && text.includes(value) ? 3 : 0);
  // Where nothing else decides, a deadline or a sum is what an owner needs.
  const figureWorth = sum(FIGURES, ([kind, worth]) => (valuesIn(text, kind).length > 0 ? worth : 0));
  return valueWorth + figureWorth + sum(matches, ({ term, weight }) => weight * fitOf(term));
}

/** The passage of a ticket that best answers: its description, or one of its notes. The later wins a tie. */
export function bestPassage({ passages }, focus) {
  const scored = passages.slice(-MOST_SENTENCES).map((passage) => ({ passage, score: relevance(passage.text, focus) }));
  return scored.reduce((best, next) => (next.score >= best.score ? next : best), scored[0])?.passage;
}

/** The sentence that best answers, with as many of its neighbours as fit, exactly as written. */
export function excerpt(passages, focus, length) {
  const sentences = passages
    .flatMap(({ text }) => sentenceSpans(text).map((span) => ({ text, ...span })))
    .slice(0, MOST_SENTENCES);
  if (sentences.length === 0) return '';
  const scores = sentences.map(({ text, start, end }) => relevance(text.slice(start, end), focus));
  const at = scores.indexOf(Math.max(...scores));
  const { text } = sentences[at];
  let [first, last] = [at, at];
  const fits = (from, to) =>
    sentences[from]?.text === text &&
    sentences[to]?.text === text &&
    sentences[to].end - sentences[from].start <= length;
  while (fits(first, last + 1) || fits(first - 1, last)) {
    const isEarlierBetter = fits(first - 1, last) && (!fits(first, last + 1) || scores[first - 1] > scores[last + 1]);
    if (isEarlierBetter) first -= 1;
    else last += 1;
  }
  return text.slice(sentences[first].start, sentences[last].end).trim();
}
