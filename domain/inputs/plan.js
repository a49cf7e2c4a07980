import * as z from 'zod';
import { distanceBetween, MAX_LATITUDE } from '../geometry.js';
import { LIMITS } from '../limits.js';
import { numberBetween, text } from './fields.js';
import { numberPart } from './form-part.js';

export const DEFAULT_PLAN_OPACITY = 0.8;

const SIDE_METRES = { min: 1, max: 50_000 };

function cornerLatitude(corner) {
  const name = `The ${corner} latitude`;
  const rule = `${name} must be a number from -${MAX_LATITUDE} to ${MAX_LATITUDE}.`;
  const error = ({ input }) =>
    Math.abs(input) <= 180 ? `${rule} Are latitude and longitude swapped? Latitude comes first.` : rule;
  return numberPart(z.number(rule).min(-MAX_LATITUDE, { error }).max(MAX_LATITUDE, { error }));
}

const cornerLongitude = (corner) => numberPart(numberBetween(`The ${corner} longitude`, -180, 180));

const corners = {
  swLat: cornerLatitude('south-west'),
  swLng: cornerLongitude('south-west'),
  neLat: cornerLatitude('north-east'),
  neLng: cornerLongitude('north-east'),
};

const CORNER_FIELDS = Object.keys(corners);

function sizeFault(field, metres, direction) {
  if (metres < SIDE_METRES.min) return [field, `The corners are less than ${SIDE_METRES.min} m apart ${direction}.`];
  if (metres <= SIDE_METRES.max) return null;
  const size = `${Math.ceil(metres / 1000).toLocaleString('en-US')} km ${direction}`;
  const advice = 'Look for a missing minus sign or a misplaced decimal point.';
  return [field, `These corners span ${size}; a plan can span at most ${SIDE_METRES.max / 1000} km. ${advice}`];
}

/** Why these corners cannot frame a site, as [field, message], or null. */
function cornerFault({ swLat, swLng, neLat, neLng }) {
  const southWest = { lat: swLat, lng: swLng };
  const wrongSize =
    sizeFault('neLat', distanceBetween(southWest, { lat: neLat, lng: swLng }), 'from south to north') ??
    sizeFault('neLng', distanceBetween(southWest, { lat: swLat, lng: neLng }), 'from west to east');
  if (wrongSize) return wrongSize;
  if (neLat < swLat && neLng < swLng) return ['neLat', 'The south-west and north-east corners are swapped.'];
  if (neLat < swLat) return ['neLat', 'The two latitudes are swapped: the north-east one must be the higher.'];
  if (neLng > swLng) return null;
  const advice = swLng > 0 ? ' West of Greenwich, longitudes take a minus sign.' : '';
  return ['neLng', `The two longitudes are swapped: the north-east one must be the higher.${advice}`];
}

function checkCorners(input, context) {
  const missing = CORNER_FIELDS.filter((field) => input[field] === undefined);
  if (context.issues.length > 0 || missing.length === CORNER_FIELDS.length) return;
  const fault = missing.length > 0 ? [missing[0], 'Give all four corner coordinates together.'] : cornerFault(input);
  if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
}

const name = text('The name', { min: 1, max: LIMITS.planName });

const opacity = numberBetween('The opacity', LIMITS.planOpacity.min, LIMITS.planOpacity.max);

export const boundsInput = z.object(corners).superRefine(checkCorners);

export const planInput = z
  .object({ name, ...corners, opacity: numberPart(opacity.default(DEFAULT_PLAN_OPACITY)) })
  .superRefine(checkCorners);

export const planChangeInput = z
  .object({ name, ...corners, opacity })
  .partial()
  .superRefine(checkCorners);
