import { CodeRequest } from '@iep/domain';
import { useState } from 'react';
import { useAccount } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { CodeForm, sendCode, type SentCode } from '@/parts/account/CodeForm';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { email, hasPassword } = useAccount();
  const toast = useToast();
  const [sent, setSent] = useState<SentCode | null>(null);
  const state = useSchemaForm({
    schema: CodeRequest,
    initial: { email },
    save: () => sendCode(email).then(setSent),
  });
  const finish = () => {
    toast({ message: 'Password saved' });
    onClose();
  };
  return (
    <Dialog title={hasPassword ? 'Change password' : 'Set a password'} onClose={onClose}>
      {sent ? (
        <CodeForm sent={sent} setsPassword onSignedIn={finish} />
      ) : (
        <>
          <Text>To be sure that it’s you, we’ll first send a code to {email}.</Text>
          <SubmitButton state={state} label="Email me a code" />
        </>
      )}
    </Dialog>
  );
}
