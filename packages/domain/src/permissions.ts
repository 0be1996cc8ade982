/** What the screens offer. The database's policies enforce the same rules. */
import type { Entry, Plan } from './schemas/record';
import { activeIep } from './students';

export const canEditStudent = (plan: Plan): boolean => plan.role === 'owner';

export const canEditGoals = (plan: Plan, iepId: string): boolean =>
  canEditStudent(plan) && activeIep(plan)?.id === iepId;

export const canRecord = (plan: Plan): boolean => activeIep(plan) !== undefined;

export const canChangeEntry = (plan: Plan, entry: Entry, userId: string): boolean =>
  entry.authorId === userId && entry.voidReason === null && activeIep(plan)?.id === entry.iepId;

/** The owner voids other people's scores, and lifts any void. Their own entries they edit. */
export const canVoidEntry = (plan: Plan, entry: Entry, userId: string): boolean =>
  canEditGoals(plan, entry.iepId) &&
  (entry.voidReason !== null || (entry.value !== null && entry.authorId !== userId));
