const ABBREVIATION =
  /\b(?:approx|no|sta|bldg|rm|mr|mrs|ms|dr|st|inc|co|est|vs|jan|feb|aug|sept?|oct|nov|dec|[a-z])\.$/i;
const BREAK = /(?<=[.!?])\s+|\n/g;

// Mail programs wrap long lines; a wrapped line goes on in lower case or with a figure.
const isWrap = (before, after) => before.length > 55 && !/[.!?:]\s*$/.test(before) && /^[a-z\d$(]/.test(after);

/** Where each sentence starts and ends, so that a run of them can be quoted exactly. */
export function sentenceSpans(text) {
  const spans = [];
  let start = 0;
  for (const { 0: gap, index } of text.matchAll(BREAK)) {
    const before = text.slice(Math.max(start, index - 80), index);
    const next = index + gap.length;
    const goesOn = gap.includes('\n') ? isWrap(before, text.slice(next, next + 1)) : ABBREVIATION.test(before);
    if (goesOn) continue;
    spans.push({ start, end: index });
    start = next;
  }
  return [...spans, { start, end: text.length }].filter((span) => /[\p{L}\d]/u.test(text.slice(span.start, span.end)));
}
