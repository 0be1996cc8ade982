import { countOf, supportsToCarry, type Iep, type Plan } from '@iep/domain';

/** Names what the next IEP would take over. Empty when there is nothing. */
export function describeCarried(plan: Plan, iep: Iep): string {
  const { services, accommodations } = supportsToCarry(plan, iep);
  return [
    ...services.map(({ name }) => name),
    ...(accommodations.length > 0 ? [countOf(accommodations.length, 'accommodation')] : []),
  ].join(', ');
}
