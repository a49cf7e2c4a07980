import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

const DRAW_MS = 600;

export default function GoogleMarker({ point, shape, label, layer, onPress, children }) {
  const marker = useRef(null);
  const [drawn, setDrawn] = useState(null);

  // Google copies the children into a bitmap on every frame for as long as it tracks them.
  useEffect(() => {
    const timer = setTimeout(setDrawn, DRAW_MS, label);
    return () => clearTimeout(timer);
  }, [label]);

  function handlePress() {
    // The title is there for screen readers, but it also opens a bubble.
    marker.current.hideCallout();
    onPress?.();
  }

  return (
    <Marker
      ref={marker}
      coordinate={{ latitude: point.lat, longitude: point.lng }}
      anchor={shape.anchor}
      title={label}
      zIndex={layer}
      tracksViewChanges={drawn !== label}
      onPress={handlePress}
    >
      <View collapsable={false} style={{ width: shape.width, height: shape.height }}>
        {children}
      </View>
    </Marker>
  );
}
