import { Redirect } from 'expo-router';
import { useState } from 'react';
import { auth, useAccount, useActions } from '@/data';
import { useTask } from '@/forms/useTask';
import { useFamilySpace } from '@/parts/family-space';
import { LockSettings } from '@/parts/lock/LockSettings';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { useAttempt } from '@/ui/Toast';
import { ProveAddress } from './code-steps';
import { InLanguage } from './InLanguage';
import { useKeptLanguage, useWords } from './language';
import { LanguageSwitch } from './LanguageSwitch';
import { TaskButton } from './TaskButton';

function DeleteDialog({ onClose }: { onClose: () => void }) {
  const words = useWords();
  const [isProven, setProven] = useState(false);
  const deletion = useTask(useActions().deleteAccount);
  return (
    <Dialog title={words.deleteAccount} onClose={onClose}>
      <Notice tone="caution" message={words.deleteWarning} />
      {isProven ? (
        <TaskButton task={deletion} kind="danger" label={words.deleteForGood} />
      ) : (
        <ProveAddress submitLabel={words.continue} onSignedIn={() => setProven(true)} />
      )}
    </Dialog>
  );
}

function OtherDevicesDialog({ onClose }: { onClose: () => void }) {
  const words = useWords();
  const { signOutOtherDevices } = useActions();
  const [step, setStep] = useState<'prove' | 'confirm' | 'done'>('prove');
  const task = useTask(() => signOutOtherDevices().then(() => setStep('done')));
  return (
    <Dialog title={words.signOutOthers} onClose={onClose}>
      {step === 'prove' && (
        <ProveAddress submitLabel={words.continue} onSignedIn={() => setStep('confirm')} />
      )}
      {step === 'confirm' && <TaskButton task={task} label={words.signOutOthers} />}
      {step === 'done' && <Notice tone="accent" icon="check" message={words.signedOutOthers} />}
    </Dialog>
  );
}

export function FamilyAccountScreen() {
  useKeptLanguage();
  const words = useWords();
  const attempt = useAttempt();
  const { displayName, email } = useAccount();
  const { isFamilyOnly, hasSubscribed, openSchoolSide } = useFamilySpace();
  const [dialog, setDialog] = useState<'devices' | 'delete' | null>(null);
  const close = () => setDialog(null);
  // Anyone with students has more to lose, and deletes their account from Settings.
  if (!isFamilyOnly) return <Redirect href={paths.caseload} />;
  return (
    <InLanguage>
      <Screen title={words.account} parent={paths.family} width="form" actions={<LanguageSwitch />}>
        <ScreenBody width="form">
          <RowGroup>
            <ListRow icon="mail" title={displayName ?? words.email} detail={email} />
            <ListRow icon="invite" title={words.enterCode} href={paths.familyJoin} />
            {hasSubscribed && (
              <ListRow icon="subscription" title={words.subscription} href={paths.subscription} />
            )}
          </RowGroup>
          <LockSettings language={words.language} signIn={<ProveAddress submitLabel={words.continue} />} />
          <RowGroup>
            <ListRow icon="signOut" title={words.signOut} onPress={() => attempt(auth.signOut())} />
            <ListRow opens icon="phone" title={words.signOutOthers} onPress={() => setDialog('devices')} />
            <ListRow
              danger
              opens
              icon="delete"
              title={words.deleteAccount}
              onPress={() => setDialog('delete')}
            />
          </RowGroup>
          <Button
            kind="plain"
            label={words.worksInSchool}
            onPress={openSchoolSide}
            style={{ alignSelf: 'center' }}
          />
        </ScreenBody>
        {dialog === 'devices' && <OtherDevicesDialog onClose={close} />}
        {dialog === 'delete' && <DeleteDialog onClose={close} />}
      </Screen>
    </InLanguage>
  );
}
