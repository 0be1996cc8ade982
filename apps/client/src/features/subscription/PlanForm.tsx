import {
  countOf,
  formatDateOfInstant,
  namesOf,
  PLANS,
  PurchaseInput,
  type Payments,
  type PlanName,
} from '@iep/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount, useBilling } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { paths } from '@/parts/paths';
import { openPaymentPage } from '@/platform/payment-page';
import { ChoiceField } from '@/ui/form/Choices';
import { Notice } from '@/ui/status';

const dollars = (cents: number) =>
  (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' }).replace(/\.00$/, '');

const priceOf = ({ prices }: Payments, plan: PlanName) =>
  `${dollars(prices[plan])} a ${PLANS[plan].interval}`;

function detailOf(payments: Payments | null, plan: PlanName): string {
  if (!payments) return `Adds ${countOf(PLANS[plan].months, 'month')}`;
  const yearOfMonths = payments.prices.monthly * PLANS.yearly.months;
  const saving = yearOfMonths - payments.prices.yearly;
  if (saving <= 0) return priceOf(payments, plan);
  const comparison = plan === 'yearly' ? `Saves ${dollars(saving)}` : `${dollars(yearOfMonths)} a year`;
  return `${priceOf(payments, plan)}\n${comparison}`;
}

function termsOf(payments: Payments | null, plan: PlanName): string {
  if (!payments)
    return 'This server takes no payment. Subscribing records your plan, and you are not charged.';
  const start = payments.firstChargeAt
    ? `You keep the days you have left, and pay nothing today. From ${formatDateOfInstant(payments.firstChargeAt)}`
    : 'Starting today';
  return `${start} you pay ${priceOf(payments, plan)} until you cancel. Stripe takes the payment, and learns nothing about your students.`;
}

interface PlanFormProps {
  /** Null where the server takes no money. */
  payments: Payments | null;
  above: ReactNode;
  onAdded(message: string): void;
  /** The price or the subscription may have changed since the screen was opened. */
  onRefused(): void;
  children: ReactNode;
}

export function PlanForm({ payments, above, onAdded, onRefused, children }: PlanFormProps) {
  const { entitlement } = useAccount();
  const billing = useBilling();
  const purchase = useSchemaForm({
    schema: PurchaseInput,
    initial: { plan: 'yearly' as PlanName },
    async save({ plan }) {
      try {
        if (payments) openPaymentPage?.(await billing.checkout({ plan, cents: payments.prices[plan] }));
        else await billing.purchase(plan).then(() => onAdded('You’re subscribed'));
      } catch (error) {
        onRefused();
        throw error;
      }
    },
  });
  const chosen = useWatch({ control: purchase.control, name: 'plan' });
  const options = namesOf(PLANS).map((plan) => ({
    value: plan,
    label: PLANS[plan].label,
    detail: detailOf(payments, plan),
  }));

  return (
    <FormScreen
      title="Subscription"
      parent={paths.caseload}
      state={purchase}
      saveLabel={!payments && entitlement === 'active' ? 'Add time' : 'Subscribe'}
    >
      {above}
      <ChoiceField control={purchase.control} name="plan" label="Plan" size="tile" options={options} />
      <Notice message={termsOf(payments, chosen)} />
      {children}
    </FormScreen>
  );
}
