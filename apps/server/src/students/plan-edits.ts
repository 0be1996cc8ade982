/** The steps that the forms of the plan share. */
import { createHash } from 'node:crypto';
import type { Plan } from '@iep/domain';
import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { isDuplicateKey } from '../db/errors';
import { refusal } from '../http/refusals';

/** Locks the record and reads its plan for the owner to change. Null if the user has no such student. */
export async function lockPlan(queries: Queries, studentId: string): Promise<Plan | null> {
  const locked = await sql<{ role: string | null }>`select app.lock_record(${studentId}) as role`.execute(
    queries,
  );
  const role = locked.rows[0]?.role;
  if (!role) return null;
  if (role !== 'owner') throw refusal('not_owner');
  const { rows } = await sql<{ plan: Plan }>`select app.plan(${studentId}, ${role}) as plan`.execute(queries);
  return rows[0]?.plan ?? null;
}

/** The same for a change within one IEP, which is refused if there is no such IEP. */
export async function lockIep(queries: Queries, studentId: string, iepId: string) {
  const plan = await lockPlan(queries, studentId);
  const iep = plan?.ieps.find(({ id }) => id === iepId);
  if (!plan || !iep) throw refusal('not_found');
  return { plan, iep };
}

interface Write {
  studentId: string;
  rowId: string;
  input: { version: number };
  /** Undefined when the user has no such row. */
  storedVersion: number | undefined;
}

/** Applies a write that creates the next version, passes over a repeat, and refuses anything else. */
export async function writeOnce(queries: Queries, write: Write, apply: () => Promise<void>): Promise<void> {
  const { studentId, rowId, input, storedVersion = 0 } = write;
  const digest = createHash('sha256').update(JSON.stringify(input)).digest('base64url');
  const receipt = { studentId, rowId, version: input.version, digest };

  if (input.version !== storedVersion + 1) {
    if (storedVersion === 0) throw refusal('not_found');
    const repeated = await queries
      .selectFrom('app.receipts')
      .select('version')
      .where((where) => where.and(receipt))
      .executeTakeFirst();
    if (!repeated) throw refusal('conflict');
    return;
  }
  try {
    await apply();
    await queries.insertInto('app.receipts').values(receipt).execute();
  } catch (error) {
    // An id that is not in this plan, yet taken, belongs to someone else's.
    throw isDuplicateKey(error) ? refusal('not_found') : error;
  }
}
