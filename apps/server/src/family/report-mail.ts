import type { HttpContext } from '../http/route';
import { logFailure } from '../log';
import { mailSender, siteUrlFor } from '../mail';
import type { Settings } from '../settings';

/** It names no child. The server does not know which language a parent reads. */
const message = (siteUrl: string, email: string) =>
  [
    'A new progress report from your child’s school is ready in IEP Tracker.',
    `To read it, open ${siteUrl} and sign in as ${email}.`,
    'Hay un nuevo informe de progreso de la escuela de su hijo o hija en IEP Tracker.',
    `Para leerlo, abra ${siteUrl} e inicie sesión con ${email}.\n`,
  ].join('\n\n');

/** Returns at once. The report is issued whether or not its emails go, and they are tried only once. */
export function reportMailer(settings: Settings) {
  const sendMail = mailSender(settings);

  return (http: HttpContext, addresses: string[]): void => {
    for (const to of addresses) {
      sendMail?.({
        to,
        subject: 'A progress report is ready / Hay un informe de progreso',
        text: message(siteUrlFor(http, settings), to),
      }).catch((error: unknown) => logFailure('Sending word of a report through SMTP_URL', error));
    }
  };
}
