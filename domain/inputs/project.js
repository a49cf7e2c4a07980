import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { ROLES } from '../roles.js';
import { emailAddress, id, omittable, oneOf, text } from './fields.js';

export const projectInput = z.object({
  name: text('The name', { min: 1, max: LIMITS.projectName }),
  description: text('The description', { max: LIMITS.projectDescription }).nullish(),
});

export const projectChangeInput = projectInput
  .extend({ archived: z.boolean('Archived must be true or false.'), activePlanId: omittable(id('The plan')) })
  .partial();

export const confirmsDeletion = (project, typedName) => typedName.trim() === project.name;

export const roleInput = z.object({ role: oneOf('The role', ROLES) });

export const invitationInput = roleInput.extend({ email: emailAddress });
