import { log } from '@/utils/logger';
import { createSignal } from './signal';
import { personalValue } from './storedValues';

const warn = (error) => log.warn(`A form could not be kept: ${error.message}`);

function openForm(stored) {
  const state = createSignal({ ready: false, saved: null });
  const show = (saved) => state.set({ ready: true, saved });
  stored
    .read()
    .catch(warn)
    .then((saved) => state.get().ready || show(saved ?? null));

  return {
    state,
    save(values) {
      if (JSON.stringify(values) === JSON.stringify(state.get().saved)) return Promise.resolve();
      show(values);
      return stored.write(values).catch(warn);
    },
    clear() {
      if (!state.get().ready || state.get().saved !== null) show(null);
      return stored.remove().catch(warn);
    },
  };
}

/** Gives the function from a key to one person's form of that key, which every screen shares. */
export function createKeptForms(userId) {
  const forms = new Map();
  return (key) => {
    if (!forms.has(key)) forms.set(key, openForm(personalValue(userId, `form:${key}`)));
    return forms.get(key);
  };
}
