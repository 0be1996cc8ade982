/** A lesson being recorded, for one student or several. It is plain JSON, kept on the device with every tap. */
import type { CalendarDate } from '../dates';
import { totalMinutes } from '../entries';
import type { Entry } from '../schemas/record';
import { splitMinutes } from '../sessions';
import type { MissedReason } from '../vocabulary';
import { hasTallyData, tallyOf, type Tally } from './tally';

export interface Attendee {
  studentId: string;
  iepId: string;
  tallies: Tally[];
  /** The key of the tally that a group's row shows. */
  shown: number;
  /** In place of the lesson's, for a student who came late or left early. */
  ownMinutes: string;
  missedReason: MissedReason | null;
  missedMinutes: string;
  /** Undefined until someone chooses, so that the suggestion can follow the goal and the date. */
  serviceId?: string | null;
  makesUpId: string | null;
  accommodationIds: string[];
}

/** The lesson itself, one attendee, or one of their tallies. */
export interface Place {
  studentId?: string;
  tallyKey?: number;
}

export interface Lesson {
  sessionId: string;
  sessionDate: CalendarDate;
  openedOn: CalendarDate;
  /** The instant of its first change, which its entries are recorded at. A save may come much later. */
  startedAt: string | null;
  /** The ids of the saved entries that it was opened from. */
  edits: string[];
  minutes: string;
  timerStartedAt: number | null;
  /** Asked when the timer could not be trusted. It holds the save back until the minutes are set. */
  minutesQuestion: string | null;
  attendees: Attendee[];
  /** What each tap replaced, the last tap last. */
  taps: { place: Place; before: object }[];
}

const MOST_UNDOS = 100;

export const blankAttendee = (studentId: string, iepId: string, tallies: Tally[]): Attendee => ({
  studentId,
  iepId,
  tallies,
  shown: tallies[0]?.key ?? 0,
  ownMinutes: '',
  missedReason: null,
  missedMinutes: '',
  makesUpId: null,
  accommodationIds: [],
});

export const blankLesson = (sessionId: string, today: CalendarDate, attendees: Attendee[]): Lesson => ({
  sessionId,
  sessionDate: today,
  openedOn: today,
  startedAt: null,
  edits: [],
  minutes: '',
  timerStartedAt: null,
  minutesQuestion: null,
  attendees,
  taps: [],
});

/** A saved session, opened to be edited. */
export function lessonOf(studentId: string, entries: [Entry, ...Entry[]], today: CalendarDate): Lesson {
  const [{ sessionId, sessionDate, iepId, serviceId, missedReason, missedMinutes, makesUpId }] = entries;
  const total = totalMinutes(entries);
  const even = splitMinutes(total, entries.length);
  const isEven = entries.every(({ sdiMinutes }, index) => sdiMinutes === even[index]);
  const tallies = entries.map((entry, key) => ({
    ...tallyOf(entry, key),
    minutes: isEven ? '' : String(entry.sdiMinutes),
  }));
  const attendee = {
    ...blankAttendee(studentId, iepId, tallies),
    serviceId,
    makesUpId,
    missedReason,
    missedMinutes: missedReason ? String(missedMinutes) : '',
    accommodationIds: [...new Set(entries.flatMap((entry) => entry.accommodationIds))],
  };
  return {
    ...blankLesson(sessionId, today, [attendee]),
    sessionDate,
    minutes: String(total || ''),
    edits: entries.map(({ id }) => id),
  };
}

export const hasAttendeeData = (attendee: Attendee): boolean =>
  attendee.tallies.some(hasTallyData) ||
  attendee.missedReason !== null ||
  attendee.ownMinutes !== '' ||
  attendee.accommodationIds.length > 0;

export const hasLessonData = (lesson: Lesson): boolean =>
  lesson.minutes !== '' ||
  lesson.timerStartedAt !== null ||
  lesson.minutesQuestion !== null ||
  lesson.attendees.some(hasAttendeeData);

export const isSamePlace = (a: Place, b: Place): boolean =>
  a.studentId === b.studentId && a.tallyKey === b.tallyKey;

export function partAt(
  lesson: Lesson,
  { studentId, tallyKey }: Place,
): Lesson | Attendee | Tally | undefined {
  if (studentId === undefined) return lesson;
  const attendee = lesson.attendees.find((each) => each.studentId === studentId);
  return tallyKey === undefined ? attendee : attendee?.tallies.find(({ key }) => key === tallyKey);
}

/** Leaves every other part as the same object, so that only one row redraws. */
function patched(lesson: Lesson, { studentId, tallyKey }: Place, patch: object): Lesson {
  if (studentId === undefined) return { ...lesson, ...patch };
  const patchAttendee = (attendee: Attendee) =>
    tallyKey === undefined
      ? { ...attendee, ...patch }
      : {
          ...attendee,
          tallies: attendee.tallies.map((each) => (each.key === tallyKey ? { ...each, ...patch } : each)),
        };
  return {
    ...lesson,
    attendees: lesson.attendees.map((each) => (each.studentId === studentId ? patchAttendee(each) : each)),
  };
}

/** A change that Undo takes back. */
export function afterTap(lesson: Lesson, place: Place, patch: object): Lesson {
  const before = Object.fromEntries(
    Object.entries(partAt(lesson, place) ?? {}).filter(([field]) => field in patch),
  );
  return {
    ...patched(lesson, place, patch),
    taps: [...lesson.taps.slice(1 - MOST_UNDOS), { place, before }],
  };
}

/** A change that Undo leaves alone. Earlier taps on the same fields are forgotten, or Undo would wipe it out. */
export function afterTyping(lesson: Lesson, place: Place, patch: object): Lesson {
  const next = patched(lesson, place, patch);
  const wouldWipe = ({ place: tapped, before }: Lesson['taps'][number]) =>
    isSamePlace(tapped, place)
      ? Object.keys(before).some((field) => field in patch)
      : tapped.studentId === place.studentId && place.tallyKey !== undefined && 'tallies' in before;
  const taps = lesson.taps.filter((tap) => partAt(next, tap.place) && !wouldWipe(tap));
  return { ...next, taps };
}

export function afterUndo(lesson: Lesson): Lesson {
  const last = lesson.taps.at(-1);
  if (!last) return lesson;
  const { studentId, tallyKey } = last.place;
  const undone = { ...patched(lesson, last.place, last.before), taps: lesson.taps.slice(0, -1) };
  // Brings the tally into view, so that nothing is undone unseen.
  return tallyKey === undefined ? undone : patched(undone, { studentId }, { shown: tallyKey });
}
