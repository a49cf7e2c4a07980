// What a person does on any screen.
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// Screens under the top one stay in the page, hidden.
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) => page.getByRole('textbox', { name });

export const tab = (page, name) => page.getByRole('tab', { name });

export const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

export const alertBanner = (page) => page.getByRole('button', { name: /^New alert/ });

export async function signIn(page, { email }) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').tap();
  await field(page, 'Code').fill('000000');
  await expect(field(page, 'Code')).toBeHidden();
}

export async function openProject(page, { name }) {
  await button(page, new RegExp(`^${name}`)).tap();
  await expect(heading(page, name)).toBeVisible();
}

/** Resolves once the page could reload with no connection. */
export const shellIsKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** The same, and then show the project with its people, plans and tickets. What is on screen is stored a little later. */
export async function projectIsKept(page, { id }) {
  const rows = [['projects'], ['project', id, 'people'], ['project', id, 'plans'], ['tickets', id]];
  await shellIsKept(page);
  await page.waitForFunction(
    (names) => names.every((name) => Object.keys(localStorage).some((key) => key.endsWith(name))),
    rows.map((row) => JSON.stringify(row)),
  );
}

export async function expectAccessible(page) {
  // Text that is still fading in lacks contrast. Only spinners run for ever.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(({ playState, effect }) => playState !== 'running' || effect.getComputedTiming().endTime === Infinity),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`)).toEqual(
    [],
  );
}
