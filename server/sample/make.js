// A process of its own, so that the server does not carry the image library and the drawings' memory from then on.
import { buildApp } from '../app.js';
import { openDatabase } from '../database/open.js';
import { readSettings } from '../settings.js';
import { hasUsers } from '../sign-in/user-queries.js';
import { createSampleProject } from './project.js';

// It takes seconds, and half a sample would stay for good.
process.on('SIGINT', () => {});

const settings = readSettings('local', process.env);
const database = await openDatabase(settings);
if (!(await hasUsers(database.db))) {
  const app = await buildApp(settings, database);
  await app.ready();
  await createSampleProject(app);
  await app.close();
}
await database.db.destroy();
