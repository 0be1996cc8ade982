-- What goes into a report besides the entries: a user's reporting periods, the team's comments on goals,
-- and the owner's reviews. Requests write these only through the functions here.
-- `digests` holds a fingerprint of each saved form, which tells a repeat from a rival edit.

create table app.reporting (
  user_id uuid primary key references private.users on delete cascade,
  periods jsonb not null,
  status_labels jsonb not null,
  version integer not null default 1,
  digests text[] not null default '{}'
);

create table app.comments (
  id uuid primary key,
  student_id uuid not null,
  goal_id uuid not null,
  position bigint generated always as identity,
  date date not null,
  text text not null,
  author_id uuid,
  author_role text not null,
  author_label text,
  version integer not null default 1,
  digests text[] not null default '{}',
  -- The row stays, so that a repeated request cannot add it again.
  removed_at timestamptz,
  foreign key (student_id, goal_id) references app.goals (student_id, id) on delete cascade,
  foreign key (student_id, author_id) references app.members (student_id, user_id) on delete set null (author_id)
);
create index on app.comments (student_id, goal_id);

create table app.reviews (
  id uuid primary key,
  student_id uuid not null references app.students on delete cascade,
  "from" date not null,
  "to" date not null check ("to" >= "from"),
  language text not null,
  -- Neither list's ids are looked up: a goal or comment may be deleted while its review is being written.
  goals jsonb not null,
  left_out_comment_ids uuid[] not null,
  notes text,
  include_entry_notes boolean not null,
  include_break_evidence boolean not null,
  confirmed_digest text,
  version integer not null default 1,
  digests text[] not null default '{}',
  unique (student_id, "from", "to")
);

alter table app.reporting enable row level security;
create policy user_reads on app.reporting for select using (user_id = (select app.user_id()));
alter table app.comments enable row level security;
create policy team_reads on app.comments for select
  using (student_id = any ((select app.team_students())::uuid[]) and removed_at is null);
alter table app.reviews enable row level security;
create policy owner_reads on app.reviews for select using (student_id = any ((select app.owned_students())::uuid[]));
grant select on app.reporting, app.comments, app.reviews to :"app_role";

create trigger revise after insert or update or delete on app.comments
  for each row execute function private.revise_plan('with history');
-- No history: a review is a draft, and what came of it is kept as an issued report.
create trigger revise after insert or update or delete on app.reviews
  for each row execute function private.revise_plan();

-- `fields` holds `periods`, `status_labels` and `version`.
create function app.save_reporting(fields jsonb) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  sent app.reporting := jsonb_populate_record(null::app.reporting, fields);
  digest text := md5(fields::text);
  stored app.reporting;
begin
  perform private.lock_planner();
  select * into stored from app.reporting where user_id = app.user_id();
  if digest = any (stored.digests) then
    return app.user_id();
  elsif sent.version <> coalesce(stored.version, 0) + 1 then
    perform app.refuse('conflict');
  end if;
  perform app.require_entitlement();

  insert into app.reporting as held (user_id, periods, status_labels, digests)
  values (app.user_id(), sent.periods, sent.status_labels, array[digest])
  on conflict (user_id) do update
  set periods = sent.periods, status_labels = sent.status_labels, version = sent.version,
    digests = held.digests || digest;
  perform private.revise_owned_plans();
  return app.user_id();
end $$;

