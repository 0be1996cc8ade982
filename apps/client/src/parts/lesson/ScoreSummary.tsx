import {
  countOf,
  formatHelp,
  formatScore,
  formatValue,
  scoreOfTally,
  scoreProblem,
  type Tally,
} from '@iep/domain';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { LastMarks } from './LastMarks';

/** "7 of 10 · 70%", or null while there is no score that could be saved. */
export function runningScore(tally: Tally, unit: string | null, short = false): string | null {
  const { measure, steps, marks } = tally;
  const score = scoreOfTally(tally);
  if (score.value === null && score.count) return countOf(score.count, 'time');
  if (!measure || score.value === null || Number.isNaN(score.value) || scoreProblem(measure, score))
    return null;
  if (score.attempts === null)
    return short ? formatValue({ measure, unit: null }, score.value) : formatScore({ measure, unit }, score);
  // A percentage of half a task would mislead.
  if (steps && marks.length < steps.length) return `${score.correct} of ${steps.length}`;
  return `${score.correct} of ${score.attempts}${short ? '' : ` · ${score.value}%`}`;
}

/** Always the same height, so that the buttons below never move under a thumb. */
export function ScoreSummary({
  tally,
  unit,
  placeholder,
}: {
  tally: Tally;
  unit: string | null;
  placeholder: string;
}) {
  const score = runningScore(tally, unit);
  const help = tally.marks !== '' && formatHelp(scoreOfTally(tally));
  return (
    <Column gap="none" style={{ minHeight: 52, justifyContent: 'center' }}>
      <Text aria-live="polite" variant={score ? 'subtitle' : 'body'} color={score ? 'text' : 'muted'}>
        {score ?? placeholder}
      </Text>
      {tally.marks !== '' && (
        <Row style={{ justifyContent: 'space-between' }}>
          <LastMarks marks={tally.marks} most={help ? 7 : 14} />
          <Text variant="small" color="muted">
            {help}
          </Text>
        </Row>
      )}
    </Column>
  );
}
