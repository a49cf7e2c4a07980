// The part of expo-file-system's API that the app uses, in memory. It refuses what the phone's would.
export const disk = { files: new Map(), folders: new Set() };

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get name() {
    return this.uri.split('/').pop();
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.files.get(this.uri);
  }

  write(bytes) {
    const folder = parentOf(this.uri);
    if (!disk.folders.has(folder) && !Object.values(Paths).includes(folder)) throw new Error(`No folder ${folder}`);
    disk.files.set(this.uri, bytes);
  }

  delete() {
    this.bytesSync();
    disk.files.delete(this.uri);
  }

  async copy(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    target.write(this.bytesSync());
  }

  async move(target, options) {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return disk.folders.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    disk.folders.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...disk.files.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
}
