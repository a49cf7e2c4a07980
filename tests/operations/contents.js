import { createHash } from 'node:crypto';

/** All that a manager can read through the API, with a digest for each image. */
export async function contentsSeenBy(manager) {
  const contents = {
    me: await manager.call('GET', '/me'),
    alerts: await manager.list('/alerts'),
    projects: [],
    images: {},
  };
  for (const project of await manager.list('/projects')) {
    const lists = {};
    for (const part of ['members', 'plans', 'emails', 'assistant', 'tickets']) {
      lists[part] = await manager.list(`/projects/${project.id}/${part}`);
    }
    const tickets = [];
    for (const ticket of lists.tickets) tickets.push(await manager.read(ticket));
    contents.projects.push({ ...project, ...lists, tickets });

    const photoUrls = tickets.flatMap(({ photos }) => photos).flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
    for (const url of [
      ...photoUrls,
      ...lists.plans.flatMap((plan) => [plan.imageUrl, plan.overlayUrl, plan.thumbnailUrl]),
    ]) {
      contents.images[url] = createHash('sha256')
        .update(await manager.call('GET', url))
        .digest('hex');
    }
  }
  return contents;
}
