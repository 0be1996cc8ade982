import { ACCOUNT_HEADER } from '@iep/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { logEvent } from '../log';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';

function watch(level) {
  const log = vi.spyOn(console, level).mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  return () => log.mock.calls.flat();
}

describeServer('security events', (server) => {
  test('are logged with ids, and with nothing that was typed', async () => {
    const sam = await addStudent(await server.signIn());
    const lines = watch('info');
    const stranger = await server.signIn('quillon@school.example');
    await server.visitor.post('/auth/sign-in/code', { email: stranger.email, code: '000000' });
    await stranger.get(`/students/${sam.id}/changes?since=Quillon`, { [ACCOUNT_HEADER]: stranger.id });
    await stranger.get('/students/Quillon/changes', { [ACCOUNT_HEADER]: 'Quillon' });
    await stranger.put('/account', { displayName: 'Quillon'.repeat(200_000) });
    await stranger.put('/Quillon', {}, { Origin: 'https://quillon.example' });

    const route = 'GET /api/students/{id}/changes';
    expect(lines().map((line) => JSON.parse(line))).toMatchObject([
      { event: 'signed_in', account: stranger.id, client: '127.0.0.1', time: expect.stringMatching(/Z$/) },
      { event: 'sign_in_failed', reason: 'wrong_code' },
      { event: 'access_denied', route, ids: { id: sam.id }, claimedAccount: stranger.id },
      { event: 'not_signed_in', route },
      { event: 'limit_reached', reason: 'too_large' },
      { event: 'access_denied', reason: 'other_site' },
    ]);
    expect(lines().join()).not.toMatch(/quillon/i);
    expect(lines().join()).not.toContain(stranger.token);
  });
});

test('a flood of one event is cut short, says so, and hides no other', () => {
  const [lines, errors] = [watch('info'), watch('error')];
  for (let count = 0; count < 1000; count++) logEvent('flood', () => ({}));
  logEvent('other', () => ({}));
  expect(lines().slice(300)).toEqual([
    expect.stringContaining('Too many lines of “flood”'),
    expect.stringContaining('"other"'),
  ]);
  expect(errors()).toEqual([]);
});
