-- Deleting a goal, a student or an account. Requests have no right to delete rows themselves.

create function app.delete_goal(student uuid, goal uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  stored record;
begin
  perform private.require_owner(student);
  select g.removed_at, g.carried_from_id, i.archived_at into stored
  from app.goals g join app.ieps i on i.id = g.iep_id where g.student_id = student and g.id = goal;
  if not found then
    perform app.refuse('not_found');
  elsif stored.removed_at is not null then
    return;
  elsif stored.archived_at is not null then
    perform app.refuse('archived');
  end if;
  perform app.require_entitlement();
  if exists (select from app.entries where student_id = student and goal_id = goal and deleted_at is null) then
    perform app.refuse('goal_in_use');
  end if;
  update app.goals set removed_at = now() where id = goal;
  update app.goals set carried_from_id = stored.carried_from_id where student_id = student and carried_from_id = goal;
end $$;

-- The only way that a student goes. Every table of a record follows by its foreign key.
create function private.erase_student(student uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.deleted_students (id) values (student);
  -- First, or each would be revised as its author's membership went.
  delete from app.entries where student_id = student;
  delete from app.students where id = student;
end $$;

create function app.delete_student(student uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_owner(student);
  perform app.require_entitlement();
  perform private.erase_student(student);
end $$;

-- Entries on other people's students lose their author, and so get a new revision and show the role alone.
create function app.delete_account() returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  me uuid := app.user_id();
  address text;
begin
  if not exists (
    select from private.sessions
    where id = current_setting('app.session_id')::uuid and created_at > now() - interval '10 minutes'
  ) then
    perform app.refuse('stale_sign_in');
  end if;
  -- Once these are held, no student can become or stop being this user's.
  select email into address from private.users where id = me for update;
  perform private.lock_records(array(
    select student_id from app.members where user_id = me
    union select student_id from app.invites where email = address));

  perform private.erase_student(student) from unnest(app.owned_students()) student;
  delete from app.invites where email = address;
  delete from private.codes where identifier = 'sign-in-otp-' || address;
  delete from private.rate_limits where substr(key, strpos(key, ':') + 1) in (me::text, address);
  delete from private.users where id = me;
  return me;
end $$;

grant execute on function app.delete_goal, app.delete_student, app.delete_account to :"app_role";
