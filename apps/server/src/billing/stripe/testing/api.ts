/** The calls that the server makes, with the rules that the SDK's types document for them. */
import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { DAY, newId, now, PRICES, type Ledger, type Page } from './ledger';

function refuse(status: 400 | 404, code?: string, param?: string): never {
  const error = { type: 'invalid_request_error', message: 'Refused.', code, param };
  throw new HTTPException(status, { res: Response.json({ error }, { status }) });
}

const named = <Thing extends { id: string }>(things: Thing[], id?: string): Thing =>
  things.find((thing) => thing.id === id) ?? refuse(404, 'resource_missing');

const listOf = (data: object[]) => ({ object: 'list', has_more: false, data });
const formOf = async (http: Context) => Object.fromEntries(new URLSearchParams(await http.req.text()));
const metadataIn = (form: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(form).flatMap(([name, value]) =>
      name.startsWith('metadata[') ? [[name.slice('metadata['.length, -1), value]] : [],
    ),
  );

export function stripeApi(ledger: Ledger) {
  const { customers, pages, subscriptions } = ledger;
  const customerOf = (id?: string) =>
    named(
      customers.filter(({ deleted }) => !deleted),
      id,
    );
  const siteOf = (http: Context) => new URL(http.req.url).origin;

  return new Hono()
    .get('/prices/:id', (http) => http.json(named(Object.values(PRICES), http.req.param('id'))))
    .get('/customers/search', (http) => {
      const [, key = '', value] =
        /^metadata\['(\w+)'\]:'(\w+)'$/.exec(http.req.query('query') ?? '') ?? refuse(400);
      // Deleted ones too, as while Stripe's index lags.
      return http.json(listOf(customers.filter(({ metadata }) => metadata[key] === value)));
    })
    .get('/customers/:id', (http) => http.json(named(customers, http.req.param('id'))))
    .post('/customers', async (http) => {
      const form = await formOf(http);
      customers.unshift({
        id: newId('cus'),
        object: 'customer',
        email: form.email ?? null,
        metadata: metadataIn(form),
      });
      return http.json(customers[0]);
    })
    .delete('/customers/:id', (http) => {
      const { id } = customerOf(http.req.param('id'));
      ledger.deleteCustomer(id);
      return http.json({ id, object: 'customer', deleted: true });
    })
    .get('/subscriptions', (http) => {
      const { id } = customerOf(http.req.query('customer'));
      const all = subscriptions.filter(({ customer }) => customer === id);
      return http.json(listOf(http.req.query('status') === 'all' ? all : ledger.liveOf(id)));
    })
    .post('/checkout/sessions', async (http) => {
      const form = await formOf(http);
      const trialEnd = Number(form['subscription_data[trial_end]']) || undefined;
      const life = Number(form.expires_at) - now();
      if (trialEnd && trialEnd < now() + 2 * DAY) refuse(400, undefined, 'subscription_data[trial_end]');
      if (life < 1800 || life > DAY) refuse(400, undefined, 'expires_at');
      if (form.mode !== 'subscription' || !form.success_url) refuse(400, 'parameter_missing');
      const id = newId('cs');
      const page: Page = {
        ...{ id, object: 'checkout.session', status: 'open', url: `${siteOf(http)}/pay/${id}`, trialEnd },
        ...{ success_url: form.success_url, cancel_url: form.cancel_url ?? null, metadata: metadataIn(form) },
        customer: customerOf(form.customer).id,
        price: named(Object.values(PRICES), form['line_items[0][price]']),
      };
      pages.unshift(page);
      return http.json(page);
    })
    .get('/checkout/sessions', (http) => {
      const { customer, status } = http.req.query();
      return http.json(listOf(pages.filter((page) => page.customer === customer && page.status === status)));
    })
    .get('/checkout/sessions/:id', (http) => http.json(named(pages, http.req.param('id'))))
    .post('/checkout/sessions/:id/expire', (http) => {
      const page = named(pages, http.req.param('id'));
      if (page.status !== 'open') refuse(400);
      return http.json(Object.assign(page, { status: 'expired', url: null }));
    })
    .post('/billing_portal/sessions', async (http) => {
      const { customer, return_url: back = '' } = await formOf(http);
      return http.json({
        url: `${siteOf(http)}/portal/${customerOf(customer).id}?${new URLSearchParams({ back })}`,
      });
    });
}
