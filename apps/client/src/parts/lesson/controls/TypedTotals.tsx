import { withoutMarks } from '@iep/domain';
import { Column, Row } from '@/ui/layout';
import { LessonError, LessonField } from '../LessonField';
import type { ControlProps } from './control';

/** "7 of 10", typed afterwards. It replaces the taps. */
export function TypedTotals({
  place,
  tally,
  labels,
}: ControlProps & { labels: [correct: string, attempts: string] }) {
  const box = { place, part: tally, inputMode: 'numeric', resets: withoutMarks(tally) } as const;
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column grow>
          <LessonField {...box} name="correct" label={labels[0]} />
        </Column>
        <Column grow>
          <LessonField {...box} name="attempts" label={labels[1]} />
        </Column>
      </Row>
      <LessonError place={place} fields={['value', 'marks', 'steps']} />
    </>
  );
}
