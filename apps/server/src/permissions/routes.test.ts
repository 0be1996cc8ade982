import { expect, test } from 'vitest';
import { TOLD } from './testing/marks';
import { columnOf, gapsBetween, ROLES } from './testing/matrix';
import { ABOUT_THE_STUDENT, operationsOf, ROUTES } from './testing/requests';
import { SAMPLES } from './testing/samples';
import { describeSchool, LOOKALIKES } from './testing/school';
import { walkRoutes } from './testing/walk-routes';

describeSchool('routes.md', (school) => {
  test('has a row for every operation, and for nothing else', async () => {
    const served = (await operationsOf(school.server)).map(({ name }) => name);
    expect(gapsBetween(ROUTES, served)).toEqual([]);
    expect(Object.keys(SAMPLES).filter((name) => !ROUTES.some((row) => row.name === name))).toEqual([]);
  });

  test.each(ROLES)(
    '%s',
    async (role) => {
      const { cells, told } = await walkRoutes(school, ROUTES, await school.enter(role));
      expect(cells).toEqual(columnOf(ROUTES, role));
      expect(told).toEqual(new Set(TOLD[role]));
    },
    180_000,
  );

  test.each(Object.entries(LOOKALIKES))('%s is answered as %s', async (who, role) => {
    const { cells, told } = await walkRoutes(school, ABOUT_THE_STUDENT, await school.enter(who));
    expect(cells).toEqual(columnOf(ABOUT_THE_STUDENT, role));
    expect(TOLD[role]).toEqual(expect.arrayContaining([...told]));
  });
});
