import { LIMITS } from '../../domain/limits.js';
import { convertImage, THUMBNAIL_EDGE } from '../files/images.js';

const RULES = { thing: 'photo', megapixels: 110 };
const JPEG = { quality: LIMITS.photoQuality * 100 };

/** As the app sends it. Compressing that a second time would only lose detail. */
const isReady = ({ format, space, orientation = 1, width, height }, bytes) =>
  format === 'jpeg' &&
  space === 'srgb' &&
  orientation === 1 &&
  Math.max(width, height) <= LIMITS.photoEdgePixels &&
  bytes.length <= LIMITS.photoEdgePixels ** 2;

/** Gives { image, thumbnail, width, height }; both are upright JPEGs. */
export const preparePhoto = (bytes) =>
  convertImage(bytes, RULES, async (fitted, metadata) => {
    const { data: image, info } = isReady(metadata, bytes)
      ? { data: bytes, info: metadata }
      : await fitted(LIMITS.photoEdgePixels).jpeg(JPEG).toBuffer({ resolveWithObject: true });
    const thumbnail = await fitted(THUMBNAIL_EDGE).jpeg(JPEG).toBuffer();
    return { image, thumbnail, width: info.width, height: info.height };
  });
