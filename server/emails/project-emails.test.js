import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { useServer } from '../testing/server.js';
import { message } from './eml/fixtures/message.js';

const server = useServer();
const PASTED = { subject: 'Pond outlet', sender: 'estimating@ridgeline.example', body: 'The riser is set.' };
const fixture = (name) => readFileSync(new URL(`eml/fixtures/${name}`, import.meta.url));

let crew, manager, emails;
beforeEach(async () => {
  crew = await createCrew(server);
  manager = crew.manager;
  emails = `${crew.path}/emails`;
});

const paste = (fields, headers) => manager.call('POST', emails, { ...PASTED, ...fields }, headers);
const subjects = async (query) => (await manager.list(`${emails}?${query}`)).map(({ subject }) => subject);

function upload(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'saved.eml');
  return manager.send('POST', emails, form);
}

describe('importing', () => {
  it('stores a file as a mail client reads it', async () => {
    const { body: imported } = await upload(fixture('windows-1252-quote.eml'));
    expect(await manager.call('GET', `/emails/${imported.id}`)).toMatchObject({
      subject: 'Level 2 drywall – owner’s price',
      sender: 'estimating@ridgeline-drywall.example',
      senderName: 'Estimating',
      sentAt: '2026-03-02T15:15:00.000Z',
      body: expect.stringContaining('€18,450'),
      importedBy: manager.id,
    });
  });

  it('refuses what it cannot read with the cause, and stores nothing', async () => {
    expect(await upload(fixture('outlook-msg-renamed.eml'))).toMatchObject({
      status: 415,
      body: { message: expect.stringContaining('Outlook') },
    });
    expect(await upload(message({}, ' '))).toMatchObject({ status: 400, body: { message: 'This email has no text.' } });
    expect((await manager.send('POST', emails, { ...PASTED, body: ' \x07' })).body.fields).toEqual({
      body: 'The message is required.',
    });
    expect((await manager.send('POST', emails, { ...PASTED, sentAt: '03/04/2026' })).body.fields).toHaveProperty(
      'sentAt',
    );
    expect(await manager.list(emails)).toEqual([]);
  });

  it('stores the same email once, from files, pastes and at the same moment', async () => {
    const replies = await Promise.all([
      upload(message()),
      upload(message()),
      upload(message({ Received: 'by b.example' })),
    ]);
    expect(replies.map(({ body }) => body.duplicate).sort()).toEqual([false, true, true]);
    expect(await paste({ body: 'The riser\nis set.' })).toMatchObject({ id: replies[0].body.id, duplicate: true });
    expect(await manager.list(emails)).toHaveLength(1);
  });

  it('knows the file of an email that was pasted with no date', async () => {
    const { id } = await paste({ body: 'The riser is set.' });
    expect((await upload(message())).body).toMatchObject({ id, duplicate: true });
  });

  it('takes a time with no seconds, as Java writes it', async () => {
    expect(await paste({ sentAt: '2026-03-02T09:15-06:00' })).toMatchObject({ sentAt: '2026-03-02T15:15:00.000Z' });
  });

  it('knows a copy by its Message-ID when a gateway has added a banner', async () => {
    await upload(message({ 'Message-ID': '<1@a.example>' }));
    const { body } = await upload(message({ 'Message-ID': '<1@a.example>' }, 'EXTERNAL SENDER\nThe riser is set.'));
    expect(body.duplicate).toBe(true);
  });

  it('keeps the same words sent on two days, or in two projects', async () => {
    await paste({ sentAt: '2026-03-02' });
    expect(await paste({ sentAt: '2026-03-03' })).toMatchObject({
      duplicate: false,
      sentAt: '2026-03-03T12:00:00.000Z',
    });
    const other = await createCrew(server);
    expect(await other.manager.call('POST', `${other.path}/emails`, PASTED)).toMatchObject({ duplicate: false });
  });

  it('cuts a body at 50,000 characters, between characters, and says so', async () => {
    expect(await paste({ body: 'a'.repeat(50_000) })).toMatchObject({ truncated: false });
    expect(await paste({ body: `${'a'.repeat(49_999)}🚧` })).toMatchObject({
      truncated: true,
      body: 'a'.repeat(49_999),
    });
    const { body } = await upload(message({}, 'b'.repeat(60_000)));
    expect([body.truncated, body.body.length]).toEqual([true, 50_000]);
  });

  it('drops control characters', async () => {
    expect((await upload(message({}, 'Set\0 to\x07 grade'))).body.body).toBe('Set to grade');
  });
});

describe('the list', () => {
  it('pages newest first, also through emails of one date', async () => {
    const dates = { b: '2026-03-02', d: '2026-03-09', a: '2026-03-01', c: '2026-03-02' };
    for (const [subject, sentAt] of Object.entries(dates)) await paste({ subject, sentAt });
    expect(await subjects('limit=1')).toEqual(['d', 'c', 'b', 'a']);
  });

  it('finds every word, in any field, whatever its case or accents, and takes wildcards as text', async () => {
    await paste({ subject: 'FAÇADE anchors', sender: 'Clearspan', body: 'Now 80% done.' });
    await paste({ subject: 'Paving', body: 'Anchors of 80 mm.' });
    expect(await subjects('q=facade+CLEARSPAN+done')).toEqual(['FAÇADE anchors']);
    expect(await subjects('q=anchors')).toEqual(['Paving', 'FAÇADE anchors']);
    expect(await subjects('q=80%25')).toEqual(['FAÇADE anchors']);
    expect(await subjects("q=_+'+!")).toEqual([]);
  });

  it('gives the matching passage in place of the body when brief', async () => {
    await paste({ body: `${'Other news. '.repeat(50)}The culvert ships Friday.` });
    const [row] = await manager.list(`${emails}?brief=true&q=Culvert`);
    expect(row.preview).toMatch(/^….*The culvert ships Friday\.$/);
    expect(row).not.toHaveProperty('body');
  });
});

describe('deleting', () => {
  it('leaves no text in a repeated import, which does not bring the email back', async () => {
    const key = { 'idempotency-key': 'import-1' };
    const { id, projectId } = await paste({}, key);
    await manager.call('DELETE', `/emails/${id}`);
    expect(await paste({}, key)).toEqual({ id, projectId, deleted: true });
    expect((await manager.send('GET', `/emails/${id}`)).status).toBe(404);
    expect(await manager.list(emails)).toEqual([]);
    expect(await paste()).toMatchObject({ duplicate: false });
  });
});

it("is for the project's managers alone", async () => {
  const { id } = await paste();
  const outsider = (await createCrew(server)).manager;
  const requests = [
    ['GET', emails],
    ['POST', emails, PASTED],
    ['GET', `/emails/${id}`],
    ['DELETE', `/emails/${id}`],
  ];
  for (const [person, status] of [
    [crew.field, 403],
    [crew.contractor, 403],
    [outsider, 404],
  ]) {
    for (const request of requests) expect((await person.send(...request)).status).toBe(status);
  }
});
