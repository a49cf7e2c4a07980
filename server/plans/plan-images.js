import sharp from 'sharp';
import { convertImage, fit, inTurn, THUMBNAIL_EDGE } from '../files/images.js';

// A 36 × 48 inch sheet at 300 dpi has 156.
const RULES = { thing: 'plan', megapixels: 180 };

// Phones' maps freeze on larger overlays.
const LONGEST_EDGE = 4096;

// A palette keeps thin lines free of JPEG's halos, at under half the size of a full-colour PNG.
const PNG = { palette: true, effort: 1, dither: 0 };

/** Gives { image, thumbnail, width, height }; both are upright, opaque PNGs. */
export const preparePlan = (bytes) =>
  convertImage(bytes, RULES, async (fitted) => {
    const { data, info } = await fitted(LONGEST_EDGE).png(PNG).toBuffer({ resolveWithObject: true });
    const thumbnail = await fit(sharp(data), THUMBNAIL_EDGE).png(PNG).toBuffer();
    return { image: data, thumbnail, width: info.width, height: info.height };
  });

/** Android's map ignores an overlay's opacity, so it has to be in the image. */
export const bakeOverlay = (image, opacity) => inTurn(() => sharp(image).ensureAlpha(opacity).png(PNG).toBuffer());
