import { expect, test } from 'vitest';
import { isFiller, tokenize } from '../language/words.js';
import { site, ticket } from '../testing/site.js';
import { DESCRIBED_PHRASES } from './descriptions.js';
import { filesIn, readLines, splitOn } from './files.js';

const lines = filesIn('described').flatMap(readLines);

test('every described term can be found whole', () => {
  const phrases = lines.flatMap((line) => splitOn(splitOn(line, '<')[0], '/'));
  const isLost = (phrase) => DESCRIBED_PHRASES.matchAt(tokenize(phrase), 0)?.end !== tokenize(phrase).length;
  expect(phrases.filter(isLost)).toEqual([]);
});

test('every description has two sides, of words that a question keeps', () => {
  const isSound = (line) => {
    const sides = splitOn(splitOn(line, '<')[1], '+');
    return sides.length === 2 && !sides.flatMap(tokenize).some(isFiller);
  };
  expect(lines.filter((line) => !isSound(line))).toEqual([]);
});

test('a term is found by both sides of its description, and not by one', () => {
  const { ask } = site({ tickets: [ticket(1, 'P-2 cavitation', { id: 'pump' }), ticket(2, 'Nail pops in unit 305')] });
  expect(ask('the pump that sounds like marbles').cited).toEqual(['pump']);
  expect(ask('any marbles?').cited).toEqual([]);
});
