import { expect, it } from 'vitest';
import { message, multipart, part } from './fixtures/message.js';
import { readEml } from './read-eml.js';

const bodyOf = async (source) => (await readEml(Buffer.from(source))).body;

it.each([
  [
    'a data table',
    '<table><tr><th>Item<th>Qty<th>Sum<tr><td><p>Pipe</p><p>15"</p><td><td>$90</table>',
    'Item | Qty | Sum\nPipe 15" |  | $90',
  ],
  [
    'a layout table',
    '<table><tr><td><img src=x><td><p>One</p><table><tr><td>A<td>1</table>Two</table>',
    'One\n\nA | 1\n\nTwo',
  ],
  ['a quoted reply', '<div>Agreed.</div><blockquote>Pour Friday?</blockquote>', 'Agreed.\n\n> Pour Friday?'],
  ['a list', '<ul><li>Inlet 3<li>Inlet 4</ul>', '- Inlet 3\n- Inlet 4'],
  ['a link', 'See <a href="https://plans.example/t?id=1">sheet C-4</a>.', 'See sheet C-4.'],
  ['hidden preview text', '<div style="DISPLAY: none">Open me</div>Passed.', 'Passed.'],
  ['struck-out text', 'Pour on <s>May 3</s> May 5', 'Pour on [struck out: May 3] May 5'],
  ['raised and lowered digits', '1<sup>1</sup>/<sub>2</sub> in, 5 m<sup>2</sup>, 3<sup>rd</sup>', '1¹/₂ in, 5 m², 3rd'],
  ['a padded preview line', '<div>&zwnj;&nbsp;&zwnj;&nbsp;</div>می&zwnj;شود', 'می\u200Cشود'],
  ['styled line breaks', '<div style="white-space: pre-wrap">Lot 4\n<b>Lot</b> 5</div>Done', 'Lot 4\nLot 5\nDone'],
  ['styled blocks', '<span style="display:block">12</span><a style="display: block">400 ft</a>', '12\n400 ft'],
  ['captions and legends', '<figure>1<figcaption>2</figcaption></figure><legend>3</legend>4', '1\n2\n3\n4'],
  ["Word's settings", '<body><xml><w:View>Normal</w:View></xml>Passed.', 'Passed.'],
  [
    "Outlook's symbols",
    '<span style="font-family:Wingdings"><span>&uuml;<span>&nbsp;</span></span></span>Lot J <span style="font-family: Wingdings">à</span> Lot L <span style="font-family:Wingdings">J</span>',
    '✓ Lot J → Lot L ☺',
  ],
  ['hidden text with other styles', '<span style="display:block;visibility:hidden">Open me</span>Passed.', 'Passed.'],
  ['struck text with other styles', '<p style="white-space:pre;text-decoration:line-through">3</p>', '[struck out: 3]'],
  ['text after the body', '<html><body>Passed.</body></html><p>Permit 12</p>', 'Passed.\n\nPermit 12'],
])('reads %s as a mail client shows it', async (_, html, text) => {
  expect(await bodyOf(message({ 'Content-Type': 'text/html' }, html))).toBe(text);
});

it('prefers the HTML to a plain stub, and the plain text to HTML that is only a picture', async () => {
  const both = (plain, html) => multipart('alternative', [part('text/plain', plain), part('text/html', html)]);
  expect(await bodyOf(both('View this email in a browser.', '<p>Permit approved.</p>'))).toBe('Permit approved.');
  expect(await bodyOf(both('Permit approved.', '<img src="cid:1">'))).toBe('Permit approved.');
});

it('reads every HTML piece around inline photos', async () => {
  const piece = (text) => part('text/html', `<html><body><div>${text}</div></body></html>`);
  const source = multipart('mixed', [piece('Before'), part('image/jpeg', 'x'), piece('After')]);
  expect(await bodyOf(source)).toBe('Before\nAfter');
});

it('reads past a large picture that is embedded in the HTML', async () => {
  const html = `Before <img src="data:image/jpeg;base64,${'A'.repeat(17_000_000)}">after`;
  expect(await bodyOf(message({ 'Content-Type': 'text/html' }, html))).toBe('Before after');
});
