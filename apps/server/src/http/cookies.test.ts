import { ACCOUNT_HEADER } from '@iep/domain';
import { expect, test } from 'vitest';
import { apiClient } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';

const ID = '11111111-1111-4111-8111-111111111111';

describeServer('a session cookie', (server) => {
  const browserOf = ({ token }) => apiClient(server.url, { Cookie: `iep_session=${token}` });

  test('opens no protected route without the account header, and no refusal may be stored', async () => {
    const browser = browserOf(await server.signIn());
    const { paths } = (await server.visitor.get('/openapi.json')).body;
    let tried = 0;
    for (const [path, operations] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries(operations)) {
        if (!security.some((scheme) => 'cookie' in scheme)) continue;
        const url = path.replace('/api', '').replace(/\{\w+\}/g, ID);
        for (const headers of [{}, { [ACCOUNT_HEADER]: '' }, { Authorization: 'Basic YTpi' }]) {
          const reply = await browser.request(method.toUpperCase(), url, undefined, headers);
          expect([method, path, reply.outcome]).toEqual([method, path, '401 signed_out']);
          expect(reply.headers.get('Cache-Control')).toBe('no-store');
        }
        tried++;
      }
    }
    expect(tried).toBeGreaterThan(40);
  });

  test('reads a record beside its own account’s header, which another site is not allowed to send', async () => {
    const { owner, id } = await addStudent(await server.signIn());
    const path = `/students/${id}/changes`;
    expect((await browserOf(owner).get(path, { [ACCOUNT_HEADER]: owner.id })).outcome).toBe('200');
    expect((await browserOf(owner).get(path, { [ACCOUNT_HEADER]: ID })).outcome).toBe('401 signed_out');
    const preflight = await server.visitor.request('OPTIONS', path, undefined, {
      Origin: 'https://other.example',
      'Access-Control-Request-Method': 'GET',
      'Access-Control-Request-Headers': ACCOUNT_HEADER,
    });
    expect(preflight.outcome).toBe('403 forbidden');
    expect(preflight.headers.has('Access-Control-Allow-Origin')).toBe(false);
    expect(preflight.headers.get('Cache-Control')).toBe('no-store');
  });
});
