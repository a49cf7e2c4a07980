import GoogleMarker from './phone/GoogleMarker';
import { hasGoogleMap } from './phone/hasGoogleMap';
import PlainMarker from './phone/PlainMarker';

/** Stands its children on a point. `label` names it, and must change whenever the children do. */
export default hasGoogleMap ? GoogleMarker : PlainMarker;
