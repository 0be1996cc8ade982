-- Accounts, sign-in, and who a request is. :"app_role" is the powerless role that requests run as.
-- It cannot enter the private schema, and may call only the functions granted to it.

alter default privileges revoke execute on functions from public;
create schema app;
grant usage on schema app to :"app_role";

create table private.store (
  only_row boolean primary key default true check (only_row),
  -- Part of every cursor. Changing it makes each device fetch its records afresh.
  epoch text not null default left(gen_random_uuid()::text, 8),
  signing_secret text not null default gen_random_uuid()::text || gen_random_uuid()::text
);
insert into private.store default values;

-- The next four tables have the columns that better-auth expects.
create table private.users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  email_verified boolean not null default false,
  name text not null default '',
  image text,
  trial_ends_at timestamptz not null,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()
);

create table private.sessions (
  id uuid primary key default gen_random_uuid(),
  -- Null once the account is deleted. The row stays, revoked, to tell its device.
  user_id uuid references private.users on delete set null,
  -- A hash of what the device holds.
  token text not null unique,
  expires_at timestamptz not null,
  ip_address text,
  user_agent text,
  -- 'ended' by a change of factor, or 'revoked', which also tells the device to remove what it holds.
  state text not null default 'live' check (state in ('live', 'ended', 'revoked')),
  by_provider boolean not null default false,
  device_name text not null default 'Unknown device',
  device_kind text not null default 'computer',
  -- The encrypted key of an authenticator that this session is setting up.
  new_authenticator text,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()
);
create index on private.sessions (user_id);

create table private.credentials (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references private.users on delete cascade,
  provider_id text not null,
  account_id text not null,
  password text,
  access_token text,
  access_token_expires_at timestamptz,
  refresh_token text,
  refresh_token_expires_at timestamptz,
  id_token text,
  scope text,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  unique (provider_id, account_id)
);
create index on private.credentials (user_id);

create table private.codes (
  id uuid primary key default gen_random_uuid(),
  identifier text not null,
  value text not null,
  expires_at timestamptz not null,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()
);
create index on private.codes (identifier);
create index on private.codes (expires_at);

create table private.rate_limits (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);

alter table private.store enable row level security;
alter table private.users enable row level security;
alter table private.sessions enable row level security;
alter table private.credentials enable row level security;
alter table private.codes enable row level security;
alter table private.rate_limits enable row level security;

-- Ends the request with one of the reasons in src/http/refusals.ts.
create function app.refuse(reason text) returns void language plpgsql as $$
begin
  raise exception using errcode = 'IEP01', message = reason;
end $$;

create function app.user_id() returns uuid language sql stable
return nullif(current_setting('app.user_id', true), '')::uuid;

-- False for migrations, the operator's commands, and the inside of security-definer functions.
create function app.is_request() returns boolean language sql stable
return current_user = :'app_role';

-- However much it is used, a session lasts 90 days at most.
create function private.has_access(s private.sessions) returns boolean language sql stable
return s.state = 'live' and s.expires_at > now() and s.created_at > now() - interval '90 days';

-- Checks the session, then gives up all privileges for the rest of the transaction.
-- `without_authenticator` says what to do about staff who have none: 'refuse', 'note' it in their account, or nothing.
create function private.begin_request(token_hash text, meant_for text, without_authenticator text default null)
returns void language plpgsql as $$
declare
  found_session record;
begin
  select id, user_id, updated_at, state, private.has_access(s) into found_session
  from private.sessions s where token = token_hash;
  if not found or found_session.user_id::text <> meant_for then
    perform app.refuse('signed_out');
  elsif not found_session.has_access then
    perform app.refuse(case found_session.state when 'revoked' then 'device_signed_out' else 'signed_out' end);
  end if;
  if without_authenticator is not null then
    if private.lacks_authenticator(found_session.user_id) then
      if without_authenticator <> 'note' then
        perform app.refuse('needs_authenticator');
      end if;
      perform set_config('app.needs_authenticator', 'true', true);
    end if;
  end if;
  -- A session keeps its length but slides, seldom, so that polls write nothing.
  if found_session.updated_at < now() - interval '8 hours' then
    update private.sessions set expires_at = now() + (expires_at - updated_at), updated_at = now()
    where id = found_session.id;
  end if;
  perform set_config('app.user_id', found_session.user_id::text, true),
    set_config('app.session_id', found_session.id::text, true), set_config('role', :'app_role', true);
end $$;

-- A provider may let someone in without asking for anything, so its sign-ins are never fresh.
create function app.require_fresh_sign_in() returns void language plpgsql security definer set search_path = '' as $$
begin
  if not exists (
    select from private.sessions
    where id = nullif(current_setting('app.session_id', true), '')::uuid and created_at > now() - interval '10 minutes' and not by_provider
  ) then
    perform app.refuse('stale_sign_in');
  end if;
end $$;

-- A time as JavaScript writes it.
create function app.instant(at timestamptz) returns text language sql stable
return to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function app.set_display_name(display_name text) returns void
language sql security definer set search_path = ''
begin atomic
  update private.users set name = display_name, updated_at = now() where id = app.user_id();
end;

grant execute on function app.refuse, app.user_id, app.is_request, app.instant, app.set_display_name,
  app.require_fresh_sign_in
to :"app_role";
