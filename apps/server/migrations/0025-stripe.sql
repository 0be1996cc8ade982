-- Stripe's side of an account. The time that it pays for is one row of private.purchases.

create table private.stripe_customers (
  user_id uuid primary key references private.users on delete cascade,
  customer_id text not null unique,
  purchase_id uuid not null default gen_random_uuid(),
  -- When Stripe next charges, if it is going to.
  renews_at timestamptz,
  -- Each question to Stripe takes a number, so that a slow answer cannot replace a later one.
  last_asked integer not null default 0,
  last_answered integer not null default 0
);
alter table private.stripe_customers enable row level security;

-- With a plan, access runs to `until`. Without one it ends then at the latest, and is never made longer.
create function private.record_stripe_answer(
  buyer uuid, question integer, paid_plan text, until timestamptz, next_charge timestamptz) returns void
language plpgsql as $$
declare
  purchase uuid;
begin
  perform from private.users where id = buyer for no key update;
  update private.stripe_customers set last_answered = question, renews_at = next_charge
  where user_id = buyer and last_answered < question returning purchase_id into purchase;
  if not found then
    return;
  end if;
  -- The latest purchase decides, so it must not cut short the time from before Stripe was turned on.
  until := greatest(until, (select max(ends_at) from private.purchases where user_id = buyer and id <> purchase));
  if paid_plan is null then
    update private.purchases set starts_at = least(starts_at, until), ends_at = until
    where (user_id, id) = (buyer, purchase) and ends_at > until;
  else
    insert into private.purchases (user_id, id, plan, starts_at, ends_at)
    values (buyer, purchase, paid_plan, least(now(), until), until)
    on conflict (user_id, id) do update set (plan, bought_at, starts_at, ends_at)
      = (excluded.plan, excluded.bought_at, excluded.starts_at, excluded.ends_at);
  end if;
end $$;

create or replace function app.account() returns json language sql stable security definer set search_path = ''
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
    'renewsAt', (select app.instant(renews_at) from private.stripe_customers where user_id = u.id),
    'trialEndsAt', app.instant(private.trial_end(u.id)),
    'family', case
      when array(select joined from private.first_joins where user_id = u.id) = '{family}' then 'only'
      when app.family_students() <> '{}' then 'also' end)
  from private.users u, app.entitlement() e where u.id = app.user_id());
