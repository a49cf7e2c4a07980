import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { refuse } from '../http/refusals.js';

const MEGA = 1_000_000;
const LONGEST_SIDE = 30_000;

// Other images are read a strip at a time; these have to be held in memory whole.
const INTERLACED_MEGAPIXELS = 50;

const ADVICE = {
  pdf: 'Export the page as a PNG or JPG, and add that.',
  heic: 'Save it as a JPG. On an iPhone, Settings > Camera > Formats > Most Compatible does so for new photos.',
};

// No image is read twice, so a cache would only hold memory.
sharp.cache(false);

// Half of Node's four worker threads, which leaves the rest to read and write files.
export const inTurn = pLimit(2);

export const THUMBNAIL_EDGE = 480;

export const fit = (image, edge) => image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

async function requirePngOrJpeg(bytes, thing) {
  const { ext } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (['jpg', 'png', 'apng'].includes(ext)) return;
  const found = ext ? `This file is in ${ext.toUpperCase()} format` : 'This file is not an image';
  throw refuse.wrongKind(`${found}, and a ${thing} must be a PNG or JPG. ${ADVICE[ext] ?? 'Choose or save one.'}`);
}

function requireFewEnoughPixels({ width, height, isProgressive }, { thing, megapixels }) {
  const most = isProgressive ? Math.min(megapixels, INTERLACED_MEGAPIXELS) : megapixels;
  if (width * height <= most * MEGA && Math.max(width, height) <= LONGEST_SIDE) return;
  const kind = isProgressive ? `An interlaced or progressive ${thing}` : `A ${thing}`;
  const limit = `${most} megapixels, and ${LONGEST_SIDE.toLocaleString('en-US')} pixels on a side`;
  throw refuse.tooLarge(`This image is ${width} × ${height} pixels. ${kind} can have ${limit}. Save it smaller.`);
}

/**
 * Checks a user's file against `rules` ({ thing, megapixels }), and gives what `convert(fitted, metadata)` makes of it.
 * `fitted(edge)` is the image upright, on white, and at most `edge` pixels long; writing it out decodes the whole file.
 */
export async function convertImage(bytes, rules, convert) {
  await requirePngOrJpeg(bytes, rules.thing);
  const damaged = () => {
    throw refuse.badField('file', `This ${rules.thing} is cut off or damaged. Choose it again, or choose another.`);
  };
  // Cameras write small flaws that only warn. The pixel limit is checked here, to name it in the refusal.
  const open = () => sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const metadata = await open().metadata().catch(damaged);
  requireFewEnoughPixels(metadata, rules);
  const fitted = (edge) => fit(open().flatten({ background: 'white' }), edge);
  return inTurn(() => convert(fitted, metadata)).catch(damaged);
}
