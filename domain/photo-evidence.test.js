import { describe, expect, it } from 'vitest';
import { distanceFromPin, doubtsAbout } from './photo-evidence.js';

const METRE = 1 / 111_195;

const ticket = {
  lat: 0,
  lng: 0,
  events: [
    { action: 'send', at: '2026-03-02T09:00:00.000Z' },
    { action: 'edit', at: '2026-03-02T09:30:00.000Z' },
    { action: 'start', at: '2026-03-02T10:00:00.000Z' },
    { action: 'complete', at: '2026-03-02T11:00:00.000Z' },
    { action: 'reopen', at: '2026-03-03T09:00:00.000Z' },
  ],
};

const proof = (fields) => ({ kind: 'completion', round: 1, takenAt: null, lat: null, lng: null, ...fields });

describe('a photo’s distance from the pin', () => {
  it('is unknown without a place, and zero degrees is a place', () => {
    expect(distanceFromPin(proof(), ticket)).toBeNull();
    expect(distanceFromPin(proof({ lat: 0, lng: 0 }), ticket)).toBe(0);
  });

  it.each([
    [49, false],
    [51, true],
  ])('at %i m is far: %s', (metres, far) => {
    expect(doubtsAbout(proof({ lat: metres * METRE, lng: 0 }), ticket).far).toBe(far);
  });
});

describe('a photo’s time', () => {
  it.each([
    ['the day before sending', 1, '2026-03-01T09:00:00.000Z', 'send'],
    ['seconds before sending, on a slow clock', 1, '2026-03-02T08:59:30.000Z', null],
    ['during the work', 1, '2026-03-02T10:30:00.000Z', null],
    ['in the first round, offered again in the second', 2, '2026-03-02T10:30:00.000Z', 'reopen'],
    ['before sending, offered in the second round', 2, '2026-03-01T09:00:00.000Z', 'send'],
    ['after reopening', 2, '2026-03-03T10:00:00.000Z', null],
  ])('%s', (_, round, takenAt, predates) => {
    expect(doubtsAbout(proof({ round, takenAt }), ticket).predates).toBe(predates);
  });
});

it('has no doubts about a photo with no time or place, or about a photo of the problem', () => {
  const none = { far: false, predates: null };
  expect(doubtsAbout(proof(), ticket)).toEqual(none);
  expect(doubtsAbout(proof({ kind: 'issue', lat: 1, lng: 1, takenAt: '2020-01-01T00:00:00Z' }), ticket)).toEqual(none);
});
