import { readdirSync, readFileSync } from 'node:fs';

const here = (path) => new URL(path, import.meta.url);

/** A vocabulary file's lines, without blanks and // comments. */
export const readLines = (path) =>
  readFileSync(here(path), 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line && !line.startsWith('//'));

export const filesIn = (folder) => readdirSync(here(folder)).map((name) => `${folder}/${name}`);

export const splitOn = (text, mark) =>
  text
    .split(mark)
    .map((part) => part.trim())
    .filter(Boolean);

/** "a/b; c" holds two groups: [a, b] and [c]. */
export const groupsIn = (line) => splitOn(line, ';').map((group) => splitOn(group, '/'));

export const readGroups = (path) => readLines(path).flatMap(groupsIn);

export const readWords = (path) => readLines(path).flatMap((line) => line.split(/\s+/));
