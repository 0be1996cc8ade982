import { Fields, RecorderName } from '@iep/domain';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { TextField } from '@/ui/form/TextField';

const RecorderInput = Fields({ name: RecorderName });

export function RecorderForm({ name, onSave }: { name: string; onSave: (name: string) => Promise<void> }) {
  const state = useSchemaForm({
    schema: RecorderInput,
    initial: { name },
    save: (input) => onSave(input.name),
  });
  return (
    <>
      <TextField
        control={state.control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={state.submit}
      />
      <SubmitButton state={state} label="Continue" />
    </>
  );
}
