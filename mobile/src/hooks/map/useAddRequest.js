import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const FIX_WAIT_MS = 3000;

/**
 * Runs `onAdd` for the tab bar's "+", which arrives as the route's `add`. The map may only just have opened, so a
 * first fix gets a moment to come. Returns whether a request is waiting.
 */
export function useAddRequest({ isReady, awaitsFix, onAdd }) {
  const navigation = useNavigation();
  const { add } = useRoute().params;

  const answer = useEffectEvent(() => {
    navigation.setParams({ add: undefined });
    // In the same turn, the browser's history would keep `add`, and its Back would open the form again.
    setTimeout(() => navigation.isFocused() && onAdd());
  });

  useEffect(() => {
    if (!add || !isReady) return;
    const timer = setTimeout(() => answer(), awaitsFix ? FIX_WAIT_MS : 0);
    return () => clearTimeout(timer);
  }, [add, isReady, awaitsFix]);

  return Boolean(add);
}
