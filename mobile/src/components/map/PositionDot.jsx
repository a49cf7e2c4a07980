import { View } from 'react-native';
import { DOT_SHAPE } from './mapLook';
import MapMarker from './MapMarker';

export default function PositionDot({ position }) {
  return (
    <MapMarker point={position} shape={DOT_SHAPE} label="Your position" layer={4}>
      <View className="flex-1 rounded-full border-[3px] border-white bg-link" />
    </MapMarker>
  );
}
