import {
  CodeReply,
  CodeRequest,
  CodeSignIn,
  Fields,
  PasswordChange,
  PasswordReset,
  PasswordSignIn,
  SecondStep,
} from '@iep/domain';
import { authenticatorRoutes } from '../account/authenticator-routes';
import { deviceRoutes } from '../account/device-routes';
import type { Database } from '../db/database';
import { refusal } from '../http/refusals';
import { route, type HttpContext, type Route } from '../http/route';
import { logFailure } from '../log';
import type { Settings } from '../settings';
import { admitWithSecondStep, type Proof } from './admission';
import { codeDelivery } from './code-delivery';
import { createDoor } from './door';
import { providerRoutes } from './provider-routes';
import { forgive, type Limit } from './rate-limits';
import type { SessionCookie } from './session-cookie';
import { signOut } from './sessions';
import { createSignIn } from './sign-in';
import { callerOf } from './tokens';

export async function authRoutes(
  settings: Settings,
  database: Database,
  cookie: SessionCookie,
): Promise<Route[]> {
  const { owner } = database;
  const signIn = await createSignIn(owner, settings.secretKey);
  const delivery = codeDelivery(settings);
  const door = createDoor(settings, database, cookie);

  const firstStep =
    <Body extends CodeRequest>(limit: Limit, prove: (body: Body) => Promise<Proof>) =>
    async ({ http, body }: { http: HttpContext; body: Body }) => {
      await door.countFor(http, limit, body.email);
      const admission = await door.admit(http, await prove(body));
      await forgive(owner, [limit, 'codesSent', 'passwordGuesses'], body.email);
      return admission;
    };

  return [
    route({
      method: 'post',
      path: '/api/auth/code',
      summary: 'Send a sign-in code',
      body: CodeRequest,
      reply: CodeReply,
      async handle({ http, body: { email } }) {
        await door.countFor(http, 'codesSent', email);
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
    door.route(
      { path: '/api/auth/sign-in/code', summary: 'Sign in with a code', body: CodeSignIn },
      firstStep('codeGuesses', signIn.withCode),
    ),
    door.route(
      { path: '/api/auth/sign-in/password', summary: 'Sign in with a password', body: PasswordSignIn },
      firstStep('passwordGuesses', signIn.withPassword),
    ),
    door.route(
      { path: '/api/auth/password', summary: 'Set a password with a code, and sign in', body: PasswordReset },
      firstStep('codeGuesses', signIn.withReset),
    ),
    door.route(
      { path: '/api/auth/password/change', summary: 'Change a password, and sign in', body: PasswordChange },
      firstStep('passwordGuesses', signIn.withChange),
    ),
    door.route(
      {
        path: '/api/auth/sign-in/authenticator',
        summary: 'Finish a sign-in with an authenticator’s code or a recovery code',
        body: SecondStep,
      },
      async ({ http, body }) => {
        await door.count(http);
        return admitWithSecondStep(owner, signIn.keys, body, door.arrivalOf(http));
      },
    ),
    ...providerRoutes(settings, signIn, door),
    route({
      method: 'post',
      path: '/api/auth/sign-out',
      summary: 'End this session',
      body: Fields({}),
      empty: 'Signed out.',
      async handle({ http, replyHeaders }) {
        const caller = callerOf(http, cookie);
        if (caller) await signOut(owner, caller);
        replyHeaders['Set-Cookie'] = cookie.cleared;
        return null;
      },
    }),
    ...authenticatorRoutes(owner, signIn.keys, settings.requiresAuthenticator),
    ...deviceRoutes(owner),
  ];
}
