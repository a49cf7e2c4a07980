import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { usePersonalData } from '@/contexts/PersonalDataContext';

/** The unsent items whose `field` is `value`, or all of them. Changes to other items redraw nothing. */
export function useQueued(field, value) {
  const { unsent } = usePersonalData().outbox;
  const getMatching = useMemo(() => {
    let source, matching;
    return () => {
      if (source !== unsent.get()) {
        source = unsent.get();
        matching = replaceEqualDeep(matching, field ? source.filter((item) => item[field] === value) : source);
      }
      return matching;
    };
  }, [unsent, field, value]);
  return useSyncExternalStore(unsent.subscribe, getMatching);
}
