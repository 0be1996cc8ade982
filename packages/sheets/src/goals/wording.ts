/** Takes from a goal's wording only what agrees with the cells beside it. */
import {
  isPercentage,
  levelProblem,
  definitionOf,
  MEASURES,
  type GoalReading,
  type Measure,
  type Scale,
} from '@iep/domain';
import { isShare, type Mark } from '../cells/marks';
import { secondsPer } from '../cells/times';
import { isSameUnit } from '../cells/words';

/** A plain number up to this may be a count of correct trials. */
export const MOST_LIKELY_TRIALS = 30;

/** Measures of one family have levels that mean the same. */
function familyOf(measure: Measure | null): string {
  const { kind, inSeconds } = definitionOf(measure);
  if (isPercentage(measure)) return 'share';
  if (inSeconds) return 'time';
  return measure === null || kind === 'frequency' ? 'number' : measure;
}

function fits(mark: Mark, measure: Measure): boolean {
  const { kind, max, inSeconds, perMinutes, wholeScores } = MEASURES[measure];
  if (mark.kind === 'rate') return perMinutes !== undefined;
  if (mark.kind === 'trials') return kind === 'rating' && mark.attempts === max;
  if (mark.kind !== 'number') return familyOf(mark.kind) === familyOf(measure);
  if (mark.unit) return inSeconds === true && secondsPer(mark.unit) !== null;
  return !levelProblem(measure, mark.value) && (!wholeScores || Number.isInteger(mark.value));
}

/** Beside “80% accuracy”, a 70 is a percentage and 0.7 is worth asking about, but a 7 may be 7 of 10. */
function shareMeasure(worded: Measure, scores: Mark[], levels: Mark[]): Measure | null {
  const marks = [...scores, ...levels];
  const plain = marks.flatMap((mark) => (mark.kind === 'number' && !mark.unit ? mark.value : []));
  const shares = marks.filter(isShare);
  if (scores.length === 0 && shares.length === marks.length) return worded;
  if (plain.length < marks.length || plain.some((value) => value > 100)) return null;
  const told = scores.length > 0 ? plain.slice(0, scores.length) : plain;
  const isPercent =
    told.some((value) => value > MOST_LIKELY_TRIALS) ||
    (told.every((value) => value <= 1) && told.some((value) => !Number.isInteger(value)));
  return isPercent ? (scores.length > 0 ? 'percent' : worded) : null;
}

export function wordedMeasure(
  { measure }: GoalReading,
  scores: Mark[],
  levels: Mark[],
  unit: string | null,
): Measure | null {
  if (!measure || (unit && !(MEASURES[measure].inSeconds && secondsPer(unit)))) return null;
  if (familyOf(measure) === 'share') return shareMeasure(measure, scores, levels);
  return [...scores, ...levels].every((mark) => fits(mark, measure)) ? measure : null;
}

/** The wording's baseline and target, if they are on the goal's scale. */
export function wordedLevels(wording: GoalReading, { measure, unit }: Scale) {
  const isOnScale =
    familyOf(wording.measure) === familyOf(measure) &&
    (!unit || !wording.unit || isSameUnit(unit, wording.unit));
  return { baseline: isOnScale ? wording.baseline : null, target: isOnScale ? wording.target : null };
}
