import { isPercentage, MEASURES, type Entry, type Goal, type Measure, type Scale } from '@iep/domain';
import { isSameUnit } from '../cells/words';

/** Whether scores read from a file mean the same on a stored goal. A sheet's measure is often inferred from its cells. */
export function fitsScale(found: Scale, stored: Scale): boolean {
  if (found.measure === null || stored.measure === null) return true;
  if (found.unit && stored.unit && !isSameUnit(found.unit, stored.unit)) return false;
  if (found.measure === stored.measure) return true;
  const [from, to] = [MEASURES[found.measure], MEASURES[stored.measure]];
  if (from.hasTrials) return isPercentage(stored.measure);
  if (from.inSeconds) return Boolean(to.inSeconds);
  const isBareNumber = found.measure === 'number' && found.unit === null;
  return isBareNumber && !to.hasTrials && !to.inSeconds && !to.perMinutes;
}

/** The scores of a goal without a measure are plain numbers, and without scores it fits any scale. */
export const scaleOf = (goal: Goal, entries: Entry[]): Scale =>
  goal.measure === null && entries.some(({ goalId, value }) => goalId === goal.id && value !== null)
    ? { measure: 'number', unit: goal.unit }
    : goal;

/** A percentage goal keeps "7 of 10" as 70%. */
export function inMeasure(entry: Entry, measure: Measure | null): Entry {
  if (entry.measure === measure) return entry;
  const keepsTrials = measure !== null && MEASURES[measure].hasTrials;
  return {
    ...entry,
    measure,
    steps: null,
    ...(!keepsTrials && { correct: null, attempts: null, marks: null }),
  };
}
