import { MEASURES } from '@iep/domain';
import { useWatch } from 'react-hook-form';
import { LevelField } from '@/parts/LevelField';
import { SideBySide } from '@/ui/layout';
import type { GoalControl } from './goal-values';

/** The baseline and the target of the goal, or of the objective at `index`. */
export function LevelFields({ control, index }: { control: GoalControl; index?: number }) {
  const measure = useWatch({ control, name: 'measure' }) || null;
  const field = (level: 'baseline' | 'target', label: string) =>
    index === undefined ? (
      <LevelField
        control={control}
        measure={measure}
        name={level}
        label={label}
        optional={level === 'baseline'}
      />
    ) : (
      <LevelField
        control={control}
        measure={measure}
        name={`objectives.${index}.${level}`}
        label={label}
        spokenLabel={`${label} of objective ${index + 1}`}
        optional
      />
    );
  return (
    <SideBySide minWidth={measure && MEASURES[measure].inSeconds ? 240 : 136}>
      {field('baseline', 'Baseline')}
      {field('target', 'Target')}
    </SideBySide>
  );
}
