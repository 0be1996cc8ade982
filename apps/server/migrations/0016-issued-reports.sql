-- Issued reports, and the family who can read them. No request can change a report, but to end it.

create table app.reports (
  id uuid primary key,
  student_id uuid not null references app.students on delete cascade,
  "from" date not null,
  "to" date not null check ("to" >= "from"),
  language text not null,
  issued_at timestamptz not null default now(),
  -- A name and not an account, since the report must read the same whatever becomes of its issuer.
  issued_by text not null,
  status text not null default 'issued' check (status in ('issued', 'superseded', 'withdrawn')),
  -- When family stopped seeing it.
  ended_at timestamptz check ((ended_at is null) = (status = 'issued')),
  supersedes_id uuid,
  review_mark text,
  -- The record's revision just before this report was added.
  revision bigint not null default 0,
  unique (student_id, id),
  foreign key (student_id, supersedes_id) references app.reports (student_id, id)
);

-- Apart from the report, so that no plan, trigger or history row ever handles the bytes.
create table app.report_files (
  student_id uuid not null,
  report_id uuid not null,
  file_name text not null,
  pdf bytea not null,
  model json not null,
  primary key (student_id, report_id),
  foreign key (student_id, report_id) references app.reports (student_id, id) on delete cascade
);

alter table app.reports enable row level security;
create policy team_reads on app.reports for select using (student_id = any ((select app.team_students())::uuid[]));
create policy family_reads on app.reports for select
  using (student_id = any ((select app.family_students())::uuid[]) and status = 'issued');
alter table app.report_files enable row level security;
create policy goes_with_report on app.report_files for select
  using (exists (select from app.reports r where (r.student_id, r.id) = (report_files.student_id, report_id)));
grant select on app.reports, app.report_files to :"app_role";

create trigger revise after insert or update or delete on app.reports
  for each row execute function private.revise_plan();

-- A parent who has yet to be emailed that a report is ready. It does not say about whom.
create table private.report_notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references private.users on delete cascade,
  queued_at timestamptz not null default now(),
  due_at timestamptz not null default now()
);
create index on private.report_notices (due_at);
create index on private.report_notices (user_id);
alter table private.report_notices enable row level security;

-- Whether a report made from the record at this cursor could print something that no longer holds.
create function private.is_outdated(student uuid, since_scope text, since bigint) returns boolean
language plpgsql stable as $$
begin
  return not exists (
      select from app.caseload c join app.revisions r using (student_id)
      where student_id = student and c.scope = since_scope and since between r.printed_revision and r.revision)
    or exists (select from app.entries where student_id = student and revision > since);
end $$;

-- `fields` holds columns of app.reports, and `file_name`. A repeat changes nothing, and tells nobody.
create function app.issue_report(
  student uuid, report uuid, since_scope text, since bigint, fields jsonb, pdf bytea, model json, most_reports integer
) returns void language plpgsql security definer set search_path = '' as $$
declare
  sent app.reports := jsonb_populate_record(null::app.reports, fields);
  earlier_status text;
begin
  perform private.require_owner(student);
  if exists (select from app.reports where student_id = student and id = report) then
    return;
  end if;
  perform app.require_entitlement();
  select status into earlier_status from app.reports where student_id = student and id = sent.supersedes_id;
  if sent.supersedes_id is not null and not found then
    perform app.refuse('not_found');
  elsif earlier_status <> 'issued' then
    perform app.refuse('report_ended');
  elsif private.is_outdated(student, since_scope, since) then
    perform app.refuse('report_outdated');
  elsif exists (
    select from app.reports where student_id = student and status = 'issued' and revision >= since
      and ("from", "to", language) = (sent."from", sent."to", sent.language)
  ) then
    perform app.refuse('report_just_issued');
  elsif (select count(*) from app.reports where student_id = student) >= most_reports then
    perform app.refuse('too_many_reports');
  end if;

  update app.reports set status = 'superseded', ended_at = now() where id = sent.supersedes_id;
  insert into app.reports (id, student_id, "from", "to", language, issued_by, supersedes_id, review_mark, revision)
  select report, student, sent."from", sent."to", sent.language, coalesce(m.display_name, 'Case manager'),
    sent.supersedes_id, sent.review_mark, r.revision
  from app.members m join app.revisions r using (student_id) where student_id = student and m.user_id = app.user_id()
  on conflict do nothing;
  if not found then
    perform app.refuse('not_found');
  end if;
  insert into app.report_files values (student, report, fields ->> 'file_name', pdf, model);
  insert into private.report_notices (user_id) select user_id from app.family where student_id = student;
end $$;

-- Needs no entitlement: a report that went out by mistake must always be possible to take back.
create function app.withdraw_report(student uuid, report uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_owner(student);
  update app.reports set status = 'withdrawn', ended_at = coalesce(ended_at, now())
  where student_id = student and id = report;
  if not found then
    perform app.refuse('not_found');
  end if;
end $$;

-- All that family can learn of a student's row. A policy would show them its other columns too.
create function app.children() returns table (id uuid, first_name text, last_initial text)
language sql stable security definer set search_path = ''
begin atomic
  select id, first_name, last_initial from app.students where id = any ((select app.family_students())::uuid[]);
end;

-- The owner ends a parent's access, or the parent does. Neither needs an entitlement.
create function app.remove_family(student uuid, parent uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if parent = app.user_id() and student = any (app.family_students()) then
    perform private.lock_records(array[student]);
  else
    perform private.require_owner(student);
  end if;
  delete from app.family where student_id = student and user_id = parent;
  if not found then
    perform app.refuse('not_found');
  end if;
end $$;

grant execute on function app.issue_report, app.withdraw_report, app.children, app.remove_family to :"app_role";
