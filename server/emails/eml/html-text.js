import { compile } from 'html-to-text';
import { UnreadableEmail } from './unreadable.js';

const LONGEST_HTML = 5_000_000;
const EMBEDDED_PICTURE = /(["'(])data:image\/[^"')]*/g;

// Marks the edges of table cells while their row is laid out. Unicode reserves it for such private use.
const CELL_EDGE = '\uFDD0';
const LINE = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const WINGDINGS = new Map(
  'J☺ K😐 L☹ à→ ß← è→ ç← ü✓ û✗ þ☑ ý☒ ¨☐ o☐ q☐ §▪ Ø➢ v❖'.split(' ').map((pair) => [pair[0], pair.slice(1)]),
);

const holdsTable = (node) => node.children?.some((child) => child.name === 'table' || holdsTable(child));

function joinCells(row) {
  const cells = row.split(CELL_EDGE).map((cell) => cell.replace(/\s+/g, ' ').trim());
  return cells.slice(cells.findIndex(Boolean), cells.findLastIndex(Boolean) + 1).join(' | ');
}

/** A row of data stays on one line, since padded columns fall apart on a phone. Tables for layout read as blocks. */
function tableRow(row, walk, builder) {
  const cells = row.children.filter(({ name }) => name === 'td' || name === 'th');
  const isData = cells.length > 1 && !holdsTable(row);
  builder.openBlock(LINE);
  if (isData) {
    builder.addLiteral(CELL_EDGE);
    for (const cell of cells) {
      walk(cell.children, builder);
      builder.addLiteral(CELL_EDGE);
    }
  } else {
    walk(row.children, builder);
  }
  builder.closeBlock({ ...LINE, blockTransform: isData ? joinCells : undefined });
}

/** Flattened, 1<sup>1</sup>/<sub>2</sub> and $18<sup>50</sup> would be other numbers. */
function smallDigits(element, walk, builder, { digits }) {
  builder.pushWordTransform((word) => word.replace(/\d/g, (digit) => digits[digit]));
  walk(element.children, builder);
  builder.popWordTransform();
}

/** Outlook writes its smileys, arrows, ticks and bullets as letters in a picture font. */
function wingdings(element, walk, builder) {
  builder.pushWordTransform((word) => word.replace(/^\S(?=\s*$)/, (letter) => WINGDINGS.get(letter) ?? letter));
  walk(element.children, builder);
  builder.popWordTransform();
}

/** Ticketing systems keep a comment's line breaks with a style, in place of <br>. */
function keptLineBreaks(element, walk, builder) {
  const isBlock = element.name !== 'span';
  if (isBlock) builder.openBlock(LINE);
  for (const child of element.children) {
    if (child.type !== 'text') walk([child], builder);
    else
      child.data.split(/(\n)/).forEach((piece) => (piece === '\n' ? builder.addLineBreak() : builder.addInline(piece)));
  }
  if (isBlock) builder.closeBlock(LINE);
}

const each = (selectors, rule) => selectors.map((selector) => ({ selector, ...rule }));

const styled = (property, value) => [':', ': '].map((colon) => `[style*="${property}${colon}${value}" i]`);

const on = (tags, selectors) => tags.flatMap((tag) => selectors.map((selector) => tag + selector));

// Written twice, a selector outranks one that names a tag and a style.
const outranking = (selectors) => selectors.map((selector) => selector.repeat(2));

const HIDDEN = outranking(['[hidden]', ...styled('display', 'none'), ...styled('visibility', 'hidden')]);
const UNSEEN = ['head', 'title', 'xml', 'img', ...HIDDEN];
const OWN_LINE = 'td th caption dt dd li address center figure figcaption fieldset legend details summary object';
const STRUCK = ['s', 'strike', 'del', ...outranking(['[style*="line-through" i]'])];

const convert = compile({
  wordwrap: false,
  // Outlook and Gmail put quoted messages and footers after the first </body>.
  baseElements: { selectors: [] },
  formatters: { tableRow, smallDigits, wingdings, keptLineBreaks },
  selectors: [
    ...each(on(['span', 'a'], styled('display', 'block')), { format: 'block', options: LINE }),
    ...each(on(['span', 'div', 'p'], styled('white-space', 'pre')), { format: 'keptLineBreaks' }),
    ...each(on(['span'], styled('font-family', 'Wingdings')), { format: 'wingdings' }),
    ...each(UNSEEN, { format: 'skip' }),
    ...each(STRUCK, { format: 'inlineSurround', options: { prefix: '[struck out: ', suffix: ']' } }),
    ...each(['h1', 'h2', 'h3', 'h4', 'h5', 'h6'], { options: { uppercase: false } }),
    ...each(OWN_LINE.split(' '), { format: 'block', options: LINE }),
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'sup', format: 'smallDigits', options: { digits: '⁰¹²³⁴⁵⁶⁷⁸⁹' } },
    { selector: 'sub', format: 'smallDigits', options: { digits: '₀₁₂₃₄₅₆₇₈₉' } },
    { selector: 'tr', format: 'tableRow' },
    { selector: 'ul', options: { itemPrefix: '- ' } },
    // Outlook makes a paragraph of every line, and an empty one of every gap.
    { selector: 'p.MsoNormal', format: 'block', options: LINE },
  ],
});

/** The text that a mail client shows for an HTML body. */
export function htmlText(html) {
  const markup = html.replace(EMBEDDED_PICTURE, '$1');
  if (markup.length > LONGEST_HTML) throw new UnreadableEmail('tooComplex');
  return convert(markup);
}
