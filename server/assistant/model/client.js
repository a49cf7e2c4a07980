import { ModelProblem } from './problem.js';

/** Operators give the server's address, its /v1, or the whole path. */
function completionsUrl(address) {
  const url = new URL(address);
  const base = url.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  url.pathname = `${base || '/v1'}/chat/completions`;
  return url;
}

async function post({ url, apiKey, timeoutMs }, body, closing) {
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    const reply = await fetch(completionsUrl(url), {
      method: 'POST',
      // The project's text goes to the address that the operator set, and to no other.
      redirect: 'error',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify(body),
      signal: AbortSignal.any([timeout, closing]),
    });
    return { status: reply.status, text: await reply.text() };
  } catch (error) {
    if (timeout.aborted) throw new ModelProblem('slow', `No reply within ASSISTANT_TIMEOUT (${timeoutMs / 1000} s).`);
    throw new ModelProblem('unreachable', `ASSISTANT_URL gave no reply (${error.cause?.code ?? error.name}).`);
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const HINTS = {
  400: 'Check that ASSISTANT_CONTEXT is within the context size of the model.',
  401: 'Check ASSISTANT_API_KEY.',
  404: 'Check ASSISTANT_URL and ASSISTANT_MODEL.',
};

/** Asks an OpenAI-compatible server for JSON that fits `schema`. Gives it parsed, or throws a ModelProblem. */
export async function complete(settings, { messages, schema, maxTokens }, closing) {
  const format = { type: 'json_schema', json_schema: { name: 'answer', strict: true, schema } };
  const request = { model: settings.model, messages, temperature: 0, max_tokens: maxTokens, response_format: format };
  const { status, text } = await post(settings, request, closing);
  if (status >= 500) throw new ModelProblem('unreachable', `The model's server answered ${status}.`);
  if (status !== 200)
    throw new ModelProblem('refused', `The model's server answered ${status}. ${HINTS[status] ?? ''}`);

  const choice = parseJson(text)?.choices?.[0];
  if (!choice?.message) throw new ModelProblem('unreachable', 'ASSISTANT_URL is not an OpenAI-compatible server.');
  if (choice.finish_reason === 'length') throw new ModelProblem('cut_off', `The reply passed ${maxTokens} tokens.`);
  const reply = parseJson(choice.message.content);
  if (!reply) throw new ModelProblem('refused', 'The model declined, or did not answer in JSON.');
  return reply;
}
