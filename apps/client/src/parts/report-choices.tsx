import { LANGUAGE_LABELS, type Language, type Plan } from '@iep/domain';
import { useId } from 'react';
import { Checkbox } from '@/ui/form/Checkbox';
import { Choices, optionsOf } from '@/ui/form/Choices';
import { Field } from '@/ui/form/Field';

/** The language of the student's latest report, issued or in review. */
export const lastLanguage = ({ reports, reviews }: Plan): Language =>
  [...reviews, ...reports].sort((a, b) => b.to.localeCompare(a.to))[0]?.language ?? 'en';

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function LanguageChoice({ value, onChange }: ChoiceProps<Language>) {
  const hint = value === 'en' ? undefined : 'Goals, comments and whatever else was typed stay as typed.';
  return (
    <Field label="Language" hint={hint} messageId={useId()}>
      <Choices
        label="Language"
        options={optionsOf(LANGUAGE_LABELS)}
        value={value}
        onChange={(language) => onChange(language as Language)}
      />
    </Field>
  );
}

export const BreakEvidenceChoice = ({ value, onChange }: ChoiceProps<boolean>) => (
  <Checkbox
    label="Include evidence for extended school year"
    detail="Each goal’s level before and after school breaks, and the time to recover"
    checked={value}
    onChange={onChange}
  />
);
