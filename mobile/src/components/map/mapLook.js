import { colors } from '@/styles/colors';

export const ACCURACY_COLORS = { fill: `${colors.link}26`, edge: `${colors.link}80` };

/** Google's closest zoom, about 6 cm to a pixel. */
export const MAX_ZOOM = 21;

/** Close enough to tell one manhole from the next, with the ground around it. */
export const SPOT_ZOOM = 19;

/** A marker's box, and the place in it that stands on the point. */
export const PIN_SHAPE = { width: 56, height: 60, anchor: { x: 0.5, y: 1 } };

export const DOT_SHAPE = { width: 24, height: 24, anchor: { x: 0.5, y: 0.5 } };

/** About 300 m across a phone. */
export const SITE_ZOOM = 17;
