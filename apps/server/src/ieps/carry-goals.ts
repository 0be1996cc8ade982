import { randomUUID } from 'node:crypto';
import { levelProblem, type Goal, type NextIepInput } from '@iep/domain';
import type { Queries } from '../db/database';
import { invalid, refusal } from '../http/refusals';
import type { IepKey } from './life-cycle';

/** The direction is copied too: a new baseline that is past the target must not turn the goal around. */
async function copyGoal(queries: Queries, key: IepKey, original: Goal, baseline: number | null) {
  const { objectives, updatedAt, ...goal } = original;
  const goalId = randomUUID();
  const afresh = { baseline, startDate: null, dueDate: null, status: 'active', version: 1 } as const;
  await queries
    .insertInto('app.goals')
    .values({ ...goal, ...key, ...afresh, instructionChanges: [], id: goalId, carriedFromId: goal.id })
    .execute();

  const copies = objectives
    .filter(({ status }) => status === 'active')
    .map((objective, position) => ({
      ...objective,
      id: randomUUID(),
      studentId: key.studentId,
      goalId,
      position,
      dueDate: null,
      carriedFromId: objective.id,
    }));
  if (copies.length > 0) await queries.insertInto('app.objectives').values(copies).execute();
}

/** Copies the chosen ones of `goals` into an IEP, in the order that they had. */
export async function carryGoals(
  queries: Queries,
  key: IepKey,
  goals: Goal[],
  chosen: NextIepInput['carriedGoals'],
) {
  const baselines = new Map<Goal, number | null>();
  for (const [index, { goalId, baseline }] of chosen.entries()) {
    const goal = goals.find(({ id }) => id === goalId);
    if (!goal) throw refusal('not_found');
    if (baselines.has(goal))
      throw invalid({ field: `carriedGoals.${index}.goalId`, message: 'This goal is listed twice.' });
    const message = baseline !== null && levelProblem(goal.measure ?? 'number', baseline);
    if (message) throw invalid({ field: `carriedGoals.${index}.baseline`, message });
    baselines.set(goal, baseline);
  }
  for (const goal of goals) {
    const baseline = baselines.get(goal);
    if (baseline !== undefined) await copyGoal(queries, key, goal, baseline);
  }
}
