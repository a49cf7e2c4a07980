import { describe, expect, it } from 'vitest';
import { LONGEST_MODEL_SECONDS } from '../../../domain/answers.js';
import { findProgram } from '../../../scripts/programs.js';
import { createCrew } from '../../testing/crew.js';
import { serverForTest } from '../../testing/server.js';
import { startLlamaServer } from './testing/llama-server.js';

const program = findProgram('llama-server');

// Random weights rarely close a string or a list, so these make the model finish, or never finish.
const BRIEF = '"a]';
const ENDLESS = 'a,{';

async function askWith(llama, env) {
  const ASSISTANT_URL = await startLlamaServer(program, llama);
  const ASSISTANT_TIMEOUT = String(LONGEST_MODEL_SECONDS);
  const crew = await createCrew(await serverForTest({ env: { ASSISTANT_URL, ASSISTANT_TIMEOUT, ...env } }));
  const ticket = await crew.ticket({ title: 'Clear the culvert' });
  const answer = await crew.manager.call('POST', `${crew.path}/assistant`, { question: 'How is the culvert?' });
  expect(answer.sourceTicketIds).toEqual([ticket.id]);
  return answer;
}

describe.skipIf(!program)("llama.cpp's server", () => {
  it('takes the request and its key, and is held to the schema and the sources', async () => {
    const answer = await askWith({ leaning: BRIEF, apiKey: 'site-key' }, { ASSISTANT_API_KEY: 'site-key' });
    expect(answer).toMatchObject({
      answeredBy: 'model',
      modelProblem: null,
      text: expect.stringMatching(/^a \(\[#1\]/),
    });
  });

  it.each([
    ['cut_off', 'the reply runs out of room', { leaning: ENDLESS }],
    ['refused', 'the prompt is larger than its context', { context: 256 }],
    ['refused', 'the key is wrong', { leaning: BRIEF, apiKey: 'another-key' }],
  ])('gives way to the built-in answer (%s) when %s', async (modelProblem, _, llama) => {
    const text = expect.stringContaining('Clear the culvert');
    expect(await askWith(llama)).toMatchObject({ answeredBy: 'built-in', modelProblem, text });
  });
});
