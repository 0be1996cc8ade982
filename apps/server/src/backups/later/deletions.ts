/** What has been deleted from the records since the backup. */
import { sql } from 'kysely';
import { isNoted, type Step } from './step';

export const STUDENT_STEPS: Step[] = [
  {
    names: ['deleted student', 'deleted students'],
    query: sql`select private.erase_student(id) from app.students join replaced_private.deleted_students using (id)`,
  },
  {
    query: sql`insert into private.deleted_students (id, deleted_at) select id, deleted_at from replaced_private.deleted_students
      on conflict (id) do update set deleted_at = excluded.deleted_at`,
  },
];

const UNDONE_BATCHES = sql`(
  select id from private.import_batches, private.removals noted
  where ${isNoted('import', 'student_id, import_id')} and saved_at <= noted.removed_at and not is_undone)`;

/** An undo spares what people had changed or built on, and the replaced data shows what that was. */
const UNDO_BATCHES = sql`do $$
  declare
    batch private.import_batches;
  begin
    for batch in select * from private.import_batches where id in ${UNDONE_BATCHES} order by id desc loop
      update private.import_batches set is_whole = false, is_undone = is_undone or id = batch.id
      where student_id = batch.student_id;
      update private.imports set was_undone = true where (user_id, id) = (batch.user_id, batch.import_id);
      if exists (
        select from replaced_private.import_batches where (student_id, import_id) = (batch.student_id, batch.import_id)
      ) then
        with gone as (
          delete from app.entries e where student_id = batch.student_id and import_batch = batch.id
            and not exists (select from replaced_app.entries where id = e.id) returning id)
        delete from app.history where student_id = batch.student_id and table_name = 'entries'
          and row_id in (select id from gone);
        batch.id := null;
        batch.parts := array(
          select unnest(batch.parts) except select part from (
            select 'ieps:' || id as part, student_id from replaced_app.ieps
            union all select 'goals:' || id, student_id from replaced_app.goals
            union all select 'objectives:' || id, student_id from replaced_app.objectives
            union all select 'services:' || id, student_id from replaced_app.services
            union all select 'accommodations:' || id, student_id from replaced_app.accommodations
            union all select 'comments:' || id, student_id from replaced_app.comments
            union all select 'reports:' || id, student_id from replaced_app.reports
          ) spared where student_id = batch.student_id);
      end if;
      perform private.undo_batch(batch);
    end loop;
  end $$`;

/** It stays if an entry that is back still needs it. */
const removedPart = (part: string, isUsed: string): Step => ({
  names: [`deleted ${part}`, `deleted ${part}s`],
  query: sql`update app.${sql.raw(part)}s part set removed_at = noted.removed_at from private.removals noted
    where ${isNoted(part, 'id')} and part.removed_at is null and not exists (
      select from app.entries where student_id = part.student_id and deleted_at is null and ${sql.raw(isUsed)})
    returning 1`,
});

export const DELETION_STEPS: Step[] = [
  {
    names: ['undone import', 'undone imports'],
    query: sql`select distinct import_id from private.import_batches where id in ${UNDONE_BATCHES}`,
  },
  { query: UNDO_BATCHES },
  {
    names: ['deleted entry', 'deleted entries'],
    query: sql`update app.entries set deleted_at = noted.removed_at from private.removals noted
      where ${isNoted('entry', 'id')} and deleted_at is null returning 1`,
  },
  {
    names: ['voided entry', 'voided entries'],
    query: sql`update app.entries set void_reason = replaced.void_reason from replaced_app.entries replaced
      where replaced.id = entries.id and replaced.void_reason is not null and entries.void_reason is null
        and entries.deleted_at is null returning 1`,
  },
  {
    names: ['deleted comment', 'deleted comments'],
    query: sql`update app.comments set removed_at = noted.removed_at from private.removals noted
      where ${isNoted('comment', 'id')} and comments.removed_at is null returning 1`,
  },
  removedPart('goal', 'goal_id = part.id'),
  removedPart('service', 'service_id = part.id'),
  removedPart('accommodation', 'part.id = any (accommodation_ids)'),
  {
    names: ['deleted group', 'deleted groups'],
    query: sql`update app.groups set removed_at = noted.removed_at, name = null, student_ids = '{}', meetings = '[]',
        digests = '{}', changes = changes + 1
      from private.removals noted where ${isNoted('group', 'user_id, id')} and groups.removed_at is null returning 1`,
  },
];
