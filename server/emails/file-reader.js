import { MINUTE } from '../database/times.js';
import { refuse } from '../http/refusals.js';
import { createThread } from '../threads.js';

const OVERRUN = 'This email takes too long or too much memory to read. Paste its text instead.';

const isOverrun = (error) => error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';

export function createFileReader() {
  const thread = createThread(new URL('worker.js', import.meta.url), {
    idleMs: MINUTE,
    timeoutMs: 20_000,
    heapMb: 768,
  });

  async function read(bytes) {
    // A large file has its memory to itself, and is handed over without a copy.
    const handedOver = bytes.length > Buffer.poolSize && bytes.length === bytes.buffer.byteLength ? [bytes.buffer] : [];
    const { email, refusal } = await thread.run('readFile', bytes, handedOver).catch((error) => {
      throw isOverrun(error) ? refuse.tooLarge(OVERRUN) : error;
    });
    if (!refusal) return email;
    throw refusal.isWrongKind ? refuse.wrongKind(refusal.message) : refuse.badField('file', refusal.message);
  }

  return { read, close: thread.close };
}
