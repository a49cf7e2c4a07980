import { ImageManipulator } from 'expo-image-manipulator';
import { shrinkPhoto } from './shrinkPhoto';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** The manipulator as a phone has it: no `extent`, and native objects that must be released. */
function loadsAs(size) {
  const phone = { saved: null, held: 1 };
  const release = () => (phone.held -= 1);
  ImageManipulator.manipulate.mockReturnValue({
    release,
    resize: (next) => (size = next),
    async renderAsync() {
      if (!size) throw new Error('Could not load the image');
      const rendered = size;
      phone.held += 1;
      const saveAsync = async (options) => {
        phone.saved = { ...rendered, ...options };
        return { uri: 'file:///cache/small' };
      };
      return { ...rendered, release, saveAsync };
    },
  });
  return phone;
}

it.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [2049, 2049, 2048, 2048],
  [2048, 1000, 2048, 1000],
  [400, 300, 400, 300],
  [16000, 3, 2048, 1],
])('saves %i x %i as a %i x %i JPEG at 0.7', async (fromWidth, fromHeight, width, height) => {
  const phone = loadsAs({ width: fromWidth, height: fromHeight });
  expect(await shrinkPhoto({ uri: 'file:///big.heic', mimeType: 'image/heic' })).toBe('file:///cache/small');
  expect(phone).toEqual({ saved: { width, height, format: 'jpeg', compress: 0.7 }, held: 0 });
});

it('keeps a PNG a PNG, so that its transparent parts do not turn black', async () => {
  const phone = loadsAs({ width: 4096, height: 2048 });
  await shrinkPhoto({ uri: 'file:///markup.png', mimeType: 'image/png' });
  expect(phone.saved).toMatchObject({ width: 2048, height: 1024, format: 'png' });
});

it('frees its memory when the file cannot be read', async () => {
  const phone = loadsAs(null);
  await expect(shrinkPhoto({ uri: 'file:///broken.jpg' })).rejects.toThrow('Could not load');
  expect(phone.held).toBe(0);
});
