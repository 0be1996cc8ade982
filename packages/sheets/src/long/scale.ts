import { MEASURES, type Measure, type Scale } from '@iep/domain';
import type { Mark } from '../cells/marks';
import { secondsPer } from '../cells/times';
import { wordKey } from '../cells/words';
import { quote, refuse } from '../problems';
import type { Line } from './lines';
import { agreed, contradict, type Stated } from './stated';

export const ONE_GOAL_FIX = 'Correct one, or word the goals differently if they are two.';

const MOST_USUAL_TRIALS = 20;

const isStated = <Value>(stated: Stated<Value> | null) => stated !== null;

/** "min" and "minutes" are one unit, as are "wcpm" and "words correct per minute". */
function isSameUnit(a: string, b: string): boolean {
  const abbreviates = (short: string, long: string) =>
    wordKey(long).startsWith(wordKey(short).replace(/s$/, '')) ||
    wordKey(short) === wordKey(long.replace(/\B\w/g, ''));
  return abbreviates(a, b) || abbreviates(b, a);
}

function unitOf(stated: Stated<string> | null, marks: Stated<Mark>[]): string | null {
  const written = marks.flatMap(({ value, cell }) =>
    value.kind === 'number' && value.unit ? { value: value.unit, cell } : [],
  );
  const unit = stated ?? written[0];
  const other = unit && written.find(({ value }) => !isSameUnit(value, unit.value));
  if (other) contradict(other, unit, 'Use one unit for a goal.');
  return unit?.value ?? null;
}

/** Whether the marks are times: one is written like 2:30, or all are amounts of a unit of time. */
function areTimes(marks: Stated<Mark>[], unit: string | null): boolean {
  if (marks.some(({ value }) => value.kind === 'duration')) return true;
  const isTime = ({ value }: Stated<Mark>) =>
    value.kind === 'number' && secondsPer(value.unit ?? unit) !== null;
  return marks.length > 0 && marks.every(isTime);
}

/** Plain numbers could be counts, ratings or percentages, so they name no measure. */
function inferredMeasure(
  scores: Stated<Mark>[],
  levels: Stated<Mark>[],
  unit: string | null,
): Measure | null {
  if (unit && /^(?:%|percent)/i.test(unit)) return 'percent';
  const rate = [...scores, ...levels].find(({ value }) => value.kind === 'rate');
  if (rate) refuse(rate.cell, 'Fill in Measure with “rate per minute” or “rate per hour”.');
  const plain = scores.find(({ value }) => value.kind === 'number');
  const telling = [...scores, ...levels].find(({ value }) => value.kind !== 'number');
  if (!telling) return unit ? 'number' : null;
  if (plain) {
    // Beside a target of 80%, a 70 is a percentage, but a 7 may be 7 of 10.
    const arePercentages = scores.every(
      ({ value }) => value.kind === 'number' && value.value > MOST_USUAL_TRIALS,
    );
    if (telling.value.kind === 'percent' && arePercentages) return 'percent';
    const other = `Row ${telling.cell.row} has ${quote(telling.cell.text)} for this goal.`;
    refuse(plain.cell, `${other} Write this the same way, or fill in Measure.`);
  }
  return scores.some(({ value }) => value.kind === 'trials') ? 'trials' : telling.value.kind;
}

/** `timeUnit` says what a plain number means as a time or a rate. */
export function scaleOf(lines: Line[]): Scale & { timeUnit: string | null } {
  const scores = lines.map((line) => line.score).filter(isStated);
  const levels = lines.flatMap((line) => [line.target, line.baseline]).filter(isStated);
  const marks = [...scores, ...levels];
  const statedUnit = agreed(
    lines.map((line) => line.unit),
    ONE_GOAL_FIX,
    wordKey,
  );
  const timeUnit = statedUnit?.value ?? null;
  const named =
    agreed(
      lines.map((line) => line.measure),
      ONE_GOAL_FIX,
    )?.value ?? (areTimes(marks, timeUnit) ? 'duration' : null);
  // One goal's times may be in different units.
  if (named && MEASURES[named].inSeconds) return { measure: named, unit: null, timeUnit };
  const unit = unitOf(statedUnit, marks);
  const measure = named ?? inferredMeasure(scores, levels, unit);
  return { measure, unit: measure === 'number' ? unit : null, timeUnit };
}
