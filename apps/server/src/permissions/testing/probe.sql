-- Tries a statement with a caller's rights and takes it back. True if it reached a row.
create or replace function matrix.works(become text, statement text, sent jsonb default null) returns boolean
language plpgsql as $$
declare
  reached bigint;
begin
  execute become;
  begin
    execute statement using sent;
    get diagnostics reached = row_count;
    reached := case when statement like 'truncate%' then 1 else reached end;
  exception
    when insufficient_privilege or sqlstate 'IEP01' then reached := 0;
    -- These are checked only once the policies have let the statement through.
    when unique_violation or foreign_key_violation then reached := 1;
  end;
  raise sqlstate 'UNDO0';
exception when sqlstate 'UNDO0' then
  return reached > 0;
end $$;

-- What the caller can do to a table's rows about this student or their owner, as tables.md writes it.
create or replace function matrix.probe(become text, caller name, target regclass, student uuid, owner uuid)
returns text language plpgsql as $$
declare
  columns name[] := array(select attname from pg_attribute where attrelid = target and attnum > 0 and not attisdropped);
  about text := case
    when target::text = 'app.students' then format('id = %L', student)
    when 'student_id' = any (columns) then format('student_id = %L', student)
    when 'user_id' = any (columns) and target::text like 'app.%' then format('user_id = %L', owner)
    else 'true' end;
  -- The columns that are granted, since naming any other is refused whatever the policies say.
  inserted text := coalesce((select string_agg(quote_ident(c), ', ') from unnest(columns) c
    where has_column_privilege(caller, target, c, 'insert')), quote_ident(columns[1]));
  updated text := coalesce((select string_agg(quote_ident(c), ', ') from unnest(columns) c
    where has_column_privilege(caller, target, c, 'update')), (
      select quote_ident(min(attname::text)) from pg_attribute
      where attrelid = target and attname = any (columns) and attidentity = '' and attgenerated = ''));
  sent_row text := format('jsonb_populate_record(null::%s, $1)', target);
  place refcursor := 'place';
  held jsonb;
  total integer := 0;
  reads integer := 0;
  adds integer := 0;
  edits integer := 0;
  deletes integer := 0;
begin
  if (select relkind from pg_class where oid = target) = 'v' then
    return coalesce(nullif(concat_ws(', ',
      case when matrix.works(become, format('select from %s where %s', target, about)) then 'read' end,
      case when has_any_column_privilege(caller, target, 'insert, update')
        or has_table_privilege(caller, target, 'delete, truncate') then 'write' end), ''), '-');
  end if;

  -- Writes go through a cursor, because a `where` would apply the policy for reading too, and hide a loose one.
  open place for execute format('select to_jsonb(t) from %s t where %s', target, about);
  loop
    fetch place into held;
    exit when not found;
    reads := reads + matrix.works(become, format('select from %s where %s offset %s limit 1', target, about, total))::integer;
    total := total + 1;
    adds := adds + matrix.works(become,
      format('insert into %s (%s) overriding system value select %2$s from %s', target, inserted, sent_row),
      held || case when held ->> 'id' like '%-%' then jsonb_build_object('id', gen_random_uuid()) else '{}' end)::integer;
    edits := edits + matrix.works(become,
      format('update %s set (%s) = (select %2$s from %s) where current of place', target, updated, sent_row),
      held || jsonb_build_object('version', (held ->> 'version')::integer + 1))::integer;
    deletes := deletes + matrix.works(become, format('delete from %s where current of place', target))::integer;
    -- Without any right to the table, one row says it all.
    exit when not has_any_column_privilege(caller, target, 'select, insert, update')
      and not has_table_privilege(caller, target, 'delete');
  end loop;
  close place;
  if total = 0 then
    return 'has no row to try';
  end if;

  return coalesce(nullif(concat_ws(', ',
    case when reads = total then 'read' when reads > 0 then 'read some' end,
    case when adds > 0 then 'add' end,
    case when edits = total then 'edit' when edits > 0 then 'edit some' end,
    case when deletes > 0 then 'delete' end,
    -- Asked of the catalog too, since a table that others refer to can be refused for their sake.
    case when matrix.works(become, format('truncate %s cascade', target))
      or has_table_privilege(caller, target, 'truncate') then 'truncate' end), ''), '-');
end $$;
