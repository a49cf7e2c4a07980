import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailAddress, messagesByField } from './fields.js';
import { serverAddressInput } from './server-address.js';
import { ticketFields } from './ticket.js';

const ticket = { title: 'Blocked inlet', lat: 39.5, lng: -98.35 };

const errorsOf = (fields) => messagesByField(ticketFields.safeParse({ ...ticket, ...fields }).error?.issues ?? []);

test('an address in any case and with stray spaces is the same address', () => {
  fc.assert(
    fc.property(
      fc.mixedCase(fc.constant("o'crew+north@site.example")),
      fc.constantFrom('', ' ', '\u00a0', '\n'),
      (typed, space) => {
        expect(emailAddress.parse(space + typed + space)).toBe("o'crew+north@site.example");
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['Keystone Paving <Office@keystone.example>', 'office@keystone.example'],
  ['"Paving, Keystone" <office@keystone.example>; ', 'office@keystone.example'],
  ['mailto:office@keystone.example', 'office@keystone.example'],
  ['Keystone <office@keystone.example>; Delta <office@delta.example>', undefined],
  ['office@delta.example, Keystone <office@keystone.example>', undefined],
  ['Keystone <>', undefined],
])('the copied address %s', (copied, address) => {
  expect(emailAddress.safeParse(copied).data).toBe(address);
});

test.each([
  [{ title: '  ab  ' }, { title: 'The title needs at least 3 characters.' }],
  [{ title: 'x'.repeat(101) }, { title: 'The title can have at most 100 characters.' }],
  [{ title: 7 }, { title: 'The title must be text.' }],
  [{ dueDate: '2027-02-29' }, { dueDate: 'The due date must be a calendar date, YYYY-MM-DD.' }],
  [{ lat: 91 }, { lat: 'The latitude must be a number from -90 to 90.' }],
  [{ title: 'x'.repeat(100), dueDate: '2028-02-29' }, {}],
])('ticket fields %j', (fields, errors) => {
  expect(errorsOf(fields)).toEqual(errors);
});

test('text keeps emoji and drops only what no database can hold', () => {
  expect(ticketFields.parse({ ...ticket, title: 'Cone 🚧\0 down\ud83d' }).title).toBe('Cone 🚧 down');
});

test.each([
  ['Jobsite.Company.example ', 'https://jobsite.company.example'],
  ['site-office:4000', 'http://site-office:4000'],
  ['https://jobsite.company.example:8443/app/tickets/1?x=1', 'https://jobsite.company.example:8443'],
  ['ftp://company.example', undefined],
  ['not an address', undefined],
])('the server address %s', (address, origin) => {
  expect(serverAddressInput.safeParse({ address }).data?.address).toBe(origin);
});
