import { describe, expect, test } from 'vitest';
import { email, site, ticket } from './testing/site.js';

const history = [
  { action: 'start' },
  { action: 'complete', note: 'Patched' },
  { action: 'reopen', note: 'The patch popped off' },
  { action: 'start' },
  { action: 'complete', note: 'Cut out and poured again' },
];
const sender = 'County Inspections <desk@county.example>';
const { ask } = site({
  name: 'Heron Ridge Phase 2',
  tickets: [
    ticket(1, 'Honeycomb in the curb', { history }),
    ticket(2, 'Culvert is blocked', { dueDate: '2030-05-01', receipt: { seenAt: null } }),
    ticket(3, 'Shingles are loose', { assigneeId: 'roofer' }),
  ],
  emails: [
    email('old', 'Heron Ridge bond', 'The bond rider is on file with us.', { sender, daysAgo: 9 }),
    email('new', 'Reinspection', 'The east slope is still bare.', { sender, daysAgo: 1 }),
  ],
});

describe("the project's own name", () => {
  test.each(['Heron Ridge status', 'how is heron ridge phase 2 going?', 'Heron Ridge'])(
    '"%s" is the whole job',
    (text) => {
      expect(ask(text).text).toBe(ask('project status').text);
    },
  );

  test('does not narrow a subject, or hide a member', () => {
    expect(ask('drainage at Heron Ridge').cited).toEqual(['t2']);
    expect(ask('what does Ridge Line have open?').cited).toEqual(['t3']);
  });

  test('is still a place where tickets go by it', () => {
    const tickets = [ticket(1, 'Pothole on Quarry Lane'), ticket(2, 'Pothole on Aspen Court')];
    expect(site({ name: 'Quarry Lane Rebuild', tickets }).ask('status of Quarry Lane').cited).toEqual(['t1']);
  });
});

test('a ranking of contractors says what it counts, and one contractor is no ranking', () => {
  expect(ask('which contractor has the most open tickets').text).toMatch(
    /^\*\*Marlstone Civil has the most open tickets, with 2\./,
  );
  for (const question of ['who is the slowest contractor', 'who is dragging their feet?']) {
    expect(ask(question).text).toMatch(/^\*\*Only Marlstone Civil has overdue tickets: 1\.\*\*\n\n- \[#2\]/);
  }
});

test("a sender's latest words lead", () => {
  const { text } = ask('what did the county say');
  expect(text).toMatch(/^“The east slope is still bare\.” From /);
  expect(text).not.toContain('From the emails');
});

test('an unseen ticket says that it was sent', () => {
  expect(ask('#2').text).toContain('was sent but not yet seen, and is 14 days overdue');
});

test('a history is whole and in order, and quotes the reason once', () => {
  const { text } = ask('why was the curb reopened');
  expect(text.match(/(?<=^- .* )(completed|reopened)(?= it)/gm)).toEqual(['completed', 'reopened', 'completed']);
  expect(text.match(/The patch popped off/g)).toHaveLength(1);
});
