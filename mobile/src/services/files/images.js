// Copies of the server's plans and photos. What an address shows never changes, so each is downloaded once.
import { download } from '../api';
import { openFolder } from './folder';

const folderOf = (userId) => openFolder(`images-${userId}`);

// iOS looks for NAME.png when a file has no ending. Decoders go by the content, whatever the ending.
const nameOf = (url) => `${url.replace(/[^a-z0-9]/gi, '-')}.png`;

/** Removes a person's copies, but for those of `keptUrls`. */
export async function removeImages(userId, keptUrls = []) {
  const folder = folderOf(userId);
  const kept = new Set(keptUrls.map(nameOf));
  for (const name of await folder.names()) if (!kept.has(name)) await folder.remove(name);
}

export function openImages(userId) {
  const folder = folderOf(userId);
  const [known, underWay] = [new Map(), new Map()];
  let isClosed = false;

  async function find(url) {
    const uri = await folder.uriOf(nameOf(url));
    if (uri) known.set(url, uri);
    return uri;
  }

  async function findOrDownload(url) {
    if (await find(url)) return known.get(url);
    const image = await download(url);
    if (!isClosed) await folder.write(nameOf(url), image);
    return find(url);
  }

  return {
    /** Without waiting, so that an image seen before is there in its first frame. */
    knownUriOf: (url) => known.get(url) ?? null,
    uriOf(url) {
      if (!underWay.has(url))
        underWay.set(
          url,
          findOrDownload(url).finally(() => underWay.delete(url)),
        );
      return underWay.get(url);
    },
    /** Takes the local file at `uri` as the copy of `url`. */
    async adopt(url, uri) {
      await folder.copyIn(nameOf(url), uri);
      await find(url);
    },
    async keepOnly(urls) {
      const kept = new Set(urls);
      await removeImages(userId, urls);
      for (const url of known.keys()) if (!kept.has(url)) known.delete(url);
    },
    close() {
      isClosed = true;
    },
  };
}
