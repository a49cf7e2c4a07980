import sharp from 'sharp';
import { alertBanner, button, expectAccessible, field, projectIsKept, shown } from './support/phone.js';
import { picture, SITE_CENTRE } from './support/site.js';
import { expect, test } from './support/test.js';
import { openCompletion, pickFromLibrary, section, ticketPage, ticketState } from './support/ticket-screens.js';

const NOTE = 'Cleared the inlet and reset the grate.';
const CHANGED = 'This ticket changed; review and retry';

const expectDrawn = (tile) =>
  expect.poll(() => tile.locator('img').evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);

async function expectCopyOf(phone, tile) {
  await tile.tap();
  const [download] = await Promise.all([phone.waitForEvent('download'), button(phone, 'Save a copy').tap()]);
  expect(download.suggestedFilename()).toMatch(/\.jpg$/);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 900 });
  await button(phone, 'Close').tap();
}

async function completeOffline(phone) {
  await expect(button(phone, 'Complete')).toBeVisible();
  await phone.context().setOffline(true);
  await openCompletion(phone);
  await pickFromLibrary(phone, await picture());
  await field(phone, 'Note').fill(NOTE);
  await button(phone, 'Submit').tap();
  await expect(ticketState(phone)).toContainText('Pending sync');
}

test('a whole completion made offline survives reloads and arrives in order', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Inlet is clogged' });
  await site.field.upload(`/tickets/${ticket.id}/photos`, { kind: 'issue' }, await picture());
  const assignor = await phoneOf(site.field);
  const phone = await phoneOf(site.contractor, { path: ticketPage(ticket), at: SITE_CENTRE });
  await expectDrawn(button(phone, 'Before photo 1'));
  await projectIsKept(phone, site.project);
  await phone.context().setOffline(true);

  await button(phone, 'Start').tap();
  await button(phone, 'Add a comment').tap();
  await field(phone, 'Comment').fill('On it now.');
  await button(phone, 'Post').tap();
  await openCompletion(phone);
  await field(phone, 'Note').fill(NOTE);
  await pickFromLibrary(phone, [await picture({ color: 'green' }), await picture({ color: 'blue' })]);
  await expect(button(phone, 'Remove photo 2')).toBeEnabled();

  await test.step('half done, it survives a reload and is pointed to from the ticket', async () => {
    await button(phone, 'Back').tap();
    await expect(shown(phone, 'You have 2 photos not submitted yet.')).toBeVisible();
    await phone.reload();
    await openCompletion(phone);
    await expect(field(phone, 'Note')).toHaveValue(NOTE);
    await expectDrawn(button(phone, 'Before photo'));
  });

  await button(phone, 'Submit').tap();
  await expect(shown(phone, 'Saved on this phone')).toBeVisible();
  await expect(ticketState(phone)).toHaveText('CompletedPending sync');
  await phone.reload();
  await expect(ticketState(phone)).toHaveText('CompletedPending sync');
  await expectDrawn(button(phone, 'After photo 2'));
  expect((await site.field.call('GET', `/tickets/${ticket.id}`)).status).toBe('sent');

  await phone.context().setOffline(false);
  await expect(alertBanner(assignor)).toContainText('completed ticket #1');
  const { events, photos, comments } = await site.field.call('GET', `/tickets/${ticket.id}`);
  expect(events.map(({ action, note }) => [action, note])).toEqual([
    ['send', null],
    ['start', null],
    ['complete', NOTE],
  ]);
  expect(photos.map(({ kind }) => kind)).toEqual(['issue', 'completion', 'completion']);
  expect(comments.map(({ text }) => text)).toEqual(['On it now.']);
  await expect(ticketState(phone)).toHaveText('Completed');

  await site.field.call('POST', `/tickets/${ticket.id}/comments`, { text: 'Thanks.' });
  await expect(section(phone, 'Comments')).toContainText('Thanks.');
});

test('a completion that meets a conflict keeps its photo and note, and one tap retries it', async ({
  site,
  phoneOf,
}) => {
  const ticket = await site.sendTicket({ title: 'Inlet is clogged' });
  const { version } = await site.move(site.contractor, ticket, 'start');
  const phone = await phoneOf(site.contractor, { path: ticketPage(ticket) });
  await completeOffline(phone);
  await site.field.call('PATCH', `/tickets/${ticket.id}`, { version, title: 'Both inlets are clogged' });

  await phone.context().setOffline(false);
  await expect(shown(phone, CHANGED)).toBeInViewport();
  await expect(shown(phone, 'The title is now “Both inlets are clogged”.')).toBeVisible();
  await expect(shown(phone, NOTE)).toBeVisible();
  await expectDrawn(button(phone, 'Kept photo 1'));
  await expect(ticketState(phone)).toContainText('In progress');
  await expectAccessible(phone);

  await button(phone, 'Retry').tap();
  await expect(ticketState(phone)).toHaveText('Completed');
  const { events, photos } = await site.field.call('GET', `/tickets/${ticket.id}`);
  expect(events.at(-1)).toMatchObject({ action: 'complete', note: NOTE });
  expect(photos).toHaveLength(1);
});

test('a completion of a ticket that was cancelled meanwhile can be copied, and is kept until it is discarded', async ({
  site,
  phoneOf,
}) => {
  const ticket = await site.sendTicket({ title: 'Inlet is clogged' });
  await site.move(site.contractor, ticket, 'start');
  const phone = await phoneOf(site.contractor, { path: ticketPage(ticket) });
  await completeOffline(phone);
  await site.move(site.field, ticket, 'cancel');

  await phone.context().setOffline(false);
  await expect(shown(phone, CHANGED)).toBeVisible();
  await expect(shown(phone, 'It is now cancelled.')).toBeVisible();
  await expect(button(phone, 'Retry')).toBeHidden();
  await phone.reload();
  await expectDrawn(button(phone, 'Kept photo 1'));
  await expectCopyOf(phone, button(phone, 'Kept photo 1'));
  await phone.goto('./waiting');
  await expectCopyOf(phone, button(phone, 'Kept photo'));
  await expect(shown(phone, 'to a ticket that is cancelled')).toBeVisible();
  await expect(button(phone, 'Retry')).toBeHidden();
  await button(phone, /^#1 · Inlet/).tap();

  await button(phone, 'Discard').tap();
  await button(phone, 'Discard it').tap();
  await expect(ticketState(phone)).toHaveText('Cancelled');
  await expect(shown(phone, CHANGED)).toBeHidden();
});

test('a photo can be copied when its ticket is cancelled before Submit', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Inlet is clogged' });
  await site.move(site.contractor, ticket, 'start');
  const phone = await phoneOf(site.contractor, { path: ticketPage(ticket) });
  await openCompletion(phone);
  await pickFromLibrary(phone, await picture());
  await expect(button(phone, 'Submit')).toBeEnabled();
  await site.move(site.field, ticket, 'cancel');

  await expect(shown(phone, 'Tap a photo to save a copy.')).toBeVisible();
  await expectCopyOf(phone, button(phone, 'Photo 1'));
});
