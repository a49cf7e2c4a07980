import { createContext, useContext } from 'react';
import { Pressable } from 'react-native';
import { pixelOf } from '@/utils/mercator';

/** The view of the PlainMap that a marker stands on. */
export const ViewContext = createContext(null);

export default function PlainMarker({ point, shape: { width, height, anchor }, label, layer, onPress, children }) {
  const { x, y } = pixelOf(point, useContext(ViewContext));
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      pointerEvents={onPress ? 'auto' : 'none'}
      className="absolute active:opacity-70"
      style={{ width, height, left: x - width * anchor.x, top: y - height * anchor.y, zIndex: layer }}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}
