import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { idNamesOf } from '../http/route';
import { changedTables } from './testing/contents';
import { ABOUT_THE_STUDENT, NOT_FOUND, requestFor } from './testing/requests';
import { describeSchool } from './testing/school';

const OWNERS = ABOUT_THE_STUDENT.filter(({ expected }) => expected.Owner === 'yes');

const swapped = (body, from, to) => body && JSON.parse(JSON.stringify(body).replaceAll(from, to));
const inEachVersion = (body) => (body?.version ? [1, 2].map((version) => ({ ...body, version })) : [body]);

describeSchool('ids that are not the caller’s to use', (school) => {
  /** Lets `attempt` send what it likes for each row, and checks that none of it changed anything. */
  async function forEachRow(rows, caller, attempt) {
    const opening = await school.contents.read();
    for (const row of rows) {
      const request = await requestFor(school, row, caller);
      const before = request.wasArranged ? await school.contents.read() : opening;
      await attempt(request, row.name);
      expect(changedTables(before, await school.contents.read()), row.name).toEqual([]);
      await school.contents.restore(opening, before);
    }
  }

  test.each(['Stranger', 'Revoked', 'Family'])('%s cannot tell a real student from none', async (role) => {
    const rows = ABOUT_THE_STUDENT.filter(({ expected }) => expected[role] === '404');
    await forEachRow(rows, await school.enter(role), async ({ template, ids, body, send }, name) => {
      const every = (id) => Object.fromEntries(idNamesOf(template).map((idName) => [idName, id()]));
      for (const sent of inEachVersion(body)) {
        // Version 1 of what they wrote is a repeat, which has a row of its own.
        if (
          role === 'Revoked' &&
          sent?.version === 1 &&
          name.includes('entries') &&
          name.endsWith('their own')
        )
          continue;
        expect((await send(ids, sent)).body, name).toEqual(NOT_FOUND);
        const madeUp = swapped(sent, school.sam.id, randomUUID());
        expect((await send(every(randomUUID), madeUp)).body, name).toEqual(NOT_FOUND);
      }
      if (template.includes('{'))
        expect((await send(every(() => 'not-an-id'))).body, name).toEqual(NOT_FOUND);
    });
  });

  test.each([
    ['another team’s', 'otherTeams'],
    ['the owner’s other', 'classmate'],
  ])('the owner cannot use an id of %s student in this one', async (_, whose) => {
    const [mine, theirs] = [school.sam.ids, school[whose].ids];
    // One import may cover many students.
    const parts = Object.keys(mine).filter((name) => !['id', 'importId'].includes(name));
    const rows = OWNERS.filter(({ subject }) => subject.includes('/students/{id}'));
    let tried = 0;
    await forEachRow(rows, await school.enter('Owner'), async ({ template, ids, body, send }, name) => {
      const refuses = async (what, sentIds, sent) => {
        tried++;
        expect.soft((await send(sentIds, sent)).outcome, `${name} with their ${what}`).toBe('404 not_found');
      };
      for (const idName of idNamesOf(template).filter((each) => parts.includes(each))) {
        const part = parts.find((each) => mine[each] === ids[idName]) ?? idName;
        for (const sent of inEachVersion(body))
          await refuses(idName, { ...ids, [idName]: theirs[part] }, sent);
      }
      // A repeat is acknowledged whatever it holds, and stores nothing.
      const named = parts.filter(
        (part) => !name.includes('repeat') && JSON.stringify(body)?.includes(mine[part]),
      );
      for (const part of named) await refuses(part, ids, swapped(body, mine[part], theirs[part]));
      if (named.length > 1)
        await refuses(
          'everything',
          ids,
          named.reduce((sent, part) => swapped(sent, mine[part], theirs[part]), body),
        );
    });
    expect(tried).toBeGreaterThanOrEqual(80);
  });

  test('a list of students is refused whole if one of them is another team’s, or nobody’s', async () => {
    const { sam, otherTeams } = school;
    const rows = OWNERS.filter(({ subject }) => !subject.includes('/students/{id}'));
    const listing = new Set();
    await forEachRow(rows, await school.enter('Owner'), async ({ template, ids, body, send }, name) => {
      if (!body?.studentIds || body.role === 'family') return;
      listing.add(template);
      for (const studentIds of [[otherTeams.id], [sam.id, otherTeams.id], [sam.id, randomUUID()]])
        expect((await send(ids, { ...body, studentIds })).body, name).toEqual(NOT_FOUND);
    });
    expect(listing.size).toBeGreaterThanOrEqual(4);
  });
});
