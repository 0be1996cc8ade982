-- Rules about when a permitted user may write. They are triggers, not policies, so that each gives its reason.

-- Queues behind the record's other writers, then returns the user's role, or null for anyone else.
-- Whatever is checked after this still holds at commit.
create function app.lock_record(student uuid) returns text
language plpgsql security definer set search_path = '' as $$
begin
  perform from app.revisions r join app.members m using (student_id)
  where r.student_id = student and m.user_id = app.user_id() and m.left_at is null
  for no key update of r;
  -- Read again, since the writer that we waited for may have ended this membership.
  return (select role from app.members where student_id = student and user_id = app.user_id() and left_at is null);
end $$;
grant execute on function app.lock_record to :"app_role";

-- Locks several records, whoever's they are, in a fixed order so that two writers cannot deadlock.
create function private.lock_records(students uuid[]) returns void language plpgsql as $$
begin
  perform from app.revisions where student_id = any (students) order by student_id for no key update;
end $$;

-- The next three begin the functions that work past the policies. This one returns the user's role.
create function private.require_member(student uuid) returns text language plpgsql as $$
declare
  member_role text := app.lock_record(student);
begin
  if member_role is null then
    perform app.refuse('not_found');
  end if;
  return member_role;
end $$;

create function private.require_owner(variadic students uuid[]) returns void language plpgsql as $$
declare
  student uuid;
begin
  for student in select unnest(students) order by 1 loop
    if private.require_member(student) <> 'owner' then
      perform app.refuse('not_owner');
    end if;
  end loop;
end $$;

create function app.require_entitlement() returns void language plpgsql as $$
begin
  if (app.entitlement()).status = 'lapsed' then
    perform app.refuse('lapsed');
  end if;
end $$;
grant execute on function app.require_entitlement to :"app_role";

create function app.require_unarchived(student uuid, iep uuid) returns void language plpgsql as $$
begin
  if exists (select from app.ieps where student_id = student and id = iep and archived_at is not null) then
    perform app.refuse('archived');
  end if;
end $$;
grant execute on function app.require_unarchived to :"app_role";

-- The plan's guards run with the user's own rights, so they can reveal nothing that the policies hide.
create function private.guard_entitlement() returns trigger language plpgsql as $$
begin
  perform app.require_entitlement();
  return new;
end $$;
create trigger guard_entitlement before insert or update on app.students
  for each row when (app.is_request()) execute function private.guard_entitlement();
create trigger guard_entitlement before insert or update on app.student_notes
  for each row when (app.is_request()) execute function private.guard_entitlement();
create trigger guard_entitlement before insert or update on app.ieps
  for each row when (app.is_request()) execute function private.guard_entitlement();
create trigger guard_entitlement before insert or update on app.goals
  for each row when (app.is_request()) execute function private.guard_entitlement();
create trigger guard_entitlement before insert or update on app.objectives
  for each row when (app.is_request()) execute function private.guard_entitlement();
create trigger guard_entitlement before insert or update on app.services
  for each row when (app.is_request()) execute function private.guard_entitlement();
create trigger guard_entitlement before insert or update on app.accommodations
  for each row when (app.is_request()) execute function private.guard_entitlement();
create trigger guard_entitlement before insert on app.receipts
  for each row when (app.is_request()) execute function private.guard_entitlement();

create function private.guard_iep() returns trigger language plpgsql as $$
begin
  if old.archived_at is not null and new.archived_at is not null then
    perform app.refuse('archived');
  elsif new.archived_at is not null then
    -- Late entries are judged by this time, so the writer does not choose it.
    new.archived_at := now();
  end if;
  return new;
end $$;
create trigger guard_iep before update on app.ieps
  for each row when (app.is_request()) execute function private.guard_iep();

create function private.guard_goal() returns trigger language plpgsql as $$
begin
  perform app.lock_record(new.student_id);
  perform app.require_unarchived(new.student_id, new.iep_id);
  -- A goal that was imported without a measure can still be given one.
  if old.measure is not null and new.measure is distinct from old.measure and exists (
    select from app.entries where student_id = new.student_id and goal_id = new.id and deleted_at is null
  ) then
    perform app.refuse('measure_locked');
  end if;
  return new;
end $$;
create trigger guard_goal before insert or update on app.goals
  for each row when (app.is_request()) execute function private.guard_goal();

create function private.guard_iep_part() returns trigger language plpgsql as $$
begin
  perform app.lock_record(new.student_id);
  perform app.require_unarchived(new.student_id, new.iep_id);
  return new;
