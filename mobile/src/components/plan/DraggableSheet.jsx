import { useRef } from 'react';
import SheetImage from '@/components/map/SheetImage';
import { cornersOf, pixelOf, worldSize } from '@/utils/mercator';
import { dragSheet } from './sheetGeometry';
import SheetHandle from './SheetHandle';

// The middle comes first, under the corners of a sheet that is drawn small.
const HANDLES = [
  { label: 'Move the sheet', east: 0, south: 0 },
  { label: 'Drag the north-west corner', text: 'NW', east: -1, south: -1 },
  { label: 'Drag the south-east corner', text: 'SE', east: 1, south: 1 },
  { label: 'Drag the south-west corner', text: 'SW', east: -1, south: 1 },
  { label: 'Drag the north-east corner', text: 'NE', east: 1, south: -1 },
];

/** The sheet as an ordinary view over the map, because Android's map cannot fade an overlay. */
export default function DraggableSheet({ uri, opacity, bounds, view, keepShape, onChange }) {
  const grabbed = useRef(bounds);
  const [southWest, northEast] = cornersOf(bounds).map((corner) => pixelOf(corner, view));
  const [width, height] = [northEast.x - southWest.x, southWest.y - northEast.y];
  const centre = { x: southWest.x + width / 2, y: northEast.y + height / 2 };

  function drag(handle, { x, y }) {
    const shift = { x: x / worldSize(view), y: y / worldSize(view) };
    onChange(dragSheet(grabbed.current, handle, shift, { keepShape }));
  }

  return (
    <>
      {Boolean(uri) && <SheetImage label="The sheet" {...{ uri, bounds, view, opacity }} />}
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
