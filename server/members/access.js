import { refuse } from '../http/refusals.js';
import { findMember } from './queries.js';

/** The user as a member of the project. To an outsider, the project and all in it do not exist. */
export async function admit(db, { projectId, userId, may, thing = 'project' }) {
  const member = await findMember(db, { projectId, userId });
  if (!member) throw refuse.notFound(thing);
  if (may && !may(member)) throw refuse.forbidden();
  return member;
}
