import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatCoordinates, readCoordinates } from './coordinates.js';

function expectPoint(text, lat, lng, digits = 5) {
  const { point, fault } = readCoordinates(text);
  expect(fault, text).toBeUndefined();
  expect(point.lat, text).toBeCloseTo(lat, digits);
  expect(point.lng, text).toBeCloseTo(lng, digits);
}

describe('reading coordinates', () => {
  test.each([
    ['40.1234, -74.5', 40.1234, -74.5],
    ['40.1234,-74.5', 40.1234, -74.5],
    ['40.30 74.30', 40.3, 74.3],
    ['-0.5, -0.25', -0.5, -0.25],
    ['40, -74', 40, -74],
    ['48,8584 2,2945', 48.8584, 2.2945],
    ['48,8584, 2,2945', 48.8584, 2.2945],
    ['48,8584,2,2945', 48.8584, 2.2945],
    ['48,8584; −2,2945', 48.8584, -2.2945],
    ['(−33.8568,\t+151.2153)\n', -33.8568, 151.2153],
    ['40.5° N, 74.25° W', 40.5, -74.25],
    ['74.25w 40.5n', 40.5, -74.25],
    ['33.5 south 151.25 east', -33.5, 151.25],
    [`40°26'46.0"N 79°58'56.0"W`, 40.446111, -79.982222],
    ['40°26′46″N79°58′56″W', 40.446111, -79.982222],
    ['40º 26’ 46” N, 79º 58’ 56” W', 40.446111, -79.982222],
    ['N 40 26.767 W 79 58.933', 40.446117, -79.982217],
    ['40 26 46 -79 58 56', 40.446111, -79.982222],
    [`-0°30'0" 10°0'0"`, -0.5, 10],
    ['Lat: 40.5, Long: -74.25', 40.5, -74.25],
    ['https://www.google.com/maps/@39.7392,-104.9903,17z', 39.7392, -104.9903],
    ['https://www.google.com/maps/place/Pit/@39.7,-104.9,17z/data=!3m1!8m2!3d39.7392!4d-104.9903', 39.7392, -104.9903],
    ['https://maps.apple.com/?ll=39.7392%2C-104.9903&q=Dropped%20Pin', 39.7392, -104.9903],
    ['https://www.openstreetmap.org/#map=18/39.7392/-104.9903', 39.7392, -104.9903],
    ['geo:0,0?q=39.7392,-104.9903(Pit)', 39.7392, -104.9903],
  ])('%j', (text, lat, lng) => expectPoint(text, lat, lng));

  test.each([
    ['40.5', /both numbers/],
    ['40,5', /both numbers/],
    [`40°26'46"N`, /both numbers/],
    ['https://maps.app.goo.gl/AbC123', /link holds no coordinates/],
    ['', /like 39/],
    ['by the north gate', /like 39/],
    [`40°75'N 10°0'E`, /like 39/],
    ['40.5N 41.5N', /like 39/],
    ['-40.5N 10.5E', /like 39/],
    ['40.5, 74.5, 12.5', /like 39/],
    ['40,5,74', /like 39/],
    ['1 '.repeat(50_000), /like 39/],
  ])('refuses case %#', (text, message) => expect(readCoordinates(text).fault).toMatch(message));

  const micro = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);

  function inMinutes(value, letters, { leading, comma }) {
    const hundredths = Math.round(Math.abs(value) * 360_000);
    const seconds = ((hundredths % 6000) / 100).toFixed(2).replace('.', comma ? ',' : '.');
    const angle = `${Math.floor(hundredths / 360_000)}°${Math.floor(hundredths / 6000) % 60}′${seconds}″`;
    const letter = letters[value < 0 ? 1 : 0];
    return leading ? `${letter} ${angle}` : `${angle}${letter}`;
  }

  test('any point reads back from each way of writing it', () => {
    const style = fc.record({
      leading: fc.boolean(),
      comma: fc.boolean(),
      gap: fc.constantFrom(' ', ', ', ';', ' / '),
    });
    const property = fc.property(micro(90), micro(180), style, (lat, lng, how) => {
      const decimal = (value) =>
        value
          .toFixed(6)
          .replace('.', how.comma ? ',' : '.')
          .replace('-', how.leading ? '−' : '-');
      const angles = [inMinutes(lat, 'NS', how), inMinutes(lng, 'EW', how)];
      expectPoint(formatCoordinates({ lat, lng }), lat, lng);
      expectPoint(decimal(lat) + how.gap + decimal(lng), lat, lng);
      expectPoint(angles.join(how.gap), lat, lng);
      expectPoint(angles.reverse().join(how.gap), lat, lng);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });

  test('any text gives two finite numbers or a message', () => {
    const text = fc.string({ unit: fc.constantFrom(...`0123456789.,;- °'"NSEW`), maxLength: 24 });
    const property = fc.property(text, (typed) => {
      const { point, fault } = readCoordinates(typed);
      return point ? Number.isFinite(point.lat + point.lng) : fault.length > 0;
    });
    fc.assert(property, { seed: 7, numRuns: 1000 });
  });
});
