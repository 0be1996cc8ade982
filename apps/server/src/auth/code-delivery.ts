import type { CodeReply } from '@iep/domain';
import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';
import { CODE_MINUTES } from './better-auth';

export interface CodeDelivery {
  kind: CodeReply['delivery'];
  send(email: string, code: string): unknown;
}

const PATIENCE_MS = 10_000;

export function codeDelivery({ mail }: Settings): CodeDelivery {
  if (!mail)
    return { kind: 'terminal', send: (email, code) => console.log(`Sign-in code for ${email}: ${code}`) };
  const { hostname, searchParams } = new URL(mail.url);
  const transport = createTransport({
    url: mail.url,
    // Codes and the mail password never cross a network in the clear, unless SMTP_URL says so.
    requireTLS: !isLoopback(hostname) && searchParams.get('requireTLS') !== 'false',
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    kind: 'email',
    send: (email, code) =>
      transport.sendMail({
        from: { name: 'IEP Tracker', address: mail.from },
        to: { name: '', address: email },
        subject: 'Your IEP Tracker sign-in code',
        text:
          `Your sign-in code is ${code}\n\n` +
          `It works once, for the next ${CODE_MINUTES} minutes. Don’t share it with anyone.\n` +
          'If you didn’t ask for it, you can ignore this email.\n',
      }),
  };
}
