import { normalizeIP } from '@fastify/rate-limit';
import * as z from 'zod';
import { codeRequestInput, codeVerifyInput, profileInput } from '../../domain/inputs/account.js';
import { nothing, time } from '../http/shapes.js';
import * as randomCodes from './random-codes.js';
import { endSession } from './sessions.js';
import { standIn } from './stand-in.js';
import { updateProfile } from './users.js';

const userShape = z.object({
  id: z.guid(),
  email: z.string(),
  displayName: z.string(),
  pushToken: z.string().nullable(),
  notifications: z.object({ sound: z.boolean(), vibrate: z.boolean(), email: z.boolean() }),
  createdAt: time,
});

const deliveryShape = z.object({ sentTo: z.enum(['email', 'console', 'nowhere']), code: z.string().optional() });

const attemptOf = (request) => ({ ...request.body, client: normalizeIP(request.ip) });

export async function signInRoutes(app) {
  const codes = app.settings.mode === 'local' ? standIn : randomCodes;

  app.post(
    '/auth/request',
    {
      config: { public: true },
      schema: { summary: 'Ask for a sign-in code', body: codeRequestInput, response: { 200: deliveryShape } },
    },
    async (request) => codes.requestCode(app, attemptOf(request)),
  );

  app.post(
    '/auth/verify',
    {
      config: { public: true },
      schema: {
        summary: 'Trade a code for a session',
        body: codeVerifyInput,
        response: { 200: z.object({ token: z.string(), user: userShape }) },
      },
    },
    (request) => codes.verifyCode(app, attemptOf(request)),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session and its sockets', response: { 200: nothing } } },
    (request) => request.write((tx) => endSession(tx, request.session)),
  );

  app.get('/me', { schema: { summary: 'Read your profile', response: { 200: userShape } } }, (request) => request.user);

  app.patch(
    '/me',
    { schema: { summary: 'Change your profile', body: profileInput, response: { 200: userShape } } },
    (request) => request.write((tx) => updateProfile(tx, request.user, request.body)),
  );
}
