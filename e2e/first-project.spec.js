import { chooseFile, storedTickets, writeTicket } from './support/map.js';
import { newAddress, signUp } from './support/person.js';
import { button, field, heading, shown } from './support/phone.js';
import { createSite, picture } from './support/site.js';
import { expect, test } from './support/test.js';

const loseNextReply = (page, url) =>
  page.route(url, (route) =>
    route.request().method() === 'POST'
      ? route
          .fetch()
          .then(() => route.abort())
          .then(() => page.unroute(url))
      : route.fallback(),
  );

async function alignNewSheet(page) {
  await chooseFile(page, 'Add plan', await picture({ width: 1540, height: 1000 }));
  await expect(page.getByRole('img', { name: 'The chosen sheet' })).toBeVisible();
  await field(page, 'South-west corner').fill('39.499, -98.352');
  await field(page, 'North-east corner').fill('39.501, -98.348');
}

test('a new owner is led from their name to the first ticket', async ({ server, phoneOf }) => {
  const email = newAddress('jq');
  const page = await phoneOf({ email }, { viewport: { width: 360, height: 640 } });
  await button(page, 'Change name').tap();
  await field(page, 'Name').fill('Quarry Holdings');
  await field(page, 'Name').press('Enter');
  await expect(shown(page, 'Others see you as')).toBeHidden();

  await button(page, 'New project').tap();
  await field(page, 'Name').fill('Quarry Road');
  await button(page, 'Save').tap();
  await alignNewSheet(page);
  await button(page, 'Save').tap();
  await button(page, 'Next: invite a contractor').tap();
  await button(page, 'Invite').tap();
  await field(page, 'E-mail address').fill(newAddress('paving'));
  await button(page, 'Send invitation').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Quarry Holdings')).toBeVisible();
  await button(page, 'Next: pin the first ticket').tap();
  await writeTicket(page, 'Stake the entrance');
  await button(page, 'Send').tap();

  const manager = await signUp(server.url, 'Quarry Holdings', email);
  const [{ id }] = (await manager.call('GET', '/projects')).items;
  expect(await storedTickets({ manager, path: `/projects/${id}` }, 1)).toMatchObject([{ status: 'sent' }]);
});

test('a guessed name can be kept, and is not asked about again', async ({ phoneOf }) => {
  const page = await phoneOf({ email: newAddress('acme') });
  await button(page, 'That’s fine').tap();
  await expect(shown(page, 'Others see you as')).toBeHidden();
  await page.reload();
  await expect(shown(page, 'No projects yet')).toBeVisible();
  await expect(shown(page, 'Others see you as')).toBeHidden();
});

test('lost replies and second tries make one project and one plan, as last typed', async ({ server, phoneOf }) => {
  const owner = await signUp(server.url, 'Owner');
  const page = await phoneOf(owner, { path: 'project' });
  const namesAt = async (path) => (await owner.call('GET', path)).items.map(({ name }) => name);

  async function saveTwice(url, name) {
    await loseNextReply(page, url);
    await field(page, 'Name').fill('First try');
    await button(page, 'Save').tap();
    await expect(shown(page, "Can't reach the server")).toBeVisible();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').dblclick();
    await expect(heading(page, 'Site Plans')).toBeVisible();
  }

  await saveTwice(`${server.url}/projects`, 'Quarry Road');
  expect(await namesAt('/projects')).toEqual(['Quarry Road']);

  const plans = `/projects/${(await owner.call('GET', '/projects')).items[0].id}/plans`;
  await alignNewSheet(page);
  await saveTwice(server.url + plans, 'C-1');
  expect(await namesAt(plans)).toEqual(['C-1']);
});

test("a typed project is not lost to Back, the browser's Back or a reload without a question", async ({
  site,
  phoneOf,
}) => {
  const page = await phoneOf(site.manager);
  await button(page, 'New project').tap();
  await field(page, 'Name').fill('Mill Lane');
  await button(page, 'Back').tap();
  await button(page, 'Stay').tap();
  await page.goBack();
  await button(page, 'Stay').tap();

  const [question] = await Promise.all([
    page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type())),
    page.evaluate(() => location.reload()),
  ]);
  expect(question).toBe('beforeunload');
  await expect(field(page, 'Name')).toHaveValue('Mill Lane');

  await button(page, 'Back').tap();
  await button(page, 'Leave').tap();
  await expect(heading(page, 'Projects')).toBeVisible();
});

test("a first sheet that starts at the owner's desk is called a guess", async ({ server, phoneOf }) => {
  const { manager, project } = await createSite(server.url, { plan: false });
  const page = await phoneOf(manager, { at: { lat: 41, lng: -96 }, path: `projects/${project.id}/plans` });
  await chooseFile(page, 'Add plan', await picture());
  await expect(shown(page, 'only a guess')).toBeVisible();
  await field(page, 'South-west corner').fill('39.499, -98.352');
  await expect(shown(page, 'only a guess')).toBeHidden();
});
