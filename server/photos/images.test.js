import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { useServer } from '../testing/server.js';
import { fixture, PHOTO, photoRequest, planRequest, storedFiles } from '../testing/uploads.js';

const server = useServer();
let crew;
beforeAll(async () => {
  crew = await createCrew(server);
});

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'grey' } });

/** The colour near each corner, clockwise from top left, as a reader that ignores EXIF sees it. */
async function look(url) {
  const image = sharp(await crew.field.call('GET', url));
  const { width, height, space, orientation = 1 } = await image.metadata();
  const pixels = await image.resize(8, 8, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const corners = [0, 7, 63, 56].map((index) => {
    const [red, green, blue] = pixels.subarray(index * 3);
    return green > 240 ? 'white' : red > 2 * blue ? 'red' : blue > 2 * red ? 'blue' : 'other';
  });
  return { width, height, space, orientation, corners };
}

const UPRIGHT = { width: 400, height: 300, space: 'srgb', orientation: 1, corners: ['red', 'blue', 'blue', 'blue'] };
const ENCODINGS = [1, 2, 3, 4, 5, 6, 7, 8]
  .map((turn) => `orientation-${turn}.jpg`)
  .concat('cmyk.jpg', 'progressive.jpg');

describe('an uploaded image', () => {
  it.each([
    ...ENCODINGS.map((name) => [name, UPRIGHT]),
    ['alpha.png', { ...UPRIGHT, corners: ['red', 'blue', 'white', 'blue'] }],
  ])('is upright and in its colours, as a photo, a thumbnail and a plan: %s', async (name, expected) => {
    const photo = await crew.field.call(...photoRequest(await crew.ticket(), { bytes: fixture(name) }));
    const plan = await crew.manager.call(...planRequest(crew, { bytes: fixture(name) }));
    for (const url of [photo.url, photo.thumbnailUrl, plan.imageUrl]) expect(await look(url)).toEqual(expected);
    expect([photo, plan]).toMatchObject([1, 2].map(() => ({ width: 400, height: 300 })));
  });

  it('is kept byte for byte when it is as the app sends it', async () => {
    const photo = await crew.field.call(...photoRequest(await crew.ticket()));
    expect(await crew.contractor.call('GET', photo.url)).toEqual(PHOTO);
  });

  it('is brought down to 2048 px, with a 480 px thumbnail', async () => {
    const bytes = await blank(3000, 4000).jpeg().toBuffer();
    const photo = await crew.field.call(...photoRequest(await crew.ticket(), { bytes }));
    expect(await look(photo.url)).toMatchObject({ width: 1536, height: 2048 });
    expect(await look(photo.thumbnailUrl)).toMatchObject({ width: 360, height: 480 });
  });
});

describe('a file that is no whole image', () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(64, '\0'));

  it.each([
    ['a cut-off JPEG', fixture('truncated.jpg'), 400, /cut off or damaged/],
    ['a cut-off PNG', fixture('alpha.png').subarray(0, 600), 400, /cut off or damaged/],
    ['an empty file', Buffer.alloc(0), 400, /missing or empty/],
    ['no file', null, 400, /missing or empty/],
    ['a PDF', Buffer.from('%PDF-1.7\n%%EOF\n'), 415, /PDF.*Export the page as a PNG or JPG/],
    ['a HEIC photo', heic, 415, /HEIC.*Save it as a JPG/],
    [
      'an SVG',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      /must be a PNG or JPG/,
    ],
    ['text', Buffer.from('Lot 14'), 415, /not an image/],
    ['one byte over 20 MB', Buffer.concat([PHOTO], 20 * 1024 * 1024 + 1), 413, /at most 20 MB/],
  ])('is refused with the cause, and nothing is kept: %s', async (_, bytes, status, message) => {
    const [ticket, before] = [await crew.ticket(), await storedFiles(server.settings.dataDir)];
    for (const request of [photoRequest(ticket, { bytes }), planRequest(crew, { bytes })]) {
      expect(await crew.manager.send(...request)).toMatchObject({
        status,
        body: { message: expect.stringMatching(message) },
      });
    }
    expect((await crew.field.read(ticket)).photos).toEqual([]);
    expect(await storedFiles(server.settings.dataDir)).toEqual(before);
  });

  it('is refused wherever it was cut', async () => {
    const ticket = await crew.ticket();
    const names = fc.constantFrom('orientation-1.jpg', 'orientation-6.jpg', 'progressive.jpg', 'cmyk.jpg', 'alpha.png');
    const property = fc.asyncProperty(names, fc.integer({ min: 1, max: 97 }), async (name, percent) => {
      const bytes = fixture(name).subarray(0, (fixture(name).length * percent) / 100);
      expect([400, 415]).toContain((await crew.field.send(...photoRequest(ticket, { bytes }))).status);
    });
    await fc.assert(property, { seed: 4, numRuns: 80 });
  });
});
