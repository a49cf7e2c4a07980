// A throw-away PostgreSQL cluster on loopback.
import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findProgram } from '../../scripts/programs.js';
import { reservePort } from './ports.js';

/** PostgreSQL refuses to run as root. */
function ordinaryUser() {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  return { uid, gid };
}

/** Gives { url, stop() }, and `pause()` and `resume()` for an outage. */
export async function startPostgres({ fsync = 'on' } = {}) {
  const programs = dirname(await realpath(findProgram('postgres')));
  const folder = await mkdtemp(join(tmpdir(), 'jobsite-postgres-'));
  const [user, port] = [ordinaryUser(), await reservePort()];
  if (user) await chown(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(join(programs, program), ['-D', folder, ...args], { ...user, cwd: folder });

  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=${fsync}`;
  const resume = () => run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', options);
  const pause = () => run('pg_ctl', 'stop', '--wait', '-m', 'immediate');
  await run('initdb', '--username=jobsite', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await resume();
  const stop = () => pause().finally(() => rm(folder, { recursive: true, force: true }));
  return { url: `postgres://jobsite@127.0.0.1:${port}/postgres`, pause, resume, stop };
}

/** The address of a new, empty database in the cluster at `url`. */
export async function createDatabase(url) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, url).href;
}
