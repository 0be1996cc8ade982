import {
  goalTitle,
  levelProblems,
  MOST_ACCOMMODATIONS,
  MOST_COMMENTS,
  MOST_OBJECTIVES,
  MOST_REPORTS,
  MOST_SERVICES,
  type Goal,
  type ImportInput,
  type Plan,
} from '@iep/domain';
import { invalid, refusal } from '../http/refusals';

function goalProblem({ measure, objectives, ...goal }: Goal): string | undefined {
  if (objectives.length > MOST_OBJECTIVES) return `A goal can have at most ${MOST_OBJECTIVES} objectives.`;
  if (goal.startDate && goal.dueDate && goal.dueDate <= goal.startDate)
    return 'It must be due after it starts.';
  if (!measure) return undefined;
  return [goal, ...objectives].flatMap((levels) => levelProblems(measure, levels)).find(Boolean)?.message;
}

/** The rules that need the stored plan and what is added to it, so `plan` holds both. */
export function checkPlan(plan: Plan, input: ImportInput): void {
  const exceeds = (parts: { iepId: string }[], most: number) =>
    plan.ieps.some(({ id }) => parts.filter(({ iepId }) => iepId === id).length > most);
  if (plan.ieps.length === 0) throw invalid({ field: 'ieps', message: 'A student needs an IEP.' });
  if (exceeds(plan.services, MOST_SERVICES)) throw refusal('too_many_services');
  if (exceeds(plan.accommodations, MOST_ACCOMMODATIONS)) throw refusal('too_many_accommodations');
  if (plan.comments.length > MOST_COMMENTS) throw refusal('too_many_comments');
  if (plan.reports.length > MOST_REPORTS) throw refusal('too_many_reports');

  const touched = new Set([
    ...[...input.goals, ...input.measuredGoals].map(({ id }) => id),
    ...[...input.objectives, ...input.comments].map(({ goalId }) => goalId),
  ]);
  for (const goal of plan.goals) {
    const problem = touched.delete(goal.id) && goalProblem(goal);
    if (problem) throw invalid({ field: 'goals', message: `“${goalTitle(goal)}”: ${problem}` });
  }
  if (touched.size > 0) throw refusal('import_outdated');
}
