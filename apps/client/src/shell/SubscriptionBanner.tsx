import { usePathname } from 'expo-router';
import { useAccount, useEntitlement } from '@/data';
import { daysLeft, describeEntitlement, renewalOf } from '@/parts/entitlement-labels';
import { paths } from '@/parts/paths';
import { Banner } from './Banner';

const WARNING_DAYS = 7;

/** On the caseload alone, so that it never takes room from a lesson. */
export function SubscriptionBanner() {
  const account = useAccount();
  const lapsed = useEntitlement() === 'lapsed';
  const endsSoon = daysLeft(account) <= WARNING_DAYS && !renewalOf(account);
  if (usePathname() !== paths.caseload || !(lapsed || endsSoon)) return null;
  return (
    <Banner icon="subscription" tone={lapsed ? 'caution' : 'accent'} href={paths.subscription}>
      {lapsed && 'Read-only · '}
      {describeEntitlement(account)}
    </Banner>
  );
}
