import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** The time, renewed each minute, so that "5 min ago" stays true on a screen that is left open. */
export function useMinute() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
