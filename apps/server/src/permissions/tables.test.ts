import { expect, test } from 'vitest';
import { columnOf, gapsBetween, ROLES } from './testing/matrix';
import { tablesAndViews } from './testing/plain-sql';
import { describeSchool, LOOKALIKES } from './testing/school';
import { TABLES, walkTables } from './testing/walk-tables';

describeSchool('tables.md', (school) => {
  test('has a row for every table and view, and for nothing else', async () => {
    expect(gapsBetween(TABLES, await tablesAndViews(school.server))).toEqual([]);
  });

  test.each([...ROLES.map((role) => [role, role]), ...Object.entries(LOOKALIKES)])(
    '%s',
    async (who, role) => {
      expect(await walkTables(school, TABLES, await school.enter(who))).toEqual(columnOf(TABLES, role));
    },
  );
});
