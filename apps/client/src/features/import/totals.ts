import { sum } from '@iep/domain';
import type { ImportPlan } from '@iep/sheets/merge';

/** Corrections do not count, since a package lists them all however often it is imported. */
export const addsSomething = ({ input: { student, corrections, ...rest } }: ImportPlan): boolean =>
  student !== null || Object.values(rest).some((part) => Array.isArray(part) && part.length > 0);

export function totalsOf(plans: ImportPlan[]) {
  const total = (count: (plan: ImportPlan) => number) => sum(plans.map(count));
  return {
    students: total(({ adds }) => Number(adds.student)),
    existingStudents: total((plan) => Number(!plan.adds.student && addsSomething(plan))),
    goals: total(({ adds }) => adds.goals),
    entries: total(({ adds }) => adds.entries),
    alreadyThere: total(({ alreadyThere }) => alreadyThere),
  };
}
