import { useFormState, useWatch, type Control } from 'react-hook-form';
import { Disclosure } from '@/ui/Disclosure';
import { TextField } from '@/ui/form/TextField';
import { Card } from '@/ui/layout';
import type { StudentValues } from './student-values';

const FOLDED_FIELDS = ['externalId', 'note'] as const;

export function MoreOptions({ control }: { control: Control<StudentValues, unknown, unknown> }) {
  const { errors } = useFormState({ control });
  const values = useWatch({ control, name: FOLDED_FIELDS });
  return (
    <Disclosure
      label="More options"
      filled={values.some(Boolean)}
      reveal={FOLDED_FIELDS.some((name) => errors[name])}
    >
      <Card>
        <TextField
          control={control}
          name="externalId"
          label="District ID"
          optional
          hint="Matches this student when you import a spreadsheet."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="note"
          label="Note"
          optional
          hint="Only the case manager can see this."
          lines={2}
        />
      </Card>
    </Disclosure>
  );
}
