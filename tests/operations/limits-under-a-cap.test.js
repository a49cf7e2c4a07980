import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { launchServer } from '../../e2e/support/server.js';
import { createCrew, PIN } from '../../server/testing/crew.js';
import { PHOTO, photoRequest, planRequest } from '../../server/testing/uploads.js';

const MB = 1024 * 1024;
const CAP = `--import=${pathToFileURL(join(import.meta.dirname, 'memory-cap.js'))}`;
const FORM = 'multipart/form-data; boundary=edge';
const FILE_PART = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' }, limitInputPixels: false });

/** A small JPEG whose header claims another size. */
function claiming(width, height, frame = 0xc0) {
  const bytes = Buffer.from(PHOTO);
  const at = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes[at + 1] = frame;
  bytes.writeUInt16BE(height, at + 5);
  bytes.writeUInt16BE(width, at + 7);
  return bytes;
}

describe('a server that may use 512 MB', () => {
  let server, crew, ticket;
  beforeAll(async () => {
    server = await launchServer({ DATA_DIR: ':memory:', MEMORY_CAP_MB: '512', NODE_OPTIONS: CAP });
    crew = await createCrew(server);
    ticket = await crew.ticket();
  });
  afterEach(async () => expect((await crew.field.read(ticket)).photos, server.output).toEqual([]));
  afterAll(() => server.stop());

  function post(path, headers) {
    const authorization = `Bearer ${crew.manager.token}`;
    const request = httpRequest(server.url + path, { method: 'POST', headers: { authorization, ...headers } });
    const answered = once(request, 'response').then(async ([reply]) => ({
      status: reply.statusCode,
      body: await json(reply),
    }));
    return { request: request.on('error', () => {}), answer: answered.finally(() => request.destroy()) };
  }

  it('refuses a 2 GB upload from its headers alone', async () => {
    const { request, answer } = post(`/tickets/${ticket.id}/photos`, {
      'content-type': FORM,
      'content-length': 2000 * MB,
    });
    request.flushHeaders();
    expect(await answer).toMatchObject({ status: 413, body: { message: expect.stringContaining('20 MB') } });
  });

  it.each([
    ['file', () => `${crew.path}/plans`, FORM, FILE_PART, 21],
    ['JSON body', () => `${crew.path}/tickets`, 'application/json', '{"title":"', 1.01],
  ])(
    'refuses a %s of unstated length as it passes the limit, without waiting for its end',
    async (_, path, type, opening, size) => {
      const { request, answer } = post(path(), { 'content-type': type });
      request.write(opening);
      request.write(Buffer.alloc(size * MB, 'a'));
      expect((await answer).status).toBe(413);
    },
  );

  it('refuses a form that ends early, or has too many parts', async () => {
    const field = '--edge\r\ncontent-disposition: form-data; name="a"\r\n\r\n1\r\n';
    for (const body of [
      `${FILE_PART}abc`,
      '',
      `${field.repeat(5000)}--edge--`,
      `${`${FILE_PART}a\r\n`.repeat(3)}--edge--`,
    ]) {
      const { request, answer } = post(`/tickets/${ticket.id}/photos`, { 'content-type': FORM });
      request.end(body);
      expect((await answer).status).toBe(400);
    }
  });

  it('refuses JSON nested 200,000 deep', async () => {
    const { request, answer } = post(`${crew.path}/tickets`, { 'content-type': 'application/json' });
    request.end(`${JSON.stringify(PIN).slice(0, -1)},"x":${'['.repeat(200_000)}${']'.repeat(200_000)}}`);
    expect(await answer).toMatchObject({ status: 400, body: { message: expect.stringContaining('nested') } });
  });

  it.each([
    ['3,600 megapixels', claiming(60_000, 60_000)],
    ['one endless side', claiming(65_000, 100)],
    ['100 progressive megapixels', claiming(10_000, 10_000, 0xc2)],
  ])('refuses an image of %s before decoding it', async (_, bytes) => {
    for (const request of [photoRequest(ticket, { bytes }), planRequest(crew, { bytes })]) {
      expect(await crew.manager.send(...request)).toMatchObject({
        status: 413,
        body: { message: expect.stringContaining('megapixels') },
      });
    }
  });

  it('takes a 36 × 48 inch sheet at 300 dpi, and a 108 megapixel photo', async () => {
    const sheet = await blank(14_400, 10_800).png({ compressionLevel: 1 }).toBuffer();
    expect(await crew.manager.call(...planRequest(crew, { bytes: sheet }))).toMatchObject({
      width: 4096,
      height: 3072,
    });
    const bytes = await blank(12_000, 9000).jpeg({ optimiseCoding: false }).toBuffer();
    expect(await crew.field.call(...photoRequest(await crew.ticket(), { bytes }))).toMatchObject({ width: 2048 });
  });
});
