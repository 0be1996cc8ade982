import {
  hasLevelsByTrial,
  hasScore,
  MEASURES,
  PROMPT_LABELS,
  type PromptLevel,
  type Tally,
} from '@iep/domain';
import { Choices, optionsOf } from '@/ui/form/Choices';
import { Field } from '@/ui/form/Field';
import { Column } from '@/ui/layout';
import type { ControlProps } from './controls/control';
import { ScoreControl } from './controls/ScoreControl';
import { useEditing, useProblem } from './editing';

const LABEL = 'Most help given';

/** A goal's whole control, with the help given where that is not noted trial by trial. */
export function TallyScore(props: Omit<ControlProps, 'size'>) {
  const { place, tally, goal, measure } = props;
  const { tap } = useEditing<Tally>(place);
  const { error, messageId, focusRef } = useProblem(place, 'promptLevel');
  const isByTrial = MEASURES[measure].hasTrials && (hasLevelsByTrial(tally) || !hasScore(tally));
  return (
    <Column gap="md">
      <ScoreControl {...props} size="full" />
      {(goal.tracksPrompts || tally.promptLevel !== null) && !isByTrial && (
        <Field label={LABEL} optional messageId={messageId} error={error}>
          <Choices
            label={LABEL}
            size="key"
            clearable
            options={optionsOf(PROMPT_LABELS)}
            value={tally.promptLevel ?? ''}
            onChange={(level) => tap({ promptLevel: (level || null) as PromptLevel | null })}
            focusRef={focusRef}
          />
        </Field>
      )}
    </Column>
  );
}
