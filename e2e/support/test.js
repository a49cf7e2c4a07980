// Playwright's `test`, with a real server for each worker and a phone for each person.
import { test as base, expect } from '@playwright/test';
import { signIn } from './phone.js';
import { launchThrowaway } from './server.js';
import { createSite } from './site.js';

export { expect };

/** A time zone where it is now about noon, so that "today" stays the same day throughout a test. */
function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

export const test = base.extend({
  serverSettings: [{ SAMPLE: 'off' }, { scope: 'worker', option: true }],
  serverMode: ['local', { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings, serverMode }, use) => {
      const server = await launchThrowaway(serverSettings, serverMode);
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  site: async ({ server }, use) => use(await createSite(server.url)),

  /**
   * `await phoneOf(person, options)` opens the app in a browser of its own and signs the person in, if there is one.
   * `at` ({ lat, lng, accuracy? }) grants location; `path` is under /app/; other options are the browser context's.
   */
  phoneOf: async ({ browser, server }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (person, { at, path = '', permissions = [], ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        timezoneId: zoneAtNoon(),
        permissions: at ? ['geolocation', ...permissions] : permissions,
        geolocation: at && { latitude: at.lat, longitude: at.lng, accuracy: at.accuracy ?? 3 },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack || error.message));
      await page.goto(`./${path}`);
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
