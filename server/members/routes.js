import * as z from 'zod';
import { invitationInput, roleInput } from '../../domain/inputs/project.js';
import { canCreateTickets, canManage, ROLES } from '../../domain/roles.js';
import { pageQuery } from '../database/paging.js';
import { inProject, pathId } from '../http/guards.js';
import { listOf, nothing } from '../http/shapes.js';
import { invite } from './invitations.js';
import { changeRole, removeMember } from './members.js';
import { pageOfContractors, pageOfMemberships, pageOfPeople } from './queries.js';

const contractorShape = z.object({ id: z.guid(), displayName: z.string() });
const personShape = contractorShape.extend({ role: z.enum(ROLES), status: z.enum(['invited', 'active', 'removed']) });
const membershipShape = personShape.extend({ projectId: z.guid(), userId: z.guid(), invitedEmail: z.string() });

const LISTS = [
  { name: 'members', summary: 'List members', may: canManage, read: pageOfMemberships, item: membershipShape },
  { name: 'people', summary: 'List the names of present and past members', read: pageOfPeople, item: personShape },
  {
    name: 'contractors',
    summary: 'List who can be given a ticket',
    may: canCreateTickets,
    read: pageOfContractors,
    item: contractorShape,
  },
];

const membershipId = (request) => pathId(request, 'member', 'membershipId');

export async function memberRoutes(app) {
  const onRequest = inProject(canManage);
  const response = { 200: membershipShape };

  for (const { name, summary, may, read, item } of LISTS) {
    app.get(
      `/projects/:id/${name}`,
      { onRequest: inProject(may), schema: { summary, querystring: pageQuery, response: { 200: listOf(item) } } },
      (request) => read(app.db, request.member.projectId, request.query),
    );
  }

  app.post(
    '/projects/:id/members',
    { onRequest, schema: { summary: 'Invite someone by e-mail', body: invitationInput, response } },
    (request) => request.write((tx) => invite(tx, request.body, app.settings)),
  );

  app.patch(
    '/projects/:id/members/:membershipId',
    { onRequest, schema: { summary: "Change a member's role", body: roleInput, response } },
    (request) => request.write((tx) => changeRole(tx, membershipId(request), request.body)),
  );

  app.delete(
    '/projects/:id/members/:membershipId',
    { onRequest, schema: { summary: 'Remove a member', response: { 200: nothing } } },
    (request) => request.write((tx) => removeMember(tx, membershipId(request))),
  );
}
