import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isOn`, Android's Back calls `onBack` and does not leave the screen. */
export function useAndroidBack(isOn, onBack) {
  const isTaken = useIsFocused() && isOn && Platform.OS === 'android';
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!isTaken) return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listening.remove();
  }, [isTaken]);
}
