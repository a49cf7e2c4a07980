// Google Maps and Leaflet share one projection. A camera is { lat, lng, zoom }; a view adds its { width, height }.
import { MAX_LATITUDE, radians } from '@domain/geometry';

export const WORLD_PIXELS = 256;

/** A point on the flat world, from { x: 0, y: 0 } in the north-west to { x: 1, y: 1 }. */
export function flatten({ lat, lng }) {
  const angle = radians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(angle)) / (2 * Math.PI) };
}

export const unflatten = ({ x, y }) => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lng: (x - 0.5) * 360,
});

export const worldSize = ({ zoom }) => WORLD_PIXELS * 2 ** zoom;

/** Where a point is drawn, in pixels from the view's top left corner. */
export function pixelOf(point, view) {
  const [flat, centre] = [flatten(point), flatten(view)];
  return {
    x: (flat.x - centre.x) * worldSize(view) + view.width / 2,
    y: (flat.y - centre.y) * worldSize(view) + view.height / 2,
  };
}

export function pointAt({ x, y }, view) {
  const centre = flatten(view);
  return unflatten({
    x: centre.x + (x - view.width / 2) / worldSize(view),
    y: centre.y + (y - view.height / 2) / worldSize(view),
  });
}

export const cornersOf = ({ swLat, swLng, neLat, neLng }) => [
  { lat: swLat, lng: swLng },
  { lat: neLat, lng: neLng },
];

/** The closest camera, up to `maxZoom`, that shows every point at least `margin` pixels inside the view. */
export function cameraFitting(points, { width, height }, { margin, maxZoom }) {
  const flat = points.map(flatten);
  const [across, down] = ['x', 'y'].map((axis) => {
    const least = flat.reduce((found, point) => Math.min(found, point[axis]), 1);
    const most = flat.reduce((found, point) => Math.max(found, point[axis]), 0);
    return { middle: (least + most) / 2, span: most - least };
  });
  const zoomFor = (pixels, { span }) => Math.log2(Math.max(pixels - 2 * margin, pixels / 4) / (span * WORLD_PIXELS));
  return {
    ...unflatten({ x: across.middle, y: down.middle }),
    zoom: Math.min(maxZoom, zoomFor(width, across), zoomFor(height, down)),
  };
}
