import { definitionOf, type Measure } from './measures';
import type { Direction } from './vocabulary';
import { directionInWords } from './wording/direction';

interface Wording {
  text: string;
  measure: Measure | null;
  baseline: number | null;
  target: number | null;
}

/** Which way is better, from the numbers or else the wording. Null when only a person can say. */
export function impliedDirection({ text, measure, baseline, target }: Wording): Direction | null {
  if (target === null) return null;
  if (baseline !== null && baseline !== target) return target < baseline ? 'decrease' : 'increase';
  const { min, max, risesByNature } = definitionOf(measure);
  if (target === min) return 'decrease';
  return target === max || risesByNature ? 'increase' : directionInWords(text, target);
}

/** Forms and the API ask for the direction when none is implied. Only an import falls back on higher. */
export const directionOf = (goal: Wording & { direction?: Direction | null }): Direction =>
  goal.direction ?? impliedDirection(goal) ?? 'increase';
