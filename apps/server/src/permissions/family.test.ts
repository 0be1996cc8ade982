import { expect, test } from 'vitest';
import { addParent, childrenOf, issue, MARCH } from '../testing/reports';
import { caseloadOf } from '../testing/teams';
import { MARKS } from './testing/marks';
import { columnOf } from './testing/matrix';
import { NOT_FOUND, ROUTES } from './testing/requests';
import { describeSchool, LOOKALIKES } from './testing/school';
import { walkRoutes } from './testing/walk-routes';
import { TABLES, walkTables } from './testing/walk-tables';

const PARENTS = ['Family', ...Object.keys(LOOKALIKES).filter((who) => LOOKALIKES[who] === 'Family')];

describeSchool('a parent', (school) => {
  const childWith = (...reports) => ({
    studentId: school.sam.id,
    name: `${MARKS.name} K.`,
    reports: reports.map(({ id }) => ({
      id,
      ...MARCH,
      language: 'en',
      issuedAt: expect.any(String),
      issuedBy: 'Case manager',
    })),
  });

  test.each(PARENTS)('%s has the name and the standing reports, and nothing else', async (who) => {
    const { server, sam, classmate, callers } = school;
    const { person } = callers[who];
    const standing = [await issue(sam), sam.report];
    expect(await childrenOf(person)).toEqual([childWith(...standing)]);
    expect((await person.get(sam.report.path)).body.pdf).toBe(sam.report.form.pdf);
    expect(await caseloadOf(person)).not.toContain(sam.id);
    for (const path of [classmate.report.path, `${sam.path}/reports/${classmate.report.id}`])
      expect((await person.get(path)).body).toEqual(NOT_FOUND);

    const [{ plan, files }] = await server.sqlAs(person)`
      select app.plan(${sam.id}, 'owner')::text as plan,
        (select count(*) from app.report_files where student_id = ${sam.id}) as files`;
    const told = Object.entries(JSON.parse(plan)).filter(([, part]) => part && part.length !== 0);
    expect({ ...Object.fromEntries(told), files }).toEqual({
      role: 'owner',
      reporting: { periods: [], statusLabels: {} },
      reports: standing.map(({ id }) => expect.objectContaining({ id })),
      files: 2,
    });
  });

  test('who is on the team can do what any contributor can, and no more', async () => {
    const { sam, callers } = school;
    const { person } = callers.Contributor;
    const before = await sam.read(person);
    expect([before.plan.family, before.plan.reviews, await childrenOf(person)]).toEqual([[], [], []]);

    await addParent(sam, person);
    expect(await sam.read(person)).toEqual({ ...before, cursor: expect.any(String) });
    expect(await childrenOf(person)).toEqual([childWith(sam.report)]);
    expect(await walkTables(school, TABLES, callers.Contributor)).toEqual(columnOf(TABLES, 'Contributor'));
    const rows = ROUTES.filter(({ name }) => /reviews|reports|another parent/.test(name));
    expect((await walkRoutes(school, rows, callers.Contributor)).cells).toEqual(
      columnOf(rows, 'Contributor'),
    );
  });
});
