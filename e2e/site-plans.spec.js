import { centreOf, chooseFile, drag } from './support/map.js';
import { button, expectAccessible, field, shown } from './support/phone.js';
import { picture, PLAN_BOUNDS } from './support/site.js';
import { expect, test } from './support/test.js';

const handle = (page, name) => page.getByRole('img', { name });

test('a second sheet is checked, aligned by hand, made active and deleted', async ({ site, phoneOf }) => {
  const at = { lat: 39.4991, lng: -98.3519 };
  const page = await phoneOf(site.manager, { at, path: `projects/${site.project.id}/plans` });
  const plans = async () => (await site.manager.call('GET', `${site.path}/plans`)).items;

  const refusals = [
    [
      { name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
      'export the sheet as an image',
    ],
    [{ name: 'plan.png', mimeType: 'image/png', buffer: Buffer.from('cut short') }, 'cannot be read'],
    [{ name: 'plan.png', mimeType: 'image/png', buffer: Buffer.alloc(20 * 1024 * 1024 + 1) }, 'the limit is 20 MB'],
  ];
  for (const [file, message] of refusals) {
    await chooseFile(page, 'Add plan', file);
    await expect(shown(page, message)).toBeVisible();
  }
  await expectAccessible(page);

  await chooseFile(page, 'Add plan', { ...(await picture({ width: 1540, height: 1000 })), name: 'C-2_Grading.jpg' });
  const [southWest, northEast] = [field(page, 'South-west corner'), field(page, 'North-east corner')];
  await southWest.fill('39.501, -98.348');
  await northEast.fill('39.499, -98.352');
  await button(page, 'Save').tap();
  await expect(shown(page, 'corners are swapped')).toBeVisible();
  await northEast.fill('39.501, -98.348');
  await button(page, 'Use my position for the south-west corner').tap();
  await expect(southWest).toHaveValue('39.499100, -98.351900');

  const corner = handle(page, 'Drag the north-east corner');
  await corner.hover();
  const from = await centreOf(corner);
  await drag(page, from, { x: -60, y: 39 });
  const to = await centreOf(corner);
  expect(Math.hypot(to.x - from.x + 60, to.y - from.y - 39)).toBeLessThan(4);
  await expect(southWest).toHaveValue('39.499100, -98.351900');

  const slider = page.getByRole('slider', { name: 'Opacity' });
  await drag(page, await centreOf(slider), { x: -150, y: 0 });
  await expect(shown(page, '20%')).toBeVisible();
  await button(page, 'Save').tap();

  const card = page.getByRole('group', { name: 'C-2 Grading' });
  await button(card, 'Make active').tap();
  await expect(card.getByText('Active', { exact: true })).toBeVisible();
  const added = (await plans()).find(({ name }) => name === 'C-2 Grading');
  expect(added).toMatchObject({ swLat: at.lat, swLng: at.lng, opacity: 0.2 });
  expect(added.neLng).toBeLessThan(PLAN_BOUNDS.neLng - 0.0005);

  await button(card, 'Align').tap();
  await drag(page, await centreOf(handle(page, 'Move the sheet')), { x: 40, y: 0 });
  await button(page, 'Back').tap();
  await button(page, 'Stay').tap();
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await button(page, 'Save').tap();
  await expect(shown(page, 'Connect to change the site plans')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, /^Offline/)).toBeHidden();
  await button(page, 'Save').tap();
  await expect.poll(async () => (await plans()).find(({ id }) => id === added.id).swLng).toBeGreaterThan(at.lng);

  await button(page, 'Delete C-2 Grading').tap();
  await button(page, 'Delete plan').tap();
  await expect(card).toBeHidden();
  expect(await plans()).toHaveLength(1);
});
