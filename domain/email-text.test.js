import fc from 'fast-check';
import { expect, it } from 'vitest';
import { excerpt, findPassage } from './email-text.js';

const passageOf = (body, quote) => {
  const passage = findPassage(body, quote);
  return passage && body.slice(passage.start, passage.end);
};

it.each([
  ['as written', 'Hi. It costs $4,200 (net). Bye.', 'It costs $4,200 (net).', 'It costs $4,200 (net).'],
  [
    'across wrapped and quoted lines',
    '> The pour\n> moved to May 5.',
    'The pour moved to May 5.',
    'The pour\n> moved to May 5',
  ],
  ['with other quote marks', 'The owner’s price', "the owner's price", 'The owner’s price'],
  ['when shortened', 'Rain. The slab is ready for the pour.', 'The slab is ready…', 'The slab is ready'],
  ['nowhere', 'The slab is ready.', 'The roof is ready', null],
  ['nowhere, when it has no words', 'a (b) c', '(*', null],
])('finds a quotation %s', (_, body, quote, passage) => {
  expect(passageOf(body, quote)).toBe(passage);
});

it('excerpts around the quotation, whatever stands before and after', () => {
  const filler = fc.string({ unit: fc.constantFrom('ab', ' ', '\n', '🚧', '('), size: 'large' });
  const check = fc.property(filler, filler, (before, after) => {
    const text = excerpt(`${before}culvert${after}`, 140, 'Culvert');
    expect(text).toContain('culvert');
    expect(text.length).toBeLessThanOrEqual(142);
    expect(text.isWellFormed()).toBe(true);
  });
  fc.assert(check, { seed: 1, numRuns: 300 });
});
