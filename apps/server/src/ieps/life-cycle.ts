import { activeIep, goalsOf, type IepStatusInput, type NextIepInput } from '@iep/domain';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { lockIep, writeOnce } from '../students/plan-edits';
import { carryGoals } from './carry-goals';
import { carryServices } from './carry-services';

export interface IepKey {
  studentId: string;
  iepId: string;
}

const setArchivedAt = (queries: Queries, id: string, archivedAt: Date | null) =>
  queries.updateTable('app.ieps').set({ archivedAt }).where('id', '=', id).execute();

export async function setIepStatus(
  queries: Queries,
  { studentId, iepId }: IepKey,
  { status }: IepStatusInput,
) {
  const { plan, iep } = await lockIep(queries, studentId, iepId);
  if (iep.status === status) return;
  if (status === 'active' && activeIep(plan)) throw refusal('other_iep_active');
  await setArchivedAt(queries, iepId, status === 'archived' ? new Date() : null);
}

export async function startNextIep(queries: Queries, key: IepKey, input: NextIepInput) {
  const { studentId, iepId: id } = key;
  const { previousIepId, startDate, endDate, carriedGoals } = input;
  const { plan, iep: previous } = await lockIep(queries, studentId, previousIepId);
  const storedVersion = plan.ieps.some((iep) => iep.id === id) ? 1 : undefined;

  await writeOnce(
    queries,
    { studentId, rowId: id, input: { ...input, version: 1 }, storedVersion },
    async () => {
      if (previous.status === 'active') await setArchivedAt(queries, previous.id, new Date());
      else if (activeIep(plan)) throw refusal('other_iep_active');
      await queries.insertInto('app.ieps').values({ id, studentId, startDate, endDate }).execute();
      await carryGoals(queries, key, goalsOf(plan, previous.id), carriedGoals);
      if (input.carryServices) await carryServices(queries, plan, previous, { id, startDate });
    },
  );
}
