import { expect, it, onTestFinished } from 'vitest';
import { eventually } from './testing/person.js';
import { createThread } from './threads.js';

function threadWith(limits) {
  const file = new URL('testing/thread-tasks.js', import.meta.url);
  const thread = createThread(file, { idleMs: 60_000, timeoutMs: 30_000, heapMb: 64, ...limits });
  onTestFinished(thread.close);
  return thread;
}

it('starts on first use and keeps its state between tasks', async () => {
  const thread = threadWith();
  expect(await thread.isRunning()).toBe(false);
  expect(await Promise.all([thread.run('next'), thread.run('next')])).toEqual([1, 2]);
});

it('ends when idle, and starts anew', async () => {
  const thread = threadWith({ idleMs: 20 });
  await thread.run('next');
  await eventually(async () => expect(await thread.isRunning()).toBe(false));
  expect(await thread.run('next')).toBe(1);
});

it('gives up a task that overruns, and still runs the one that waited behind it', async () => {
  const thread = threadWith({ timeoutMs: 3000 });
  const [stuck, waiting] = [thread.run('spin'), thread.run('next')];
  await expect(stuck).rejects.toMatchObject({ name: 'AbortError' });
  expect(await waiting).toBe(1);
});

it('is not ended later by the deadline of a task that has finished', async () => {
  const thread = threadWith({ timeoutMs: 3000 });
  await thread.run('next');
  await new Promise((resolve) => setTimeout(resolve, 3100));
  expect(await thread.run('next')).toBe(2);
});
