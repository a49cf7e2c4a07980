// What a person does on Ticket Detail and Complete Ticket.
import { expect } from '@playwright/test';
import { button, heading } from './phone.js';

export const ticketPage = ({ id }) => `tickets/${id}`;

/** The row of badges: status, priority, "Pending sync". */
export const ticketState = (page) => page.getByTestId('ticket-state').filter({ visible: true });

export const section = (page, name) => page.getByRole('region', { name });

export async function openCompletion(page) {
  await button(page, 'Complete').tap();
  await expect(heading(page, /^Complete/)).toBeVisible();
}

export async function pickFromLibrary(page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Library').tap()]);
  await chooser.setFiles(files);
}

/** Waits, as a person would, until the camera shows a picture. */
export async function pressShutter(page) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await button(page, 'Shutter').tap();
  await expect(button(page, 'Shutter')).toBeHidden();
}
