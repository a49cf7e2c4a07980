import { startPostgres } from './postgres.js';

export default async function setUp(project) {
  // No test cuts the power, and each new database would wait for the disk many times.
  const { url, stop } = await startPostgres({ fsync: 'off' });
  project.provide('postgresUrl', url);
  return stop;
}
