import { sum } from '../analysis/statistics';
import { earliest, isWithin, overlaps, type CalendarDate, type DateRange } from '../dates';
import { entriesWithin, totalMinutes } from '../entries';
import type { Accommodation, Goal, Service, StudentRecord } from '../schemas/record';
import { iepRange } from '../students';
import type { MissedReason } from '../vocabulary';
import { matchMakeUps, type MakeUps } from './make-ups';
import { scheduledMinutes, serviceRange } from './services';

export interface ServiceMinutes {
  /** Null is the "No service" row. */
  service: Service | null;
  /** Over the school days of the range, up to today. */
  scheduled: number;
  /** Given in the range, apart from make-ups. */
  delivered: number;
  missed: { reason: MissedReason; sessions: number; minutes: number }[];
  /** For sessions missed in the range, whenever they were made up. */
  madeUp: number;
  /** Scheduled, less delivered and made up. Never below zero. */
  notDelivered: number;
  /** Every minute given in the range: `delivered`, and the make-ups that were held in it. */
  total: number;
}

export interface MinutesSummary {
  services: ServiceMinutes[];
  /** Goals with minutes in the range. A null goal is the "No goal" row. */
  goals: { goal: Goal | null; minutes: number }[];
  /** In how many sessions each was given. */
  accommodations: { accommodation: Accommodation; given: number }[];
  /** The services' totals and the goals' minutes each add up to this. */
  total: number;
}

export function serviceMinutes(
  record: StudentRecord,
  service: Service | null,
  range: DateRange,
  today: CalendarDate,
  makeUps: MakeUps = matchMakeUps(record.entries),
): ServiceMinutes {
  const serviceId = service?.id ?? null;
  const entries = entriesWithin(record.entries, range).filter((entry) => entry.serviceId === serviceId);
  const missedSessions = makeUps.missed.filter(
    ({ entry }) => entry.serviceId === serviceId && isWithin(entry.sessionDate, range),
  );
  const reasons = new Set(missedSessions.flatMap(({ entry }) => entry.missedReason ?? []));
  const total = totalMinutes(entries);
  const delivered = total - sum(entries.map(({ id }) => makeUps.credits.get(id) ?? 0));
  const madeUp = sum(missedSessions.map((session) => session.madeUp));
  const scheduled = service
    ? scheduledMinutes(record, service, { ...range, to: earliest(range.to, today) })
    : 0;
  return {
    service,
    scheduled,
    delivered,
    missed: [...reasons].map((reason) => {
      const sessions = missedSessions.filter(({ entry }) => entry.missedReason === reason);
      return {
        reason,
        sessions: sessions.length,
        minutes: sum(sessions.map(({ entry }) => entry.missedMinutes)),
      };
    }),
    madeUp,
    notDelivered: Math.max(0, scheduled - delivered - madeUp),
    total,
  };
}

/** The figures behind the Minutes view, the service log and a report's minutes. */
export function minutesSummary(record: StudentRecord, range: DateRange, today: CalendarDate): MinutesSummary {
  const entries = entriesWithin(record.entries, range);
  const makeUps = matchMakeUps(record.entries);
  const usedServices = new Set(entries.map(({ serviceId }) => serviceId));
  const services = record.services.filter(
    (service) => usedServices.has(service.id) || overlaps(serviceRange(record, service), range),
  );
  const unassigned = serviceMinutes(record, null, range, today, makeUps);
  const iepIds = record.ieps.filter((iep) => overlaps(iepRange(iep), range)).map(({ id }) => id);
  const timesGiven = ({ id }: Accommodation) =>
    new Set(entries.filter((entry) => entry.accommodationIds.includes(id)).map((entry) => entry.sessionId))
      .size;
  return {
    services: [
      ...services.map((service) => serviceMinutes(record, service, range, today, makeUps)),
      ...(unassigned.total > 0 || unassigned.missed.length > 0 ? [unassigned] : []),
    ],
    goals: [...record.goals, null]
      .map((goal) => ({
        goal,
        minutes: totalMinutes(entries.filter(({ goalId }) => goalId === (goal?.id ?? null))),
      }))
      .filter(({ minutes }) => minutes > 0),
    accommodations: record.accommodations
      .map((accommodation) => ({ accommodation, given: timesGiven(accommodation) }))
      .filter(
        ({ accommodation, given }) =>
          given > 0 || (!accommodation.retired && iepIds.includes(accommodation.iepId)),
      ),
    total: totalMinutes(entries),
  };
}
