import { getLocales } from 'expo-localization';
import { compassPoint, formatDistance } from './distances';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const METRIC = { measurementSystem: 'metric', regionCode: 'US' };
const US = { measurementSystem: 'us', regionCode: 'US' };

it.each([
  [42.4, METRIC, '42 m'],
  [999.6, METRIC, '1 km'],
  [1340, METRIC, '1.3 km'],
  [250_400, METRIC, '250 km'],
  [30.48, US, '100 ft'],
  [1609.344 * 2.5, US, '2.5 mi'],
  [30.48, { measurementSystem: null, regionCode: 'US' }, '100 ft'],
  [30, { measurementSystem: null, regionCode: 'CA' }, '30 m'],
  [30, { measurementSystem: 'uk', regionCode: 'GB' }, '30 m'],
])('%f m reads, in %j, as %s', (metres, locale, text) => {
  getLocales.mockReturnValue([locale]);
  expect(formatDistance(metres)).toBe(text);
});

it('names the nearest of eight compass points', () => {
  expect([0, 22, 23, 180, 300, 359].map(compassPoint)).toEqual([
    'north',
    'north',
    'north-east',
    'south',
    'north-west',
    'north',
  ]);
});
