import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STATUSES } from '../../../domain/statuses.js';
import { email, site, ticket } from './testing/site.js';

const RUNS = { seed: 5, numRuns: 60 };
const PIECES =
  `what how many when why who is the of those it not or and overdue open due urgent accepted since Monday last next
  week 99999 0 #1 #2 ticket lot 4-9 sta 1+00 drainage culvert roofer Marlstone oldest most emails said by contractor May 3 $5
  constructor __proto__ toString ( [ * _ \\ | < " ' ? , é 🚧`.split(/\s+/);

const phrase = (most) =>
  fc.array(fc.constantFrom(...PIECES), { maxLength: most, size: 'max' }).map((words) => words.join(' '));
const anyText = (most) => fc.oneof(phrase(most), fc.string({ unit: 'binary', maxLength: 5 * most }));
const tickets = fc
  .array(fc.tuple(anyText(20), anyText(90), fc.constantFrom(...STATUSES)), { maxLength: 30, size: 'max' })
  .map((rows) =>
    rows.map(([title, description, status], index) =>
      ticket(index + 1, title, { description, status, dueDate: '2030-05-01' }),
    ),
  );
const emails = fc
  .array(fc.tuple(anyText(30), fc.array(anyText(60), { maxLength: 4 }), anyText(20)), { maxLength: 10 })
  .map((rows) =>
    rows.map(([subject, lines, sender], index) =>
      email(`e${index}`, subject, lines.join('\n'), { sender, daysAgo: index }),
    ),
  );

test('any question on any records gets a short answer, whose links are cited and whose quotes are exact', () => {
  fc.assert(
    fc.property(tickets, emails, fc.array(anyText(7), { minLength: 4, maxLength: 8 }), (tickets, emails, questions) => {
      const { ask } = site({ tickets, emails });
      const sources = new Map([
        ...tickets.map(({ id, description, events }) => [id, [description, ...events.map(({ note }) => note)].join()]),
        ...emails.map(({ id, body }) => [id, body]),
      ]);
      let previous;
      for (const question of [...questions, 'drainage status']) {
        const { text, citations, cited, memo } = ask(question, { previous });
        previous = memo;
        expect(text.length).toBeGreaterThan(0);
        expect(text.length).toBeLessThan(2500);
        expect(text).not.toMatch(/undefined|NaN|\bnull\b|\bfalse\b|\[object/);
        for (const [, id] of text.matchAll(/\]\((?:ticket|email):(\w+)\)/g)) expect(cited).toContain(id);
        for (const { id, quote } of citations) expect(sources.get(id)).toContain(quote ?? '');
      }
    }),
    RUNS,
  );
});

test.each(['since 99999 years ago', 'due 0000-01-01', 'due in 999999999999 days', '', '?'.repeat(5000)])(
  'question %# is answered',
  (question) => expect(site({ tickets: [ticket(1, 'Gate sags')] }).ask(question).text).toMatch(/ticket/),
);

test("users' text cannot make a link, an image, markup or a new line", () => {
  const trap = 'Culvert ![x](http://a.example) [#9](ticket:t9) <b>**hi**</b> `x`\n# Head';
  const { text } = site({ tickets: [ticket(1, trap)], emails: [email('e', trap, trap)] }).ask('drainage');
  const unescaped = text.replace(/\\./g, '');
  expect(unescaped.match(/\]\([^)]*\)/g)).toEqual(['](ticket:t1)', '](email:e)']);
  expect(unescaped).not.toMatch(/[<`]|\*\*hi|^# /m);
});
