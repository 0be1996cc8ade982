import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../testing/api-client';
import { newDataDir } from '../testing/engines';
import { startInbox } from '../testing/inbox';
import { addParent, issue } from '../testing/reports';
import { spawnServer } from '../testing/spawn-server';
import { addStudent } from '../testing/students';

test('a server asked to stop first sends the emails that it has queued', async () => {
  const inbox = await startInbox();
  let opened = Promise.resolve();
  const door = createServer(async (socket) => {
    socket.on('error', () => {});
    await opened;
    socket.pipe(connect(new URL(inbox.url).port, '127.0.0.1').on('error', () => {})).pipe(socket);
  });
  await once(door.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => (door.close(), inbox.stop()));
  const SMTP_URL = `smtp://127.0.0.1:${door.address().port}`;
  const server = await spawnServer({ env: { DATA_DIR: await newDataDir(), SMTP_URL } });
  onTestFinished(server.stop);

  const mailed = { url: server.url, codeFor: inbox.codeFor };
  const sam = await addStudent(await signIn(mailed));
  const parents = [await addParent(sam, await signIn(mailed)), await addParent(sam, await signIn(mailed))];
  let open;
  opened = new Promise((resolve) => (open = resolve));
  await issue(sam);
  const exitCode = server.kill('SIGTERM');
  await expect.poll(server.output, { timeout: 8000 }).toContain('stopping signal="SIGTERM"');
  open();

  expect(await exitCode).toBe(0);
  const told = inbox.messages.filter(({ text }) => text.includes('is ready')).map(({ to }) => to);
  expect(told.sort()).toEqual(parents.map(({ email }) => email).sort());
});
