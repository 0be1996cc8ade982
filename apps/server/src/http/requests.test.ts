import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { anEmail } from '../testing/api-client';
import { describeEngines, describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { startTestServer } from '../testing/test-server';
import { MEGABYTE } from './body';

/** Fetch does not let a caller set Host. */
async function statusForHost(url, Host) {
  const [response] = await once(get(`${url}/api/health`, { headers: { Host } }), 'response');
  return response.resume().statusCode;
}

describeServer('requests', (server) => {
  test('the OpenAPI document describes bodies from their schemas', async () => {
    const { requestBody } = (await server.visitor.get('/openapi.json')).body.paths['/api/students/{id}'].put;
    const { required, properties } = requestBody.content['application/json'].schema;
    expect(required).toEqual(['version', 'firstName', 'lastInitial', 'grade', 'iep']);
    expect(properties.grade.enum).toContain('PK');
  });

  test('replies are never stored by a cache', async () => {
    const person = await server.signIn();
    for (const reply of [
      await person.get('/caseload'),
      await person.get('/unknown'),
      await person.post('/auth/sign-out', {}),
    ]) {
      expect(reply.headers.get('Cache-Control')).toBe('no-store');
      expect(reply.headers.get('X-Content-Type-Options')).toBe('nosniff');
    }
  });

  test.each([
    [{ Origin: 'https://other.example' }, '403 forbidden'],
    [{ Origin: 'http://127.0.0.1:1' }, '403 forbidden'],
    [{ Origin: 'null' }, '403 forbidden'],
    [{ 'Sec-Fetch-Site': 'same-site' }, '403 forbidden'],
    [{ 'Content-Type': 'text/plain' }, '400 invalid'],
  ])('a change or a sign-in with %j is %s', async (headers, outcome) => {
    const person = await server.signIn();
    expect((await person.put('/account', { displayName: 'Forged' }, headers)).outcome).toBe(outcome);
    expect((await server.visitor.post('/auth/code', { email: anEmail() }, headers)).outcome).toBe(outcome);
    expect((await person.get('/account')).body.displayName).toBeNull();
    expect((await person.put('/account', { displayName: 'Own' }, { Origin: server.url })).outcome).toBe(
      '200',
    );
  });

  test('on loopback, only loopback names are answered', async () => {
    expect(await statusForHost(server.url, 'localhost:1234')).toBe(200);
    expect(await statusForHost(server.url, 'other.example')).toBe(403);
    expect(await statusForHost(server.url, '127.0.0.1.other.example')).toBe(403);
  });

  test('a body past the limit is refused, whether or not its length is declared', async () => {
    const person = await server.signIn();
    const json = JSON.stringify({ displayName: 'x'.repeat(MEGABYTE) });
    expect((await person.put('/account', json)).outcome).toBe('413 too_large');
    const stream = (text) =>
      fetch(`${server.url}/api/account`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${person.token}`, 'Content-Type': 'application/json' },
        body: new Blob([text]).stream(),
        duplex: 'half',
      });
    expect((await stream(json)).status).toBe(413);
    expect((await stream('{"displayName": "Dana"}')).status).toBe(200);
  });

  test('an unexpected failure is logged by its code and route, with none of the student’s text', async () => {
    const sam = await addStudent(await server.signIn());
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    // The failed cast quotes the note in the error's message.
    await server.sql`alter table app.entries add constraint planted check (note::integer > 0) not valid`;
    const entry = sam.anEntry({ note: 'Quillon cried\n    at Quillon (home)' });
    const reply = await sam.owner.put(entry.path, entry.body);
    await server.sql`alter table app.entries drop constraint planted`;
    expect(reply.outcome).toBe('500 internal');
    expect(log.mock.calls.join()).toMatch(
      /PUT \/api\/students\/\{id\}\/entries\/\{entryId\} failed: .*22P02/,
    );
    expect(JSON.stringify([log.mock.calls, reply.body])).not.toContain('Quillon');
    expect(await entry.send(sam.owner)).toBe('200');
  });
});

describeEngines('behind a proxy', (newStore) => {
  test('uses the public address for the cookie, the sender and the origin, and counts each client', async () => {
    const server = await startTestServer({ ...(await newStore()), PUBLIC_URL: 'https://iep.school.example' });
    onTestFinished(server.stop);
    const email = anEmail();
    const proxied = { Origin: 'https://iep.school.example', 'X-Forwarded-For': '198.51.100.9, 192.0.2.1' };
    await server.visitor.post('/auth/code', { email }, proxied);
    const code = await server.codeFor(email);
    const { headers } = await server.visitor.post('/auth/sign-in/code', { email, code }, proxied);
    expect(headers.get('Set-Cookie')).toMatch(/^__Host-.*Secure/);
    expect(server.inbox.messages[0].from).toBe('no-reply@iep.school.example');
    expect(await server.sql`select key from private.rate_limits`).toEqual([{ key: 'client:192.0.2.1' }]);
    expect(await statusForHost(server.url, 'iep.school.example')).toBe(200);
  });
});
