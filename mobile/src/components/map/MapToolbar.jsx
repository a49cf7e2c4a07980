import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import MapButton from './MapButton';

/** Buttons along a map's lower edge, above Google's logo, since a glove cannot pinch. Children go at the left. */
export default function MapToolbar({ map, onShowAll, onLocate, isFollowing, children }) {
  return (
    <View className="absolute inset-x-3 native:bottom-9 bottom-3 flex-row gap-2" pointerEvents="box-none">
      {children}
      <View className="flex-1" style={{ pointerEvents: 'none' }} />
      <MapButton icon={ZoomOut} label="Zoom out" onPress={() => map.current.zoomBy(-1)} />
      <MapButton icon={ZoomIn} label="Zoom in" onPress={() => map.current.zoomBy(1)} />
      {onShowAll && <MapButton icon={Maximize} label="Show the whole plan" onPress={onShowAll} />}
      {onLocate && <MapButton icon={LocateFixed} label="Centre on me" lit={isFollowing} onPress={onLocate} />}
    </View>
  );
}
