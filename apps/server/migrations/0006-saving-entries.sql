-- Saving, deleting and voiding an entry, each as one statement. The first two run under the policies.

-- Whether this user's write is already stored. It looks past the policies, because a repeat is acknowledged
-- even after its author has left the team. `fields` holds columns of app.entries, which some version must match.
-- Locking the row is a write, so a repeat's commit waits for a synchronous standby, which may still lack the entry.
create function app.entry_was_saved(student uuid, entry uuid, fields jsonb) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  stored app.entries;
begin
  select * into stored from app.entries where id = entry and author_id = app.user_id() for key share;
  if not found or stored.student_id <> student then
    return false;
  end if;
  return jsonb_populate_record(stored, fields) = stored
    or exists (
      select from app.history h, jsonb_populate_record(null::app.entries, h.previous) earlier
      where h.student_id = student and h.row_id = entry and h.table_name = 'entries'
        and jsonb_populate_record(earlier, fields) = earlier);
end $$;

create function app.entry_was_deleted(student uuid, entry uuid) returns boolean
language sql security definer set search_path = ''
return exists (
  select from app.entries
  where id = entry and student_id = student and author_id = app.user_id() and deleted_at is not null for key share);

-- Says why an entry could not be changed, without telling a hidden one from a missing one.
create function app.refuse_entry_change(student uuid, entry uuid) returns void language sql
return app.refuse(
  case when exists (select from app.entries where id = entry and student_id = student)
  then 'not_author' else 'not_found' end);

-- A stored entry's version 1 is acknowledged whatever it says. Returns true if it said something else.
create function app.save_entry(student uuid, entry uuid, fields jsonb) returns boolean language plpgsql as $$
declare
  sent app.entries := jsonb_populate_record(null::app.entries, fields);
begin
  perform app.lock_record(student);
    if app.entry_was_saved(student, entry, case when sent.version = 1 then '{}' else fields end) then
    return not app.entry_was_saved(student, entry, fields);
  end if;
  if sent.version = 1 then
    insert into app.entries (id, student_id, iep_id, session_id, goal_id, objective_id, measure, session_date,
      recorded_at, value, correct, attempts, marks, steps, count, observed_minutes, prompt_level,
      sdi_minutes, service_id, missed_reason, missed_minutes, makes_up_id, accommodation_ids, note)
    values (entry, student, sent.iep_id, sent.session_id, sent.goal_id, sent.objective_id, sent.measure,
      sent.session_date, sent.recorded_at, sent.value, sent.correct, sent.attempts, sent.marks, sent.steps,
      sent.count, sent.observed_minutes, sent.prompt_level, sent.sdi_minutes, sent.service_id, sent.missed_reason,
      sent.missed_minutes, sent.makes_up_id, sent.accommodation_ids, sent.note)
    on conflict do nothing;
  else
    update app.entries
    set iep_id = sent.iep_id, session_id = sent.session_id, goal_id = sent.goal_id,
      objective_id = sent.objective_id, measure = sent.measure, session_date = sent.session_date,
      recorded_at = sent.recorded_at, value = sent.value, correct = sent.correct, attempts = sent.attempts,
      marks = sent.marks, steps = sent.steps, count = sent.count, observed_minutes = sent.observed_minutes,
      prompt_level = sent.prompt_level, sdi_minutes = sent.sdi_minutes, service_id = sent.service_id,
      missed_reason = sent.missed_reason, missed_minutes = sent.missed_minutes, makes_up_id = sent.makes_up_id,
      accommodation_ids = sent.accommodation_ids, note = sent.note, version = sent.version
    where id = entry and student_id = student;
  end if;
  if not found then
        perform app.refuse_entry_change(student, entry);
  end if;
  return false;
end $$;

create function app.delete_entry(student uuid, entry uuid) returns void language plpgsql as $$
begin
  perform app.lock_record(student);
  if app.entry_was_deleted(student, entry) then
    return;
  end if;
  update app.entries set deleted_at = now() where id = entry and student_id = student;
  if not found then
    perform app.refuse_entry_change(student, entry);
  end if;
end $$;

-- A null reason lifts the void. The version stays, since it counts the author's writes, some perhaps unsent.
create function app.void_entry(student uuid, entry uuid, reason text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  stored record;
begin
  perform private.require_owner(student);
  select e.void_reason, i.archived_at into stored
  from app.entries e join app.ieps i on i.id = e.iep_id
  where e.id = entry and e.student_id = student and e.deleted_at is null;
  if not found then
    perform app.refuse('not_found');
  elsif stored.void_reason is not distinct from reason then
    return;
  elsif stored.archived_at is not null then
    perform app.refuse('archived');
  end if;
  perform app.require_entitlement();
  update app.entries set void_reason = reason where id = entry;
end $$;

grant execute on function
  app.entry_was_saved, app.entry_was_deleted, app.refuse_entry_change, app.save_entry, app.delete_entry,
  app.void_entry
to :"app_role";
