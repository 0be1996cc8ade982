-- What belongs to a user and to no student: their groups and their school calendar.
-- `digests` holds a fingerprint of each saved form, which tells a repeat from a rival edit.

create table app.groups (
  user_id uuid not null references private.users on delete cascade,
  id uuid not null,
  position bigint generated always as identity,
  name text,
  student_ids uuid[] not null,
  meetings jsonb not null,
  minutes integer,
  version integer not null default 1,
  -- Counts every change, where `version` counts the user's own.
  changes integer not null default 1,
  digests text[] not null default '{}',
  -- The row stays, emptied, so that a repeated request cannot add it again and the cursor never goes back.
  removed_at timestamptz,
  primary key (user_id, id)
);

create table app.calendars (
  user_id uuid primary key references private.users on delete cascade,
  breaks jsonb not null,
  version integer not null default 1,
  digests text[] not null default '{}'
);

alter table app.groups enable row level security;
create policy user_reads on app.groups for select using (user_id = (select app.user_id()));
alter table app.calendars enable row level security;
create policy user_reads on app.calendars for select using (user_id = (select app.user_id()));
grant select on app.groups, app.calendars to :"app_role";

create function private.leave_groups() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update app.groups set student_ids = array_remove(student_ids, old.student_id), changes = changes + 1
  where user_id = old.user_id and old.student_id = any (student_ids);
  return null;
end $$;
create trigger leave_groups after update of left_at on app.members
  for each row when (new.left_at is not null) execute function private.leave_groups();
create trigger leave_groups_for_good after delete on app.members
  for each row execute function private.leave_groups();

-- Queues behind the user's other planner writes, and holds off their joining a team or adding a student.
-- Records are locked after this, never before.
create function private.lock_planner() returns void language plpgsql as $$
begin
  perform from private.users where id = app.user_id() for no key update;
  if not found then
    perform app.refuse('signed_out');
  end if;
end $$;

-- `fields` holds columns of app.groups, `version` among them.
create function app.save_group(group_id uuid, fields jsonb, most_groups integer) returns void
language plpgsql security definer set search_path = '' as $$
declare
  sent app.groups := jsonb_populate_record(null::app.groups, fields);
  digest text := md5(fields::text);
  stored app.groups;
  student uuid;
begin
  perform private.lock_planner();
  select * into stored from app.groups where user_id = app.user_id() and id = group_id;
  if stored.removed_at is not null then
    perform app.refuse('group_deleted');
  elsif digest = any (stored.digests) then
    return;
  elsif sent.version <> coalesce(stored.version, 0) + 1 then
    perform app.refuse(case when stored.id is null then 'not_found' else 'conflict' end);
  end if;
  for student in select unnest(sent.student_ids) order by 1 loop
    perform private.require_member(student);
  end loop;
  perform app.require_entitlement();
  if stored.id is null
    and (select count(*) from app.groups where user_id = app.user_id() and removed_at is null) >= most_groups
  then
    perform app.refuse('too_many_groups');
  end if;

  insert into app.groups as held (user_id, id, name, student_ids, meetings, minutes, digests)
  values (app.user_id(), group_id, sent.name, sent.student_ids, sent.meetings, sent.minutes, array[digest])
  on conflict (user_id, id) do update
  set name = sent.name, student_ids = sent.student_ids, meetings = sent.meetings, minutes = sent.minutes,
    version = sent.version, changes = held.changes + 1, digests = held.digests || digest;
end $$;

create function app.delete_group(group_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  is_removed boolean;
begin
  perform private.lock_planner();
  select removed_at is not null into is_removed from app.groups where user_id = app.user_id() and id = group_id;
  if not found then
    perform app.refuse('not_found');
  elsif is_removed then
    return;
  end if;
  perform app.require_entitlement();
  update app.groups
  set removed_at = now(), name = null, student_ids = '{}', meetings = '[]', digests = '{}', changes = changes + 1
  where user_id = app.user_id() and id = group_id;
end $$;

-- For what travels in each owned student's plan. The others are locked since one may be handed over now.
create function private.revise_owned_plans() returns void language plpgsql as $$
begin
  perform private.lock_records(app.team_students());
  update app.revisions set revision = revision + 1, plan_revision = revision + 1, printed_revision = revision + 1
  where student_id = any ((select app.owned_students())::uuid[]);
end $$;

-- `fields` holds `breaks` and `version`.
create function app.save_calendar(fields jsonb) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  sent app.calendars := jsonb_populate_record(null::app.calendars, fields);
  digest text := md5(fields::text);
  stored app.calendars;
begin
  perform private.lock_planner();
  select * into stored from app.calendars where user_id = app.user_id();
  if digest = any (stored.digests) then
    return app.user_id();
  elsif sent.version <> coalesce(stored.version, 0) + 1 then
    perform app.refuse('conflict');
  end if;
  perform app.require_entitlement();

  insert into app.calendars as held (user_id, breaks, digests) values (app.user_id(), sent.breaks, array[digest])
  on conflict (user_id) do update set breaks = sent.breaks, version = sent.version, digests = held.digests || digest;
  perform private.revise_owned_plans();
  return app.user_id();
end $$;

-- The student's owner, or null if the user is not on the team.
create function private.teammate_owning(student uuid) returns uuid language plpgsql stable as $$
begin
  return (
    select owner.user_id from app.members reader
    join app.members owner on owner.student_id = student and owner.role = 'owner' and owner.left_at is null
    where reader.student_id = student and reader.user_id = app.user_id() and reader.left_at is null);
end $$;

-- This and app.owner_reporting are all of someone else's planner that a teammate can read.
create function app.owner_breaks(student uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  return coalesce((select breaks from app.calendars where user_id = private.teammate_owning(student)), '[]');
end $$;

-- These two run with the user's rights. Each part of the sum only grows.
create function app.planner_cursor() returns text language plpgsql stable as $$
begin
  return app.epoch() || '.'
    || coalesce((select sum(changes) from app.groups), 0) + coalesce((select version from app.calendars), 0)
    + coalesce((select version from app.reporting), 0);
end $$;

create function app.planner() returns json language plpgsql stable as $$
begin
  return json_build_object(
    'groups', array(
      select to_json(g) from (
        select id, name, student_ids as "studentIds", meetings, minutes, version
        from app.groups where removed_at is null order by position) g),
    'calendar', coalesce(
      (select json_build_object('breaks', breaks, 'version', version) from app.calendars),
      '{"breaks": [], "version": 0}'),
    'reporting', coalesce(
      (select json_build_object('periods', periods, 'statusLabels', status_labels, 'version', version) from app.reporting),
      '{"periods": [], "statusLabels": {}, "version": 0}'));
end $$;

grant execute on function
  app.save_group, app.delete_group, app.save_calendar, app.owner_breaks, app.planner_cursor, app.planner
to :"app_role";
