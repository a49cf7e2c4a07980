import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { message, multipart, part } from './fixtures/message.js';
import { readEml } from './read-eml.js';
import { UnreadableEmail } from './unreadable.js';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const read = (source, encoding = 'utf8') => readEml(Buffer.from(source, encoding));
const base64 = (text) => Buffer.from(text).toString('base64');
const samples = Object.entries(JSON.parse(fixture('expected.json')));

describe('a saved email', () => {
  it.each(samples.filter(([, { refused }]) => !refused))('%s', async (name, { has, lacks, ...headers }) => {
    const email = await readEml(fixture(name));
    expect(email).toMatchObject(headers);
    for (const text of has) expect(email.body).toContain(text);
    for (const text of lacks) expect(email.body).not.toContain(text);
  });

  const source = message({ Subject: 'Café slab' }, 'Poured at 10°C.');
  it.each([
    ['LF line endings', source.replaceAll('\r\n', '\n')],
    ['CR line endings', source.replaceAll('\r\n', '\r')],
    ['doubled CRs', source.replaceAll('\r\n', '\r\r\n')],
    ['blank lines first', `\r\n\r\n${source}`],
    ['UTF-16', `\uFEFF${source}`, 'utf16le'],
    ['an mbox From line', `From 1790@xxx Mon Mar 02 15:15:00 +0000 2026\r\n${source}`],
    ['an .emlx frame', `${Buffer.byteLength(source)}   \n${source}<?xml version="1.0"?><plist/>`],
  ])('reads the same with %s', async (_, saved, encoding) => {
    expect(await read(saved, encoding)).toEqual(await read(source));
  });

  it.each([
    ['the header', 'text/plain; charset=windows-1251', '\xC4\xE0', 'Да'],
    ['a meta tag', 'text/html', '<meta charset="iso-8859-2">P\xF8\xED\xE8n\xE1', 'Příčná'],
    ['a meta tag under us-ascii', 'text/html; charset=us-ascii', '<meta charset=koi8-r>\xE4\xC1', 'Да'],
    ['a name in single quotes', "text/plain;\r\n charset='koi8-r'", '\xE4\xC1', 'Да'],
    ['no place, as UTF-8', 'text/plain; charset="us-ascii"', '85 m\xC2\xB2', '85 m²'],
    ['no place, as windows-1252', 'text/plain', '\x8018,450', '€18,450'],
    ['its UTF-8, under the default label', 'text/plain; charset="ISO-8859-1"', '6\xE2\x80\x9D pipe', '6” pipe'],
    ['the default label, where that is right', 'text/plain; charset=iso-8859-1', '6\x94 at 45\xB0', '6” at 45°'],
    ['the header, over a stale meta tag', 'text/html; charset=iso-8859-1', '<meta charset=utf-8>45\xB0', '45°'],
    ['a chosen label, though the bytes are UTF-8 too', 'text/plain; charset=windows-1252', 'CAF\xC9\x92S', 'CAFÉ’S'],
    ["Outlook's name for Korean", 'text/plain; charset=ks_c_5601-1987', '\xB9\xE8\xBC\xF6', '배수'],
  ])('takes its charset from %s', async (_, type, bytes, body) => {
    expect(await read(message({ 'Content-Type': type }, bytes), 'latin1')).toMatchObject({ body });
  });

  it.each([
    ['=?iso-8859-1?Q?Owner=E2=80=99s_walk?=', 'Owner’s walk'],
    ['=?us-ascii?Q?45=C2=B0?=', '45°'],
    ['=?ISO-8859-1?Q?Se=F1al_at?= =?ISO-8859-1?Q?_45=B0?=', 'Señal at 45°'],
  ])('reads the subject %s, under a default label', async (Subject, subject) => {
    expect(await read(message({ Subject }))).toMatchObject({ subject });
  });

  it("reads raw headers in the body's charset", async () => {
    const headers = { Subject: 'P\xF8\xED\xE8n\xE1', 'Content-Type': 'text/plain;\r\n\tcharset=iso-8859-2' };
    expect(await read(message(headers), 'latin1')).toMatchObject({ subject: 'Příčná' });
  });

  it.each([
    ['Brightwire Electric, Inc. <office@b.example>', 'office@b.example', 'Brightwire Electric, Inc.'],
    ['=?UTF-8?B?RmHD?= =?UTF-8?B?p2FkZQ==?= <f@b.example>', 'f@b.example', 'Façade'],
    ['office@b.example', 'office@b.example', null],
    ['Permit Desk', 'Permit Desk', null],
    ['Office @ Lot 4 <office@b.example>', 'office@b.example', 'Office @ Lot 4'],
    ['Office [mailto:office@b.example]', 'office@b.example', 'Office'],
    [`=?UTF-8?B?${base64('Büro <office@b.example>')}?=`, 'office@b.example', 'Büro'],
    ['"Site Office" </O=FIRM/OU=EXCHANGE GROUP (FY)/CN=OFFICE>', 'Site Office', null],
  ])('reads the sender %s', async (From, sender, senderName) => {
    expect(await read(message({ From }))).toMatchObject({ sender, senderName });
  });

  it('includes an email that is forwarded as an attachment', async () => {
    const inner = base64(message({ Subject: 'Footing' }, 'Deepen F4.'));
    const attached = part(
      'message/rfc822',
      inner,
      'Content-Disposition: attachment',
      'Content-Transfer-Encoding: base64',
    );
    const { body } = await read(multipart('mixed', [part('text/plain', ''), attached]));
    expect(body).toMatch(/^-+ Forwarded message -+\nFrom: Estimating <.+>\nDate: .+\nSubject: Footing\n\nDeepen F4\.$/);
  });
});

