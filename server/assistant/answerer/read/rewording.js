import { readLines, splitOn } from '../vocabulary/files.js';

const REWORDINGS = readLines('rewordings.txt')
  .map((line) => splitOn(line, '=>'))
  .map(([pattern, plain]) => [new RegExp(`\\b(?:${pattern})\\b`, 'i'), plain]);

/** "Who is dragging their feet?" asks who is running late. */
export const inPlainWords = (text) => REWORDINGS.reduce((said, [pattern, plain]) => said.replace(pattern, plain), text);
