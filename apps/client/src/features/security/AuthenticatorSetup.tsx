import { AuthenticatorCode, CODE_LENGTH, type AuthenticatorKeyReply } from '@iep/domain';
import { useState } from 'react';
import { useActions } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { failureOf } from '@/forms/useTask';
import { copyText } from '@/platform/share-text';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { Column, Row } from '@/ui/layout';
import { QrCode } from '@/ui/QrCode';
import { Text } from '@/ui/Text';
import { FIXED_WIDTH } from './fixed-width';
import { RecoveryCodes } from './RecoveryCodes';

export function AuthenticatorSetup({ made, onDone }: { made: AuthenticatorKeyReply; onDone: () => void }) {
  const { turnOnAuthenticator } = useActions();
  const [codes, setCodes] = useState<string[] | null>(null);
  const [isCopied, setCopied] = useState(false);
  const state = useSchemaForm({
    schema: AuthenticatorCode,
    initial: { code: '' },
    save: async (input) => setCodes((await turnOnAuthenticator(input)).recoveryCodes),
  });
  const copy = () =>
    copyText(made.key).then(
      () => setCopied(true),
      (error: unknown) => state.setFailure(failureOf(error)),
    );
  if (codes) return <RecoveryCodes codes={codes} onDone={onDone} />;
  return (
    <>
      <Text>In your authenticator app, add an account. Scan this code, or enter the key.</Text>
      <Column align="center" gap="sm">
        <QrCode text={made.uri} label="QR code for your authenticator app" />
        <Row>
          <Text selectable variant="small" style={FIXED_WIDTH}>
            {made.key
              .match(/.{16}/g)
              ?.map((half) => half.replace(/.{4}(?=.)/g, '$& '))
              .join('\n')}
          </Text>
          <Button
            kind="plain"
            icon={isCopied ? 'check' : 'copy'}
            label={isCopied ? 'Copied' : 'Copy key'}
            onPress={copy}
          />
        </Row>
      </Column>
      <TextField
        control={state.control}
        name="code"
        label={`${CODE_LENGTH}-digit code from the app`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={state.submit}
      />
      <SubmitButton state={state} label="Turn on" />
    </>
  );
}
