const [MARKER, START_OF_IMAGE, START_OF_SCAN, END_OF_IMAGE] = [0xff, 0xd8, 0xda, 0xd9];

/** Decoders draw what there is of such a file without complaint, and resizing would then pass it off as whole. */
export function isCutOffJpeg(bytes) {
  if (bytes[0] !== MARKER || bytes[1] !== START_OF_IMAGE) return false;
  // The headers are stepped over because the EXIF thumbnail in them has an end marker of its own.
  let at = 2;
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === MARKER ? 1 : 2 + bytes[at + 2] * 256 + bytes[at + 3];
  }
  // The marker need not be last: a motion photo's video comes after it.
  for (at = bytes.indexOf(MARKER, at); at !== -1; at = bytes.indexOf(MARKER, at + 1)) {
    if (bytes[at + 1] === END_OF_IMAGE) return false;
  }
  return true;
}
