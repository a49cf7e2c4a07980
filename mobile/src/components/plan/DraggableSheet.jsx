import { Image } from 'expo-image';
import { useRef } from 'react';
import { View } from 'react-native';
import { cornersOf, pixelOf, worldSize } from '@/utils/mercator';
import { dragSheet } from './sheetGeometry';
import SheetHandle from './SheetHandle';

// The image is laid out once and then scaled, since a view the size of a zoomed sheet would exhaust a phone's memory.
const DRAWN_EDGE = 1024;

// The middle comes first, under the corners of a sheet that is drawn small.
const HANDLES = [
  { label: 'Move the sheet', east: 0, south: 0 },
  { label: 'Drag the north-west corner', text: 'NW', east: -1, south: -1 },
  { label: 'Drag the south-east corner', text: 'SE', east: 1, south: 1 },
  { label: 'Drag the south-west corner', text: 'SW', east: -1, south: 1 },
  { label: 'Drag the north-east corner', text: 'NE', east: 1, south: -1 },
];

/** The sheet as an ordinary view over the map, because Android's map cannot fade an overlay. */
export default function DraggableSheet({ uri, aspect, opacity, bounds, view, keepShape, onChange }) {
  const grabbed = useRef(bounds);
  const [southWest, northEast] = cornersOf(bounds).map((corner) => pixelOf(corner, view));
  const [width, height] = [northEast.x - southWest.x, southWest.y - northEast.y];
  const centre = { x: southWest.x + width / 2, y: northEast.y + height / 2 };
  const drawn = { width: DRAWN_EDGE * Math.min(1, aspect), height: DRAWN_EDGE / Math.max(1, aspect) };

  function drag(handle, { x, y }) {
    const shift = { x: x / worldSize(view), y: y / worldSize(view) };
    onChange(dragSheet(grabbed.current, handle, shift, { keepShape }));
  }

  return (
    <>
      <View
        style={{
          ...drawn,
          opacity,
          position: 'absolute',
          pointerEvents: 'none',
          left: centre.x - drawn.width / 2,
          top: centre.y - drawn.height / 2,
          transform: [{ scaleX: width / drawn.width }, { scaleY: height / drawn.height }],
        }}
      >
        {Boolean(uri) && <Image source={{ uri }} accessibilityLabel="The sheet" contentFit="fill" style={drawn} />}
      </View>
      {HANDLES.map((handle) => (
        <SheetHandle
          key={handle.label}
          label={handle.label}
          text={handle.text}
          x={centre.x + (handle.east * width) / 2}
          y={centre.y + (handle.south * height) / 2}
          onGrab={() => void (grabbed.current = bounds)}
          onDrag={(shift) => drag(handle, shift)}
        />
      ))}
    </>
  );
}
