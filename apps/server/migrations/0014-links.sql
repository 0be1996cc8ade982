-- Recording links. A link's requests run as :"link_role", which has no right to any table and may call
-- only the three functions granted to it at the end, and app.open_link.

-- Returns when the link expires. A repeat replaces the secret, since the first reply may have been lost.
create function app.create_link(
  student uuid, link uuid, iep uuid, link_label text, goals uuid[], days integer, new_secret_hash text
) returns text language plpgsql security definer set search_path = '' as $$
declare
  lifetime interval := make_interval(hours => 24 * days);
  stored app.links;
  chosen record;
begin
  perform private.require_owner(student);
  select * into stored from app.links where student_id = student and id = link;
  if stored.revoked_at is not null then
    perform app.refuse('link_revoked');
  elsif (stored.iep_id, stored.label, stored.goal_ids, stored.expires_at - stored.created_at)
    <> (iep, link_label, goals, lifetime)
  then
    perform app.refuse('conflict');
  end if;
  perform app.require_unarchived(student, iep);
  perform app.require_entitlement();
  if stored.id is not null then
    update app.links set secret_hash = new_secret_hash where id = link;
    return app.instant(stored.expires_at);
  end if;

  select bool_and(g.id is not null) as are_listed, bool_and(g.status = 'active' and g.measure is not null) as are_recordable
  into chosen from unnest(goals) given (id)
  left join app.goals g on g.id = given.id and g.student_id = student and g.iep_id = iep and g.removed_at is null;
  if chosen.are_listed is not true then
    perform app.refuse('not_found');
  elsif not chosen.are_recordable then
    perform app.refuse('goal_not_recordable');
  elsif (
    select count(*) from app.links
    where student_id = student and iep_id = iep and revoked_at is null and now() < expires_at
  ) >= 50 then
    perform app.refuse('too_many_links');
  end if;

  insert into app.links (id, student_id, iep_id, label, goal_ids, secret_hash, expires_at)
  values (link, student, iep, link_label, goals, new_secret_hash, now() + lifetime)
  on conflict do nothing;
  if not found then
    perform app.refuse('not_found');
  end if;
  return app.instant(now() + lifetime);
end $$;

create function app.revoke_link(student uuid, link uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_owner(student);
  update app.links set revoked_at = coalesce(revoked_at, now()) where student_id = student and id = link;
  if not found then
    perform app.refuse('not_found');
  end if;
end $$;

-- Gives up all privileges for the rest of the transaction. Each of the link's functions checks the secret.
create function private.begin_link_request(secret_hash text) returns void language plpgsql as $$
begin
  perform set_config('app.link_secret_hash', secret_hash, true), set_config('role', :'link_role', true);
end $$;

-- The request's link, even if it has ended.
create function private.current_link() returns app.links language plpgsql as $$
declare
  link app.links;
begin
  select * into link from app.links where secret_hash = current_setting('app.link_secret_hash', true);
  if not found then
    perform app.refuse('link_ended');
  end if;
  return link;
end $$;

-- `recorded_at` is when a late entry was recorded. Null gets no grace.
create function private.check_link(link app.links, recorded_at timestamptz) returns void language plpgsql as $$
declare
  entitlement record := private.entitlement_of((
    select user_id from app.members where student_id = link.student_id and role = 'owner' and left_at is null));
begin
  if link.revoked_at is not null
    or link.expires_at <= now() and not private.is_in_time(recorded_at, link.expires_at, 7)
    or not private.is_in_time(recorded_at, (select archived_at from app.ieps where id = link.iep_id), 30)
  then
    perform app.refuse('link_ended');
  elsif entitlement.status = 'lapsed' and not private.is_in_time(recorded_at, entitlement.ends_at, 7) then
    perform app.refuse('link_paused');
  end if;
end $$;

-- What @iep/domain's linkView is made from. It holds the student's first name, so that the server can
-- take that out of the goals: it is never a reply.
create function app.link_source(recorded_at timestamptz default null) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  link app.links := private.current_link();
begin
  perform private.check_link(link, recorded_at);
  return json_build_object(
    'link', json_build_object('iepId', link.iep_id, 'goalIds', link.goal_ids, 'expiresAt', app.instant(link.expires_at)),
    'student', (
      select json_build_object('firstName', first_name, 'lastInitial', last_initial)
      from app.students where id = link.student_id),
    'goals', array(
      select to_json(g) from (
        select id, title, text, instructions, measure, unit, steps, intervals, tracks_prompts as "tracksPrompts", status
        from app.goals where student_id = link.student_id and id = any (link.goal_ids) and removed_at is null
        order by position) g));
end $$;

create function app.link_entry_was_saved(entry uuid) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  link app.links := private.current_link();
begin
  return exists (select from app.entries where id = entry and link_id = link.id);
end $$;

-- `fields` holds columns of app.entries, of which only the score and the note are taken.
-- Returns null once the entry is stored, or the seconds to wait if the link has added too many.
create function app.save_link_entry(entry uuid, recorder text, fields jsonb) returns integer
language plpgsql security definer set search_path = '' as $$
declare
  link app.links := private.current_link();
  sent app.entries := jsonb_populate_record(null::app.entries, fields);
  full_since timestamptz;
begin
  perform private.lock_records(array[link.student_id]);
  -- Read again, since the writer that we waited for may have ended this link.
  link := private.current_link();
  if app.link_entry_was_saved(entry) then
    return null;
  end if;
  perform private.check_link(link, sent.recorded_at);
  if (sent.iep_id = link.iep_id and sent.goal_id = any (link.goal_ids)) is not true then
    perform app.refuse('outside_link');
  end if;

  select created_at into full_since from app.entries
  where link_id = link.id and created_at > now() - interval '24 hours' order by created_at desc offset 499 limit 1;
  if found then
    return ceil(extract(epoch from full_since + interval '24 hours' - now()));
  end if;

  insert into app.entries (id, student_id, iep_id, session_id, goal_id, measure, session_date, recorded_at,
    value, correct, attempts, marks, steps, count, observed_minutes, prompt_level, note,
    author_role, author_label, link_id)
  values (entry, link.student_id, link.iep_id, sent.session_id, sent.goal_id, sent.measure, sent.session_date,
    sent.recorded_at, sent.value, sent.correct, sent.attempts, sent.marks, sent.steps, sent.count,
    sent.observed_minutes, sent.prompt_level, sent.note, 'other', recorder, link.id)
  on conflict do nothing
  returning * into sent;
  if not found then
    perform app.refuse('outside_link');
  end if;
  perform private.check_entry(sent);
  return null;
end $$;

grant execute on function app.create_link, app.revoke_link to :"app_role";
grant usage on schema app to :"link_role";
grant execute on function app.link_source, app.link_entry_was_saved, app.save_link_entry to :"link_role";
