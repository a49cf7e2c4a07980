import { expect, test } from 'vitest';
import { tokenize } from '../language/words.js';
import { filesIn, groupsIn, readGroups, readLines } from './files.js';
import { EVERYDAY_PHRASES, lineageOf, TRADE_PHRASES } from './index.js';

const tradeLines = filesIn('trades').flatMap(readLines);
const phrasesIn = (line) => groupsIn(line.replace(/^(#|who:)/, '').replaceAll(',', ';')).flat();
const topicsOf = (text) =>
  TRADE_PHRASES.matchAll(tokenize(text)).flatMap(({ meanings }) => meanings.map(({ topic }) => topic));

test('every phrase in the files can be found whole', () => {
  const isLost = (book) => (phrase) => book.matchAt(tokenize(phrase), 0)?.end !== tokenize(phrase).length;
  const trade = tradeLines.filter((line) => !/^(in:|aspect$)/.test(line)).flatMap(phrasesIn);
  expect(trade.filter(isLost(TRADE_PHRASES))).toEqual([]);
  expect(filesIn('everyday').flatMap(readGroups).flat().filter(isLost(EVERYDAY_PHRASES))).toEqual([]);
});

test('no topic is declared twice', () => {
  const topics = tradeLines.filter((line) => line.startsWith('#')).map((line) => phrasesIn(line)[0]);
  expect(topics.filter((topic, index) => topics.indexOf(topic) !== index)).toEqual([]);
});

test('a topic is part of the wider ones', () => {
  expect(lineageOf('ponds')).toEqual(['ponds', 'drainage', 'underground utilities', 'sitework']);
});

test('spelling and endings do not matter', () => {
  for (const text of ['rip rap', 'Rip-rap', 'CULVERTS', 'catchbasin']) expect(topicsOf(text)).toContain('drainage');
});

test('an everyday word is not taken for a trade word with the same stem', () => {
  expect(topicsOf('later we allow it, fine, at the corner, up and secure')).toEqual([]);
});
