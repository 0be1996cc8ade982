import { randomUUID } from 'node:crypto';
import { supportsToCarry, type Iep, type Plan } from '@iep/domain';
import type { Queries } from '../db/database';

/** Copies the services that ran to the previous IEP's end, at their last amounts, and its unretired accommodations. */
export async function carryServices(
  queries: Queries,
  plan: Plan,
  previous: Iep,
  next: Pick<Iep, 'id' | 'startDate'>,
) {
  const afresh = () => ({ id: randomUUID(), studentId: plan.student.id, iepId: next.id, version: 1 });

  const carried = supportsToCarry(plan, previous);

  const services = carried.services.map((service) => ({
    ...service,
    ...afresh(),
    terms: service.terms.slice(-1).map((term) => ({ ...term, from: next.startDate })),
    endDate: null,
  }));
  if (services.length > 0) await queries.insertInto('app.services').values(services).execute();

  const accommodations = carried.accommodations.map((accommodation) => ({ ...accommodation, ...afresh() }));
  if (accommodations.length > 0)
    await queries.insertInto('app.accommodations').values(accommodations).execute();
}
