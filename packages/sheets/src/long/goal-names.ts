import { refuse } from '../problems';
import type { Line } from './lines';

const UNNAMED_GOAL = 'Unnamed goal';

const needsGoal = (line: Line) =>
  Boolean(line.score ?? line.objective ?? line.measure ?? line.baseline ?? line.target);

/**
 * Gives one student's rows the goal above where they leave it out. Minutes or an absence with no goal stay
 * without one, unless the student's scores show that goals are written only once.
 */
export function withGoals(lines: Line[], hasGoalColumn: boolean): Line[] {
  const fillsDown = lines.some((line) => !line.goal && needsGoal(line));
  if (!fillsDown) return lines;
  let above: Line | undefined;
  return lines.map((line) => {
    const cell = line.cell('goal');
    if (!hasGoalColumn) return { ...line, goal: { value: UNNAMED_GOAL, cell } };
    if (line.goal) return (above = line);
    if (!above) return needsGoal(line) ? refuse(cell, 'Write which goal this row is about.') : line;
    if (above.objective && line.score && !line.objective) {
      refuse(
        line.cell('objective'),
        'Repeat the objective from above, or write the goal if this score is for the goal itself.',
      );
    }
    return (above = { ...line, goal: above.goal });
  });
}
