// The API as one person calls it. It needs no test runner, so the browser tests and the benchmarks share it.

/** `server.url` is read for each request, since a restart can change it. Without a `token`, the caller is nobody. */
export function apiClient(server, token) {
  /** Gives any reply, as { status, headers, body }. */
  async function send(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(server.url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const gaveJson = reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, headers: reply.headers, body: gaveJson ? JSON.parse(bytes) : bytes };
  }

  /** Gives the body, or throws on a refusal. */
  async function call(method, path, body, headers) {
    const reply = await send(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${reply.body.message}`);
    return reply.body;
  }

  async function list(path) {
    const items = [];
    let after = '';
    do {
      const page = await call('GET', after ? `${path}${path.includes('?') ? '&' : '?'}after=${after}` : path);
      items.push(...page.items);
      after = page.next;
    } while (after);
    return items;
  }

  return { send, call, list };
}

/** Gives { token, user } from a server in `local` mode. */
export const openSession = (server, email) => apiClient(server).call('POST', '/auth/verify', { email, code: '000000' });

export function formOf(fields, bytes, { name = 'upload.jpg', mimeType = 'image/jpeg' } = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  if (bytes) form.append('file', new Blob([bytes], { type: mimeType }), name);
  return form;
}
