import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const completion =
  (message, finish = 'stop') =>
  (response) =>
    response.end(JSON.stringify({ choices: [{ message, finish_reason: finish }] }));

/** Each statement is [text, ...source keys]. */
export function saying(...said) {
  const statements = said.map(([text, ...sources]) => ({ text, sources }));
  return completion({ content: JSON.stringify({ statements }) });
}

/** An OpenAI-compatible server that answers with `model.respond(response)`, and keeps the last request. */
export async function startScriptedModel() {
  const model = {};
  const listener = createServer(async (request, response) => {
    model.request = { path: request.url, headers: request.headers, body: await json(request) };
    model.context = JSON.parse(model.request.body.messages.at(-1).content);
    model.respond(response);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  model.url = `http://127.0.0.1:${listener.address().port}`;
  model.close = () => listener.close().closeAllConnections();
  return model;
}
