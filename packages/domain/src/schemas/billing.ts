import * as v from 'valibot';
import { namesOf } from '../vocabulary';
import { AccountSchema, type Account } from './account';
import { Fields } from './fields';

export const PLANS = {
  monthly: { label: 'Monthly', months: 1, interval: 'month' },
  yearly: { label: 'Yearly', months: 12, interval: 'year' },
};
export type PlanName = keyof typeof PLANS;

const Plan = v.picklist(namesOf(PLANS), 'Choose a plan.');

export const PurchaseInput = Fields({ plan: Plan });
export type PurchaseInput = v.InferOutput<typeof PurchaseInput>;

/** `cents` is the price that the person was shown. */
export const CheckoutInput = Fields({ plan: Plan, cents: v.number('Give the price that was shown.') });
export type CheckoutInput = v.InferOutput<typeof CheckoutInput>;

export const PaymentPageReply = v.object({ url: v.string() });

const Payments = v.object({
  /** In US cents. */
  prices: v.object({ monthly: v.number(), yearly: v.number() }),
  /** One that has not ended for good. While there is one, no other can be bought. */
  subscription: v.nullable(v.picklist(['renewing', 'ending', 'unpaid', 'paused'])),
  /** When a subscription bought now would first be charged. Null for at once. */
  firstChargeAt: v.nullable(v.string()),
  hasInvoices: v.boolean(),
});
export type Payments = v.InferOutput<typeof Payments>;

/** `payments` is null where the server takes no money. */
export const BillingReply = v.object({ account: AccountSchema, payments: v.nullable(Payments) });
export type BillingReply = v.InferOutput<typeof BillingReply>;

export const hasLicense = ({ entitlement, plan }: Account): boolean =>
  entitlement === 'active' && plan === 'license';

/** Where a payment page sends people back to. */
export const PAYMENT_RETURN = '/subscription';
