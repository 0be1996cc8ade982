import { PasswordChange } from '@iep/domain';
import { useState } from 'react';
import { auth, useAccount } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { NEW_PASSWORD_FIELD } from '@/parts/account/CodeForm';
import { ProveAddress } from '@/parts/account/ProveAddress';
import { useSecondStep } from '@/parts/account/SecondStepForm';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { TextField } from '@/ui/form/TextField';
import { ListRow } from '@/ui/ListRow';
import { useToast } from '@/ui/Toast';

const SAVE = 'Save password';

function PasswordForm({ onSaved }: { onSaved: () => void }) {
  const { email, hasPassword } = useAccount();
  const [byCode, setByCode] = useState(!hasPassword);
  const secondStep = useSecondStep(SAVE, onSaved);
  const state = useSchemaForm({
    schema: PasswordChange,
    initial: { email, password: '', newPassword: '' },
    save: (input) => auth.changePassword(input).then(secondStep.follow),
  });
  if (byCode) return <ProveAddress setsPassword submitLabel={SAVE} onSignedIn={onSaved} />;
  if (secondStep.form) return secondStep.form;
  return (
    <>
      <TextField
        control={state.control}
        name="password"
        label="Current password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        autoFocus
        onSubmitEditing={state.submit}
      />
      <TextField
        control={state.control}
        name="newPassword"
        {...NEW_PASSWORD_FIELD}
        onSubmitEditing={state.submit}
      />
      <SubmitButton state={state} label={SAVE} />
      <Button kind="plain" label="Forgot password" onPress={() => setByCode(true)} />
    </>
  );
}

export function PasswordRow({ onChange }: { onChange: () => void }) {
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  const title = useAccount().hasPassword ? 'Change password' : 'Set a password';
  function saved() {
    toast({ message: 'Password saved' });
    setOpen(false);
    onChange();
  }
  return (
    <>
      <ListRow opens icon="password" title={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <PasswordForm onSaved={saved} />
        </Dialog>
      )}
    </>
  );
}
