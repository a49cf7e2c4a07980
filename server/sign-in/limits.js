import { DAY, HOUR, MINUTE } from '../database/times.js';

export const CODE_MINUTES = 10;

export const TRIES_PER_CODE = 5;

// An address's limits are tight. A client's leave room for a few hundred people behind one router.
export const requestQuotas = ({ email, client }) => [
  { key: `codes-for:${email}`, most: 5, perMs: 15 * MINUTE, of: 'codes for this address' },
  { key: `codes-from:${client}`, most: 600, perMs: HOUR, of: 'codes from this network' },
];

/** Apart from the code, so that asking for a new one resets nothing. */
export const guessQuotas = ({ email, client }) => [
  { key: `guesses-for:${email}`, most: 10, perMs: HOUR, of: 'wrong codes' },
  { key: `daily-guesses-for:${email}`, most: 30, perMs: DAY, of: 'wrong codes' },
  { key: `guesses-from:${client}`, most: 300, perMs: HOUR, of: 'wrong codes from this network' },
];
