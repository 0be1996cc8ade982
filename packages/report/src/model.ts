import type {
  Area,
  BreakEvidence,
  CalendarDate,
  Goal,
  GoalStatus,
  Mastery,
  MissedReason,
  ReportStatus,
  Score,
  ServiceMinutes,
  StepResult,
  Summary,
} from '@iep/domain';
import type { Chart } from './chart/chart-data';
import type { Letterhead } from './letterhead';
import type { DatedMinutes } from './make-ups';

export interface ReportEntry {
  date: CalendarDate;
  /** A voided score is left out, so that nobody reads it as a result. */
  score: Score;
  voided: boolean;
  service: string | null;
  missedReason: MissedReason | null;
  missedMinutes: number;
  madeUp: DatedMinutes[];
  makesUp: DatedMinutes[];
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
  /** `credited` leaves out trials with more help than the goal allows. It is null where that changes nothing. */
  latest: { date: CalendarDate; value: number; credited: number | null } | null;
  /** For a rate: every count over every observed minute. */
  pooledRate: Score | null;
  intervals: Goal['intervals'];
  steps: StepResult[];
  mastery: Mastery;
  entries: ReportEntry[];
}

export interface ReportComment {
  date: CalendarDate;
  text: string;
  name: string | null;
  role: string;
}

/** What the team says of a goal, in a reviewed report. */
export interface Judgment {
  status: ReportStatus;
  label: string;
  narrative: string;
  comments: ReportComment[];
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
  judgment: Judgment | null;
  /** Null unless evidence for extended school year was chosen. */
  breaks: BreakEvidence[] | null;
}

/** Everything that a report prints, as plain JSON. It holds nothing that the report leaves out. */
export interface ReportModel extends Letterhead {
  notes: string | null;
  goals: ReportGoal[];
  entriesWithoutGoal: ReportEntry[];
  /** With the goals' own minutes, the first two add up to the total. */
  minutes: { onGoalsLeftOut: number; withoutGoal: number; total: number };
  /** A null name is the time given under no service. */
  services: (Omit<ServiceMinutes, 'service'> & { name: string | null; iepId: string | null })[];
}
