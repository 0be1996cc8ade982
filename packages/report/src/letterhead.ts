import {
  iepRange,
  overlaps,
  studentName,
  type CalendarDate,
  type DateRange,
  type Grade,
  type Language,
  type Plan,
  type ReportOptions,
} from '@iep/domain';

/** On the device's wall clock, with the time as `HH:MM`. */
export type DataTime = { date: CalendarDate; time: string } | 'unknown';

export interface ReportContext {
  preparedOn: CalendarDate;
  preparedBy: string | null;
  /** The time of the data. It marks a report made offline as a draft. */
  draftAsOf?: DataTime;
}

/** Whom and which dates a progress report or a service log is about. */
export interface Letterhead {
  language: Language;
  studentName: string;
  fullName: string | null;
  grade: Grade | null;
  school: string | null;
  districtId: string | null;
  range: DateRange;
  ieps: (DateRange & { id: string; assumed: boolean })[];
  preparedOn: CalendarDate;
  preparedBy: string | null;
  draftAsOf: DataTime | null;
}

/** Lists the IEPs that the range touches, and those in `iepIds`. */
export function letterheadOf(
  { student, ieps }: Plan,
  { from, to, fullName, language }: Pick<ReportOptions, 'from' | 'to' | 'fullName' | 'language'>,
  context: ReportContext,
  iepIds: string[],
): Letterhead {
  return {
    language,
    studentName: studentName(student),
    fullName,
    grade: student.grade,
    school: student.school,
    districtId: student.externalId,
    range: { from, to },
    ieps: ieps
      .filter((iep) => overlaps(iepRange(iep), { from, to }) || iepIds.includes(iep.id))
      .map((iep) => ({ id: iep.id, ...iepRange(iep), assumed: iep.datesAssumed })),
    preparedOn: context.preparedOn,
    preparedBy: context.preparedBy,
    draftAsOf: context.draftAsOf ?? null,
  };
}
