import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { folderForTest } from '../testing/folder.js';
import { webRoutes } from './routes.js';

const BUNDLE = `js/index-${'0a'.repeat(16)}.js`;

const BUILD = {
  'index.html': 'the shell',
  'sw.js': 'the worker',
  [BUNDLE]: 'the bundle',
  [`${BUNDLE}.br`]: brotliCompressSync('the bundle'),
  '../secret.txt': 'not for the web',
};

async function serve(files) {
  const root = join(await folderForTest(), 'dist');
  if (files) await mkdir(join(root, 'js'), { recursive: true });
  for (const [name, contents] of Object.entries(files ?? {})) await writeFile(join(root, name), contents);
  const app = Fastify().register(webRoutes, { root });
  return (url, headers) => app.inject({ url, headers });
}

describe('the web app', () => {
  it("opens from / and from any screen's address, and is checked for changes each time", async () => {
    const get = await serve(BUILD);
    for (const url of ['/', '/app']) expect((await get(url)).headers.location).toBe('/app/');
    for (const [url, body] of [
      ['/app/', 'the shell'],
      ['/app/tickets/12', 'the shell'],
      ['/app/sw.js', 'the worker'],
    ]) {
      expect(await get(url)).toMatchObject({ statusCode: 200, body, headers: { 'cache-control': 'no-cache' } });
    }
  });

  it('has its hashed files sent precompressed and cached for good', async () => {
    const get = await serve(BUILD);
    const { headers, rawPayload } = await get(`/app/${BUNDLE}`, { 'accept-encoding': 'gzip, br' });
    expect(headers).toMatchObject({ 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') });
    expect(String(brotliDecompressSync(rawPayload))).toBe('the bundle');
    expect((await get(`/app/${BUNDLE}`)).body).toBe('the bundle');
  });

  it('gives nothing for a file that is missing or outside it', async () => {
    const get = await serve(BUILD);
    const missing = await get(`/app/${BUNDLE.replace('0a', '1b')}`);
    expect(missing).toMatchObject({ statusCode: 404, headers: { 'cache-control': 'no-cache' } });
    expect([403, 404]).toContain((await get('/app/..%2Fsecret.txt')).statusCode);
  });

  it('says how to build it where it is not built', async () => {
    const get = await serve(null);
    expect((await get('/app/')).body).toContain('npm start');
  });
});
