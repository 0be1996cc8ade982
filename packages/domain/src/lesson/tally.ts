/** One goal's score while it is being taken. Numbers are text, so that half-typed input is never lost. */
import { entryContent, inputOf } from '../entries';
import { MEASURES, type Measure } from '../measures';
import { correctMark, INCORRECT, levelOfMark, type PromptLevel } from '../prompts';
import type { Entry, Goal } from '../schemas/record';
import { hasLevelsByTrial, markedScore, NO_SCORE, rateScore, trialsPercent, type Score } from '../scores';
import { parseNumber } from '../text/numbers';
import { parseLevel } from '../text/typed-levels';

/** As much of a goal as recording needs, which is as much as a link shows. */
export type TallyGoal = Pick<Goal, 'id' | 'measure' | 'unit' | 'steps' | 'intervals' | 'tracksPrompts'>;

export interface Subject {
  goalId: string | null;
  objectiveId: string | null;
  measure: Measure | null;
}

export const NO_TYPED_SCORE = {
  value: '',
  correct: '',
  attempts: '',
  marks: '',
  count: '',
  observedMinutes: '',
  /** The steps as they were named when the first was marked. */
  steps: null as string[] | null,
  promptLevel: null as PromptLevel | null,
  /** When its stopwatch was started. */
  watchStartedAt: null as number | null,
  /** The cues of an interval recording that is under way. */
  cues: null as { startedAt: number; seconds: number; count: number } | null,
};

export type Tally = Subject &
  typeof NO_TYPED_SCORE & {
    /** Names it within one student's part of a lesson. */
    key: number;
    entryId: string;
    /** The entry that it edits, if any. */
    stored: (Pick<Entry, 'version' | 'recordedAt'> & { content: string }) | null;
    /** Its share of the session's minutes. Blank takes an even share of what the others leave. */
    minutes: string;
    note: string;
  };

export const blankTally = (key: number, entryId: string, subject: Subject): Tally => ({
  ...NO_TYPED_SCORE,
  goalId: subject.goalId,
  objectiveId: subject.objectiveId,
  measure: subject.measure,
  key,
  entryId,
  stored: null,
  minutes: '',
  note: '',
});

export const tallyOf = (entry: Entry, key: number): Tally => ({
  ...blankTally(key, entry.id, entry),
  stored: { version: entry.version, recordedAt: entry.recordedAt, content: entryContent(inputOf(entry)) },
  value: String(entry.attempts === null && entry.count === null ? (entry.value ?? '') : ''),
  correct: String(entry.correct ?? ''),
  attempts: String(entry.attempts ?? ''),
  marks: entry.marks ?? '',
  steps: entry.steps,
  count: String(entry.count ?? ''),
  observedMinutes: String(entry.observedMinutes ?? ''),
  promptLevel: entry.promptLevel,
  note: entry.note ?? '',
});

export const hasScore = (tally: Tally): boolean =>
  [tally.value, tally.correct, tally.attempts, tally.count, tally.observedMinutes].some(
    (typed) => typed !== '',
  ) ||
  tally.watchStartedAt !== null ||
  tally.cues !== null;

export const hasTallyData = (tally: Tally): boolean =>
  hasScore(tally) || tally.note !== '' || tally.minutes !== '';

function countedScore(tally: Tally): Score {
  const { marks, steps } = tally;
  if (marks !== '') return { ...markedScore(marks), steps: steps?.slice(0, marks.length) ?? null };
  const [correct, attempts] = [parseNumber(tally.correct), parseNumber(tally.attempts)];
  const isComplete = correct !== null && Number.isFinite(correct) && attempts !== null && attempts > 0;
  return { ...NO_SCORE, correct, attempts, value: isComplete ? trialsPercent(correct, attempts) : null };
}

function observedScore(measure: Measure, tally: Tally): Score {
  const [count, observedMinutes] = [parseNumber(tally.count), parseNumber(tally.observedMinutes)];
  const isComplete =
    count !== null && Number.isFinite(count) && observedMinutes !== null && observedMinutes > 0;
  return isComplete ? rateScore(measure, count, observedMinutes) : { ...NO_SCORE, count, observedMinutes };
}

/** Not yet checked: text that is no number becomes NaN, which the entry's schema refuses by name. */
export function scoreOfTally(tally: Tally): Score {
  const { measure } = tally;
  if (measure === null || !hasScore(tally)) return NO_SCORE;
  const { hasTrials, perMinutes } = MEASURES[measure];
  const score = hasTrials
    ? countedScore(tally)
    : perMinutes
      ? observedScore(measure, tally)
      : { ...NO_SCORE, value: parseLevel(tally.value) };
  const takesLevel = score.value !== null && !hasLevelsByTrial(score);
  return { ...score, promptLevel: takesLevel ? tally.promptLevel : null };
}

export function withMarks(marks: string): Partial<Tally> {
  const { correct, attempts } = markedScore(marks);
  return { marks, correct: String(correct), attempts: String(attempts) };
}

/** Typed totals replace the taps. The most help among them stays, or a corrected total would read as unaided. */
export const withoutMarks = ({ marks, promptLevel }: Tally): Partial<Tally> => ({
  marks: '',
  steps: null,
  promptLevel: levelOfMark([...marks].sort().at(-1) ?? INCORRECT) ?? promptLevel,
});

/** One more trial. After typed totals, it adds to them. */
export function withTrial(tally: Tally, mark: string): Partial<Tally> {
  if (tally.marks !== '' || tally.correct + tally.attempts === '') return withMarks(tally.marks + mark);
  const [correct, attempts] = [parseNumber(tally.correct) || 0, parseNumber(tally.attempts) || 0];
  const isCountable = [correct, attempts - correct].every(
    (count) => Number.isInteger(count) && count >= 0 && count < 1000,
  );
  // A level by trial needs marks, so the typed trials are spelled out. Their order was never known.
  if (/\d/.test(mark) && isCountable)
    return withMarks(
      correctMark(tally.promptLevel).repeat(correct) + INCORRECT.repeat(attempts - correct) + mark,
    );
  return { correct: String(correct + Number(mark !== INCORRECT)), attempts: String(attempts + 1) };
}

/** Adds to a whole number as a stepper does, never going below zero. */
export const stepped = (typed: string, by: number): string =>
  String(Math.max(0, (parseNumber(typed) || 0) + by));

/** Another goal for the same tally. A 3 on a rubric must not turn into 3%, nor one task's steps into another's. */
export function withSubject(tally: Tally, subject: Subject, goals: TallyGoal[]): Partial<Tally> {
  const [from, to] = [tally, subject].map(({ goalId }) => goals.find(({ id }) => id === goalId));
  const fitsSteps = tally.steps === null || tally.steps.join('\n') === to?.steps.join('\n');
  const isAlike =
    subject.measure === tally.measure && (from === to || (fitsSteps && (!from || from.unit === to?.unit)));
  return { ...(isAlike ? {} : NO_TYPED_SCORE), ...subject };
}
