import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pdfText } from '@iep/report/testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient, AS_TOKEN, signIn, withToken } from '../../apps/server/src/testing/api-client';
import { addStudent } from '../../apps/server/src/testing/students';
import { gitUrl, install, packedFile, ROOT } from './installation';

describe.each([
  ['the file from npm pack', packedFile],
  ['a git URL', gitUrl],
])('installed from %s', (_, source) => {
  let installed;
  beforeAll(async () => {
    installed = await install(source);
  });
  afterAll(() => installed?.remove());

  test('it holds its licenses, and no source or build tool', async () => {
    const inModules = (path) => join(installed.project, 'node_modules', path);
    const unwanted = ['esbuild', 'expo', '@iep', 'iep-tracker/scripts', 'iep-tracker/apps/server/src'];
    expect(unwanted.filter((path) => existsSync(inModules(path)))).toEqual([]);
    const licenses = await readFile(inModules('iep-tracker/dist/THIRD-PARTY-LICENSES.txt'), 'utf8');
    for (const named of [
      /SIL Open Font/,
      /^fxa-common-password-list .*MPL-2.0/m,
      /^react /m,
      /^workbox-core /m,
    ])
      expect(named.test(licenses), String(named)).toBe(true);
  });

  test('report makes PDFs', async () => {
    const [sheet, out] = [join(installed.home, 'long.csv'), join(installed.home, 'reports')];
    await copyFile(join(ROOT, 'packages/sheets/src/testing/long.csv'), sheet);
    const files = (await installed.command(['report', sheet, '--out', out])).trim().split('\n');
    const texts = await Promise.all(files.map(async (file) => pdfText(await readFile(file))));
    expect(texts).toHaveLength(2);
    expect(texts.join()).toContain('José M.');
    expect(texts.join()).toContain('70% (7 of 10)');
  });

  test('it serves the website and the API, and restores its own backup', async () => {
    const server = await installed.serve([]);
    const page = await (await fetch(server.url)).text();
    const script = await fetch(server.url + /<script src="([^"]+\/entry-[^"]+)"/.exec(page)[1], {
      headers: { 'Accept-Encoding': 'br' },
    });
    expect(script.headers.get('Content-Encoding')).toBe('br');
    expect((await script.text()).includes('auth/sign-in/code')).toBe(true);
    const offlineCopy = await (await fetch(`${server.url}/sw.js`)).text();
    const paths = offlineCopy.match(/(?<=")\/(_expo|assets)\/[^"]+/g);
    expect(paths.join()).toContain('.ttf');
    for (const path of paths)
      expect([path, (await fetch(server.url + path, { method: 'HEAD' })).status]).toEqual([path, 200]);

    const dana = await signIn({ url: server.url, codeFor: () => server.printed(/code for \S+ (\d{6})/) });
    const sam = await addStudent(dana);
    const entry = await sam.addEntry();
    const backup = join(installed.home, 'copy.iepbackup');
    expect(await installed.command(['backup', backup])).toContain('1 account and 1 student');
    await server.stop();
    await server.printed(/ stopped\n/);
    expect(await readdir(join(installed.home, '.local/share/iep-tracker'))).toEqual(['postgres']);

    const DATA_DIR = join(installed.home, 'restored');
    await installed.command(['restore', backup], { DATA_DIR });
    const again = await installed.serve([], { DATA_DIR });
    const codeFor = () => again.printed(/code for \S+ (\d{6})/);
    const { body } = await (await signIn({ url: again.url, codeFor }, dana.email)).get(`${sam.path}/changes`);
    expect(body.entries).toMatchObject([{ id: entry.id }]);
  });

  test('--demo serves a caseload', async () => {
    const { url, printed } = await installed.serve(['--demo']);
    const [email, password] = [await printed(/ {2}(\S+@\S+)/), await printed(/password (\S+)/)];
    const { body } = await apiClient(url).post('/auth/sign-in/password', { email, password }, AS_TOKEN);
    expect((await withToken(url, body.token).get('/caseload')).body.students.length).toBeGreaterThan(5);
  });
});
