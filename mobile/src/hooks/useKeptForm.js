import { usePersonalData } from '@/contexts/PersonalDataContext';
import { useSignal } from './useSignal';

/** Values that outlive the screen and the app. Once `ready`, `saved` is the latest of them, or null. */
export function useKeptForm(key) {
  const { state, save, clear } = usePersonalData().keptForm(key);
  return { ...useSignal(state), save, clear };
}
