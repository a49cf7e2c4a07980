import { File } from 'expo-file-system';

export const readBytes = (asset) => new File(asset.uri).bytes();

export const readExifTags = async (asset) => asset.exif ?? {};
