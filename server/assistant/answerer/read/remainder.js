/** The part of a question that no reader has claimed yet. What is left at the end is its subject. */
export class Remainder {
  constructor(text) {
    this.text = text;
  }

  /** Removes the first match, and returns it. Positions stay as they were. */
  take(pattern, mark) {
    const match = this.text.match(pattern);
    if (match) this.cut(match.index, match[0].length, mark);
    return match;
  }

  takeTokens(tokens, mark) {
    const words = tokens.map(({ raw }) => raw.replace(/[+.]/g, '\\$&'));
    this.take(new RegExp(`(?<!\\p{L})${words.join('[^\\p{L}\\d]*')}(?!\\p{L})`, 'u'), mark);
  }

  cut(start, length, mark = '|') {
    this.text = this.text.slice(0, start) + mark.slice(0, length).padEnd(length) + this.text.slice(start + length);
  }
}

/** A case-blind pattern for any of the phrases, as whole words. */
export const anyOf = (...phrases) => new RegExp(`\\b(?:${phrases.join('|')})\\b`, 'i');
