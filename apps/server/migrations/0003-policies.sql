-- Who may see and change which rows.
-- Write policies as `student_id = any ((select app.team_students())::uuid[])`: the list is then made once
-- a query and can drive an index. `exists`, or a function of the row, is slower by orders of magnitude.

create function app.team_students() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
begin
  return array(select student_id from app.members where user_id = app.user_id() and left_at is null);
end $$;

create function app.owned_students() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
begin
  return array(
    select student_id from app.members where user_id = app.user_id() and left_at is null and role = 'owner');
end $$;

create function app.family_students() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
begin
  return array(select student_id from app.family where user_id = app.user_id());
end $$;

grant execute on function app.team_students, app.owned_students, app.family_students to :"app_role";

alter table app.students enable row level security;
create policy team_reads on app.students for select using (id = any ((select app.team_students())::uuid[]));
create policy user_adds on app.students for insert with check (app.user_id() is not null);
create policy owner_edits on app.students for update using (id = any ((select app.owned_students())::uuid[]));
grant select,
  insert (id, first_name, last_initial, grade, school, external_id, version),
  update (first_name, last_initial, grade, school, external_id, version)
on app.students to :"app_role";

alter table app.student_notes enable row level security;
create policy owner_keeps on app.student_notes using (student_id = any ((select app.owned_students())::uuid[]));
grant select, insert, update (note) on app.student_notes to :"app_role";

alter table app.members enable row level security;
create policy team_reads on app.members for select using (student_id = any ((select app.team_students())::uuid[]));
grant select on app.members to :"app_role";

alter table app.family enable row level security;
create policy owner_reads on app.family for select using (student_id = any ((select app.owned_students())::uuid[]));
grant select on app.family to :"app_role";

alter table app.invites enable row level security;
create policy inviter_reads on app.invites for select
  using (student_id = any ((select app.owned_students())::uuid[]) and invited_by = app.user_id());
grant select on app.invites to :"app_role";

alter table private.deleted_students enable row level security;

alter table app.ieps enable row level security;
create policy team_reads on app.ieps for select using (student_id = any ((select app.team_students())::uuid[]));
create policy owner_adds on app.ieps for insert with check (student_id = any ((select app.owned_students())::uuid[]));
create policy owner_edits on app.ieps for update using (student_id = any ((select app.owned_students())::uuid[]));
grant select, insert (id, student_id, start_date, end_date), update (start_date, end_date, dates_assumed, archived_at)
on app.ieps to :"app_role";

alter table app.goals enable row level security;
create policy team_reads on app.goals for select using (student_id = any ((select app.team_students())::uuid[]));
create policy owner_adds on app.goals for insert with check (student_id = any ((select app.owned_students())::uuid[]));
create policy owner_edits on app.goals for update using (student_id = any ((select app.owned_students())::uuid[]));
grant select, insert,
  update (title, text, area, measure, unit, direction, baseline, target, mastery, instructions, data_schedule,
    tracks_prompts, steps, intervals, instruction_changes, start_date, due_date, status, version, updated_at)
on app.goals to :"app_role";

alter table app.objectives enable row level security;
create policy team_reads on app.objectives for select
  using (student_id = any ((select app.team_students())::uuid[]));
create policy owner_adds on app.objectives for insert
  with check (student_id = any ((select app.owned_students())::uuid[]));
create policy owner_edits on app.objectives for update
  using (student_id = any ((select app.owned_students())::uuid[]));
grant select, insert, update (position, text, baseline, target, due_date, source, status, removed_at)
on app.objectives to :"app_role";

alter table app.services enable row level security;
create policy team_reads on app.services for select
  using (student_id = any ((select app.team_students())::uuid[]));
create policy owner_adds on app.services for insert
  with check (student_id = any ((select app.owned_students())::uuid[]));
create policy owner_edits on app.services for update
  using (student_id = any ((select app.owned_students())::uuid[]));
grant select, insert, update (name, provider_role, terms, end_date, version) on app.services to :"app_role";

alter table app.accommodations enable row level security;
create policy team_reads on app.accommodations for select
  using (student_id = any ((select app.team_students())::uuid[]));
create policy owner_adds on app.accommodations for insert
  with check (student_id = any ((select app.owned_students())::uuid[]));
create policy owner_edits on app.accommodations for update
  using (student_id = any ((select app.owned_students())::uuid[]));
grant select, insert, update (text, retired, version) on app.accommodations to :"app_role";

alter table app.links enable row level security;
create policy owner_reads on app.links for select using (student_id = any ((select app.owned_students())::uuid[]));
grant select (id, student_id, iep_id, label, goal_ids, created_at, expires_at, revoked_at) on app.links to :"app_role";

alter table app.entries enable row level security;
create policy team_reads on app.entries for select using (student_id = any ((select app.team_students())::uuid[]));
create policy team_adds on app.entries for insert
  with check (student_id = any ((select app.team_students())::uuid[]) and author_id = app.user_id());
create policy author_edits on app.entries for update
  using (student_id = any ((select app.team_students())::uuid[]) and author_id = app.user_id());
grant select,
  insert (id, student_id, iep_id, session_id, goal_id, objective_id, measure, session_date, recorded_at,
    value, correct, attempts, marks, steps, count, observed_minutes, prompt_level,
    sdi_minutes, service_id, missed_reason, missed_minutes, makes_up_id, accommodation_ids, note),
  update (iep_id, session_id, goal_id, objective_id, measure, session_date, recorded_at,
    value, correct, attempts, marks, steps, count, observed_minutes, prompt_level,
    sdi_minutes, service_id, missed_reason, missed_minutes, makes_up_id, accommodation_ids, note, version, deleted_at)
on app.entries to :"app_role";

alter table app.revisions enable row level security;
create policy team_reads on app.revisions for select
  using (student_id = any ((select app.team_students())::uuid[]));
grant select on app.revisions to :"app_role";

alter table app.history enable row level security;
create policy owner_reads on app.history for select
  using (student_id = any ((select app.owned_students())::uuid[]));
grant select on app.history to :"app_role";

alter table app.receipts enable row level security;
create policy owner_keeps on app.receipts using (student_id = any ((select app.owned_students())::uuid[]));
grant select, insert on app.receipts to :"app_role";
