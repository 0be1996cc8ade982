-- Undoing an import. What it added goes without a trace, unless people have changed it or built on it since.

create function private.was_changed(student uuid, part uuid, since bigint default 0) returns boolean language sql stable
return exists (select from app.history where student_id = student and row_id = part and revision >= since);

-- Puts back the assumed dates and missing measures that the batch filled in.
create function private.unfill_plan(batch private.import_batches) returns void language plpgsql as $$
declare
  student uuid := batch.student_id;
  filled app.history;
  iep app.ieps;
  goal app.goals;
begin
  for filled in
    select distinct on (row_id) * from app.history where student_id = student and revision <@ batch.revisions
      and not private.was_changed(student, row_id, upper(batch.revisions)) order by row_id, revision
  loop
    if filled.table_name = 'ieps' then
      iep := jsonb_populate_record(null::app.ieps, filled.previous);
      update app.ieps set start_date = iep.start_date, end_date = iep.end_date, dates_assumed = true
      where id = iep.id and not exists (
        select from app.entries e where student_id = student and iep_id = iep.id and deleted_at is null
          and session_date not between iep.start_date and iep.end_date and session_date between start_date and end_date
      ) and not exists (
        select from app.goals g where student_id = student and iep_id = iep.id and removed_at is null
          and coalesce(g.due_date, iep.end_date) <= coalesce(g.start_date, iep.start_date));
    else
      goal := jsonb_populate_record(null::app.goals, filled.previous);
      update app.goals set measure = goal.measure, unit = goal.unit, version = version + 1
      where id = goal.id and not exists (
        select from app.entries where student_id = student and goal_id = goal.id and measure is distinct from goal.measure);
    end if;
    if found then
      delete from app.history where (student_id, table_name, row_id) = (student, filled.table_name, filled.row_id)
        and revision >= lower(batch.revisions);
    end if;
  end loop;
end $$;

-- Whether a record holds anything but the student and IEPs that this batch added, as it added them.
create function private.holds_more(batch private.import_batches) returns boolean language sql stable
return exists (
  select from (
    select student_id from app.entries
    union all select student_id from app.goals
    union all select student_id from app.services
    union all select student_id from app.accommodations
    union all select student_id from app.reviews
    union all select student_id from app.reports
    union all select student_id from app.imported_corrections
    union all select student_id from app.history
    union all select student_id from app.family
    union all select student_id from app.invites where status = 'pending'
    union all select student_id from app.members where role <> 'owner' and left_at is null
    union all select student_id from app.ieps where 'ieps:' || id <> all (batch.parts)
    union all select unnest(student_ids) from app.groups where user_id = batch.user_id
  ) held where student_id = batch.student_id);

create function private.undo_batch(batch private.import_batches) returns void language plpgsql as $$
declare
  student uuid := batch.student_id;
  its_ieps uuid[] := private.ids_among(batch.parts, 'ieps');
  its_goals uuid[] := private.ids_among(batch.parts, 'goals');
  its_objectives uuid[] := private.ids_among(batch.parts, 'objectives');
  its_services uuid[] := private.ids_among(batch.parts, 'services');
  its_accommodations uuid[] := private.ids_among(batch.parts, 'accommodations');
  its_comments uuid[] := private.ids_among(batch.parts, 'comments');
  its_reports uuid[] := private.ids_among(batch.parts, 'reports');
  -- An archived IEP can't be changed, unless it came that way.
  frozen uuid[] := array(
    select id from app.ieps where student_id = student and archived_at is not null
      and (id <> all (its_ieps) or private.was_changed(student, id)));
  changed uuid[];
  in_use uuid[];
  goal uuid;
