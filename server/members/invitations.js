import { APP_PATH } from '../../domain/links.js';
import { ROLE_LABELS } from '../../domain/roles.js';
import { spend } from '../database/quotas.js';
import { DAY } from '../database/times.js';
import { queueMail } from '../mail/queries.js';
import { oneLine } from '../mail/text.js';
import { findProject } from '../projects/queries.js';
import { addMember } from './members.js';

const INVITATIONS_PER_DAY = 300;

export async function invite(tx, invitation, { rateLimits }) {
  const inviter = tx.member;
  if (rateLimits) {
    await spend(tx, [
      { key: `invitations:${inviter.userId}`, most: INVITATIONS_PER_DAY, perMs: DAY, of: 'invitations' },
    ]);
  }
  const membership = await addMember(tx, invitation);
  const details = { projectId: tx.project.id, inviterName: inviter.displayName };
  await queueMail(tx, { kind: 'invitation', userId: membership.userId, details });
  return membership;
}

/** Nothing, if the invitation was withdrawn while its mail waited. */
export async function composeInvitation(app, { details }, user) {
  const project = await findProject(app.db, { projectId: details.projectId, userId: user.id });
  if (!project) return undefined;
  const subject = oneLine(`${details.inviterName} invited you to ${project.name} on Jobsite`);
  const lines = [
    `${subject}, as a ${ROLE_LABELS[project.role].toLowerCase()}.`,
    `Open this link and sign in as ${user.email}. There is nothing to install.`,
    `${app.publicUrl()}/${APP_PATH}/`,
  ];
  return { subject, text: lines.join('\n\n') };
}
