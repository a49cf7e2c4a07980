import Crop from 'lucide-react-native/icons/crop';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import FittedMap from '@/components/map/FittedMap';
import { SITE_ZOOM } from '@/components/map/mapLook';
import MapNote from '@/components/map/MapNote';
import MapToolbar from '@/components/map/MapToolbar';
import PositionDot from '@/components/map/PositionDot';
import { cornersOf } from '@/utils/mercator';
import DraggableSheet from './DraggableSheet';
import { sheetAt, sheetOver, stretchOf } from './sheetGeometry';

const NOTICEABLE_STRETCH = 0.05;
const TOWN_ZOOM = 13;

/** The sheet over the satellite map. `map` is the ref by which the form shows corners that were typed. */
export default function AlignMap({ map, uri, aspect, opacity, bounds, keepShape, position, onChange }) {
  const [view, setView] = useState(null);
  const [focus] = useState(bounds ? cornersOf(bounds) : []);
  // From farther out, the sheet would land miles from where it was meant to.
  const isOverGround = view?.zoom >= TOWN_ZOOM;
  const stretch = bounds ? stretchOf(bounds, aspect) : 0;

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
      {bounds && view && <DraggableSheet {...{ uri, aspect, opacity, bounds, view, keepShape, onChange }} />}
      <View className="absolute inset-x-3 top-2 items-center" pointerEvents="box-none">
        {!bounds && (
          <MapNote
            icon={Crop}
            text={isOverGround ? 'Is this the site?' : 'Type the corners to place the sheet'}
            action={isOverGround && { label: 'Place here', onPress: placeHere }}
          />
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
