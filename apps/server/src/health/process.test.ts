import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../testing/api-client';
import { newDataDir } from '../testing/engines';
import { spawnServer } from '../testing/spawn-server';
import { addStudent } from '../testing/students';

test('a deployed server logs JSON with nothing that was typed, and is not ready while it stops', async () => {
  const env = { DATA_DIR: await newDataDir(), PUBLIC_URL: 'https://iep.school.example' };
  const server = await spawnServer({ env });
  onTestFinished(server.stop);
  // A request that has begun keeps its connection open through a stop.
  const check = connect(new URL(server.url).port, '127.0.0.1');
  await once(check, 'connect');
  check.write('GET /api/ready HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n');

  const dana = await signIn(server, 'quillon@school.example');
  const sam = await addStudent(dana);
  expect(await sam.anEntry({ note: 'Quillon' }).send(dana)).toBe('200');
  await dana.get('/students/Quillon/changes?since=Quillon');
  await dana.get('/Quillon');
  await fetch(`${server.url}/Quillon?code=Quillon`);
  expect((await dana.get('/ready')).outcome).toBe('200');

  const exitCode = server.kill('SIGTERM');
  await expect.poll(server.output, { timeout: 8000 }).toContain('"stopping"');
  check.write('\r\n');
  expect(await text(check)).toMatch(/^HTTP\/1.1 503.*The server is stopping/s);
  expect(await exitCode).toBe(0);

  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  for (const { level, time } of lines) expect(`${level} ${time}`).toMatch(/^(info|warn|error) 2.*Z$/);
  expect([lines[0], lines.at(-1)]).toMatchObject([{ event: 'started' }, { event: 'stopped' }]);
  const requests = lines.filter(({ event }) => event === 'request');
  expect(requests.slice(-5)).toMatchObject([
    { route: 'PUT /api/students/{id}/entries/{entryId}', status: 200, ms: expect.any(Number) },
    { route: 'GET /api/students/{id}/changes', status: 404 },
    { route: 'GET /api/*', status: 404 },
    { route: 'GET /*' },
    { route: 'GET /api/ready', status: 503, level: 'error' },
  ]);
  expect(server.output()).not.toMatch(new RegExp(`quillon|\\bSam\\b|${dana.token}`, 'i'));
});
