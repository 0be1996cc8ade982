import { pinProblem } from '@iep/sync';
import { useRef, useState, type ReactNode } from 'react';
import { useLockStatus, useScreenLock } from '@/data';
import { useTask } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import type { TextBoxHandle } from '@/ui/form/TextBox';
import { Notice } from '@/ui/status';
import { LockButton, PinField } from './fields';
import type { LockWords } from './words';

interface KeyProps {
  words: LockWords;
  submitLabel: string;
}

function PinEntry({ words, submitLabel }: KeyProps) {
  const { enterPin } = useScreenLock();
  const { triesLeft } = useLockStatus();
  const input = useRef<TextBoxHandle>(null);
  const [pin, setPin] = useState('');
  const [problem, setProblem] = useState<'malformed' | 'wrong' | null>(null);
  const task = useTask(async () => {
    setProblem(null);
    // A slip of the finger costs no try.
    if (pinProblem(pin) === 'malformed') setProblem('malformed');
    else if (await enterPin(pin)) return;
    else setProblem('wrong');
    setPin('');
    input.current?.focus();
  });
  const errors = { malformed: words.pinLength, wrong: words.wrongPin(triesLeft) };
  return (
    <>
      <PinField
        ref={input}
        label={words.pin}
        error={problem ? errors[problem] : undefined}
        value={pin}
        onChangeText={setPin}
        onSubmitEditing={task.submit}
        blurOnSubmit={false}
        autoFocus
      />
      <LockButton task={task} words={words} label={submitLabel} />
    </>
  );
}

function PasscodeButton({ words, submitLabel }: KeyProps) {
  const { askForPasscode } = useScreenLock();
  const task = useTask(() => askForPasscode(words.unlockPrompt));
  return <LockButton task={task} words={words} icon="private" label={submitLabel} />;
}

/** Asks for the PIN or the phone's own unlock, or failing that for `signIn`. The lock itself hears the answer. */
export function ProofForm({ signIn, ...props }: KeyProps & { signIn: ReactNode }) {
  const { words } = props;
  const { key, isKeySet, triesLeft } = useLockStatus();
  const [prefersSignIn, setPrefersSignIn] = useState(false);
  if (!isKeySet || triesLeft <= 0) {
    return (
      <>
        {isKeySet ? <Notice tone="danger" message={words.noTries} /> : <Notice message={words.noKey[key]} />}
        {signIn}
      </>
    );
  }
  return (
    <>
      {prefersSignIn ? signIn : key === 'pin' ? <PinEntry {...props} /> : <PasscodeButton {...props} />}
      <Button
        kind="plain"
        label={prefersSignIn ? words.back[key] : words.forgot[key]}
        onPress={() => setPrefersSignIn(!prefersSignIn)}
      />
    </>
  );
}
