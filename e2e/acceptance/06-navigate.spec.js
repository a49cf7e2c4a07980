import { button, expectAccessible, shown } from '../support/phone.js';
import { SITE_CENTRE } from '../support/site.js';
import { expect, test } from '../support/test.js';
import { ticketPage } from '../support/ticket-screens.js';

const METRES_PER_DEGREE = 111_195;

const northOfPin = (metres) => ({ ...SITE_CENTRE, lat: SITE_CENTRE.lat + metres / METRES_PER_DEGREE });

test('6. Navigate', async ({ site, phoneOf }) => {
  const ticket = await site.sendTicket({ title: 'Silt fence is down' });
  const phone = await phoneOf(site.contractor, { path: ticketPage(ticket), at: northOfPin(80), locale: 'en-CA' });
  const walkTo = (metres, accuracy = 3) => {
    const { lat, lng } = northOfPin(metres);
    return phone.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
  };
  const arrived = shown(phone, "You're at the spot");

  await button(phone, 'Navigate').tap();
  await expect(phone.getByTestId('distance')).toHaveText('80 m');
  await expect(phone.getByTestId('arrow')).toHaveAttribute('transform', 'rotate(180)');
  await expect(shown(phone, 'north is up')).toBeVisible();
  await expect(shown(phone, 'GPS ±3 m')).toBeVisible();
  await expectAccessible(phone);

  for (const metres of [40, 12, 6]) {
    await walkTo(metres);
    await expect(phone.getByTestId('distance')).toHaveText(`${metres} m`);
    await expect(arrived).toBeHidden();
  }
  await walkTo(4.8);
  await expect(arrived).toBeVisible();

  await test.step('past the pin the arrow turns round, and a weak fix widens the spot', async () => {
    await walkTo(-18);
    await expect(phone.getByTestId('arrow')).toHaveAttribute('transform', 'rotate(0)');
    await walkTo(-18, 20);
    await expect(arrived).toBeVisible();
    await expect(shown(phone, 'GPS is weak here')).toBeVisible();
  });

  await button(phone, 'Start').tap();
  await expect(button(phone, 'Complete')).toBeVisible();
  await expect.poll(async () => (await site.field.call('GET', `/tickets/${ticket.id}`)).status).toBe('in_progress');
});
