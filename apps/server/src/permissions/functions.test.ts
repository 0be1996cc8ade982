import { expect, test } from 'vitest';
import { CALLS } from './testing/calls';
import { TOLD } from './testing/marks';
import { columnOf, gapsBetween, ROLES } from './testing/matrix';
import { grantedFunctions } from './testing/plain-sql';
import { describeSchool, LOOKALIKES } from './testing/school';
import { FUNCTIONS, walkFunctions } from './testing/walk-functions';

const CLOSED_TO_STRANGERS = FUNCTIONS.filter(({ expected }) => ['404', 'blank'].includes(expected.Stranger));

describeSchool('functions.md', (school) => {
  test('has a row for every granted function, and for nothing else', async () => {
    expect(gapsBetween(FUNCTIONS, await grantedFunctions(school.server))).toEqual([]);
    expect(Object.keys(CALLS).filter((name) => !FUNCTIONS.some((row) => row.name === name))).toEqual([]);
  });

  test.each(ROLES)('%s', async (role) => {
    const { cells, told } = await walkFunctions(school, FUNCTIONS, await school.enter(role));
    expect(cells).toEqual(columnOf(FUNCTIONS, role));
    // The server needs the name to take it out of a link's goals. routes.md shows that no reply holds it.
    const allowed = role === 'Link' ? [...TOLD.Link, 'name'] : TOLD[role];
    expect([...told].filter((mark) => !allowed.includes(mark))).toEqual([]);
  });

  test.each(Object.entries(LOOKALIKES))('%s is answered as %s', async (who, role) => {
    const { cells, told } = await walkFunctions(school, CLOSED_TO_STRANGERS, await school.enter(who));
    expect(cells).toEqual(columnOf(CLOSED_TO_STRANGERS, role));
    expect([...told].filter((mark) => !TOLD[role].includes(mark))).toEqual([]);
  });
});
