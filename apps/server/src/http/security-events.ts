import { ACCOUNT_HEADER, Id, type ErrorCode } from '@iep/domain';
import * as v from 'valibot';
import { logEvent } from '../log';
import type { Settings } from '../settings';
import { clientOf } from './client-address';
import type { Refusal } from './refusals';
import { idNamesOf, type HttpContext } from './route';

const EVENTS: Partial<Record<ErrorCode, string>> = {
  wrong_credentials: 'sign_in_failed',
  signed_out: 'not_signed_in',
  device_signed_out: 'not_signed_in',
  link_ended: 'not_signed_in',
  stale_sign_in: 'access_denied',
  needs_authenticator: 'access_denied',
  forbidden: 'access_denied',
  not_found: 'access_denied',
  invalid: 'input_refused',
  too_large: 'limit_reached',
  rate_limited: 'limit_reached',
};

const SignedIn = v.object({ account: v.object({ id: Id }) });

/** Anything else that stands where an id belongs could be a name. */
const onlyId = (text: string | undefined) => (v.is(Id, text) ? text : undefined);

/** Logs who asked what of the route that is declared at `path`. `credential` is a token's or a link's hash. */
export function securityEvents(settings: Settings, path: string) {
  const about = (http: HttpContext, credential?: string) => ({
    route: `${http.req.method} ${path}`,
    ids: Object.fromEntries(idNamesOf(path).map((name) => [name, onlyId(http.req.param(name))])),
    client: clientOf(http, settings),
    credential: credential?.slice(0, 12),
    claimedAccount: onlyId(http.req.header(ACCOUNT_HEADER)),
  });
  return {
    refused(http: HttpContext, { code, details }: Refusal, credential?: string): void {
      const event = EVENTS[code];
      if (event)
        logEvent(event, () => ({ reason: details.reason ?? code, ...about(http, credential) }), 'warn');
    },
    /** For a sign-in route's result. */
    answered(http: HttpContext, result: unknown): void {
      if (v.is(SignedIn, result))
        logEvent('signed_in', () => ({ account: result.account.id, ...about(http) }));
    },
  };
}
