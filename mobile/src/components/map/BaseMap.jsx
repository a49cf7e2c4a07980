import GoogleMap from './phone/GoogleMap';
import { hasGoogleMap } from './phone/hasGoogleMap';
import PlainMap from './phone/PlainMap';

/**
 * The platform's map, north up. `overlay` is { uri, bounds }, `circle` is { lat, lng, radius }, and the children are
 * MapMarkers. `onMove` and `onSettle` get the camera; `onGesture` says that the user, not `moveTo`, is moving it.
 * It takes no `moveTo` before `onLoad`.
 */
export default hasGoogleMap ? GoogleMap : PlainMap;
