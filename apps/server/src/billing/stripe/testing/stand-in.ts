import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { stripeApi } from './api';
import { newLedger, now, PRICES } from './ledger';

const [KEY, SECRET] = ['sk_test_standin', 'whsec_standin'];

/** As Stripe's guide to webhooks gives it, and not through the SDK that checks it. */
export const signatureOf = (event: string, { secret = SECRET, at = now() } = {}) =>
  `t=${at},v1=${createHmac('sha256', secret).update(`${at}.${event}`).digest('hex')}`;

const pageWith = (text: string, button: string) =>
  `<!doctype html><title>Stand-in</title><p>${text}</p><form method="post"><button>${button}</button></form>`;

/** Stripe on loopback. It sends no event until a test delivers it. */
export async function startStripeStandIn() {
  const ledger = newLedger();
  const control = {
    isDown: false,
    /** Each call, with its headers and body. */
    heard: [] as string[],
    /** Runs between working out an answer and sending it. */
    beforeAnswering: undefined as ((call: string) => unknown) | undefined,
  };
  const firstAnswers = new Map<string, Response>();
  const pageAt = (url: string) => ledger.pages.find((page) => page.url === url);

  const app = new Hono()
    .use('/v1/*', async (http, next) => {
      const { method, url, path } = http.req;
      control.heard.push(`${method} ${url} ${JSON.stringify(http.req.header())} ${await http.req.text()}`);
      if (control.isDown)
        return http.json({ error: { type: 'api_error' } }, 503, { 'Stripe-Should-Retry': 'false' });
      if (http.req.header('Authorization') !== `Bearer ${KEY}`)
        return http.json({ error: { type: 'invalid_request_error' } }, 401);
      const key = http.req.header('Idempotency-Key');
      const repeated = key && firstAnswers.get(key);
      if (repeated) return repeated.clone();
      await next();
      if (key) firstAnswers.set(key, http.res.clone());
      await control.beforeAnswering?.(`${method} ${path}`);
    })
    .route('/v1', stripeApi(ledger))
    .get('/pay/:id', (http) => http.html(pageWith(`${pageAt(http.req.url)?.price.unit_amount} cents`, 'Pay')))
    .post('/pay/:id', (http) => {
      const back = pageAt(http.req.url)?.success_url;
      return back && ledger.pay(http.req.url) ? http.redirect(back, 303) : http.notFound();
    })
    .get('/portal/:customer', (http) => http.html(pageWith('Your plan', 'Cancel plan')))
    .post('/portal/:customer', (http) => {
      ledger.cancelAtPeriodEnd(http.req.param('customer'));
      return http.redirect(http.req.query('back') ?? '', 303);
    });

  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(control, ledger, {
    url,
    env: {
      STRIPE_API_URL: url,
      STRIPE_SECRET_KEY: KEY,
      STRIPE_WEBHOOK_SECRET: SECRET,
      STRIPE_MONTHLY_PRICE: PRICES.monthly.id,
      STRIPE_YEARLY_PRICE: PRICES.yearly.id,
    },
    customerOf: ({ email }: { email: string }) =>
      ledger.customers.find((each) => each.email === email && !each.deleted)?.id ?? 'none',
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}

export type StripeStandIn = Awaited<ReturnType<typeof startStripeStandIn>>;
