import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { IMPORT_MEGABYTES } from '@iep/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newDataDir } from '../testing/engines';
import { addStudent } from '../testing/students';
import { startTestServer } from '../testing/test-server';
import { MEGABYTE } from './body';
import { TIMEOUTS } from './timeouts';

const IMPORT = `/imports/${randomUUID()}/students/${randomUUID()}`;

async function start(timeouts = {}) {
  const server = await startTestServer(
    { DATA_DIR: await newDataDir() },
    { timeouts: { ...TIMEOUTS, ...timeouts } },
  );
  onTestFinished(server.stop);

  /** Declares a length and sends only `sent` bytes of it. */
  function upload({ token }, path, declared, sent = 0) {
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Content-Length': declared,
    };
    const outgoing = request(`${server.url}/api${path}`, { method: 'PUT', headers, agent: false });
    outgoing.on('error', () => {}).flushHeaders();
    outgoing.write(' '.repeat(sent));
    const answered = new Promise((resolve) => outgoing.on('response', resolve));
    async function refusal() {
      const reply = await answered;
      const { error } = await json(reply);
      outgoing.destroy();
      return `${reply.statusCode} ${error.message}`;
    }
    return { refusal, abandon: () => outgoing.destroy() };
  }
  return { server, upload, person: await server.signIn() };
}

test('what is too large, or from nobody, is refused before any of it is sent', async () => {
  const { server, upload, person } = await start();
  expect(await upload(person, IMPORT, IMPORT_MEGABYTES * MEGABYTE + 1).refusal()).toBe(
    `413 This is too large to save. The limit is ${IMPORT_MEGABYTES} MB.`,
  );
  for (const path of ['/account', IMPORT])
    expect(await upload({ token: 'made-up' }, path, MEGABYTE).refusal()).toBe('401 Sign in to continue.');
  const { body } = await server.visitor.post('/auth/code', { email: 'x'.repeat(17_000) });
  expect(body.error.message).toBe('This is too large to save. The limit is 16 KB.');
});

test('a body that is small to send and huge to hold is not parsed', async () => {
  const { person } = await start();
  const { body } = await person.put(IMPORT, `[${'{},'.repeat(1_000_000)}{}]`);
  expect(body.error).toEqual({ code: 'too_large', message: 'This has too many parts to save.' });
});

test('large bodies take turns, entries never wait, and the room comes back', async () => {
  const { upload, person } = await start();
  const sam = await addStudent(person);
  const large = `${' '.repeat(8 * MEGABYTE)}{}`;
  const slow = upload(person, IMPORT, 15 * MEGABYTE, 14 * MEGABYTE);
  await vi.waitFor(async () => {
    const probe = upload(person, IMPORT, large.length);
    setTimeout(probe.abandon, 500);
    expect(await Promise.race([probe.refusal(), new Promise((resolve) => setTimeout(resolve, 500))])).toBe(
      '503 The server is busy. Try again in a moment.',
    );
  }, 20_000);
  expect(await sam.anEntry().send(person)).toBe('200');
  slow.abandon();
  await vi.waitFor(
    async () => expect((await person.put(IMPORT, large)).outcome).toBe('400 invalid source'),
    20_000,
  );
  for (let again = 0; again < 3; again++)
    expect((await person.put(IMPORT, large)).outcome).toBe('400 invalid source');
});

test('an upload that stalls is given up', async () => {
  const { upload, person } = await start({ stall: 200 });
  expect(await upload(person, '/account', MEGABYTE, 50_000).refusal()).toMatch(
    /^503 The upload stopped part way/,
  );
});

test.each([
  ['headers', 'Host: localhost\r\n'],
  ['small body', 'Host: localhost\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{'],
])('a request whose %s never ends is cut off', async (_, unfinished) => {
  const server = await startTestServer(
    { DATA_DIR: await newDataDir() },
    { timeouts: { ...TIMEOUTS, headers: 200, upload: 400 } },
  );
  onTestFinished(server.stop);
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  socket.write(`POST /api/auth/code HTTP/1.1\r\n${unfinished}`);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
});
