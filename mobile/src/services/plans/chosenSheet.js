import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { LIMITS, MB } from '@domain/limits';
import { createSignal } from '../signal';

const TYPES = ['image/png', 'image/jpeg'];

const WRONG_KIND = 'A plan must be a PNG or JPG image. For a PDF, export the sheet as an image and choose that.';
const DAMAGED = 'This image cannot be read. Export the sheet again as PNG or JPG.';

/** The image on its way from Site Plans to Align Plan, as { uri, name, type, width, height }. A link cannot carry it. */
export const chosenSheet = createSignal(null);

function faultOf({ mimeType, fileSize, width, height }) {
  if (!TYPES.includes(mimeType)) return WRONG_KIND;
  if (fileSize > LIMITS.planBytes) {
    const sizes = `${Math.ceil(fileSize / MB)} MB, and the limit is ${LIMITS.planBytes / MB} MB`;
    return `This image is ${sizes}. Export it as a JPG or at a lower resolution.`;
  }
  return width > 0 && height > 0 ? null : DAMAGED;
}

/** Resolves to whether an image was chosen, or rejects with what to do about the one that was. */
export async function chooseSheet() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Has an iPhone hand over its HEIC photos as JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch((cause) => {
    throw new Error(WRONG_KIND, { cause });
  });
  if (!assets) return false;
  const [{ uri, fileName, mimeType, width, height }] = assets;
  const fault = faultOf(assets[0]);
  if (fault) throw new Error(fault);
  chosenSheet.set({ uri, name: fileName ?? 'Site plan', type: mimeType, width, height });
  return true;
}
