// The stand-ins that native libraries ship for Jest. jest-expo supplies those of Expo's own modules.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Expo's own stand-ins keep nothing, and the app's data must outlive a call.
jest.mock('expo-sqlite', () => require('./expo-sqlite'));
jest.mock('expo-file-system', () => require('./expo-file-system'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo-location', () => require('./expo-location'));
// Only the native half: the library's own code still turns each prop into what Google's map would get.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// The app's own build, with its Google Maps keys.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => {
  const expoConfig = { ...require('../app.config'), extra: { hasMapsKey: { android: true, ios: true } } };
  return { __esModule: true, ...jest.requireActual('expo-constants'), default: { expoConfig } };
});
// An iOS build has Google's views only when it is given a key.
require('react-native').UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

jest.mock('expo-audio', () => {
  const player = { seekTo: jest.fn(async () => {}), play: jest.fn() };
  return { useAudioPlayer: () => player, setAudioModeAsync: async () => {} };
});
