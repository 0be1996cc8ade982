import { randomUUID } from 'node:crypto';
import { cp, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { signIn } from '../testing/api-client';
import { describeEngines, newDataDir, scratchFolder } from '../testing/engines';
import { runCommand, spawnServer } from '../testing/spawn-server';
import { startTestServer } from '../testing/test-server';

describeEngines('commands beside a running server', (newStore) => {
  let server, store;
  beforeAll(async () => (server = await startTestServer((store = await newStore()))));
  afterAll(() => server.stop());
  const run = (line) => runCommand({ ...store, TZ: 'America/Chicago' }, ...line.split(' '));

  test('grant lasts to the end of the operator’s day', async () => {
    const person = await server.signIn('dana@north.example');
    expect(await run('grant @North.Example --until 2099-01-31')).toBe(
      'Everyone at north.example has a license through Jan 31, 2099 (1 account so far).\n',
    );
    expect((await person.get('/account')).body).toMatchObject({
      entitlement: 'active',
      entitledUntil: '2099-02-01T05:59:59.999Z',
    });
  });

  test('app-version sets one platform or all, and keeps the minimum at or below the latest', async () => {
    const versionOf = (platform) => server.visitor.get(`/version?platform=${platform}`);
    expect((await versionOf('ios')).body).toEqual({ latest: null, minimum: null, updateUrl: null });
    expect((await versionOf('windows')).outcome).toBe('400 invalid platform');
    await run('app-version --minimum v1.9.0');
    await run('app-version --platform ios --latest 1.10.0 --url itms-apps://store.example/iep');
    await expect(run('app-version --minimum 1.10.0')).rejects.toThrow('For android, the minimum (1.10.0)');
    expect((await versionOf('ios')).body).toEqual({
      latest: '1.10.0',
      minimum: '1.9.0',
      updateUrl: 'itms-apps://store.example/iep',
    });
    expect(await run('app-version')).toContain('\nweb: latest 1.9.0, minimum 1.9.0\n');
  });

  test('feedback is listed with nothing that a terminal would obey', async () => {
    const person = await server.signIn('dana@school.example');
    await person.put(`/feedback/${randomUUID()}`, {
      category: 'idea',
      message: 'One\nTwo\u202e',
      appVersion: '1.0.0',
    });
    await server.sql`update private.feedback set message = message || ${'\u001b[2J\r\u009b'}, created_at = '2027-03-01 14:30Z'`;
    expect(await run('feedback')).toBe(
      '2027-03-01 14:30 UTC  idea  dana@school.example  version 1.0.0\n  One\n  Two\\u202e\\u001b[2J\\u000d\\u009b\n',
    );
    expect(await run('feedback --since 2027-03-02')).toBe('No feedback.\n');
  });
});

test.each([
  ['grant school --until 2099-01-01', 'a domain like'],
  ['grant school.org --until 2099-02-30', 'Use a date'],
  ['app-version --latest 1.2', 'semantic version'],
  ['app-version --url http://store.example', 'https://'],
])('%s is refused', async (line, advice) => {
  await expect(runCommand({ DATA_DIR: await scratchFolder() }, ...line.split(' '))).rejects.toThrow(advice);
});

// It starts four processes in turn, and waits out a dead one's lock.
test('commands reach a store with a very long path, also after its server has crashed', async () => {
  const DATA_DIR = join(await scratchFolder(), 'long-'.repeat(30));
  await cp(await newDataDir(), DATA_DIR, { recursive: true });
  const server = await spawnServer({ env: { DATA_DIR } });
  onTestFinished(server.stop);
  const person = await signIn(server);
  const entitlement = async () => (await person.get('/account')).body.entitlement;
  expect((await stat(join(DATA_DIR, 'server.commands'))).mode & 0o777).toBe(0o700);
  expect((await stat(join(DATA_DIR, 'server.commands/socket'))).isSocket()).toBe(true);

  await server.kill();
  await server.command('grant', person.email, '--until', '2020-01-01');
  await server.restart();
  expect(await entitlement()).toBe('lapsed');
  await server.command('grant', person.email, '--until', '2099-01-01');
  expect(await entitlement()).toBe('active');
}, 180_000);
