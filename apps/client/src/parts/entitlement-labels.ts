import { countOf, formatDateOfInstant, PLANS, type Account } from '@iep/domain';

const MS_PER_DAY = 86_400_000;

export const daysLeft = ({ entitledUntil }: Account): number =>
  Math.max(0, Math.ceil((Date.parse(entitledUntil) - Date.now()) / MS_PER_DAY));

/** The date of the next charge, where a subscription is what gives access. */
export const renewalOf = ({ entitlement, plan, renewsAt }: Account) =>
  entitlement === 'active' && plan !== 'license' ? renewsAt : null;

export function describeEntitlement(account: Account): string {
  const { entitlement, plan, entitledUntil } = account;
  const date = formatDateOfInstant(entitledUntil);
  const name =
    plan === null ? 'Free trial' : plan === 'license' ? 'School license' : `${PLANS[plan].label} plan`;
  if (entitlement === 'lapsed') return `${name} ended on ${date}`;
  const renewal = renewalOf(account);
  if (renewal) return `${name}, next payment on ${formatDateOfInstant(renewal)}`;
  return entitlement === 'trial'
    ? `${name}: ${countOf(daysLeft(account), 'day')} left`
    : `${name} until ${date}`;
}
