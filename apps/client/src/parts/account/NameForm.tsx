import { ProfileInput } from '@iep/domain';
import { useAccount, useActions } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { TextField } from '@/ui/form/TextField';

export function NameForm({ saveLabel, onSaved }: { saveLabel: string; onSaved?: () => void }) {
  const { saveProfile } = useActions();
  const state = useSchemaForm({
    schema: ProfileInput,
    initial: { displayName: useAccount().displayName ?? '' },
    save: (input) => saveProfile(input).then(onSaved),
  });
  return (
    <>
      <TextField
        control={state.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={state.submit}
      />
      <SubmitButton state={state} label={saveLabel} />
    </>
  );
}
