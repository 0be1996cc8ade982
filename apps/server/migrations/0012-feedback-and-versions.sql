-- What passes between the operator and the app.

create table private.feedback (
  user_id uuid not null references private.users on delete cascade,
  id uuid not null,
  category text not null,
  message text not null,
  app_version text not null,
  created_at timestamptz not null default now(),
  primary key (user_id, id)
);

create table private.app_versions (
  platform text primary key,
  latest text,
  minimum text,
  update_url text
);

alter table private.feedback enable row level security;
alter table private.app_versions enable row level security;
