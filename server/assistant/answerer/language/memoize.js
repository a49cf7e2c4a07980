import { LRUCache } from 'lru-cache';

/** A function of one word or phrase that works each result out once, keeping the `max` latest. */
export function memoize(compute, max) {
  const results = new LRUCache({ max });
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };
}
