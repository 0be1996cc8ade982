import {
  formatValue,
  impliedDirection,
  readGoalWording,
  type Area,
  type Direction,
  type GoalReading,
  type Scale,
} from '@iep/domain';
import type { Ask } from '../findings';
import type { Cell } from '../interpretation';
import type { Reading } from '../reading';

const SAYS_NOTHING: GoalReading = {
  area: null,
  measure: null,
  unit: null,
  direction: null,
  baseline: null,
  target: null,
  mastery: null,
  dueDate: null,
};

/** An export says all there is, so what it leaves unset stays unset. */
export function wordingOf(text: string, isExport: boolean, { wordings }: Reading): GoalReading {
  if (isExport) return SAYS_NOTHING;
  const wording = wordings.get(text) ?? readGoalWording(text);
  wordings.set(text, wording);
  return wording;
}

interface Aim extends Scale {
  text: string;
  baseline: number | null;
  target: number | null;
}

export const levelsDiffer = ({ baseline, target }: Aim): boolean =>
  baseline !== null && target !== null && baseline !== target;

const SKILL_AREAS: (Area | null)[] = ['reading', 'writing', 'math', 'speech'];
const UNWANTED =
  /error|miscue|mistake|d[iy]sfluen|stutter|prompt|cue|omi[st]|revers|incorrect|wrong|miss|refus|avoid|fewer|less|second|time to/i;

/** A sheet's goal is often only a skill's name, such as "Sight words", and more of a skill is better. */
export const skillDirection = ({ text, measure, unit }: Aim, { area }: GoalReading): Direction | null =>
  SKILL_AREAS.includes(area) &&
  [null, 'percent', 'number'].includes(measure) &&
  !UNWANTED.test(`${text} ${unit}`)
    ? 'increase'
    : null;

/** With no target, nothing is judged by the direction. With one, a wrong guess would reverse every verdict. */
export function directionFor(aim: Aim, cell: Cell, ask: Ask): Direction {
  if (aim.target === null) return 'increase';
  return (
    impliedDirection(aim) ??
    ask(cell, {
      topic: 'direction',
      text: `The target is ${formatValue(aim, aim.target)}. Is a higher or a lower score better?`,
      message: 'Nothing says whether higher or lower is better. Fill in Baseline or Direction.',
      options: { increase: 'Higher is better', decrease: 'Lower is better' },
    })
  );
}
