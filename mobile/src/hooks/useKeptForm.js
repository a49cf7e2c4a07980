import { useEffect, useMemo, useState } from 'react';
import { usePersonalData } from '@/contexts/PersonalDataContext';
import { personalValue } from '@/services/storedValues';
import { log } from '@/utils/logger';

const warn = (error) => log.warn(`A form could not be kept: ${error.message}`);

/** Values that outlive the screen and the app. `saved` is what was there when the screen opened, or null. */
export function useKeptForm(key) {
  const { userId } = usePersonalData();
  const [loaded, setLoaded] = useState({});
  const form = useMemo(() => {
    const { read, write, remove } = personalValue(userId, `form:${key}`);
    return { read, save: (values) => write(values).catch(warn), clear: () => remove().catch(warn) };
  }, [userId, key]);

  useEffect(() => {
    let isWanted = true;
    form
      .read()
      .catch(warn)
      .then((saved) => isWanted && setLoaded({ form, saved }));
    return () => {
      isWanted = false;
    };
  }, [form]);

  const ready = loaded.form === form;
  return { ready, saved: (ready && loaded.saved) || null, save: form.save, clear: form.clear };
}
