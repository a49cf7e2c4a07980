import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { button } from './support/phone.js';
import { expect, test } from './support/test.js';
import { openCompletion, pickFromLibrary, ticketPage, ticketState } from './support/ticket-screens.js';

const EDGE = 1200;

test('an upload shows its progress, holds Complete back, and outlives the server and the app', async ({
  server,
  site,
  phoneOf,
}) => {
  const ticket = await site.move(site.contractor, await site.sendTicket({ title: 'Inlet is clogged' }), 'start');
  const stored = () => site.field.call('GET', `/tickets/${ticket.id}`);
  const phone = await phoneOf(site.contractor, { path: ticketPage(ticket) });
  const network = await phone.context().newCDPSession(phone);
  const limitUploads = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });

  // Noise does not compress, so this takes about half a minute at the limit.
  const noise = sharp(randomBytes(EDGE * EDGE * 3), { raw: { width: EDGE, height: EDGE, channels: 3 } });
  await openCompletion(phone);
  await pickFromLibrary(phone, { name: 'noise.jpg', mimeType: 'image/jpeg', buffer: await noise.jpeg().toBuffer() });
  await network.send('Network.enable');
  await limitUploads(25_000);
  await button(phone, 'Submit').tap();

  await expect(button(phone, 'After photo 1')).toHaveText(/Sending [1-9]\d?%/);
  expect(await stored()).toMatchObject({ status: 'in_progress', photos: [] });

  await server.restart();
  await limitUploads(-1);
  await phone.reload();
  await expect(ticketState(phone)).toHaveText('Completed');
  expect(await stored()).toMatchObject({ status: 'completed', photos: [{ width: EDGE, height: EDGE }] });
});
