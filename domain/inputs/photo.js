import * as z from 'zod';
import { id, latitude, longitude, oneOf } from './fields.js';
import { numberPart, textPart } from './form-part.js';
import { instant } from './time.js';

const takenAt = instant(
  'The time of the photo must be in ISO 8601 with its zone, such as 2027-03-01T14:30:00Z.',
).transform((time) => new Date(time).toISOString());

export const photoInput = z
  .object({
    id: textPart(id('The photo').optional()),
    kind: oneOf('The kind of photo', ['issue', 'completion']),
    takenAt: textPart(takenAt.nullish()),
    lat: numberPart(latitude.nullish()),
    lng: numberPart(longitude.nullish()),
  })
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    path: ['lat'],
    error: 'Give both the latitude and the longitude of the photo, or neither.',
  });
