// A project with a manager, a field worker and a contractor, made over HTTP.
import sharp from 'sharp';
import { signUp } from './person.js';

export const PLAN_BOUNDS = { swLat: 39.499, swLng: -98.352, neLat: 39.501, neLng: -98.348 };

export const SITE_CENTRE = { lat: 39.5, lng: -98.35 };

/** A plain picture, in the shape that both `upload` and a file chooser take. */
export async function picture({ width = 1200, height = 900, color = '#8a7a5c', format = 'jpeg' } = {}) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: color } })
    .toFormat(format)
    .toBuffer();
  return { name: `picture.${format}`, mimeType: `image/${format}`, buffer };
}

export async function createSite(url, { name = 'Cedar Flats', plan = true } = {}) {
  const manager = await signUp(url, 'Project Manager');
  const project = await manager.call('POST', '/projects', { name });
  const path = `/projects/${project.id}`;

  async function join(role, displayName) {
    const person = await signUp(url, displayName);
    person.membership = await manager.call('POST', `${path}/members`, { email: person.email, role });
    return person;
  }

  const field = await join('field', 'Site Inspector');
  const contractor = await join('contractor', 'Acme Grading');
  if (plan) {
    const sheet = await picture({ width: 1540, height: 1000, color: '#fdfcf5', format: 'png' });
    await manager.upload(`${path}/plans`, { name: 'C-1 Site plan', ...PLAN_BOUNDS, opacity: 0.9 }, sheet);
  }

  const sendTicket = (fields) =>
    field.call('POST', `${path}/tickets`, { ...SITE_CENTRE, assigneeId: contractor.id, send: true, ...fields });

  /** Makes a move from the ticket's present version; completing adds the photo that it needs. */
  async function move(person, { id }, action, fields) {
    if (action === 'complete') await person.upload(`/tickets/${id}/photos`, { kind: 'completion' }, await picture());
    const { version } = await person.call('GET', `/tickets/${id}`);
    return person.call('POST', `/tickets/${id}/moves`, { action, version, ...fields });
  }

  return { project, path, manager, field, contractor, join, sendTicket, move };
}
