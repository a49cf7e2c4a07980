import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { cameraFitting } from '@/utils/mercator';
import BaseMap from './BaseMap';
import { MAX_ZOOM, SPOT_ZOOM } from './mapLook';

const WHOLE_WORLD = { lat: 20, lng: 0, zoom: 1 };

function Fitted({ ref, size, focus, margin, onGesture, onMove, onSettle, onReady, children, ...map }) {
  const fitFocus = () => (focus.length ? cameraFitting(focus, size, { margin, maxZoom: SPOT_ZOOM }) : WHOLE_WORLD);
  const [initialCamera] = useState(fitFocus);
  const [settled, setSettled] = useState(initialCamera);
  const base = useRef(null);
  const camera = useRef(initialCamera);
  const isLoaded = useRef(false);
  const isTaken = useRef(false);

  function moveTo(next) {
    camera.current = next;
    if (isLoaded.current) base.current.moveTo(next);
  }

  function handleLoad() {
    isLoaded.current = true;
    moveTo(camera.current);
  }

  function handleMove(next) {
    if (isLoaded.current) camera.current = next;
    onMove?.({ ...next, ...size });
  }

  const fitted = fitFocus();
  const refit = useEffectEvent(() => {
    if (!isTaken.current) moveTo(fitted);
    handleMove(camera.current);
    onReady?.();
  });
  useEffect(() => refit(), [fitted.lat, fitted.lng, fitted.zoom, size]);

  useImperativeHandle(ref, () => {
    const take = (next) => {
      isTaken.current = true;
      moveTo(next);
    };
    return {
      centre: () => ({ lat: camera.current.lat, lng: camera.current.lng }),
      centreOn: ({ lat, lng }, leastZoom = 0) => take({ lat, lng, zoom: Math.max(camera.current.zoom, leastZoom) }),
      zoomBy: (steps) => take({ ...camera.current, zoom: Math.min(MAX_ZOOM, camera.current.zoom + steps) }),
      show: (points, options) => take(cameraFitting(points, size, { margin, maxZoom: MAX_ZOOM, ...options })),
      showFocus() {
        isTaken.current = false;
        moveTo(fitted);
      },
    };
  });

  return (
    <BaseMap
      {...map}
      ref={base}
      size={size}
      initialCamera={initialCamera}
      onGesture={() => {
        isTaken.current = true;
        onGesture?.();
      }}
      onLoad={handleLoad}
      onMove={handleMove}
      onSettle={(next) => {
        handleMove(next);
        setSettled(next);
        onSettle?.({ lat: next.lat, lng: next.lng });
      }}
    >
      {children?.({ ...settled, ...size })}
    </BaseMap>
  );
}

/**
 * A map that fills its parent and keeps the `focus` points in sight, until the user or its ref moves it.
 * `children` is a function from the settled view to its markers.
 */
export default function FittedMap(props) {
  const [size, setSize] = useState(null);

  function measure({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // In a browser, a screen under another one measures zero.
    if (width && height && (width !== size?.width || height !== size?.height)) setSize({ width, height });
  }

  return (
    <View
      testID="map"
      className="flex-1 overflow-hidden bg-line"
      style={{ pointerEvents: props.interactive ? 'auto' : 'none' }}
      onLayout={measure}
    >
      {size && <Fitted {...props} size={size} />}
    </View>
  );
}
