import { goalTitle } from './goals';
import type { LinkView } from './schemas/link';
import type { Goal, Link, Student } from './schemas/record';
import { withoutName } from './text/student-name';

type Named = Pick<Student, 'firstName' | 'lastInitial'>;
type LinkedGoal = Pick<
  Goal,
  | 'id'
  | 'title'
  | 'text'
  | 'instructions'
  | 'measure'
  | 'unit'
  | 'steps'
  | 'intervals'
  | 'tracksPrompts'
  | 'status'
>;

/** "S. K." */
const initialsOf = ({ firstName, lastInitial }: Named): string =>
  [[...firstName][0], lastInitial].flatMap((letter) => (letter ? `${letter.toUpperCase()}.` : [])).join(' ');

/** Everything that a recording link shows. The server answers with it, and the owner previews the same. */
export function linkView(
  student: Named,
  goals: LinkedGoal[],
  { iepId, goalIds, expiresAt }: Pick<Link, 'iepId' | 'goalIds' | 'expiresAt'>,
): LinkView {
  const unnamed = (text: string) => withoutName(text, student);
  return {
    initials: initialsOf(student),
    iepId,
    expiresAt,
    goals: goals.flatMap(({ id, measure, status, ...goal }) =>
      measure === null || status !== 'active' || !goalIds.includes(id)
        ? []
        : {
            id,
            // The name goes first, since a title cut from the text could end in half of it.
            title: goalTitle({ title: goal.title && unnamed(goal.title), text: unnamed(goal.text) }),
            instructions: goal.instructions && unnamed(goal.instructions),
            measure,
            unit: goal.unit && unnamed(goal.unit),
            steps: goal.steps.map(unnamed),
            intervals: goal.intervals,
            tracksPrompts: goal.tracksPrompts,
          },
    ),
  };
}

/** The secret follows `#`, which a browser never sends to a server. */
export const linkAddress = (siteUrl: string, secret: string): string => `${siteUrl}/link#${secret}`;
