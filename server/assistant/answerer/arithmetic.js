const itself = (number) => number;

export function sum(items, worthOf = itself) {
  let total = 0;
  for (const item of items) total += worthOf(item);
  return total;
}

/** The greatest worth, and 0 when there is none above it. */
export const most = (items, worthOf = itself) => Math.max(0, ...Array.from(items, (item) => worthOf(item)));
