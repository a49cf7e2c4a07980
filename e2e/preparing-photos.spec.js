// The server would turn and shrink a photo too, so these read the copy that the app keeps for upload.
import { join } from 'node:path';
import sharp from 'sharp';
import { button, shown } from './support/phone.js';
import { picture, SITE_CENTRE } from './support/site.js';
import { expect, test as base } from './support/test.js';
import { openCompletion, pickFromLibrary, ticketPage, ticketState } from './support/ticket-screens.js';

const fixture = (name) => join(import.meta.dirname, '../server/photos/fixtures', name);

const [RED, BLUE, WHITE] = ['4,0,0', '0,0,4', '4,4,4'];

const test = base.extend({
  ticket: async ({ site }, use) =>
    use(await site.move(site.contractor, await site.sendTicket({ title: 'Rut' }), 'start')),
  phone: async ({ site, ticket, phoneOf }, use) => {
    const phone = await phoneOf(site.contractor, { path: ticketPage(ticket), at: SITE_CENTRE });
    await openCompletion(phone);
    await use(phone);
  },
});

async function keptPhoto(phone, number) {
  const image = phone.getByRole('img', { name: `Photo ${number}`, exact: true });
  return Buffer.from(await image.evaluate(async ({ src }) => [...(await (await fetch(src)).bytes())]));
}

/** The colours a tenth of the way in from each corner, clockwise from top left, to the nearest of five levels. */
async function colours(photo) {
  const pixels = await sharp(photo).resize(10, 10, { fit: 'fill' }).raw().toBuffer();
  return [11, 18, 88, 81].map((at) =>
    [...pixels.subarray(at * 3, at * 3 + 3)].map((level) => Math.round(level / 64)).join(),
  );
}

test('photos are upright in all eight EXIF orientations, and small ones are not enlarged', async ({ phone }) => {
  const numbers = [1, 2, 3, 4, 5, 6, 7, 8];

  await pickFromLibrary(
    phone,
    numbers.map((number) => fixture(`orientation-${number}.jpg`)),
  );
  for (const number of numbers) {
    const photo = await keptPhoto(phone, number);
    const { width, height, orientation } = await sharp(photo).metadata();
    expect({ number, width, height, orientation }).toEqual({ number, width: 400, height: 300 });
    expect(await colours(photo), `orientation ${number}`).toEqual([RED, BLUE, BLUE, BLUE]);
  }

  await pickFromLibrary(phone, ['cmyk.jpg', 'progressive.jpg', 'alpha.png'].map(fixture));
  await expect(shown(phone, 'There was room for only 2 more photos.')).toBeVisible();
  await expect(button(phone, 'Library')).toBeHidden();
});

test('a large photo becomes a 2048 px JPEG at 0.7, transparency turns white, and a bad file says why', async ({
  phone,
}) => {
  const sideways = await sharp((await picture({ width: 4000, height: 3000 })).buffer)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await pickFromLibrary(phone, [
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
    { name: 'large.jpg', mimeType: 'image/jpeg', buffer: sideways },
    await picture({ color: 'transparent', format: 'png' }).then(async (png) => ({
      ...png,
      buffer: await sharp(png.buffer).ensureAlpha(0).toBuffer(),
    })),
  ]);
  await expect(shown(phone, '“notes.jpg” is damaged')).toBeVisible();

  const large = await keptPhoto(phone, 1);
  expect(await sharp(large).metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  // A JPEG's quality shows in its first quantisation table.
  const tableOf = (jpeg) => jpeg.subarray(jpeg.indexOf('ffdb', 0, 'hex') + 5).subarray(0, 64);
  expect(tableOf(large)).toEqual(tableOf(await sharp(sideways).jpeg({ quality: 70 }).toBuffer()));

  expect(await colours(await keptPhoto(phone, 2))).toEqual([WHITE, WHITE, WHITE, WHITE]);

  await pickFromLibrary(phone, fixture('truncated.jpg'));
  await expect(shown(phone, '“truncated.jpg” is cut off')).toBeVisible();
  await expect(button(phone, /^Remove photo/)).toHaveCount(2);
});

test('a library photo keeps its own time and place, or has none; a far, early one is pointed out', async ({
  site,
  ticket,
  phone,
}) => {
  const plain = await picture();
  const tagged = await sharp(plain.buffer)
    .withExif({
      IFD2: { DateTimeOriginal: '2020:05:01 08:15:00', OffsetTimeOriginal: '-05:00' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 30/1 9/1', GPSLongitudeRef: 'W', GPSLongitude: '98/1 21/1 0/1' },
    })
    .toBuffer();

  await button(phone, 'Take photo').tap();
  await expect(shown(phone, 'Camera is off')).toBeVisible();
  await pickFromLibrary(phone, [{ ...plain, buffer: tagged }, plain]);
  await expect(button(phone, 'Remove photo 2')).toBeEnabled();
  await button(phone, 'Submit').tap();
  await expect(ticketState(phone)).toHaveText('Completed');

  expect((await site.field.call('GET', `/tickets/${ticket.id}`)).photos).toMatchObject([
    { takenAt: '2020-05-01T13:15:00.000Z', lat: expect.closeTo(39.5025, 6), lng: expect.closeTo(-98.35, 6) },
    { takenAt: null, lat: null, lng: null },
  ]);
  await expect(shown(phone, '912 ft from the pin')).toBeVisible();
  await expect(shown(phone, 'Taken far from the pin, and before the ticket was sent')).toBeVisible();
  await expect(shown(phone, 'Place not recorded')).toBeVisible();
});
