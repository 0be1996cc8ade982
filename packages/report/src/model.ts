import {
  authorName,
  entriesWithin,
  goalProgress,
  goalTitle,
  iepRange,
  isScored,
  NO_SCORE,
  needsSetup,
  studentName,
  totalMinutes,
  type Area,
  type CalendarDate,
  type DateRange,
  type Entry,
  type Goal,
  type GoalStatus,
  type Grade,
  type Mastery,
  type MissedReason,
  type Progress,
  type ReportOptions,
  type Score,
  type StudentRecord,
  type Summary,
} from '@iep/domain';
import { chartOf, type Chart } from './chart/chart-data';

export interface ReportEntry {
  date: CalendarDate;
  /** A voided score is left out, so that nobody reads it as a result. */
  score: Score;
  voided: boolean;
  missedReason: MissedReason | null;
  sdiMinutes: number;
  recordedBy: string;
  /** These two are null unless entry notes were chosen. */
  note: string | null;
  voidReason: string | null;
}

/** What is reported alike for a goal and for an objective. */
export interface ReportProgress extends Chart, Omit<Summary, 'latest'> {
  text: string;
  status: GoalStatus;
  latest: { date: CalendarDate; value: number } | null;
  mastery: Mastery;
  entries: ReportEntry[];
}

export interface ReportGoal extends ReportProgress {
  id: string;
  iepId: string;
  title: string;
  area: Area | null;
  needsSetup: boolean;
  objectives: ReportProgress[];
  /** On the goal and its objectives together. */
  totalMinutes: number;
}

/** Everything that a report prints, as plain JSON. It holds nothing that the report leaves out. */
export interface ReportModel {
  studentName: string;
  fullName: string | null;
  grade: Grade | null;
  school: string | null;
  districtId: string | null;
  range: DateRange;
  ieps: (DateRange & { id: string; assumed: boolean })[];
  preparedOn: CalendarDate;
  preparedBy: string | null;
  draftAsOf: string | null;
  notes: string | null;
  goals: ReportGoal[];
  entriesWithoutGoal: ReportEntry[];
  /** With the goals' own minutes, the first two add up to the total. */
  minutes: { onGoalsLeftOut: number; withoutGoal: number; total: number };
}

export interface ReportContext {
  preparedOn: CalendarDate;
  preparedBy: string | null;
  /** The time of the data, already formatted. It marks a report made offline as a draft. */
  draftAsOf?: string;
}

function reportEntry(record: StudentRecord, entry: Entry, { includeEntryNotes }: ReportOptions): ReportEntry {
  const { value, correct, attempts } = isScored(entry) ? entry : NO_SCORE;
  return {
    date: entry.sessionDate,
    score: { value, correct, attempts },
    voided: entry.voidReason !== null,
    missedReason: entry.missedReason,
    sdiMinutes: entry.sdiMinutes,
    recordedBy: authorName(record, entry),
    note: includeEntryNotes ? entry.note : null,
    voidReason: includeEntryNotes ? entry.voidReason : null,
  };
}

function reportGoal(record: StudentRecord, goal: Goal, options: ReportOptions): ReportGoal {
  const reportProgress = (progress: Progress, { text, status }: Pick<Goal, 'text' | 'status'>) => {
    const { latest, ...summary } = progress.summary;
    return {
      ...chartOf(progress),
      ...summary,
      text,
      status,
      latest: latest && { date: latest.sessionDate, value: latest.value },
      mastery: progress.mastery,
      entries: progress.entries.map((entry) => reportEntry(record, entry, options)),
    };
  };
  const progress = goalProgress(record, goal, options);
  return {
    ...reportProgress(progress, goal),
    id: goal.id,
    iepId: goal.iepId,
    title: goalTitle(goal),
    area: goal.area,
    needsSetup: needsSetup(goal),
    objectives: progress.objectives.map((part) => reportProgress(part, part.objective)),
    totalMinutes: progress.totalMinutes,
  };
}

export function buildReport(
  record: StudentRecord,
  options: ReportOptions,
  context: ReportContext,
): ReportModel {
  const { from, to, goalIds } = options;
  const goals = record.goals.filter(({ id }) => goalIds.includes(id));
  const entries = entriesWithin(record.entries, options);
  const withoutGoal = entries.filter(({ goalId }) => goalId === null);
  const leftOut = entries.filter(({ goalId }) => goalId !== null && !goalIds.includes(goalId));
  return {
    studentName: studentName(record.student),
    fullName: options.fullName,
    grade: record.student.grade,
    school: record.student.school,
    districtId: record.student.externalId,
    range: { from, to },
    ieps: record.ieps
      .filter((iep) => (iep.startDate <= to && iep.endDate >= from) || goals.some((g) => g.iepId === iep.id))
      .map((iep) => ({ id: iep.id, ...iepRange(iep), assumed: iep.datesAssumed })),
    preparedOn: context.preparedOn,
    preparedBy: context.preparedBy,
    draftAsOf: context.draftAsOf ?? null,
    notes: options.notes,
    goals: goals.map((goal) => reportGoal(record, goal, options)),
    entriesWithoutGoal: withoutGoal.map((entry) => reportEntry(record, entry, options)),
    minutes: {
      onGoalsLeftOut: totalMinutes(leftOut),
      withoutGoal: totalMinutes(withoutGoal),
      total: totalMinutes(entries),
    },
  };
}
