import { expect, it, vi } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { eventually } from '../testing/person.js';
import { useServer } from '../testing/server.js';
import { changedTickets } from '../tickets/history.js';

vi.mock('../tickets/history.js', { spy: true });

const server = useServer();

async function projectWithTicket() {
  const crew = await createCrew(server);
  const ticket = await crew.ticket({ title: 'Clear the culvert' });
  const path = `${crew.path}/assistant`;
  changedTickets.mockClear();
  return {
    ticket,
    open: () => crew.manager.call('GET', path),
    ask: () => crew.manager.call('POST', path, { question: 'How is the culvert?' }),
  };
}

const untilRead = () => eventually(() => expect(changedTickets).toHaveBeenCalled());

it('reads the project when the history is opened, and not again for the question', async () => {
  const { ticket, open, ask } = await projectWithTicket();
  await open();
  await untilRead();
  expect(await ask()).toMatchObject({ sourceTicketIds: [ticket.id] });
  expect(changedTickets).toHaveBeenCalledOnce();
});

it('answers in full after that reading failed', async () => {
  const { ticket, open, ask } = await projectWithTicket();
  const logged = vi.spyOn(server.app.log, 'error').mockImplementation(() => {});
  const lost = new Error('The connection was lost.');
  changedTickets.mockImplementationOnce(() => {
    throw lost;
  });
  await open();
  expect(await ask()).toMatchObject({ sourceTicketIds: [ticket.id] });
  expect(logged).toHaveBeenCalledWith(lost);
});

it('stops without an error while it reads', async () => {
  await server.restart();
  const { open } = await projectWithTicket();
  const logged = vi.spyOn(server.app.log, 'error');
  await open();
  await server.restart();
  expect(logged).not.toHaveBeenCalled();
});
