import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';

export const NOT_BUILT = 'The website is not built yet. Run “npm start”, without --website, to build it.';

export const isBuilt = (folder: string): boolean => existsSync(join(folder, 'index.html'));

/** Expo puts a hash of a file's content in its name. */
const HASHED_NAME = /[./-][0-9a-f]{32}(@\d+x)?\.\w+$/;
const FILE_PATH = /^\/(_expo|assets)\/|\.\w+$/;

/** Serves a single-page export, which may be built or rebuilt while the server runs. */
export function website(folder: string, isHttps: boolean): Hono {
  const site = new Hono();
  site.use(secureHeaders({ strictTransportSecurity: isHttps && 'max-age=31536000' }), compress());
  site.get('*', async (http, next) => {
    if (!isBuilt(folder)) return http.text(NOT_BUILT, 503);
    await next();
    const isImmutable = http.res.ok && HASHED_NAME.test(http.req.path);
    http.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    http.header('Vary', 'Accept-Encoding');
  });
  site.get('*', (http, next) => serveStatic({ root: folder, precompressed: true })(http, next));
  // A missing script must fail as one, and not be answered with the page.
  site.get('*', (http, next) =>
    FILE_PATH.test(http.req.path) ? next() : serveStatic({ root: folder, path: 'index.html' })(http, next),
  );
  return site;
}
