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

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`)).toEqual(
    [],
  );
}
