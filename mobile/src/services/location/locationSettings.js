import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

/** Opens the switch that is off: the phone's own, which only Android has a link to, or this app's permission. */
export async function openLocationSettings() {
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  return Linking.openSettings();
}
