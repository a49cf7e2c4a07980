let count = 0;

export const next = () => (count += 1);

export function spin() {
  for (;;);
}
