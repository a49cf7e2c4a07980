import { expect, test } from 'vitest';
import { nameFromAddress } from './guessed-name.js';

test.each([
  ['site.lead+north@builder.example', 'Site Lead'],
  ['office@bluewater-utilities.example', 'Bluewater Utilities Office'],
  ['dispatch+jobs@keystone.example', 'Keystone Dispatch'],
  ['office.manager@keystone.example', 'Office Manager'],
  ['_@keystone.example', '_'],
])('%s is called %s', (email, name) => {
  expect(nameFromAddress(email)).toBe(name);
});
