-- An account's second factor, and the sign-ins that are waiting for it.

create table private.authenticators (
  user_id uuid primary key references private.users on delete cascade,
  -- Encrypted by the server.
  secret text not null,
  -- The 30-second step of the last code that was taken. Only later ones work.
  last_step integer not null
);

create table private.recovery_codes (
  user_id uuid not null references private.authenticators on delete cascade,
  digest text not null,
  primary key (user_id, digest)
);

create table private.challenges (
  digest text primary key,
  user_id uuid not null references private.users on delete cascade,
  -- What the first step showed and asked for, which takes effect only after the second.
  proof text not null,
  expires_at timestamptz not null
);
create index on private.challenges (user_id);

alter table private.authenticators enable row level security;
alter table private.recovery_codes enable row level security;
alter table private.challenges enable row level security;

-- Whether this is staff without an authenticator. An invited parent is not staff, or could never accept.
create function private.lacks_authenticator(person uuid) returns boolean language plpgsql stable as $$
begin
  if exists (select from private.authenticators where user_id = person) then
    return false;
  end if;
  return exists (select from private.first_joins where (user_id, joined) = (person, 'members'))
    or not exists (select from private.first_joins where (user_id, joined) = (person, 'family'))
      and not exists (
        select from private.users u join app.invites i using (email)
        where u.id = person and i.role = 'family' and i.status = 'pending');
end $$;
