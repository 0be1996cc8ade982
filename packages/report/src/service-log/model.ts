import {
  addDays,
  countSchoolDays,
  earliest,
  entriesWithin,
  goalTitle,
  matchMakeUps,
  minutesSummary,
  monthOf,
  serviceMinutes,
  serviceRange,
  sessionsOf,
  splitRange,
  type CalendarDate,
  type DateRange,
  type MakeUps,
  type ReportOptions,
  type SchoolBreak,
  type Service,
  type ServiceMinutes,
  type ServiceTerm,
  type StudentRecord,
} from '@iep/domain';
import { letterheadOf, type Letterhead, type ReportContext } from '../letterhead';
import { loggedSessions, type LoggedSession } from './sessions';

export interface LoggedMinutes extends Omit<ServiceMinutes, 'service'> {
  /** The days that the scheduled minutes were spread over. */
  schoolDays: number;
}

export interface LoggedService extends LoggedMinutes {
  /** These three are null in the "No service" row. */
  id: string | null;
  iepId: string | null;
  name: string | null;
  /** The amounts in force at some point in the range. */
  terms: (ServiceTerm & DateRange)[];
  /** Only those with something to show. */
  months: (LoggedMinutes & DateRange)[];
}

/** Everything that a service log prints, as plain JSON. */
export interface ServiceLogModel extends Letterhead {
  services: LoggedService[];
  /** A null title is the "No goal" row. */
  goals: { title: string | null; iepId: string | null; minutes: number }[];
  total: number;
  /** One date for each session in which it was given. */
  accommodations: { text: string; iepId: string; given: number; dates: CalendarDate[] }[];
  sessions: LoggedSession[];
  breaks: SchoolBreak[];
}

/** Runs backward when the two share no day. */
const shared = (a: DateRange, b: DateRange): DateRange => ({
  from: a.from > b.from ? a.from : b.from,
  to: earliest(a.to, b.to),
});
const hasDays = ({ from, to }: DateRange) => from <= to;

function termsOf(record: StudentRecord, service: Service): LoggedService['terms'] {
  const runs = serviceRange(record, service);
  return service.terms.map((term, index) => {
    const next = service.terms[index + 1];
    return { ...term, ...shared(runs, { from: term.from, to: next ? addDays(next.from, -1) : runs.to }) };
  });
}

function loggedService(
  record: StudentRecord,
  whole: ServiceMinutes,
  range: DateRange,
  today: CalendarDate,
  makeUps: MakeUps,
): LoggedService {
  const withSchoolDays = (
    { service, ...minutes }: ServiceMinutes,
    { from, to }: DateRange,
  ): LoggedMinutes => {
    const days = service && shared(serviceRange(record, service), { from, to: earliest(to, today) });
    return { ...minutes, schoolDays: days && hasDays(days) ? countSchoolDays(days, record.breaks) : 0 };
  };
  const { service } = whole;
  return {
    ...withSchoolDays(whole, range),
    id: service?.id ?? null,
    iepId: service?.iepId ?? null,
    name: service?.name ?? null,
    terms: service ? termsOf(record, service).filter((term) => hasDays(shared(term, range))) : [],
    months: splitRange(range, monthOf)
      .map((month) => ({
        ...month,
        ...withSchoolDays(serviceMinutes(record, service, month, today, makeUps), month),
      }))
      .filter(({ schoolDays, total, missed }) => schoolDays + total + missed.length > 0),
  };
}

export function buildServiceLog(
  record: StudentRecord,
  options: Pick<ReportOptions, 'from' | 'to' | 'fullName' | 'includeEntryNotes'>,
  context: ReportContext,
): ServiceLogModel {
  const range = { from: options.from, to: options.to };
  const today = context.preparedOn;
  const { services, goals, total, accommodations } = minutesSummary(record, range, today);
  const makeUps = matchMakeUps(record.entries);
  const entries = entriesWithin(record.entries, range);
  return {
    ...letterheadOf(
      record,
      { ...options, language: 'en' },
      context,
      entries.map(({ iepId }) => iepId),
    ),
    services: services.map((minutes) => loggedService(record, minutes, range, today, makeUps)),
    goals: goals.map(({ goal, minutes }) => ({
      title: goal && goalTitle(goal),
      iepId: goal?.iepId ?? null,
      minutes,
    })),
    total,
    accommodations: accommodations.map(({ accommodation: { id, text, iepId }, given }) => ({
      text,
      iepId,
      given,
      dates: sessionsOf(entries.filter(({ accommodationIds }) => accommodationIds.includes(id))).map(
        ([{ sessionDate }]) => sessionDate,
      ),
    })),
    sessions: loggedSessions(record, range, makeUps, options.includeEntryNotes),
    breaks: record.breaks.filter((days) => hasDays(shared(days, range))),
  };
}
