import { parse } from 'exifr/dist/lite.umd.js';

export const readBytes = async (asset) => new Uint8Array(await asset.file.arrayBuffer());

/** The web picker gives no EXIF. exifr rejects formats that it does not know, such as PNG. */
export const readExifTags = async (asset) => (await parse(asset.file, { reviveValues: false }).catch(() => null)) ?? {};
