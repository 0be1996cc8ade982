import { CodeRequest, PasswordSignIn } from '@iep/domain';
import { useState } from 'react';
import { auth } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { CodeForm, sendCode, type SentCode } from '@/parts/account/CodeForm';
import { useSecondStep } from '@/parts/account/SecondStepForm';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

const SUBMIT_LABELS = { code: 'Email me a code', password: 'Sign in', reset: 'Email me a reset code' };
type Method = keyof typeof SUBMIT_LABELS;

interface SignInFormProps {
  email?: string;
  /** For unlocking, where a sign-in as someone else would discard drafts without a warning. */
  isEmailFixed?: boolean;
}

export function SignInForm({ email = '', isEmailFixed }: SignInFormProps) {
  const [method, setMethod] = useState<Method>('code');
  const [sent, setSent] = useState<SentCode | null>(null);
  const secondStep = useSecondStep('Sign in');
  const state = useSchemaForm<PasswordSignIn, CodeRequest | PasswordSignIn>({
    schema: method === 'password' ? PasswordSignIn : CodeRequest,
    initial: { email, password: '' },
    async save(input) {
      if ('password' in input) secondStep.follow(await auth.signInWithPassword(input));
      else setSent(await sendCode(input.email));
    },
  });
  const methodButton = (next: Method, label: string) => (
    <Button
      kind="plain"
      label={label}
      onPress={() => {
        state.form.clearErrors();
        state.setFailure(null);
        setMethod(next);
      }}
    />
  );

  if (secondStep.form) return secondStep.form;
  if (sent) {
    return (
      <>
        <CodeForm
          sent={sent}
          setsPassword={method === 'reset'}
          submitLabel={method === 'reset' ? 'Save password' : 'Sign in'}
        />
        <Button
          kind="plain"
          label={isEmailFixed ? 'Cancel' : 'Use a different address'}
          onPress={() => setSent(null)}
          style={{ marginTop: -16 }}
        />
      </>
    );
  }
  return (
    <>
      {method === 'reset' && <Text>We’ll send a code that lets you choose a new password.</Text>}
      <TextField
        control={state.control}
        name="email"
        label="Email"
        readOnly={isEmailFixed}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={state.submit}
      />
      {method === 'password' && (
        <TextField
          control={state.control}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          onSubmitEditing={state.submit}
        />
      )}
      <SubmitButton state={state} label={SUBMIT_LABELS[method]} />
      <Column gap="none">
        {method === 'code'
          ? methodButton('password', 'Use a password')
          : methodButton('code', 'Sign in with a code')}
        {method === 'password' && methodButton('reset', 'Forgot password')}
      </Column>
    </>
  );
}
