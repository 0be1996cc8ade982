import { hash, randomBytes, randomInt } from 'node:crypto';
import { ACCOUNT_HEADER, LINK_HEADER } from '@iep/domain';
import { getCookie } from 'hono/cookie';
import type { Caller } from '../db/as-user';
import type { HttpContext } from '../http/route';
import type { SessionCookie } from './session-cookie';

const BEARER = /^Bearer\b\s*(.*)/i;

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Without 0, O, 1, I and L, which are misread, and U, which is taken for V. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A secret for a person to copy by hand. */
export const newReadableCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** Only this is stored, so a copy of the database signs nobody in. */
export const hashOf = (token: string): string => hash('sha256', token, 'base64url');

/** Whoever's token or cookie came with a request. Enough to sign out, and for nothing else. */
export function callerOf(http: HttpContext, cookie: SessionCookie): Caller | null {
  const bearer = http.req.header('Authorization')?.match(BEARER);
  const token = bearer ? bearer[1] : getCookie(http, cookie.name);
  return token ? { tokenHash: hashOf(token), accountId: http.req.header(ACCOUNT_HEADER) ?? null } : null;
}

/**
 * A browser adds its cookie to whatever it is made to ask for, so a cookie counts only beside the account
 * header. Neither another site nor the address bar can send that.
 */
export function appCallerOf(http: HttpContext, cookie: SessionCookie): Caller | null {
  const caller = callerOf(http, cookie);
  return caller?.accountId || BEARER.test(http.req.header('Authorization') ?? '') ? caller : null;
}

/** The hash of the link's secret that a request carries. */
export function linkOf(http: HttpContext): string | null {
  const secret = http.req.header(LINK_HEADER);
  return secret ? hashOf(secret) : null;
}
