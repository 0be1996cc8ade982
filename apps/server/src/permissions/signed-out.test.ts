import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withToken } from '../testing/api-client';
import { addLink, withSecret } from '../testing/links';
import { fill, operationsOf, ROUTES } from './testing/requests';
import { describeSchool } from './testing/school';

const HUGE = JSON.stringify({ padding: 'x'.repeat(1_100_000) });

describeSchool('without a sign-in', (school) => {
  const operationsFor = async (scheme) =>
    (await operationsOf(school.server)).filter(({ security }) => security.some((way) => scheme in way));

  /** Every different outcome of requests that are each wrong in another way. */
  async function outcomesOfBadInput(operations, caller, bodies = ['{']) {
    const outcomes = {};
    for (const { name, method, path, requestBody, parameters = [] } of operations) {
      const query = parameters.filter((each) => each.in === 'query').map((each) => `${each.name}=%25bad`);
      for (const id of path.includes('{') ? [randomUUID(), 'not-an-id'] : ['']) {
        for (const body of requestBody && id !== 'not-an-id' ? bodies : [requestBody && '{']) {
          const { outcome } = await caller.request(
            method,
            `${fill(path, () => id)}?${query.join('&')}`,
            body,
          );
          outcomes[outcome] ??= name;
        }
      }
    }
    return outcomes;
  }

  test('only health, the version, sign-in and Stripe’s events are open, in the document and in the matrix', async () => {
    const open = (await operationsOf(school.server)).filter(({ security }) => security.length === 0);
    const listed = ROUTES.filter(({ expected }) => expected['Signed out'] !== '401');
    expect(new Set(listed.map(({ subject }) => subject))).toEqual(new Set(open.map(({ name }) => name)));
    expect(open.map(({ path }) => path).filter((path) => !path.startsWith('/auth/'))).toEqual([
      '/health',
      '/ready',
      '/webhooks/stripe',
      '/version',
    ]);
  });

  test('a route for users answers 401 before it checks an id, a query or a body', async () => {
    const { server, sam } = school;
    const operations = [
      ...(await operationsFor('bearer')),
      { method: 'POST', path: '/unknown', name: 'unknown' },
    ];
    const [ended, expired] = [await server.signIn(), await server.signIn()];
    await ended.post('/auth/sign-out', {});
    await server.sql`update private.sessions set expires_at = now() where user_id = ${expired.id}`;
    const only401 = { '401 signed_out': expect.any(String) };
    for (const caller of [server.visitor, expired])
      expect(await outcomesOfBadInput(operations, caller, ['{', HUGE])).toEqual(only401);
    for (const caller of [
      withToken(server.url, 'made-up'),
      ended,
      sam.link.holder,
      withToken(server.url, sam.link.secret),
    ])
      expect(await outcomesOfBadInput(operations, caller)).toEqual(only401);
  });

  test('so does a route for links', async () => {
    const { server, sam } = school;
    const operations = await operationsFor('link');
    const revoked = await addLink(server, sam);
    await revoked.revoke();
    for (const caller of [server.visitor, withSecret(server.url, 'made-up'), revoked.holder, sam.owner]) {
      expect(await outcomesOfBadInput(operations, caller, ['{', HUGE])).toEqual({
        '401 link_ended': expect.any(String),
      });
    }
  });

  test('with one, the same missing or malformed bodies are invalid', async () => {
    const { server, sam } = school;
    for (const { name, method, path, security, requestBody } of await operationsOf(server)) {
      const caller = security[0]?.link ? sam.link.holder : sam.owner;
      for (const body of requestBody ? [undefined, '', '{', 'null', '7'] : []) {
        const reply = await caller.request(
          method,
          fill(path, (id) => (id === 'id' ? sam.id : randomUUID())),
          body,
        );
        expect(reply.outcome, `${name} with ${body}`).toBe('400 invalid');
      }
    }
  });
});
