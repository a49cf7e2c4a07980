import { distanceBetween } from '../../domain/geometry.js';
import { blueDot, centreOf, placeOnPlan, planImage } from '../support/map.js';
import { button, expectAccessible, openProject, shown } from '../support/phone.js';
import { expect, test } from '../support/test.js';

test('3. Own position', async ({ site, phoneOf }) => {
  const at = { lat: 39.5004, lng: -98.351, accuracy: 20 };
  const page = await phoneOf(site.field, { at });
  await openProject(page, site.project);
  await expect(planImage(page)).toBeVisible();

  const drawnAt = async () => placeOnPlan(page, await centreOf(blueDot(page)));
  // The map is fitted anew as the notes around it come and go.
  await expect.poll(async () => distanceBetween(await drawnAt(), at)).toBeLessThan(2);
  const circle = await page.locator('.leaflet-overlay-pane path').boundingBox();
  const rim = await placeOnPlan(page, { x: circle.x, y: circle.y + circle.height / 2 });
  expect(Math.abs(distanceBetween(rim, at) - at.accuracy)).toBeLessThan(3);
  await expect(shown(page, 'You are off the plan area')).toBeHidden();
  await expectAccessible(page);

  await page.context().setGeolocation({ latitude: 39.52, longitude: -98.35, accuracy: 3 });
  await expect(shown(page, 'You are off the plan area')).toBeVisible();
  await expect(button(page, 'Pin at the crosshair')).toBeVisible();
});
