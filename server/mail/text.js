// Mails are plain text. These keep what a user typed from passing for the mail's own lines, or steering a terminal.
const BREAKS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;

export const oneLine = (text) => text.replace(BREAKS, ' ');

export const quoted = (text) =>
  text
    .split('\n')
    .map((line) => `> ${oneLine(line).trimEnd()}`)
    .join('\n');
