import { sendable } from './order';

const BACKOFF_MS = [5_000, 30_000, 120_000, 600_000];

/** Sends one item at a time. `attempt(item)` resolves to true when the item need not be tried again. */
export function createLane(name, { getItems, attempt, clock }) {
  const rests = new Map();
  let [isOpen, isBusy, wakings] = [false, false, 0];

  function rest(item) {
    const timer = clock.setTimeout(
      () => {
        rests.delete(item.id);
        run();
      },
      BACKOFF_MS[Math.min(item.attempts, BACKOFF_MS.length - 1)],
    );
    rests.set(item.id, timer);
  }

  const next = () => isOpen && sendable(getItems(), name).find((item) => !rests.has(item.id));

  async function run() {
    if (isBusy) return;
    isBusy = true;
    for (let item = next(); item; item = next()) {
      const wakingsBefore = wakings;
      const isOver = await attempt(item);
      // A request that began before the link came back says nothing about the new link.
      if (!isOver && isOpen && wakings === wakingsBefore) rest(item);
    }
    isBusy = false;
  }

  function endRests() {
    rests.forEach((timer) => clock.clearTimeout(timer));
    rests.clear();
  }

  return {
    run,
    wake() {
      isOpen = true;
      wakings += 1;
      endRests();
      run();
    },
    pause() {
      isOpen = false;
      endRests();
    },
  };
}
