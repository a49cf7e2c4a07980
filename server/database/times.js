export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The time `ms` from now, as it is stored. */
export const timeIn = (ms) => new Date(Date.now() + ms).toISOString();

export const timeNow = () => timeIn(0);
