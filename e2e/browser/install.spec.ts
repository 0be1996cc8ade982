import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signUp } from '../journeys/steps';
import { expect, test } from './fixtures';

test('the website installs as an app, and has its icons offline', async ({
  playwright,
  launchOptions,
  server,
}) => {
  // Chromium installs nothing from the private windows that other tests use.
  const profile = await mkdtemp(join(tmpdir(), 'iep-profile-'));
  const context = await playwright.chromium.launchPersistentContext(profile, launchOptions);
  try {
    const page = await context.newPage();
    const chromium = await context.newCDPSession(page);
    const obstacles = async () => (await chromium.send('Page.getInstallabilityErrors')).installabilityErrors;
    await page.goto(`${server.url}/api/health`);
    expect(await obstacles()).not.toEqual([]);

    await page.goto(`${server.url}/settings`);
    expect(await obstacles()).toEqual([]);
    const { url, errors, data } = await chromium.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    const { icons } = JSON.parse(data);
    expect(icons.map(({ purpose }) => purpose)).toContain('maskable');

    await page.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 60_000 });
    await context.setOffline(true);
    const touchIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
    for (const { src, sizes, type } of [...icons, { src: touchIcon, sizes: '180x180', type: 'image/png' }]) {
      const found = await page.evaluate(async (path) => {
        const file = await (await fetch(path)).blob();
        const { width, height } = await createImageBitmap(file);
        return { sizes: `${width}x${height}`, type: file.type };
      }, src);
      expect(found).toEqual({ sizes, type });
    }
    const typeOf = async (path) => (await fetch(path)).headers.get('Content-Type');
    expect(await page.evaluate(typeOf, url)).toContain('application/manifest+json');
  } finally {
    await context.close();
    await rm(profile, { recursive: true, force: true });
  }
});

test('the website hands its address to the phone app', async ({ newPerson, server }) => {
  const teacher = await newPerson({ viewport: { width: 390, height: 844 } });
  const { page } = teacher;
  await signUp(teacher);
  await teacher.press('Settings');
  await teacher.press(/^Connect a phone/);
  await expect(page.getByRole('img', { name: 'QR code of this server’s address' })).toBeVisible();
  await teacher.see(/^A phone can’t connect yet/);

  const scanner = await newPerson({ viewport: { width: 390, height: 844 } });
  await scanner.page.goto('/connect');
  const opening = scanner.page.waitForRequest(/^iep-tracker:/);
  await scanner.press('Have the app? Open this there');
  expect((await opening).url()).toBe(`iep-tracker://connect?server=${encodeURIComponent(server.url)}`);
});
