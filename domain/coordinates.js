// Reads coordinates as people type or paste them. The parsers on npm take "40.30" for 40° 30′, or lose the sign of -0.5.

const MAX_LENGTH = { typed: 120, link: 2000 };

const DECIMAL = String.raw`\d+(?:\.\d+)?`;

// Degrees, then perhaps minutes and seconds, each closed by its mark or by a space.
const ANGLE = new RegExp(
  String.raw`^([NSEW])? ?([+-])? ?(${DECIMAL})(?:[° :]+(?:(${DECIMAL})(?:[' :]+(?:(${DECIMAL}) ?"?)?)?)?)? ?([NSEW])?$`,
);

const LINK_PAIR = String.raw`(-?${DECIMAL})[,~][ +]?(-?${DECIMAL})`;

// A link's marked place comes before the centre of its view.
const LINK_PATTERNS = [
  `!3d(-?${DECIMAL})!4d(-?${DECIMAL})`,
  `mlat=(-?${DECIMAL})&mlon=(-?${DECIMAL})`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${LINK_PAIR}`,
  `/(?:place|search)/${LINK_PAIR}`,
  `(?:@|^geo:|[?&](?:ll|sll|cp|center)=)${LINK_PAIR}`,
  `#map=[\\d.]+/(-?${DECIMAL})/(-?${DECIMAL})`,
].map((pattern) => new RegExp(pattern, 'i'));

const tidy = (text) =>
  text
    .toUpperCase()
    .replace(/[−‐-―﹣－]/g, '-')
    .replace(/[º˚]|DEG(REES)?/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word[0])
    .replace(/[()[\]\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?LAT(?:ITUDE)?[:= ]+(.+?)[,; ]+(?:LONGITUDE|LONG?|LNG)[:= ]+/, '$1;')
    .trim();

/** One angle as { degrees, axis }, where `axis` is 'lat' or 'lng' if a letter says so; or null. */
function readAngle(text) {
  const match = ANGLE.exec(text.trim().replace(/(\d),(\d)/, '$1.$2'));
  if (!match) return null;
  const [, before, sign, degrees, minutes, seconds, after] = match;
  const letter = before ?? after;
  const parts = [degrees, minutes, seconds].filter(Boolean);
  const isMalformed =
    parts.slice(0, -1).some((part) => part.includes('.')) || parts.slice(1).some((part) => part >= 60);
  const isContrary = sign && letter && (sign === '-') !== 'SW'.includes(letter);
  if ((before && after) || isMalformed || isContrary) return null;
  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return {
    degrees: sign === '-' || letter === 'S' || letter === 'W' ? 0 - size : size,
    axis: letter && ('NS'.includes(letter) ? 'lat' : 'lng'),
    parts: parts.length,
    // "40,5" is one number with a decimal comma, not two whole ones.
    isWhole: parts.length === 1 && !letter && !/[.,°]/.test(text),
  };
}

/** Every way to cut the text into two angles. */
function readings(text) {
  const found = [];
  for (let cut = 1; cut < text.length; cut++) {
    const [head, tail] = [text.slice(0, cut), text.slice(cut)];
    const hasDivider = /^[,;/]/.test(tail);
    if (!hasDivider && !/^[ NSEW-]/.test(tail) && !/[NSEW]$/.test(head)) continue;
    const [first, second] = [readAngle(head), readAngle(tail.slice(hasDivider ? 1 : 0))];
    if (!first || !second || (first.axis && first.axis === second.axis)) continue;
    const isDigitComma = /\d$/.test(head) && /^,\d/.test(tail);
    if (isDigitComma && (first.isWhole || second.isWhole)) continue;
    if ((!hasDivider || isDigitComma) && first.parts !== second.parts) continue;
    const [lat, lng] = first.axis === 'lng' || second.axis === 'lat' ? [second, first] : [first, second];
    found.push({ lat: lat.degrees, lng: lng.degrees });
  }
  return found;
}

function readLink(link) {
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean);
  if (match) return { point: { lat: Number(match[1]), lng: Number(match[2]) } };
  return { fault: 'This link holds no coordinates. Open it, hold a finger on the spot, and copy the numbers.' };
}

/**
 * A latitude and longitude from decimal degrees (with points or commas), degrees with minutes and seconds, N/S/E/W, or
 * a map's link. Gives { point: { lat, lng } } or { fault }. Whether the numbers are in range is the caller's rule.
 */
export function readCoordinates(typed) {
  const input = typed.trim();
  if (input.length <= MAX_LENGTH.link && /^(https?:\/\/|geo:|www\.)/i.test(input)) return readLink(input);
  const text = input.length <= MAX_LENGTH.typed ? tidy(input) : '';
  const [point, ...others] = readings(text);
  if (point && others.every(({ lat, lng }) => lat === point.lat && lng === point.lng)) return { point };
  if (!point && readAngle(text)) return { fault: 'Give both numbers: the latitude, then the longitude.' };
  return { fault: 'Write the latitude, then the longitude, like 39.7392, -104.9903.' };
}

/** Six decimals are about 10 cm. */
export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
