import Crop from 'lucide-react-native/icons/crop';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import FittedMap from '@/components/map/FittedMap';
import { SITE_ZOOM } from '@/components/map/mapLook';
import MapNote from '@/components/map/MapNote';
import MapToolbar from '@/components/map/MapToolbar';
import PositionDot from '@/components/map/PositionDot';
import { cornersOf } from '@/utils/mercator';
import DraggableSheet from './DraggableSheet';
import PlacingGuide from './PlacingGuide';
import { sheetAt, sheetOver, stretchOf } from './sheetGeometry';

const NOTICEABLE_STRETCH = 0.05;
const TOWN_ZOOM = 13;

/** The sheet over the satellite map. `map` is the ref by which the form shows corners that were typed. */
export default function AlignMap({ map, uri, aspect, opacity, bounds, keepShape, position, isGuessed, onChange }) {
  const [view, setView] = useState(null);
  const [focus] = useState(bounds ? cornersOf(bounds) : []);
  // From farther out, the sheet would land miles from where it was meant to.
  const isOverGround = view?.zoom >= TOWN_ZOOM;
  const stretch = bounds ? stretchOf(bounds, aspect) : 0;

  // The form's errors and the keyboard take their room from the map, and give it back.
  const refit = useEffectEvent(() => bounds && map.current?.show(cornersOf(bounds)));
  useEffect(() => void refit(), [view?.height]);

  function placeHere() {
    const placed = sheetAt(map.current.centre(), aspect);
    onChange(placed);
    map.current.show(cornersOf(placed));
  }

  return (
    <View className="flex-1 web:select-none overflow-hidden">
      <FittedMap ref={map} interactive satellite focus={focus} margin={78} onMove={setView}>
        {() => position && <PositionDot position={position} />}
      </FittedMap>
      {bounds && view && <DraggableSheet {...{ uri, opacity, bounds, view, keepShape, onChange }} />}
      <View className="absolute inset-x-3 top-2 items-center" pointerEvents="box-none">
        {!bounds && isOverGround && (
          <MapNote icon={Crop} text="Is this the site?" action={{ label: 'Place here', onPress: placeHere }} />
        )}
        {!bounds && !isOverGround && <PlacingGuide uri={uri} aspect={aspect} />}
        {isGuessed && (
          <MapNote icon={LocateFixed} text="This is only a guess, from where you stand. Set the real corners." />
        )}
        {stretch > NOTICEABLE_STRETCH && (
          <MapNote
            icon={TriangleAlert}
            text={`Stretched by ${Math.round(stretch * 100)}%`}
            action={{ label: 'Fix shape', onPress: () => onChange(sheetOver(bounds, aspect)) }}
          />
        )}
      </View>
      <MapToolbar
        map={map}
        onShowAll={bounds && (() => map.current.show(cornersOf(bounds)))}
        onLocate={position && (() => map.current.centreOn(position, SITE_ZOOM))}
      />
    </View>
  );
}
