import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { describeItems } from '@/services/outbox/describeItems';
import { previewList } from '@/services/outbox/preview';
import { openStore } from '@/services/outbox/store';
import { databases } from '../../mobile/testing/expo-sqlite.js';
import { openTestOutbox } from './testing/lone-outbox.js';

vi.mock('expo-sqlite', () => import('../../mobile/testing/expo-sqlite.js'));

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'jobsite-outbox-'));
  databases.pathOf = (name) => join(folder, name);
});
afterEach(() => {
  databases.opened.forEach((db) => db.close());
  rmSync(folder, { recursive: true });
});

const readAgain = async (userId = 'me') => (await openStore(userId)).update((items) => items);

const runOnFile = (sql) => new Database(databases.pathOf('outbox-me.db')).exec(sql).close();

test('items keep their order and their text through changes, removals and a restart', async () => {
  const store = await openStore('me');
  const text = `'); DROP TABLE items; -- "ñ" 🚧 \u0000`;
  await store.update(() => [{ id: 'c' }, { id: 'a' }, { id: 'b' }]);
  await store.update(([c, a]) => [{ ...c, text }, a]);
  await store.update((items) => [...items, { id: '0' }]);
  expect(await readAgain()).toEqual([{ id: 'c', text }, { id: 'a' }, { id: '0' }]);
  expect(await readAgain('someone-else')).toEqual([]);
});

test('an action that fills the disk half way stores nothing, and the next one works', async () => {
  const store = await openStore('me');
  await store.update(() => [{ id: 'first' }]);
  databases.opened.get('outbox-me.db').pragma('max_page_count = 8');
  const action = [{ id: 'ticket' }, { id: 'photo', text: 'x'.repeat(100_000) }];
  await expect(store.update((items) => [...items, ...action])).rejects.toThrow();
  await store.update((items) => [...items, { id: 'next' }]);
  expect(await readAgain()).toEqual([{ id: 'first' }, { id: 'next' }]);
});

test("a newer release's queue is left untouched", async () => {
  runOnFile('PRAGMA user_version = 99');
  await expect(openStore('me')).rejects.toThrow('Update the app');
  expect(databases.opened.get('outbox-me.db').pragma('user_version', { simple: true })).toBe(99);
});

test('the queue of release 1.0 opens, shows and sends', async () => {
  runOnFile(readFileSync(join(import.meta.dirname, 'fixtures/outbox-1.0.sql'), 'utf8'));
  const items = await readAgain();
  const unsent = items.filter(({ reply }) => !reply);
  expect(describeItems(unsent, {}).map(({ op, state }) => `${op} ${state}`)).toEqual([
    ...['move refused', 'photo waiting', 'move blocked'],
    ...['create waiting', 'photo waiting', 'edit waiting', 'move waiting'],
  ]);
  expect(previewList([], unsent, 'me')).toMatchObject([{ title: 'Silt fence down', status: 'sent', number: null }]);

  vi.useFakeTimers();
  const box = await openTestOutbox({ disk: { items } });
  expect(box.absorbed).toMatchObject([{ op: 'comment' }]);
  await box.outbox.retry(box.idOf('start'));
  const versions = [];
  for (const name of ['create', 'proof', 'issue', 'start', 'complete', 'edit', 'send'])
    versions.push(await box.answer(name));
  vi.useRealTimers();
  expect([versions.filter(Number.isInteger), box.disk.items]).toEqual([[0, 4, 5, 1, 2], []]);
});
