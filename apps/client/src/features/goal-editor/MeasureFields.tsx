import { DIRECTION_LABELS, directionOf, MEASURE_NAMES, MEASURES } from '@iep/domain';
import { useWatch } from 'react-hook-form';
import { toLevel } from '@/forms/typed-values';
import { ChoiceField } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { Notice } from '@/ui/status';
import { type GoalControl } from './goal-values';
import { LevelFields } from './LevelFields';

const MEASURE_OPTIONS = MEASURE_NAMES.map((value) => ({
  value,
  label: MEASURES[value].label,
  detail: MEASURES[value].example,
}));

function DirectionNotice({ control }: { control: GoalControl }) {
  const [baseline, target, direction] = useWatch({ control, name: ['baseline', 'target', 'direction'] });
  const isFalling =
    (direction || directionOf({ baseline: toLevel(baseline), target: toLevel(target) })) === 'decrease';
  return (
    isFalling && (
      <Notice
        icon="falling"
        message={`${DIRECTION_LABELS.decrease} for this goal. You can change that under More options.`}
      />
    )
  );
}

export function MeasureFields({ control, locked }: { control: GoalControl; locked: boolean }) {
  const measure = useWatch({ control, name: 'measure' });
  return (
    <>
      <ChoiceField
        control={control}
        name="measure"
        label="Measured by"
        size="tile"
        options={locked ? MEASURE_OPTIONS.filter(({ value }) => value === measure) : MEASURE_OPTIONS}
        hint={locked ? 'The measure can’t change once a goal has entries.' : undefined}
      />
      {measure !== '' && MEASURES[measure].hasUnit && (
        <TextField
          control={control}
          name="unit"
          label="Unit"
          placeholder="words correct per minute"
          autoCapitalize="none"
        />
      )}
      <LevelFields control={control} />
      <DirectionNotice control={control} />
    </>
  );
}
