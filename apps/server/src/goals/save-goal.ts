import { directionOf, goalDatesProblem, type GoalInput } from '@iep/domain';
import type { Queries } from '../db/database';
import { invalid } from '../http/refusals';
import { lockIep, writeOnce } from '../students/plan-edits';

interface GoalKey {
  studentId: string;
  goalId: string;
}

async function saveObjectives(queries: Queries, key: GoalKey, objectives: GoalInput['objectives']) {
  const stored = await queries
    .selectFrom('app.objectives')
    .select(['id', 'removedAt'])
    .where((where) => where.and({ ...key }))
    .execute();
  const update = (id: string) => queries.updateTable('app.objectives').where('id', '=', id);

  for (const { id, removedAt } of stored) {
    const isLeftOut = !objectives.some((objective) => objective.id === id);
    if (isLeftOut && !removedAt) await update(id).set({ removedAt: new Date() }).execute();
  }
  for (const [position, { id, ...objective }] of objectives.entries()) {
    const fields = { ...objective, position, removedAt: null };
    if (stored.some((row) => row.id === id)) await update(id).set(fields).execute();
    else
      await queries
        .insertInto('app.objectives')
        .values({ id, ...key, ...fields })
        .execute();
  }
}

export async function saveGoal(queries: Queries, key: GoalKey, input: GoalInput): Promise<void> {
  const { studentId, goalId: id } = key;
  const { iepId, objectives, ...goal } = input;
  const { plan, iep } = await lockIep(queries, studentId, iepId);
  const stored = plan.goals.find((candidate) => candidate.id === id);

  await writeOnce(queries, { studentId, rowId: id, input, storedVersion: stored?.version }, async () => {
    if (stored && stored.iepId !== iepId)
      throw invalid({ field: 'iepId', message: 'A goal stays in its IEP.' });
    const fields = { ...goal, direction: directionOf(goal), updatedAt: new Date() };
    if (stored) await queries.updateTable('app.goals').set(fields).where('id', '=', id).execute();
    else
      await queries
        .insertInto('app.goals')
        .values({ id, studentId, iepId, ...fields })
        .execute();

    // After the write, so that an archived IEP or a lapse is the reason given.
    const problem = goalDatesProblem(input, iep);
    if (problem) throw invalid(problem);
    await saveObjectives(queries, key, objectives);
  });
}
