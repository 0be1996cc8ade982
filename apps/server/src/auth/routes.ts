import {
  CodeReply,
  CodeRequest,
  CodeSignIn,
  Fields,
  PasswordReset,
  PasswordSignIn,
  SESSION_KIND_HEADER,
  SignInReply,
} from '@iep/domain';
import type * as v from 'valibot';
import { ACCOUNT } from '../account/routes';
import { asUser } from '../db/as-user';
import type { Database } from '../db/database';
import { clientOf } from '../http/client-address';
import { refusal } from '../http/refusals';
import { route, type HttpContext, type Route } from '../http/route';
import { logFailure } from '../log';
import type { Settings } from '../settings';
import { codeDelivery } from './code-delivery';
import { forgive, spend, type Limit } from './rate-limits';
import type { SessionCookie } from './session-cookie';
import { createSignIn } from './sign-in';
import { callerOf, hashOf } from './tokens';

export async function authRoutes(
  settings: Settings,
  database: Database,
  cookie: SessionCookie,
): Promise<Route[]> {
  const { owner } = database;
  const signIn = await createSignIn(owner);
  const delivery = codeDelivery(settings);

  async function admit(http: HttpContext, limit: Limit, email: string): Promise<void> {
    await spend(owner, 'client', clientOf(http, settings));
    await spend(owner, limit, email);
  }

  const signInRoute = <Body extends CodeRequest>(
    declaration: { path: string; summary: string; body: v.GenericSchema<unknown, Body> },
    limit: Limit,
    prove: (body: Body) => Promise<string>,
  ) =>
    route({
      ...declaration,
      method: 'post',
      reply: SignInReply,
      async handle({ http, body, replyHeaders }) {
        await admit(http, limit, body.email);
        const token = await prove(body);
        await forgive(owner, [limit, 'codesSent', 'passwordGuesses'], body.email);
        const account = await asUser(database, { tokenHash: hashOf(token), accountId: null }, ACCOUNT);
        if (http.req.header(SESSION_KIND_HEADER) === 'token') return { account, token };
        replyHeaders['Set-Cookie'] = cookie.holding(token);
        return { account };
      },
    });

  return [
    route({
      method: 'post',
      path: '/api/auth/code',
      summary: 'Send a sign-in code',
      body: CodeRequest,
      reply: CodeReply,
      async handle({ http, body: { email } }) {
        await admit(http, 'codesSent', email);
        const code = await signIn.newCode(email);
        try {
          await delivery.send(email, code);
        } catch (error) {
          logFailure('Sending a code through SMTP_URL', error);
          await forgive(owner, ['codesSent'], email);
          throw refusal('mail_down');
        }
        return { delivery: delivery.kind };
      },
    }),
    signInRoute(
      { path: '/api/auth/sign-in/code', summary: 'Sign in with a code', body: CodeSignIn },
      'codeGuesses',
      signIn.withCode,
    ),
    signInRoute(
      { path: '/api/auth/sign-in/password', summary: 'Sign in with a password', body: PasswordSignIn },
      'passwordGuesses',
      signIn.withPassword,
    ),
    signInRoute(
      { path: '/api/auth/password', summary: 'Set a password with a code, and sign in', body: PasswordReset },
      'codeGuesses',
      signIn.withNewPassword,
    ),
    route({
      method: 'post',
      path: '/api/auth/sign-out',
      summary: 'End this session',
      body: Fields({}),
      empty: 'Signed out.',
      async handle({ http, replyHeaders }) {
        const caller = callerOf(http, cookie);
        if (caller) await signIn.signOut(caller);
        replyHeaders['Set-Cookie'] = cookie.cleared;
        return null;
      },
    }),
  ];
}
