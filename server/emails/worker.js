// Runs in a worker thread.
import { readEml } from './eml/read-eml.js';
import { UnreadableEmail } from './eml/unreadable.js';
import { prepareEmail } from './prepare.js';

/** Gives `{ email }` or `{ refusal }`, since an error loses its class between threads. */
export async function readFile(bytes) {
  try {
    return { email: prepareEmail(await readEml(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength))) };
  } catch (error) {
    if (!(error instanceof UnreadableEmail)) throw error;
    return { refusal: { message: error.message, isWrongKind: error.isWrongKind } };
  }
}
