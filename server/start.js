import { buildApp } from './app.js';
import { openDatabase } from './database/open.js';
import { SettingsError } from './settings.js';

const GRACE_MS = 10_000;

const blame = (names) => (cause) => {
  throw new SettingsError(`${names} cannot be used: ${cause.message || cause.code}`, { cause });
};

/** `close()` lets running requests finish, for up to ten seconds, and then closes the database. */
export async function startServer(settings) {
  const database = await openDatabase(settings).catch(blame(settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'));
  let app;

  async function shutDown() {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app?.close();
    clearTimeout(cutOff);
    await database.db.destroy();
  }

  try {
    app = await buildApp(settings, database);
    await app.ready();
    const url = await app.listen({ port: settings.port, host: settings.host }).catch(blame('PORT and HOST'));
    let closing;
    return { url, app, close: () => (closing ??= shutDown()) };
  } catch (error) {
    await shutDown();
    throw error;
  }
}
