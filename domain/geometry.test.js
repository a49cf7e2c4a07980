import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bearingBetween, distanceBetween, isAtTheSpot, isInside } from './geometry.js';

const R = 6_371_000;
const SEEDED = { seed: 4, numRuns: 300 };

const at = (lat, lng) => ({ lat, lng });
const between = (min, max) => fc.double({ min, max, noNaN: true });
// Whole millionths of a degree spread evenly, where fc.double would crowd round zero.
const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });
const awayFromPoles = fc.record({ lat: degrees(80), lng: degrees(180) });
const check = (...args) => fc.assert(fc.property(...args), SEEDED);

describe('published values', () => {
  it('Cambridge to Paris, from the tests of Chris Veness’s geodesy library', () => {
    const [cambridge, paris] = [at(52.205, 0.119), at(48.857, 2.351)];
    expect(distanceBetween(cambridge, paris)).toBeCloseTo(404_279, 0);
    expect(bearingBetween(cambridge, paris)).toBeCloseTo(156.2, 1);
    expect(bearingBetween(paris, cambridge)).toBeCloseTo(337.9, 1);
  });

  it('Los Angeles to New York, from Ed Williams’s Aviation Formulary, in radians', () => {
    const [lax, jfk] = [at(33 + 57 / 60, -(118 + 24 / 60)), at(40 + 38 / 60, -(73 + 47 / 60))];
    expect(distanceBetween(lax, jfk) / R).toBeCloseTo(0.623585, 5);
    expect((bearingBetween(lax, jfk) * Math.PI) / 180).toBeCloseTo(1.150035, 5);
  });

  it('Nashville to Los Angeles, from Rosetta Code’s haversine task with R = 6,371 km', () => {
    expect(distanceBetween(at(36.12, -86.67), at(33.94, -118.4))).toBeCloseTo(2_886_444.443, 2);
  });
});

describe('distance and bearing', () => {
  it('take the short way over the date line', () => {
    expect(distanceBetween(at(0, 179.5), at(0, -179.5))).toBeCloseTo((R * Math.PI) / 180, 3);
    expect(bearingBetween(at(0, 179.5), at(0, -179.5))).toBeCloseTo(90, 6);
  });

  it('give half the globe between opposite points', () =>
    check(anywhere, (a) => {
      expect(distanceBetween(a, at(-a.lat, a.lng + 180))).toBeCloseTo(Math.PI * R, 0);
    }));

  it('measure the same both ways, and no detour is shorter', () =>
    check(anywhere, anywhere, anywhere, (a, b, via) => {
      expect(distanceBetween(a, a)).toBe(0);
      expect(distanceBetween(a, b)).toBeCloseTo(distanceBetween(b, a), 3);
      expect(distanceBetween(a, b)).toBeLessThanOrEqual(distanceBetween(a, via) + distanceBetween(via, b) + 1);
    }));

  it('keep the bearing from 0 up to 360', () =>
    check(anywhere, anywhere, (a, b) => bearingBetween(a, b) >= 0 && bearingBetween(a, b) < 360));

  it('agree with flat ground across a site', () =>
    check(awayFromPoles, between(1, 500), fc.nat(359), (from, metres, bearing) => {
      const [arc, angle] = [((metres / R) * 180) / Math.PI, (bearing * Math.PI) / 180];
      const east = (arc * Math.sin(angle)) / Math.cos((from.lat * Math.PI) / 180);
      const to = at(from.lat + arc * Math.cos(angle), from.lng + east);
      expect(distanceBetween(from, to) / metres).toBeCloseTo(1, 3);
      expect(((bearingBetween(from, to) - bearing + 540) % 360) - 180).toBeCloseTo(0, 1);
    }));
});

it.each([
  [5, 3, true],
  [5.01, 3, false],
  [5, null, true],
  [5.01, null, false],
  [12, 12, true],
  [12.01, 12, false],
])('%f m from the pin with an accuracy of %s m is at the spot: %s', (distance, accuracy, expected) => {
  expect(isAtTheSpot(distance, accuracy)).toBe(expected);
});

it('counts a plan’s edges as inside it', () => {
  const bounds = { swLat: -2, swLng: 10, neLat: -1, neLng: 11 };
  const inside = (point) => isInside(point, bounds);
  expect([at(-2, 10), at(-1, 11), at(-1.5, 10.5)].every(inside)).toBe(true);
  expect([at(-2.1, 10.5), at(-0.9, 10.5), at(-1.5, 9.9), at(-1.5, 11.1)].some(inside)).toBe(false);
});
