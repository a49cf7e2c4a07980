import { complete } from './client.js';
import { ModelProblem } from './problem.js';
import { buildPrompt } from './prompt.js';
import { readRecords } from './records.js';
import { readReply } from './reply.js';

export const EMAILS_TO_RANK = 8;

async function word({ db, model, closing }, found) {
  const records = await readRecords(db, found);
  const prompt = buildPrompt(found, records, model.contextTokens);
  if (prompt.sources.length === 0) return {};

  const worded = readReply(await complete(model, prompt, closing), prompt);
  if (worded.citations.length > 0) {
    // Any email that the model saw may be in its words, cited or not.
    return { ...worded, answeredBy: 'model', usedEmailIds: records.emails.map(({ citation }) => citation.id) };
  }
  if (found.answer.citations.length === 0) return {};
  throw new ModelProblem('unsupported', 'The reply cites none of the sources that it was given.');
}

/** The fields to put over the built-in answer `found.answer`: the model's words, or why there are none. */
export async function answerWithModel(assistant, found) {
  try {
    return await word(assistant, found);
  } catch (error) {
    if (!(error instanceof ModelProblem)) throw error;
    assistant.log.warn(`The built-in answer stood in for the language model. ${error.message}`);
    return { modelProblem: error.kind };
  }
}
