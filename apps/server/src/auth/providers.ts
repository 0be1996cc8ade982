import { Email, PROVIDER_RETURNS, type Provider, type ProviderSignIn } from '@iep/domain';
import * as openid from 'openid-client';
import * as v from 'valibot';
import { refusal } from '../http/refusals';
import { logFailure } from '../log';
import type { Settings } from '../settings';
import type { Keys } from './keys';

const ATTEMPT_MS = 10 * 60_000;
const PATIENCE_SECONDS = 10;

/** Whether the provider knows that the address is this person's today, and not just that it was typed. */
const VOUCHES: Record<Provider, (claims: openid.IDToken) => boolean> = {
  // Any other address was verified once, and may have changed hands since.
  google: ({ email_verified: isVerified, hd: workspace, email }) =>
    isVerified === true && (Boolean(workspace) || /@gmail\.com$/i.test(email as string)),
  // A tenant's administrator can give a user any address. This says that the domain's owner was verified.
  microsoft: ({ xms_edov: isVerified }) => isVerified === true,
};

/** Travels sealed in the app that began the sign-in, and nowhere else. */
interface Attempt {
  provider: Provider;
  redirectUri: string;
  checks: { pkceCodeVerifier: string; expectedState: string; expectedNonce: string };
  expiresAt: number;
}

/** One address each, so that one provider's answer cannot pass for another's. */
export const callbackPath = (provider: Provider) => `/api/auth/callback/${provider}`;

/** Passes a provider's answer to the app or website, after a `#` so that it is in no further request. */
export function returnAddress(provider: Provider, query: Record<string, string>): string {
  const answer = Object.entries(query).filter(([name]) => ['code', 'state', 'iss', 'error'].includes(name));
  const place = PROVIDER_RETURNS[query.state?.startsWith('app.') ? 'app' : 'web'];
  return `${place}#${new URLSearchParams([...answer, ['provider', provider]])}`;
}

export function createProviders({ providers = {} }: Settings, keys: Keys) {
  const discovered: Partial<Record<Provider, openid.Configuration>> = {};

  async function configurationOf(provider: Provider) {
    const client = providers[provider];
    if (!client) throw refusal('provider_off');
    const issuer = new URL(client.issuer);
    const execute = [
      openid.enableNonRepudiationChecks,
      ...(issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : []),
    ];
    return (discovered[provider] ??= await openid
      .discovery(issuer, client.id, client.secret, undefined, { execute, timeout: PATIENCE_SECONDS })
      .catch((error: unknown) => {
        logFailure(`Reaching ${provider.toUpperCase()}_ISSUER`, error);
        throw refusal('provider_down');
      }));
  }

  async function start(provider: Provider, siteUrl: string, place: keyof typeof PROVIDER_RETURNS) {
    const redirectUri = siteUrl + callbackPath(provider);
    const checks = {
      pkceCodeVerifier: openid.randomPKCECodeVerifier(),
      expectedState: `${place}.${openid.randomState()}`,
      expectedNonce: openid.randomNonce(),
    };
    const url = openid.buildAuthorizationUrl(await configurationOf(provider), {
      redirect_uri: redirectUri,
      scope: 'openid email',
      // On a shared computer, the last person may still be signed in there.
      prompt: 'select_account',
      state: checks.expectedState,
      nonce: checks.expectedNonce,
      code_challenge: await openid.calculatePKCECodeChallenge(checks.pkceCodeVerifier),
      code_challenge_method: 'S256',
    });
    const attempt: Attempt = { provider, redirectUri, checks, expiresAt: Date.now() + ATTEMPT_MS };
    return { url: url.href, attempt: await keys.seal('provider attempts', JSON.stringify(attempt)) };
  }

  /** Who the provider says this is. `email` is null unless it vouches for one. Its tokens are not kept. */
  async function identify({ attempt, answer }: ProviderSignIn) {
    const { provider, redirectUri, checks, expiresAt } = await keys.unseal('provider attempts', attempt).then(
      (text) => JSON.parse(text) as Attempt,
      () => Promise.reject(refusal('sign_in_expired')),
    );
    if (expiresAt < Date.now()) throw refusal('sign_in_expired');
    const callback = Object.assign(new URL(redirectUri), { search: answer });
    if (callback.searchParams.get('provider') !== provider || callback.searchParams.has('error'))
      throw refusal('provider_refused');
    const claims = await openid
      .authorizationCodeGrant(await configurationOf(provider), callback, checks)
      .then(
        (tokens) => tokens.claims(),
        (error: unknown) => logFailure(`Signing in through ${provider.toUpperCase()}_ISSUER`, error),
      );
    if (!claims) throw refusal('provider_refused');
    const email = v.safeParse(Email, claims.email);
    return {
      identity: { issuer: claims.iss, subject: claims.sub },
      email: email.success && VOUCHES[provider](claims) ? email.output : null,
    };
  }

  return { start, identify };
}

export type Identified = Awaited<ReturnType<ReturnType<typeof createProviders>['identify']>>;
