import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { compareEntries, utcDateOf } from '@iep/domain';
import { thawModel } from '@iep/report';
import { expect, onTestFinished, test } from 'vitest';
import { demoCaseload } from './demo/caseload';
import { apiClient, AS_TOKEN, signIn, withToken } from './testing/api-client';
import { newDataDir, scratchFolder } from './testing/engines';
import { spawnServer } from './testing/spawn-server';

test('with no mail server, codes are printed in the terminal', async () => {
  const server = await spawnServer({ env: { DATA_DIR: await newDataDir(), SMTP_URL: '' } });
  onTestFinished(server.stop);
  expect(server.url).toMatch(/^http:\/\/localhost:\d+$/);
  const [visitor, email] = [apiClient(server.url), 'dana@school.example'];
  expect((await visitor.post('/auth/code', { email })).body).toEqual({ delivery: 'terminal' });
  const printed = () => /^Sign-in code for dana@school\.example: (\d{6})$/m.exec(server.output())?.[1];
  await expect.poll(printed).toBeDefined();
  expect((await visitor.post('/auth/sign-in/code', { email, code: printed() })).outcome).toBe('200');
});

test('a taken port is named, and a server asked to stop finishes its request and frees its store', async () => {
  const DATA_DIR = await newDataDir();
  const server = await spawnServer({ env: { DATA_DIR } });
  onTestFinished(server.stop);
  const rival = spawnServer({ env: { DATA_DIR: await newDataDir(), PORT: new URL(server.url).port } });
  await expect(rival).rejects.toThrow(/exited with 1:\nPort \d+ is in use.*PORT.*\n$/);

  const { token } = await signIn(server);
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const inProgress = request(`${server.url}/api/account`, { method: 'PUT', headers });
  await once(inProgress, 'continue');
  const exitCode = server.kill('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${server.url}/api/health`).then(
          () => 'open',
          () => 'closed',
        ),
      { timeout: 8000 },
    )
    .toBe('closed');
  const [response] = await once(inProgress.end('{"displayName": "Dana"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  expect(await readdir(DATA_DIR)).toEqual(['postgres']);
});

test('the demo serves its whole caseload from a store of its own, which it then removes', async () => {
  const [DATA_DIR, TMPDIR] = [await scratchFolder(), await scratchFolder()];
  // The demo is built around its own date, so it runs in the zone where it is now midday.
  const now = new Date();
  const hoursBehind = now.getUTCHours() - 12;
  const TZ = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
  const server = await spawnServer({ demo: true, env: { DATA_DIR, TMPDIR, TZ, DATABASE_URL: 'never read' } });
  onTestFinished(server.stop);
  const demoStores = async () => (await readdir(TMPDIR)).filter((name) => name.startsWith('iep-tracker'));
  const { people, records } = demoCaseload(utcDateOf(now));
  const password = /password (\S+)/.exec(server.output())?.[1];

  const tokens = [];
  for (const { email } of people) {
    expect(server.output()).toContain(email);
    tokens.push(
      (await apiClient(server.url).post('/auth/sign-in/password', { email, password }, AS_TOKEN)).body.token,
    );
  }
  expect(tokens).not.toContain(undefined);
  const byUser = (a, b) => a.userId.localeCompare(b.userId);
  for (const { entries, members, ...plan } of records) {
    const { body } = await withToken(server.url, tokens[0]).get(`/students/${plan.student.id}/changes`);
    expect(body.plan).toMatchObject(plan);
    expect(body.plan.members.sort(byUser)).toEqual([...members].sort(byUser));
    expect(body.entries).toEqual([...entries].sort(compareEntries));
  }

  const { email } = records.flatMap(({ family }) => family)[0];
  expect(server.output()).toContain(email);
  const signedIn = await apiClient(server.url).post('/auth/sign-in/password', { email, password }, AS_TOKEN);
  const parent = withToken(server.url, signedIn.body.token);
  const [child] = (await parent.get('/family')).body.children;
  const file = (await parent.get(`/students/${child.studentId}/reports/${child.reports[0].id}`)).body;
  expect([signedIn.body.account.family, child.name, atob(file.pdf).slice(0, 5)]).toEqual([
    'only',
    'Sam K.',
    '%PDF-',
  ]);
  expect(thawModel(file.model)).not.toBeNull();

  const [invite, ...others] = records.flatMap(({ invites }) => invites);
  const invited = withToken(server.url, tokens[people.findIndex(({ email }) => email === invite.email)]);
  expect(others).toEqual([]);
  expect((await invited.post('/invites/accept', invite)).body.studentIds).toHaveLength(1);
  await server.command('grant', invite.email, '--until', '2099-01-01');
  expect((await invited.get('/account')).body.plan).toBe('license');

  expect(await demoStores()).toHaveLength(1);
  expect(await server.kill('SIGINT')).toBe(0);
  expect([...(await demoStores()), ...(await readdir(DATA_DIR))]).toEqual([]);
});
