import { goalDatesProblem, goalsOf, type Plan, type StudentInput } from '@iep/domain';
import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { invalid, refusal } from '../http/refusals';
import { lockPlan, writeOnce } from './plan-edits';

async function addStudent(queries: Queries, id: string, { iep, note, ...student }: StudentInput) {
  await queries
    .insertInto('app.students')
    .values({ id, ...student })
    .execute();
  await queries
    .insertInto('app.ieps')
    .values({ studentId: id, ...iep })
    .execute();
  await queries.insertInto('app.studentNotes').values({ studentId: id, note }).execute();
}

async function changeIepDates(queries: Queries, plan: Plan, { id, ...dates }: StudentInput['iep']) {
  const stored = plan.ieps.find((iep) => iep.id === id);
  if (!stored) throw refusal('not_found');
  if (stored.startDate === dates.startDate && stored.endDate === dates.endDate) return;
  await queries
    .updateTable('app.ieps')
    .set({ ...dates, datesAssumed: false })
    .where('id', '=', id)
    .execute();

  // A goal's blank date follows the IEP's, so the new dates could turn its aim line backward.
  const squeezed = goalsOf(plan, id).find((goal) => goalDatesProblem(goal, dates));
  if (!squeezed) return;
  throw invalid(
    squeezed.startDate === null
      ? { field: 'iep.startDate', message: 'A goal or objective is due by this date. Change its date first.' }
      : { field: 'iep.endDate', message: 'A goal starts on or after this date. Change its date first.' },
  );
}

async function editStudent(queries: Queries, plan: Plan, { iep, note, ...student }: StudentInput) {
  const { id } = plan.student;
  await queries.updateTable('app.students').set(student).where('id', '=', id).execute();
  await changeIepDates(queries, plan, iep);
  await queries
    .insertInto('app.studentNotes')
    .values({ studentId: id, note })
    .onConflict((conflict) => conflict.column('studentId').doUpdateSet({ note }))
    .execute();
}

export async function saveStudent(queries: Queries, id: string, input: StudentInput): Promise<void> {
  // A new student has no record to lock yet, and the same request may arrive twice at once.
  await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(queries);
  const plan = await lockPlan(queries, id);
  await writeOnce(queries, { studentId: id, rowId: id, input, storedVersion: plan?.student.version }, () =>
    plan ? editStudent(queries, plan, input) : addStudent(queries, id, input),
  );
}
