import {
  countOf,
  cuesPassed,
  formatElapsed,
  formatSeconds,
  INTERVAL_METHODS,
  withTrial,
  type Tally,
} from '@iep/domain';
import { CUE, giveCue } from '@/platform/cue';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, space, touch, useColors } from '@/ui/theme';
import { useNow } from '../../timers';
import { useCardKeys } from '../card';
import { useEditing } from '../editing';
import { ScoreSummary } from '../ScoreSummary';
import type { ControlProps } from './control';
import { MarkButtons } from './MarkButtons';
import { TypedTotals } from './TypedTotals';

interface CountdownProps {
  tally: Tally;
  cues: NonNullable<Tally['cues']>;
  /** How many intervals have no answer yet, in all. */
  left: number;
  question: string;
}

/** Lights up from each cue until it is answered. */
function Countdown({ tally, cues, left, question }: CountdownProps) {
  const now = useNow();
  const { cautionSoft, sunken } = useColors();
  const passed = cuesPassed(tally, now);
  const unanswered = left - (cues.count - passed);
  const untilCue = cues.startedAt + 1000 * cues.seconds * (passed + 1) - now;
  const clock = passed < cues.count ? `Next cue in ${formatElapsed(untilCue + 999)}` : 'No more cues';
  return (
    <Column
      grow
      gap="none"
      style={{
        minHeight: touch.target,
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderRadius: radius.control,
        backgroundColor: unanswered > 0 ? cautionSoft : sunken,
      }}
    >
      <Text aria-live="assertive" variant="label" color={unanswered > 0 ? 'caution' : 'text'}>
        {unanswered > 1 ? `${unanswered} intervals to answer` : unanswered === 1 ? question : 'Watching'}
      </Text>
      <Text variant="small" color="muted">
        {clock} · {left} left
      </Text>
    </Column>
  );
}

export function IntervalControl(props: ControlProps) {
  const { place, tally, goal, size } = props;
  const { tap } = useEditing<Tally>(place);
  const { seconds, count, method } = goal.intervals ?? { seconds: 30, count: 20, method: 'momentary' };
  const left = Math.max(0, count - (Number(tally.attempts) || 0));
  const { question } = INTERVAL_METHODS[method];

  function toggleCues() {
    // Shows what to wait for. A browser also makes no sound until one follows a tap.
    if (!tally.cues) giveCue();
    tap({ cues: tally.cues ? null : { startedAt: Date.now(), seconds, count: left } });
  }
  const mark = (answer: string) =>
    tap((now) => ({ ...withTrial(now, answer), cues: Number(now.attempts) + 1 < count ? now.cues : null }));
  useCardKeys({ s: toggleCues }, left > 0);

  const observing = (
    <Column gap="sm">
      <Row>
        {tally.cues ? (
          <Countdown tally={tally} cues={tally.cues} left={left} question={question} />
        ) : (
          <Text variant="small" color="muted" style={{ flex: 1 }}>
            {left === 0
              ? 'Every interval is answered.'
              : `${countOf(left, 'interval')} of ${formatSeconds(seconds)}, each ending with ${CUE}. ${question}`}
          </Text>
        )}
        {left > 0 && (
          <Button
            kind="soft"
            icon={tally.cues ? 'stop' : 'play'}
            label={tally.cues ? 'Pause' : 'Start'}
            aria-label={tally.cues ? 'Pause the cues' : 'Start the cues'}
            onPress={toggleCues}
          />
        )}
      </Row>
      <MarkButtons {...props} labels={{ yes: 'Yes', no: 'No' }} disabled={left === 0} onMark={mark} />
    </Column>
  );
  if (size !== 'full') return observing;
  return (
    <>
      <ScoreSummary tally={tally} unit={null} placeholder="Answer for each interval, or type the totals." />
      {observing}
      <TypedTotals {...props} labels={['Intervals with yes', 'Intervals watched']} />
    </>
  );
}
