import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LIMITS } from '@domain/limits';

const MAY_BE_TRANSPARENT = /png|webp|gif/;

function fittedSize({ width, height }) {
  const scale = Math.min(1, LIMITS.photoEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** An upright copy of the image, no larger than the limit and never enlarged. Resolves to its temporary uri. */
export async function shrinkPhoto({ uri, mimeType = '' }) {
  const editor = ImageManipulator.manipulate(uri);
  const held = [editor];
  const render = async () => {
    const image = await editor.renderAsync();
    held.push(image);
    return image;
  };

  try {
    // Loading applies the EXIF orientation, so only the loaded image knows which edge is the long one.
    const upright = await render();
    const size = fittedSize(upright);
    if (size.width !== upright.width || size.height !== upright.height) editor.resize(size);

    // JPEG turns transparency black. Only the web can paint white behind it; a phone leaves that to the server.
    const canPaintBehind = Boolean(editor.extent);
    if (canPaintBehind) editor.extent({ ...size, backgroundColor: 'white' });
    const format = !canPaintBehind && MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;

    const saved = await (await render()).saveAsync({ format, compress: LIMITS.photoQuality });
    return saved.uri;
  } finally {
    // A full-size bitmap holds about 50 MB, too much to leave to the garbage collector.
    held.forEach((shared) => shared.release());
  }
}
