import {
  CommentInput,
  earliest,
  formatDate,
  formatDateRange,
  goalTitle,
  isWithin,
  type Goal,
  type GoalComment,
  type ReportingPeriod,
} from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId, useAccount, useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { joinDetails, useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { useToday } from '@/parts/useToday';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { Card } from '@/ui/layout';
import { RichText } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { begunPeriods } from '../periods';
import { commentDraftKey } from './comment-draft';

interface CommentFormProps extends RecordProps {
  goal: Goal;
  period?: ReportingPeriod;
  comment?: GoalComment;
  /** The stored version, which is 0 once the comment has been deleted elsewhere. Saving then adds it anew. */
  version: number;
}

function CommentForm({ record, goal, period, comment, version }: CommentFormProps) {
  const { saveComment, deleteComment } = useActions();
  const toast = useToast();
  const today = useToday();
  const [deleting, setDeleting] = useState(false);
  const [revivedId] = useState(newId);
  const studentId = record.student.id;
  const parent = paths.issuedReports(studentId);
  const goBack = useGoBack(parent);
  const date = comment?.date ?? earliest(today, period?.to);
  const finish = (message: string) => {
    toast({ message });
    goBack();
  };
  const state = useDraftedForm({
    schema: CommentInput,
    draftKey: comment ? `comment:${comment.id}` : commentDraftKey(goal.id, period),
    studentId,
    blank: () => ({
      id: comment?.id ?? newId(),
      version: version + 1,
      text: comment?.text ?? '',
    }),
    toInput: (values) => ({ version: values.version, text: values.text, goalId: goal.id, date }),
    save: (input, { id }) =>
      comment && version === 0
        ? saveComment(studentId, revivedId, { ...input, version: 1 })
        : saveComment(studentId, id, input),
    onSaved: () => finish('Comment saved'),
  });
  async function remove(id: string) {
    await deleteComment(studentId, id);
    state.discardDraft();
    finish('Comment deleted');
  }
  return (
    <FormScreen
      title={comment ? 'Edit comment' : 'Add comment'}
      subtitle={joinDetails(useStudentLabel(record.student), period?.name)}
      parent={parent}
      actions={
        comment && <Button icon="delete" iconOnly label="Delete comment" onPress={() => setDeleting(true)} />
      }
      state={state}
      saveLabel="Save comment"
      rivalry={{ isNew: !comment, discardMine: state.discardDraft, keepMine: () => state.saveChanges() }}
    >
      <Card title={goal.title ? goalTitle(goal) : undefined} gap="xs">
        <RichText markup={goal.text} color={goal.title ? 'muted' : 'text'} />
      </Card>
      <Card>
        <TextField
          control={state.control}
          name="text"
          label="Your comment"
          lines={6}
          autoFocus
          hint={`It can be printed for the family, with your name, in a report that covers ${period ? formatDateRange(period) : formatDate(date)}. Name no other student.`}
        />
      </Card>
      {deleting && comment && (
        <ConfirmDialog
          danger
          title="Delete your comment?"
          message="It stays in any report that was already issued."
          confirmLabel="Delete"
          onConfirm={() => remove(comment.id)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

export const CommentScreen = behindPaywall(
  withRecord(function FindComment({ record }) {
    const address = useLocalSearchParams<{
      commentId?: string;
      goalId?: string;
      from?: string;
      to?: string;
    }>();
    const userId = useAccount().id;
    const stored = record.comments.find(
      ({ id, authorId }) => id === address.commentId && authorId === userId,
    );
    // The form outlasts a deletion, so that its own can leave the screen and another device's loses no typing.
    const [opened] = useState(stored);
    const comment = stored ?? opened;
    const goal = record.goals.find(({ id }) => id === (comment?.goalId ?? address.goalId));
    const period = begunPeriods(record, useToday()).find((each) =>
      comment ? isWithin(comment.date, each) : each.from === address.from && each.to === address.to,
    );
    return goal && (period ?? !address.from) ? (
      <CommentForm
        record={record}
        goal={goal}
        period={period}
        comment={comment}
        version={stored?.version ?? 0}
      />
    ) : (
      <DeadEnd
        parent={paths.issuedReports(record.student.id)}
        title="Nothing to comment on"
        message="The comment, its goal or its reporting period is no longer there."
      />
    );
  }),
);
