import { inviteMessage, type Account, type Invite } from '@iep/domain';
import { refund, spend, type Limit } from '../auth/rate-limits';
import type { Queries } from '../db/database';
import { clientOf } from '../http/client-address';
import { Refusal } from '../http/refusals';
import type { HttpContext } from '../http/route';
import { logFailure } from '../log';
import { mailSender, siteUrlFor } from '../mail';
import type { Settings } from '../settings';

/** Short, so that the app hears of its invite before it gives up on a mail server that hangs. */
const PATIENCE_MS = 5000;

/** Says whether the email went. An invite works without it, so a limit or a failure is no refusal. */
export function inviteMailer(settings: Settings, owner: Queries) {
  const sendMail = mailSender(settings, PATIENCE_MS);

  return async (
    http: HttpContext,
    sender: Account,
    { email, role, code }: Pick<Invite, 'email' | 'role' | 'code'>,
  ): Promise<boolean> => {
    if (!sendMail) return false;
    // Anyone can open an account, so a limit on the sender alone would leave the server a relay for spam.
    const limits: [Limit, string][] = [
      ['invitesFromAccount', sender.id],
      ['invitesFromClient', clientOf(http, settings)],
      ['invitesToAddress', email],
    ];
    const spent: typeof limits = [];
    try {
      for (const limit of limits) {
        await spend(owner, ...limit);
        spent.push(limit);
      }
      const siteUrl = siteUrlFor(http, settings);
      const from = sender.displayName ?? sender.email;
      await sendMail({
        to: email,
        subject:
          role === 'family'
            ? 'Your child’s progress reports / Los informes de progreso de su hijo o hija'
            : 'You’re invited to a team in IEP Tracker',
        text: `${inviteMessage({ code, email, role, from, siteUrl })}\n`,
      });
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) logFailure('Sending an invite through SMTP_URL', error);
      for (const limit of spent) await refund(owner, ...limit);
      return false;
    }
  };
}
