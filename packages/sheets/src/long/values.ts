import {
  levelProblem,
  MEASURES,
  NO_SCORE,
  rateScore,
  scoreProblem,
  trialsScore,
  type Measure,
  type Score,
} from '@iep/domain';
import type { Mark } from '../cells/marks';
import { inSeconds, secondsPer } from '../cells/times';
import { refuse, type Cell } from '../problems';
import type { Stated } from './stated';

/** Turns one goal's marks into values of its measure. */
export interface ValueReader {
  score(mark: Stated<Mark>): Score;
  level(mark: Stated<Mark>): number;
  /** Refuses a plain number that could as well be a count of correct trials. */
  checkNotCount(mark: Stated<Mark>): void;
}

/** The numbers under which a spreadsheet stores the dates from 2020 to 2040. */
const DATE_SERIALS = { from: 43_831, to: 51_501 };

/** Null when the mark is not a time. */
function secondsOf({ value: mark, cell }: Stated<Mark>, timeUnit: string | null): number | null {
  if (mark.kind === 'duration') {
    if (secondsPer(timeUnit) === 3600 && /^\d+:\d+$/.test(cell.text))
      refuse(cell, 'This could be hours or minutes. Write it like “2 hr 30 min” or “2 min 30 sec”.');
    return mark.value;
  }
  if (mark.kind !== 'number') return null;
  const secondsEach = secondsPer(mark.unit ?? timeUnit);
  if (secondsEach) return inSeconds(mark.value, secondsEach);
  if (mark.unit) return null;
  return mark.value === 0
    ? 0
    : refuse(
        cell,
        `This could be minutes or seconds. Write “${mark.value} sec” or “${mark.value} min”, or fill in Unit.`,
      );
}

function observedRate(measure: Measure, mark: Mark & { kind: 'rate' }, cell: Cell): Score {
  const score = rateScore(measure, mark.count, mark.minutes);
  const problem =
    mark.statedRate === null ? null : scoreProblem(measure, { ...score, value: mark.statedRate });
  return problem ? refuse(cell, `${problem.message} Correct one of the two.`) : score;
}

/** The seconds in the hour of “call-outs per hour”. */
const secondsObserved = (unit: string | null) =>
  secondsPer(/(?:per |an? |\/)(\w+)\.?$/i.exec(unit ?? '')?.[1] ?? null);

export function valueReader(
  { measure, timeUnit }: { measure: Measure | null; timeUnit: string | null },
  scores: Mark[],
  mayHoldDates: boolean,
): ValueReader {
  const {
    kind,
    label,
    example,
    bounded,
    max,
    hasTrials,
    inSeconds: isTimed,
    perMinutes,
  } = MEASURES[measure ?? 'number'];
  const isPercentage = hasTrials ?? kind === 'percent';
  /** “6 per hour” is no rate per minute, and “6 times” is no rate at all. */
  function fitsUnit(unit: string | null): boolean {
    if (!perMinutes) return !isTimed && !(unit && bounded);
    const seconds = secondsObserved(unit ?? timeUnit);
    return seconds === 60 * perMinutes || (seconds === null && unit === null);
  }
  const mostAttempts = scores.reduce(
    (most, mark) => Math.max(most, mark.kind === 'trials' ? mark.attempts : 0),
    0,
  );
  const passesOne = scores.some((mark) => mark.kind === 'number' && mark.value > 1);

  function valueOf(stated: Stated<Mark>): number {
    const { value: mark, cell } = stated;
    const seconds = isTimed ? secondsOf(stated, timeUnit) : null;
    if (seconds !== null) return seconds;
    if (mark.kind === 'rate' && measure && perMinutes) return observedRate(measure, mark, cell).value ?? 0;
    if (mark.kind === 'number' && fitsUnit(mark.unit)) {
      const { value } = mark;
      if (isPercentage && value > 0 && (value < 1 || (value === 1 && !passesOne))) {
        refuse(
          cell,
          `This could be ${value}% or ${Number((value * 100).toFixed(6))}%. Write it with a % sign.`,
        );
      }
      if (mayHoldDates && measure !== 'number' && value >= DATE_SERIALS.from && value <= DATE_SERIALS.to) {
        refuse(
          cell,
          'This is how a spreadsheet stores a date, which it makes of a score like 7/10. Retype it like “7 of 10”.',
        );
      }
      return value;
    }
    if (mark.kind === 'trials' && isPercentage) return (100 * mark.correct) / mark.attempts;
    if (mark.kind === 'trials' && kind === 'rating' && mark.attempts === max) return mark.correct;
    if (mark.kind === 'percent' && isPercentage) return mark.value;
    if (mark.kind === 'yes_no' && measure === 'yes_no') return mark.value;
    refuse(cell, `This does not fit the goal’s measure, ${label} (${example}). Correct it, or the Measure.`);
  }

  function checkNotCount({ value: mark, cell }: Stated<Mark>): void {
    if (!isPercentage || mark.kind !== 'number' || mark.value === 0 || mark.value > mostAttempts) return;
    refuse(
      cell,
      `This could be a count or a percentage. Write ${mark.value}/${mostAttempts} or ${mark.value}%.`,
    );
  }

  return {
    checkNotCount,
    score(stated) {
      const { value: mark, cell } = stated;
      if (mark.kind === 'trials' && hasTrials) return trialsScore(mark.correct, mark.attempts);
      if (mark.kind === 'rate' && measure && perMinutes) return observedRate(measure, mark, cell);
      const score = { ...NO_SCORE, value: valueOf(stated) };
      checkNotCount(stated);
      // A sheet may give a percentage or a rate without what it was worked out from.
      const problem = scoreProblem(isPercentage ? 'percent' : (!perMinutes && measure) || 'number', score);
      return problem ? refuse(cell, problem.message) : score;
    },
    level(stated) {
      const level = valueOf(stated);
      const problem = levelProblem(measure ?? 'number', level);
      return problem ? refuse(stated.cell, problem) : level;
    },
  };
}
