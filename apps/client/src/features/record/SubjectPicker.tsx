import { goalTitle, plainText, type Goal } from '@iep/domain';
import { useWatch } from 'react-hook-form';
import { Disclosure } from '@/ui/Disclosure';
import { Field } from '@/ui/form/Field';
import { Select } from '@/ui/form/Select';
import { useField } from '@/ui/form/useField';
import { Column } from '@/ui/layout';
import { RichText, Text } from '@/ui/Text';
import { subjectOf } from '@/parts/entry-labels';
import type { EntryFormApi, EntryValues } from './entry-values';

const LABEL = 'Goal or objective';

function subjectOptions(goals: Goal[], chosenObjectiveId: string) {
  const forGoal = (goal: Goal) => [
    {
      value: `${goal.id}/`,
      label: goalTitle(goal),
      detail: goal.title === null && goalTitle(goal).endsWith('…') ? plainText(goal.text) : undefined,
    },
    ...goal.objectives
      .filter(({ id, status }) => status === 'active' || id === chosenObjectiveId)
      .map(({ id, text }) => ({
        value: `${goal.id}/${id}`,
        label: subjectOf({ objectiveId: id }, goal),
        detail: plainText(text),
        nested: true,
      })),
  ];
  return [
    ...goals.flatMap(forGoal),
    { value: '/', label: 'No goal', detail: 'Service minutes or a missed session' },
  ];
}

export function SubjectPicker({ form, goals }: { form: EntryFormApi; goals: Goal[] }) {
  const { control } = form;
  const {
    value: goalId,
    error,
    focusRef,
    messageId,
  } = useField<string, EntryValues>({ control, name: 'goalId' });
  const objectiveId = useWatch({ control, name: 'objectiveId' });
  const goal = goals.find(({ id }) => id === goalId);
  const text = (goal?.objectives.find(({ id }) => id === objectiveId) ?? goal)?.text;

  function choose(subject: string) {
    const [nextGoalId = '', nextObjectiveId = ''] = subject.split('/');
    const next = goals.find(({ id }) => id === nextGoalId);
    const measure = next?.measure ?? '';
    // A 3 on a rubric must not turn into 3%, nor 52 words into 52 minutes.
    if (measure !== form.getValues('measure') || (goal && next?.unit !== goal.unit))
      form.setValue('value', '');
    form.setValue('measure', measure);
    form.setValue('goalId', nextGoalId);
    form.setValue('objectiveId', nextObjectiveId);
    form.clearErrors();
  }

  return (
    <Column gap="none">
      <Column gap="sm">
        <Field label={LABEL} messageId={messageId} error={error}>
          <Select
            label={LABEL}
            options={subjectOptions(goals, objectiveId)}
            value={`${goalId}/${objectiveId}`}
            onChange={choose}
            invalid={Boolean(error)}
            focusRef={focusRef}
          />
        </Field>
        {text && <RichText markup={text} variant="small" color="muted" numberOfLines={2} />}
      </Column>
      {goal?.instructions && (
        <Disclosure label="How to collect data">
          <Text>{goal.instructions}</Text>
        </Disclosure>
      )}
    </Column>
  );
}
