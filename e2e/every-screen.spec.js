import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { SAMPLE_PEOPLE } from '../server/sample/people.js';
import { pointAt } from '../server/sample/site.js';
import { sidewaysOverflow, smallTargets } from './support/layout.js';
import { signUp } from './support/person.js';
import { expectAccessible, shown, signIn } from './support/phone.js';
import { expect, test } from './support/test.js';

test.use({ serverSettings: { SAMPLE: 'on' } });

const APP = join(import.meta.dirname, '../mobile/src/app');

/** Those that screens.js registers, wherever they lie, and the tabs and sign-in beside them. */
function allScreens() {
  const registered = readFileSync(join(APP, 'screens.js'), 'utf8').match(/(?<=^import )\w+/gm);
  const files = readdirSync(APP, { recursive: true }).filter((file) => /(?<!Navigator|\.test)\.jsx$/.test(file));
  return [...new Set([...registered, ...files.map((file) => basename(file, '.jsx'))])].sort();
}

/** For each person, `{ screen: [its link, text that shows once it has loaded] }`. */
async function tours(manager) {
  const list = async (path) => (await manager.call('GET', `/${path}`)).items;
  const [project] = await list('projects');
  const path = `projects/${project.id}`;
  const [[plan], [email], tickets] = await Promise.all(
    ['plans', 'emails', 'tickets'].map((of) => list(`${path}/${of}`)),
  );
  const returned = tickets.find(({ status }) => status === 'completed');
  const started = tickets.find(({ status, priority }) => status === 'in_progress' && priority === 'urgent');
  await manager.call('POST', `/${path}/assistant`, { question: 'Where are we on drainage?' });
  return {
    manager: {
      Projects: ['', project.name],
      SiteMap: [path, plan.name],
      Settings: ['settings', manager.email],
      NewTicket: [`${path}/ticket?lat=${started.lat}&lng=${started.lng}`, 'Keystone Concrete'],
      TicketDetail: [`tickets/${returned.id}`, 'Reset 45 ft'],
      ComparePhotos: [`tickets/${returned.id}/photos`, 'Accept'],
      ProjectForm: [`project/${project.id}`, 'Archive project'],
      SitePlans: [`${path}/plans`, plan.name],
      AlignPlan: [`${path}/align?planId=${plan.id}`, 'SW'],
      Members: [`${path}/members`, SAMPLE_PEOPLE.field.email],
      AskStatus: [`${path}/ask`, 'Sources'],
      AnswerMap: [`${path}/answer-map?ticketIds=${returned.id},${started.id}`, '2 tickets from the answer'],
      ProjectEmails: [`${path}/emails`, email.subject],
      EmailDetail: [`${path}/emails/${email.id}`, email.subject],
      PasteEmail: [`${path}/paste-email`, 'Sender'],
    },
    contractor: {
      MyTickets: ['my-tickets', started.title],
      Alerts: ['alerts', 'sent you ticket'],
      Navigate: [`tickets/${started.id}/navigate`, /\d ft/],
      CompleteTicket: [`tickets/${started.id}/complete`, 'Take photo'],
      Outbox: ['waiting', 'Everything is sent'],
    },
  };
}

test('every screen is accessible, fits a small phone and suits a glove', async ({ server, phoneOf }) => {
  test.slow();
  const { displayName, email } = SAMPLE_PEOPLE.manager;
  const visited = new Set();

  const inspect = (page, screen, text) =>
    test.step(screen, async () => {
      await expect(shown(page, text)).toBeVisible();
      expect.soft(await sidewaysOverflow(page), `past the edge of ${screen}`).toEqual([]);
      expect.soft(await smallTargets(page), `too small on ${screen}`).toEqual([]);
      await expectAccessible(page);
      visited.add(screen);
    });

  for (const [who, tour] of Object.entries(await tours(await signUp(server.url, displayName, email)))) {
    const page = await phoneOf(null, { viewport: { width: 360, height: 640 }, at: pointAt([700, 400]) });
    await inspect(page, 'SignIn', 'Send code');
    await signIn(page, SAMPLE_PEOPLE[who]);
    for (const [screen, [link, text]] of Object.entries(tour)) {
      await page.goto(`./${link}`);
      await inspect(page, screen, text);
    }
  }
  expect([...visited].sort()).toEqual(allScreens());
});
