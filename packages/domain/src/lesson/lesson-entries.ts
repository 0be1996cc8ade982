/** Turns a lesson into its entries, or says what is wrong with it. */
import * as v from 'valibot';
import { sum } from '../analysis/statistics';
import type { CalendarDate } from '../dates';
import { futureDateProblem } from '../entries';
import { EntryInput, Minutes } from '../schemas/entry-input';
import { DateField, problemOf, type FieldProblem } from '../schemas/fields';
import { NO_SCORE } from '../scores';
import { splitMinutes } from '../sessions';
import { countOf, parseNumber } from '../text/numbers';
import type { Attendee, Lesson, Place } from './lesson';
import { hasScore, scoreOfTally, type Tally, type TallyGoal } from './tally';

export type LessonProblem = FieldProblem & Place;

export interface LessonEntry {
  studentId: string;
  entryId: string;
  input: EntryInput;
  /** For an edit, what the entry said when the form opened. */
  beganWith?: string;
}

/** What a student's record adds to their part of a lesson. */
export interface Setting {
  goals: (TallyGoal & { objectives?: { id: string }[] })[];
  serviceId: string | null;
  /** The length of one session of that service. */
  usualMinutes: number;
}

class Unsavable extends Error {
  constructor(readonly problem: LessonProblem) {
    super(problem.message);
  }
}

function refuse(place: Place, field: string, message: string): never {
  throw new Unsavable({ ...place, field, message });
}

function checked<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  place: Place,
  field?: string,
): Output {
  const { success, output, issues } = v.safeParse(schema, input);
  return success ? output : refuse(place, field ?? problemOf(issues[0]).field, issues[0].message);
}

const typedMinutes = (typed: string, place: Place, field: string) =>
  checked(v.nullable(Minutes), parseNumber(typed), place, field);

/** Each tally's minutes: what was typed for it, or else an even share of the rest. */
export function minuteShares(total: number, typed: (number | null)[]): number[] {
  const rest = Math.max(0, total - sum(typed.map((minutes) => minutes ?? 0)));
  const even = splitMinutes(rest, typed.filter((minutes) => minutes === null).length);
  return typed.map((minutes) => minutes ?? even.shift() ?? 0);
}

function sharesOf({ studentId, tallies }: Attendee, total: number | null): number[] {
  const places = tallies.map(({ key }) => ({ studentId, tallyKey: key }));
  const typed = tallies.map((tally, index) => typedMinutes(tally.minutes, places[index] ?? {}, 'minutes'));
  const shares = minuteShares(total ?? 0, typed);
  if (total === null || sum(shares) === total) return shares;
  const message = `The goals add up to ${countOf(sum(shares), 'minute')}, but the session has ${total}.`;
  return refuse(places[typed.findIndex((minutes) => minutes !== null)] ?? {}, 'minutes', message);
}

/** A make-up that is missed loses no more minutes. In a group, a student misses what the others had. */
export function usualMissedMinutes(lesson: Lesson, attendee: Attendee, setting: Setting): number {
  if (attendee.makesUpId !== null) return 0;
  return (lesson.attendees.length > 1 && parseNumber(lesson.minutes)) || setting.usualMinutes;
}

function checkTally(tally: Tally, { goals }: Setting, place: Place) {
  const { goalId, objectiveId, marks, steps } = tally;
  const goal = goals.find(({ id }) => id === goalId);
  const hasObjective = objectiveId === null || goal?.objectives?.some(({ id }) => id === objectiveId);
  // A draft can outlive the goal that it was started for.
  if (goalId !== null && !(goal?.measure === tally.measure && hasObjective))
    refuse(place, 'goalId', 'This goal has changed. Choose it again.');
  if (tally.watchStartedAt !== null)
    refuse(place, 'value', 'The stopwatch ran too long to be right. Type the time.');
  // Two steps of seven would otherwise be saved as 100%.
  if (steps && marks !== '' && marks.length < steps.length)
    refuse(place, 'steps', `Mark every step. ${countOf(steps.length - marks.length, 'is', 'are')} left.`);
}

