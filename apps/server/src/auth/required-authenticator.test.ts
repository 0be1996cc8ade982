import { randomUUID } from 'node:crypto';
import { TestDevice } from '@iep/sync/testing';
import { expect, onTestFinished, test } from 'vitest';
import { addStudent as addThroughApp } from '../sync-tests/testing/school';
import { anEmail, apiClient, AS_TOKEN } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { childrenOf, issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { invite } from '../testing/teams';
import { isForLinks, isPublic } from '../http/route';
import { addAuthenticator, codeFrom } from './testing/authenticators';

const REFUSED = '403 needs_authenticator';

describeServer(
  'a server that requires authenticators',
  (server) => {
    const needsOne = async (person) => (await person.get('/account')).body.needsAuthenticator;
    async function aTeacher() {
      const teacher = await server.signIn();
      await addAuthenticator(teacher);
      return addStudent(teacher);
    }

    test('lets staff without one do nothing but read their account, set one up and sign out', async () => {
      const sam = await aTeacher();
      const teacher = await server.join(sam);
      const { paths } = (await server.visitor.get('/openapi.json')).body;
      const allowed = [];
      let refused = 0;
      for (const [path, methods] of Object.entries(paths)) {
        if (isPublic(path) || isForLinks(path)) continue;
        const filled = path
          .slice('/api'.length)
          .replace('{id}', sam.id)
          .replace(/\{\w+\}/g, randomUUID());
        for (const method of Object.keys(methods).map((name) => name.toUpperCase())) {
          const { outcome } = await teacher.request(method, filled, method === 'GET' ? undefined : {});
          if (outcome === REFUSED) refused++;
          else allowed.push(`${method} ${path}`);
        }
      }
      expect(allowed.sort()).toEqual([
        'GET /api/account',
        'POST /api/account/authenticator',
        'POST /api/account/authenticator/key',
      ]);
      expect(refused).toBeGreaterThan(50);
      expect(await sam.anEntry().send(teacher)).toBe(REFUSED);
      expect(await needsOne(teacher)).toBe(true);
      expect((await teacher.post('/auth/sign-out', {})).outcome).toBe('204');
    });

    test('lets them in once they have one, which they cannot turn off', async () => {
      const [sam, email] = [await aTeacher(), anEmail()];
      const signIn = { email, code: await server.newCode(email) };
      const { body } = await apiClient(server.url).post('/auth/sign-in/code', signIn, AS_TOKEN);
      expect(body.account.needsAuthenticator).toBe(true);

      expect((await sam.owner.delete('/account/authenticator')).outcome).toBe('403 forbidden');
      expect(await needsOne(sam.owner)).toBe(false);
      await sam.addEntry();
    });

    test('asks nothing of a parent, from the invite on, until they join a team', async () => {
      const [sam, parent] = [await aTeacher(), await server.signIn()];
      const report = await issue(sam);
      expect(await needsOne(parent)).toBe(true);
      const { acceptAs } = await invite([sam], parent.email, 'family');
      expect((await parent.put('/account', { displayName: 'Jordan Kim' })).outcome).toBe('200');
      expect((await acceptAs(parent)).outcome).toBe('200');
      expect(await childrenOf(parent)).toHaveLength(1);
      expect((await parent.get(report.path)).outcome).toBe('200');

      const max = await addStudent(sam.owner);
      await (await invite([max], parent.email)).acceptAs(parent);
      expect((await parent.get(`${max.path}/changes`)).outcome).toBe(REFUSED);
    });

    test('leaves a device’s entries waiting, and takes them after the setup', async () => {
      const device = new TestDevice((path, request) => fetch(server.url + path, request));
      const [app, email] = [await device.launch(), anEmail()];
      onTestFinished(() => app.kill());
      const account = () => app.session.get().account;
      async function setUp() {
        const { key } = await app.actions().newAuthenticatorKey();
        await app.actions().turnOnAuthenticator({ code: codeFrom(key) });
        await app.refresh();
      }
      await app.auth.signInWithCode({ email, code: await server.newCode(email) });
      await setUp();
      const sam = await addThroughApp(app, 'Sam');

      await server.sql`delete from private.authenticators where user_id = ${account().id}`;
      const entryId = await sam.record(app, 7);
      await app.refresh();
      expect(account().needsAuthenticator).toBe(true);
      expect(app.view().sync).toMatchObject({ state: 'online', pendingIds: new Set([entryId]), refused: [] });

      await setUp();
      expect(account().needsAuthenticator).toBe(false);
      expect(app.view().sync).toMatchObject({ pendingIds: new Set(), refused: [] });
      expect(await server.sql`select correct from app.entries where id = ${entryId}`).toEqual([
        { correct: 7 },
      ]);
    });
  },
  async () => ({ REQUIRE_AUTHENTICATOR: 'true' }),
);
