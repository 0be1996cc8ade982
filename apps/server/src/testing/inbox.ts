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

/** A real mail server on loopback. Set `isFailing` to make it turn messages away. */
export async function startInbox() {
  const messages: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '' }) => {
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

  const inbox = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    isFailing: false,
    /** The newest code sent to this address, waiting for one if the last was already taken. */
    async codeFor(email: string): Promise<string> {
      for (let tries = 0; tries < 600; tries++, await sleep(25)) {
        const mail = messages.filter(({ to }) => to === email.toLowerCase()).at(-1);
        const code = mail && !mail.isRead && /\b\d{6}\b/.exec(mail.text)?.[0];
        if (!code) continue;
        mail.isRead = true;
        return code;
      }
      throw new Error(`No new code was sent to ${email}.`);
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
  return inbox;
}
