import { DIRECTION_LABELS, impliedDirection, MEASURES, type Goal, parseLevel } from '@iep/domain';
import { useWatch } from 'react-hook-form';
import { Checkbox } from '@/ui/form/Checkbox';
import { ChoiceField, optionsOf } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { Notice } from '@/ui/status';
import type { GoalControl, GoalFormApi } from './goal-values';
import { LevelFields } from './LevelFields';
import { MeasureChoice } from './MeasureChoice';
import { SetupFields } from './SetupFields';

/** Asks which way is better when the goal does not say, and points it out when that is down. */
function DirectionField({ control }: { control: GoalControl }) {
  const [text, measure, baseline, target, direction] = useWatch({
    control,
    name: ['text', 'measure', 'baseline', 'target', 'direction'],
  });
  if (measure === '' || target === '') return null;
  const implied = impliedDirection({
    text,
    measure,
    baseline: parseLevel(baseline),
    target: parseLevel(target),
  });
  if (implied === null) {
    return (
      <ChoiceField
        control={control}
        name="direction"
        label="Which way is progress?"
        size="tile"
        options={optionsOf(DIRECTION_LABELS)}
      />
    );
  }
  const used = direction === 'increase' || direction === 'decrease' ? direction : implied;
  if (used === 'increase' && implied === 'increase') return null;
  return (
    <Notice
      icon={used === 'increase' ? 'rising' : 'falling'}
      message={`${DIRECTION_LABELS[used]} for this goal. You can change that under More options.`}
    />
  );
}

/** `recorded` is the stored goal, if it has entries. */
export function MeasureFields({ form, recorded }: { form: GoalFormApi; recorded?: Goal }) {
  const { control } = form;
  const [measure, unit, sameUnit] = useWatch({ control, name: ['measure', 'unit', 'sameUnit'] });

  return (
    <>
      <MeasureChoice form={form} locked={Boolean(recorded?.measure)} />
      <SetupFields control={control} measure={measure} />
      {measure !== '' && MEASURES[measure].hasUnit && (
        <TextField
          control={control}
          name="unit"
          label="Unit"
          placeholder="words correct per minute"
          autoCapitalize="none"
        />
      )}
      {recorded?.unit && unit.trim() !== recorded.unit && (
        <Checkbox
          label="It is the same unit, worded differently"
          detail="Past scores will show the new wording. To measure something else, discontinue this goal and add another."
          checked={sameUnit}
          onChange={(checked) => form.setValue('sameUnit', checked)}
        />
      )}
      <LevelFields control={control} />
      <DirectionField control={control} />
    </>
  );
}
