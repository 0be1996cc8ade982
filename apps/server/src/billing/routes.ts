import { AccountSchema, PurchaseInput } from '@iep/domain';
import { ACCOUNT } from '../account/routes';
import { route } from '../http/route';
import type { Billing } from './billing';

export const billingRoutes = (billing: Billing) => [
  route({
    method: 'put',
    path: '/api/billing/purchases/{purchaseId}',
    summary: 'Buy a month or a year',
    body: PurchaseInput,
    reply: AccountSchema,
    async handle({ ids, body, asUser }) {
      const { id: userId } = await asUser(ACCOUNT);
      await billing.purchase({ id: ids.purchaseId, userId, plan: body.plan });
      return asUser(ACCOUNT);
    },
  }),
];
