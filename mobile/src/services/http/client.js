import axios from 'axios';
import { describeError, notTheServer } from '../errors';
import { whileAdvancing } from './whileAdvancing';

const TIMEOUT_MS = 10_000;

const bearer = (token) => `Bearer ${token}`;

export const keyed = (idempotencyKey) => (idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {});

function refuseWebPage(response) {
  if (/html/.test(response.headers['content-type'])) throw notTheServer();
  return response;
}

/** `onExpired(token)` hears of each token that the server no longer takes. */
export function createClient({ onExpired }) {
  // With absolute addresses off, the token can go nowhere but to the server that gave it.
  const api = axios.create({ timeout: TIMEOUT_MS, allowAbsoluteUrls: false });

  api.interceptors.response.use(refuseWebPage, (error) => {
    const token = error.config?.headers.Authorization?.slice(bearer('').length);
    if (token && describeError(error).status === 401) onExpired(token);
    throw error;
  });

  function pointAt(serverUrl, token) {
    api.defaults.baseURL = serverUrl;
    api.defaults.headers.common.Authorization = token ? bearer(token) : undefined;
  }

  /** A list's replies, up to the one that holds its `limit`th item. */
  async function fetchPages(path, { params, limit = Infinity } = {}) {
    const pages = [];
    let [after, count] = [undefined, 0];
    do {
      const { data } = await whileAdvancing((options) => api.get(path, { ...options, params: { ...params, after } }), {
        patienceMs: TIMEOUT_MS,
      });
      if (!Array.isArray(data?.items)) throw notTheServer();
      pages.push(data);
      count += data.items.length;
      after = data.next;
    } while (after && count < limit);
    return pages;
  }

  const fetchAll = async (path, options) => (await fetchPages(path, options)).flatMap((page) => page.items);

  /** `part` is a file as this platform's FormData takes it. `onProgress` gets a share from 0 to 1. */
  async function postFile(path, fields, part, { onProgress, idempotencyKey } = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value != null) form.append(name, String(value));
    form.append('file', part);
    const post = (options) => api.post(path, form, { ...options, headers: keyed(idempotencyKey) });
    return (await whileAdvancing(post, { onProgress })).data;
  }

  async function download(path) {
    const get = (options) => api.get(path, { ...options, responseType: 'arraybuffer' });
    const { data, headers } = await whileAdvancing(get);
    return { bytes: new Uint8Array(data), type: headers['content-type'] };
  }

  return { api, pointAt, fetchPages, fetchAll, postFile, download };
}
