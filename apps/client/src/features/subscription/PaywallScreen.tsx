import { hasLicense } from '@iep/domain';
import useSWR from 'swr';
import { useAccount, useBilling } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { paths } from '@/parts/paths';
import { openPaymentPage } from '@/platform/payment-page';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Loading, Notice } from '@/ui/status';
import { messageOf, useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { PlanForm } from './PlanForm';
import { StandingCard } from './StandingCard';

export function PaywallScreen() {
  const account = useAccount();
  const billing = useBilling();
  const toast = useToast();
  const goBack = useGoBack(paths.caseload);
  const finish = (message: string) => {
    toast({ message });
    goBack();
  };
  // Opening the screen asks the provider, so that someone back from paying waits for no event.
  const { data, error, mutate } = useSWR(['billing', account.id], () => billing.restore());
  const reload = () => void mutate();
  const payments = data?.payments;

  const restore = useTask(async () => {
    const reply = await billing.restore();
    await mutate(reply, { revalidate: false });
    if (reply.account.entitlement !== 'active')
      throw new Error(`No current subscription was found for ${account.email}.`);
    finish('Subscription restored');
  });
  const manage = useTask(async () => openPaymentPage?.(await billing.portal()));

  const standing = <StandingCard payments={payments} />;
  const isSubscribed = Boolean(payments?.subscription);
  const isCovered = hasLicense(account);
  const lesserActions = data && !isSubscribed && (
    <Column gap="xs">
      {openPaymentPage && payments?.hasInvoices && (
        <SubmitButton state={manage} kind="plain" label="See past invoices" />
      )}
      {!isCovered && (
        <SubmitButton
          state={restore}
          kind={payments && !openPaymentPage ? 'secondary' : 'plain'}
          label="Restore a subscription"
        />
      )}
    </Column>
  );

  if (data && !isCovered && !isSubscribed && (!payments || openPaymentPage)) {
    return (
      <PlanForm payments={data.payments} above={standing} onRefused={reload} onAdded={finish}>
        {lesserActions}
      </PlanForm>
    );
  }
  return (
    <Screen title="Subscription" parent={paths.caseload} width="form">
      <ScreenBody width="form">
        {standing}
        {error && (
          <Notice icon="offline" message={messageOf(error)}>
            <Button label="Try again" onPress={reload} />
          </Notice>
        )}
        {!data && !error && <Loading label="Checking your subscription" />}
        {openPaymentPage && isSubscribed && (
          <SubmitButton
            state={manage}
            label={payments?.subscription === 'unpaid' ? 'Update payment method' : 'Manage subscription'}
          />
        )}
        {lesserActions}
      </ScreenBody>
    </Screen>
  );
}