end $$;
create trigger guard_iep_part before insert or update on app.services
  for each row when (app.is_request()) execute function private.guard_iep_part();
create trigger guard_iep_part before insert or update on app.accommodations
  for each row when (app.is_request()) execute function private.guard_iep_part();

create function private.guard_objective() returns trigger language plpgsql as $$
begin
  perform app.lock_record(new.student_id);
  if exists (
    select from app.goals g join app.ieps i on i.id = g.iep_id
    where g.student_id = new.student_id and g.id = new.goal_id and i.archived_at is not null
  ) then
    perform app.refuse('archived');
  end if;
  if new.removed_at is not null and exists (
    select from app.entries where student_id = new.student_id and objective_id = new.id and deleted_at is null
  ) then
    perform app.refuse('objective_in_use');
  end if;
  return new;
end $$;
create trigger guard_objective before insert or update on app.objectives
  for each row when (app.is_request()) execute function private.guard_objective();

-- An entry may have waited offline while its IEP was archived, a subscription ended or a link expired.
-- `ended_at` is null while it has not.
create function private.is_in_time(recorded_at timestamptz, ended_at timestamptz, days_of_grace integer)
returns boolean language sql stable
return ended_at is null
  or coalesce(recorded_at < ended_at and now() < ended_at + make_interval(hours => 24 * days_of_grace), false);

-- Whether an entry fits the plan, whoever records it.
create function private.check_entry(entry app.entries) returns void language plpgsql as $$
declare
  target record;
  is_removed boolean;
  named record;
begin
  select g.measure, g.removed_at into target
  from app.ieps i
  left join app.goals g on g.id = entry.goal_id and g.iep_id = i.id
  where i.id = entry.iep_id and i.student_id = entry.student_id and (entry.goal_id is null or g.id is not null);
  if not found then
    perform app.refuse('not_found');
  elsif target.removed_at is not null then
    perform app.refuse('goal_deleted');
  end if;

  if entry.objective_id is not null then
    if not exists (
      select from app.objectives where id = entry.objective_id and goal_id = entry.goal_id and removed_at is null
    ) then
      perform app.refuse('not_found');
    end if;
  end if;

  if entry.service_id is not null then
    select removed_at is not null into is_removed from app.services where id = entry.service_id and iep_id = entry.iep_id;
    if not found then
      perform app.refuse('not_found');
    elsif is_removed then
      perform app.refuse('service_deleted');
    end if;
  end if;

  if entry.accommodation_ids <> '{}' then
    select bool_and(a.id is not null) as are_listed, bool_or(a.removed_at is not null) as is_removed into named
    from unnest(entry.accommodation_ids) given (id)
    left join app.accommodations a on a.id = given.id and a.iep_id = entry.iep_id;
    if not named.are_listed then
      perform app.refuse('not_found');
    elsif named.is_removed then
      perform app.refuse('accommodation_deleted');
    end if;
  end if;

  if entry.deleted_at is null then
    -- The first time zones to reach a date are most of a day ahead of UTC.
    if entry.session_date > (now() at time zone 'UTC')::date + 1 then
      perform app.refuse('future_date');
    elsif entry.measure is distinct from target.measure then
      perform app.refuse('wrong_measure');
    end if;
  end if;
end $$;

-- Runs with full rights for speed, and so starts by refusing anyone outside the team.
create function private.guard_entry() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  writer_role text := private.require_member(new.student_id);
  entitlement record := app.entitlement();
  archived timestamptz := (select archived_at from app.ieps where id = new.iep_id and student_id = new.student_id);
  -- Null for a change, which gets no grace.
  first_recorded timestamptz;
begin
  if tg_op = 'INSERT' then
    new.author_id := app.user_id();
    new.author_role := writer_role;
    first_recorded := new.recorded_at;
  elsif old.deleted_at is not null then
    perform app.refuse('entry_deleted');
  elsif old.void_reason is not null then
    perform app.refuse('entry_voided');
  elsif new.version <> old.version + (new.deleted_at is null)::integer then
    perform app.refuse('conflict');
  else
    perform app.require_unarchived(old.student_id, old.iep_id);
  end if;

  if not private.is_in_time(first_recorded, archived, 30) then
    perform app.refuse('archived');
  elsif entitlement.status = 'lapsed' and not private.is_in_time(first_recorded, entitlement.ends_at, 7) then
    perform app.refuse('lapsed');
  end if;
  perform private.check_entry(new);
  return new;
end $$;
create trigger guard_entry before insert or update on app.entries
  for each row when (app.is_request()) execute function private.guard_entry();
