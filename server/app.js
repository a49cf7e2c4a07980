import Fastify, { LogController } from 'fastify';
import { alertRoutes } from './alerts/routes.js';
import { assistantRoutes } from './assistant/routes.js';
import { sweepExpired } from './database/expiry.js';
import { createWriter } from './database/write.js';
import { fileStore } from './files/plugin.js';
import { emailRoutes } from './emails/routes.js';
import { applyConventions, serverOptions } from './http/conventions.js';
import { healthRoutes } from './http/health.js';
import { openApiRoutes } from './http/openapi.js';
import { attachLive } from './live/live.js';
import { attachMail } from './mail/mail.js';
import { memberRoutes } from './members/routes.js';
import { photoRoutes } from './photos/routes.js';
import { planRoutes } from './plans/routes.js';
import { projectRoutes } from './projects/routes.js';
import { signInRoutes } from './sign-in/routes.js';
import { ticketRoutes } from './tickets/routes.js';
import { webRoutes } from './web/routes.js';

/** The whole server but its listener, on an open database. */
export async function buildApp(settings, { db, pool }) {
  const app = Fastify({
    ...serverOptions(settings),
    logger: { level: 'warn', stream: process.stderr },
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.decorate('settings', settings);
  app.decorate('db', db);
  app.decorate('pool', pool);
  app.decorate('write', createWriter(app));
  // Kept, because mail is still written after a shutdown has closed the port.
  let ownOrigin;
  app.addHook('onListen', async () => void (ownOrigin = app.listeningOrigin));
  app.decorate('publicUrl', () => settings.publicUrl ?? ownOrigin);
  app.decorate('projectDeletionHooks', []);
  app.decorate('onProjectDeleted', (hook) => app.projectDeletionHooks.push(hook));

  await applyConventions(app);
  await attachLive(app);
  attachMail(app);
  sweepExpired(app);

  app.register(fileStore);
  app.register(healthRoutes);
  app.register(openApiRoutes);
  app.register(signInRoutes);
  app.register(projectRoutes);
  app.register(memberRoutes);
  app.register(ticketRoutes);
  app.register(alertRoutes);
  app.register(emailRoutes);
  app.register(assistantRoutes);
  app.register(photoRoutes);
  app.register(planRoutes);
  app.register(webRoutes);
  return app;
}
