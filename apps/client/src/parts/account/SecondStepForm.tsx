import { CODE_LENGTH, SecondStep, type ChallengeReply } from '@iep/domain';
import { useState } from 'react';
import { auth } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/status';

const KINDS = {
  app: {
    label: 'Authenticator code',
    message: `Enter the ${CODE_LENGTH}-digit code that your authenticator app shows for IEP Tracker.`,
    offer: 'Use the authenticator app',
  },
  recovery: {
    label: 'Recovery code',
    message: 'Each of your recovery codes works once. If they are lost too, ask whoever runs this server.',
    offer: 'Use a recovery code',
  },
};

interface SecondStepProps extends ChallengeReply {
  submitLabel: string;
  onSignedIn?: () => void;
  onRestart: () => void;
}

function SecondStepForm({ challenge, submitLabel, onSignedIn, onRestart }: SecondStepProps) {
  const [kind, setKind] = useState<keyof typeof KINDS>('app');
  const other = kind === 'app' ? 'recovery' : 'app';
  const state = useSchemaForm({
    schema: SecondStep,
    initial: { challenge, code: '' },
    save: (input) => auth.finishSignIn(input).then(() => onSignedIn?.()),
  });
  function switchKind() {
    state.form.reset();
    state.setFailure(null);
    setKind(other);
  }
  return (
    <>
      <Notice tone="accent" icon="security" message={KINDS[kind].message} />
      <TextField
        key={kind}
        control={state.control}
        name="code"
        label={KINDS[kind].label}
        inputMode={kind === 'app' ? 'numeric' : 'text'}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={state.submit}
      />
      <SubmitButton state={state} label={submitLabel} />
      <Column gap="none">
        <Button kind="plain" label={KINDS[other].offer} onPress={switchKind} />
        {state.failure && <Button kind="plain" label="Start again" onPress={onRestart} />}
      </Column>
    </>
  );
}

/** `follow` takes a first step's outcome. While `form` is not null, it stands in for that step. */
export function useSecondStep(submitLabel: string, onSignedIn?: () => void) {
  const [asked, setAsked] = useState<ChallengeReply | null>(null);
  return {
    follow: (outcome: ChallengeReply | null) => (outcome ? setAsked(outcome) : onSignedIn?.()),
    form: asked && (
      <SecondStepForm
        {...asked}
        submitLabel={submitLabel}
        onSignedIn={onSignedIn}
        onRestart={() => setAsked(null)}
      />
    ),
  };
}
