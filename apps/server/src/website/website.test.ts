import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newDataDir, scratchFolder } from '../testing/engines';
import { startTestServer } from '../testing/test-server';
import { website } from './website';

const HASH = '0123456789abcdef0123456789abcdef';
const [SCRIPT, FONT] = [
  `/_expo/static/js/web/entry-${HASH}.js`,
  `/assets/__node_modules/@fonts/sans.${HASH}.ttf`,
];
const FILES = {
  '/index.html': '<title>IEP Tracker</title>',
  '/favicon.ico': 'icon',
  '/sw.js': 'cache();',
  [SCRIPT]: 'start();'.repeat(1000),
  [FONT]: 'font',
  '/../outside.txt': 'private',
};

let server;
const get = (path) => fetch(server.url + path);

beforeAll(async () => {
  const folder = join(await scratchFolder(), 'web');
  for (const [path, text] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), text);
  }
  server = await startTestServer({ DATA_DIR: await newDataDir() }, { websiteFolder: folder });
});
afterAll(() => server.stop());

test.each([
  '/',
  '/students/1/goals/2',
  '/settings?tab=a.b',
  '/invite/TEAM2468',
  '/invite/team-2468/',
  '/link',
])('%s is the page, checked on each visit', async (path) => {
  const page = await get(path);
  expect(await page.text()).toBe(FILES['/index.html']);
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'content-type': expect.stringContaining('text/html'),
    'cache-control': 'no-cache',
    'x-frame-options': 'DENY',
    'permissions-policy': expect.stringContaining('camera=()'),
    'referrer-policy': 'no-referrer',
  });
});

test('the policy allows no inline code but the page’s own, and follows a new build', async () => {
  const folder = await scratchFolder();
  const site = website(folder, true);
  async function headersWith(page) {
    await writeFile(join(folder, 'index.html'), page);
    return (await site.request('/settings')).headers;
  }
  const headers = await headersWith('<script src="/app.js"></script>');
  const policy = headers.get('Content-Security-Policy');
  expect(policy).not.toMatch(/unsafe|\*|https?:/);
  expect(policy.split('; ')).toEqual(
    expect.arrayContaining([
      "script-src 'self'",
      "connect-src 'self'",
      ...['default-src', 'object-src', 'base-uri', 'frame-ancestors'].map((name) => `${name} 'none'`),
    ]),
  );
  expect(headers.get('Strict-Transport-Security')).toBe('max-age=31536000; includeSubDomains');

  expect(
    (await headersWith("<script>alert('Hello, world.');</script>")).get('Content-Security-Policy'),
  ).toContain("script-src 'self' 'sha256-qznLcsROx4GACP2dm0UCKCzCG+HiZ1guq6ZZDob/Tng=';");
});

test('only files with a hash in their name are cached for good', async () => {
  for (const path of [SCRIPT, FONT])
    expect((await get(path)).headers.get('Cache-Control')).toContain('immutable');
  expect((await get('/favicon.ico')).headers.get('Cache-Control')).toBe('no-cache');
});

test('the service worker is a script, checked on each visit', async () => {
  const worker = await get('/sw.js');
  expect(await worker.text()).toBe(FILES['/sw.js']);
  expect(worker.headers.get('Content-Type')).toContain('text/javascript');
  expect(worker.headers.get('Cache-Control')).toBe('no-cache');
});

test('scripts are compressed', async () => {
  const script = await get(SCRIPT);
  expect(script.headers.get('Content-Encoding')).toBe('gzip');
  expect(await script.text()).toBe(FILES[SCRIPT]);
});

test.each([SCRIPT.replace('entry', 'gone'), '/assets/gone', '/gone.png', '/..%2Foutside.txt'])(
  '%s is 404',
  async (path) => {
    const missing = await get(path);
    expect(missing.status).toBe(404);
    expect(missing.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('an unknown API path is never answered with the page', async () => {
  expect((await (await server.signIn()).get('/unknown')).outcome).toBe('404 not_found');
});

test('a website that is not built says how to build it', async () => {
  const reply = await website(await scratchFolder(), false).request('/');
  expect(reply.status).toBe(503);
  expect(await reply.text()).toContain('npm start');
});
