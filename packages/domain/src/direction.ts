import { MEASURES, type Measure } from './measures';
import { plainText } from './text/rich-text';
import type { Direction } from './vocabulary';

interface Wording {
  text: string;
  measure: Measure | null;
  baseline: number | null;
  target: number | null;
}

/** Only words that bear on the target count: "with no more than 2 prompts" is a condition. */
function directionInWords(text: string, target: number): Direction | null {
  const level = `${String(target).replace('.', '\\.')}(?![\\d/]|\\.\\d)`;
  const says = (pattern: string) => new RegExp(pattern, 'i').test(text);
  const falls = says(
    `\\b(?:(?:no|not) more than|at most|(?<!no )(?:fewer|less) than) ${level}|\\b${level}[^.,;]{0,30} or (?:fewer|less)\\b|(?:^|\\b(?:will|to) )(?:reduce|decrease)s?\\b`,
  );
  const rises = says(
    `\\b(?:at least|no (?:fewer|less) than|(?<!no |not )more than) ${level}|\\b${level}[^.,;]{0,30} or (?:more|higher|better)\\b|(?:^|\\b(?:will|to) )increases?\\b|\\b${level} ?(?:% accura|% correct|words correct|wcpm)`,
  );
  return falls === rises ? null : falls ? 'decrease' : 'increase';
}

/** Which way is better, from the numbers or else the wording. Null when only a person can say. */
export function impliedDirection({ text, measure, baseline, target }: Wording): Direction | null {
  if (target === null) return null;
  if (baseline !== null && baseline !== target) return target < baseline ? 'decrease' : 'increase';
  const { min, max, risesByNature } = MEASURES[measure ?? 'number'];
  if (target === min) return 'decrease';
  return target === max || risesByNature ? 'increase' : directionInWords(plainText(text), target);
}

/** Forms and the API ask for the direction when none is implied. Only an import falls back on higher. */
export const directionOf = (goal: Wording & { direction?: Direction | null }): Direction =>
  goal.direction ?? impliedDirection(goal) ?? 'increase';

/** Multiplying by this turns any goal into one where higher is better. */
export const directionSign = (direction: Direction): 1 | -1 => (direction === 'increase' ? 1 : -1);
