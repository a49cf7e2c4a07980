import { useRef, useState } from 'react';
import { showFailure } from '@/services/showFailure';

/** `[run, isRunning]` for a button's write: a second tap while it runs does nothing, and a failure is shown. */
export function useOneAtATime(write) {
  const [isRunning, setIsRunning] = useState(false);
  const lock = useRef(false);

  async function run(...args) {
    if (lock.current) return;
    lock.current = true;
    setIsRunning(true);
    try {
      await write(...args);
    } catch (error) {
      showFailure(error);
    } finally {
      lock.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
