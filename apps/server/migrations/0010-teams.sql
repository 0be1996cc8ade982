-- Leaving a team, and handing a student over. None of this needs an entitlement.

create function app.remove_member(student uuid, member uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  is_owner boolean := private.require_member(student) = 'owner';
begin
  if is_owner and member = app.user_id() then
    perform app.refuse('owner_stays');
  elsif not is_owner and member <> app.user_id() then
    perform app.refuse('not_owner');
  end if;
  update app.members set left_at = coalesce(left_at, now()), handover = null
  where student_id = student and user_id = member;
  if not found then
    perform app.refuse('not_found');
  end if;
end $$;

create function app.offer_handover(students uuid[], member uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  asked integer;
begin
  perform private.require_owner(variadic students);
  update app.members set handover = 'ended' where student_id = any (students) and handover = 'asked' and user_id <> member;
  update app.members set handover = 'asked'
  where student_id = any (students) and user_id = member and left_at is null and role <> 'owner';
  get diagnostics asked = row_count;
  if asked <> cardinality(students) then
    perform app.refuse('not_on_team');
  end if;
end $$;

-- The owner withdraws it, or the member who was asked declines.
create function app.end_handover(student uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if private.require_member(student) = 'owner' then
    update app.members set handover = 'ended' where student_id = student and handover = 'asked';
    return;
  end if;
  update app.members set handover = 'ended' where student_id = student and user_id = app.user_id() and handover is not null;
  if not found then
    perform app.refuse('not_owner');
  end if;
end $$;

create function app.accept_handover(students uuid[]) returns void
language plpgsql security definer set search_path = '' as $$
declare
  student uuid;
begin
  for student in select unnest(students) order by 1 loop
    continue when private.require_member(student) = 'owner';
    if not exists (select from app.members where student_id = student and user_id = app.user_id() and handover = 'asked') then
      perform app.refuse('not_asked');
    end if;
    update app.invites set status = 'canceled' where student_id = student and status = 'pending';
    -- The former owner was shown each link's address. Expiring, unlike revoking, still lets in what was recorded in time.
    update app.links set expires_at = now() where student_id = student and revoked_at is null and now() < expires_at;
    update app.members set role = 'teacher' where student_id = student and role = 'owner' and left_at is null;
    update app.members set role = 'owner', handover = null where student_id = student and user_id = app.user_id();
  end loop;
end $$;

grant execute on function app.remove_member, app.offer_handover, app.end_handover, app.accept_handover
to :"app_role";
