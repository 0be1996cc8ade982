import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { contentSecurityPolicy, fixedHeaders } from './headers';

export const NOT_BUILT = 'The website is not built yet. Run “npm start”, without --website, to build it.';

export const isBuilt = (folder: string): boolean => existsSync(join(folder, 'index.html'));

/** Expo puts a hash of a file's content in its name. */
const HASHED_NAME = /[./-][0-9a-f]{32}(@\d+x)?\.\w+$/;
const FILE_PATH = /^\/(_expo|assets)\/|\.\w+$/;

/** The policy of the page that is in the folder now. */
function currentPolicy(folder: string): () => string {
  const page = join(folder, 'index.html');
  let known: { changedAt?: number; policy: string } | undefined;
  return () => {
    const changedAt = statSync(page, { throwIfNoEntry: false })?.ctimeMs;
    if (!known || known.changedAt !== changedAt) {
      known = { changedAt, policy: contentSecurityPolicy(changedAt ? readFileSync(page, 'utf8') : '') };
    }
    return known.policy;
  };
}

/** Serves a single-page export, which may be built or rebuilt while the server runs. */
export function website(folder: string, isHttps: boolean): Hono {
  const site = new Hono();
  const [fixed, policy] = [Object.entries(fixedHeaders(isHttps)), currentPolicy(folder)];
  site.use(async (http, next) => {
    await next();
    for (const [name, value] of fixed) http.res.headers.set(name, value);
    http.res.headers.set('Content-Security-Policy', policy());
  }, compress());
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
