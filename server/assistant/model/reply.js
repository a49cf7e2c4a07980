import * as z from 'zod';
import { storableText } from '../../../domain/inputs/fields.js';
import { escape } from '../answerer/compose/writer.js';
import { ModelProblem } from './problem.js';

const MOST_STATEMENTS = 8;

/** Servers that enforce it cannot cite a key outside `keys`. */
export function replySchema(keys) {
  const statement = z.object({ text: z.string().min(1).max(400), sources: z.array(z.enum(keys)).max(5) });
  return z.toJSONSchema(z.object({ statements: z.array(statement).min(1).max(MOST_STATEMENTS) }));
}

// Not every server enforces the schema.
const givenReply = z.object({ statements: z.array(z.object({ text: z.string(), sources: z.array(z.string()) })) });

/** A statement starts a line, where a leading mark would make a list or a heading. */
const asParagraph = (text) => escape(storableText(text)).replace(/^[#+-]|(?<=^\d+)[.)]/, '\\$&');

const numbersIn = (text) =>
  (text.match(/\d+(?:,\d{3})*(?:\.\d+)?/g) ?? []).map((number) => Number(number.replaceAll(',', '')));

const wordsIn = (text) => new Set(text.toLowerCase().match(/[\p{L}\p{N}]{3,}/gu));

/** The email's sentence that has most in common with what was said of it. */
function passageFor(statement, { data, citation }) {
  const said = wordsIn(statement);
  const shared = (sentence) => [...wordsIn(sentence)].filter((word) => said.has(word)).length;
  const [best] = data.text.split(/(?<=[.!?]) /).sort((one, other) => shared(other) - shared(one));
  return shared(best) > 0 ? best : citation.quote;
}

/** A statement stays if one of its sources is real, or it names none, and its numbers come from the figures or those sources. */
function supported({ text, sources: keys }, { sources, computed }) {
  const cited = sources.filter(({ key }) => keys.includes(key));
  const known = new Set(numbersIn(JSON.stringify([computed, cited.map(({ key, data }) => [key, data])])));
  const isSupported = (keys.length === 0 || cited.length > 0) && numbersIn(text).every((number) => known.has(number));
  return isSupported && text.trim() ? [{ text, cited }] : [];
}

const linkTo = ({ key, citation: { type, id, label } }) =>
  `[${type === 'ticket' ? key : escape(label)}](${type}:${id})`;

/** The model's reply as an answer, without what the prompt does not support. */
export function readReply(reply, prompt) {
  const { data } = givenReply.safeParse(reply);
  if (!data) throw new ModelProblem('refused', 'The reply does not have the shape that was asked for.');
  const statements = data.statements.slice(0, MOST_STATEMENTS).flatMap((statement) => supported(statement, prompt));

  const citations = new Map();
  for (const { text, cited } of statements) {
    for (const source of cited.filter(({ key }) => !citations.has(key))) {
      const quote = source.citation.type === 'email' ? passageFor(text, source) : null;
      citations.set(source.key, { ...source.citation, quote });
    }
  }
  const idsOf = (kind) => [...citations.values()].filter(({ type }) => type === kind).map(({ id }) => id);
  const paragraph = ({ text, cited }) =>
    asParagraph(text) + (cited.length > 0 ? ` (${cited.map(linkTo).join(', ')})` : '');
  return {
    text: statements.map(paragraph).join('\n\n'),
    citations: [...citations.values()],
    sourceTicketIds: idsOf('ticket'),
    sourceEmailIds: idsOf('email'),
  };
}
