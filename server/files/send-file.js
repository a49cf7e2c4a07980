/** A key's bytes never change. A browser must still ask each time, so that a removed member is refused at once. */
export async function sendFile(request, reply, key) {
  const etag = `"${key}"`;
  const headers = { etag, 'cache-control': 'private, no-cache' };
  if (request.headers['if-none-match'] === etag) return reply.code(304).headers(headers).send();
  const bytes = await request.server.files.read(key);
  return reply
    .headers(headers)
    .type(key.endsWith('.png') ? 'image/png' : 'image/jpeg')
    .send(bytes);
}
