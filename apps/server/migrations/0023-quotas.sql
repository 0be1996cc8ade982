-- How much one account or student may hold. Each is far above real use, and stops a runaway from filling the disk.

create function private.most(thing text) returns bigint language sql immutable
return case thing
  when 'students' then 5000
  when 'ieps' then 100
  when 'goals' then 2000
  when 'entries' then 250000
  when 'report_bytes' then 200 * 1024 * 1024
end;

create function private.keep_within(thing text, held bigint) returns void language plpgsql as $$
begin
  if held > private.most(thing) then
    perform app.refuse('too_many_' || thing);
  end if;
end $$;

create function private.check_quota() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  case tg_argv[0]
    when 'students' then
      perform private.keep_within('students', count(*)) from app.members
      where user_id = app.user_id() and role = 'owner' and left_at is null;
    when 'ieps' then
      perform private.keep_within('ieps', count(*)) from app.ieps where student_id = new.student_id;
    when 'goals' then
      perform private.keep_within('goals', count(*)) from app.goals where student_id = new.student_id;
    when 'report_bytes' then
      perform private.keep_within('report_bytes', sum(octet_length(pdf)::bigint + pg_column_size(model))::bigint)
      from app.report_files where student_id = new.student_id;
  end case;
  return null;
end $$;
-- Triggers fire in the order of their names, and `start_record` makes the owner a member.
create trigger within_quota after insert on app.students for each row execute function private.check_quota('students');
create trigger within_quota after insert on app.ieps for each row execute function private.check_quota('ieps');
create trigger within_quota after insert on app.goals for each row execute function private.check_quota('goals');
create trigger within_quota after insert on app.report_files
  for each row execute function private.check_quota('report_bytes');

-- Entries are counted only once enough have ever been added, so that saving one costs nothing more.
create function private.count_entries(student uuid, coming integer) returns void language sql
return private.keep_within('entries', (select count(*) + coming from app.entries where student_id = student));
