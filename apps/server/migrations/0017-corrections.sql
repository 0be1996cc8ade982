-- Corrections that were made before a record came here in a records package. Later ones are read from app.history.

create table app.imported_corrections (
  student_id uuid not null references app.students on delete cascade,
  position bigint generated always as identity,
  import_id uuid not null,
  -- A Correction of @iep/domain, as it is.
  correction jsonb not null,
  primary key (student_id, position)
);

alter table app.imported_corrections enable row level security;
create policy owner_reads on app.imported_corrections for select
  using (student_id = any ((select app.owned_students())::uuid[]));
grant select on app.imported_corrections to :"app_role";
