-- Deleting a part of an IEP, a student or an account. Requests have no right to delete rows themselves.

-- False for a repeat. `iep` is null when the student has no such goal, service or accommodation.
create function private.needs_removing(student uuid, iep uuid, removed_at timestamptz) returns boolean
language plpgsql as $$
begin
  if iep is null then
    perform app.refuse('not_found');
  elsif removed_at is not null then
    return false;
  end if;
  perform app.require_unarchived(student, iep);
  perform app.require_entitlement();
  return true;
end $$;

create function app.delete_goal(student uuid, goal uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  stored record;
begin
  perform private.require_owner(student);
  select iep_id, removed_at, carried_from_id into stored from app.goals where student_id = student and id = goal;
  if not private.needs_removing(student, stored.iep_id, stored.removed_at) then
    return;
  end if;
  if exists (select from app.entries where student_id = student and goal_id = goal and deleted_at is null) then
    perform app.refuse('goal_in_use');
  end if;
  update app.goals set removed_at = now() where id = goal;
  update app.comments set removed_at = now() where student_id = student and goal_id = goal and removed_at is null;
  update app.goals set carried_from_id = stored.carried_from_id where student_id = student and carried_from_id = goal;
end $$;

create function app.delete_service(student uuid, service uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  stored record;
begin
  perform private.require_owner(student);
  select iep_id, removed_at into stored from app.services where student_id = student and id = service;
  if not private.needs_removing(student, stored.iep_id, stored.removed_at) then
    return;
  end if;
  if exists (select from app.entries where student_id = student and service_id = service and deleted_at is null) then
    perform app.refuse('service_in_use');
  end if;
  update app.services set removed_at = now() where id = service;
end $$;

create function app.delete_accommodation(student uuid, accommodation uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  stored record;
begin
  perform private.require_owner(student);
  select iep_id, removed_at into stored from app.accommodations where student_id = student and id = accommodation;
  if not private.needs_removing(student, stored.iep_id, stored.removed_at) then
    return;
  end if;
  if exists (select from app.entries where student_id = student and accommodation = any (accommodation_ids) and deleted_at is null) then
    perform app.refuse('accommodation_in_use');
  end if;
  update app.accommodations set removed_at = now() where id = accommodation;
end $$;

-- The only way that a student goes. Every table of a record follows by its foreign key.
create function private.erase_student(student uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.deleted_students (id) values (student);
  -- The team's groups are about to lose this student. In a fixed order, since they may be losing another too.
  perform from app.groups where user_id in (select user_id from app.members where student_id = student)
    and student = any (student_ids) order by user_id, id for no key update;
  -- First, or each would be revised as its author's membership went.
  delete from app.entries where student_id = student;
  delete from app.comments where student_id = student;
  delete from app.students where id = student;
end $$;

create function app.delete_student(student uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_owner(student);
  perform app.require_entitlement();
  perform private.erase_student(student);
end $$;

-- A deleted account's other devices remove its records at their next contact.
create function private.revoke_sessions() returns trigger language plpgsql as $$
begin
  update private.sessions
  set state = 'revoked', expires_at = now() + interval '1 year', device_name = default, new_authenticator = null
  where user_id = old.id;
  return old;
end $$;
create trigger revoke_sessions before delete on private.users for each row execute function private.revoke_sessions();

-- Entries and comments on other people's students lose their author, and so show the role alone.
create function app.delete_account() returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  me uuid := app.user_id();
  address text;
begin
  perform app.require_fresh_sign_in();
  -- Once these are held, no student can become or stop being this user's.
  select email into address from private.users where id = me for update;
  perform private.lock_records(array(
    select student_id from app.members where user_id = me
    union select student_id from app.family where user_id = me
    union select student_id from app.invites where email = address));

  perform private.erase_student(student) from unnest(app.owned_students()) student;
  delete from app.invites where email = address;
  delete from private.codes where identifier = 'sign-in-otp-' || address;
  delete from private.rate_limits where substr(key, strpos(key, ':') + 1) in (me::text, address);
    delete from private.sessions where id = current_setting('app.session_id')::uuid;
  delete from private.users where id = me;
  return me;
end $$;

grant execute on function
  app.delete_goal, app.delete_service, app.delete_accommodation, app.delete_student, app.delete_account
to :"app_role";
