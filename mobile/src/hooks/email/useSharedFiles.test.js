import { renderHook } from '@testing-library/react-native';
import { useSharedFiles } from './useSharedFiles';

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => true }));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  getSharedPayloads() {
    throw new Error('Failed to resolve the app group');
  },
}));

test('Expo Go, which has no app group, starts with nothing shared', () => {
  expect(renderHook(useSharedFiles).result.current.files).toEqual([]);
});
