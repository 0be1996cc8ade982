-- What every change leaves behind, whoever makes it: a new revision, and the version that it replaced.

create function private.start_record() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- After the insert, which may have waited for the deletion to commit.
  if exists (select from private.deleted_students where id = new.id) then
    perform app.refuse('not_found');
  end if;
  insert into app.revisions (student_id) values (new.id);
  if app.user_id() is not null then
    insert into app.members (student_id, user_id, role) values (new.id, app.user_id(), 'owner');
  end if;
  return null;
end $$;
create trigger start_record after insert on app.students for each row execute function private.start_record();

create function private.revise_plan() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  changed jsonb := to_jsonb(coalesce(new, old));
  student uuid := coalesce(changed ->> 'student_id', changed ->> 'id');
  -- What has a history is also what reports print.
  has_history boolean := tg_nargs > 0;
  next_revision bigint;
begin
  if new is not distinct from old then
    return null;
  end if;
  update app.revisions set revision = revision + 1, plan_revision = revision + 1,
    printed_revision = case when has_history then revision + 1 else printed_revision end
  where student_id = student returning revision into next_revision;
  if tg_op = 'UPDATE' and has_history and exists (select from app.students where id = student) then
    insert into app.history (student_id, row_id, revision, table_name, previous, replaced_by)
    values (student, old.id, next_revision, tg_table_name, to_jsonb(old), app.user_id());
  end if;
  return null;
end $$;
create trigger revise after update on app.students
  for each row execute function private.revise_plan('with history');
create trigger revise after insert or update or delete on app.ieps
  for each row execute function private.revise_plan('with history');
create trigger revise after insert or update or delete on app.goals
  for each row execute function private.revise_plan('with history');
create trigger revise after insert or update or delete on app.objectives
  for each row execute function private.revise_plan('with history');
create trigger revise after insert or update or delete on app.services
  for each row execute function private.revise_plan('with history');
create trigger revise after insert or update or delete on app.accommodations
  for each row execute function private.revise_plan('with history');
-- No history, which the owner can read and which would hold the secret's hash.
create trigger revise after insert or update or delete on app.links
  for each row execute function private.revise_plan();
create trigger revise after insert or update or delete on app.members
  for each row execute function private.revise_plan();
create trigger revise after insert or update or delete on app.family
  for each row execute function private.revise_plan();
create trigger revise after insert or update of status or delete on app.invites
  for each row execute function private.revise_plan();
create trigger revise after insert or update or delete on app.student_notes
  for each row execute function private.revise_plan();

create function private.revise_entry() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  added bigint;
begin
  update app.revisions set revision = revision + 1, entries_added = entries_added + (tg_op = 'INSERT')::integer
  where student_id = new.student_id returning revision, entries_added into new.revision, added;
  if tg_op = 'UPDATE' then
    -- Deleting a student deletes its members too, which clears the authors of entries that are about to go.
    if not exists (select from app.students where id = old.student_id) then
      return null;
    end if;
    insert into app.history (student_id, row_id, revision, table_name, previous, replaced_by)
    values (old.student_id, old.id, new.revision, tg_table_name, to_jsonb(old), app.user_id());
  elsif added > private.most('entries') then
    perform private.count_entries(new.student_id, 1);
  end if;
  return new;
end $$;
-- Requests cannot set `revision`. private.disown_entries does.
create trigger revise before update on app.entries
  for each row when (new.revision = old.revision) execute function private.revise_entry();
-- An import raises the revision once for many entries.
create trigger revise_new before insert on app.entries
  for each row when (new.import_batch is null) execute function private.revise_entry();

-- What the foreign key and the trigger above would do for a deleted account, but raising the revision once.
-- Raising it for each entry takes quadratic time.
create function private.disown_entries() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  latest bigint;
begin
  select revision into latest from app.revisions r join app.students s on s.id = r.student_id
  where s.id = old.student_id for no key update of r;
  if found then
    with written as (
      select id, to_jsonb(e) as previous, latest + row_number() over (order by revision) as revision
      from app.entries e where student_id = old.student_id and author_id = old.user_id),
    kept as (
      insert into app.history (student_id, row_id, revision, table_name, previous, replaced_by)
      select old.student_id, id, revision, 'entries', previous, app.user_id() from written),
    disowned as (update app.entries e set author_id = null, revision = w.revision from written w where e.id = w.id)
    update app.revisions set revision = latest + (select count(*) from written) where student_id = old.student_id;
  end if;
  return old;
end $$;
create trigger disown_entries before delete on app.members for each row execute function private.disown_entries();

create function private.name_member() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  select nullif(name, '') into new.display_name from private.users where id = new.user_id for share;
  if not found then
    perform app.refuse('signed_out');
  end if;
  return new;
end $$;
create trigger name_member before insert on app.members for each row execute function private.name_member();
create trigger name_member before insert on app.family for each row execute function private.name_member();

create function private.rename_member() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- In a fixed order, so that two teammates who rename themselves at once cannot deadlock.
  perform private.lock_records(array(
    select student_id from app.members where user_id = new.id
    union select student_id from app.family where user_id = new.id));
  update app.members set display_name = nullif(new.name, '') where user_id = new.id;
  update app.family set display_name = nullif(new.name, '') where user_id = new.id;
  return null;
end $$;
create trigger rename_member after update of name on private.users
  for each row when (new.name <> old.name) execute function private.rename_member();
