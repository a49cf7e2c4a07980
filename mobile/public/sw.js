// Keeps the web app's shell, so that it opens with no signal. The build puts `self.SHELL` in front of this.
const { version, files } = self.SHELL;
const CACHE = `shell-${version}`;

async function keepShell() {
  const cache = await caches.open(CACHE);
  await cache.addAll(files);
  await self.skipWaiting();
}

async function dropOlderShells() {
  const older = (await caches.keys()).filter((name) => name.startsWith('shell-') && name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function fromShell(request) {
  const wanted = request.mode === 'navigate' ? 'index.html' : request;
  return (await caches.match(wanted, { cacheName: CACHE, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(keepShell()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(self.registration.scope)) event.respondWith(fromShell(event.request));
});
