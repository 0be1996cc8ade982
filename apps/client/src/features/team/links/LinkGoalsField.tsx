import { goalTitle, type Goal } from '@iep/domain';
import type { Control } from 'react-hook-form';
import { Checkbox } from '@/ui/form/Checkbox';
import { Field } from '@/ui/form/Field';
import { useField } from '@/ui/form/useField';
import { Column } from '@/ui/layout';
import type { LinkValues } from './link-values';

export function LinkGoalsField({
  control,
  goals,
}: {
  control: Control<LinkValues, unknown, unknown>;
  goals: Goal[];
}) {
  const {
    value: chosen,
    setValue,
    error,
    messageId,
    focusRef,
  } = useField<string[], LinkValues>({ control, name: 'goalIds' });
  return (
    <Field label="Goals" messageId={messageId} error={error}>
      <Column
        ref={focusRef}
        tabIndex={-1}
        gap="none"
        role="group"
        aria-label="Goals"
        aria-describedby={messageId}
      >
        {goals.map((goal) => (
          <Checkbox
            key={goal.id}
            label={goalTitle(goal)}
            checked={chosen.includes(goal.id)}
            onChange={(checked) =>
              setValue(checked ? [...chosen, goal.id] : chosen.filter((id) => id !== goal.id))
            }
          />
        ))}
      </Column>
    </Field>
  );
}
