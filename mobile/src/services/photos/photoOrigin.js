import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** EXIF writes "2026:03:02 14:30:00". Without an offset (Android's picker gives none), this phone's zone applies. */
function timeOf({ DateTimeOriginal: time, OffsetTimeOriginal: offset }) {
  const zone = /^[+-]\d\d:\d\d$/.test(offset) ? offset : '';
  const date = parseISO(`${time}${zone}`.replace(/^(\d{4}):(\d\d):/, '$1-$2-'));
  return isValid(date) ? date.toISOString() : null;
}

/** Android gives signed degrees, iOS unsigned degrees, and the file itself [degrees, minutes, seconds]. */
function degreesOf(value, hemisphere) {
  const [degrees, minutes = 0, seconds = 0] = [value].flat();
  const size = degrees + minutes / 60 + seconds / 3600;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(size) : size;
}

function placeOf(tags) {
  const lat = degreesOf(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lng = degreesOf(tags.GPSLongitude, tags.GPSLongitudeRef);
  // Android hides a photo's place by zeroing it.
  const isKnown = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isKnown ? { lat, lng } : { lat: null, lng: null };
}

/** When and where a photo was taken, by its EXIF tags: { takenAt, lat, lng }, each null where they do not say. */
export const originFromExif = (tags) => ({ takenAt: timeOf(tags), ...placeOf(tags) });
