import { distanceBetween } from '../../domain/geometry.js';
import { chooseFile, pins, placeOnPlan, planImage } from '../support/map.js';
import { button, expectAccessible, field, openProject, shown } from '../support/phone.js';
import { createSite, picture, PLAN_BOUNDS } from '../support/site.js';
import { expect, test } from '../support/test.js';

test('2. Plan alignment', async ({ server, phoneOf }) => {
  const site = await createSite(server.url, { plan: false });
  const landmark = { lat: 39.5005, lng: -98.349 };
  await site.sendTicket({ title: 'Survey stake', ...landmark });
  const page = await phoneOf(site.manager);
  await openProject(page, site.project);
  await expect(shown(page, 'No site plan uploaded')).toBeVisible();

  await button(page, 'Add one').tap();
  await chooseFile(page, 'Add plan', await picture({ width: 1540, height: 1000, format: 'png' }));
  await field(page, 'South-west corner').fill('39,499 −98,352');
  await field(page, 'North-east corner').fill('39°30′03.6″N 98°20′52.8″W');
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await expect(shown(page, 'Active')).toBeVisible();
  await button(page, 'Open Site Map').tap();

  const [plan] = (await site.manager.call('GET', `${site.path}/plans`)).items;
  for (const [name, degrees] of Object.entries(PLAN_BOUNDS)) expect(plan[name]).toBeCloseTo(degrees, 7);
  await expect(planImage(page)).toBeVisible();
  async function pinnedAt() {
    const pin = await pins(page, /Survey stake/).boundingBox();
    return placeOnPlan(page, { x: pin.x + pin.width / 2, y: pin.y + pin.height });
  }
  // The map is fitted anew as the notes around it come and go.
  await expect.poll(async () => distanceBetween(await pinnedAt(), landmark)).toBeLessThan(2);
});
