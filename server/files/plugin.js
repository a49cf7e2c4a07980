import plugin from 'fastify-plugin';
import { HOUR } from '../database/times.js';
import { repeatWhileRunning } from '../http/background.js';
import { createFiles } from './files.js';
import { openStore } from './open-store.js';

/** Gives the app its `files`, and keeps the store clear of what no record names. */
export const fileStore = plugin(async (app) => {
  const files = createFiles(app, await openStore(app.settings));
  app.decorate('files', files);
  app.onProjectDeleted(files.sweep);

  // On SQLite this is the only server, so no upload is under way as it starts.
  if (!app.pool) await files.abandon();
  repeatWhileRunning(app, HOUR, files.sweep);
});
