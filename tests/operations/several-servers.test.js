import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { launchServer } from '../../e2e/support/server.js';
import { findProgram } from '../../scripts/programs.js';
import { createCrew } from '../../server/testing/crew.js';
import { eventually, newAddress } from '../../server/testing/person.js';
import { createDatabase, startPostgres } from '../../server/testing/postgres.js';
import { startSeaweed } from '../../server/testing/seaweed.js';
import { startSmtp } from '../../server/testing/smtp.js';
import { PHOTO, photoRequest, planRequest } from '../../server/testing/uploads.js';
import { expectNothingLost, workSteadily } from './steady-work.js';

// These servers run on the real clock: an alert is mailed after 15 s, and a dead server's claim ends after 15 s.
const afterMailDelay = (read) => expect.poll(read, { timeout: 50_000, interval: 100 });

describe.skipIf(!findProgram('postgres') || !findProgram('weed'))('two servers on PostgreSQL and S3', () => {
  let postgres, seaweed, smtp, bucket, east, west;

  beforeAll(async () => {
    [postgres, seaweed, smtp] = await Promise.all([startPostgres(), startSeaweed(), startSmtp()]);
    bucket = await seaweed.createBucket();
    const DATABASE_URL = await createDatabase(postgres.url);
    const env = { DATABASE_URL, ...bucket.env, SMTP_URL: smtp.url, DATA_DIR: ':memory:', RATE_LIMITS: 'off' };
    [east, west] = await Promise.all(
      ['east', 'west'].map((name) => launchServer({ ...env, MAIL_FROM: `${name}@jobsite.example` })),
    );
  });

  afterAll(async () => {
    await Promise.all([east?.stop(), west?.stop()]);
    await Promise.all([postgres?.stop(), seaweed?.stop(), smtp?.close()]);
  });

  it('alert a contractor on the other, where the photo opens and the assistant knows of it', async () => {
    const crew = await createCrew(east);
    const [contractor, manager] = [crew.contractor.on(west), crew.manager.on(west)];
    const ask = () =>
      manager.call('POST', `${crew.path}/assistant`, { question: 'What is the status of the culvert?' });
    expect((await ask()).sourceTicketIds).toEqual([]);

    const socket = await contractor.connect();
    // Too long for one PostgreSQL notification.
    const ticket = await crew.ticket({ title: 'Culvert is blocked', description: '🚧'.repeat(1000) });
    expect(await socket.next('ticket:sent')).toMatchObject({ ticket });
    const photo = await crew.field.call(...photoRequest(ticket));
    expect(await contractor.call('GET', photo.url)).toEqual(PHOTO);
    expect((await ask()).sourceTicketIds).toEqual([ticket.id]);
  });

  it('both cut a removed member off', async () => {
    const crew = await createCrew(east);
    const photo = await crew.field.call(...photoRequest(await crew.ticket()));
    const member = await crew.join('field');
    const removed = await Promise.all([east, west].map((server) => member.on(server).connect()));
    const staying = await Promise.all([east, west].map((server) => crew.field.on(server).connect()));
    await crew.manager.call('DELETE', member.membershipPath);
    await Promise.all(removed.map((socket) => socket.next('project:removed')));

    const ticket = await crew.ticket();
    const heardOfIt = (socket) => socket.heard('ticket:updated').some((update) => update.ticket.id === ticket.id);
    await eventually(() => expect(staying.map(heardOfIt)).toEqual([true, true]));
    for (const server of [east, west]) {
      for (const path of [`/tickets/${ticket.id}`, photo.url])
        expect((await member.on(server).send('GET', path)).status).toBe(404);
    }
    expect(removed.map(heardOfIt)).toEqual([false, false]);
  });

  it("store a photo once when its repeat reaches the other, and remove a deleted project's files", async () => {
    const [crew, before] = [await createCrew(east), await bucket.keys()];
    const ticket = await crew.ticket();
    const upload = (server) => crew.field.on(server).call(...photoRequest(ticket), { 'idempotency-key': 'twice' });
    const [photo, repeat] = await Promise.all([east, west].map(upload));
    expect(repeat).toEqual(photo);
    await crew.manager.call(...planRequest(crew));
    expect(await bucket.keys()).toHaveLength(before.length + 5);
    await crew.manager.on(west).call('DELETE', crew.path, { name: crew.project.name });
    expect(await bucket.keys()).toEqual(before);
  });

  it('number without gaps, and lose nothing when one is killed', async () => {
    const crew = await createCrew(east);
    const work = workSteadily(crew, [east, west], 8);
    await work.more(20);
    await east.stop();
    await work.more(20);
    await expectNothingLost(crew, west, await work.stop());
    await east.start();
  });

  it('send each mail once, and repeat one that a killed server left with the same Message-ID', async () => {
    const crew = await createCrew(east);
    const invite = (server, email) =>
      crew.manager.on(server).call('POST', `${crew.path}/members`, { email, role: 'field' });
    const invited = Array.from({ length: 12 }, () => newAddress());
    await Promise.all(invited.map((email, index) => invite(index % 2 ? east : west, email)));
    await Promise.all(invited.map((email) => smtp.firstMailTo(email)));
    const ticket = await crew.ticket({ title: 'Gate is off its hinges' });
    await afterMailDelay(async () => (await crew.field.read(ticket)).receipt.emailedAt).toBeTruthy();

    // The SMTP server has this one, and has not yet said so.
    smtp.delayMs = 20_000;
    const interrupted = newAddress();
    await invite(east, interrupted);
    const first = await smtp.firstMailTo(interrupted);
    const sender = first.from.address.includes('east') ? east : west;
    await sender.stop();
    smtp.delayMs = 0;
    await afterMailDelay(() => smtp.mailsTo(interrupted)).toHaveLength(2);
    await sender.start();

    const [, second] = smtp.mailsTo(interrupted);
    expect(second.from.address).not.toBe(first.from.address);
    expect([first.messageId, second.messageId]).toEqual([expect.stringContaining('@'), first.messageId]);
    expect(invited.map((email) => smtp.mailsTo(email).length)).toEqual(invited.map(() => 1));
    expect(smtp.mailsTo(crew.contractor.email, /hinges/)).toHaveLength(1);
  });

  it('say so while the database is lost, and alert across again once it is back', async () => {
    const crew = await createCrew(east);
    // A server that cannot check a socket's session drops it, and a phone connects again.
    const socket = await crew.contractor.on(west).connect({ reconnection: true });
    await postgres.pause();
    await expect(crew.ticket()).rejects.toThrow(/503 The server cannot reach its storage/);
    await postgres.resume();
    await eventually(async () => {
      await crew.ticket();
      expect(socket.heard('ticket:sent')).not.toEqual([]);
    });
  });
});
