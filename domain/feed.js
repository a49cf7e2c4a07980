/**
 * Restoring a backup moves each project's feed on to the next multiple of this. So a phone can tell that what it holds
 * may have been undone, however much has happened since.
 */
export const FEED_ERA = 1_000_000;

const eraOf = (position) => Math.floor(position / FEED_ERA);

/** Whether the changes after position `known` bring a copy up to position `now`. If not, it needs the whole list. */
export const canCatchUp = (known, now) => Number(known) <= Number(now) && eraOf(known) === eraOf(now);
