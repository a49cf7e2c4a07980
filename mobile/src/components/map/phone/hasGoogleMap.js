import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

// A build without a key crashes at its first Google map, and Expo Go cannot use this app's key.
export const hasGoogleMap = !isRunningInExpoGo() && Constants.expoConfig.extra.hasMapsKey[Platform.OS];
