import {
  formatDate,
  goalTitle,
  ROLE_LABELS,
  type CalendarDate,
  type Goal,
  type GoalComment,
  type ReportingPeriod,
} from '@iep/domain';
import { useAccount, useDraft } from '@/data';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, touch, useColors } from '@/ui/theme';
import { commentDraftKey } from './comment-draft';

function Comment({ record, comment, title }: RecordProps & { comment: GoalComment; title: string }) {
  const isMine = comment.authorId === useAccount().id;
  const author = record.members.find(({ userId }) => userId === comment.authorId)?.displayName;
  return (
    <Row align="flex-start" style={{ paddingBottom: space.sm }}>
      <Column
        grow
        gap="none"
        style={{ borderLeftWidth: 3, borderLeftColor: useColors().line, paddingLeft: space.md }}
      >
        <Text>{comment.text}</Text>
        <Text variant="small" color="muted">
          {joinDetails(
            comment.authorLabel ?? (isMine ? 'You' : author),
            ROLE_LABELS[comment.authorRole],
            formatDate(comment.date),
          )}
        </Text>
      </Column>
      {isMine && (
        <Button
          kind="plain"
          label="Edit"
          aria-label={`Edit your comment on ${title}`}
          href={paths.editComment(record.student.id, comment.id)}
        />
      )}
    </Row>
  );
}

interface GoalCommentsProps extends RecordProps {
  goal: Goal;
  comments: GoalComment[];
  canAdd: boolean;
  date: CalendarDate | null;
  period?: ReportingPeriod;
}

export function GoalComments({ record, goal, comments, canAdd, date, period }: GoalCommentsProps) {
  const title = goalTitle(goal);
  const verb = useDraft(commentDraftKey(goal.id, period)) ? 'Finish draft' : 'Comment';
  return (
    <Column gap="none" style={{ paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.xs }}>
      <Row style={{ minHeight: touch.target }}>
        <Text variant="strong" level={3} style={{ flex: 1, paddingVertical: space.sm }}>
          {title}
        </Text>
        {canAdd && date && (
          <Button
            kind="plain"
            icon="comment"
            label={verb}
            aria-label={`${verb} on ${title}`}
            href={paths.newComment(record.student.id, goal.id, period)}
          />
        )}
      </Row>
      {comments.map((comment) => (
        <Comment key={comment.id} record={record} comment={comment} title={title} />
      ))}
    </Column>
  );
}
