/** Every fixed word of a report and its charts. Values and dates arrive already formatted. */
import {
  AREA_LABELS,
  countOf,
  DIRECTION_LABELS,
  formatMastery,
  formatNumber,
  gradeLabel,
  MEASURES,
  MISSED_REASON_LABELS,
  type DateRange,
  type MasteryRule,
  type Scale,
} from '@iep/domain';

export const WORDS = {
  language: 'en-US',
  title: 'IEP progress report',
  fileName: ({ from, to }: DateRange, draft: boolean) =>
    `progress report ${from} to ${to}${draft ? ' draft' : ''}`,
  page: (page: number, pages: number) => `Page ${page} of ${pages}`,
  draft: 'Draft',
  draftNotice: (asOf: string) =>
    `Draft. Made offline from data as of ${asOf}. Entries recorded on other devices since then are missing.`,

  grade: gradeLabel,
  districtId: (id: string) => `District ID ${id}`,
  reportDates: 'Report dates',
  iepDates: 'IEP dates',
  assumed: (dates: string) => `${dates} (assumed)`,
  prepared: 'Prepared',
  preparedBy: (date: string, name: string) => `${date} by ${name}`,
  notes: 'Notes',

  overview: 'Overview',
  goal: 'Goal',
  goalsLeftOut: 'Goals not in this report',
  noGoal: 'No goal',
  totalMinutes: 'Total SDI minutes',
  inUnit: (unit: string) => `In ${unit}`,
  noData: 'No data',
  seeObjectives: 'See objectives',

  areas: AREA_LABELS,
  lowerIsBetter: DIRECTION_LABELS.decrease,
  ofIep: (dates: string) => `IEP ${dates}`,
  retired: { active: null, mastered: 'Retired as mastered', discontinued: 'Discontinued' },
  objective: (number: string) => `Objective ${number}`,
  due: (date: string) => `Due ${date}`,
  needsSetup: 'Needs setup',
  setupNotice: ({ measure }: Scale, target: number | null) => {
    const missing = measure ? 'target' : target === null ? 'measure or target' : 'measure';
    return `Needs setup: this goal has no ${missing} yet.`;
  },
  noDataInRange: 'No data in range.',
  onlyOnObjectives: 'In these dates, data was recorded on this goal’s objectives, below.',

  baseline: 'Baseline',
  target: 'Target',
  entries: 'Entries',
  mean: 'Mean',
  latest: 'Latest',
  sdiMinutes: 'SDI minutes',
  scoresIn: (unit: string) => `Scores are in ${unit}.`,
  notSet: 'Not set',
  noScore: 'No score',
  scored: (count: number) => `${formatNumber(count)} scored`,
  wereAnswer: (answer: string) => `were ${answer}`,
  pooled: (correct: number, attempts: number) =>
    `All trials together: ${formatNumber(correct)} correct of ${formatNumber(attempts)}.`,
  minutesOnObjectives: (minutes: number) => `The SDI minutes include ${formatNumber(minutes)} on objectives.`,
  masteryRule: (rule: MasteryRule) => `Counts as met once the target is reached in ${formatMastery(rule)}.`,
  notMet: 'Not met yet.',
  stillMeeting: (date: string) => `First met on ${date}, and still meeting it.`,
  noLongerMeeting: (date: string) => `First met on ${date}, but not still meeting it.`,

  date: 'Date',
  score: 'Score',
  session: 'Session',
  recordedBy: 'Recorded by',
  missedReasons: MISSED_REASON_LABELS,
  voided: 'Score voided',
  held: 'Held',
  note: (note: string) => `Note: ${note}`,
  voidReason: (reason: string) => `Voided because: ${reason}`,
  continued: (heading: string) => `${heading} (continued)`,
  withoutGoal: 'Sessions with no goal',

  keyHeading: 'How to read this report',
  key: {
    sdi: '**SDI minutes** are minutes of specially designed instruction.',
    levels: '**Baseline** is where the student started. **Target** is the level to reach.',
    mean: '**Mean** is the average score. An entry with no score is not a zero.',
    aimLine: '**Aim line** is the steady path from the baseline to the target on its due date.',
    earlier: '**Hollow points** are scores from before this report’s dates.',
    voided: '**Score voided** means that it was set aside. Its minutes still count.',
    unprintable: '**A code such as [U+0915]** stands for a typed character that this report cannot print.',
  },

  chart: {
    aimLine: 'Aim line',
    axis: ({ measure, unit }: Scale) => {
      if (!measure) return unit ?? 'Score';
      return MEASURES[measure].hasTrials ? 'Percent correct' : (unit ?? MEASURES[measure].label);
    },
    empty: 'No scores yet',
    point: (value: string, date: string) => `${value} on ${date}`,
    oneScore: (point: string) => `Chart of 1 score: ${point}.`,
    scores: (count: number, first: string, last: string) =>
      `Chart of ${countOf(count, 'score')}, from ${first} to ${last}.`,
    spread: (lowest: string, highest: string) => `Lowest ${lowest}, highest ${highest}.`,
    aim: (from: string, to: string) => `The aim line runs from the baseline, ${from}, to the target, ${to}.`,
  },
};
