-- A student's record. Every row carries student_id, and composite foreign keys hold it true.
-- Measures, grades and other fixed choices are checked by @iep/domain, so adding one needs no migration.

create table app.students (
  id uuid primary key,
  first_name text not null,
  last_initial text not null,
  grade text,
  school text,
  external_id text,
  version integer not null default 1,
  created_at timestamptz not null default now()
);

-- All that is left of a deleted student. It keeps a repeated request from adding them again.
create table private.deleted_students (
  id uuid primary key,
  deleted_at timestamptz not null default now()
);

-- Apart from the student, since only the owner may read it.
create table app.student_notes (
  student_id uuid primary key references app.students on delete cascade,
  note text
);

create table app.members (
  student_id uuid not null references app.students on delete cascade,
  user_id uuid not null references private.users on delete cascade,
  role text not null check (role in ('owner', 'ot', 'pt', 'slp', 'teacher', 'aide', 'other')),
  -- A copy kept by triggers, so that reading a record needs no access to other people's accounts.
  display_name text,
  joined_at timestamptz not null default now(),
  left_at timestamptz,
  -- Whether this member has been asked to take over as owner. `ended` is declined or withdrawn.
  handover text check (handover in ('asked', 'ended')),
  check (handover is null or role <> 'owner' and left_at is null),
  primary key (student_id, user_id)
);
create index on app.members (user_id) include (student_id, role, left_at);
create unique index one_owner_a_student on app.members (student_id) where role = 'owner' and left_at is null;
create unique index one_handover_a_student on app.members (student_id) where handover = 'asked';

-- Parents, who read issued reports. They are not members, so no policy of the team's can admit them.
create table app.family (
  student_id uuid not null references app.students on delete cascade,
  user_id uuid not null references private.users on delete cascade,
  -- Copies, as in app.members. An account's address never changes.
  display_name text,
  email text not null,
  joined_at timestamptz not null default now(),
  primary key (student_id, user_id)
);
create index on app.family (user_id) include (student_id);

-- One row for each student of an invite, so that no record says who else it covers.
create table app.invites (
  student_id uuid not null,
  id uuid not null,
  invited_by uuid not null,
  email text not null,
  role text not null check (role <> 'owner'),
  code text not null,
  status text not null default 'pending' check (status in ('pending', 'accepted', 'canceled')),
  emailed boolean not null default false,
  -- A fingerprint of the request, which tells a repeat from another use of its id.
  digest text not null,
  expires_at timestamptz not null,
  primary key (student_id, id),
  foreign key (student_id, invited_by) references app.members (student_id, user_id) on delete cascade
);
create index on app.invites (id);
create index on app.invites (email);
create unique index one_invite_an_address on app.invites (student_id, email) where status = 'pending';

create table app.ieps (
  id uuid primary key,
  student_id uuid not null references app.students on delete cascade,
  position bigint generated always as identity,
  start_date date not null,
  end_date date not null check (end_date > start_date),
  dates_assumed boolean not null default false,
  archived_at timestamptz,
  unique (student_id, id)
);
create unique index one_active_iep_a_student on app.ieps (student_id) where archived_at is null;

create domain app.goal_status as text check (value in ('active', 'mastered', 'discontinued'));

create table app.goals (
  id uuid primary key,
  student_id uuid not null,
  iep_id uuid not null,
  position bigint generated always as identity,
  title text,
  text text not null,
  area text,
  measure text,
  unit text,
  direction text not null check (direction in ('increase', 'decrease')),
  baseline double precision,
  target double precision,
  mastery jsonb not null,
  tracks_prompts boolean not null default false,
  steps text[] not null default '{}',
  intervals jsonb,
  instruction_changes jsonb not null default '[]',
  instructions text,
  data_schedule text not null,
  start_date date,
  due_date date,
  status app.goal_status not null default 'active',
  carried_from_id uuid,
  version integer not null default 1,
  updated_at timestamptz not null default now(),
  -- The row stays, since history and deleted entries may name it.
  removed_at timestamptz,
  unique (student_id, id),
  unique (student_id, iep_id, id),
  foreign key (student_id, iep_id) references app.ieps (student_id, id) on delete cascade,
  foreign key (student_id, carried_from_id) references app.goals (student_id, id)
    on delete set null (carried_from_id)
);

create table app.objectives (
  id uuid primary key,
  student_id uuid not null,
  goal_id uuid not null,
  position integer not null,
  text text not null,
  baseline double precision,
  target double precision,
  due_date date,
  source text not null default 'manual',
  status app.goal_status not null default 'active',
  carried_from_id uuid,
  -- The row stays, since history and deleted entries may name it.
  removed_at timestamptz,
  unique (student_id, id),
  unique (student_id, goal_id, id),
  foreign key (student_id, goal_id) references app.goals (student_id, id) on delete cascade,
  foreign key (student_id, carried_from_id) references app.objectives (student_id, id)
    on delete set null (carried_from_id)
);

