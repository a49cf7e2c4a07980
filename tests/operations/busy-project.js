import { createCrew } from '../../server/testing/crew.js';
import { photoRequest, planRequest } from '../../server/testing/uploads.js';

/** A crew whose project has a record of each kind, and seven files. */
export async function createBusyProject(server) {
  const crew = await createCrew(server);
  const { manager, field, contractor, path } = crew;
  await manager.call(...planRequest(crew));
  const ticket = await crew.ticket({ title: 'Culvert is blocked – “Peña” lot 🚧', dueDate: '2027-03-01' });
  await field.call(...photoRequest(ticket, { takenAt: '2027-01-05T15:30:00Z', lat: 35.227101, lng: -80.843099 }));
  await contractor.call('POST', `/tickets/${ticket.id}/comments`, { text: 'On our way.' });
  await contractor.call(...photoRequest(ticket, { kind: 'completion' }));
  await contractor.move(await contractor.move(ticket, 'start'), 'complete', { note: 'Cleared.' });
  await crew.ticket({ title: 'Check the gate', send: false });
  await manager.call('POST', `${path}/emails`, {
    subject: 'Culvert',
    sender: 'roads@county.example',
    body: 'Clear the culvert by Friday.',
  });
  await manager.call('POST', `${path}/assistant`, { question: 'Where does the culvert stand?' });
  // So that no mail changes a receipt while a test compares.
  for (const person of [field, contractor]) await person.call('POST', '/alerts/seen', {});
  return crew;
}
