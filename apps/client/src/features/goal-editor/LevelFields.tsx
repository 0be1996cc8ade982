import { MEASURES } from '@iep/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { SideBySide } from '@/ui/layout';
import type { GoalControl } from './goal-values';

/** The baseline and the target of the goal, or of the objective at `index`, in the goal's measure. */
export function LevelFields({ control, index }: { control: GoalControl; index?: number }) {
  const measure = useWatch({ control, name: 'measure' });
  const { valueNames, format } = MEASURES[measure || 'number'];
  // What follows the number, such as % or “of 4”.
  const suffix = format(0, null).slice(1).trim();
  const field = (level: 'baseline' | 'target', label: string) => {
    const shared = {
      control,
      name: index === undefined ? level : (`objectives.${index}.${level}` as const),
      label,
      optional: level === 'baseline' || index !== undefined,
    };
    return valueNames ? (
      <ChoiceField
        {...shared}
        size="even"
        clearable={shared.optional}
        options={valueNames.map((name, value) => ({ label: name, value: String(value) }))}
      />
    ) : (
      <TextField
        {...shared}
        aria-label={index === undefined ? label : `${label} of objective ${index + 1}`}
        inputMode="decimal"
        suffix={suffix}
      />
    );
  };
  return (
    <SideBySide minWidth={valueNames ? 160 : 136}>
      {field('baseline', 'Baseline')}
      {field('target', 'Target')}
    </SideBySide>
  );
}
