import type { Attendee } from './lesson';
import { blankTally, hasTallyData, type Subject, type Tally } from './tally';

export const shownTally = ({ tallies, shown }: Attendee): Tally | undefined =>
  tallies.find(({ key }) => key === shown) ?? tallies[0];

export function withGoalAdded({ tallies }: Attendee, subject: Subject, entryId: string): Partial<Attendee> {
  const key = Math.max(...tallies.map((tally) => tally.key)) + 1;
  return { tallies: [...tallies, blankTally(key, entryId, subject)], shown: key };
}

/** The session keeps its minutes, which the remaining goals share evenly. */
export const withoutTally = ({ tallies }: Attendee, key: number): Partial<Attendee> => ({
  tallies: tallies.filter((tally) => tally.key !== key).map((tally) => ({ ...tally, minutes: '' })),
});

/** Turns a group's row to another goal. Scores stay with their goals, and a goal that was only passed through is dropped. */
export function withGoalShown(attendee: Attendee, subject: Subject, entryId: string): Partial<Attendee> {
  const isSubject = ({ goalId, objectiveId }: Subject) =>
    goalId === subject.goalId && objectiveId === subject.objectiveId;
  const leaving = shownTally(attendee);
  const found = attendee.tallies.find(isSubject);
  const { tallies = attendee.tallies, shown } = found
    ? { shown: found.key }
    : withGoalAdded(attendee, subject, entryId);
  return {
    shown,
    tallies: tallies.filter((tally) => tally !== leaving || tally === found || hasTallyData(tally)),
  };
}
