import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import {
  CHILD,
  issueMarkedReport,
  leaveMarkedWork,
  MARK,
  marksIn,
  startMarkedCaseload,
} from '../journeys/marked';
import { invite, signUp } from '../journeys/steps';
import { browserPerson } from './browser-person';
import { inviteFamily } from './family-steps';
import { expect, test } from './fixtures';
import { createLink } from './planning-steps';

/** Each file of a browser's profile that holds the mark: its storage, caches, history, autofill and sessions. */
async function markedFilesIn(profile) {
  const files = (await readdir(profile, { recursive: true, withFileTypes: true })).filter((each) =>
    each.isFile(),
  );
  const found = [];
  for (const path of files.map((file) => join(file.parentPath, file.name)))
    found.push(...marksIn(await readFile(path)).map((text) => `${relative(profile, path)}: ${text}`));
  return found;
}

/** Browsers with real profiles on disk. Every address that they open or ask for is noted. */
function watchedBrowsers({ playwright, launchOptions, viewport, server }, testInfo) {
  const [addresses, consoles, people] = [[], [], []];
  async function open(name) {
    const profile = testInfo.outputPath(name);
    const options = { ...launchOptions, viewport, baseURL: server.url };
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    context.on('request', (request) => addresses.push(request.url(), request.headers().referer));
    context.on('console', (message) => consoles.push(message.text()));
    const [page] = context.pages();
    page.on('framenavigated', (frame) => addresses.push(frame.url()));
    await page.goto('/');
    people.push({ profile, context });
    return browserPerson(page, server);
  }
  async function markedFiles() {
    await Promise.all(people.map(({ context }) => context.close()));
    return (await Promise.all(people.map(({ profile }) => markedFilesIn(profile)))).flat();
  }
  return { open, addresses, consoles, markedFiles };
}

test('no child’s name or text reaches a log, an address, an email or a browser’s disk', async ({
  playwright,
  launchOptions,
  viewport,
  server,
}, testInfo) => {
  test.slow();
  const browsers = watchedBrowsers({ playwright, launchOptions, viewport, server }, testInfo);
  const [teacher, therapist] = [await browsers.open('teacher'), await browsers.open('therapist')];
  const [parent, aide] = [await browsers.open('parent'), await browsers.open('aide')];
  await startMarkedCaseload(teacher);

  await therapist.page.goto(/http\S+/.exec(await invite(teacher, therapist))[0]);
  await signUp(therapist, 'Priya Nair');
  await therapist.press('Accept invite');
  await therapist.see(/Qzvxanna K\./);

  await parent.page.goto(await inviteFamily(teacher, parent));
  await signUp(parent, 'Maya Kim');
  await parent.press('Accept invite');

  await aide.page.goto(await createLink(teacher));
  await aide.type('Your name', 'Ms. Lee');
  for (const tap of ['Continue', 'Correct', 'Save']) await aide.press(tap);
  await aide.see('Saved 1 entry. Thank you.');

  await issueMarkedReport(teacher);
  expect((await teacher.readPdf()).text).toContain('Qzvxanna asks to read first.');
  await parent.openApp();
  await parent.press(/^Mar 1, /);
  await parent.press('Large text');
  await parent.see(/Qzvxanna asks to read first\./);

  await teacher.openApp();
  await teacher.press(CHILD);
  await teacher.press('More');
  await teacher.press('Records package');
  await teacher.press('Make package');
  await teacher.download('Save ZIP');
  await teacher.page.goto(`${new URL(teacher.page.url()).pathname}/history`);
  await teacher.see(/Reads qzvx words/);

  await teacher.page.goto('/help');
  await teacher.press('An idea');
  await teacher.type('Message', 'A bigger chart for Qzvxanna and Qzvxleo');
  await teacher.press('Send feedback');
  await teacher.see('Also open it as an email');

  await teacher.page.evaluate(() => navigator.serviceWorker.ready);
  await leaveMarkedWork(teacher);

  const [mail, feedback] = [await server.allMail(), await server.command('feedback')];
  expect(mail).toMatch(/sign-in code[^]*invite[^]*report/i);
  expect(feedback).toContain('A bigger chart');
  expect(browsers.addresses.join()).toContain('/changes');
  const seen = { mail, feedback, log: server.output(), ...browsers };
  for (const place of ['mail', 'feedback', 'log', 'addresses', 'consoles'])
    expect(marksIn(String(seen[place])), place).toEqual([]);
  expect(await browsers.markedFiles()).toEqual([]);
});

test('the search of a browser’s disk finds a name that is stored in the clear', async ({
  playwright,
  launchOptions,
  viewport,
  server,
}, testInfo) => {
  const browsers = watchedBrowsers({ playwright, launchOptions, viewport, server }, testInfo);
  const { page } = await browsers.open('careless');
  await page.evaluate(async (mark) => {
    localStorage.name = mark;
    await (await caches.open('careless')).put('/name', new Response(mark));
    const opening = indexedDB.open('careless');
    opening.onupgradeneeded = () => opening.result.createObjectStore('names').put(`“${mark}”`, 1);
    await new Promise((resolve) => (opening.onsuccess = resolve));
  }, MARK);
  const found = (await browsers.markedFiles()).join();
  for (const store of ['Local Storage', 'CacheStorage', 'IndexedDB']) expect(found).toContain(store);
});
