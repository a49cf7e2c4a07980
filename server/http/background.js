/** Runs `task` while the server is up, waiting `pauseMs` between runs. Closing waits for a run that has begun. */
export function repeatWhileRunning(app, pauseMs, task) {
  const closing = new AbortController();
  let timer;
  let running;

  async function run() {
    await task(closing.signal).catch((error) => app.log.error(error));
    if (!closing.signal.aborted) schedule();
  }

  function schedule() {
    timer = setTimeout(() => (running = run()), pauseMs).unref();
  }

  app.addHook('onListen', async () => schedule());
  app.addHook('onClose', async () => {
    closing.abort();
    clearTimeout(timer);
    await running;
  });
}
