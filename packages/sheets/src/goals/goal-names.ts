import { AREA_LABELS, groupBy } from '@iep/domain';
import type { Name } from '../cells/names';
import { wordKey } from '../cells/words';
import type { Findings } from '../findings';
import { hasUnread, type Line } from '../lines/lines';
import type { Source } from '../lines/mapped-row';
import { refuse } from '../problems';

const hasScores = (line: Line) =>
  line.score ?? line.parts?.find((part) => part.score && !part.goal && !part.unread);

const needsGoal = (line: Line) =>
  Boolean(hasScores(line) ?? line.objective ?? line.measure ?? line.baseline ?? line.target);

/** The scores of two tabs are not known to be of one goal, so each goes by its tab's name. */
function unnamedGoal({ tab, isAlone }: Source, student: Name): string {
  const nameParts = student.key.split(' ').flatMap((part) => [part, `${part}s`]);
  const words = tab.name.split(/[\s,_-]+/).filter((word) => !['', ...nameParts].includes(wordKey(word)));
  return (!isAlone && words.join(' ').replace(/\p{C}/gu, '')) || 'Unnamed goal';
}

/**
 * Gives one student's rows on a tab the goal above where they leave it out. Minutes or an absence with no goal
 * stay without one, unless the student's scores show that goals are written only once.
 */
function filledDown(lines: Line[], student: Name, findings: Findings): Line[] {
  const fillsDown = lines.some((line) => !line.goal && !hasUnread(line, ['goal']) && needsGoal(line));
  let above: Line | undefined;
  return findings.sound(lines, (line) => {
    if (hasUnread(line, ['goal'])) return (above = undefined);
    if (line.goal) return (above = line);
    if (!fillsDown) return line;
    const cell = line.cell('goal');
    if (cell.position === null) return { ...line, goal: { value: unnamedGoal(line.source, student), cell } };
    if (!above) return needsGoal(line) ? refuse(cell, 'Write which goal this row is about.') : line;
    if (above.objective && hasScores(line) && !line.objective) {
      refuse(
        line.cell('objective'),
        'Repeat the objective from above, or write the goal if this score is for the goal itself.',
      );
    }
    return (above = { ...line, goal: above.goal });
  });
}

export const withGoals = (lines: Line[], student: Name, findings: Findings): Line[] =>
  [...groupBy(lines, ({ source }) => source).values()].flatMap((tab) => filledDown(tab, student, findings));

const labelKey = (text: string) => wordKey(text).replace(/^goal/, '');

/** A tab of scores may call a goal by the number, title or area that a list of goals gives it. */
export function withFullWording(lines: Line[]): Line[] {
  const labeled = lines.flatMap(({ source, goal, goalTitle, area }) =>
    source.layout === 'goals' && goal
      ? [goalTitle?.value, area?.cell.text, area && AREA_LABELS[area.value]].flatMap((label) =>
          label ? { key: labelKey(label), text: goal.value } : [],
        )
      : [],
  );
  if (labeled.length === 0) return lines;
  const wordings = new Map(
    [...groupBy(labeled, ({ key }) => key)]
      .filter(([, goals]) => goals.every(({ text }) => text === goals[0].text))
      .map(([key, [{ text }]]) => [key, text]),
  );
  return lines.map((line) => {
    const { goal, source } = line;
    const value = goal && source.layout !== 'goals' && wordings.get(labelKey(goal.value));
    return value ? { ...line, goal: { value, cell: goal.cell } } : line;
  });
}
