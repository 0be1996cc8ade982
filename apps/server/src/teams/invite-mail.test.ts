import { formatInviteCode } from '@iep/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { anEmail } from '../testing/api-client';
import { describeServer, newDataDir } from '../testing/engines';
import { addStudent } from '../testing/students';
import { invite } from '../testing/teams';
import { startTestServer } from '../testing/test-server';

function watchConsole() {
  const spies = (['log', 'error'] as const).map((name) =>
    vi.spyOn(console, name).mockImplementation(() => {}),
  );
  onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
  return () => spies.flatMap((spy) => spy.mock.calls).join('\n');
}

describeServer('invite emails', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const sentTo = (email) => server.inbox.messages.filter(({ to }) => to === email);

  test('one is sent, with the link and the code and no child’s name', async () => {
    const [sam, email] = [await aStudent(), anEmail()];
    await sam.edit({ firstName: 'Quillon' });
    await sam.owner.put('/account', { displayName: 'Room 123456' });
    await server.visitor.post('/auth/code', { email });
    const { code, emailed, send } = await invite([sam], email);
    expect([emailed, (await send()).body.emailed]).toEqual([true, true]);
    expect(sentTo(email)).toHaveLength(2);
    const text = await server.inbox.mailFor(email);
    expect(text).toContain('Room 123456 invited you');
    expect(text).toContain(`http://localhost:${new URL(server.url).port}/invite/${code} `);
    expect(text).toContain(formatInviteCode(code));
    expect(text).not.toContain('Quillon');
    const signIn = await server.visitor.post('/auth/sign-in/code', {
      email,
      code: await server.codeFor(email),
    });
    expect(signIn.outcome).toBe('200');
  });

  test('a failing mail server leaves a working invite, and a log without the address', async () => {
    const [sam, therapist, printed] = [await aStudent(), await server.signIn(), watchConsole()];
    server.inbox.isFailing = true;
    const { emailed, send, acceptAs } = await invite([sam], therapist.email);
    server.inbox.isFailing = false;
    expect([emailed, (await send()).body.emailed]).toEqual([false, false]);
    expect((await acceptAs(therapist)).outcome).toBe('200');
    expect(printed()).toContain('Sending an invite');
    expect(printed()).not.toContain(therapist.email);
  });

  test.each([
    ['invitesFromAccount', 50],
    ['invitesFromClient', 500],
    ['invitesToAddress', 20],
  ])('past %s, invites work and are not emailed', async (limit, most) => {
    const [sam, therapist] = [await aStudent(), await server.signIn()];
    onTestFinished(() => server.sql`delete from private.rate_limits`);
    await invite([sam], therapist.email);
    await server.sql`update private.rate_limits set used = ${most - 1} where starts_with(key, ${limit})`;
    const [last, over] = [await invite([sam], therapist.email), await invite([sam], therapist.email)];
    expect([last.emailed, over.emailed, sentTo(therapist.email).length]).toEqual([true, false, 2]);
    expect((await over.acceptAs(therapist)).outcome).toBe('200');
  });
});

test('without a mail server, an invite is neither sent nor printed', async () => {
  const server = await startTestServer({ DATA_DIR: await newDataDir(), SMTP_URL: '' });
  onTestFinished(server.stop);
  const printed = watchConsole();
  expect(await invite([await addStudent(await server.signIn())], anEmail())).toMatchObject({
    outcome: '200',
    emailed: false,
  });
  expect(printed()).toBe('');
});
