// Signs are added up to log-odds. What each is worth is fitted to the scored sets by bench/assistant/fit.js.
import { readFileSync } from 'node:fs';

export const WEIGHTS_FILE = new URL('weights.json', import.meta.url);

export function oddsOf(signs, worths) {
  let odds = 0;
  for (const name in worths) odds += worths[name] * (name === 'always' ? 1 : Number(signs[name]));
  return odds;
}

/** A function that gives the candidates for a choice, each { record, signs }, their `odds`, and puts the best first. */
export const weigherOf = (weights) => (choice, candidates) =>
  candidates
    .map((candidate) => ({ ...candidate, odds: oddsOf(candidate.signs, weights[choice]) }))
    .sort((a, b) => b.odds - a.odds || b.record.at - a.record.at);

export const weighAsFitted = weigherOf(JSON.parse(readFileSync(WEIGHTS_FILE, 'utf8')));
