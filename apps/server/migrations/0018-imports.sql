-- Importing a student's record from a file. Requests reach these tables only through functions.

create table private.imports (
  user_id uuid not null references private.users on delete cascade,
  id uuid not null,
  -- The file's name, which may hold a child's, and so goes when any of its students does.
  label text,
  imported_at timestamptz not null default clock_timestamp(),
  students integer not null default 0,
  goals integer not null default 0,
  entries integer not null default 0,
  was_undone boolean not null default false,
  primary key (user_id, id)
);

-- What one request added to one student. Entries name their batch, and the rest is listed in `parts`.
create table private.import_batches (
  id bigint generated always as identity primary key,
  student_id uuid not null references app.students on delete cascade,
  user_id uuid not null,
  import_id uuid not null,
  source text not null,
  -- True while all that the source holds is known to have reached this student.
  is_whole boolean not null default true,
  added_student boolean not null,
  -- Each as `table:id`, since the sender chooses ids, and one may also be the id of a row of another table.
  parts text[] not null default '{}',
  entries integer not null default 0,
  -- The rows of app.history with these revisions hold what it filled in.
  revisions int8range not null default 'empty',
  saved_at timestamptz not null default now(),
  is_undone boolean not null default false,
  foreign key (user_id, import_id) references private.imports on delete cascade
);
create index on private.import_batches (student_id);
create index on private.import_batches (user_id, import_id);

alter table private.imports enable row level security;
alter table private.import_batches enable row level security;

create function private.ids_among(parts text[], table_name text) returns uuid[] language sql immutable
return array(select split_part(part, ':', 2)::uuid from unnest(parts) part where starts_with(part, table_name || ':'));

create function private.forget_import_label() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update private.imports set label = null where (user_id, id) = (old.user_id, old.import_id) and label is not null;
  return null;
end $$;
create trigger forget_label after delete on private.import_batches
  for each row execute function private.forget_import_label();

-- Each list in `sent` holds columns of its table.
create function private.import_plan(student uuid, sent jsonb) returns void language plpgsql as $$
declare
  oldest record;
begin
  perform app.require_unarchived(student, (part ->> 'iep_id')::uuid)
  from jsonb_array_elements((sent -> 'goals') || (sent -> 'services') || (sent -> 'accommodations')) part;
  perform app.require_unarchived(student, iep_id) from app.goals where student_id = student and id in (
    select (part ->> 'goal_id')::uuid from jsonb_array_elements(sent -> 'objectives') part
    union select (part ->> 'id')::uuid from jsonb_array_elements(sent -> 'measured_goals') part);

  update app.ieps i set start_date = s.start_date, end_date = s.end_date, dates_assumed = s.dates_assumed
  from jsonb_populate_recordset(null::app.ieps, sent -> 'redated_ieps') s
  where (i.student_id, i.id) = (student, s.id) and i.dates_assumed and i.archived_at is null;
  -- The new version stops an editor that is open on the old one from removing what is added.
  update app.goals g set version = version + 1, updated_at = now()
  where student_id = student and id in (select (o ->> 'goal_id')::uuid from jsonb_array_elements(sent -> 'objectives') o);
  update app.goals g set measure = s.measure, unit = coalesce(g.unit, s.unit), version = g.version + 1, updated_at = now()
  from jsonb_populate_recordset(null::app.goals, sent -> 'measured_goals') s
  where (g.student_id, g.id) = (student, s.id) and g.measure is null;

  if (select count(*) from app.ieps where student_id = student and archived_at is null)
    + (select count(*) from jsonb_array_elements(sent -> 'ieps') i where i ->> 'archived_at' is null) > 1
  then
    perform app.refuse('other_iep_active');
  end if;
  select min(position) as position, min(start_date) as start_date into oldest from app.ieps where student_id = student;
  insert into app.ieps (id, student_id, position, start_date, end_date, dates_assumed, archived_at)
  overriding system value
  select s.id, student,
    case when s.start_date < oldest.start_date then oldest.position - 1 - count(*) over () + row_number() over ()
      else nextval(pg_get_serial_sequence('app.ieps', 'position')) end,
    s.start_date, s.end_date, s.dates_assumed, case when s.archived_at > now() then now() else s.archived_at end
  from jsonb_populate_recordset(null::app.ieps, sent -> 'ieps') s;

  insert into app.goals (id, student_id, iep_id, title, text, area, measure, unit, direction, baseline, target, mastery,
    tracks_prompts, steps, intervals, instruction_changes, instructions, data_schedule, start_date, due_date, status,
    carried_from_id)
  select id, student, iep_id, title, text, area, measure, unit, direction, baseline, target, mastery,
    tracks_prompts, steps, intervals, instruction_changes, instructions, data_schedule, start_date, due_date, status,
    carried_from_id
  from jsonb_populate_recordset(null::app.goals, sent -> 'goals');
  insert into app.objectives (id, student_id, goal_id, position, text, baseline, target, due_date, source, status)
  select id, student, goal_id,
    row_number() over (partition by goal_id order by ordinality)
      + (select coalesce(max(position), -1) from app.objectives o where (o.student_id, o.goal_id) = (student, s.goal_id)),
    text, baseline, target, due_date, source, status
  from jsonb_populate_recordset(null::app.objectives, sent -> 'objectives') with ordinality s;
  insert into app.services (id, student_id, iep_id, name, provider_role, terms, end_date)
  select id, student, iep_id, name, provider_role, terms, end_date
  from jsonb_populate_recordset(null::app.services, sent -> 'services');
  insert into app.accommodations (id, student_id, iep_id, text, retired)
  select id, student, iep_id, text, retired
  from jsonb_populate_recordset(null::app.accommodations, sent -> 'accommodations');
  insert into app.comments (id, student_id, goal_id, date, text, author_id, author_role, author_label)
  select id, student, goal_id, date, text, app.user_id(), author_role, author_label
  from jsonb_populate_recordset(null::app.comments, sent -> 'comments');

  if exists (select from jsonb_populate_recordset(null::app.reports, sent -> 'reports') where issued_at > now()) then
    perform app.refuse('future_date');
  end if;
  -- Below every revision, so they are listed after what is issued here, and in the order given.
  insert into app.reports (id, student_id, "from", "to", language, issued_at, issued_by, status, ended_at,
    supersedes_id, review_mark, revision)
  select id, student, "from", "to", language, issued_at, issued_by, status, case when status <> 'issued' then issued_at end,
    supersedes_id, review_mark, -ordinality
  from jsonb_populate_recordset(null::app.reports, sent -> 'reports') with ordinality;
