/* global self, caches, SHELL_FILES, SHELL_VERSION */
// Lets the browser app start with no network. It keeps the app's own files only: stories have a cache of their own.

const SHELL = `shell-${SHELL_VERSION}`;
const FONTS = 'fonts';
const PATIENCE_MS = 4000;

async function keepShell() {
  await (await caches.open(SHELL)).addAll(SHELL_FILES);
  await self.skipWaiting();
}

async function dropOldShells() {
  const old = (await caches.keys()).filter(name => name !== SHELL && name !== FONTS);
  await Promise.all(old.map(name => caches.delete(name)));
  await self.clients.claim();
}

const cached = request => caches.match(request, { ignoreVary: true });

/** The network first, so that a new release shows at once. */
async function page(request) {
  const tooSlow = new Promise(resolve => self.setTimeout(resolve, PATIENCE_MS));
  const answer = self.fetch(request);
  const inTime = await Promise.race([answer.catch(() => undefined), tooSlow]);
  return inTime && inTime.status < 500 ? inTime : ((await cached('/')) ?? answer);
}

/** A file's name holds a hash of its content, so a kept one is never stale. */
async function file(request) {
  const kept = await cached(request);
  if (kept) return kept;
  const answer = await self.fetch(request);
  if (answer.ok && request.destination === 'font') {
    const copy = answer.clone();
    void caches.open(FONTS).then(fonts => fonts.put(request, copy));
  }
  return answer;
}

self.addEventListener('install', event => event.waitUntil(keepShell()));
self.addEventListener('activate', event => event.waitUntil(dropOldShells()));
self.addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new self.URL(request.url);
  if (request.method !== 'GET' || pathname.startsWith('/v1/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (pathname.startsWith('/assets/')) event.respondWith(file(request));
});
