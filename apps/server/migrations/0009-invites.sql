-- Invites. Requests cannot write to app.invites or app.members except through functions such as these.

-- Returns the invite, with `isNew` false for a repeat. Students who already have the person, on
-- the team or as family as the case may be, are left out.
create function app.invite(
  invite uuid, address text, offered_role text, students uuid[], new_code text, days integer
) returns json language plpgsql security definer set search_path = '' as $$
declare
  fingerprint text := md5(concat(address, offered_role, array(select unnest(students) order by 1)));
  invitee uuid := (select id from private.users where email = address);
  stored app.invites;
  is_new boolean;
begin
  perform private.require_owner(variadic students);
  select * into stored from app.invites where id = invite and (invited_by = app.user_id() or student_id = any (students));
  is_new := not found;
  if is_new then
    perform app.require_entitlement();
    if invitee = app.user_id() then
      perform app.refuse('own_address');
    elsif offered_role = 'family' and cardinality(students) > 1 then
      perform app.refuse('one_child');
    end if;
    update app.invites set status = 'canceled'
    where student_id = any (students) and email = address and status = 'pending';
    insert into app.invites (student_id, id, invited_by, email, role, code, digest, expires_at)
    select student, invite, app.user_id(), address, offered_role, new_code, fingerprint,
      now() + make_interval(hours => 24 * days)
    from unnest(students) student
    where not case when offered_role = 'family'
      then exists (select from app.family where student_id = student and user_id = invitee)
      else exists (select from app.members where student_id = student and user_id = invitee and left_at is null) end;
    select * into stored from app.invites where id = invite and invited_by = app.user_id();
    if not found then
      perform app.refuse(case when offered_role = 'family' then 'already_family' else 'already_member' end);
    end if;
  elsif stored.digest <> fingerprint or stored.invited_by <> app.user_id() then
    perform app.refuse('conflict');
  end if;
  return json_build_object('id', invite, 'code', stored.code, 'expiresAt', app.instant(stored.expires_at),
    'emailed', stored.emailed, 'isNew', is_new);
end $$;

create function app.mark_invite_emailed(invite uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_records(array(select student_id from app.invites where id = invite and invited_by = app.user_id()));
  update app.invites set emailed = true where id = invite and invited_by = app.user_id();
end $$;

create function app.cancel_invite(student uuid, invite uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  stored_status text;
begin
  perform private.require_owner(student);
  select status into stored_status from app.invites where student_id = student and id = invite;
  if not found then
    perform app.refuse('not_found');
  elsif stored_status = 'accepted' then
    perform app.refuse('invite_accepted');
  end if;
  update app.invites set status = 'canceled' where student_id = student and id = invite;
end $$;

-- Returns the students that this code has admitted the user to, and whom they still have.
create function app.accept_invite(given_code text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  address text;
  admitted json;
begin
  select email into address from private.users where id = app.user_id() and email_verified for share;
  perform private.lock_records(array(select student_id from app.invites where email = address and code = given_code));

  with used as (
    update app.invites i set status = 'accepted' from app.members inviter
    where i.email = address and i.code = given_code and i.status = 'pending' and now() < i.expires_at
      and (inviter.student_id, inviter.user_id) = (i.student_id, i.invited_by)
      and inviter.role = 'owner' and inviter.left_at is null
    returning i.student_id, i.role),
  parents as (
    insert into app.family (student_id, user_id, email)
    select student_id, app.user_id(), address from used where role = 'family' on conflict do nothing)
  insert into app.members as member (student_id, user_id, role)
  select student_id, app.user_id(), role from used where role <> 'family'
  on conflict (student_id, user_id) do update set role = excluded.role, joined_at = now(), left_at = null
  where member.left_at is not null;

  select json_agg(student_id order by student_id) into admitted from app.invites
  where email = address and code = given_code and status = 'accepted'
    and student_id = any (
      case when role = 'family' then (select app.family_students()) else (select app.team_students()) end);
  if admitted is null then
    perform app.refuse(case when exists (
      select from app.invites where email = address and code = given_code and status = 'pending' and expires_at <= now()
    ) then 'invite_expired' else 'wrong_invite' end);
  end if;
  return admitted;
end $$;

grant execute on function app.invite, app.mark_invite_emailed, app.cancel_invite, app.accept_invite to :"app_role";
