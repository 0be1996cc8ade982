import { CODE_LENGTH, CodeSignIn, PasswordReset, SHORTEST_PASSWORD, type CodeReply } from '@iep/domain';
import { useState } from 'react';
import { auth } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { failureOf } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { Notice } from '@/ui/status';
import { useSecondStep } from './SecondStepForm';

export interface SentCode extends CodeReply {
  email: string;
}

export const sendCode = async (email: string): Promise<SentCode> => ({
  email,
  ...(await auth.requestCode({ email })),
});

function whereToLook({ email, delivery }: SentCode, again: boolean): string {
  const code = again ? 'new code' : `${CODE_LENGTH}-digit code`;
  return delivery === 'email'
    ? `We sent a ${code} to ${email}. It works for 10 minutes.`
    : `This server sends no email. Look in the terminal where it runs for a ${code} for ${email}.`;
}

export const NEW_PASSWORD_FIELD = {
  label: 'New password',
  hint: `At least ${SHORTEST_PASSWORD} characters. Your other devices will have to sign in again.`,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'new-password',
} as const;

interface CodeFormProps {
  sent: SentCode;
  /** Whether the code also sets a new password. */
  setsPassword?: boolean;
  submitLabel: string;
  onSignedIn?: () => void;
}

/** The second step of anything that proves an email address. */
export function CodeForm({ sent, setsPassword, submitLabel, onSignedIn }: CodeFormProps) {
  const [sentAgain, setSentAgain] = useState(false);
  const secondStep = useSecondStep(submitLabel, onSignedIn);
  const state = useSchemaForm<{ email: string; code: string; password: string }, CodeSignIn | PasswordReset>({
    schema: setsPassword ? PasswordReset : CodeSignIn,
    initial: { email: sent.email, code: '', password: '' },
    async save(input) {
      secondStep.follow(await ('password' in input ? auth.setPassword(input) : auth.signInWithCode(input)));
    },
  });
  const sendAgain = () =>
    sendCode(sent.email).then(
      () => setSentAgain(true),
      (error: unknown) => state.setFailure(failureOf(error)),
    );
  if (secondStep.form) return secondStep.form;
  return (
    <>
      <Notice tone="accent" icon="mail" message={whereToLook(sent, sentAgain)} />
      <TextField
        control={state.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={state.submit}
      />
      {setsPassword && (
        <TextField
          control={state.control}
          name="password"
          {...NEW_PASSWORD_FIELD}
          onSubmitEditing={state.submit}
        />
      )}
      <SubmitButton state={state} label={submitLabel} />
      <Button kind="plain" label="Send a new code" onPress={sendAgain} />
    </>
  );
}
