import {
  PROVIDER_NAMES,
  PROVIDERS,
  ProviderSignIn,
  ProvidersReply,
  ProviderStart,
  ProviderStartReply,
} from '@iep/domain';
import { route, type Route } from '../http/route';
import { siteUrlFor } from '../mail';
import type { Settings } from '../settings';
import { wantsToken, type Door } from './door';
import { callbackPath, createProviders, returnAddress } from './providers';
import type { SignIn } from './sign-in';

export function providerRoutes(settings: Settings, signIn: SignIn, door: Door): Route[] {
  const providers = createProviders(settings, signIn.keys);
  return [
    route({
      method: 'get',
      path: '/api/auth/providers',
      summary: 'List the providers that this server signs in with',
      reply: ProvidersReply,
      handle: () => ({ providers: Object.keys(settings.providers ?? {}) }),
    }),
    route({
      method: 'post',
      path: '/api/auth/provider',
      summary: 'Begin a sign-in with Google or Microsoft',
      body: ProviderStart,
      reply: ProviderStartReply,
      async handle({ http, body }) {
        await door.count(http);
        return providers.start(body.provider, siteUrlFor(http, settings), wantsToken(http) ? 'app' : 'web');
      },
    }),
    // These read and set no cookie, since the browser arrives from another site.
    ...PROVIDERS.map((provider) =>
      route({
        method: 'get',
        path: callbackPath(provider),
        summary: `Take the browser back from ${PROVIDER_NAMES[provider]}`,
        redirect: 'To the website or the app, with the answer after a #.',
        handle({ http, replyHeaders }) {
          replyHeaders.Location = returnAddress(provider, http.req.query());
          return null;
        },
      }),
    ),
    door.route(
      {
        path: '/api/auth/sign-in/provider',
        summary: 'Sign in with a provider’s answer',
        body: ProviderSignIn,
      },
      async ({ http, body }) => {
        await door.count(http);
        return door.admit(http, await signIn.withIdentity(await providers.identify(body)));
      },
    ),
  ];
}
