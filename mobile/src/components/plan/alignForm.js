// Align Plan's form holds each corner as text, whether it was typed or dragged.
import * as z from 'zod';
import { formatCoordinates, readCoordinates } from '@domain/coordinates';
import { boundsInput, planInput } from '@domain/inputs/plan';
import { cornersOf } from '@/utils/mercator';

const CORNER_OF = { swLat: 'southWest', swLng: 'southWest', neLat: 'northEast', neLng: 'northEast' };

export function cornerTexts(bounds) {
  const [southWest, northEast] = bounds ? cornersOf(bounds).map(formatCoordinates) : ['', ''];
  return { southWest, northEast };
}

/** A schema from the form's values to the server's `input`, with each message at the field that holds its cause. */
const fromTexts = (input) =>
  z.any().transform(({ southWest, northEast, ...rest }, context) => {
    const [sw, ne] = [readCoordinates(southWest), readCoordinates(northEast)];
    const bounds = { swLat: sw.point?.lat, swLng: sw.point?.lng, neLat: ne.point?.lat, neLng: ne.point?.lng };
    const { data, error } = input.safeParse({ ...rest, ...bounds });
    for (const { path, message } of error?.issues ?? []) {
      const field = CORNER_OF[path[0]] ?? path[0];
      const unread = { southWest: sw.fault, northEast: ne.fault }[field];
      context.addIssue({ code: 'custom', path: [field], message: unread ?? message });
    }
    return data;
  });

export const alignInput = fromTexts(planInput);

const cornersInput = fromTexts(boundsInput);

/** The bounds that the two texts give, or undefined while they give none. */
export const boundsIn = (values) => cornersInput.safeParse(values).data;
