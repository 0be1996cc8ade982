import { AREA_LABELS, DATA_SCHEDULES, DIRECTION_LABELS } from '@iep/domain';
import { useFormState } from 'react-hook-form';
import { Disclosure } from '@/ui/Disclosure';
import { ChoiceField, optionsOf } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { SelectField } from '@/ui/form/Select';
import { TextField } from '@/ui/form/TextField';
import { Card, SideBySide } from '@/ui/layout';
import type { GoalControl } from './goal-values';

const FOLDED_FIELDS = ['area', 'mastery', 'instructions', 'dataSchedule', 'startDate', 'dueDate'] as const;
const SCHEDULE_OPTIONS = Object.entries(DATA_SCHEDULES).map(([value, { label }]) => ({ value, label }));

export function MoreOptions({ control }: { control: GoalControl }) {
  const { errors } = useFormState({ control });
  return (
    <Disclosure label="More options" reveal={FOLDED_FIELDS.some((name) => errors[name])}>
      <Card title="When it counts as met">
        <SideBySide minWidth={136}>
          <TextField control={control} name="mastery.n" label="Target reached in" inputMode="numeric" />
          <TextField control={control} name="mastery.of" label="Of the last" inputMode="numeric" />
        </SideBySide>
        <ChoiceField
          control={control}
          name="mastery.by"
          label="Counting"
          options={optionsOf({ entries: 'Scored entries', days: 'Days' })}
        />
        <SelectField
          control={control}
          name="direction"
          label="Direction"
          options={optionsOf({ '': 'From the baseline and the wording', ...DIRECTION_LABELS })}
        />
        <SideBySide minWidth={200}>
          <DateField
            control={control}
            name="startDate"
            label="Goal starts"
            optional
            placeholder="When the IEP starts"
          />
          <DateField
            control={control}
            name="dueDate"
            label="Goal is due"
            optional
            placeholder="When the IEP ends"
          />
        </SideBySide>
      </Card>
      <Card title="Collecting data">
        <SideBySide minWidth={200}>
          <SelectField
            control={control}
            name="area"
            label="Area"
            options={optionsOf({ '': 'Not set', ...AREA_LABELS })}
          />
          <SelectField control={control} name="dataSchedule" label="Data is due" options={SCHEDULE_OPTIONS} />
        </SideBySide>
        <TextField
          control={control}
          name="instructions"
          label="Instructions"
          optional
          hint="Shown to whoever records this goal."
          lines={3}
        />
      </Card>
    </Disclosure>
  );
}
