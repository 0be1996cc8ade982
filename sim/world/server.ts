import { ACCOUNT_HEADER, SESSION_KIND_HEADER } from '@iep/domain';
import { createApp } from '../../apps/server/src/app';
import { localBilling } from '../../apps/server/src/billing/billing';
import { sessionCookie } from '../../apps/server/src/auth/session-cookie';
import { hashOf } from '../../apps/server/src/auth/tokens';
import type { HttpContext } from '../../apps/server/src/http/route';
import { readSettings } from '../../apps/server/src/settings';
import type { Dice } from '../dice';
import type { SimDatabase } from './database';
import type { School } from './school';

export interface SentRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
}

const settings = readSettings({});
const CONNECTION = { incoming: { socket: { remoteAddress: '127.0.0.1' } } } as HttpContext['env'];

/** The real server's routes, called in process. */
export function createServer(database: SimDatabase, school: School, dice: Dice) {
  let app: Awaited<ReturnType<typeof createApp>> | undefined;

  async function call({ method, path, headers, body }: SentRequest): Promise<Reply> {
    app ??= await createApp({
      settings,
      database,
      billing: localBilling(database.owner),
      websiteFolder: 'no-website',
    });
    const init = { method, body, headers: { ...headers, Host: 'localhost' } };
    const reply = await app.fetch(new Request(`http://localhost${path}`, init), CONNECTION);
    return { status: reply.status, headers: reply.headers, text: await reply.text() };
  }

  /** Takes any code, since proving an address is slow and tested elsewhere. The session that it opens is real. */
  async function signIn(request: SentRequest): Promise<Reply> {
    const userId = school.people.find(({ email }) => request.body?.includes(email))?.id ?? '';
    const token = dice.id();
    await database.run(`insert into private.sessions (user_id, token, expires_at)
      values ('${userId}', '${hashOf(token)}', now() + '30 days')`);
    const headers = { Authorization: `Bearer ${token}`, [ACCOUNT_HEADER]: userId };
    const account: unknown = JSON.parse((await call({ method: 'GET', path: '/api/account', headers })).text);
    const wantsToken = request.headers[SESSION_KIND_HEADER] === 'token';
    return {
      status: 200,
      headers: new Headers(wantsToken ? {} : { 'Set-Cookie': sessionCookie(settings).holding(token) }),
      text: JSON.stringify({ account, ...(wantsToken && { token }) }),
    };
  }

  return {
    answer: (request: SentRequest) => (request.path === '/api/auth/sign-in/code' ? signIn : call)(request),
    /** Loses all that is not in the database. */
    restart: () => void (app = undefined),
  };
}
