-- Who may write, and until when: the trial, the operator's grants, and purchases.

-- Every grant ever made, since when an entitlement really ended depends on the earlier ones.
create table private.grants (
  -- An email address, or a domain.
  grantee text not null,
  granted_at timestamptz not null default clock_timestamp(),
  ends_at timestamptz not null
);
create index on private.grants (grantee);

create table private.purchases (
  user_id uuid not null references private.users on delete cascade,
  id uuid not null,
  plan text not null,
  bought_at timestamptz not null default clock_timestamp(),
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  primary key (user_id, id)
);

-- When a person first had a student or a team (`members`), and first joined as `family`. It outlasts both.
create table private.first_joins (
  user_id uuid not null references private.users on delete cascade,
  joined text not null,
  joined_at timestamptz not null default now(),
  primary key (user_id, joined)
);

alter table private.first_joins enable row level security;
alter table private.grants enable row level security;
alter table private.purchases enable row level security;

create function private.note_join() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.first_joins (user_id, joined) values (new.user_id, tg_table_name) on conflict do nothing;
  return null;
end $$;
create trigger note_join after insert on app.members for each row execute function private.note_join();
create trigger note_join after insert on app.family for each row execute function private.note_join();

-- Someone who came as family starts their trial with their first student or team. Until then it starts
-- tomorrow, and not now, so that their account reads the same all day.
create function private.trial_end(person uuid) returns timestamptz language plpgsql stable as $$
begin
  return (
    select case when family.joined_at < coalesce(team.joined_at, 'infinity')
      then coalesce(team.joined_at, date_trunc('day', now(), 'UTC') + interval '24 hours') + 30 * interval '24 hours'
      else u.trial_ends_at end
    from private.users u
    left join private.first_joins family on (family.user_id, family.joined) = (u.id, 'family')
    left join private.first_joins team on (team.user_id, team.joined) = (u.id, 'members')
    where u.id = person);
end $$;

-- The one place that decides. It replays grants and purchases in order, starting from the trial.
create function private.entitlement_of(person uuid, out status text, out plan text, out ends_at timestamptz)
language plpgsql stable as $$
declare
  address text;
  has_own_grant boolean := false;
  paid_plan text;
  paid_until timestamptz := '-infinity';
  paid_time interval;
  change record;
begin
  select email, private.trial_end(person) into address, ends_at from private.users where id = person;
  for change in
    select g.granted_at as at, g.grantee, null as plan, null::interval as length, g.ends_at
    from private.grants g where g.grantee in (address, split_part(address, '@', 2))
    union all
    select p.bought_at, null, p.plan, p.ends_at - p.starts_at, p.ends_at
    from private.purchases p where p.user_id = person
    order by at
  loop
    if change.plan is not null then
      paid_time := change.length + case when paid_until > change.at then paid_time else '0' end;
      paid_plan := change.plan;
      paid_until := change.ends_at;
    elsif change.grantee = address or not has_own_grant then
      has_own_grant := change.grantee = address;
      -- A past date ends things when it is given. Entries recorded until then were recorded in good time.
      ends_at := least(ends_at, change.at);
      if change.ends_at > ends_at then
        plan := 'license';
        ends_at := change.ends_at;
      end if;
      -- Bought time that was waiting behind the time taken away starts sooner.
      paid_until := least(paid_until, greatest(ends_at, change.at) + paid_time);
    end if;
  end loop;
  if paid_until > ends_at then
    plan := paid_plan;
    ends_at := paid_until;
  end if;
  status := case when now() < ends_at then case when plan is null then 'trial' else 'active' end else 'lapsed' end;
end $$;

create function app.entitlement(out status text, out plan text, out ends_at timestamptz)
language plpgsql stable security definer set search_path = '' as $$
begin
  select * into status, plan, ends_at from private.entitlement_of(app.user_id());
end $$;

-- For a billing provider, never for a request. The months are added to whatever time is left.
create function private.record_purchase(buyer uuid, purchase uuid, bought_plan text, months integer) returns void
language plpgsql as $$
declare
  start timestamptz;
begin
  perform from private.users where id = buyer for no key update;
  if exists (select from private.purchases where user_id = buyer and id = purchase and plan <> bought_plan) then
    perform app.refuse('conflict');
  end if;
  start := greatest(now(), (private.entitlement_of(buyer)).ends_at);
  insert into private.purchases (user_id, id, plan, starts_at, ends_at)
  values (buyer, purchase, bought_plan, start,
    (start at time zone 'UTC' + make_interval(months => months)) at time zone 'UTC')
  on conflict do nothing;
end $$;

create function app.account() returns json language sql stable security definer set search_path = ''
return (
  select json_build_object(
    'id', u.id,
    'email', u.email,
    'displayName', nullif(u.name, ''),
    'hasPassword', exists (select from private.credentials c where c.user_id = u.id and c.password is not null),
    'needsAuthenticator', current_setting('app.needs_authenticator', true) is not distinct from 'true',
    'entitlement', e.status,
    'plan', e.plan,
    'entitledUntil', app.instant(e.ends_at),
    'trialEndsAt', app.instant(private.trial_end(u.id)),
    'family', case
      when array(select joined from private.first_joins where user_id = u.id) = '{family}' then 'only'
      when app.family_students() <> '{}' then 'also' end)
  from private.users u, app.entitlement() e where u.id = app.user_id());

grant execute on function app.entitlement, app.account to :"app_role";
