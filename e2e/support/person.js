// One person's HTTP client, for setting a scene and checking what the server holds.
import { randomUUID } from 'node:crypto';
import { apiClient, formOf, openSession } from '../../server/testing/client.js';

export const newAddress = (name) =>
  `${name.toLowerCase().replace(/\W+/g, '-')}.${randomUUID().slice(0, 6)}@site.example`;

export async function signUp(url, displayName, email = newAddress(displayName)) {
  const { token, user } = await openSession({ url }, email);
  const { call, list } = apiClient({ url }, token);
  const upload = (path, fields, file) => call('POST', path, formOf(fields, file.buffer, file));
  await call('PATCH', '/me', { displayName });
  return { id: user.id, email, displayName, token, call, list, upload };
}
