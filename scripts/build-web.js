// Builds the web app into mobile/dist, unless that was built from the present sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { APP_PATH } from '../domain/links.js';
import { ROOT, runOrExit } from './run.js';

const MOBILE = join(ROOT, 'mobile');
const DIST = join(MOBILE, 'dist');
const STAGE = join(MOBILE, '.expo/dist');
const STAMP = '.sources';
const SOURCES = ['package-lock.json', 'scripts/build-web.js', 'domain', 'mobile/src', 'mobile/public', 'mobile/assets'];

function filesUnder(path) {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function sourceHash() {
  const settings = readdirSync(MOBILE).filter((name) => /\.js(on)?$/.test(name));
  const files = [...SOURCES.map((path) => join(ROOT, path)), ...settings.map((name) => join(MOBILE, name))];
  const hash = createHash('sha256');
  for (const file of files.flatMap(filesUnder).filter((name) => !/\.test\.jsx?$/.test(name))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

function tellServiceWorker(version) {
  const worker = join(STAGE, 'sw.js');
  const files = filesUnder(STAGE)
    .filter((file) => file !== worker)
    .map((file) => relative(STAGE, file).replaceAll(sep, '/'));
  writeFileSync(worker, `self.SHELL = ${JSON.stringify({ version, files })};\n${readFileSync(worker, 'utf8')}`);
}

function precompress() {
  for (const file of filesUnder(STAGE).filter((name) => /\.(js|css|html|json|ico)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

const version = sourceHash();
const builtVersion = existsSync(join(DIST, STAMP)) && readFileSync(join(DIST, STAMP), 'utf8');

if (builtVersion !== version) {
  console.log('Building the web app. This takes about a minute the first time.');
  runOrExit('npx expo export --platform web --output-dir .expo/dist', {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', JOBSITE_WEB_BASE: `/${APP_PATH}` },
  });
  tellServiceWorker(version);
  precompress();
  writeFileSync(join(STAGE, STAMP), version);
  rmSync(DIST, { recursive: true, force: true });
  renameSync(STAGE, DIST);
}
