// A backup is a gzipped tar: manifest.json, then records/TABLE/N.json, parents first, then files/KEY.
import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';

export const FORMAT = 'jobsite-backup';

export class BackupError extends Error {}

/** Calls `fill(add)`, where `add(name, contents)` resolves once there is room for more. */
export async function writeArchive(path, fill) {
  const pack = tar.pack();
  const add = (name, contents) =>
    new Promise((resolve, reject) => {
      pack.entry({ name }, contents, (error) => (error ? reject(error) : resolve())).on('error', reject);
    });
  // Most of the bytes are photos, which do not shrink. The checksum is what gzip is here for.
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  const written = pipeline(pack, gzip, createWriteStream(path, { mode: 0o600, flush: true }));
  const filled = fill(add).then(
    () => pack.finalize(),
    (error) => pack.destroy(error),
  );
  await written.finally(() => filled);
}

/** Yields { folder, name, bytes } for each entry. Damage may show only once the last has been read. */
export async function* readArchive(path) {
  const entries = tar.extract();
  const read = pipeline(createReadStream(path), createGunzip(), entries).catch((error) => error);
  try {
    for await (const entry of entries) {
      const [folder, name] = entry.header.name.split('/');
      yield { folder, name, bytes: await buffer(entry) };
    }
    const failure = await read;
    if (failure) throw failure;
  } catch (error) {
    if (error.syscall) throw error;
    throw new BackupError(`${path} is not a whole Jobsite backup (${error.message}). Nothing was changed.`);
  }
}
