import { LIMITS } from '@domain/limits';

const SIZE = { width: LIMITS.photoEdgePixels, height: LIMITS.photoEdgePixels * 0.75 };

function raise({ target: video }) {
  const track = video.srcObject?.getVideoTracks()[0];
  // A camera that refuses still works at the size that it has.
  track?.applyConstraints(SIZE).catch(() => {});
}

/** A ref for the view round the camera. expo-camera asks a browser for no size, and gets 640 x 480. */
export const raiseResolution = (frame) => frame?.addEventListener('loadstart', raise, { capture: true });
