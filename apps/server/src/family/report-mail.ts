import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { logFailure } from '../log';
import { mailSender } from '../mail';
import type { Settings } from '../settings';

const CHECK_MS = 30_000;
const FINISH_MS = 5000;

/** It names no child. The server does not know which language a parent reads. */
const message = (siteUrl: string, email: string) => ({
  to: email,
  subject: 'A progress report is ready / Hay un informe de progreso',
  text: [
    'A new progress report from your child’s school is ready in IEP Tracker.',
    `To read it, open ${siteUrl} and sign in as ${email}.`,
    'Hay un nuevo informe de progreso de la escuela de su hijo o hija en IEP Tracker.',
    `Para leerlo, abra ${siteUrl} e inicie sesión con ${email}.\n`,
  ].join('\n\n'),
});

/**
 * Taking a notice sets its next try, later than any attempt can last. So no other process sends it meanwhile,
 * and it is not lost if this one dies. The wait grows with its age.
 */
const TAKE_NEXT = sql<{ id: string; email: string; isLastTry: boolean }>`
  update private.report_notices notice
  set due_at = now() + least(greatest(now() - queued_at, interval '1 minute'), interval '15 minutes')
  where id = (select id from private.report_notices where due_at <= now() order by due_at limit 1 for update skip locked)
  returning id, (select email from private.users where id = notice.user_id),
    queued_at < now() - interval '7 days' as is_last_try`;

const ANY_DUE = sql`select from private.report_notices where due_at <= now() limit 1`;

/** Emails parents the notices that issuing a report has queued, at once when woken and every half minute. */
export function startReportMail(settings: Settings, owner: Queries, siteUrl: string) {
  const sendMail = mailSender(settings);
  let isStopped = false;
  let isWaiting = false;
  let passes = Promise.resolve();

  async function sendDue(): Promise<void> {
    isWaiting = false;
    if (isStopped || (await ANY_DUE.execute(owner)).rows.length === 0) return;
    while (!isStopped) {
      const [notice] = (await TAKE_NEXT.execute(owner)).rows;
      if (!notice) return;
      try {
        await sendMail?.(message(siteUrl, notice.email));
      } catch (error) {
        logFailure(
          `Sending word of a report through SMTP_URL${notice.isLastTry ? ' for the last time' : ''}`,
          error,
        );
        if (!notice.isLastTry) continue;
      }
      await sql`delete from private.report_notices where id = ${notice.id}`.execute(owner);
    }
  }

  function wake(): void {
    if (isWaiting) return;
    isWaiting = true;
    passes = passes.then(sendDue).catch((error) => logFailure('Reading the emails that wait', error));
  }

  const checks = setInterval(wake, CHECK_MS);
  wake();
  return {
    wake,
    /** Goes on sending for a few seconds, and waits for the last email, so that a restart does not repeat it. */
    async stop(): Promise<void> {
      clearInterval(checks);
      const giveUp = setTimeout(() => (isStopped = true), FINISH_MS);
      await passes;
      clearTimeout(giveUp);
      isStopped = true;
    },
  };
}