exception when unique_violation or foreign_key_violation then
  perform app.refuse('not_found');
end $$;

-- Saves all but the entries and files, which follow in the same transaction under the `batch` that it returns.
-- That is null when there is nothing to add.
create function app.begin_import(import uuid, student uuid, sent jsonb) returns json
language plpgsql security definer set search_path = '' as $$
declare
  me uuid := app.user_id();
  is_new boolean := sent ->> 'student' is not null;
  earlier private.import_batches;
  batch bigint;
  first_revision bigint;
begin
  -- A new student has no record to lock, and two tabs may be adding them.
  perform private.lock_planner();
  select * into earlier from private.import_batches b
  where (b.user_id, b.source) = (me, sent ->> 'source') and b.student_id = any (app.owned_students())
    and ((b.student_id, b.import_id) = (student, import)
      or is_new and b.added_student and b.is_whole and not sent -> 'seen_student_ids' ? b.student_id::text)
  order by b.student_id <> student, b.id limit 1;
  if found then
    return json_build_object('id', earlier.student_id,
      'addedEntries', case when earlier.import_id = import then earlier.entries else 0 end);
  end if;

  if not is_new then
    perform private.require_owner(student);
  end if;
  perform app.require_entitlement();
  if is_new then
    insert into app.students (id, first_name, last_initial, grade, school, external_id)
    select student, first_name, last_initial, grade, school, external_id
    from jsonb_populate_record(null::app.students, sent -> 'student') on conflict do nothing;
    if not found then
      perform private.require_owner(student);
      perform app.refuse('import_outdated');
    end if;
    insert into app.student_notes values (student, sent -> 'student' ->> 'note');
  elsif exists (select from private.import_batches where student_id = student and source = sent ->> 'source' and is_whole) then
    return json_build_object('id', student, 'addedEntries', 0);
  elsif sent -> 'goals' <> '[]' and (sent ->> 'goals_seen')::integer
    <> (select count(*) from app.goals where student_id = student and removed_at is null)
  then
    perform app.refuse('import_outdated');
  end if;

  select revision into first_revision from app.revisions where student_id = student;
  perform private.import_plan(student, sent);
  insert into app.imported_corrections (student_id, import_id, correction)
  select student, import, correction from jsonb_array_elements(sent -> 'corrections') with ordinality s (correction, place)
  where correction::text not in (select c.correction::text from app.imported_corrections c where student_id = student)
  order by place;

  insert into private.imports as held (user_id, id, label, students, goals)
  values (me, import, sent ->> 'label', is_new::integer, jsonb_array_length(sent -> 'goals'))
  on conflict (user_id, id) do update set students = held.students + excluded.students, goals = held.goals + excluded.goals;
  insert into private.import_batches (student_id, user_id, import_id, source, added_student, revisions, parts)
  select student, me, import, sent ->> 'source', is_new, int8range(first_revision, revision, '(]'), array(
    select list || ':' || (part ->> 'id')::uuid
    from unnest('{ieps, goals, objectives, services, accommodations, comments, reports}'::text[]) list,
      jsonb_array_elements(sent -> list) part)
  from app.revisions where student_id = student returning id into batch;
  return json_build_object('id', student, 'addedEntries', 0, 'batch', batch);
