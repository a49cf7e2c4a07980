import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { messagesByField } from './fields.js';
import { boundsInput, planChangeInput, planInput } from './plan.js';

const SITE = { swLat: 30.5, swLng: -97.7, neLat: 30.504, neLng: -97.694 };

const faults = (schema, input) => messagesByField(schema.safeParse(input).error?.issues ?? []);

describe('the corners of a plan', () => {
  it.each([
    ['swapped corners', { swLat: 30.504, swLng: -97.694, neLat: 30.5, neLng: -97.7 }, 'neLat', /corners are swapped/],
    ['swapped latitudes', { swLat: 30.504, neLat: 30.5 }, 'neLat', /latitudes are swapped/],
    ['swapped longitudes', { swLng: -97.694, neLng: -97.7 }, 'neLng', /longitudes are swapped/],
    ['no minus signs', { swLng: 97.7, neLng: 97.694 }, 'neLng', /take a minus sign/],
    ['one missing minus sign', { swLng: 97.7 }, 'neLng', /km from west to east.*missing minus sign/],
    ['longitude first', { swLat: -97.7, swLng: 30.5 }, 'swLat', /latitude and longitude swapped/],
    ['a misplaced point', { neLat: 3.0504 }, 'neLat', /3,053 km from south to north/],
    ['one corner twice', { neLat: 30.5, neLng: -97.7 }, 'neLat', /less than 1 m apart/],
    ['a longitude off the globe', { neLng: 200 }, 'neLng', /from -180 to 180/],
    ['a blank', { swLat: ' ' }, 'swLat', /must be a number/],
    ['words', { swLng: 'west' }, 'swLng', /must be a number/],
  ])('names the cause of %s', (_, change, field, message) => {
    expect(faults(boundsInput, { ...SITE, ...change })).toEqual({ [field]: expect.stringMatching(message) });
  });

  it('takes any site-sized frame on the globe, and never its mirror image', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const side = between(0.001, 0.4);
    const property = fc.property(between(-80, 80), between(-179, 179), side, side, (swLat, swLng, height, width) => {
      const bounds = { swLat, swLng, neLat: swLat + height, neLng: swLng + width };
      expect(boundsInput.parse(bounds)).toEqual(bounds);
      expect(boundsInput.safeParse({ ...bounds, swLng: bounds.neLng, neLng: swLng }).success).toBe(false);
    });
    fc.assert(property, { seed: 7 });
  });
});

describe('a plan', () => {
  it('is read from the text of a form', () => {
    const form = { name: ' C-101 ', swLat: '30.5', swLng: '-97.7', neLat: '30.504', neLng: '-97.694' };
    expect(planInput.parse(form)).toEqual({ name: 'C-101', ...SITE, opacity: 0.8 });
    expect(faults(planInput, { ...form, opacity: '0.1' })).toHaveProperty('opacity');
  });

  it('changes only what is given, and its corners only together', () => {
    expect(planChangeInput.parse({ name: 'C-102' })).toEqual({ name: 'C-102' });
    expect(faults(planChangeInput, { swLat: 30.5 })).toEqual({ swLng: 'Give all four corner coordinates together.' });
  });
});
