import { useEffect, useState } from 'react';
import { storedValue } from '@/services/storedValues';
import { log } from '@/utils/logger';

const stored = storedValue('awaited-code');

const warn = (error) => log.warn(`The sign-in step could not be kept: ${error.message}`);

/**
 * `[{ email, delivery } | null, set]` for the code that was asked for and not yet typed. It is stored, because a phone
 * may close the app while its owner is in their inbox.
 */
export function useAwaitedCode() {
  const [awaited, setAwaited] = useState(null);

  useEffect(() => {
    stored.read().then((found) => found && setAwaited(found), warn);
  }, []);

  function set(next) {
    setAwaited(next);
    (next ? stored.write(next) : stored.remove()).catch(warn);
  }

  return [awaited, set];
}
