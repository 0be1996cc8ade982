import { formatDate, goalTitle, outlookReason, ROLE_LABELS, type GoalComment, type Plan } from '@iep/domain';
import type { GoalDraft } from '@iep/report';
import { memo } from 'react';
import { OutlookBadge, RetiredBadge } from '@/parts/badges';
import { joinDetails } from '@/parts/student-labels';
import { GoalChart } from '@/ui/chart/GoalChart';
import { Checkbox } from '@/ui/form/Checkbox';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { changeSinceTyping, goalChoice, withGoalChoice, type GoalChoice } from '../work/choices';
import { isConfirmed } from '../work/review-state';
import type { ReviewWork } from '../work/useReview';
import { NarrativeField } from './NarrativeField';
import { StatusField } from './StatusField';

/** Typing redraws no chart. */
const SteadyChart = memo(GoalChart);

const byline = ({ members }: Plan, { authorId, authorLabel, authorRole, date }: GoalComment) =>
  joinDetails(
    authorLabel ?? members.find(({ userId }) => userId === authorId)?.displayName,
    ROLE_LABELS[authorRole],
    formatDate(date),
  );

function Comments({ review, comments }: { review: ReviewWork; comments: GoalComment[] }) {
  const { record, choices, change } = review;
  const leftOut = choices.leftOutCommentIds;
  return (
    <Column gap="none">
      <Text variant="label">Team comments to include</Text>
      {comments.map((comment) => (
        <Checkbox
          key={comment.id}
          label={comment.text}
          detail={byline(record, comment)}
          checked={!leftOut.includes(comment.id)}
          onChange={(included) =>
            change({
              ...choices,
              leftOutCommentIds: included
                ? leftOut.filter((id) => id !== comment.id)
                : [...leftOut, comment.id],
            })
          }
        />
      ))}
    </Column>
  );
}

export function GoalReview({ review, drafted }: { review: ReviewWork; drafted: GoalDraft }) {
  const { record, choices } = review;
  const { goal, progress, comments } = drafted;
  const { language } = review.choices;
  const choice = goalChoice(choices, goal.id);
  const choose = (change: Partial<GoalChoice>) =>
    review.change(withGoalChoice(choices, { ...choice, ...change }));
  return (
    <Card gap="md" role="group" aria-label={goalTitle(goal)}>
      <Column gap="none" style={{ marginBottom: -space.md }}>
        <Text variant="heading" level={2} color={choice.leftOut ? 'muted' : 'text'}>
          {goalTitle(goal)}
        </Text>
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Row wrap gap="xs">
            {goal.status !== 'active' && <RetiredBadge status={goal.status} />}
            <OutlookBadge outlook={progress.outlook} />
          </Row>
          <Checkbox
            small
            label="Leave out"
            checked={choice.leftOut}
            onChange={(leftOut) => choose({ leftOut })}
          />
        </Row>
      </Column>
      {!choice.leftOut && (
        <>
          <Text variant="small" color="muted">
            {outlookReason(progress)}
          </Text>
          {progress.scores.length > 0 && <SteadyChart progress={progress} height={170} />}
          <StatusField
            drafted={drafted}
            reporting={record.reporting}
            chosen={choice.status}
            onChange={(status) => choose({ status })}
          />
          <NarrativeField
            drafted={drafted}
            choice={choice}
            changeSinceTyping={
              isConfirmed(review.state) ? null : changeSinceTyping(choice, drafted, language)
            }
            onChange={(narrative) =>
              choose({
                narrative,
                typedOver:
                  choice.narrative === null ? { language, narrative: drafted.narrative } : choice.typedOver,
              })
            }
          />
          {comments.length > 0 && <Comments review={review} comments={comments} />}
        </>
      )}
    </Card>
  );
}
