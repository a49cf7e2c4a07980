import { expect, it, onTestFinished, vi } from 'vitest';
import { eventually } from './testing/person.js';
import { createThread } from './threads.js';

function threadWith(limits) {
  const file = new URL('testing/thread-tasks.js', import.meta.url);
  const thread = createThread(file, { idleMs: 60_000, timeoutMs: 30_000, heapMb: 64, ...limits });
  onTestFinished(thread.close);
  return thread;
}

/** Gives each task's deadline as it is set: { ms, pass() }. None passes by itself. */
function deadlinesByHand() {
  const deadlines = [];
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockImplementation((ms) => {
    const controller = new AbortController();
    deadlines.push({ ms, pass: () => controller.abort() });
    return controller.signal;
  });
  onTestFinished(() => timeout.mockRestore());
  return deadlines;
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
  const [thread, deadlines] = [threadWith({ timeoutMs: 3000 }), deadlinesByHand()];
  await thread.run('next');
  const [stuck, waiting] = [thread.run('spin'), thread.run('next')];
  await eventually(() => expect(deadlines).toMatchObject([{ ms: 3000 }, { ms: 3000 }]));
  deadlines[1].pass();
  await expect(stuck).rejects.toMatchObject({ name: 'AbortError' });
  expect(await waiting).toBe(1);
});

it('is not ended later by the deadline of a task that has finished', async () => {
  const [thread, deadlines] = [threadWith(), deadlinesByHand()];
  await thread.run('next');
  deadlines[0].pass();
  expect(await thread.run('next')).toBe(2);
});
