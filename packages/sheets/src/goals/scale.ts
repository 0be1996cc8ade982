import { MEASURES, type GoalReading, type Measure } from '@iep/domain';
import type { Mark } from '../cells/marks';
import { secondsPer } from '../cells/times';
import { isPercentUnit, isSameUnit, wordKey } from '../cells/words';
import type { Ask } from '../findings';
import type { ProposedField } from '../interpretation';
import type { Line } from '../lines/lines';
import { agreed, contradict, ONE_GOAL_FIX, said, type Stated } from '../lines/stated';
import { quote, refuse, rowNumber } from '../problems';
import { attemptsMeant } from './plain-numbers';
import { wordedMeasure } from './wording';

const USUAL_TRIALS = [10, 5, 20];
const MOST_USUAL_TRIALS = Math.max(...USUAL_TRIALS);

const isStated = <Value>(stated: Stated<Value> | undefined) => stated !== undefined;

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

/** Beside a target of 80%, a 70 is a percentage, but a 7 may be 7 of 10. Null for percentages. */
function attemptsBehind(plain: Stated<number>[], ask: Ask): number | null {
  const largest = plain.reduce((most, { value }) => Math.max(most, value), 0);
  const count = plain.find(({ value }) => value > 0);
  if (!count || largest > MOST_USUAL_TRIALS || plain.some(({ value }) => !Number.isInteger(value)))
    return null;
  const likely = USUAL_TRIALS.filter((attempts) => attempts >= largest);
  return attemptsMeant(count.cell, count.value, likely, 'scores', ask);
}

/** Plain numbers could be counts, ratings or percentages, so they name no measure. */
function inferredMeasure(
  scores: Stated<Mark>[],
  levels: Stated<Mark>[],
  unit: string | null,
  ask: Ask,
): { measure: Measure | null; outOf?: number | null } {
  if (unit && isPercentUnit(unit)) return { measure: 'percent' };
  const marks = [...scores, ...levels];
  const rate = marks.find(({ value }) => value.kind === 'rate');
  if (rate) refuse(rate.cell, 'Fill in Measure with “rate per minute” or “rate per hour”.');
  const telling = marks.find(({ value }) => value.kind !== 'number');
  if (!telling) return { measure: unit ? 'number' : null };
  if (scores.some(({ value }) => value.kind === 'trials')) return { measure: 'trials' };

  const { kind } = telling.value;
  const plain = scores.flatMap(({ value, cell }) =>
    value.kind === 'number' ? { value: value.value, cell } : [],
  );
  if (!plain[0]) return { measure: kind };
  if (unit || (kind !== 'percent' && kind !== 'trials')) {
    const other = `Row ${rowNumber(telling.cell, plain[0].cell)} has ${quote(telling.cell.text)} for this goal.`;
    refuse(plain[0].cell, `${other} Write this the same way, or fill in Measure.`);
  }
  const outOf = attemptsBehind(plain, ask);
  return { measure: outOf ? 'trials' : 'percent', outOf };
}

/** `timeUnit` says what a plain number means as a time or a rate, and `outOf` how many trials it is out of. */
export function scaleOf(lines: Line[], wording: GoalReading, ask: Ask) {
  const scores = lines.map((line) => line.score).filter(isStated);
  const levels = [...lines.map((line) => line.target), ...lines.map((line) => line.baseline)].filter(
    isStated,
  );
  const marks = [...scores, ...levels];
  const statedUnit = agreed(
    lines.map((line) => line.unit),
    ONE_GOAL_FIX,
    wordKey,
  );
  const timeUnit = statedUnit?.value ?? null;

  const valuesOf = (stated: Stated<Mark>[]) => stated.map(({ value }) => value);
  const stated = said(lines, (line) => line.measure);
  const worded = stated ? null : wordedMeasure(wording, valuesOf(scores), valuesOf(levels), timeUnit);
  const named = stated ?? worded ?? (areTimes(marks, timeUnit) ? 'duration' : null);
  // One goal's times may be in different units.
  const written = named && MEASURES[named].inSeconds ? null : unitOf(statedUnit, marks);
  const { measure, outOf = null } = named
    ? { measure: named }
    : inferredMeasure(scores, levels, written, ask);
  const unit =
    measure === 'number' ? (written ?? (wording.measure === 'number' ? wording.unit : null)) : null;

  const proposed: ProposedField[] = worded ? ['measure'] : [];
  if (unit && !written) proposed.push('unit');
  return { scale: { measure, unit }, proposed, timeUnit, outOf };
}
