import { expect, test } from 'vitest';
import { readSettings, SettingsError } from './settings.js';
import { startServer } from './start.js';
import { reservePort } from './testing/ports.js';
import { serverForTest } from './testing/server.js';

test.each([
  ['serve', 'PORT', '80a'],
  ['serve', 'PORT', '70000'],
  ['serve', 'HOST', 'not a host'],
  ['local', 'HOST', '0.0.0.0'],
  ['serve', 'PUBLIC_URL', 'jobs.builder.example'],
  ['serve', 'PUBLIC_URL', 'https://builder.example/jobs'],
  ['serve', 'DATABASE_URL', 'mysql://root:secret@db.example/jobsite'],
  ['serve', 'SMTP_URL', 'https://user:secret@mail.example'],
  ['serve', 'MAIL_FROM', 'The Site Office'],
  ['serve', 'SIGN_UP_DOMAINS', '@paving.example'],
  ['serve', 'TRUST_PROXY', 'true'],
  ['serve', 'RATE_LIMITS', 'off'],
  ['local', 'RATE_LIMITS', 'never'],
])('under %s, %s=%s stops the start by name, without repeating a password', (mode, name, value) => {
  const read = () => readSettings(mode, { [name]: value });
  expect(read).toThrow(SettingsError);
  expect(read).toThrow(new RegExp(`^${name}(?!.*secret)`));
});

test('the stand-in keeps to loopback and to a data folder of its own; an empty variable is unset', () => {
  const [local, serve] = [readSettings('local', { PORT: '' }), readSettings('serve', {})];
  expect(local).toMatchObject({ host: '127.0.0.1', port: 3000, rateLimits: true, trustProxy: false });
  expect(local.dataDir).not.toBe(serve.dataDir);
});

test('a taken port, an unusable folder and an unreachable database are named too', async () => {
  const start = (env) => startServer(readSettings('local', { PORT: '0', DATA_DIR: ':memory:', ...env }));
  await expect(start({ PORT: new URL((await serverForTest()).url).port })).rejects.toThrow(/^PORT.*EADDRINUSE/);
  await expect(start({ DATA_DIR: import.meta.filename })).rejects.toThrow(/^DATA_DIR/);
  await expect(start({ DATABASE_URL: `postgres://jobsite@127.0.0.1:${await reservePort()}/jobsite` })).rejects.toThrow(
    /^DATABASE_URL/,
  );
});
