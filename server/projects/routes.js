import * as z from 'zod';
import { projectChangeInput, projectInput } from '../../domain/inputs/project.js';
import { canManage, ROLES } from '../../domain/roles.js';
import { pageQuery } from '../database/paging.js';
import { inProject } from '../http/guards.js';
import { listOf, nothing, time } from '../http/shapes.js';
import { changeProject, createProject, deleteProject } from './projects.js';
import { findProject, pageOfProjects } from './queries.js';

const projectShape = z.object({
  id: z.guid(),
  name: z.string(),
  description: z.string().nullable(),
  ownerId: z.guid(),
  activePlanId: z.guid().nullable(),
  createdAt: time,
  archived: z.boolean(),
  role: z.enum(ROLES),
  openTickets: z.int(),
});

const response = { 200: projectShape };

export async function projectRoutes(app) {
  app.get(
    '/projects',
    { schema: { summary: 'List your projects', querystring: pageQuery, response: { 200: listOf(projectShape) } } },
    (request) => pageOfProjects(app.db, request.user.id, request.query),
  );

  app.post('/projects', { schema: { summary: 'Create a project', body: projectInput, response } }, (request) =>
    request.write((tx) => createProject(tx, request.user, request.body)),
  );

  app.get('/projects/:id', { onRequest: inProject(), schema: { summary: 'Read a project', response } }, (request) =>
    findProject(app.db, request.member),
  );

  app.patch(
    '/projects/:id',
    {
      onRequest: inProject(canManage),
      schema: { summary: 'Change, archive or restore a project', body: projectChangeInput, response },
    },
    (request) => request.write((tx) => changeProject(tx, request.body), { evenIfArchived: true }),
  );

  app.delete(
    '/projects/:id',
    {
      onRequest: inProject(canManage),
      schema: {
        summary: 'Delete a project with its records and files',
        body: projectInput.pick({ name: true }),
        response: { 200: nothing },
      },
    },
    (request) => request.write((tx) => deleteProject(tx, request.body), { evenIfArchived: true }),
  );
}
