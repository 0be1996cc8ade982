import {
  daysBetween,
  isWithin,
  type CalendarDate,
  type DateRange,
  type Plan,
  type ReportingPeriod,
} from '@iep/domain';
import { standingReports } from '@/parts/issuing';

/** How long after a period's end its reports are usually still being written. */
const WRITING_DAYS = 28;

/** Newest first. */
export const begunPeriods = ({ reporting }: Plan, today: CalendarDate): ReportingPeriod[] =>
  reporting.periods.filter(({ from }) => from <= today).reverse();

export const isIssued = (plan: Plan, period: DateRange): boolean => standingReports(plan, period).length > 0;

/** The period whose report comes next: one that has just ended and is not issued yet, or else the current one. */
export function periodInHand(plan: Plan, today: CalendarDate): ReportingPeriod | undefined {
  const periods = begunPeriods(plan, today);
  const isDue = (period: DateRange) =>
    period.to < today && daysBetween(period.to, today) <= WRITING_DAYS && !isIssued(plan, period);
  return periods.find(isDue) ?? periods.find((period) => isWithin(today, period));
}
