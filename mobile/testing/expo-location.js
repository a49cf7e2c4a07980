// A phone's GPS. As on iOS, a new watch gets the present place once, and then only what `report` sends.
export const gps = {
  permission: 'granted',
  canAskAgain: true,
  /** What the person answers. Without it they dismiss the question. */
  answer: null,
  isOn: true,
  place: null,
  timesAsked: 0,
  watches: new Set(),
  report({ lat, lng, accuracy }, timestamp = Date.now()) {
    gps.watches.forEach((watch) => watch({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp }));
  },
};

export const Accuracy = { BestForNavigation: 6 };

export const hasServicesEnabledAsync = async () => gps.isOn;

export const getForegroundPermissionsAsync = async () => ({
  status: gps.permission,
  granted: gps.permission === 'granted',
  canAskAgain: gps.canAskAgain,
});

export function requestForegroundPermissionsAsync() {
  gps.timesAsked += 1;
  gps.permission = gps.answer ?? gps.permission;
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(options, watch) {
  gps.watches.add(watch);
  if (gps.place) gps.report(gps.place);
  return { remove: () => gps.watches.delete(watch) };
}

export const watchHeadingAsync = async () => ({ remove() {} });