create table app.services (
  id uuid primary key,
  student_id uuid not null,
  iep_id uuid not null,
  position bigint generated always as identity,
  name text not null,
  provider_role text,
  terms jsonb not null,
  end_date date,
  version integer not null default 1,
  -- The row stays, since history and deleted entries may name it.
  removed_at timestamptz,
  unique (student_id, iep_id, id),
  foreign key (student_id, iep_id) references app.ieps (student_id, id) on delete cascade
);

create table app.accommodations (
  id uuid primary key,
  student_id uuid not null,
  iep_id uuid not null,
  position bigint generated always as identity,
  text text not null,
  retired boolean not null default false,
  version integer not null default 1,
  -- The row stays, since history and deleted entries may name it.
  removed_at timestamptz,
  foreign key (student_id, iep_id) references app.ieps (student_id, id) on delete cascade
);
create index on app.accommodations (student_id, iep_id);

create table app.links (
  id uuid primary key,
  student_id uuid not null,
  iep_id uuid not null,
  label text not null,
  goal_ids uuid[] not null,
  secret_hash text not null unique,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null,
  -- The row stays, since entries name it and their repeats are still acknowledged.
  revoked_at timestamptz,
  unique (student_id, iep_id, id),
  foreign key (student_id, iep_id) references app.ieps (student_id, id) on delete cascade
);

create table app.entries (
  id uuid primary key,
  student_id uuid not null,
  iep_id uuid not null,
  session_id uuid not null,
  goal_id uuid,
  objective_id uuid check (objective_id is null or goal_id is not null),
  measure text,
  session_date date not null,
  recorded_at timestamptz not null,
  value double precision,
  correct integer,
  attempts integer check (correct <= attempts),
  marks text,
  steps text[],
  count integer,
  observed_minutes double precision,
  prompt_level text,
  sdi_minutes integer not null default 0 check (sdi_minutes >= 0),
  service_id uuid,
  missed_reason text,
  missed_minutes integer not null default 0 check (missed_minutes >= 0),
  -- Never looked up: the missed entry may be deleted or refused, and a check would tell which ids exist.
  makes_up_id uuid,
  -- An array has no foreign key, so private.check_entry holds these to the entry's IEP.
  accommodation_ids uuid[] not null default '{}',
  note text,
  author_id uuid,
  author_role text not null,
  author_label text,
  link_id uuid check (link_id is null or author_id is null),
  void_reason text,
  -- Both null unless it was imported. The key is of what it said then, so no edit lets it be imported twice.
  import_batch bigint,
  import_key uuid,
  version integer not null default 1,
  -- The record's revision when this entry last changed.
  revision bigint not null,
  created_at timestamptz not null default now(),
  deleted_at timestamptz,
  foreign key (student_id, iep_id) references app.ieps (student_id, id) on delete cascade,
  foreign key (student_id, iep_id, goal_id) references app.goals (student_id, iep_id, id),
  foreign key (student_id, goal_id, objective_id) references app.objectives (student_id, goal_id, id),
  foreign key (student_id, iep_id, service_id) references app.services (student_id, iep_id, id),
  foreign key (student_id, iep_id, link_id) references app.links (student_id, iep_id, id),
  foreign key (student_id, author_id) references app.members (student_id, user_id) on delete set null (author_id)
);
create index on app.entries (student_id, revision);
create unique index on app.entries (student_id, import_key) where import_key is not null;
create index on app.entries (link_id, created_at) where link_id is not null;

-- Counts the changes to a record. Each writer holds this row until it commits, so revisions arrive in order.
create table app.revisions (
  student_id uuid primary key references app.students on delete cascade,
  revision bigint not null default 0,
  -- The last revision that changed anything other than an entry.
  plan_revision bigint not null default 0,
  -- The last of those that a report could show: not a change to a review, or to who has access.
  printed_revision bigint not null default 0,
  -- The last that removed entries outright, as undoing an import does. An older copy is replaced whole.
  reset_revision bigint not null default 0,
  -- Never less than the number of entries.
  entries_added bigint not null default 0
) with (fillfactor = 70);

-- Every replaced version of a student, an entry, a comment, an IEP or a part of one.
-- The current version is the row itself.
create table app.history (
  student_id uuid not null references app.students on delete cascade,
  row_id uuid not null,
  revision bigint not null,
  table_name text not null,
  previous jsonb not null,
  replaced_by uuid,
  replaced_at timestamptz not null default now(),
  primary key (student_id, row_id, revision)
);

-- A fingerprint of each saved form of the plan, which tells a repeat from a rival edit.
create table app.receipts (
  student_id uuid not null references app.students on delete cascade,
  row_id uuid not null,
  version integer not null,
  digest text not null,
  primary key (student_id, row_id, version)
);