function entriesOf(
  lesson: Lesson,
  attendee: Attendee,
  setting: Setting,
  total: number | null,
  now: Date,
): LessonEntry[] {
  const { studentId, iepId, missedReason, tallies, accommodationIds } = attendee;
  const entryOf = (tally: Tally, fields: Partial<EntryInput>): LessonEntry => ({
    studentId,
    entryId: tally.entryId,
    beganWith: tally.stored?.content,
    input: checked(
      EntryInput,
      {
        version: (tally.stored?.version ?? 0) + 1,
        // A millisecond apart, so that the goals keep their order.
        recordedAt:
          tally.stored?.recordedAt ??
          new Date(+new Date(lesson.startedAt ?? now) + tallies.indexOf(tally)).toISOString(),
        iepId,
        sessionId: lesson.sessionId,
        sessionDate: lesson.sessionDate,
        note: tally.note,
        ...fields,
      },
      { studentId, tallyKey: tally.key },
    ),
  });

  if (missedReason) {
    // Scores stay in the lesson but are not saved, in case marking the student absent was a slip.
    const missedMinutes =
      typedMinutes(attendee.missedMinutes, { studentId }, 'missedMinutes') ??
      usualMissedMinutes(lesson, attendee, setting);
    const fields = { ...NO_SCORE, missedReason, missedMinutes, serviceId: setting.serviceId };
    return tallies.slice(0, 1).map((tally) => entryOf(tally, fields));
  }

  const shares = sharesOf(attendee, typedMinutes(attendee.ownMinutes, { studentId }, 'ownMinutes') ?? total);
  if (attendee.makesUpId !== null && sum(shares) === 0)
    refuse({}, 'minutes', 'Enter how long the make-up was.');
  const serviceId = sum(shares) > 0 ? setting.serviceId : null;
  const worthSaving = tallies.filter(
    (tally, index) => hasScore(tally) || shares[index] || tally.note.trim() !== '',
  );
  const saved = worthSaving.length === 0 && accommodationIds.length > 0 ? tallies.slice(0, 1) : worthSaving;
  return saved.map((tally, index) => {
    checkTally(tally, setting, { studentId, tallyKey: tally.key });
    return entryOf(tally, {
      ...scoreOfTally(tally),
      goalId: tally.goalId,
      objectiveId: tally.objectiveId,
      measure: tally.measure,
      sdiMinutes: shares[tallies.indexOf(tally)],
      serviceId,
      makesUpId: serviceId && attendee.makesUpId,
      accommodationIds: index === 0 ? accommodationIds : [],
    });
  });
}

/** Stop the lesson's clocks first. In a group, each student who was there receives the full minutes. */
export function lessonEntries(
  lesson: Lesson,
  settingOf: (attendee: Attendee) => Setting,
  { today, now }: { today: CalendarDate; now: Date },
): { entries: LessonEntry[] } | { problem: LessonProblem } {
  const { attendees, minutesQuestion } = lesson;
  try {
    const tooLate = futureDateProblem(checked(DateField, lesson.sessionDate, {}, 'sessionDate'), today);
    if (tooLate) refuse({}, tooLate.field, tooLate.message);
    const wasHeld = attendees.some(({ missedReason }) => missedReason === null);
    if (minutesQuestion && wasHeld) refuse({}, 'minutes', minutesQuestion);
    const total = wasHeld || attendees.length > 1 ? typedMinutes(lesson.minutes, {}, 'minutes') : null;
    return {
      entries: attendees.flatMap((attendee) => entriesOf(lesson, attendee, settingOf(attendee), total, now)),
    };
  } catch (error) {
    if (error instanceof Unsavable) return { problem: error.problem };
    throw error;
  }
}
