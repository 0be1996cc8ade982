import { sql } from 'kysely';
import type { Queries } from '../../db/database';
import { ACCESS_STEPS } from './access';
import { accountSteps } from './accounts';
import { DELETION_STEPS, STUDENT_STEPS } from './deletions';
import { runSteps, type Reapplied } from './step';

/** The notes stay, so that a second restore, of a newer backup, still knows of removals whose rows this one drops. */
const NOTE_REMOVALS = sql`
  insert into private.removals (kind, key, removed_at, successor)
  select kind, key, removed_at, successor from replaced_private.removals
  union all select kind, private.key_of(id, other_id), removed_at, null from (
    select 'member' as kind, student_id as id, user_id as other_id, left_at as removed_at from replaced_app.members
    union all select 'link', id, null, revoked_at from replaced_app.links
    union all select 'report', id, null, ended_at from replaced_app.reports
    union all select 'entry', id, null, deleted_at from replaced_app.entries
    union all select 'comment', id, null, removed_at from replaced_app.comments
    union all select 'goal', id, null, removed_at from replaced_app.goals
    union all select 'service', id, null, removed_at from replaced_app.services
    union all select 'accommodation', id, null, removed_at from replaced_app.accommodations
    union all select 'group', user_id, id, removed_at from replaced_app.groups
    union all select 'import', student_id, import_id, saved_at from replaced_private.import_batches where is_undone
  ) shown where removed_at is not null
  on conflict do nothing`;

/** What was seen, exported or shared was so all the same. Changes are left out, since the restore undoes them. */
const KEEP_ACCESS_LOG = sql`
  insert into private.access_log (
    student_id, revision, kind, action, actor_id, actor_role, about_id, address, detail, times, event_id, at, received_at)
  select student_id, revisions.revision, kind, action, actor_id, actor_role, about_id, address, detail, times, event_id,
    at, received_at
  from replaced_private.access_log replaced join app.revisions using (student_id)
  where kind <> 'changed' and not exists (
    select from private.access_log
    where (student_id, action, received_at) = (replaced.student_id, replaced.action, replaced.received_at))
  order by replaced.revision, position on conflict do nothing`;

/** What was saved after the backup, and so is only in the replaced data. */
interface LeftBehind {
  students: number;
  entries: number;
  editedEntries: number;
}

const LEFT_BEHIND = sql<LeftBehind>`
  select (select count(*) from replaced_app.students s where not exists (select from app.students where id = s.id)) as students,
    count(*) filter (where restored.id is null) as entries,
    count(*) filter (where restored.version < replaced.version) as edited_entries
  from replaced_app.entries replaced left join app.entries restored using (id) where replaced.deleted_at is null`;

export interface LaterChanges {
  reapplied: Reapplied[];
  leftBehind: LeftBehind;
}

/** The secret is made once with a store, and travels with its backups. */
export async function isSameStore(transaction: Queries): Promise<boolean> {
  const { rows } =
    await sql`select from private.store join replaced_private.store using (signing_secret)`.execute(
      transaction,
    );
  return rows.length > 0;
}

export async function reapplyLaterChanges(transaction: Queries): Promise<LaterChanges> {
  const reapplied = await runSteps(transaction, [
    { query: NOTE_REMOVALS },
    { query: sql`analyze private.removals` },
    ...STUDENT_STEPS,
    ...(await accountSteps(transaction)),
    // After the step that erases a deleted account's address, which may have been invited again since.
    { query: KEEP_ACCESS_LOG },
    ...ACCESS_STEPS,
    ...DELETION_STEPS,
  ]);
  const [leftBehind] = (await LEFT_BEHIND.execute(transaction)).rows as [LeftBehind];
  return { reapplied, leftBehind };
}
