import { createTransport } from 'nodemailer';
import type { HttpContext } from './http/route';
import { inTime } from './in-time';
import { isLoopback, urlOf, type Settings } from './settings';

export type SendMail = (message: { to: string; subject: string; text: string }) => Promise<unknown>;

/** The address that an email links to. Never the Host header, which the sender chooses. */
export const siteUrlFor = (http: HttpContext, settings: Settings): string =>
  urlOf(settings, http.env.incoming.socket.localPort ?? settings.port);

const tooSlow = () => Object.assign(new Error('The mail server is too slow.'), { code: 'ETIMEDOUT' });

/** Null when the server has no mail. */
export function mailSender({ mail }: Settings, patienceMs = 10_000): SendMail | null {
  if (!mail) return null;
  const { hostname, searchParams } = new URL(mail.url);
  const transport = createTransport({
    url: mail.url,
    // Codes and the mail password never cross a network in the clear, unless SMTP_URL says so.
    requireTLS: !isLoopback(hostname) && searchParams.get('requireTLS') !== 'false',
    connectionTimeout: patienceMs,
    greetingTimeout: patienceMs,
    socketTimeout: patienceMs,
  });
  const from = { name: 'IEP Tracker', address: mail.from };
  // A server that answers each step just in time would otherwise outlast the app, which waits 30 seconds.
  return ({ to, subject, text }) =>
    inTime(
      transport.sendMail({ from, to: { name: '', address: to }, subject, text }),
      patienceMs * 2.5,
      tooSlow,
    );
}
