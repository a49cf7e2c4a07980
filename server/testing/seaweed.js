// A throw-away S3 store on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, ListObjectsV2Command, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { findProgram } from '../../scripts/programs.js';
import { reservePort } from './ports.js';

const [ACCESS_KEY, SECRET_KEY] = ['test-access-key', 'test-secret-key'];

const PARTS = ['master', 'volume', 'filer', 's3'];

const IDENTITIES = [
  {
    name: 'jobsite',
    credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  },
];

async function flagsFor(folder) {
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'volume.minFreeSpace': '50MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of PARTS) {
    Object.assign(flags, { [`${part}.port`]: await reservePort(), [`${part}.port.grpc`]: await reservePort() });
  }
  return flags;
}

/** Gives { createBucket(), stop() }. A bucket is { env, keys() }, where `env` holds a server's settings for it. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'jobsite-s3-'));
  const flags = await flagsFor(folder);
  await writeFile(flags['s3.config'], JSON.stringify({ identities: IDENTITIES }));
  const options = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn(findProgram('weed'), ['-logtostderr', 'server', ...options], { cwd: folder, stdio: 'ignore' });

  const endpoint = `http://127.0.0.1:${flags['s3.port']}`;
  const credentials = { accessKeyId: ACCESS_KEY, secretAccessKey: SECRET_KEY };
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  const whenUp = (command) => vi.waitFor(() => client.send(command), { timeout: 90_000, interval: 250 });
  let buckets = 0;

  async function createBucket() {
    const Bucket = `jobsite-${++buckets}`;
    await whenUp(new CreateBucketCommand({ Bucket }));
    // It takes buckets before it has a volume to write to.
    await whenUp(new PutObjectCommand({ Bucket, Key: 'ready', Body: Buffer.alloc(4096) }));
    return {
      env: { S3_ENDPOINT: endpoint, S3_BUCKET: Bucket, S3_ACCESS_KEY_ID: ACCESS_KEY, S3_SECRET_ACCESS_KEY: SECRET_KEY },
      async keys() {
        const { Contents } = await client.send(new ListObjectsV2Command({ Bucket }));
        return Contents.map(({ Key }) => Key).filter((key) => key !== 'ready');
      },
    };
  }

  async function stop() {
    client.destroy();
    if (weed.kill('SIGKILL')) await once(weed, 'exit');
    // No flag moves these sockets into the folder.
    const sockets = PARTS.map((part) => `/tmp/seaweedfs-${part}-grpc-${flags[`${part}.port.grpc`]}.sock`);
    await Promise.all([folder, ...sockets].map((path) => rm(path, { recursive: true, force: true })));
  }

  return { createBucket, stop };
}
