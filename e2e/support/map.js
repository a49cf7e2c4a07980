// What a person does on a map, and where things are drawn on it.
import { expect } from '@playwright/test';
import { button, field } from './phone.js';
import { PLAN_BOUNDS } from './site.js';

const REST_MS = 100;

export const planImage = (page) => page.getByRole('img', { name: 'Site plan' });

export const blueDot = (page) => page.getByRole('img', { name: 'Your position' });

export const crosshair = (page) => page.getByRole('img', { name: 'Crosshair' });

export const pins = (page, name) => page.locator('.leaflet-marker-pane').getByRole('button', { name });

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The place that the plan shows at a pixel of the page. */
export async function placeOnPlan(page, pixel, { swLat, swLng, neLat, neLng } = PLAN_BOUNDS) {
  const { x, y, width, height } = await planImage(page).boundingBox();
  return {
    lat: neLat - ((pixel.y - y) / height) * (neLat - swLat),
    lng: swLng + ((pixel.x - x) / width) * (neLng - swLng),
  };
}

/** Drags and comes to rest before letting go, so that the map does not glide on. */
export async function drag(page, from, by) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 4 });
  await page.waitForTimeout(REST_MS);
  await page.mouse.up();
}

export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).tap();
  await (await chooser).setFiles(file);
}

/** From Site Map: drops a pin, writes the title and picks the contractor. */
export async function writeTicket(page, title, contractor) {
  await expect(planImage(page)).toBeVisible();
  await button(page, /^Pin (where I stand|at the crosshair)$/).tap();
  await field(page, 'Title').fill(title);
  if (contractor) await page.getByRole('radio', { name: contractor.displayName }).tap();
}

/** The project's tickets on the server, once there are `count` of them. */
export async function storedTickets(site, count) {
  const list = () => site.manager.list(`${site.path}/tickets`);
  await expect.poll(list).toHaveLength(count);
  return (await list()).sort((a, b) => a.number - b.number);
}
