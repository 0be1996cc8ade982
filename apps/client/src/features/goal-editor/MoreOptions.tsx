import { AREA_LABELS, DATA_SCHEDULES, DIRECTION_LABELS, MEASURES, PROMPT_LABELS } from '@iep/domain';
import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { Disclosure } from '@/ui/Disclosure';
import { Checkbox } from '@/ui/form/Checkbox';
import { ChoiceField, optionsOf } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { SelectField } from '@/ui/form/Select';
import { TextField } from '@/ui/form/TextField';
import { Card, SideBySide } from '@/ui/layout';
import { goalValues, type GoalControl } from './goal-values';

const FOLDED_FIELDS = [
  'title',
  'area',
  'mastery',
  'direction',
  'startDate',
  'dueDate',
  'dataSchedule',
  'tracksPrompts',
  'instructions',
] as const;
const SCHEDULE_OPTIONS = Object.entries(DATA_SCHEDULES).map(([value, { label }]) => ({ value, label }));

const HELP_OPTIONS = optionsOf({ '': 'Any help', ...PROMPT_LABELS, independent: 'None (independent)' });

export function MoreOptions({ control }: { control: GoalControl }) {
  const { errors } = useFormState({ control });
  const [measure, by, mostHelp] = useWatch({ control, name: ['measure', 'mastery.by', 'mastery.mostHelp'] });
  const { field: tracksPrompts } = useController({ control, name: 'tracksPrompts' });
  const isSummed = measure !== '' && MEASURES[measure].perDay === 'sum';
  const [blank] = useState(() => JSON.stringify(FOLDED_FIELDS.map((name) => goalValues('')[name])));
  const filled = JSON.stringify(useWatch({ control, name: FOLDED_FIELDS })) !== blank;
  return (
    <Disclosure label="More options" filled={filled} reveal={FOLDED_FIELDS.some((name) => errors[name])}>
      <Card>
        <TextField
          control={control}
          name="title"
          label="Short title"
          optional
          placeholder="Such as Decoding"
          hint="Names the goal in lists and reports."
        />
      </Card>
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
          hint={by === 'days' ? `A day’s scores are ${isSummed ? 'added up' : 'taken together'}.` : undefined}
        />
        <SelectField
          control={control}
          name="mastery.mostHelp"
          label="Most help allowed"
          options={HELP_OPTIONS}
          hint={mostHelp ? 'A response with more help does not count toward the target.' : undefined}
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
        {mostHelp === '' && (
          <Checkbox
            label="Record prompt levels"
            detail="From independent to full physical, for each trial or for the entry."
            checked={tracksPrompts.value}
            onChange={tracksPrompts.onChange}
          />
        )}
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
