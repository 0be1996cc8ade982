import { MEASURES, shownTally, type Attendee } from '@iep/domain';
import { useScores } from '@/parts/lesson/editing';
import { LastMarks } from '@/parts/lesson/LastMarks';
import { runningScore } from '@/parts/lesson/ScoreSummary';
import { Text } from '@/ui/Text';

interface RowScoreProps {
  sessionId: string;
  attendee: Attendee;
  unit: string | null;
  isOneLine: boolean;
}

/** All that most taps redraw. */
export function RowScore({ sessionId, attendee, unit, isOneLine }: RowScoreProps) {
  const tally = shownTally(useScores(sessionId, attendee));
  if (!tally) return null;
  const kind = tally.measure && MEASURES[tally.measure].kind;
  return (
    <>
      <Text aria-live="polite" variant="strong">
        {runningScore(tally, unit, isOneLine || kind !== 'trials')}
      </Text>
      {tally.marks !== '' && <LastMarks marks={tally.marks} most={isOneLine ? 3 : 5} />}
    </>
  );
}
