import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { PanResponder, Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { distanceBetween } from '@domain/geometry';
import { pixelOf, pointAt } from '@/utils/mercator';
import { ACCURACY_COLORS } from '../mapLook';
import SheetImage from '../SheetImage';
import { ViewContext } from './PlainMarker';

// A finger that moves less than this is tapping or holding.
const SLOP_PX = 8;

function AccuracyCircle({ circle, view }) {
  const { x, y } = pixelOf(circle, view);
  const metresPerPixel = distanceBetween(circle, pointAt({ x: x + 1, y }, view));
  const { fill, edge } = ACCURACY_COLORS;
  return (
    <Svg width={view.width} height={view.height}>
      <Circle cx={x} cy={y} r={circle.radius / metresPerPixel} fill={fill} stroke={edge} />
    </Svg>
  );
}

function usePanHandlers(current) {
  const latest = useRef();
  latest.current = current;
  const [handlers] = useState(() => {
    let grabbed;
    const cameraAfter = ({ dx, dy }) => ({
      ...pointAt({ x: grabbed.width / 2 - dx, y: grabbed.height / 2 - dy }, grabbed),
      zoom: grabbed.zoom,
    });
    const release = (event, drag) => latest.current.settle(cameraAfter(drag));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (event, { dx, dy }) => Math.hypot(dx, dy) > SLOP_PX,
      onPanResponderGrant() {
        grabbed = latest.current.view;
        latest.current.onGesture();
      },
      onPanResponderMove: (event, drag) => latest.current.move(cameraAfter(drag)),
      onPanResponderRelease: release,
      onPanResponderTerminate: release,
    }).panHandlers;
  });
  return handlers;
}

/** The plan and its pins on a plain ground, where there is no Google map. A drag pans it; only buttons zoom it. */
export default function PlainMap({ ref, initialCamera, size, overlay, circle, children, ...on }) {
  const [camera, setCamera] = useState(initialCamera);
  const view = { ...camera, ...size };

  function move(next) {
    setCamera(next);
    on.onMove(next);
  }

  function settle(next) {
    setCamera(next);
    on.onSettle(next);
  }

  useImperativeHandle(ref, () => ({ moveTo: settle }));
  const announce = useEffectEvent(on.onLoad);
  useEffect(() => announce(), []);
  const panHandlers = usePanHandlers({ view, move, settle, onGesture: on.onGesture });

  return (
    <View testID="plain-map" className="flex-1" {...panHandlers}>
      {overlay && <SheetImage label="Site plan" {...overlay} view={view} />}
      {circle && <AccuracyCircle circle={circle} view={view} />}
      <Pressable
        testID="ground"
        accessible={false}
        className="absolute inset-0"
        onLongPress={({ nativeEvent: { locationX: x, locationY: y } }) => on.onLongPress?.(pointAt({ x, y }, view))}
      />
      <ViewContext value={view}>{children}</ViewContext>
    </View>
  );
}
