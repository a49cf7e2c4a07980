import { button, expectAccessible, field, heading, shown } from './support/phone.js';
import { expect, test } from './support/test.js';

const openChat = (phoneOf, site) => phoneOf(site.manager, { path: `projects/${site.project.id}/ask` });

const answers = (phone) => phone.getByRole('article', { name: 'Answer' });

async function ask(phone, question) {
  await field(phone, 'Your question').fill(question);
  await button(phone, 'Ask').tap();
}

test('a suggestion is answered, kept, and shown on the map', async ({ site, phoneOf }) => {
  await site.sendTicket({ title: 'Repair the silt fence', dueDate: '2020-01-01' });
  await site.sendTicket({ title: 'Sweep the entrance' });
  const phone = await openChat(phoneOf, site);
  await expect(button(phone, "What's overdue?")).toBeVisible();
  await expectAccessible(phone);
  await button(phone, "What's overdue?").tap();
  await expect(answers(phone)).toContainText('Repair the silt fence');
  await expect(answers(phone)).not.toContainText('Sweep');
  await expectAccessible(phone);

  await phone.reload();
  await button(phone, 'Show on map').tap();
  await expect(heading(phone, '1 ticket from the answer')).toBeVisible();
  await expect(button(phone, /Repair the silt fence/)).toBeVisible();
  await expect(button(phone, /Sweep the entrance/)).toBeHidden();
  await phone.goBack();
  await expect(heading(phone, 'Ask Status')).toBeVisible();
  await button(phone, 'Show on map').tap();
  await button(phone, 'Back').tap();
  await expect(answers(phone)).toBeVisible();
});

test('in a long conversation, a new answer is shown from its question and stays there', async ({ site, phoneOf }) => {
  for (const lot of [1, 2, 3, 4, 5, 6]) await site.sendTicket({ title: `Repair the silt fence behind lot ${lot}` });
  for (let count = 0; count < 11; count++) {
    await site.manager.call('POST', `${site.path}/assistant`, { question: 'What is open?' });
  }
  const phone = await openChat(phoneOf, site);
  await expect(answers(phone)).toHaveCount(10);

  // The refetch must find nothing to take away above the answer, so it is never answered here.
  await phone.route(/\/assistant\?/, () => {});
  await ask(phone, 'Where are we on the silt fence?');
  const question = shown(phone, 'Where are we on the silt fence?');
  await expect(question.locator('../..').getByRole('article')).toBeVisible();
  await expect(answers(phone)).toHaveCount(10);
  await expect(question).toBeInViewport();
});

test('a question waits while too long or offline, and a lost reply is retried once', async ({ site, phoneOf }) => {
  const phone = await openChat(phoneOf, site);
  await field(phone, 'Your question').fill('a'.repeat(501));
  await expect(shown(phone, 'at most 500 characters')).toBeVisible();
  await expect(button(phone, 'Ask')).toBeDisabled();

  await field(phone, 'Your question').fill('Any news on paving?');
  await phone.context().setOffline(true);
  await expect(shown(phone, 'Connect to ask a question.')).toBeVisible();
  await expect(button(phone, 'Ask')).toBeDisabled();
  await phone.context().setOffline(false);

  await phone.route('**/assistant', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(phone, 'Ask').tap();
  await expect(shown(phone, 'No answer came')).toBeVisible();
  await button(phone, 'Retry').tap();
  await expect(answers(phone)).toHaveCount(1);
  expect((await site.manager.call('GET', `${site.path}/assistant`)).items).toHaveLength(2);
});

test('an email opens at its quoted passage, and deleting it takes back the answer', async ({ site, phoneOf }) => {
  const body = `${'Crews worked as planned.\n\n'.repeat(60)}The transformer delivery slipped to June 9.`;
  const email = await site.manager.call('POST', `${site.path}/emails`, {
    subject: 'Weekly report',
    sender: 'Brightwire',
    body,
  });
  const phone = await openChat(phoneOf, site);
  await ask(phone, 'When is the transformer delivery?');
  await answers(phone)
    .getByRole('link', { name: /Weekly report/ })
    .tap();
  await expect(phone.getByTestId('quoted-passage')).toBeInViewport();
  await expect(phone.getByTestId('quoted-passage')).toContainText('June 9');

  await site.manager.call('DELETE', `/emails/${email.id}`);
  await expect(shown(phone, 'This email was deleted')).toBeVisible();
  await button(phone, 'Back').tap();
  await expect(shown(phone, 'has since been deleted')).toBeVisible();
  await expect(phone.getByText('June 9')).toHaveCount(0);
});

test('at a desk, a question and its follow-up need only the keyboard', async ({ site, phoneOf }) => {
  await site.sendTicket({ title: 'Repair the silt fence' });
  const desk = { viewport: { width: 1280, height: 760 }, isMobile: false, hasTouch: false };
  const page = await phoneOf(null, { ...desk, path: `projects/${site.project.id}/ask` });
  async function enter(name, text) {
    await expect(field(page, name)).toBeFocused();
    await page.keyboard.type(text);
  }
  await enter('E-mail address', `${site.manager.email}\n`);
  await enter('Code', '000000');
  await enter('Your question', 'What is open?\n');
  await expect(button(page, "What's overdue?")).toBeVisible();
  await expect(answers(page)).toHaveCount(1);
  await enter('Your question', 'Who has it?\n');
  await expect(answers(page)).toHaveCount(2);
});
