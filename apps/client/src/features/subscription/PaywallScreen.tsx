import { countOf, PLANS, PurchaseInput } from '@iep/domain';
import { useAccount, useBilling } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { useTask } from '@/forms/useTask';
import { describeEntitlement } from '@/parts/entitlement-labels';
import { paths } from '@/parts/paths';
import { ChoiceField } from '@/ui/form/Choices';
import { Card } from '@/ui/layout';
import { useGoBack } from '@/ui/useLeaving';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

const PLAN_OPTIONS = Object.entries(PLANS).map(([value, { label, months }]) => ({
  value,
  label,
  detail: `Adds ${countOf(months, 'month')}`,
}));

export function PaywallScreen() {
  const account = useAccount();
  const billing = useBilling();
  const toast = useToast();
  const goBack = useGoBack(paths.caseload);
  const finish = (message: string) => {
    toast({ message });
    goBack();
  };
  const purchase = useSchemaForm({
    schema: PurchaseInput,
    initial: { plan: 'yearly' },
    save: ({ plan }) => billing.purchase(plan).then(() => finish('You’re subscribed')),
  });
  const restore = useTask(async () => {
    if ((await billing.restore()) !== 'active')
      throw new Error(`No current subscription was found for ${account.email}.`);
    finish('Subscription restored');
  });

  return (
    <FormScreen
      title="Subscription"
      parent={paths.caseload}
      state={purchase}
      saveLabel={account.entitlement === 'active' ? 'Add time' : 'Subscribe'}
    >
      <Card title={describeEntitlement(account)} gap="xs">
        <Text color="muted">
          {account.entitlement === 'lapsed'
            ? 'Your records are safe. You can still view them, make reports and export them. Subscribe to add or change anything.'
            : 'Every feature is included. If a subscription ends, your records stay available to view, report on and export.'}
        </Text>
      </Card>
      <ChoiceField control={purchase.control} name="plan" label="Plan" size="tile" options={PLAN_OPTIONS} />
      {!billing.takesMoney && (
        <Notice message="This server takes no payment. Subscribing records your plan, and you are not charged." />
      )}
      <SubmitButton state={restore} kind="plain" label="Restore a subscription" />
    </FormScreen>
  );
}
