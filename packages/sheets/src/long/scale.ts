import type { Measure, Scale } from '@iep/domain';
import type { Mark } from '../cells/marks';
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

function unitOf(lines: Line[], marks: Stated<Mark>[]): string | null {
  const written = marks.flatMap(({ value, cell }) =>
    value.kind === 'number' && value.unit ? { value: value.unit, cell } : [],
  );
  const unit =
    agreed(
      lines.map((line) => line.unit),
      ONE_GOAL_FIX,
      wordKey,
    ) ?? written[0];
  const other = unit && written.find(({ value }) => !isSameUnit(value, unit.value));
  if (other) contradict(other, unit, 'Use one unit for a goal.');
  return unit?.value ?? null;
}

/** Plain numbers could be counts, ratings or percentages, so they name no measure. */
function inferredMeasure(
  scores: Stated<Mark>[],
  levels: Stated<Mark>[],
  unit: string | null,
): Measure | null {
  if (unit && /^(?:%|percent)/i.test(unit)) return 'percent';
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

export function scaleOf(lines: Line[]): Scale {
  const scores = lines.map((line) => line.score).filter(isStated);
  const levels = lines.flatMap((line) => [line.target, line.baseline]).filter(isStated);
  const unit = unitOf(lines, [...scores, ...levels]);
  const measure =
    agreed(
      lines.map((line) => line.measure),
      ONE_GOAL_FIX,
    )?.value ?? inferredMeasure(scores, levels, unit);
  return { measure, unit: measure === 'number' ? unit : null };
}
