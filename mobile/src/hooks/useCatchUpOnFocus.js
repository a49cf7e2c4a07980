import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { usePersonalData } from '@/contexts/PersonalDataContext';

/** While the socket is down, a screen that comes into view fetches what changed. Outside a screen it does nothing. */
export function useCatchUpOnFocus() {
  const { catchUpIfCutOff } = usePersonalData();
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('focus', catchUpIfCutOff), [navigation, catchUpIfCutOff]);
}
