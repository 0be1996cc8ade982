import { formatDateRange } from '@iep/domain';
import { useDeferredValue } from 'react';
import { orNull } from '@/forms/typed-values';
import { BreakEvidenceChoice, LanguageChoice } from '@/parts/report-choices';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/form/Checkbox';
import { Card, Column, Row } from '@/ui/layout';
import { ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { StateBadge } from '../StateBadge';
import { notesProblem } from '../work/choices';
import type { ReviewWork } from '../work/useReview';
import { GoalReview } from './GoalReview';
import { GrowingField } from './GrowingField';
import { ReviewNotices, useDiscardEdits } from './ReviewNotices';

export function ReviewForm({ review }: { review: ReviewWork }) {
  const { choices, draft, state, change } = review;
  const discard = useDiscardEdits(review);
  // The first goal fills the screen, so the next student appears before the others are drawn.
  const goals = useDeferredValue(true, false) ? draft.goals : draft.goals.slice(0, 1);
  return (
    <ScreenBody width="form">
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="small" color="muted">
          {formatDateRange(choices)}
        </Text>
        <StateBadge state={state} />
      </Row>
      <ReviewNotices review={review} />
      {draft.goals.length === 0 && (
        <Notice message="This student has no goals for these dates, so the report shows only minutes." />
      )}
      {goals.map((drafted) => (
        <GoalReview key={drafted.goal.id} review={review} drafted={drafted} />
      ))}
      <Card title="The whole report" gap="md">
        <LanguageChoice value={choices.language} onChange={(language) => change({ ...choices, language })} />
        <GrowingField
          label="Notes for the family"
          optional
          value={choices.notes ?? ''}
          onChange={(notes) => change({ ...choices, notes: orNull(notes) })}
          error={notesProblem(choices.notes)}
        />
        <Column gap="none">
          <Checkbox
            label="Include the team’s entry notes"
            checked={choices.includeEntryNotes}
            onChange={(includeEntryNotes) => change({ ...choices, includeEntryNotes })}
          />
          <BreakEvidenceChoice
            value={choices.includeBreakEvidence}
            onChange={(includeBreakEvidence) => change({ ...choices, includeBreakEvidence })}
          />
        </Column>
      </Card>
      {state === 'unsaved' && (
        <Button
          kind="plain"
          label="Discard unsaved edits"
          onPress={discard}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </ScreenBody>
  );
}
