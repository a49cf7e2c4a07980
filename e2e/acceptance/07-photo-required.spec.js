import { alertBanner, button, expectAccessible, field, heading, shown } from '../support/phone.js';
import { picture, SITE_CENTRE } from '../support/site.js';
import { expect, test } from '../support/test.js';
import { openCompletion, pressShutter, ticketPage, ticketState } from '../support/ticket-screens.js';

test('7. Photo required', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Silt fence is down' });
  await site.field.upload(`/tickets/${ticket.id}/photos`, { kind: 'issue' }, await picture());
  await site.move(site.contractor, ticket, 'start');
  const assignor = await phoneOf(site.field);
  const phone = await phoneOf(site.contractor, { path: ticketPage(ticket), at: SITE_CENTRE, permissions: ['camera'] });

  await openCompletion(phone);
  await field(phone, 'Note').fill('Re-staked 40 ft of fence.');
  await expect(button(phone, 'Submit')).toBeDisabled();

  await button(phone, 'Take photo').tap();
  await expect(phone.getByRole('switch', { name: 'Overlay the before photo' })).toBeVisible();
  await pressShutter(phone);
  await button(phone, 'Remove photo 1').tap();
  await expect(button(phone, 'Submit')).toBeDisabled();

  await button(phone, 'Take photo').tap();
  await pressShutter(phone);
  await button(phone, 'Retake photo 1').tap();
  await pressShutter(phone);
  await expect(button(phone, 'Submit')).toBeEnabled();
  await expectAccessible(phone);
  await button(phone, 'Submit').tap();
  await expect(ticketState(phone)).toHaveText('Completed');

  expect((await site.field.call('GET', `/tickets/${ticket.id}`)).photos[1].width).toBe(2048);

  await expect(alertBanner(assignor)).toContainText('Acme Grading completed ticket #1');
  await alertBanner(assignor).tap();
  await expect(button(assignor, 'Before photo 1')).toBeInViewport();
  await expect(button(assignor, 'After photo 1')).toBeInViewport();
  await expect(button(assignor, 'After photo 2')).toBeHidden();
  await expect(shown(assignor, /^0 ft from the pin/)).toBeVisible();
  await expect(shown(assignor, 'Re-staked 40 ft of fence.')).toBeVisible();
  await expectAccessible(assignor);

  await test.step('the photos open full screen and zoom, and Accept is one tap', async () => {
    await button(assignor, 'After photo 1').tap();
    await expect(heading(assignor, 'Before and after')).toBeVisible();
    const after = assignor.getByRole('img', { name: 'after photo 1' });
    const { width } = await after.boundingBox();
    await button(assignor, 'Zoom after photo 1').tap();
    await expect.poll(async () => (await after.boundingBox()).width).toBeCloseTo(width * 2, 0);
    await expectAccessible(assignor);
    await button(assignor, 'Accept').tap();
    await expect(ticketState(phone)).toHaveText('Accepted');
  });
});
