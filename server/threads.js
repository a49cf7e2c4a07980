const ignore = () => {};

/**
 * A worker thread for the functions that the module at `file` exports, so that heavy work never delays an alert.
 * It starts on first use and ends after `idleMs`. A task that overruns `timeoutMs` or the heap ends the thread,
 * and the next task gets a new one.
 */
export function createThread(file, { idleMs, timeoutMs, heapMb }) {
  let pool;
  let queue = Promise.resolve();

  async function startPool() {
    const { Tinypool } = await import('tinypool');
    return new Tinypool({
      filename: file.href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: idleMs,
      // Waiting on Atomics would stop the thread's own timers.
      useAtomics: false,
      resourceLimits: { maxOldGenerationSizeMb: heapMb },
    });
  }

  async function runNow(name, input, transferList) {
    return (await (pool ??= startPool())).run(input, { name, transferList, signal: AbortSignal.timeout(timeoutMs) });
  }

  return {
    // Tasks wait here and not in the pool, so that waiting does not count against their time.
    run(name, input, transferList) {
      const result = queue.then(() => runNow(name, input, transferList));
      queue = result.then(ignore, ignore);
      return result;
    },
    isRunning: async () => Boolean((await pool)?.threads.length),
    close: async () => (await pool)?.destroy(),
  };
}
