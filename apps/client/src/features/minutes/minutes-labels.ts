import {
  formatDate,
  formatNumber,
  serviceRange,
  type CalendarDate,
  type Plan,
  type Service,
} from '@iep/domain';

export const formatMinutes = (minutes: number): string => `${formatNumber(minutes)} min`;

/** Null for a service that is running and has no end of its own. */
export function describeDates(plan: Plan, service: Service, today: CalendarDate): string | null {
  const { from, to } = serviceRange(plan, service);
  if (to < today) return `Ended ${formatDate(to)}`;
  if (from > today) return `Starts ${formatDate(from)}`;
  return service.endDate && `Ends ${formatDate(to)}`;
}
