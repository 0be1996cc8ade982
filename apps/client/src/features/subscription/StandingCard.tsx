import { hasLicense, type Account, type Payments } from '@iep/domain';
import { useAccount } from '@/data';
import { describeEntitlement } from '@/parts/entitlement-labels';
import { openPaymentPage } from '@/platform/payment-page';
import { Card, Row } from '@/ui/layout';
import { Badge, Notice, type BadgeProps } from '@/ui/status';
import { Text } from '@/ui/Text';

type Subscription = NonNullable<Payments['subscription']>;

const STATES: Record<Subscription, { badge: BadgeProps; meaning: string; onWebsite: string }> = {
  renewing: {
    badge: { label: 'Subscribed', icon: 'check', tone: 'good' },
    meaning: 'It renews until you cancel.',
    onWebsite: 'You can change your plan or card, get invoices or cancel at any time.',
  },
  ending: {
    badge: { label: 'Canceled', icon: 'clock', tone: 'neutral' },
    meaning: 'It won’t renew. Afterwards your records stay available to view, report on and export.',
    onWebsite: 'You can turn renewal back on until then.',
  },
  unpaid: {
    badge: { label: 'Payment failed', icon: 'alert', tone: 'caution' },
    meaning: 'Your last payment didn’t go through. Your records are safe.',
    onWebsite: 'Update your payment method to keep your subscription.',
  },
  paused: {
    badge: { label: 'Paused', icon: 'stop', tone: 'neutral' },
    meaning: 'Your subscription is paused. Your records stay available to view, report on and export.',
    onWebsite: 'Add a payment method, or ask whoever runs this server to resume it.',
  },
};

function meaningOf(account: Account, subscription?: Subscription | null): string {
  if (hasLicense(account)) return 'Every feature is included, and there is nothing for you to buy.';
  if (subscription) {
    const { meaning, onWebsite } = STATES[subscription];
    return openPaymentPage ? `${meaning} ${onWebsite}` : meaning;
  }
  return account.entitlement === 'lapsed'
    ? 'Your records are safe. You can still view them, make reports and export them. Adding or changing anything needs a subscription or a school license.'
    : 'Every feature is included. If a subscription ends, your records stay available to view, report on and export.';
}

/** Where the account stands. `payments` is missing until the server has answered. */
export function StandingCard({ payments }: { payments?: Payments | null }) {
  const account = useAccount();
  const subscription = payments?.subscription;
  const isCovered = hasLicense(account);
  return (
    <>
      <Card title={describeEntitlement(account)} gap="sm">
        {subscription && !isCovered && (
          <Row>
            <Badge {...STATES[subscription].badge} />
          </Row>
        )}
        <Text color="muted">{meaningOf(account, subscription)}</Text>
      </Card>
      {isCovered && (subscription === 'renewing' || subscription === 'unpaid') && (
        <Notice
          tone="caution"
          message="You also have a subscription of your own, which is charged until you cancel it."
        />
      )}
    </>
  );
}
