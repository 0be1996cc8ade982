import {
  blankAttendee,
  blankLesson,
  blankTally,
  hasTallyData,
  type Lesson,
  type LinkView,
  type Tally,
} from '@iep/domain';
import { useMemo } from 'react';
import { newId, type OpenLink } from '@/data';
import { useLesson, type LessonStore } from '@/parts/lesson/useLesson';

/** A link is never told the student's id. */
export const THE_STUDENT = 'linked';

/** A lesson with one tally for each of the link's goals. */
export function useLinkLesson({ draft }: OpenLink, { iepId, goals }: LinkView) {
  const store = useMemo(
    (): LessonStore => ({
      get: () => draft.get<Lesson>(),
      set: (lesson) => (lesson ? draft.set(lesson) : draft.remove()),
      subscribe: draft.subscribe,
    }),
    [draft],
  );
  /** A goal that left the link keeps its score in view, so that it is not dropped unseen. */
  function withEveryGoal(kept: Tally[]): Tally[] {
    const fits = (tally: Tally, goal: LinkView['goals'][number]) =>
      goal.id === tally.goalId && goal.measure === tally.measure;
    const staying = kept.filter((tally) => hasTallyData(tally) || goals.some((goal) => fits(tally, goal)));
    const firstKey = Math.max(-1, ...kept.map(({ key }) => key)) + 1;
    const added = goals
      .filter((goal) => !staying.some((tally) => fits(tally, goal)))
      .map(({ id, measure }, index) =>
        blankTally(firstKey + index, newId(), { goalId: id, objectiveId: null, measure }),
      );
    return [...staying, ...added];
  }
  return useLesson({
    store,
    blank: (today) => blankLesson(newId(), today, [blankAttendee(THE_STUDENT, iepId, withEveryGoal([]))]),
    resume: (kept) => ({
      ...kept,
      attendees: kept.attendees.map((each) => ({ ...each, tallies: withEveryGoal(each.tallies) })),
    }),
  });
}
