import { LIMITS } from '@domain/limits';

const SIZE = { width: LIMITS.photoEdgePixels, height: LIMITS.photoEdgePixels * 0.75 };

/** expo-camera asks a browser for no size and gets 640 x 480. `frame` holds its video. Returns the way to stop. */
export function raiseResolution(frame) {
  const raise = ({ target }) =>
    target.srcObject
      .getVideoTracks()[0]
      .applyConstraints(SIZE)
      .catch(() => {});
  frame.addEventListener('loadstart', raise, { capture: true });
  return () => frame.removeEventListener('loadstart', raise, { capture: true });
}
