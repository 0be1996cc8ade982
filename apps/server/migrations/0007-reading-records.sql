-- What devices read, in the shapes of @iep/domain's replies. These run with the user's rights, and are
-- stable, so that all of one reply comes from one snapshot.

-- It includes Postgres's timeline, which a failover changes. A device may have read revisions that the standby
-- never got, and the new primary gives their numbers to other changes.
create function app.epoch() returns text language plpgsql stable security definer set search_path = '' as $$
begin
  if pg_is_in_recovery() then
    return (select epoch || upper(to_hex(timeline_id)) from private.store, pg_control_checkpoint());
  end if;
  return (select epoch || ltrim(left(pg_walfile_name(pg_current_wal_lsn()), 8), '0') from private.store);
end $$;

-- A cursor is `scope.revision`. Changes can follow on only from a cursor of the same scope.
create view app.caseload with (security_invoker) as
select m.student_id, m.role, (select app.epoch()) || '-' || m.role as scope, r.revision, r.plan_revision,
  r.reset_revision
from app.members m join app.revisions r using (student_id)
where m.user_id = app.user_id() and m.left_at is null;

create function app.plan(student uuid, reader_role text) returns json language plpgsql stable as $$
begin
  return json_build_object(
    'role', reader_role,
    'student', (
      select to_json(s) from (
        select id, first_name as "firstName", last_initial as "lastInitial", grade, school,
          external_id as "externalId", version, app.instant(created_at) as "createdAt",
          (select note from app.student_notes where student_id = student)
        from app.students where id = student) s),
    'members', array(
      select to_json(m) from (
        select user_id as "userId", display_name as "displayName", role,
          app.instant(joined_at) as "joinedAt", app.instant(left_at) as "leftAt"
        from app.members where student_id = student order by joined_at, role <> 'owner', user_id) m),
    'invites', array(
      select to_json(i) from (
        select id, email, role, code, app.instant(expires_at) as "expiresAt"
        from app.invites where student_id = student and status = 'pending' order by expires_at, id) i),
    'handoverTo', (select user_id from app.members where student_id = student and handover = 'asked'),
    'ieps', array(
      select to_json(i) from (
        select id, start_date as "startDate", end_date as "endDate", dates_assumed as "datesAssumed",
          case when archived_at is null then 'active' else 'archived' end as status,
          app.instant(archived_at) as "archivedAt"
        from app.ieps where student_id = student order by position) i),
    'goals', array(
      select to_json(g) from (
        select id, iep_id as "iepId", title, text, area, measure, unit, direction, baseline, target, mastery,
          tracks_prompts as "tracksPrompts", steps, intervals, instruction_changes as "instructionChanges",
          instructions, data_schedule as "dataSchedule", start_date as "startDate", due_date as "dueDate", status,
          carried_from_id as "carriedFromId", version, app.instant(updated_at) as "updatedAt",
          array(
            select to_json(o) from (
              select id, text, baseline, target, due_date as "dueDate", source, status
              from app.objectives where student_id = student and goal_id = goals.id and removed_at is null
              order by position) o) as objectives
        from app.goals where student_id = student and removed_at is null order by position) g),
    'services', array(
      select to_json(s) from (
        select id, iep_id as "iepId", name, provider_role as "providerRole", terms, end_date as "endDate", version
        from app.services where student_id = student and removed_at is null order by position) s),
    'accommodations', array(
      select to_json(a) from (
        select id, iep_id as "iepId", text, retired, version
        from app.accommodations where student_id = student and removed_at is null order by position) a),
    'breaks', app.owner_breaks(student),
    'links', array(
      select to_json(l) from (
        select id, iep_id as "iepId", label, goal_ids as "goalIds", app.instant(created_at) as "createdAt",
          app.instant(expires_at) as "expiresAt"
        from app.links where student_id = student and revoked_at is null order by created_at, id) l),
    'reporting', app.owner_reporting(student),
    'comments', array(
      select to_json(c) from (
        select id, goal_id as "goalId", date, text, author_id as "authorId", author_role as "authorRole",
          author_label as "authorLabel", version
        from app.comments where student_id = student and removed_at is null order by date, position) c),
    'reviews', array(
      select to_json(r) from (
        select id, "from", "to", language, goals, left_out_comment_ids as "leftOutCommentIds", notes,
          include_entry_notes as "includeEntryNotes", include_break_evidence as "includeBreakEvidence",
          confirmed_digest as "confirmedDigest", version
        from app.reviews where student_id = student order by "from", "to") r),
    'reports', array(
      select to_json(r) from (
        select id, "from", "to", language, app.instant(issued_at) as "issuedAt", issued_by as "issuedBy", status,
          supersedes_id as "supersedesId", review_mark as "reviewMark"
        from app.reports where student_id = student order by revision desc) r),
    'family', array(
      select to_json(f) from (
        select user_id as "userId", display_name as "displayName", email, app.instant(joined_at) as "joinedAt"
        from app.family where student_id = student order by joined_at, user_id) f));
end $$;

-- Null when the cursor is current.
create function app.changes(student uuid, since_scope text, since bigint) returns json
language plpgsql stable as $$
declare
  latest app.caseload;
  complete boolean;
  entries json;
  deleted_ids json;
begin
  select * into latest from app.caseload where student_id = student;
  if not found then
    perform app.refuse('not_found');
  end if;
  complete := (since_scope = latest.scope and since between latest.reset_revision and latest.revision) is not true;
  if complete then
    since := -1;
  elsif since = latest.revision then
    return null;
  end if;

  select
    coalesce(json_agg(sent) filter (where e.deleted_at is null), '[]'),
    coalesce(json_agg(e.id) filter (where e.deleted_at is not null and not complete), '[]')
  into entries, deleted_ids
  from (
    select * from app.entries where student_id = student and revision > since
    order by session_date, recorded_at, id
  ) e, lateral (
    select e.id, e.iep_id as "iepId", e.session_id as "sessionId", e.goal_id as "goalId",
      e.objective_id as "objectiveId", e.measure, e.session_date as "sessionDate",
      app.instant(e.recorded_at) as "recordedAt", e.value, e.correct, e.attempts, e.marks, e.steps, e.count,
      e.observed_minutes as "observedMinutes", e.prompt_level as "promptLevel", e.sdi_minutes as "sdiMinutes",
      e.service_id as "serviceId", e.missed_reason as "missedReason", e.missed_minutes as "missedMinutes",
      e.makes_up_id as "makesUpId", e.accommodation_ids as "accommodationIds", e.link_id as "linkId",
      e.note, e.author_id as "authorId", e.author_role as "authorRole",
      e.author_label as "authorLabel", e.void_reason as "voidReason", e.version
  ) sent;

  return json_build_object(
    'cursor', latest.scope || '.' || latest.revision,
    'complete', complete,
    'plan', case when latest.plan_revision > since then app.plan(student, latest.role) end,
    'entries', entries,
    'deletedEntryIds', deleted_ids);
end $$;

grant select on app.caseload to :"app_role";
grant execute on function app.epoch, app.plan, app.changes to :"app_role";
