import { serialize } from 'hono/utils/cookie';
import type { Settings } from '../settings';

/** The longest that browsers allow. The server decides when a session ends. */
const COOKIE_SECONDS = 400 * 86_400;

export function sessionCookie({ publicUrl }: Settings) {
  const secure = publicUrl?.protocol === 'https:';
  // The prefix stops a sibling subdomain from planting a cookie of its own.
  const name = `${secure ? '__Host-' : ''}iep_session`;
  const header = (value: string, maxAge: number) =>
    serialize(name, value, { path: '/', httpOnly: true, sameSite: 'Strict', secure, maxAge });
  return { name, holding: (token: string) => header(token, COOKIE_SECONDS), cleared: header('', 0) };
}

export type SessionCookie = ReturnType<typeof sessionCookie>;
