import {
  countOf,
  formatMonth,
  formatNumber,
  formatTerm,
  type CalendarDate,
  type ServiceTerm,
} from '@iep/domain';
import { services } from './sections';

const minutes = (count: number) => countOf(count, 'minute');

export const SERVICE_LOG_WORDS = {
  title: 'IEP service log',
  fileKind: 'service log',
  empty: 'No services or minutes in these dates.',
  scheduledThrough: services.scheduledThrough,

  overview: 'Minutes by service',
  service: services.service,
  noService: services.noService,
  figures: {
    scheduled: services.scheduled,
    delivered: services.delivered,
    missed: 'Missed',
    madeUp: services.madeUp,
    notDelivered: services.notDelivered,
  },
  term: (term: ServiceTerm, dates: string) => `${formatTerm(term)}, ${dates}`,
  month: 'Month',
  monthOf: (date: CalendarDate) => `${formatMonth(date)} ${date.slice(0, 4)}`,
  schoolDays: 'School days',
  total: 'Total',
  whyMissed: 'Why missed',
  extraCounts:
    'Some months had more minutes than were scheduled. The total counts them, so its “Not delivered” is less than the sum of the months.',

  given: 'All minutes given',
  byService: 'By service',
  byGoal: 'By goal',
  minutes: 'Minutes',
  includesMakeUps: (delivered: number, inMakeUps: number) =>
    `${formatNumber(delivered)} delivered and ${formatNumber(inMakeUps)} in make-up sessions`,

  accommodations: 'Accommodations',
  accommodation: 'Accommodation',
  daysOfMonth: (month: string, days: number[]) => `${month}: ${days.join(', ')}`,

  sessions: 'Sessions',
  missed: (reason: string, length: number) =>
    `${reason}: ${length > 0 ? `${minutes(length)} missed` : 'length not recorded'}.`,
  wasMissed: 'Missed',

  keyHeading: 'How to check this log',
  key: {
    scheduled:
      '**Scheduled** is what the IEP calls for, spread over school days: Monday to Friday, apart from breaks. Each school day counts a fifth of a week’s minutes, so 60 a week is 12 a day, and 18 school days are 216.',
    monthly:
      'For minutes **a month**, each school day counts that month’s minutes divided by its weekdays. Parts of a minute are rounded.',
    breaks: (breaks: string) => `Breaks in these dates: ${breaks}.`,
    noBreaks: 'The school calendar lists no breaks in these dates.',
    delivered:
      '**Delivered** is the sum of the service’s minutes under Sessions, less those that make up a missed session.',
    missed:
      '**Missed** is the length of the sessions that were recorded as missed. It explains minutes that were not delivered, and is not subtracted.',
    madeUp:
      '**Made up** minutes count once, in the month of the missed session, even when they were given after this log’s dates.',
    notDelivered:
      '**Not delivered** is Scheduled minus Delivered minus Made up, and never less than 0. It includes time for which nothing was recorded.',
    given:
      '**All minutes given** is the sum of the minutes under Sessions. In a group, each student receives the full minutes. A score taken with no minutes is not listed.',
    accommodations: '**Accommodations** count only the sessions in which they were recorded.',
  },
};
