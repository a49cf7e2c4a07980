// Every screen, drawn by the phone's own code against the real server.
import { screen, waitFor } from '@testing-library/react-native';
import { MANAGER_SCREENS, TICKET_SCREENS } from '@/app/screens';
import { fetchAll } from '@/services/api';
import { newId } from '@/services/newId';
import { followLink, see, signOut, startAndSignIn, tap, type } from '../testing/whole-app';

async function sampleRecords() {
  const [project] = await fetchAll('/projects');
  const path = `projects/${project.id}`;
  const [tickets, plans] = await Promise.all([fetchAll(`/${path}/tickets`), fetchAll(`/${path}/plans`)]);
  return { project, path, tickets, plan: plans[0] };
}

const drawn = new Set();

async function visit(name, link, ...texts) {
  await followLink(link);
  for (const text of texts) await see(text);
  drawn.add(name);
}

test("a manager's screens", async () => {
  await startAndSignIn('manager@jobsite.example');
  const { project, path, tickets, plan } = await sampleRecords();
  const [email] = await fetchAll(`/${path}/emails`);
  const completed = tickets.find(({ status }) => status === 'completed');

  await tap(new RegExp(project.name));
  await tap(/menu/i);
  await tap('Members');
  await see('field@jobsite.example');
  drawn.add('Members');

  await visit('ProjectForm', `project/${project.id}`, 'Edit project', 'Archive project');
  await visit('SitePlans', `${path}/plans`, plan.name);
  await visit('AlignPlan', `${path}/align?planId=${plan.id}`, 'Align Plan');
  await visit('ProjectEmails', `${path}/emails`, email.subject);
  await visit('EmailDetail', `${path}/emails/${email.id}`, 'Email');
  await visit('PasteEmail', `${path}/paste-email`, 'Sender');
  await visit('ComparePhotos', `tickets/${completed.id}/photos`, 'Before and after', 'Accept');
  await visit('AnswerMap', `${path}/answer-map?ticketIds=${completed.id}`, '1 ticket from the answer');
  await visit('AskStatus', `${path}/ask`);
  await type('Your question', 'Where are we on drainage?');
  await tap('Ask');
  await see(/Drainage inspection/);
  await signOut();
});

test("a field worker's screens, up to a ticket that the server has numbered", async () => {
  await startAndSignIn('field@jobsite.example');
  const { path } = await sampleRecords();
  const title = `Cone down ${newId()}`;

  await visit('NewTicket', `${path}/ticket?lat=39.5&lng=-98.35`);
  await type('Title', title);
  await tap(/Keystone Concrete/, 'radio');
  await tap('Send');
  await see(/^Pin (where I stand|at the crosshair)$/);
  await see(new RegExp(`^#\\d+ · ${title}$`));
  await visit('Outbox', 'waiting', 'Everything is sent');
  expect((await sampleRecords()).tickets.filter((ticket) => ticket.title === title)).toMatchObject([
    { status: 'sent' },
  ]);
  await signOut();
});

test("a contractor's screens, and none of a manager's", async () => {
  await startAndSignIn('contractor@jobsite.example');
  const { path, tickets } = await sampleRecords();
  const { id, title } = tickets.find(({ status }) => status === 'in_progress');

  await followLink('my-tickets');
  await see('Assigned to me');
  await followLink('alerts');
  await see(/sent you ticket/);
  await visit('TicketDetail', `tickets/${id}`, title, 'Complete');
  await visit('Navigate', `tickets/${id}/navigate`, /^Navigate to #/);
  await visit('CompleteTicket', `tickets/${id}/complete`, /^Complete #/);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await followLink(`${path}/ask`);
  await see('For managers only');
  await signOut();
});

test('a new owner names themselves, is asked before losing a typed project, and saves it', async () => {
  await startAndSignIn(`owner.${newId()}@site.example`);
  await tap('Change name');
  await type('Name', 'Quarry Holdings');
  await tap('Save');
  await waitFor(() => expect(screen.queryByText(/^Others see you/)).toBeNull());

  await tap('New project');
  await type('Name', 'Quarry Road');
  await tap('Back');
  await tap('Stay');
  await tap('Save');
  await see('Do this later');
  expect(await fetchAll('/projects')).toMatchObject([{ name: 'Quarry Road' }]);
  await signOut();
});

test('no screen was left out', () => {
  expect([...drawn].sort()).toEqual(Object.keys({ ...TICKET_SCREENS, ...MANAGER_SCREENS }).sort());
});