end $$;

-- Only the transaction that began a batch can add to it, so the checks made then still hold.
create function private.open_batch(batch bigint) returns private.import_batches language plpgsql as $$
declare
  begun private.import_batches;
begin
  select * into begun from private.import_batches where id = batch and user_id = app.user_id() and saved_at = now();
  if not found then
    perform app.refuse('not_found');
  end if;
  return begun;
end $$;

-- Returns how many were added. They share one revision, since raising it for each takes quadratic time.
create function app.import_entries(batch bigint, sent json) returns integer
language plpgsql security definer set search_path = '' as $$
declare
  begun private.import_batches := private.open_batch(batch);
  next_revision bigint;
  kind record;
  latest app.entries;
  total integer := 0;
begin
  update app.revisions set revision = revision + 1 where student_id = begun.student_id returning revision into next_revision;
  for kind in
    with added as (
      insert into app.entries as e (id, student_id, iep_id, session_id, goal_id, objective_id, measure, session_date,
        recorded_at, value, correct, attempts, marks, steps, count, observed_minutes, prompt_level, sdi_minutes,
        service_id, missed_reason, missed_minutes, makes_up_id, accommodation_ids, note, author_id, author_role,
        author_label, void_reason, revision, import_batch, import_key)
      select id, begun.student_id, "iepId", "sessionId", "goalId", "objectiveId", measure, "sessionDate",
        "recordedAt", value, correct, attempts, marks, steps, count, "observedMinutes", "promptLevel", "sdiMinutes",
        "serviceId", "missedReason", "missedMinutes", "makesUpId", "accommodationIds", note, begun.user_id, "authorRole",
        "authorLabel", "voidReason", next_revision, batch,
        md5(row(coalesce("objectiveId", "goalId"), "sessionDate", value, attempts, "observedMinutes", "sdiMinutes",
          "missedReason", case when value is null and "sdiMinutes" = 0 then note end, occurrence)::text)::uuid
      from json_to_recordset(sent) s (id uuid, "iepId" uuid, "sessionId" uuid, "goalId" uuid, "objectiveId" uuid,
        measure text, "sessionDate" date, "recordedAt" timestamptz, value float8, correct integer, attempts integer,
        marks text, steps text[], count integer, "observedMinutes" float8, "promptLevel" text, "sdiMinutes" integer,
        "serviceId" uuid, "missedReason" text, "missedMinutes" integer, "makesUpId" uuid, "accommodationIds" uuid[],
        note text, "authorRole" text, "authorLabel" text, "voidReason" text, occurrence integer)
      on conflict (student_id, import_key) where import_key is not null do nothing
      returning e as entry, iep_id, goal_id, objective_id, measure, service_id, accommodation_ids, session_date)
    -- The latest of each kind stands for the rest.
    select distinct on (iep_id, goal_id, objective_id, measure, service_id, accommodation_ids)
      entry, iep_id, (select count(*) from added) as total
    from added order by iep_id, goal_id, objective_id, measure, service_id, accommodation_ids, session_date desc
  loop
    -- A score from before its goal had a measure has none.
    latest := kind.entry;
    latest.measure := coalesce(latest.measure, (select measure from app.goals where id = latest.goal_id));
    perform private.check_entry(latest);
    if 'ieps:' || kind.iep_id <> all (begun.parts) then
      perform app.require_unarchived(begun.student_id, kind.iep_id);
    end if;
    total := kind.total;
  end loop;
  update app.revisions set entries_added = entries_added + total where student_id = begun.student_id;
  perform private.count_entries(begun.student_id, 0);
  update private.import_batches set entries = entries + total where id = batch;
  update private.imports set entries = entries + total where (user_id, id) = (begun.user_id, begun.import_id);
  return total;
exception when unique_violation or foreign_key_violation or check_violation then
  perform app.refuse('not_found');
end $$;

create function app.import_report_file(batch bigint, report uuid, file_name text, pdf bytea, model json) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into app.report_files values ((private.open_batch(batch)).student_id, report, file_name, pdf, model);
end $$;

create function app.imports() returns json language sql stable security definer set search_path = ''
return to_json(array(
  select json_build_object(
    'id', i.id, 'label', case when b.are_owned then i.label end, 'importedAt', app.instant(i.imported_at),
    'students', i.students, 'goals', i.goals, 'entries', i.entries,
    'studentIds', coalesce(b.standing, '{}'), 'isUndone', i.was_undone and b.standing is null)
  from private.imports i, app.owned_students() owned, lateral (
    select bool_and(student_id = any (owned)) as are_owned,
      array_agg(distinct student_id) filter (where not is_undone and student_id = any (owned)) as standing
    from private.import_batches where (user_id, import_id) = (i.user_id, i.id)) b
  where i.user_id = app.user_id() order by i.imported_at desc limit 100));

grant execute on function app.begin_import, app.import_entries, app.import_report_file, app.imports to :"app_role";
