import { canEditStudent, countOf } from '@iep/domain';
import { useState } from 'react';
import { useAccount, useActions, useCaseload } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { ExportButtons } from '@/parts/ExportButtons';
import { paths } from '@/parts/paths';
import { useIsCurrent } from '@/parts/sync-labels';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Card } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { ProveAddress } from '@/parts/account/ProveAddress';
import { UnsentNotice } from '@/parts/account/SignOutDialog';

export function DeleteAccountScreen() {
  const { records } = useCaseload();
  const { deleteAccount, refresh } = useActions();
  const { renewsAt } = useAccount();
  const isCurrent = useIsCurrent();
  const [step, setStep] = useState<'prove' | 'confirm' | null>(null);
  const close = () => setStep(null);
  const owned = records.filter(canEditStudent);
  const offered = owned.filter(({ handoverTo }) => handoverTo !== null).length;
  const loss =
    owned.length > 0
      ? `Your account and the ${countOf(owned.length, 'student')} you manage will be deleted for good, for their whole teams.`
      : 'Your account will be deleted for good.';
  return (
    <Screen title="Delete account" parent={paths.settings} width="form">
      <ScreenBody width="form">
        <Text>
          {loss} Entries that you made for other people’s students stay, labeled with your role and not your
          name.
        </Text>
        {Boolean(renewsAt) && (
          <Notice message="Your subscription ends with your account. You won’t be charged again, and time left is not refunded." />
        )}
        {owned.length > 0 && (
          <Card title="Hand over first" gap="md">
            <Text color="muted">
              A student stays with their team once a team member has accepted to take over.
            </Text>
            <Button icon="handOver" label="Hand over students" href={paths.handover()} />
          </Card>
        )}
        {records.length > 0 && (
          <Card title="Keep a copy" gap="md">
            <ExportButtons records={records} />
          </Card>
        )}
        {!isCurrent && (
          <Notice
            icon="offline"
            message="This device must be up to date first, so that you can see everything that would be deleted."
          />
        )}
        <Button
          disabled={!isCurrent}
          kind="danger"
          icon="delete"
          label="Delete my account"
          onPress={() => {
            void refresh();
            setStep('prove');
          }}
        />
      </ScreenBody>
      {step === 'prove' && (
        <Dialog title="Confirm that it’s you" onClose={close}>
          <ProveAddress submitLabel="Continue" onSignedIn={() => setStep('confirm')} />
        </Dialog>
      )}
      {step === 'confirm' && (
        <ConfirmDialog
          danger
          title="Delete your account?"
          message={loss}
          confirmLabel="Delete for good"
          onConfirm={deleteAccount}
          onClose={close}
        >
          {offered > 0 && (
            <Notice
              tone="caution"
              message={`${countOf(offered, 'hand-over has', 'hand-overs have')} not been accepted yet. Those students would be deleted too.`}
            />
          )}
          <UnsentNotice fate="would be lost" />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
