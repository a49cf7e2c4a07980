import * as Location from 'expo-location';

const WALKING = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Calls `onFix(coords, at)` until the { remove } that it resolves to is called. The first fix may be an old one. */
export const watchFixes = (onFix) =>
  Location.watchPositionAsync(WALKING, ({ coords, timestamp }) => onFix(coords, timestamp));
