-- What was deleted or revoked, so that restoring an older backup does not bring it back. A missing row proves
-- nothing, since it may be what the restore is for. Triggers note the changes that leave no dated row behind,
-- and a restore adds the others before it replaces the rows that show them.

create table private.removals (
  kind text not null,
  key uuid not null,
  removed_at timestamptz not null default clock_timestamp(),
  -- For a hand-over, the key of the new owner.
  successor uuid,
  primary key (kind, key, removed_at)
);
alter table private.removals enable row level security;

-- Recognizes ids without keeping them.
create function private.key_of(id uuid, other_id uuid default null) returns uuid language sql immutable
return encode(substr(sha256(uuid_send(id) || coalesce(uuid_send(other_id), '')), 1, 16), 'hex')::uuid;

create function private.note_removal() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if tg_table_name = 'users' then
    insert into private.removals (kind, key) values ('account', private.key_of(old.id));
  elsif tg_table_name = 'family' then
    insert into private.removals (kind, key) values ('family', private.key_of(old.student_id, old.user_id));
  else
    insert into private.removals (kind, key, successor)
    values ('owner', private.key_of(new.student_id), private.key_of(new.user_id));
  end if;
  return null;
end $$;
create trigger note_removal after delete on private.users
  for each row when (app.user_id() is not null) execute function private.note_removal();
create trigger note_removal after delete on app.family
  for each row when (app.user_id() is not null) execute function private.note_removal();
create trigger note_removal after update of role on app.members
  for each row when (new.role = 'owner' and old.role <> 'owner' and app.user_id() is not null)
  execute function private.note_removal();
