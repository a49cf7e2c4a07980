import { createClient } from './http/client';
import { formPart } from './http/formPart';
import { createSignal } from './signal';

/** The latest token that the server refused. */
export const expiredToken = createSignal(null);

const client = createClient({ onExpired: expiredToken.set });

export const { api, pointAt, fetchPages, fetchAll, download } = client;

/** Posts `fields` and then `file`, a { uri, name, type }, and gives the reply's body. */
export const upload = async (path, fields, file, options) =>
  client.postFile(path, fields, await formPart(file), options);
