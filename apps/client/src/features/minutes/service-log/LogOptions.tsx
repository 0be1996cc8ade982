import { Fields, ReportOptions } from '@iep/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SubmitButton } from '@/forms/SubmitButton';
import { asTyped } from '@/forms/typed-values';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Checkbox } from '@/ui/form/Checkbox';
import { TextField } from '@/ui/form/TextField';
import { useLayout } from '@/ui/theme';

export type LogChoices = Pick<ReportOptions, 'fullName' | 'includeEntryNotes'>;

const { fullName, includeEntryNotes } = ReportOptions.entries;
const LogChoicesForm = Fields({ fullName, includeEntryNotes });

interface LogOptionsProps {
  choices: LogChoices;
  onChange: (choices: LogChoices) => void;
}

function OptionsForm({ choices, onChange }: LogOptionsProps) {
  const state = useSchemaForm({
    schema: LogChoicesForm,
    initial: { ...choices, fullName: asTyped(choices.fullName) },
    save: (input) => onChange(input),
  });
  const { form, control } = state;
  return (
    <>
      <TextField
        control={control}
        name="fullName"
        label="Student’s full name"
        optional
        hint="Printed on this log, and not stored."
        autoCapitalize="words"
        onSubmitEditing={state.submit}
      />
      <Checkbox
        label="Include the team’s entry notes"
        checked={useWatch({ control, name: 'includeEntryNotes' })}
        onChange={(checked) => form.setValue('includeEntryNotes', checked)}
      />
      <SubmitButton state={state} label="Update log" />
    </>
  );
}

export function LogOptions({ choices, onChange }: LogOptionsProps) {
  const [open, setOpen] = useState(false);
  const { twoPanes } = useLayout();
  return (
    <>
      <Button label="Log options" icon="settings" iconOnly={!twoPanes} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Log options" onClose={() => setOpen(false)}>
          <OptionsForm
            choices={choices}
            onChange={(next) => {
              setOpen(false);
              onChange(next);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
