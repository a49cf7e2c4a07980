// expo-location's web watch mixes the browser's watch ids with its own, and so drops the fixes.
export async function watchFixes(onFix) {
  // With `maximumAge: 0` the browser vouches for each fix, though it dates one from the last movement.
  const id = navigator.geolocation.watchPosition(({ coords }) => onFix(coords, Date.now()), null, {
    enableHighAccuracy: true,
    maximumAge: 0,
  });
  return { remove: () => navigator.geolocation.clearWatch(id) };
}
