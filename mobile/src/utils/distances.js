import { getLocales } from 'expo-localization';

const METRES_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;
const COMPASS_POINTS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

function usesFeet() {
  const [{ measurementSystem, regionCode }] = getLocales();
  // Browsers name the region but not the units.
  return measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
}

/** "42 m", "1.3 km", "138 ft" or "2.5 mi", by the reader's locale. */
export function formatDistance(metres) {
  const [count, unit, perLarge, large] = usesFeet()
    ? [metres / METRES_PER_FOOT, 'ft', FEET_PER_MILE, 'mi']
    : [metres, 'm', 1000, 'km'];
  if (Math.round(count) < perLarge) return `${Math.round(count).toLocaleString()} ${unit}`;
  const larges = count / perLarge;
  return `${larges.toLocaleString(undefined, { maximumFractionDigits: larges < 100 ? 1 : 0 })} ${large}`;
}

export const compassPoint = (bearing) => COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length];
