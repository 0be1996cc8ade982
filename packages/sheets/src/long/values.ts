import {
  levelProblem,
  MEASURES,
  NO_SCORE,
  scoreProblem,
  trialsScore,
  type Measure,
  type Score,
} from '@iep/domain';
import type { Mark } from '../cells/marks';
import { refuse } from '../problems';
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

export function valueReader(measure: Measure | null, scores: Mark[], mayHoldDates: boolean): ValueReader {
  const isPercentage = measure === 'trials' || measure === 'percent';
  const mostAttempts = scores.reduce(
    (most, mark) => Math.max(most, mark.kind === 'trials' ? mark.attempts : 0),
    0,
  );
  const passesOne = scores.some((mark) => mark.kind === 'number' && mark.value > 1);

  function valueOf({ value: mark, cell }: Stated<Mark>): number {
    if (mark.kind === 'number' && !(mark.unit && MEASURES[measure ?? 'number'].bounded)) {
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
    if (mark.kind === 'trials' && measure === 'rating_1_4' && mark.attempts === 4) return mark.correct;
    if (mark.kind === 'percent' && isPercentage) return mark.value;
    if (mark.kind === 'yes_no' && measure === 'yes_no') return mark.value;
    const { label, example } = MEASURES[measure ?? 'number'];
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
      if (mark.kind === 'trials' && measure === 'trials') return trialsScore(mark.correct, mark.attempts);
      const score = { ...NO_SCORE, value: valueOf(stated) };
      checkNotCount(stated);
      const problem = scoreProblem(isPercentage ? 'percent' : (measure ?? 'number'), score);
      return problem ? refuse(cell, problem.message) : score;
    },
    level(stated) {
      const level = valueOf(stated);
      const problem = levelProblem(measure ?? 'number', level);
      return problem ? refuse(stated.cell, problem) : level;
    },
  };
}
