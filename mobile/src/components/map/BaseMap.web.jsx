import 'leaflet/dist/leaflet.css';
import { gridLayer } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Circle, ImageOverlay, MapContainer, useMap, useMapEvents } from 'react-leaflet';
import { colors } from '@/styles/colors';
import { cornersOf } from '@/utils/mercator';
import { ACCURACY_COLORS, MAX_ZOOM } from './mapLook';

const LONG_PRESS_MS = 600;

function Controller({ ref, size, onLoad, onMove, onSettle, onGesture, onLongPress }) {
  const isSteered = useRef(false);
  const hold = useRef();
  const camera = () => ({ ...map.getCenter().wrap(), zoom: map.getZoom() });
  const release = () => clearTimeout(hold.current);
  const longPress = ({ latlng }) => {
    release();
    onLongPress?.({ ...latlng.wrap() });
  };

  const map = useMapEvents({
    movestart() {
      release();
      if (!isSteered.current) onGesture();
    },
    move: () => onMove(camera()),
    moveend: () => onSettle(camera()),
    // A held finger raises `contextmenu`; a held mouse button raises nothing.
    contextmenu: longPress,
    mousedown(event) {
      if (event.originalEvent.button === 0) hold.current = setTimeout(longPress, LONG_PRESS_MS, event);
    },
    mouseup: release,
    mouseout: release,
    unload: release,
  });

  useImperativeHandle(ref, () => ({
    moveTo({ lat, lng, zoom }) {
      isSteered.current = true;
      map.setView({ lat, lng }, zoom, { animate: false });
      isSteered.current = false;
    },
  }));

  const announce = useEffectEvent(onLoad);
  useEffect(() => announce(), []);

  // Leaflet's own resizing would also measure a screen that is hidden under another.
  useEffect(() => void map.invalidateSize(), [map, size]);
  return null;
}

/** With no plan to look at, this shows that the map moves. */
function Grid() {
  const map = useMap();
  useEffect(() => {
    const grid = gridLayer({ tileSize: 128, className: '[&_.leaflet-tile]:border [&_.leaflet-tile]:border-white/60' });
    grid.addTo(map);
    return () => void grid.remove();
  }, [map]);
  return null;
}

/** Leaflet on a plain ground, with no tile service. */
export default function BaseMap({ initialCamera, interactive, overlay, circle, children, ...controller }) {
  return (
    <MapContainer
      style={{ position: 'absolute', inset: 0, background: colors.line, font: 'inherit' }}
      center={initialCamera}
      zoom={initialCamera.zoom}
      maxZoom={MAX_ZOOM}
      zoomSnap={0}
      zoomAnimation={false}
      fadeAnimation={false}
      trackResize={false}
      zoomControl={false}
      attributionControl={false}
      keyboard={interactive}
      dragging={interactive}
    >
      <Controller {...controller} />
      {overlay && <ImageOverlay url={overlay.uri} bounds={cornersOf(overlay.bounds)} alt="Site plan" pane="tilePane" />}
      {circle && (
        <Circle
          center={circle}
          radius={circle.radius}
          interactive={false}
          pathOptions={{ color: ACCURACY_COLORS.edge, fillColor: ACCURACY_COLORS.fill, fillOpacity: 1, weight: 1 }}
        />
      )}
      {!overlay && <Grid />}
      {children}
    </MapContainer>
  );
}
