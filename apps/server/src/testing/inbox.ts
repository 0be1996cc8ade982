import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface Mail {
  to: string;
  from: string;
  text: string;
  isRead?: true;
}

const SIGN_IN_CODE = /^Your sign-in code is (\d{6})$/m;

/** A real mail server on loopback. Set `isFailing` to make it turn messages away. */
export async function startInbox() {
  const messages: Mail[] = [];
  const transcript: string[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '', ...parts }) => {
        transcript.push(JSON.stringify({ text, ...parts }));
        if (inbox.isFailing) return done(new Error('Try again later'));
        const from = envelope.mailFrom ? envelope.mailFrom.address : '';
        for (const { address } of envelope.rcptTo) messages.push({ to: address, from, text });
        done();
      }, done);
    },
  });
  // A server that is killed resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  async function waitFor<Found>(find: () => Found | undefined, missing: string): Promise<Found> {
    for (let tries = 0; tries < 600; tries++, await sleep(25)) {
      const found = find();
      if (found) return found;
    }
    throw new Error(missing);
  }
  const sentTo = (email: string) => messages.filter(({ to }) => to === email.toLowerCase());

  const inbox = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    isFailing: false,
    /** The newest sign-in code sent to this address, waiting for one if the last was already taken. */
    codeFor: (email: string) =>
      waitFor(() => {
        const mail = sentTo(email)
          .filter(({ text }) => SIGN_IN_CODE.test(text))
          .at(-1);
        if (!mail || mail.isRead) return undefined;
        mail.isRead = true;
        return SIGN_IN_CODE.exec(mail.text)?.[1];
      }, `No new code was sent to ${email}.`),
    /** The text of the newest message to this address, waiting for one if there is none. */
    mailFor: (email: string) => waitFor(() => sentTo(email).at(-1)?.text, `Nothing was sent to ${email}.`),
    /** Every message that was offered, decoded, with its subject and headers. */
    allMail: async () => transcript.join('\n'),
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
  return inbox;
}