create function app.owner_reporting(student uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  return coalesce(
    (select jsonb_build_object('periods', periods, 'statusLabels', status_labels)
      from app.reporting where user_id = private.teammate_owning(student)),
    '{"periods": [], "statusLabels": {}}');
end $$;

-- `fields` holds columns of app.comments. An archived IEP takes comments, since its last report follows it.
create function app.save_comment(student uuid, comment uuid, fields jsonb, most_comments integer) returns void
language plpgsql security definer set search_path = '' as $$
declare
  writer_role text := private.require_member(student);
  sent app.comments := jsonb_populate_record(null::app.comments, fields);
  digest text := md5(fields::text);
  stored app.comments;
  is_goal_removed boolean;
begin
  select * into stored from app.comments where student_id = student and id = comment;
  if found and stored.author_id is distinct from app.user_id() then
    perform app.refuse('not_commenter');
  elsif digest = any (stored.digests) then
    return;
  end if;
  select removed_at is not null into is_goal_removed from app.goals where student_id = student and id = sent.goal_id;
  if not found then
    perform app.refuse('not_found');
  elsif is_goal_removed then
    perform app.refuse('goal_deleted');
  elsif stored.removed_at is not null then
    perform app.refuse('comment_deleted');
  elsif sent.version <> coalesce(stored.version, 0) + 1 then
    perform app.refuse(case when stored.id is null then 'not_found' else 'conflict' end);
  end if;
  perform app.require_entitlement();

  if stored.id is not null then
    update app.comments
    set goal_id = sent.goal_id, date = sent.date, text = sent.text, version = sent.version, digests = digests || digest
    where id = comment;
    return;
  elsif (select count(*) from app.comments where student_id = student and removed_at is null) >= most_comments then
    perform app.refuse('too_many_comments');
  end if;
  insert into app.comments (id, student_id, goal_id, date, text, author_id, author_role, digests)
  values (comment, student, sent.goal_id, sent.date, sent.text, app.user_id(), writer_role, array[digest])
  on conflict do nothing;
  if not found then
    perform app.refuse('not_found');
  end if;
end $$;

create function app.delete_comment(student uuid, comment uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  stored app.comments;
begin
  perform private.require_member(student);
  select * into stored from app.comments where student_id = student and id = comment;
  if not found then
    perform app.refuse('not_found');
  elsif stored.author_id is distinct from app.user_id() then
    perform app.refuse('not_commenter');
  elsif stored.removed_at is null then
    perform app.require_entitlement();
    update app.comments set removed_at = now() where id = comment;
  end if;
end $$;

-- `fields` holds columns of app.reviews. It needs no entitlement, since a lapsed owner can still make reports.
create function app.save_review(student uuid, review uuid, fields jsonb, most_reviews integer) returns void
language plpgsql security definer set search_path = '' as $$
declare
  sent app.reviews := jsonb_populate_record(null::app.reviews, fields);
  digest text := md5(fields::text);
  stored app.reviews;
begin
  perform private.require_owner(student);
  select * into stored from app.reviews where student_id = student and id = review;
  if digest = any (stored.digests) then
    return;
  elsif sent.version <> coalesce(stored.version, 0) + 1 then
    perform app.refuse(case when stored.id is null then 'not_found' else 'conflict' end);
  elsif exists (
    select from app.reviews where student_id = student and ("from", "to") = (sent."from", sent."to") and id <> review
  ) then
    perform app.refuse('conflict');
  elsif stored.id is null and (select count(*) from app.reviews where student_id = student) >= most_reviews then
    perform app.refuse('too_many_reviews');
  end if;

  insert into app.reviews as held (id, student_id, "from", "to", language, goals, left_out_comment_ids, notes,
    include_entry_notes, include_break_evidence, confirmed_digest, digests)
  values (review, student, sent."from", sent."to", sent.language, sent.goals, sent.left_out_comment_ids, sent.notes,
    sent.include_entry_notes, sent.include_break_evidence, sent.confirmed_digest, array[digest])
  on conflict (id) do update
  set "from" = sent."from", "to" = sent."to", language = sent.language, goals = sent.goals,
    left_out_comment_ids = sent.left_out_comment_ids, notes = sent.notes,
    include_entry_notes = sent.include_entry_notes, include_break_evidence = sent.include_break_evidence,
    confirmed_digest = sent.confirmed_digest, version = sent.version,
    -- A review may be saved at every pause in typing, so only the latest are kept.
    digests = digest || held.digests[1:19]
  where held.student_id = student;
  if not found then
    perform app.refuse('not_found');
  end if;
end $$;

grant execute on function
  app.save_reporting, app.owner_reporting, app.save_comment, app.delete_comment, app.save_review
to :"app_role";
