import pLimit from 'p-limit';
import { newAddress, signIn } from './person.js';

export const PIN = { title: 'Silt fence is down', lat: 35.2271, lng: -80.8431 };

/** A new project with a signed-in member of each role. Its manager owns it. */
export async function createCrew(server) {
  const manager = await signIn(server, newAddress('manager'));
  const project = await manager.call('POST', '/projects', { name: 'Creek Bend' });
  const path = `/projects/${project.id}`;

  async function join(role) {
    const person = await signIn(server, newAddress(role));
    const membership = await manager.call('POST', `${path}/members`, { email: person.email, role });
    return Object.assign(person, { membershipPath: `${path}/members/${membership.id}` });
  }

  const [field, contractor] = [await join('field'), await join('contractor')];
  const ticket = (fields) =>
    field.call('POST', `${path}/tickets`, { ...PIN, assigneeId: contractor.id, send: true, ...fields });
  // Hundreds at once could wait longer for a PostgreSQL connection than a server lets them.
  const inTurn = pLimit(20);
  const tickets = (count, fields) => Promise.all(Array.from({ length: count }, () => inTurn(ticket, fields)));
  return { project, path, manager, field, contractor, join, ticket, tickets };
}
