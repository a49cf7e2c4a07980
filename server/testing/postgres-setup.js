import { startPostgres } from './postgres.js';

export default async function setUp(project) {
  const { url, stop } = await startPostgres();
  project.provide('postgresUrl', url);
  return stop;
}
