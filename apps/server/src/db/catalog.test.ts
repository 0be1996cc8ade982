import { expect, onTestFinished, test } from 'vitest';
import { describeServer } from '../testing/engines';

describeServer('the catalog', (server) => {
  /** Tables without row-level security, and views that would read past it. */
  const unprotected = () => server.sql`
    select c.oid::regclass::text as name from pg_class c join pg_namespace n on n.oid = c.relnamespace
    where n.nspname !~ '^(pg_|information_schema$)' and case
      when c.relkind in ('r', 'p', 'm', 'f') then not c.relrowsecurity
      when c.relkind = 'v' then not coalesce('security_invoker=true' = any (c.reloptions), false)
    end order by 1`;

  test('every table has row-level security', async () => {
    expect(await unprotected()).toEqual([]);
  });

  test('a table or view that lacks it is caught', async () => {
    await server.sql`create table app.planted (student_id uuid)`;
    await server.sql`create view app.planted_view as select * from app.planted`;
    onTestFinished(() => server.sql`drop table app.planted cascade`);
    expect(await unprotected()).toEqual([{ name: 'app.planted' }, { name: 'app.planted_view' }]);
  });

  test('every table but a user’s own three names its student, in each of its foreign keys too', async () => {
    expect(
      await server.sql`
        select tablename from pg_tables where schemaname = 'app' and not exists (
          select from pg_attribute where attrelid = ('app.' || tablename)::regclass and attname = 'student_id' and attnotnull)
        order by 1`,
    ).toEqual([
      { tablename: 'calendars' },
      { tablename: 'groups' },
      { tablename: 'reporting' },
      { tablename: 'students' },
    ]);
    expect(
      await server.sql`
        select conname from pg_constraint where contype = 'f' and connamespace = 'app'::regnamespace
          and pg_get_constraintdef(oid) not like 'FOREIGN KEY (student_id%' order by 1`,
    ).toEqual(
      ['calendars', 'family', 'groups', 'members', 'reporting'].map((table) => ({
        conname: `${table}_user_id_fkey`,
      })),
    );
  });

  test('no function is open to all, and those with the owner’s rights fix their search path', async () => {
    expect(
      await server.sql`
        select proname from pg_proc where pronamespace in ('app'::regnamespace, 'private'::regnamespace)
          and (has_function_privilege('public', oid, 'execute') or prosecdef and proconfig is null)`,
    ).toEqual([]);
  });

  test('requests run as a powerless role, which ends with the transaction', async () => {
    const asPerson = server.sqlAs(await server.signIn());
    expect(
      await asPerson`
        select rolsuper or rolbypassrls or rolcreaterole or rolcreatedb or rolcanlogin as powerful,
          has_schema_privilege('private', 'usage') or has_schema_privilege('app', 'create') as trusted
        from pg_roles where rolname = current_user`,
    ).toEqual([{ powerful: false, trusted: false }]);
    await expect(asPerson`select 1 / 0`).rejects.toThrow('division by zero');
    expect(
      await server.sql`select app.user_id(), app.is_request(), rolsuper from pg_roles where rolname = session_user`,
    ).toEqual([{ userId: null, isRequest: false, rolsuper: false }]);
  });

  test('so do links', async () => {
    expect(
      await server.sql`
        select rolsuper or rolbypassrls or rolcreaterole or rolcreatedb or rolcanlogin as powerful,
          exists (select from pg_auth_members where member = r.oid) or has_schema_privilege(oid, 'private', 'usage') as trusted
        from pg_roles r where rolname = current_user || '_links'`,
    ).toEqual([{ powerful: false, trusted: false }]);
  });

  test('dates are read as text and big numbers as numbers', async () => {
    expect(await server.sql`select '2025-03-01'::date as day, 7::int8 as big, 1.5::numeric as exact`).toEqual(
      [{ day: '2025-03-01', big: 7, exact: 1.5 }],
    );
  });
});
