import {
  AccountSchema,
  BillingReply,
  CheckoutInput,
  PAYMENT_RETURN,
  PaymentPageReply,
  PurchaseInput,
} from '@iep/domain';
import { ACCOUNT } from '../account/account-query';
import { route, type Route } from '../http/route';
import type { Settings } from '../settings';
import type { Billing, Buyer } from './billing';

type Request = Pick<Parameters<Route['handle']>[0], 'http' | 'asUser'>;

export function billingRoutes({ publicUrl }: Settings, billing: Billing) {
  // Without PUBLIC_URL, only requests to a loopback name get this far.
  const buyerOf = ({ http, asUser }: Request): Buyer => ({
    readAccount: () => asUser(ACCOUNT),
    returnUrl: new URL(PAYMENT_RETURN, publicUrl ?? http.req.url).href,
  });

  return [
    route({
      method: 'get',
      path: '/api/billing',
      summary: 'Read the prices and your subscription, as the payment provider has them now',
      reply: BillingReply,
      async handle(request) {
        const payments = await billing.refresh(buyerOf(request));
        return { account: await request.asUser(ACCOUNT), payments };
      },
    }),
    route({
      method: 'put',
      path: '/api/billing/purchases/{purchaseId}',
      summary: 'Add a month or a year, where the server takes no money',
      body: PurchaseInput,
      reply: AccountSchema,
      async handle({ ids, body, asUser }) {
        const { id: userId } = await asUser(ACCOUNT);
        await billing.purchase({ id: ids.purchaseId, userId, plan: body.plan });
        return asUser(ACCOUNT);
      },
    }),
    route({
      method: 'post',
      path: '/api/billing/checkout',
      summary: 'Get the address of a page at which to subscribe',
      body: CheckoutInput,
      reply: PaymentPageReply,
      handle: async (request) => ({ url: await billing.checkout(buyerOf(request), request.body) }),
    }),
    route({
      method: 'post',
      path: '/api/billing/portal',
      summary: 'Get the address of a page at which to change or cancel your subscription',
      reply: PaymentPageReply,
      handle: async (request) => ({ url: await billing.portal(buyerOf(request)) }),
    }),
    route({
      method: 'post',
      path: '/api/webhooks/stripe',
      summary: 'Take an event that Stripe has signed',
      empty: 'The event was dealt with, or is of no concern.',
      handle: ({ http }) => billing.receiveEvent(http.req).then(() => null),
    }),
  ];
}
