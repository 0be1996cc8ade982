import type { ImportPlan } from '@iep/sheets/merge';

/** Corrections do not count, since a package lists them all however often it is imported. */
export const addsSomething = ({ input: { student, corrections, ...rest } }: ImportPlan): boolean =>
  student !== null || Object.values(rest).some((part) => Array.isArray(part) && part.length > 0);

export function totalsOf(plans: ImportPlan[]) {
  const sum = (count: (plan: ImportPlan) => number) => plans.reduce((total, plan) => total + count(plan), 0);
  return {
    students: sum(({ adds }) => Number(adds.student)),
    existingStudents: sum((plan) => Number(!plan.adds.student && addsSomething(plan))),
    goals: sum(({ adds }) => adds.goals),
    entries: sum(({ adds }) => adds.entries),
    alreadyThere: sum(({ alreadyThere }) => alreadyThere),
  };
}
