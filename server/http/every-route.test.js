import { expect, test } from 'vitest';
import { createCrew } from '../testing/crew.js';
import { Person } from '../testing/person.js';
import { createScene, EVERYONE, MEMBERS, requestFor, ROUTES, routesOf } from '../testing/routes.js';
import { useServer } from '../testing/server.js';
import { errorShape } from './shapes.js';

const server = useServer();

const PEOPLE = {
  owner: (crew) => crew.manager,
  manager: (crew) => crew.join('manager'),
  field: (crew) => crew.field,
  contractor: (crew) => crew.contractor,
  outsider: async () => (await createCrew(server)).manager,
  async removed(crew) {
    const person = await crew.join('manager');
    await crew.manager.call('DELETE', person.membershipPath);
    return person;
  },
  nobody: () => new Person(server),
};

function refusalFor(who) {
  if (who === 'nobody') return 401;
  return MEMBERS.includes(who) ? 403 : 404;
}

test('the walk lists every route that the server has, and no other', () => {
  expect(Object.keys(ROUTES).sort()).toEqual([...routesOf(server).keys()].sort());
});

test.each(Object.keys(ROUTES))('%s, as each role, an outsider, a removed manager and nobody', async (route) => {
  const { who: allowed, isPage } = ROUTES[route];
  const shape = routesOf(server).get(route).schema?.response?.[200];
  let scene;

  for (const who of EVERYONE) {
    scene ??= await createScene(server);
    const person = await PEOPLE[who](scene.crew);
    const { status, body } = await person.send(...(await requestFor(route, scene)));

    if (!allowed.includes(who)) {
      expect([who, status]).toEqual([who, refusalFor(who)]);
      errorShape.parse(body);
    } else if (isPage) {
      // The web app answers 503 where it has not been built.
      expect([200, 302, 503]).toContain(status);
    } else {
      expect([who, status]).toEqual([who, 200]);
      // Parsing drops what the published shape lacks, so nothing undocumented can leak.
      if (shape) expect(shape.parse(body)).toEqual(body);
      if (!route.startsWith('GET')) scene = undefined;
    }
  }
});

test('the OpenAPI description has every route of the API, with its input and answer', async () => {
  const { openapi, paths } = await new Person(server).call('GET', '/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  const { requestBody, responses } = paths['/projects/{id}/tickets'].post;

  expect(openapi).toBe('3.1.0');
  expect(described.sort()).toEqual(
    Object.keys(ROUTES)
      .filter((route) => !ROUTES[route].isPage)
      .sort(),
  );
  expect(requestBody.content['application/json'].schema.required).toEqual(['title', 'lat', 'lng']);
  expect(responses[200].content['application/json'].schema.properties).toHaveProperty('assigneeRemoved');
  expect(paths['/tickets/{id}/photos'].post.requestBody.content['multipart/form-data'].schema.required).toContain(
    'file',
  );
  expect(paths['/auth/verify'].post.security).toEqual([]);
});
