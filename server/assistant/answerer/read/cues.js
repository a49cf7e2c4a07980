import { readLines } from '../vocabulary/files.js';

const LINES = readLines('conditions.txt');

/** The named parts of patterns, such as NOT and DONE. */
export const PARTS = Object.fromEntries(
  LINES.filter((line) => /^[A-Z]+ = /.test(line)).map((line) => line.split(' = ')),
);

// What other readers have taken from a question leaves blanks.
const withAnySpacing = (pattern) => pattern.replace(/(?<!\[-?) (?![?\]-])/g, ' +');

/** Each way to ask for a condition, as { name, pattern }, in the order in which they are tried. */
export const CUES = LINES.flatMap((line) => {
  const [, name, written] = line.match(/^(\w+): (.*)/) ?? [];
  const pattern = written?.replace(/\{([A-Z]+)\}/g, (_, part) => PARTS[part]);
  return name ? { name, pattern: new RegExp(`\\b(?:${withAnySpacing(pattern)})\\b`, 'gi') } : [];
});
