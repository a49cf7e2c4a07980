import { useImperativeHandle, useRef } from 'react';
import MapView, { Circle, Overlay, PROVIDER_GOOGLE } from 'react-native-maps';
import { WORLD_PIXELS } from '@/utils/mercator';
import { ACCURACY_COLORS } from '../mapLook';

const GLIDE_MS = 300;

const googleCamera = ({ lat, lng, zoom }) => ({
  center: { latitude: lat, longitude: lng },
  zoom,
  heading: 0,
  pitch: 0,
});

export default function GoogleMap({
  ref,
  initialCamera,
  size,
  interactive,
  satellite,
  overlay,
  circle,
  children,
  ...on
}) {
  const map = useRef(null);

  useImperativeHandle(ref, () => ({
    moveTo: (camera) => map.current.animateCamera(googleCamera(camera), { duration: GLIDE_MS }),
  }));

  const reportTo = (listener) => (region) => {
    const zoom = Math.log2((360 * size.width) / (WORLD_PIXELS * region.longitudeDelta));
    // A map that is not laid out yet reports an empty region.
    if (Number.isFinite(zoom)) listener({ lat: region.latitude, lng: region.longitude, zoom });
  };

  return (
    <MapView
      ref={map}
      style={{ flex: 1 }}
      provider={PROVIDER_GOOGLE}
      mapType={satellite ? 'hybrid' : 'standard'}
      userInterfaceStyle="light"
      initialCamera={googleCamera(initialCamera)}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={on.onLoad}
      onRegionChangeStart={(region, { isGesture }) => isGesture && on.onGesture()}
      onRegionChange={reportTo(on.onMove)}
      onRegionChangeComplete={reportTo(on.onSettle)}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        on.onLongPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {overlay && (
        // North-east comes first. Android ignores `opacity`, so it is in the image.
        <Overlay
          key={overlay.uri}
          image={{ uri: overlay.uri }}
          bounds={[
            [overlay.bounds.neLat, overlay.bounds.neLng],
            [overlay.bounds.swLat, overlay.bounds.swLng],
          ]}
        />
      )}
      {circle && (
        <Circle
          center={{ latitude: circle.lat, longitude: circle.lng }}
          radius={circle.radius}
          fillColor={ACCURACY_COLORS.fill}
          strokeColor={ACCURACY_COLORS.edge}
          zIndex={1}
        />
      )}
      {children}
    </MapView>
  );
}
