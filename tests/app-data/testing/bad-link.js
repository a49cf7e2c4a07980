import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

const LOGIN_PAGE = '<!doctype html><title>Guest Wi-Fi</title><p>Accept the terms to go on.';

export const FAULTS = ['lostRequest', 'cutRequest', 'lostReply', 'cutReply', 'loginPage', 'loginWall'];

/** Stands between a device and the server. `faultFor(request)` gives one of FAULTS or nothing, and may take its time. */
export async function openBadLink(serverUrl, faultFor) {
  const counts = {};
  const proxy = createServer(async (request, response) => {
    const fault = await faultFor(request);
    if (fault) counts[fault] = (counts[fault] ?? 0) + 1;
    const hangUp = () => request.socket.destroy();
    if (fault === 'lostRequest' || (fault === 'cutRequest' && request.method === 'GET')) return hangUp();
    if (fault === 'loginPage' || fault === 'loginWall') {
      const status = fault === 'loginPage' ? 200 : 401;
      return request
        .resume()
        .on('end', () => response.writeHead(status, { 'content-type': 'text/html' }).end(LOGIN_PAGE));
    }

    const headers = { ...request.headers, host: new URL(serverUrl).host };
    const onward = forward(serverUrl + request.url, { method: request.method, headers }, (reply) => {
      reply.on('error', hangUp);
      if (fault === 'lostReply') return reply.resume().on('end', hangUp);
      response.writeHead(reply.statusCode, reply.headers);
      if (fault !== 'cutReply') return reply.pipe(response);
      reply.once('data', (chunk) => response.write(chunk.subarray(0, chunk.length >> 1), hangUp));
    }).on('error', hangUp);
    request.on('error', () => onward.destroy());

    if (fault !== 'cutRequest') return request.pipe(onward);
    request.toArray().then(
      (chunks) => {
        const body = Buffer.concat(chunks);
        onward.write(body.subarray(0, Math.floor(body.length * 0.9)), () => onward.destroy());
      },
      () => {},
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    counts,
    close: () => proxy.close().closeAllConnections(),
  };
}
