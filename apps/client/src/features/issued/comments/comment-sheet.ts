import {
  earliest,
  isWithin,
  type CalendarDate,
  type DateRange,
  type Goal,
  type GoalComment,
  type StudentRecord,
} from '@iep/domain';
import { draftReport } from '@iep/report';

interface CommentSheet {
  /** The date that a new comment gets, or null if it would belong to another period. */
  date: CalendarDate | null;
  /** The goals that the reader records on come first. */
  goals: { goal: Goal; comments: GoalComment[]; canAdd: boolean }[];
}

export const isInNoPeriod = ({ reporting }: StudentRecord, date: CalendarDate): boolean =>
  !reporting.periods.some((period) => isWithin(date, period));

/** The team's comments in a period or, without one, those that no period holds. */
export function commentSheet(
  record: StudentRecord,
  period: DateRange | undefined,
  userId: string,
  today: CalendarDate,
): CommentSheet {
  const holds = (date: CalendarDate) => (period ? isWithin(date, period) : isInNoPeriod(record, date));
  const lastDay = earliest(today, period?.to);
  const date = holds(lastDay) ? lastDay : null;
  const { goals: reported } = draftReport(record, { from: period?.from ?? today, to: lastDay }, 'en');
  const recordedOn = new Set(
    record.entries.filter(({ authorId }) => authorId === userId).map(({ goalId }) => goalId),
  );
  const goals = record.goals
    .map((goal) => {
      const comments = record.comments.filter((comment) => comment.goalId === goal.id && holds(comment.date));
      const hasOwn = comments.some(
        (comment) => comment.authorId === userId && (period ?? comment.date === date),
      );
      return {
        goal,
        comments,
        canAdd: date !== null && !hasOwn && reported.some((draft) => draft.goal.id === goal.id),
      };
    })
    .filter(({ comments, canAdd }) => canAdd || comments.length > 0)
    .sort((a, b) => Number(recordedOn.has(b.goal.id)) - Number(recordedOn.has(a.goal.id)));
  return { date, goals };
}
