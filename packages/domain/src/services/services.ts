import { addDays, earliest, isWithin, utcDateOf, type CalendarDate, type DateRange } from '../dates';
import type { Iep, Plan, Service, ServiceTerm } from '../schemas/record';
import { countSchoolDays, monthOf, splitRange } from './school-days';

export const servicesOf = ({ services }: Plan, iepId: string): Service[] =>
  services.filter((service) => service.iepId === iepId);

/** When a service runs. It gives way to the IEPs beside its own, so that two never schedule the same day. */
export function serviceRange({ ieps }: Plan, service: Service): DateRange {
  const place = ieps.findIndex(({ id }) => id === service.iepId);
  const [iep, next] = [ieps[place], ieps[place + 1]];
  if (!iep) throw new Error('A service belongs to an IEP that is missing from its record.');
  const ends = iep.archivedAt
    ? [utcDateOf(new Date(iep.archivedAt)), next && addDays(next.startDate, -1)]
    : [];
  const first = service.terms[0]?.from ?? iep.startDate;
  return {
    from: place > 0 && first < iep.startDate ? iep.startDate : first,
    to: earliest(service.endDate ?? iep.endDate, ...ends),
  };
}

/** What the next IEP can take over: the services that run to this one's end, and its accommodations in use. */
export const supportsToCarry = (plan: Plan, iep: Iep) => ({
  services: servicesOf(plan, iep.id).filter(({ endDate }) => endDate === null || endDate >= iep.endDate),
  accommodations: plan.accommodations.filter(({ iepId, retired }) => iepId === iep.id && !retired),
});

/** Past its end date an IEP stays in force until the next, so the services of its last day go on being given. */
export function servicesOn(plan: Plan, iepId: string, date: CalendarDate): Service[] {
  const lastDay = earliest(
    date,
    plan.ieps.find(({ id, status }) => id === iepId && status === 'active')?.endDate,
  );
  return servicesOf(plan, iepId).filter((service) =>
    [date, lastDay].some((day) => isWithin(day, serviceRange(plan, service))),
  );
}

/** The amount in force on a date, or the first one before the service starts. */
export const termOn = ({ terms }: Service, date: CalendarDate): ServiceTerm | undefined =>
  terms.filter(({ from }) => from <= date).at(-1) ?? terms[0];

/** The terms after a change that takes effect on `term.from`. What came before that date stays. */
export const withTerm = (terms: ServiceTerm[], term: ServiceTerm): ServiceTerm[] => [
  ...terms.filter(({ from }) => from < term.from),
  term,
];

const TIMES = ['', 'once', 'twice'];

/** "30 minutes twice a week" */
export const formatTerm = ({ minutes, times, per }: ServiceTerm): string =>
  `${minutes} ${minutes === 1 ? 'minute' : 'minutes'} ${TIMES[times] ?? `${times} times`} a ${per}`;

/** A school day's share is a day's minutes, a fifth of a week's, or one weekday's part of its month's. */
function exactMinutes({ minutes, times, per }: ServiceTerm, range: DateRange, breaks: DateRange[]): number {
  if (per !== 'month') return (minutes * times * countSchoolDays(range, breaks)) / (per === 'week' ? 5 : 1);
  return splitRange(range, monthOf).reduce(
    (total, part) =>
      total + (minutes * times * countSchoolDays(part, breaks)) / countSchoolDays(monthOf(part.from), []),
    0,
  );
}

/** Rounds the running total, not each period, so that weeks and months add up to any range that they cover. */
export function scheduledMinutes(plan: Plan, service: Service, range: DateRange): number {
  const { from: start, to: end } = serviceRange(plan, service);
  const through = (date: CalendarDate) =>
    Math.round(
      service.terms.reduce((total, term, index) => {
        const next = service.terms[index + 1];
        const from = term.from < start ? start : term.from;
        const to = earliest(date, end, next && addDays(next.from, -1));
        return from > to ? total : total + exactMinutes(term, { from, to }, plan.breaks);
      }, 0),
    );
  return range.from > range.to ? 0 : through(range.to) - through(addDays(range.from, -1));
}
