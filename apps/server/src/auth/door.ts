import { SESSION_KIND_HEADER, SignInOutcome } from '@iep/domain';
import type * as v from 'valibot';
import { ACCOUNT } from '../account/account-query';
import { asUser } from '../db/as-user';
import type { Database } from '../db/database';
import { clientOf } from '../http/client-address';
import { route, type HttpContext } from '../http/route';
import type { Settings } from '../settings';
import { admit, type Admission, type Proof } from './admission';
import { refund, spend, type Limit } from './rate-limits';
import type { SessionCookie } from './session-cookie';
import type { Arrival } from './sessions';
import { callerOf, hashOf } from './tokens';

export type Door = ReturnType<typeof createDoor>;

export const wantsToken = (http: HttpContext): boolean => http.req.header(SESSION_KIND_HEADER) === 'token';

/** What the routes that sign someone in have in common. */
export function createDoor(settings: Settings, database: Database, cookie: SessionCookie) {
  const { owner } = database;
  const count = (http: HttpContext) => spend(owner, 'client', clientOf(http, settings));
  const arrivalOf = (http: HttpContext): Arrival => ({
    userAgent: http.req.header('User-Agent'),
    replaces: callerOf(http, cookie)?.tokenHash,
  });
  return {
    count,
    arrivalOf,
    admit: (http: HttpContext, proof: Proof) => admit(owner, proof, arrivalOf(http)),

    /** Someone who keeps trying past an address's limit does not use up their school's. */
    async countFor(http: HttpContext, limit: Limit, email: string) {
      await count(http);
      await spend(owner, limit, email).catch(async (error: unknown) => {
        await refund(owner, 'client', clientOf(http, settings));
        throw error;
      });
    },

    route: <Body>(
      declaration: { path: string; summary: string; body: v.GenericSchema<unknown, Body> },
      signIn: (request: { http: HttpContext; body: Body }) => Promise<Admission>,
    ) =>
      route({
        ...declaration,
        method: 'post',
        reply: SignInOutcome,
        async handle({ http, body, replyHeaders }) {
          const admission = await signIn({ http, body });
          if ('challenge' in admission) return admission;
          const { token } = admission;
          const caller = { tokenHash: hashOf(token), accountId: null };
          const account = await asUser(
            database,
            caller,
            ACCOUNT,
            settings.requiresAuthenticator ? 'note' : null,
          );
          if (wantsToken(http)) return { account, token };
          replyHeaders['Set-Cookie'] = cookie.holding(token);
          return { account };
        },
      }),
  };
}
