/** Who has lost access to a student since the backup. */
import { sql } from 'kysely';
import { DELETED_ACCOUNTS } from './accounts';
import { isNoted, type Step } from './step';

const NEW_OWNERS = sql`(
  select student_id, users.id as user_id from (
    select distinct on (id) id as student_id, successor from app.students, private.removals noted
    where ${isNoted('owner', 'id')} order by id, removed_at desc
  ) latest join private.users on private.key_of(users.id) = successor
  except select student_id, user_id from app.members where role = 'owner' and left_at is null)`;

/** In this order, since an owner may have handed a student over, left the team, and deleted their account. */
export const ACCESS_STEPS: Step[] = [
  {
    names: ['ended offer of a hand-over', 'ended offers of a hand-over'],
    query: sql`update app.members set handover = 'ended' where handover = 'asked'
      and (student_id, user_id) not in (select student_id, user_id from replaced_app.members where handover = 'asked')
      and (student_id, user_id) not in ${NEW_OWNERS} returning 1`,
  },
  {
    // What the last owner took out of it must not reach the new one.
    query: sql`update app.student_notes set note = replaced.note from replaced_app.student_notes replaced
      where replaced.student_id = student_notes.student_id
        and replaced.student_id in (select student_id from ${NEW_OWNERS} handed)`,
  },
  {
    query: sql`update app.members set role = 'teacher'
      where role = 'owner' and student_id in (select student_id from ${NEW_OWNERS} handed)`,
  },
  {
    names: ['hand-over', 'hand-overs'],
    query: sql`insert into app.members (student_id, user_id, role) select student_id, user_id, 'owner' from ${NEW_OWNERS} handed
      on conflict (student_id, user_id) do update set role = 'owner', left_at = null, handover = null returning 1`,
  },
  {
    names: ['student of a deleted account', 'students of deleted accounts'],
    query: sql`select private.erase_student(student_id) from app.members
      where role = 'owner' and user_id in ${DELETED_ACCOUNTS}`,
  },
  {
    names: ['deleted account', 'deleted accounts'],
    query: sql`delete from private.users where id in ${DELETED_ACCOUNTS} returning 1`,
  },
  {
    names: ['removed team member', 'removed team members'],
    query: sql`update app.members set left_at = noted.removed_at, handover = null from private.removals noted
      where ${isNoted('member', 'student_id, user_id')} and noted.removed_at >= joined_at
        and left_at is null and role <> 'owner' returning 1`,
  },
  {
    names: ['removed parent', 'removed parents'],
    query: sql`delete from app.family using private.removals noted
      where ${isNoted('family', 'student_id, user_id')} and noted.removed_at >= joined_at
        and (student_id, user_id) not in (select student_id, user_id from replaced_app.family) returning 1`,
  },
  {
    // A used one too, or someone who joined and was removed could join again.
    names: ['canceled or used invite', 'canceled or used invites'],
    query: sql`update app.invites set status = 'canceled' where status = 'pending'
      and (student_id, id) not in (select student_id, id from replaced_app.invites where status = 'pending') returning 1`,
  },
  {
    names: ['revoked link', 'revoked links'],
    query: sql`update app.links set revoked_at = noted.removed_at from private.removals noted
      where ${isNoted('link', 'id')} and revoked_at is null returning 1`,
  },
  {
    names: ['link ended by a hand-over', 'links ended by a hand-over'],
    query: sql`update app.links set expires_at = noted.removed_at from private.removals noted
      where ${isNoted('owner', 'student_id')} and created_at < noted.removed_at and noted.removed_at < expires_at
        and revoked_at is null returning 1`,
  },
  {
    query: sql`update app.links set secret_hash = replaced.secret_hash, expires_at = replaced.expires_at
      from replaced_app.links replaced
      where replaced.id = links.id and (replaced.secret_hash, replaced.expires_at) <> (links.secret_hash, links.expires_at)`,
  },
  {
    // One that was superseded too, though its correction is not in the backup.
    names: ['withdrawn or superseded report', 'withdrawn or superseded reports'],
    query: sql`update app.reports set status = 'withdrawn', ended_at = noted.removed_at from private.removals noted
      where ${isNoted('report', 'id')} and status = 'issued' returning 1`,
  },
];
