import { INTERVAL_METHODS, type Measure } from '@iep/domain';
import { SelectField } from '@/ui/form/Select';
import { TextField } from '@/ui/form/TextField';
import { SideBySide } from '@/ui/layout';
import type { GoalControl } from './goal-values';

const METHOD_OPTIONS = Object.entries(INTERVAL_METHODS).map(([value, { label, question }]) => ({
  value,
  label,
  detail: question,
}));

/** What a task analysis or an interval recording needs before it can be recorded. */
export function SetupFields({ control, measure }: { control: GoalControl; measure: Measure | '' }) {
  if (measure === 'task_analysis') {
    return (
      <TextField
        control={control}
        name="steps"
        label="Steps"
        hint="One step a line, in order. Past entries keep the steps that they had."
        placeholder={'Turn on the water\nWet hands\nUse soap'}
        lines={5}
      />
    );
  }
  if (measure !== 'interval') return null;
  return (
    <>
      <SideBySide minWidth={136}>
        <TextField
          control={control}
          name="intervals.seconds"
          label="Each interval"
          inputMode="numeric"
          suffix="seconds"
        />
        <TextField control={control} name="intervals.count" label="Intervals" inputMode="numeric" />
      </SideBySide>
      <SelectField
        control={control}
        name="intervals.method"
        label="An interval counts if it happens"
        options={METHOD_OPTIONS}
      />
    </>
  );
}
