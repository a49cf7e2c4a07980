// A point is { lat, lng } in degrees. Bounds are { swLat, swLng, neLat, neLng }.
const EARTH_RADIUS_M = 6_371_000;
const AT_THE_SPOT_M = 5;

/** Maps end short of the poles. */
export const MAX_LATITUDE = 85;

export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine distance in metres. */
export function distanceBetween(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, in degrees clockwise from north: 0 up to 360. */
export function bearingBetween(from, to) {
  const [fromLat, toLat, across] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  const east = Math.sin(across) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

export const isAtTheSpot = (distance, accuracy) => distance <= Math.max(AT_THE_SPOT_M, accuracy ?? 0);

export const isInside = ({ lat, lng }, { swLat, swLng, neLat, neLng }) =>
  lat >= swLat && lat <= neLat && lng >= swLng && lng <= neLng;
