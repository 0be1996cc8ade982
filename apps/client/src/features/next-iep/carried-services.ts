import { countOf, servicesOf, type Iep, type Plan } from '@iep/domain';

/** Names what the next IEP would take over. Empty when there is nothing. */
export function describeCarried(plan: Plan, iep: Iep): string {
  const services = servicesOf(plan, iep.id).filter(
    ({ endDate }) => endDate === null || endDate >= iep.endDate,
  );
  const accommodations = plan.accommodations.filter(({ iepId, retired }) => iepId === iep.id && !retired);
  return [
    ...services.map(({ name }) => name),
    ...(accommodations.length > 0 ? [countOf(accommodations.length, 'accommodation')] : []),
  ].join(', ');
}
