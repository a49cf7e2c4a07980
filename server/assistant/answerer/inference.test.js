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

describe('a record that shares only part of a problem', () => {
  test('is given, and the answer says that it is only the closest', () => {
    const { text, cited } = ask('is the harpsichord warbling and out of tune');
    expect(cited).toEqual(['t4']);
    expect(text).toMatch(/^Nothing says that in so many words/);
  });

  test('is not, when the question names a trade that the project lacks', () => {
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

describe('words are taken as this project uses them', () => {
  const job = site({
    name: 'Cedar Ford Church - new hall',
    tickets: [
      ticket(1, 'Lift 8 drifts down'),
      ticket(2, 'Slab too thin for lift bay 5'),
      ticket(3, 'Epoxy peeling in gear room'),
      ticket(4, 'Nurse call dead', { description: 'Pull cords 301-312 do nothing.' }),
      ticket(5, 'Anchor bolts off'),
      ticket(6, 'Gator in the lake'),
      ticket(7, 'Balcony guard too low'),
      ticket(8, 'EV chargers trip'),
      ticket(9, 'Switchboard is scratched'),
      ticket(10, 'Roof leak over unit A-214'),
      ticket(11, 'Lights flicker in A-108'),
    ],
    emails: [email('cor', 'COR 11', 'The price is $4,000.')],
  });

  test.each([
    ['open lift tickets', ['t1', 't2']],
    ['any issues in the gear room', ['t3']],
    ['nurce cal fixed?', ['t4']],
    ['any trouble with unit 305', ['t4']],
    ['anything in unit A-108?', ['t11']],
    ['site lighting update', ['t11']],
    ['ankor bolts', ['t5']],
    ['any reptiles?', ['t6']],
    ['any safety issues?', ['t7']],
    ['any corrosion?', []],
  ])('"%s"', (question, cited) => expect(job.ask(question).cited).toEqual(cited));

  test('"charging" in a name asks for no price', () => {
    expect(job.ask("what's the story with EV charging").text).toMatch(/^\*\*EV charging: 1 ticket is open/);
  });

  test('"the church" is the whole job', () => {
    expect(job.ask('how many tickets for the church').text).toMatch(/^\*\*11 tickets in all/);
  });
});
