import { MEASURES } from '@iep/domain';
import { LessonField } from '../LessonField';
import { ScoreSummary } from '../ScoreSummary';
import type { ControlProps } from './control';
import { StopwatchButton } from './StopwatchButton';

const WORDS = {
  duration: { again: 'Resume', placeholder: 'Start when it begins, and stop when it ends.' },
  latency: { again: 'Restart', placeholder: 'Start at the direction, and stop when the student begins.' },
};

export function TimeControl(props: ControlProps) {
  const { place, tally, measure, size } = props;
  const { again, placeholder } = WORDS[MEASURES[measure].kind === 'latency' ? 'latency' : 'duration'];
  const stopwatch = <StopwatchButton {...props} label={tally.value === '' ? 'Start' : again} />;
  if (size !== 'full') return stopwatch;
  return (
    <>
      <ScoreSummary tally={tally} unit={null} placeholder={placeholder} />
      {stopwatch}
      <LessonField
        isTime
        place={place}
        part={tally}
        name="value"
        label="Time"
        resets={{ watchStartedAt: null }}
      />
    </>
  );
}
