// One person's HTTP client, for setting a scene and checking what the server holds.
import { randomUUID } from 'node:crypto';

export const newAddress = (name) =>
  `${name.toLowerCase().replace(/\W+/g, '-')}.${randomUUID().slice(0, 6)}@site.example`;

export async function signUp(url, displayName, email = newAddress(displayName)) {
  const person = { email, displayName, call, upload };

  async function call(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(person.token && { authorization: `Bearer ${person.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${text}`);
    return text ? JSON.parse(text) : null;
  }

  function upload(path, fields, { buffer, name, mimeType }) {
    const form = new FormData();
    for (const [key, value] of Object.entries(fields)) form.append(key, value);
    form.append('file', new Blob([buffer], { type: mimeType }), name);
    return call('POST', path, form);
  }

  await call('POST', '/auth/request', { email });
  const { token, user } = await call('POST', '/auth/verify', { email, code: '000000' });
  Object.assign(person, { token, id: user.id });
  await call('PATCH', '/me', { displayName });
  return person;
}
