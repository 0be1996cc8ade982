import {
  authorName,
  entriesWithin,
  goalProgress,
  goalTitle,
  isScored,
  NO_SCORE,
  needsSetup,
  rateScore,
  scoreIn,
  stepResults,
  sum,
  totalMinutes,
  type Area,
  type CalendarDate,
  type Entry,
  type Goal,
  type GoalStatus,
  type Mastery,
  type MissedReason,
  type Progress,
  type ReportOptions,
  type Score,
  type StepResult,
  type StudentRecord,
  type Summary,
} from '@iep/domain';
import { chartOf, type Chart } from './chart/chart-data';
import { letterheadOf, type Letterhead, type ReportContext } from './letterhead';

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
  /** For a rate: every count over every observed minute. */
  pooledRate: Score | null;
  intervals: Goal['intervals'];
  steps: StepResult[];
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
export interface ReportModel extends Letterhead {
  notes: string | null;
  goals: ReportGoal[];
  entriesWithoutGoal: ReportEntry[];
  /** With the goals' own minutes, the first two add up to the total. */
  minutes: { onGoalsLeftOut: number; withoutGoal: number; total: number };
}

function reportEntry(record: StudentRecord, entry: Entry, { includeEntryNotes }: ReportOptions): ReportEntry {
  return {
    date: entry.sessionDate,
    score: isScored(entry) ? scoreIn(entry) : NO_SCORE,
    voided: entry.voidReason !== null,
    missedReason: entry.missedReason,
    sdiMinutes: entry.sdiMinutes,
    recordedBy: authorName(record, entry),
    note: includeEntryNotes ? entry.note : null,
    voidReason: includeEntryNotes ? entry.voidReason : null,
  };
}

function pooledRate({ aim, entries }: Progress): Score | null {
  const scores = entries.filter(isScored);
  if (!aim.measure || scores.length === 0 || scores.some(({ observedMinutes }) => !observedMinutes))
    return null;
  const total = (field: 'count' | 'observedMinutes') => sum(scores.map((score) => score[field] ?? 0));
  return rateScore(aim.measure, total('count'), total('observedMinutes'));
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
      pooledRate: pooledRate(progress),
      intervals: goal.intervals,
      steps: stepResults(progress.entries, goal.steps),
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
  const { goalIds } = options;
  const goals = record.goals.filter(({ id }) => goalIds.includes(id));
  const entries = entriesWithin(record.entries, options);
  const withoutGoal = entries.filter(({ goalId }) => goalId === null);
  const leftOut = entries.filter(({ goalId }) => goalId !== null && !goalIds.includes(goalId));
  return {
    ...letterheadOf(
      record,
      options,
      context,
      goals.map(({ iepId }) => iepId),
    ),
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
