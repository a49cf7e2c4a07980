// Places a sheet's bounds on the flat map, where a drawing to scale keeps its shape. `aspect` is width over height.
import { radians } from '@domain/geometry';
import { cornersOf, flatten, unflatten } from '@/utils/mercator';

const EQUATOR_M = 40_075_000;
const FIRST_WIDTH_M = 200;

// A dragged corner stops short of the opposite one.
const LEAST_SCALE = 0.05;

function boxOf(bounds) {
  const [southWest, northEast] = cornersOf(bounds).map(flatten);
  return { left: southWest.x, bottom: southWest.y, right: northEast.x, top: northEast.y };
}

function boundsOf({ left, bottom, right, top }) {
  const [southWest, northEast] = [unflatten({ x: left, y: bottom }), unflatten({ x: right, y: top })];
  return { swLat: southWest.lat, swLng: southWest.lng, neLat: northEast.lat, neLng: northEast.lng };
}

function boundsAround({ x, y }, width, aspect) {
  const height = width / aspect;
  return boundsOf({ left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 });
}

/** A sheet the size of a small site, centred on a point. */
export function sheetAt(point, aspect) {
  const width = FIRST_WIDTH_M / (EQUATOR_M * Math.cos(radians(point.lat)));
  return boundsAround(flatten(point), width, aspect);
}

/** A sheet as wide as `bounds` and with the same centre. */
export function sheetOver(bounds, aspect) {
  const { left, right, top, bottom } = boxOf(bounds);
  return boundsAround({ x: (left + right) / 2, y: (top + bottom) / 2 }, right - left, aspect);
}

/** How far the bounds pull the image out of shape: 0.2 is 20%. */
export function stretchOf(bounds, aspect) {
  const { left, right, top, bottom } = boxOf(bounds);
  const ratio = (right - left) / (bottom - top) / aspect;
  return Math.max(ratio, 1 / ratio) - 1;
}

/**
 * The bounds after a handle has moved by `shift`, in flat units. A handle's `east` and `south` are 1 or -1 at a corner,
 * which leaves the opposite corner in place, and 0 in the middle, which moves the whole sheet.
 */
export function dragSheet(bounds, { east, south }, shift, { keepShape }) {
  const { left, right, top, bottom } = boxOf(bounds);
  if (!east) {
    return boundsOf({ left: left + shift.x, right: right + shift.x, top: top + shift.y, bottom: bottom + shift.y });
  }
  const [width, height] = [right - left, bottom - top];
  const [wider, taller] = [east * shift.x, south * shift.y];
  const alongDiagonal = (wider * width + taller * height) / (width ** 2 + height ** 2);
  const grown = (size, by) => size * Math.max(LEAST_SCALE, 1 + (keepShape ? alongDiagonal : by / size));
  const [newWidth, newHeight] = [grown(width, wider), grown(height, taller)];
  return boundsOf({
    ...(east > 0 ? { left, right: left + newWidth } : { right, left: right - newWidth }),
    ...(south > 0 ? { top, bottom: top + newHeight } : { bottom, top: bottom - newHeight }),
  });
}
