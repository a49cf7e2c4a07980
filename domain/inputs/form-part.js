import * as z from 'zod';

// The parts of a multipart form are all text, and a blank one means "not given".
const isBlank = (value) => typeof value === 'string' && value.trim() === '';

export const textPart = (schema) => z.preprocess((value) => (isBlank(value) ? undefined : value), schema);

export const numberPart = (schema) =>
  textPart(z.preprocess((value) => (typeof value === 'string' ? Number(value) : value), schema));
