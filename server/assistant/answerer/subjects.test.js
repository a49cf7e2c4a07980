import { describe, expect, test } from 'vitest';
import { email, site, ticket } from './testing/site.js';

const { ask, answerer } = site({
  tickets: [
    ticket(1, 'Culvert blocked at the farm lane'),
    ticket(2, 'Catch basin sits proud of the gutter', { status: 'completed' }),
    ticket(3, 'Ponding by the mailboxes', { status: 'accepted' }),
    ticket(4, 'Shingles blown off Building C', { assigneeId: 'roofer' }),
    ticket(5, 'Receptacle dead in room 214', { assigneeId: 'sparks' }),
    ticket(6, 'Silt fence torn, lots 30-34'),
    ticket(7, 'MH-4 lid rocks, sta 21+00 to 23+50'),
    ticket(8, 'Cracked tile at the elevator', { description: 'Third floor lobby.' }),
    ticket(9, 'Sidewalk chipped', { history: [{ action: 'comment', note: 'A skid steer did it' }] }),
  ],
  emails: [
    email('swale', 'Swale review', 'The east swale must be recut so that runoff reaches the outfall.'),
    email('lunch', 'Crew lunch', 'Sandwiches are at noon in the trailer.', { daysAgo: 9 }),
  ],
});

describe('topics', () => {
  test.each([
    "What's the drainage status?",
    'where are we on drainage',
    'walk me through the stormwater',
    'give me the condensed edition on drainage',
    'dranage staus',
    'The board meets tonight, brief me on drainage',
    'the mayor asked about drainage',
  ])('"%s" cites the three tickets and the email, and nothing else', (question) => {
    expect(ask(question).cited).toEqual(['swale', 't1', 't2', 't3']);
  });

  test('the answer leads, then says what needs attention, then how fresh the emails are', () => {
    const { text } = ask('drainage status');
    expect(text).toMatch(/^\*\*Drainage: 2 of 3 tickets are still open\.\*\* Of those, 1 is awaiting review\./);
    expect(text.indexOf('[#2]')).toBeLessThan(text.indexOf('[#1]'));
    expect(text).toMatch(/newest email is from May 12, 3 days ago\.$/);
  });

  test("a small job's one contractor does not draw their other work into a topic", () => {
    const titles = [
      'Culvert crushed',
      'Storm inlet clogged',
      'Regrade the swale',
      'Outlet dead in trailer',
      'Move the widgets',
    ];
    const { ask } = site({ tickets: titles.map((title, index) => ticket(index + 1, title)) });
    expect(ask('drainage status').cited).toEqual(['t1', 't2', 't3']);
  });

  test('a longer trade phrase hides the words inside it', () => {
    expect(ask('erosion control?').cited).toEqual(['t6']);
    expect(ask('how is the fencing').cited).toEqual([]);
  });

  test('where a problem is does not make its trade', () => {
    expect(ask('overdue or open elevator tickets').cited).toEqual([]);
    expect(ask('tile status').cited).toEqual(['t8']);
  });

  test('an equipment tag is read as the start of its name', () => {
    const { ask } = site({ tickets: [ticket(1, 'INV-04 trips at dawn'), ticket(2, 'Gate sags')] });
    expect(ask("I'm no expert. How are the inverters?").cited).toEqual(['t1']);
  });

  test('two topics joined by "and" give both', () => {
    expect(ask('roofing and electrical update').cited).toEqual(['t4', 't5']);
  });
});

describe('other words for the same thing', () => {
  test.each([
    ['is that wall socket still not working', 't5'],
    ['culvrt cloged?', 't1'],
    ['any probs in rm 214', 't5'],
    ['is the manhole cover wobbly', 't7'],
    ['what did the bobcat damage', 't9'],
  ])('"%s"', (question, id) => expect(ask(question).cited).toEqual([id]));
});

describe('places', () => {
  test.each([
    ['anything at lot 32?', ['t6']],
    ['anything at lot 35?', []],
    ['bldg c', ['t4']],
    ['what is going on in building D', []],
    ['problems near station 22+40', ['t7']],
    ['manhole 4', ['t7']],
    ['anything on the 2nd floor', ['t5']],
    ['level three', ['t8']],
  ])('"%s"', (question, ids) => expect(ask(question).cited).toEqual(ids));
});

describe('nothing found', () => {
  test.each([
    'Has the helipad been painted?',
    'any asbestos?',
    'When does the farm museum open?',
    'is the tile warranty in',
  ])('"%s"', (question) => {
    const { text, citations } = ask(question);
    expect(text).toMatch(/^I found nothing about that/);
    expect(citations).toEqual([]);
  });

  test('an empty project says so', () => {
    expect(site({}).ask('drainage?').text).toMatch(/found nothing.*no emails yet/);
  });
});

test('emails are ranked for a question, without those that do not bear on it', () => {
  expect(answerer.rankEmails('drainage status')).toEqual(['swale']);
});
