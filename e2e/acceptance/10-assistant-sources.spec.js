import { button, field, heading, openProject, shown } from '../support/phone.js';
import { expect, test } from '../support/test.js';

const DRAINAGE = ['Clear the blocked culvert', 'Ponding at lot 14', 'Reset the storm inlet grate'];
const PASSAGE = 'The drainage inspection has moved to March 12';

test('10. Assistant sources', async ({ site, phoneOf }) => {
  for (const title of [...DRAINAGE, 'Repaint the stop bar']) await site.sendTicket({ title });
  const addEmail = (subject, body) =>
    site.manager.call('POST', `${site.path}/emails`, { subject, body, sender: 'County Works' });
  await addEmail('Drainage inspection', `Hello,\n\n${PASSAGE}.\n\nRegards`);
  await addEmail('Holiday hours', 'The office closes at noon on Friday.');

  const phone = await phoneOf(site.manager);
  await openProject(phone, site.project);
  await button(phone, /menu/i).tap();
  await button(phone, 'Ask Status').tap();
  await field(phone, 'Your question').fill("What's the drainage status?");
  await button(phone, 'Ask').tap();

  const answer = phone.getByRole('article', { name: 'Answer' });
  const source = (name) => answer.getByRole('button', { name });
  for (const name of [...DRAINAGE, 'Drainage inspection']) await expect(source(name)).toBeVisible();
  await expect(answer).not.toContainText(/stop bar|Holiday/);

  await source(DRAINAGE[1]).tap();
  await expect(heading(phone, /#2/)).toBeVisible();
  await expect(shown(phone, DRAINAGE[1])).toBeVisible();
  await button(phone, 'Back').tap();

  await source('Drainage inspection').tap();
  await expect(heading(phone, 'Email')).toBeVisible();
  await expect(phone.getByTestId('quoted-passage')).toContainText(PASSAGE);
});
