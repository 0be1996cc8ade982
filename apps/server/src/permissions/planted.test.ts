import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { gapsBetween } from './testing/matrix';
import { grantedFunctions, tablesAndViews } from './testing/plain-sql';
import { operationsOf, ROUTES } from './testing/requests';
import { describeSchool } from './testing/school';
import { FUNCTIONS, walkFunctions } from './testing/walk-functions';
import { walkRoutes } from './testing/walk-routes';
import { TABLES, walkTables } from './testing/walk-tables';

const rowOf = (rows, name) => rows.filter((row) => row.name === name);

describeSchool('the matrix catches', (school) => {
  async function plant(fault, repair) {
    const run = (script) =>
      school.server.sql`${sql.raw(`do $run$ begin
        execute replace($script$${script}$script$, 'REQUESTS', quote_ident(current_user || '_requests')); end $run$`)}`;
    await run(fault);
    onTestFinished(() => run(repair));
  }

  test('a route with no row, and a row with no route', async () => {
    const [dropped, ...rest] = (await operationsOf(school.server)).map(({ name }) => name);
    expect(gapsBetween(ROUTES, [...rest, 'GET /planted'])).toEqual(
      expect.arrayContaining(['GET /planted has no row', `${dropped} does not exist`]),
    );
  });

  test('a table, a view and a granted function with no row, and a table with nothing in it', async () => {
    await plant(
      `create table app.planted (student_id uuid); create view private.planted as table app.planted;
       create function app.planted() returns integer return 1; grant execute on function app.planted to REQUESTS`,
      'drop table app.planted cascade; drop function app.planted',
    );
    expect(gapsBetween(TABLES, await tablesAndViews(school.server))).toEqual(
      expect.arrayContaining(['app.planted has no row', 'private.planted has no row']),
    );
    expect(gapsBetween(FUNCTIONS, await grantedFunctions(school.server))).toContain('app.planted has no row');
    const row = { name: 'empty', subject: 'app.planted' };
    expect(await walkTables(school, [row], school.callers.Stranger)).toEqual({ empty: 'has no row to try' });
  });

  test.each([
    ['select using (true)', 'read'],
    ['insert with check (true)', 'add'],
    ['update using (true)', 'edit'],
    ['delete using (true)', 'delete'],
  ])('a policy for %s', async (policy, cell) => {
    await plant(
      `create policy planted on app.student_notes for ${policy}; grant delete on app.student_notes to REQUESTS`,
      'drop policy planted on app.student_notes; revoke delete on app.student_notes from REQUESTS',
    );
    const cells = await walkTables(school, rowOf(TABLES, 'app.student_notes'), school.callers.Stranger);
    expect(cells).toEqual({ 'app.student_notes': cell });
  });

  test('a loose policy that shows in a reply, or in what a function returns', async () => {
    await plant(
      'create policy planted on app.student_notes using (true)',
      'drop policy planted on app.student_notes',
    );
    const { Contributor, Stranger } = school.callers;
    const { told } = await walkRoutes(school, rowOf(ROUTES, 'GET /students/{id}/changes'), Contributor);
    expect(told).toContain('owner');
    await plant('create policy planted on app.goals using (true)', 'drop policy planted on app.goals');
    expect((await walkFunctions(school, rowOf(FUNCTIONS, 'app.plan'), Stranger)).cells).toEqual({
      'app.plan': 'yes',
    });
  });
});
