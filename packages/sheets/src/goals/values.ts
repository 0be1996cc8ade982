import {
  isPercentage,
  levelProblem,
  markedScore,
  definitionOf,
  NO_SCORE,
  rateScore,
  scoreProblem,
  trialsScore,
  type Measure,
  type Score,
} from '@iep/domain';
import type { Mark } from '../cells/marks';
import { inSeconds, SECONDS, secondsPer } from '../cells/times';
import { scoreKindOf } from '../columns';
import type { Ask } from '../findings';
import type { Cell } from '../interpretation';
import type { Stated } from '../lines/stated';
import { refuse } from '../problems';
import { attemptsMeant, percentMeant, secondsMeant } from './plain-numbers';

/** Turns one goal's marks into values of its measure. */
export interface ValueReader {
  score(mark: Stated<Mark>): Score;
  level(mark: Stated<Mark>): number;
  /** A low target to rise to, among scores such as 7/10, is as likely a count as a percentage. */
  risingTarget(mark: Stated<Mark>): number;
}

const LOW_TARGET = 50;
const USUAL_ATTEMPTS = [10, 5, 20, 25, 50, 100];

/** The numbers under which a spreadsheet stores the dates from 2020 to 2040. */
const DATE_SERIALS = { from: 43_831, to: 51_501 };

/** Null when the mark is not a time. */
function secondsOf({ value: mark, cell }: Stated<Mark>, timeUnit: string | null, ask: Ask): number | null {
  if (mark.kind === 'duration') {
    if (secondsPer(timeUnit) === SECONDS.hours && /^\d+:\d+$/.test(cell.text))
      refuse(cell, 'This could be hours or minutes. Write it like “2 hr 30 min” or “2 min 30 sec”.');
    return mark.value;
  }
  if (mark.kind !== 'number') return null;
  const secondsEach = secondsPer(mark.unit ?? timeUnit);
  if (secondsEach) return inSeconds(mark.value, secondsEach);
  if (mark.unit) return null;
  return mark.value === 0 ? 0 : inSeconds(mark.value, secondsMeant(cell, mark.value, ask));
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
  { measure, timeUnit, outOf }: { measure: Measure | null; timeUnit: string | null; outOf: number | null },
  scores: Mark[],
  mayHoldDates: boolean,
  ask: Ask,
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
  } = definitionOf(measure);
  const inPercent = isPercentage(measure);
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

  const largest = scores.reduce((most, mark) => Math.max(most, mark.kind === 'number' ? mark.value : 0), 0);

  function valueOf(stated: Stated<Mark>): number {
    const { value: mark, cell } = stated;
    const seconds = isTimed ? secondsOf(stated, timeUnit, ask) : null;
    if (seconds !== null) return seconds;
    if (mark.kind === 'rate' && measure && perMinutes) return observedRate(measure, mark, cell).value ?? 0;
    if (mark.kind === 'number' && fitsUnit(mark.unit)) {
      const { value } = mark;
      if (inPercent && value > 0 && (value < 1 || (value === 1 && !passesOne)))
        return percentMeant(cell, value, ask);
      if (mayHoldDates && measure !== 'number' && value >= DATE_SERIALS.from && value <= DATE_SERIALS.to) {
        refuse(
          cell,
          'This is how a spreadsheet stores a date, which it makes of a score like 7/10. Retype it like “7 of 10”.',
        );
      }
      return value;
    }
    if (mark.kind === 'trials' && inPercent) return (100 * mark.correct) / mark.attempts;
    if (mark.kind === 'trials' && kind === 'rating' && mark.attempts === max) return mark.correct;
    if (mark.kind === 'percent' && inPercent) return mark.value;
    if (mark.kind === 'yes_no' && measure === 'yes_no') return mark.value;
    refuse(cell, `This does not fit the goal’s measure, ${label} (${example}). Correct it, or the Measure.`);
  }

  /** A plain number as the count of correct trials that it turns out to be. */
  function counted(stated: Stated<Mark>, topic: string): Stated<Mark> {
    const { value: mark, cell } = stated;
    if (!inPercent || mark.kind !== 'number' || mark.unit || !Number.isInteger(mark.value)) return stated;
    const most = outOf ?? mostAttempts;
    if (mark.value < (outOf ? 0 : 1) || mark.value > most) return stated;
    const attempts = outOf ?? attemptsMeant(cell, mark.value, [most], topic, ask);
    const correct = mark.value;
    return {
      cell,
      value: attempts ? { kind: 'trials', correct, attempts } : { kind: 'percent', value: correct },
    };
  }

  /** A number under “Correct” is a count, however large, unless the person says otherwise. */
  function countedCorrect(stated: Stated<Mark>): Stated<Mark> {
    const { value: mark, cell } = stated;
    if (!inPercent || mark.kind !== 'number' || mark.unit || mark.value < 1) return stated;
    if (scoreKindOf(cell.column) !== 'count') return stated;
    const likely = [...new Set([mostAttempts, ...USUAL_ATTEMPTS])]
      .filter((each) => each >= largest)
      .slice(0, 3);
    if (likely.length === 0 || !Number.isInteger(mark.value))
      refuse(cell, 'Write how many this is out of, like “7 of 10”, or write it with a % sign.');
    const attempts = attemptsMeant(cell, mark.value, likely, 'scores', ask);
    return {
      cell,
      value: attempts
        ? { kind: 'trials', correct: mark.value, attempts }
        : { kind: 'percent', value: mark.value },
    };
  }

  return {
    risingTarget: (stated) => valueOf(valueOf(stated) < LOW_TARGET ? counted(stated, 'target') : stated),
    score(written) {
      const stated = counted(outOf ? written : countedCorrect(written), 'scores');
      const { value: mark, cell } = stated;
      if (mark.kind === 'trials' && hasTrials)
        return mark.tally ? markedScore(mark.tally) : trialsScore(mark.correct, mark.attempts);
      if (mark.kind === 'rate' && measure && perMinutes) return observedRate(measure, mark, cell);
      const score = { ...NO_SCORE, value: valueOf(stated) };
      // A sheet may give a percentage or a rate without what it was worked out from.
      const problem = scoreProblem(inPercent ? 'percent' : (!perMinutes && measure) || 'number', score);
      return problem ? refuse(cell, problem.message) : score;
    },
    level(stated) {
      const level = valueOf(outOf ? counted(stated, 'scores') : stated);
      const problem = levelProblem(measure ?? 'number', level);
      return problem ? refuse(stated.cell, problem) : level;
    },
  };
}
