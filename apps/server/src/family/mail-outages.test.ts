import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { mailSender } from '../mail';
import { describeEngines } from '../testing/engines';
import { startInbox } from '../testing/inbox';
import { quietLog } from '../testing/outages';
import { addParent, childrenOf, issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { startTestServer } from '../testing/test-server';
import { startReportMail } from './report-mail';

const SOON = { timeout: 20_000 };
const settingsFor = ({ url }) => ({ mail: { url, from: 'no-reply@school.example' } });

/** A mail server whose port can be closed, or answered by something else. */
async function startFlakyMail() {
  const inbox = await startInbox();
  const working = (socket) =>
    socket.pipe(connect(new URL(inbox.url).port, '127.0.0.1').on('error', () => {})).pipe(socket);
  let answer = working;
  const door = createServer((socket) => answer(socket.on('error', () => {})));
  await once(door.listen(0, '127.0.0.1'), 'listening');
  const { port } = door.address();
  onTestFinished(() => (door.close(), inbox.stop()));
  return {
    inbox,
    url: `smtp://127.0.0.1:${port}`,
    answerWith: (other) => (answer = other),
    close: () => door.close(),
    open: () => once(door.listen(port, '127.0.0.1'), 'listening'),
  };
}

describeEngines('a mail server that is down or refuses', (newStore) => {
  test('is named as the cause of a missing code, and a report’s email goes once it is back', async () => {
    const log = quietLog();
    const mail = await startFlakyMail();
    const env = { ...(await newStore()), SMTP_URL: mail.url };
    let server = await startTestServer(env);
    onTestFinished(() => server.stop());
    const sam = await addStudent(await server.signIn());
    const [parent, forgotten] = [
      await addParent(sam, await server.signIn()),
      await addParent(sam, await server.signIn()),
    ];
    const askForCode = async () => (await server.visitor.post('/auth/code', { email: parent.email })).body;
    const failures = () => log().match(/Sending word of a report/g)?.length;
    const waiting = () => server.sql`select * from private.report_notices`;
    const notices = () =>
      mail.inbox.messages.filter(({ text }) => text.includes('is ready')).map(({ to }) => to);

    mail.close();
    expect((await askForCode()).error.message).toMatch(/email could not be sent/);
    const { id } = await issue(sam);
    expect(await childrenOf(parent)).toMatchObject([{ reports: [{ id }] }]);
    await expect.poll(failures, SOON).toBe(2);
    expect(await waiting()).toHaveLength(2);
    expect(JSON.stringify(await waiting())).not.toMatch(new RegExp(`Sam|@|${sam.id}|${id}`));

    // A restart tries again what is due, and gives up after a week.
    await mail.open();
    mail.inbox.isFailing = true;
    expect((await askForCode()).error.message).toMatch(/email could not be sent/);
    await server.sql`update private.report_notices set due_at = now(),
      queued_at = now() - make_interval(days => case when user_id = ${forgotten.id} then 8 else 6 end)`;
    await server.stop();
    server = await startTestServer(env);
    await expect.poll(failures, SOON).toBe(4);
    await expect.poll(waiting, SOON).toMatchObject([{ userId: parent.id }]);
    expect(log()).not.toContain(parent.email);

    // Several processes find it due at once.
    mail.inbox.isFailing = false;
    await server.sql`update private.report_notices set due_at = now()`;
    const senders = [1, 2, 3, 4].map(() =>
      startReportMail(settingsFor(mail), server.database.owner, server.url),
    );
    await expect.poll(waiting, SOON).toEqual([]);
    await Promise.all(senders.map(({ stop }) => stop()));
    expect(notices()).toEqual([parent.email]);
    expect(await askForCode()).toEqual({ delivery: 'email' });
  });
});

test.each([
  ['never greets', () => {}],
  ['goes silent', (socket) => socket.write('220 mail\r\n')],
  [
    'never finishes an answer',
    (socket) => {
      socket.write('220 mail\r\n');
      const drip = setInterval(() => socket.write('250-wait\r\n'), 20);
      onTestFinished(() => (clearInterval(drip), socket.destroy()));
    },
  ],
])('a mail server that %s is given up on', async (_, answer) => {
  const mail = await startFlakyMail();
  mail.answerWith(answer);
  const sending = mailSender(
    settingsFor(mail),
    200,
  )({ to: 'dana@school.example', subject: 'Hi', text: 'Hi' });
  await expect(sending).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
