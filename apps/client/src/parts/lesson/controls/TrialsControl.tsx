import { withTrial, type Tally } from '@iep/domain';
import { useEditing } from '../editing';
import { ScoreSummary } from '../ScoreSummary';
import type { ControlProps } from './control';
import { MarkButtons } from './MarkButtons';
import { TypedTotals } from './TypedTotals';

export function TrialsControl(props: ControlProps) {
  const { place, tally, goal, size } = props;
  const { tap } = useEditing<Tally>(place);
  const buttons = (
    <MarkButtons
      {...props}
      labels={{ yes: 'Correct', no: 'Incorrect' }}
      withPrompts={goal.tracksPrompts}
      onMark={(mark) => tap((now) => withTrial(now, mark))}
    />
  );
  if (size !== 'full') return buttons;
  return (
    <>
      <ScoreSummary tally={tally} unit={null} placeholder="Tap for each trial, or type the totals." />
      {buttons}
      <TypedTotals {...props} labels={['Number correct', 'Attempts']} />
    </>
  );
}
