import { divIcon } from 'leaflet';
import { useMemo } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

const LAYER_STEP = 10_000;

export default function MapMarker({ point: { lat, lng }, shape, label, layer, onPress, children }) {
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const icon = useMemo(() => {
    const { width, height, anchor } = shape;
    const iconAnchor = [width * anchor.x, height * anchor.y];
    return divIcon({ html: document.createElement('div'), className: '', iconSize: [width, height], iconAnchor });
  }, [shape]);
  const Face = onPress ? 'button' : 'div';
  return (
    <>
      <Marker
        position={position}
        icon={icon}
        zIndexOffset={layer * LAYER_STEP}
        keyboard={false}
        interactive={Boolean(onPress)}
        // Leaflet's click, unlike the button's own, does not follow a drag.
        eventHandlers={onPress && { click: onPress }}
      />
      {createPortal(
        <Face
          role={onPress ? undefined : 'img'}
          aria-label={label}
          className="flex flex-col active:opacity-70"
          style={{ width: shape.width, height: shape.height }}
        >
          {children}
        </Face>,
        icon.options.html,
      )}
    </>
  );
}
