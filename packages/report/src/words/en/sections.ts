import { BREAK_CAVEATS, BREAK_OUTCOME_LABELS, countOf, formatNumber, type ReportStatus } from '@iep/domain';

/** Each follows its status's name. */
export const statusKey: Record<ReportStatus, string> = {
  mastered: 'means that the target has been met.',
  sufficient: 'means that at this pace the target is likely to be met on time.',
  insufficient: 'means that progress so far is not enough to count on meeting the target on time.',
  no_progress: 'means that scores show no steady improvement since the start.',
  not_introduced: 'means that work on the goal has not begun.',
  not_enough_data: 'means that the scores cannot yet show whether the target will be met.',
};

export const services = {
  heading: 'Service minutes',
  service: 'Service',
  noService: 'No service',
  scheduled: 'Scheduled',
  delivered: 'Delivered',
  madeUp: 'Made up',
  notDelivered: 'Not delivered',
  missed: (reason: string, sessions: number, minutes: number) =>
    `${reason}: ${countOf(sessions, 'session')}${minutes > 0 ? `, ${countOf(minutes, 'minute')}` : ''}`,
  unassigned: (minutes: number) =>
    `“Not delivered” may be too high: no service was named for ${countOf(minutes, 'minute')} given in these dates.`,
  scheduledThrough: (date: string) => `Scheduled minutes are counted through ${date}.`,
  total: (minutes: number) => `Total SDI minutes: ${formatNumber(minutes)}.`,
  withoutGoal: (minutes: number) => `This includes ${formatNumber(minutes)} in sessions with no goal.`,
  onGoalsLeftOut: (minutes: number) => `It counts ${formatNumber(minutes)} on goals not in this report.`,
  key: '**Scheduled** minutes are what the IEP calls for. **Made up** minutes were given later, for a missed session. **Not delivered** is what remains after those delivered and made up.',
};

export const breaks = {
  heading: 'Evidence for extended school year',
  about:
    'The team looks at whether skills slip over a school break, and how long they take to come back. Before and After are each the middle score of up to three days, or the share of Yes answers.',
  none: 'No goal has scores from before a break of a week or more that has ended.',
  break: 'Break',
  before: 'Before',
  after: 'After',
  result: 'Result',
  outcomes: BREAK_OUTCOME_LABELS,
  recovered: (date: string, days: number) =>
    `Back at the earlier level on ${date}, after ${countOf(days, 'school day')}.`,
  notRecovered: (days: number) => `Not back at the earlier level after ${countOf(days, 'school day')}.`,
  caveats: BREAK_CAVEATS,
  during: (days: number) => `Scores from ${countOf(days, 'day')} in the break count toward neither level.`,
};
