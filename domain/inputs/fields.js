// The building blocks of every input's rules, which forms and routes share.
import * as z from 'zod';

// PostgreSQL cannot store NUL, and UTF-8 cannot hold half of a surrogate pair.
const UNSTORABLE = /\0|[\uD800-\uDFFF]/gu;

export const storableText = (text) => text.replace(UNSTORABLE, '');

/** Trimmed text. `name` starts each message: "The title". */
export function text(name, { min = 0, max }) {
  const required = `${name} is required.`;
  return z
    .string({ error: ({ input }) => (input == null ? required : `${name} must be text.`) })
    .overwrite(storableText)
    .trim()
    .min(min, min > 1 ? `${name} needs at least ${min} characters.` : required)
    .max(max, `${name} can have at most ${max.toLocaleString('en-US')} characters.`);
}

export const oneOf = (name, values) => z.enum(values, `${name} must be one of: ${values.join(', ')}.`);

export function numberBetween(name, min, max) {
  const message = `${name} must be a number from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message);
}

export const latitude = numberBetween('The latitude', -90, 90);

export const longitude = numberBetween('The longitude', -180, 180);

export const id = (name) => z.guid(`${name} is not a valid id.`).toLowerCase();

/** For a field that cannot be cleared. Many clients write null for what they leave out. */
export const omittable = (schema) => schema.nullish().transform((value) => value ?? undefined);

const BAD_ADDRESS = 'Enter a valid e-mail address.';

// RFC 5322's unquoted form. zod's own pattern refuses r&d@… and the xn-- form of other scripts' domains.
const ADDRESS = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]*[a-z\d]$/;

// As a mail client copies one: `Keystone Paving <office@keystone.example>`, or `mailto:office@keystone.example`.
const AS_COPIED = /^(?:[^<>@]*<([^<>]*)>;?|mailto:(.*))$/i;

/** Any letter case and stray spaces give the same person. */
export const emailAddress = z
  .string(BAD_ADDRESS)
  .trim()
  .overwrite((typed) => typed.replace(AS_COPIED, '$1$2'))
  .toLowerCase()
  .max(254, BAD_ADDRESS)
  .check(z.email({ pattern: ADDRESS, error: BAD_ADDRESS }));

/** The first message for each field of a failed parse: what a form shows and an error reply carries. */
export function messagesByField(issues) {
  return Object.fromEntries([...issues].reverse().map(({ path, message }) => [path.join('.'), message]));
}