begin
  with gone as (
    delete from app.entries where student_id = student and import_batch = batch.id and iep_id <> all (frozen)
      and (deleted_at is not null or id not in (select row_id from app.history where student_id = student))
    returning id, deleted_at)
  delete from app.history where student_id = student and table_name = 'entries'
    and row_id = any (array(select id from gone where deleted_at is not null));

  changed := array(
    select distinct row_id from app.history where student_id = student and table_name || ':' || row_id = any (batch.parts));
  delete from app.imported_corrections where student_id = student and import_id = batch.import_id;
  delete from app.comments where student_id = student and id = any (its_comments)
    and (removed_at is not null or id <> all (changed));
  -- Reports name those that they replace, so they stay or go together. An imported one ended when it was issued.
  delete from app.reports where student_id = student and id = any (its_reports) and not exists (
    select from app.reports r where student_id = student
      and (r.id = any (its_reports) and r.ended_at > r.issued_at
        or r.id <> all (its_reports) and r.supersedes_id = any (its_reports)));

  in_use := array(
    select part from (
      select unnest(array[goal_id, objective_id, service_id] || accommodation_ids) from app.entries where student_id = student
      union select goal_id from app.comments where student_id = student
      union select unnest(goal_ids) from app.links where student_id = student and revoked_at is null
      union select (jsonb_array_elements(goals) ->> 'goalId')::uuid from app.reviews where student_id = student
    ) used (part) where part is not null);
  delete from app.services where student_id = student and id = any (its_services)
    and id <> all (in_use) and iep_id <> all (frozen) and (removed_at is not null or id <> all (changed));
  delete from app.accommodations where student_id = student and id = any (its_accommodations)
    and id <> all (in_use) and iep_id <> all (frozen) and (removed_at is not null or id <> all (changed));
  -- Those of an imported goal stay or go with it.
  delete from app.objectives o using app.goals g
  where o.student_id = student and o.id = any (its_objectives) and o.id <> all (in_use)
    and g.id = o.goal_id and g.id <> all (its_goals)
    and g.iep_id <> all (frozen) and not private.was_changed(student, g.id, upper(batch.revisions));
  for goal in
    select id from app.goals where student_id = student and id = any (its_goals) and id <> all (in_use)
      and iep_id <> all (frozen) and (removed_at is not null or id <> all (changed)) order by position desc
  loop
    delete from app.goals where id = goal
      and not exists (select from app.goals where student_id = student and carried_from_id = goal);
  end loop;
  perform private.unfill_plan(batch);

  -- A student always has an IEP.
  delete from app.ieps i where student_id = student and id = any (its_ieps) and id <> all (changed)
    and not (batch.added_student and position = (select max(position) from app.ieps where student_id = student))
    and not exists (
      select from (
        select student_id, iep_id from app.entries
        union all select student_id, iep_id from app.goals
        union all select student_id, iep_id from app.services
        union all select student_id, iep_id from app.accommodations
      ) held where (student_id, iep_id) = (student, i.id));
  delete from app.history where student_id = student and table_name || ':' || row_id in (
    select unnest(batch.parts)
    except select 'ieps:' || id from app.ieps where student_id = student
    except select 'goals:' || id from app.goals where student_id = student
    except select 'objectives:' || id from app.objectives where student_id = student
    except select 'services:' || id from app.services where student_id = student
    except select 'accommodations:' || id from app.accommodations where student_id = student
    except select 'comments:' || id from app.comments where student_id = student);
end $$;

create function app.undo_import(import uuid, student uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  batch private.import_batches;
  batches private.import_batches[];
  added text[] := '{}';
  named app.students;
begin
  perform private.lock_planner();
  perform private.require_owner(student);
  batches := array(
    select b from private.import_batches b where (user_id, import_id, student_id) = (app.user_id(), import, student)
    order by id desc);
  if cardinality(batches) = 0 then
    perform app.refuse('not_found');
  end if;
  select * into named from app.students where id = student;

  foreach batch in array batches loop
    added := added || batch.parts;
    continue when batch.is_undone;
    perform app.require_entitlement();
    perform private.undo_batch(batch);
    -- Another import may have skipped what has just gone.
    update private.import_batches set is_whole = false, is_undone = is_undone or id = batch.id where student_id = student;
    update private.imports set was_undone = true where (user_id, id) = (app.user_id(), import);
    update app.revisions set revision = revision + 1, plan_revision = revision + 1, printed_revision = revision + 1,
      reset_revision = revision + 1
    where student_id = student;
    if batch.added_student and not private.holds_more(batch) then
      perform private.erase_student(student);
    end if;
  end loop;

  return json_build_object(
    'firstName', named.first_name, 'lastInitial', named.last_initial,
    'keptStudent', batch.added_student and exists (select from app.students where id = student),
    'keptGoals', (
      select count(*) from app.goals where student_id = student and 'goals:' || id = any (added) and removed_at is null),
    'keptEntries', (
      select count(*) from app.entries where student_id = student and deleted_at is null
        and import_batch = any (array(select id from unnest(batches)))),
    'keptOthers', (
      select count(*) from (
        select student_id, 'services:' || id as part from app.services where removed_at is null
        union all select student_id, 'accommodations:' || id from app.accommodations where removed_at is null
        union all select student_id, 'comments:' || id from app.comments where removed_at is null
        union all select student_id, 'reports:' || id from app.reports
      ) held where student_id = student and part = any (added)));
end $$;

grant execute on function app.undo_import to :"app_role";