describe('an unreadable file', () => {
  const mboxLine = 'From - Mon Mar  2 09:15:00 2026\n';
  it.each([
    [/is empty/, '\r\n'],
    [/Outlook \.msg/, fixture('outlook-msg-renamed.eml')],
    [/not an email/, '%PDF-1.7\n1 0 obj'],
    [/not an email/, 'Note: call the surveyor\n\nTomorrow.'],
    [/several emails/, mboxLine + message() + mboxLine + message()],
    [/encrypted/, message({ 'Content-Type': 'application/pkcs7-mime' }, 'MIIG')],
    [/encrypted/, message({}, '-----BEGIN PGP MESSAGE-----\nhQEM')],
    [
      /encrypted/,
      multipart('mixed', [part('text/plain', 'Open it'), part('application/x-microsoft-rpmsg-message', 'x')]),
    ],
    [/winmail/, multipart('mixed', [part('application/ms-tnef', 'eJ8+')])],
    [/attachments but no text/, multipart('mixed', [part('application/pdf', '%PDF')])],
    [/has no text/, message({ 'Content-Type': 'text/html' }, '<p>&zwnj;&nbsp;</p>')],
    [/character set/, message({}, 'Gr\xFC\xDFe')],
    [/character set/, message({}, '\xEF\xBF\xBD Gr\xFC\xDFe')],
    [/character set/, message({ 'Content-Type': null }, '\x1B$BGS?e\x1B(B')],
    [/attachments but no text/, message({ 'Content-Type': 'text/calendar' }, 'Not a calendar')],
    [/character set/, message({ 'Content-Type': 'text/plain; charset=utf-7' }, 'Caf+AOk-')],
    [/too many parts/, multipart('mixed', Array(1001).fill(part('text/plain', 'a')))],
    [/too many parts/, message({ 'Content-Type': 'text/html' }, `${'<div>'.repeat(30_000)}deep`)],
    [/too much layout/, message({ 'Content-Type': 'text/html' }, '<br>'.repeat(1_300_000))],
  ])('is refused with %s', async (cause, source) => {
    await expect(read(source, 'latin1')).rejects.toThrow(cause);
  });

  it('is refused or has text, wherever a sample is damaged', async () => {
    const damage = fc.tuple(fc.constantFrom(...samples), fc.nat(900), fc.nat(60), fc.uint8Array({ maxLength: 8 }));
    const check = fc.asyncProperty(damage, async ([[name], at, lost, noise]) => {
      const bytes = fixture(name);
      const result = await readEml(Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(at + lost)])).catch(
        (error) => error,
      );
      expect(result instanceof UnreadableEmail || result.body.length > 0).toBe(true);
    });
    await fc.assert(check, { seed: 1, numRuns: 300 });
  });
});
