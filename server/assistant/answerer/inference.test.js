// What is found when the vocabulary lacks the asker's words, or the record's.
import { describe, expect, test } from 'vitest';
import { email, site, ticket } from './testing/site.js';

const others = ['Curb cracked', 'Silt fence torn', 'Culvert blocked', 'Pothole in the lane', 'Sod is dry'];
const { ask } = site({
  tickets: [
    ticket(1, 'Shingles blown off', { assigneeId: 'roofer', description: 'Beside the Zorbex cowl, north side.' }),
    ticket(2, 'Ridge cap is loose', { assigneeId: 'roofer' }),
    ticket(3, 'Zorbex cowl rattles', { assigneeId: 'roofer' }),
    ticket(4, 'Harpsichord is scratched'),
    ticket(5, 'Receptacle dead in room 214', { assigneeId: 'sparks' }),
    ...others.map((title, index) => ticket(6 + index, title)),
  ],
  emails: [email('offer', 'Parcel 6', 'Our offer on Parcel 6 is $48,000.')],
});

test('a ticket in unknown words is told with the topic whose records it goes with', () => {
  expect(ask('roofing status').cited).toEqual(['t1', 't2', 't3']);
});

describe('the dictionary ties a word to a record', () => {
  test('and the answer says that it is only the closest', () => {
    const { text, cited } = ask('is the clavier scratched');
    expect(cited).toEqual(['t4']);
    expect(text).toMatch(/^Nothing says that in so many words/);
  });

  test('but not when the question names a trade that the project lacks', () => {
    expect(ask('is the elevator scratched').cited).toEqual([]);
  });
});

test.each([
  'Morning! How is the roofing going?',
  'What is left on the roofing before we can hold the barbecue?',
  'What do I tell the bishop about the roofing?',
])('the talk in "%s" does not narrow the topic', (question) => {
  expect(ask(question).cited).toEqual(['t1', 't2', 't3']);
});

test('"what is the offer on" asks for a sum', () => {
  expect(ask("what's the offer on Parcel 6").text).toMatch(/^“Our offer on Parcel 6 is \$48,000/);
});
