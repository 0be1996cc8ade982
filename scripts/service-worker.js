/** Runs in the browser as /sw.js. `build-service-worker.js` bundles it and defines BUILD. */
/* global self, caches, BUILD */
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

const BUILD_CACHE = 'iep-tracker-build';
/** Each open tab holds a lock of this name, followed by the path of its own script. */
const TAB_LOCK = 'iep-tracker/script';
const SECONDS_TO_WAIT_FOR_PAGE = 3;

setCacheNameDetails({ prefix: '', precache: BUILD_CACHE, suffix: BUILD.id });
self.addEventListener('install', () => self.skipWaiting());
clientsClaim();

// The server's page comes first, so that a reload gets a new build at once.
const network = new NetworkOnly({ networkTimeoutSeconds: SECONDS_TO_WAIT_FOR_PAGE });
async function page(options) {
  const reply = await network.handle(options).catch(() => undefined);
  return reply && reply.status < 500
    ? reply
    : ((await matchPrecache('/index.html')) ?? reply ?? Response.error());
}
registerRoute(new NavigationRoute(page, { denylist: [/^\/api\//] }));

precacheAndRoute(BUILD.files);

// A Wi-Fi sign-in page must not be kept in place of a font.
const onlyFonts = {
  cacheWillUpdate: async ({ response }) =>
    response.ok && !response.headers.get('Content-Type')?.startsWith('text/') ? response : null,
};
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && BUILD.largeFonts.includes(url.pathname),
  new CacheFirst({ cacheName: 'iep-tracker-fonts', plugins: [onlyFonts] }),
);

// A tab that is still on an earlier build asks for files that the server may no longer have.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

async function removeUnusedBuilds() {
  const { held } = await navigator.locks.query();
  const scripts = held
    .filter(({ name }) => name.startsWith(TAB_LOCK))
    .map(({ name }) => name.slice(TAB_LOCK.length));
  // Caches are listed oldest first, and a later one may be a build that is being installed.
  const builds = (await caches.keys()).filter((name) => name.startsWith(BUILD_CACHE));
  for (const cacheName of builds.slice(0, Math.max(0, builds.indexOf(cacheNames.precache)))) {
    const matches = await Promise.all(scripts.map((script) => caches.match(script, { cacheName })));
    if (!matches.some(Boolean)) await caches.delete(cacheName);
  }
}
self.addEventListener('activate', (event) => event.waitUntil(removeUnusedBuilds()));
