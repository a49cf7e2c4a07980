// Whether a later email gives a new date or sum for what an earlier one said.
import { sentenceSpans } from '../language/sentences.js';
import { valueKey, valuesIn } from '../language/values.js';
import { isFiller, isNumber, tokenize } from '../language/words.js';

const MOST_SENTENCES = 20;
const CHANGE =
  /\b(revis|updat|correction|supersed|replaces|disregard|instead|resched|postpon|push|slip|mov(e|es|ed|ing)\b|delay|chang(ed|ing)|reduc|increas|extend|now\b|new (date|start|total|price|amount|number|eta|ship|deliver|target)|no longer|bump|pulled (in|up)|scratch|ignore|comes? down|settled)/i;

export const textOf = (email) => email.passages.map(({ text }) => text).join('\n');

export const speaksOfChange = (email) => CHANGE.test(`${email.title} ${textOf(email)}`);

const stemsIn = (text) =>
  tokenize(text)
    .filter((token) => !isFiller(token) && !isNumber(token.word) && token.word.length > 2)
    .map(({ stem }) => stem);
const amountOf = (sum) => Number(sum.replace(/[^\d.]/g, ''));

/** Each value in an email, with the words around it. Of sums, the total comes first. */
function statementsIn(email, kind) {
  const statements = email.passages
    .flatMap(({ text }) => sentenceSpans(text).map(({ start, end }) => text.slice(start, end)))
    .filter((sentence) => valuesIn(sentence, kind).length > 0 && !sentence.endsWith('?'))
    .slice(0, MOST_SENTENCES)
    .flatMap((sentence) => {
      const values = valuesIn(sentence, kind).slice(0, 4);
      const stems = new Set(
        stemsIn(`${email.title} ${values.reduce((rest, value) => rest.replace(value, ''), sentence)}`),
      );
      return values.map((value) => ({ value, key: valueKey(value), stems }));
    });
  return kind === 'sum' ? statements.sort((a, b) => amountOf(b.value) - amountOf(a.value)) : statements;
}

function changeOf(kind, earlier, later) {
  const [before, after] = [earlier, later].map((email) => statementsIn(email, kind));
  const fresh = after.filter(({ key }) => !before.some((old) => old.key === key));
  const dropped = before.filter(({ key }) => !after.some((kept) => kept.key === key));
  const saysChange = speaksOfChange(later);
  // This month's invoice does not correct last month's, though their subjects agree.
  if (!saysChange && !later.isReply) return null;
  const pairs = (dropped.length > 0 || !saysChange ? dropped : before).flatMap((was) =>
    fresh.map((now) => ({ was, now, shared: [...was.stems].filter((stem) => now.stems.has(stem)).length })),
  );
  const related = pairs.filter(({ shared }) => shared > 0 || earlier.thread === later.thread);
  const [pair] = kind === 'sum' ? related : related.sort((a, b) => b.shared - a.shared);
  return pair ? { kind, was: pair.was.value, now: pair.now.value, earlier } : null;
}

/** { kind, was, now, earlier } for the first of `kinds` that changed, or null. */
export const changeBetween = (earlier, later, kinds) =>
  kinds.map((kind) => changeOf(kind, earlier, later)).find(Boolean) ?? null;
