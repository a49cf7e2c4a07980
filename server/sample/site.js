import { join } from 'node:path';

/** The sheet covers this much ground, in feet. A spot on it is [feet from the left, feet from the top]. */
export const SHEET = { width: 1500, height: 1000 };

export const PLAN_IMAGE = join(import.meta.dirname, 'site-plan.png');

export const PLAN_BOUNDS = { swLat: 30.6, swLng: -97.6, neLat: 30.602741, neLng: -97.595223 };

export function pointAt([x, y]) {
  const { swLat, swLng, neLat, neLng } = PLAN_BOUNDS;
  return { lat: neLat - ((neLat - swLat) * y) / SHEET.height, lng: swLng + ((neLng - swLng) * x) / SHEET.width };
}
