import { definitionOf, type Measure } from '@iep/domain';
import type { FieldValues } from 'react-hook-form';
import { ChoiceField } from '@/ui/form/Choices';
import type { FieldLabels } from '@/ui/form/Field';
import { TextField } from '@/ui/form/TextField';
import type { FieldName } from '@/ui/form/useField';

type LevelFieldProps<Values extends FieldValues> = FieldName<Values> &
  FieldLabels & {
    measure: Measure | null;
    /** Tells it from others of the same label, for screen readers. */
    spokenLabel?: string;
  };

/** A baseline or a target, in its measure. */
export function LevelField<Values extends FieldValues>({
  measure,
  spokenLabel,
  ...field
}: LevelFieldProps<Values>) {
  const { valueNames, inSeconds, format } = definitionOf(measure);
  if (valueNames) {
    const options = valueNames.map((label, value) => ({ label, value: String(value) }));
    return <ChoiceField {...field} size="even" clearable={field.optional} options={options} />;
  }
  if (inSeconds) return <TextField {...field} isTime aria-label={spokenLabel ?? field.label} />;
  // What follows the number, such as % or “of 4”.
  const suffix = format(0, null).slice(1).trim();
  return <TextField {...field} aria-label={spokenLabel ?? field.label} inputMode="decimal" suffix={suffix} />;
}
