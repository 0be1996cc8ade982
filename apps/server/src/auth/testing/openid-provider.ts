import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider, { interactionPolicy } from 'oidc-provider';

const CLIENT = { client_id: 'iep-tracker', client_secret: 'a secret for tests' };

const newKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' });

/** A real OpenID provider on loopback that stands where Google or Microsoft would. Set `person` to its claims. */
export async function startOpenIdProvider(name: 'google' | 'microsoft') {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const issuer = `http://127.0.0.1:${listener.address().port}`;
  const prefix = name.toUpperCase();

  async function interact(provider, request, response) {
    const { params } = await provider.interactionDetails(request, response);
    const choice = new URL(request.url, issuer).searchParams.get('choice');
    if (!choice) {
      response.setHeader('Content-Type', 'text/html');
      return response.end(
        '<a href="?choice=continue">Choose this account</a> <a href="?choice=cancel">Cancel</a>',
      );
    }
    if (choice === 'cancel')
      return provider.interactionFinished(request, response, { error: 'access_denied' });
    const accountId = openId.person.sub;
    const grant = new provider.Grant({ accountId, clientId: params.client_id });
    grant.addOIDCScope(params.scope);
    const result = { select_account: {}, login: { accountId }, consent: { grantId: await grant.save() } };
    return provider.interactionFinished(request, response, result);
  }

  const openId = {
    issuer,
    person: {},
    /** Publishes a key other than the one that it signs with. */
    isForging: false,
    env: {
      [`${prefix}_ISSUER`]: issuer,
      [`${prefix}_CLIENT_ID`]: CLIENT.client_id,
      [`${prefix}_CLIENT_SECRET`]: CLIENT.client_secret,
    },

    /** Starts answering, now that the addresses of the servers that use it are known. */
    register(...siteUrls: string[]) {
      const policy = interactionPolicy.base();
      policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }), 0);
      const provider = new Provider(issuer, {
        clients: [
          {
            ...CLIENT,
            token_endpoint_auth_method: 'client_secret_post',
            redirect_uris: siteUrls.map((url) => `${url}/api/auth/callback/${name}`),
          },
        ],
        jwks: { keys: [{ ...newKey(), kid: 'only' }] },
        cookies: { keys: [randomUUID()] },
        pkce: { required: () => true },
        features: { devInteractions: { enabled: false } },
        interactions: { policy },
        ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
        claims: { email: ['email', 'email_verified', 'hd', 'xms_edov'] },
        conformIdTokenClaims: false,
        findAccount: (_, accountId) => ({ accountId, claims: () => openId.person }),
      });
      const answer = provider.callback();
      listener.on('request', (request, response) => {
        if (request.url.startsWith('/interaction/')) return interact(provider, request, response);
        if (request.url !== '/jwks' || !openId.isForging) return answer(request, response);
        const { kty, n, e } = newKey();
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify({ keys: [{ kty, n, e, kid: 'only' }] }));
      });
    },

    /** Goes through its pages as a browser would, and returns where our server then sends the browser. */
    async visit(start: string, choice = 'continue') {
      const cookies = new Map();
      for (let url = start; ;) {
        const headers = url.startsWith(issuer) ? { Cookie: [...cookies.values()].join('; ') } : {};
        const reply = await fetch(url, { redirect: 'manual', headers });
        for (const cookie of reply.headers.getSetCookie())
          cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
        const next = reply.headers.get('Location');
        if (!next) throw new Error(`The provider answered ${reply.status}: ${await reply.text()}`);
        if (!url.startsWith(issuer)) return next;
        url = new URL(next, url).href + (next.includes('/interaction/') ? `?choice=${choice}` : '');
      }
    },
    stop: () => new Promise((resolve) => listener.close(resolve).closeAllConnections()),
  };
  return openId;
}
