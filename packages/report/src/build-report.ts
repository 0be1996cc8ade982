import {
  breakEvidence,
  creditedScore,
  entriesWithin,
  goalProgress,
  goalTitle,
  isScored,
  matchMakeUps,
  minutesSummary,
  NO_SCORE,
  needsSetup,
  rateScore,
  scoreIn,
  stepResults,
  sum,
  totalMinutes,
  type Entry,
  type Goal,
  type GoalProgress,
  type Progress,
  type ReportOptions,
  type Score,
  type StudentRecord,
} from '@iep/domain';
import { chartOf } from './chart/chart-data';
import { letterheadOf, type ReportContext } from './letterhead';
import { makeUpDates, type MakeUpDates } from './make-ups';
import type { Judgment, ReportEntry, ReportGoal, ReportModel } from './model';
import { wordsIn, type Words } from './words';

type Options = Omit<ReportOptions, 'goalIds'>;
type JudgedGoal = { progress: GoalProgress; judgment: Judgment | null };

function recorderOf({ members }: StudentRecord, entry: Entry, words: Words): string {
  const member = members.find(({ userId }) => userId === entry.authorId);
  const name = entry.authorLabel ?? member?.displayName ?? words.roles[entry.authorRole];
  return entry.linkId === null ? name : words.byLink(name);
}

function reportEntry(
  record: StudentRecord,
  entry: Entry,
  { includeEntryNotes, language }: Options,
  makeUps: MakeUpDates,
): ReportEntry {
  return {
    date: entry.sessionDate,
    score: isScored(entry) ? scoreIn(entry) : NO_SCORE,
    voided: entry.voidReason !== null,
    service: record.services.find(({ id }) => id === entry.serviceId)?.name ?? null,
    missedReason: entry.missedReason,
    missedMinutes: entry.missedMinutes,
    madeUp: makeUps.madeUp(entry),
    makesUp: makeUps.makesUp([entry]),
    sdiMinutes: entry.sdiMinutes,
    recordedBy: recorderOf(record, entry, wordsIn(language)),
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

function reportGoal(
  record: StudentRecord,
  { progress, judgment }: JudgedGoal,
  options: Options,
  makeUps: MakeUpDates,
): ReportGoal {
  const { goal } = progress;
  const reportProgress = (progress: Progress, { text, status }: Pick<Goal, 'text' | 'status'>) => {
    const { latest, ...summary } = progress.summary;
    const credited = (latest && creditedScore(latest, progress.aim)?.value) ?? null;
    return {
      ...chartOf(progress, options.language),
      ...summary,
      text,
      status,
      latest: latest && {
        date: latest.sessionDate,
        value: latest.value,
        credited: credited === latest.value ? null : credited,
      },
      pooledRate: pooledRate(progress),
      intervals: goal.intervals,
      steps: stepResults(progress.entries, goal.steps),
      mastery: progress.mastery,
      entries: progress.entries.map((entry) => reportEntry(record, entry, options, makeUps)),
    };
  };

  return {
    ...reportProgress(progress, goal),
    id: goal.id,
    iepId: goal.iepId,
    title: goalTitle(goal),
    area: goal.area,
    needsSetup: needsSetup(goal),
    objectives: progress.objectives.map((part) => reportProgress(part, part.objective)),
    totalMinutes: progress.totalMinutes,
    judgment,
    breaks: options.includeBreakEvidence ? breakEvidence(record, goal, options) : null,
  };
}

export function assembleReport(
  record: StudentRecord,
  goals: JudgedGoal[],
  options: Options,
  context: ReportContext,
): ReportModel {
  const goalIds = goals.map(({ progress }) => progress.goal.id);
  const entries = entriesWithin(record.entries, options);
  const makeUps = makeUpDates(matchMakeUps(record.entries));
  const withoutGoal = entries.filter(({ goalId }) => goalId === null);
  const leftOut = entries.filter(({ goalId }) => goalId !== null && !goalIds.includes(goalId));
  return {
    ...letterheadOf(
      record,
      options,
      context,
      goals.map(({ progress }) => progress.goal.iepId),
    ),
    notes: options.notes,
    goals: goals.map((goal) => reportGoal(record, goal, options, makeUps)),
    entriesWithoutGoal: withoutGoal.map((entry) => reportEntry(record, entry, options, makeUps)),
    minutes: {
      onGoalsLeftOut: totalMinutes(leftOut),
      withoutGoal: totalMinutes(withoutGoal),
      total: totalMinutes(entries),
    },
    services: minutesSummary(record, options, context.preparedOn).services.map(({ service, ...minutes }) => ({
      ...minutes,
      name: service?.name ?? null,
      iepId: service?.iepId ?? null,
    })),
  };
}

/** The figures alone, with no status or narrative. */
export function buildReport(
  record: StudentRecord,
  options: ReportOptions,
  context: ReportContext,
): ReportModel {
  const goals = record.goals
    .filter(({ id }) => options.goalIds.includes(id))
    .map((goal) => ({ progress: goalProgress(record, goal, options), judgment: null }));
  return assembleReport(record, goals, options, context);
}
