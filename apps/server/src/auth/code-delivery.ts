import type { CodeReply } from '@iep/domain';
import { mailSender } from '../mail';
import type { Settings } from '../settings';
import { CODE_MINUTES } from './better-auth';

export interface CodeDelivery {
  kind: CodeReply['delivery'];
  send(email: string, code: string): unknown;
}

export function codeDelivery(settings: Settings): CodeDelivery {
  const sendMail = mailSender(settings);
  if (!sendMail)
    return { kind: 'terminal', send: (email, code) => console.log(`Sign-in code for ${email}: ${code}`) };
  return {
    kind: 'email',
    send: (email, code) =>
      sendMail({
        to: email,
        subject: 'Your IEP Tracker sign-in code',
        text:
          `Your sign-in code is ${code}\n\n` +
          `It works once, for the next ${CODE_MINUTES} minutes. Don’t share it with anyone.\n` +
          'If you didn’t ask for it, you can ignore this email.\n',
      }),
  };
}
