import type { Language } from '@iep/domain';
import { IDLE_CHOICES } from '@iep/sync';
import { useState, type ReactNode } from 'react';
import { useLockStatus, useScreenLock } from '@/data';
import { useTask } from '@/forms/useTask';
import { Dialog } from '@/ui/Dialog';
import { Choices } from '@/ui/form/Choices';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { LockButton } from './fields';
import { PinDialog, type LockDialogProps } from './PinDialog';
import { ProofForm } from './ProofForm';
import { LOCK_WORDS } from './words';

function IdleDialog({ words, signIn, onClose }: LockDialogProps) {
  const { setIdleMinutes } = useScreenLock();
  const { idleMinutes, isProven } = useLockStatus();
  const [chosen, setChosen] = useState(idleMinutes);
  const task = useTask(() => setIdleMinutes(chosen).then(onClose));
  return (
    <Dialog title={words.idleTime} onClose={onClose}>
      <Text color="muted">{words.idleDetail}</Text>
      <Choices
        label={words.idleTime}
        size="key"
        options={IDLE_CHOICES.map((minutes) => ({ value: String(minutes), label: `${minutes} min` }))}
        value={String(chosen)}
        onChange={(value) => setChosen(IDLE_CHOICES.find((minutes) => minutes === Number(value)) ?? chosen)}
      />
      {chosen > idleMinutes && !isProven ? (
        <>
          <Text variant="strong">{words.confirm}</Text>
          <ProofForm words={words} signIn={signIn} submitLabel={words.continue} />
        </>
      ) : (
        <LockButton task={task} words={words} label={words.save} />
      )}
    </Dialog>
  );
}

export function LockSettings({ language = 'en', signIn }: { language?: Language; signIn: ReactNode }) {
  const words = LOCK_WORDS[language];
  const { lockNow } = useScreenLock();
  const { key, isKeySet, idleMinutes } = useLockStatus();
  const [dialog, setDialog] = useState<'idle' | 'pin' | null>(null);
  const props = { words, signIn, onClose: () => setDialog(null) };
  return (
    <>
      <RowGroup>
        <ListRow icon="private" title={words.lockNow} onPress={lockNow} />
        <ListRow
          opens
          icon="clock"
          title={words.idleTime}
          detail={words.after(idleMinutes)}
          onPress={() => setDialog('idle')}
        />
        {key === 'pin' ? (
          <ListRow
            opens
            icon="password"
            title={isKeySet ? words.changePin : words.setPin}
            detail={words.pinDetail}
            onPress={() => setDialog('pin')}
          />
        ) : (
          <ListRow
            icon="password"
            title={words.deviceUnlock}
            detail={isKeySet ? words.hasPasscode : words.needsPasscode}
          />
        )}
      </RowGroup>
      {dialog === 'idle' && <IdleDialog {...props} />}
      {dialog === 'pin' && <PinDialog {...props} />}
    </>
  );
}
