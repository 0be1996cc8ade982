import { pinProblem } from '@iep/sync';
import { useRef, useState, type ReactNode } from 'react';
import { useLockStatus, useScreenLock } from '@/data';
import { useTask } from '@/forms/useTask';
import { Dialog } from '@/ui/Dialog';
import type { TextBoxHandle } from '@/ui/form/TextBox';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { LockButton, PinField } from './fields';
import { ProofForm } from './ProofForm';
import type { LockWords } from './words';

export interface LockDialogProps {
  words: LockWords;
  /** The way to sign in again. */
  signIn: ReactNode;
  onClose: () => void;
}

function NewPinForm({ words, onClose }: Omit<LockDialogProps, 'signIn'>) {
  const lock = useScreenLock();
  const toast = useToast();
  const first = useRef<TextBoxHandle>(null);
  const second = useRef<TextBoxHandle>(null);
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const problem = pinProblem(pin);
  const task = useTask(async () => {
    setWasTried(true);
    if (problem || repeated !== pin) return (problem ? first : second).current?.focus();
    await lock.setPin(pin);
    toast({ message: words.pinSaved });
    onClose();
  });
  const errors = { malformed: words.pinLength, obvious: words.obviousPin };
  return (
    <>
      <PinField
        ref={first}
        label={words.newPin}
        hint={words.newPinHint}
        error={wasTried && problem ? errors[problem] : undefined}
        value={pin}
        onChangeText={setPin}
        onSubmitEditing={() => second.current?.focus()}
        blurOnSubmit={false}
        autoFocus
      />
      <PinField
        ref={second}
        label={words.repeatPin}
        error={wasTried && !problem && repeated !== pin ? words.differentPins : undefined}
        value={repeated}
        onChangeText={setRepeated}
        onSubmitEditing={task.submit}
        blurOnSubmit={false}
      />
      <LockButton task={task} words={words} label={words.savePin} />
    </>
  );
}

/** A first PIN needs proof too, or whoever found the screen open could give themselves a way back in. */
export function PinDialog({ words, signIn, onClose }: LockDialogProps) {
  const { isProven, isKeySet } = useLockStatus();
  return (
    <Dialog title={isKeySet ? words.changePin : words.setPin} onClose={onClose}>
      {isProven ? (
        <NewPinForm words={words} onClose={onClose} />
      ) : (
        <>
          <Text variant="strong">{words.confirm}</Text>
          {isKeySet ? <ProofForm words={words} signIn={signIn} submitLabel={words.continue} /> : signIn}
        </>
      )}
    </Dialog>
  );
}
