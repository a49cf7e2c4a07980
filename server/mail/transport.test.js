import { expect, test } from 'vitest';
import { isAddressRefused } from './transport.js';

test.each([
  ['550 5.1.1 <relay@a.example>: Recipient address rejected: User unknown in relay recipient table', true],
  ['550 No such user here', true],
  ['553 5.1.3 The recipient address is not a valid address', true],
  ['550 5.7.54 SMTP; Unable to relay recipient in non-accepted domain', false],
  ['550 relay not permitted', false],
  ['550 SMTP authentication is required', false],
  ['553 5.7.1 <jobsite@a.example>: Sender address rejected: not owned by user', false],
  ['550 Sender verify failed', false],
  ['450 4.2.0 Greylisted', false],
])('whether a mail is given up after "%s": %s', (response, isFinal) => {
  expect(isAddressRefused({ command: 'RCPT TO', responseCode: parseInt(response), response })).toBe(isFinal);
});
