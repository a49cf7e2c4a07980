/** The EXIF tags of a picked photo. */
export const readExifTags = async (asset) => asset.exif ?? {};
