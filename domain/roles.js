// A `member` is { userId, role }: one person as one project knows them.
import { isStillToDo } from './statuses.js';

export const ROLE_LABELS = { manager: 'Manager', field: 'Field worker', contractor: 'Contractor' };

export const ROLES = Object.keys(ROLE_LABELS);

/** Plans, members, project emails and the assistant. */
export const canManage = ({ role }) => role === 'manager';

export const canCreateTickets = ({ role }) => role === 'manager' || role === 'field';

export const canTakeTickets = ({ role }) => role === 'contractor';

/** For a project as the API lists it, with the reader's `role`. */
export const canPinIn = (project) => canCreateTickets(project) && !project.archived;

export const isOwner = (project, { userId }) => project.ownerId === userId;

export const isAssignee = (ticket, { userId }) => ticket.assigneeId === userId;

export const isAssignor = (ticket, member) => ticket.creatorId === member.userId || canManage(member);

/** A draft stays private when it is cancelled, too. */
export const isPrivate = (ticket) => !ticket.sentAt;

export const canSeeTicket = (ticket, member) => !isPrivate(ticket) || isAssignor(ticket, member);

export const canEditTicket = (ticket, member) => isAssignor(ticket, member) && isStillToDo(ticket);
