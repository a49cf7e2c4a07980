import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands the point to the phone's own maps app. */
export function openDrivingDirections({ lat, lng }) {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${point}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=driving`,
  );
}
