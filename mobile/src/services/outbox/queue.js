// Every change to the queue, as a function from the stored items to the next ones.
import { isParked, isProofFor, isUnsent, isVersioned } from './order';

// One's own write adds one at most. Anything more in its reply is someone else's, and must still cause a conflict.
const versionAfter = (item) => Math.min(item.reply?.version ?? Infinity, item.version + 1);

/** Gives each item that follows another the version that the other leaves, or is expected to. */
function rechain(items) {
  const versions = new Map();
  return items.map((item) => {
    const version = (isUnsent(item) ? versions.get(item.follows) : undefined) ?? item.version;
    const chained = version === item.version ? item : { ...item, version };
    if (isVersioned(item)) versions.set(item.id, versionAfter(chained));
    return chained;
  });
}

const patch = (items, id, changesFor) =>
  rechain(items.map((item) => (item.id === id && isUnsent(item) ? { ...item, ...changesFor(item) } : item)));

/** Places a change after its author's own, whether or not the copy that they acted on showed those yet. */
function chain(item, siblings) {
  const unsent = siblings.filter(isUnsent);
  let link = { version: item.version, follows: null };
  for (const earlier of siblings.filter(isVersioned)) {
    const isNeverSent = unsent.some((other) => other.op === 'create');
    if (isUnsent(earlier) && isParked(earlier, unsent) && !isNeverSent) continue;
    if (link.version === earlier.version || link.version === versionAfter(earlier)) {
      link = { version: versionAfter(earlier), follows: earlier.id };
    }
  }
  return { ...item, ...link };
}

const RELEASED = { refused: false, after: null, attempts: 0, lastError: null };

function addOne(items, item) {
  const siblings = items.filter((other) => other.ticketId === item.ticketId);
  const isSamePhoto = (other) => other.op === 'photo' && other.payload.id === item.payload.id;
  if (item.op === 'photo' && siblings.some(isSamePhoto)) return items;
  if (item.op === 'create' || !isVersioned(item)) return [...items, item];

  // Making a refused move again is its retry.
  const refused = siblings.find((other) => other.refused && other.op === 'move');
  if (!refused || refused.payload.action !== item.payload.action) return [...items, chain(item, siblings)];
  const { version, follows } = chain(item, siblings.slice(0, siblings.indexOf(refused)));
  return patch(items, refused.id, () => ({
    ...RELEASED,
    payload: item.payload,
    before: item.before,
    version,
    follows,
  }));
}

export const add = (items, newItems) => newItems.reduce(addOne, items);

export const confirm = (items, id, reply) => patch(items, id, () => ({ reply, refused: false, lastError: null }));

export const postpone = (items, id, lastError) =>
  patch(items, id, ({ attempts }) => ({ attempts: attempts + 1, lastError }));

export const refuse = (items, id, lastError, after = null) =>
  patch(items, id, ({ attempts }) => ({ attempts: attempts + 1, lastError, refused: true, after }));

/** After a conflict the item goes on top of the ticket that its author was shown, and of no later one. */
export const retry = (items, id, mended) =>
  patch(items, id, ({ refused, payload, after }) =>
    refused
      ? {
          ...RELEASED,
          payload: { ...payload, ...mended },
          ...(after && { version: after.version, follows: null, before: after }),
        }
      : {},
  );

/** Only a parked item can go, as any other may be on the server already. It takes along what is void without it. */
export function discard(items, id) {
  const item = items.find((candidate) => candidate.id === id);
  const siblings = items.filter((other) => other.ticketId === item?.ticketId && isUnsent(other));
  if (!siblings.includes(item) || !isParked(item, siblings)) return items;
  const gone = siblings.filter((other) => other === item || item.op === 'create' || isProofFor(other, item));
  // The next in line inherits the old version, so that it too is refused if the ticket has changed.
  const inherit = (other) =>
    other.follows === id ? { ...other, version: item.version, follows: item.follows } : other;
  return rechain(items.filter((other) => !gone.includes(other)).map(inherit));
}

export const forget = (items, ids) => items.filter((item) => !ids.includes(item.id));
