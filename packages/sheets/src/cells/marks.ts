import {
  EntryInput,
  MOST_ATTEMPTS,
  scoreProblem,
  trialsPercent,
  trialsScore,
  type MissedReason,
} from '@iep/domain';
import type { Cell } from '../interpretation';
import { checked, refuse } from '../problems';

import { readNumber } from './numbers';
import { readTime } from './times';
import { spelledAs } from './words';

/** A score, baseline or target as it is written, before its goal's measure says what it means. */
export type Mark =
  | { kind: 'trials'; correct: number; attempts: number; tally?: string }
  | { kind: 'rate'; count: number; minutes: number; statedRate: number | null }
  | { kind: 'percent' | 'yes_no' | 'duration'; value: number }
  | { kind: 'number'; value: number; unit: string | null };

export const isShare = ({ kind }: Mark): boolean => kind === 'trials' || kind === 'percent';

export const missedReasonOf = spelledAs<MissedReason>({
  student_absent: 'absent, abs, ab, student absent, sick, out sick',
  student_refused: 'refused, refusal, student refused',
  student_unavailable: 'unavailable, student unavailable, field trip, assembly, testing',
  provider_absent: 'provider absent, teacher absent, therapist absent',
  school_closed: 'school closed, no school, holiday, snow day',
  other: 'missed, session missed, canceled, cancelled',
});

const answerOf = spelledAs({ yes: 'yes, y, true', no: 'no, n, false' });

const LONGEST_MARK = 2 * MOST_ATTEMPTS;
const HOW_TO_WRITE = 'Write a score like 7/10, 70%, 52, 2:30, yes or no.';

const TRIALS =
  /^(\d+) ?(?:\/|of|out of) ?(\d+)(?: correct| trials| steps| intervals)?(?: ?[(=] ?(\d+(?:\.\d+)?) ?%\)?)?$/i;
const RATE = /^(\d+)(?: times?)? in ([\d.,]+) ?min(?:ute)?s?\.?(?: \(([\d.]+) per \w+\))?$/i;
const AMOUNT = /^([-+]?[\d.,]+) ?(%|[\p{L}/][\p{L} /.]*)?$/u;

function trialsMark(
  cell: Cell,
  correct: number,
  attempts: number,
  percent?: string,
): Mark & { kind: 'trials' } {
  if (attempts > MOST_ATTEMPTS) refuse(cell, `Write a score with at most ${MOST_ATTEMPTS} attempts.`);
  const problem = scoreProblem('trials', trialsScore(correct, attempts));
  if (problem) refuse(cell, problem.message);
  if (percent && Math.abs(Number(percent) - (100 * correct) / attempts) >= 1) {
    refuse(
      cell,
      `${correct} of ${attempts} is ${trialsPercent(correct, attempts)}%. Correct one of the two.`,
    );
  }
  return { kind: 'trials', correct, attempts };
}

export function rateMark(cell: Cell, count: number, minutes: number, rate?: string): Mark {
  checked(cell, EntryInput.entries.count, count);
  checked(cell, EntryInput.entries.observedMinutes, minutes);
  return { kind: 'rate', count, minutes, statedRate: rate ? Number(rate) : null };
}

/** A plus or a minus for each trial, as in `++-+-`. Null for other text. */
export const tallyIn = (text: string): string | null =>
  /^'?[-+−–][-+−– ,]*$/.test(text) ? text.replace(/[−–]/g, '-').replace(/[^-+]/g, '') : null;

/** `typed` stands in for the cell's text where a spreadsheet changed it. */
export function readMark(cell: Cell, mayUseDecimalCommas: boolean, typed = cell.text): Mark {
  if (typed.length > LONGEST_MARK) refuse(cell, HOW_TO_WRITE);
  const tally = tallyIn(typed);
  if (tally) return { ...trialsMark(cell, tally.replaceAll('-', '').length, tally.length), tally };
  // A leading apostrophe is how people stop a spreadsheet from making a date of 7/10.
  const text = typed.replace(/\s+/g, ' ').replace(/^'/, '');
  const [, correct, attempts, percent] = TRIALS.exec(text) ?? [];
  if (attempts) return trialsMark(cell, Number(correct), Number(attempts), percent);

  const [, count, minutes, statedRate] = RATE.exec(text) ?? [];
  if (minutes)
    return rateMark(cell, Number(count), readNumber(cell, minutes, mayUseDecimalCommas), statedRate);
  const seconds = readTime(cell, text, mayUseDecimalCommas);
  if (seconds !== null) return { kind: 'duration', value: seconds };
  const [, digits, unit = null] = AMOUNT.exec(text) ?? [];
  if (digits) {
    // “0 absent” is no score in a unit.
    if (unit && missedReasonOf(unit)) refuse(cell, 'Write either a score or why the session was missed.');
    const value = readNumber(cell, digits.replace('+', ''), mayUseDecimalCommas);
    return unit === '%' || unit?.toLowerCase() === 'percent'
      ? { kind: 'percent', value }
      : { kind: 'number', value, unit };
  }
  const answer = answerOf(text) ?? refuse(cell, HOW_TO_WRITE);
  return { kind: 'yes_no', value: Number(answer === 'yes') };
}
