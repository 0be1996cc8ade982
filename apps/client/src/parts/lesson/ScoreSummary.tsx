import {
  countOf,
  formatHelp,
  formatScore,
  formatValue,
  INCORRECT,
  levelOfMark,
  PROMPT_LABELS,
  scoreOfTally,
  scoreProblem,
  type Tally,
} from '@iep/domain';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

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

/** The last few trials. One with help shows its level's first letters. */
export function LastMarks({ marks, most }: { marks: string; most: number }) {
  const first = Math.max(0, marks.length - most);
  return (
    <Row aria-hidden gap="none" style={styles.marks}>
      {[...marks.slice(first)].map((mark, place) => {
        // By trial, so that a tap draws one new mark.
        const index = first + place;
        const level = levelOfMark(mark);
        return level && level !== 'independent' ? (
          <Text key={index} variant="label" color="caution" style={{ paddingHorizontal: 2 }}>
            {PROMPT_LABELS[level].slice(0, 2)}
          </Text>
        ) : (
          <Icon
            key={index}
            name={mark === INCORRECT ? 'close' : 'check'}
            color={mark === INCORRECT ? 'muted' : 'good'}
            size={18}
          />
        );
      })}
    </Row>
  );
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

const styles = StyleSheet.create({ marks: { minHeight: 20 } });
