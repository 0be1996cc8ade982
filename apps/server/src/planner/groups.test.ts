import { MOST_GROUPS } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { aGroup, plannerOf, saveCalendar } from '../testing/planners';
import { addStudent } from '../testing/students';

describeServer('groups', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const cursorOf = async (user) => (await user.get('/caseload')).body.plannerCursor;

  test('come back in the order added, and to their user alone', async () => {
    const sam = await aStudent();
    const [max, aide] = [await addStudent(sam.owner), await server.join(sam)];
    const [table, alone] = [aGroup(sam.owner, [max, sam]), aGroup(sam.owner, [sam], { name: null })];
    const edit = { version: 2, meetings: [], minutes: null };
    expect([await table.save(), await alone.save(), await table.save(edit)]).toEqual(Array(3).fill('200'));
    expect(await plannerOf(aide)).toEqual({
      groups: [],
      calendar: { breaks: [], version: 0 },
      reporting: { periods: [], statusLabels: {}, version: 0 },
    });
    expect([await alone.save({ version: 2 }, aide), await alone.remove(aide)]).toEqual(
      Array(2).fill('404 not_found'),
    );
    // Ids are the user's own, so one that someone else uses tells nothing.
    expect(await alone.save({ name: 'Mine' }, aide)).toBe('200');
    expect((await plannerOf(sam.owner)).groups).toEqual([
      { id: table.id, ...table.form, ...edit },
      { id: alone.id, ...alone.form },
    ]);
  });

  test('a repeat changes nothing, a rival edit is told, and a deleted group stays deleted', async () => {
    const sam = await aStudent();
    const group = aGroup(sam.owner, [sam]);
    await group.save();
    await group.save({ version: 2, name: 'Second' });
    const cursor = await cursorOf(sam.owner);
    expect([await group.save(), await group.save({ version: 2, name: 'Second' })]).toEqual(['200', '200']);
    expect([await group.save({ version: 2 }), await group.save({ version: 4 })]).toEqual(
      Array(2).fill('409 conflict'),
    );
    expect(await cursorOf(sam.owner)).toBe(cursor);
    expect([await group.remove(), await group.remove()]).toEqual(['200', '200']);
    expect([await group.save(), await group.save({ version: 3 })]).toEqual(Array(2).fill('404 not_found'));
    expect((await plannerOf(sam.owner)).groups).toEqual([]);
  });

  test('the cursor is new after every change, and after a restore', async () => {
    const sam = await aStudent();
    const group = aGroup(sam.owner, [sam]);
    const changes = [
      () => null,
      () => group.save(),
      () => saveCalendar(sam.owner),
      () => group.save({ version: 2 }),
      () => group.remove(),
      () => saveCalendar(sam.owner, [], 2),
      () => server.sql`update private.store set epoch = default`,
    ];
    const cursors = new Set();
    for (const change of changes) {
      await change();
      const cursor = await cursorOf(sam.owner);
      expect((await sam.owner.get('/planner')).body.cursor).toBe(cursor);
      cursors.add(cursor);
    }
    expect(cursors.size).toBe(changes.length);
  });

  test.each([
    ['the member is revoked', (sam, aide) => sam.owner.delete(`${sam.path}/members/${aide.id}`)],
    ['the member leaves', (sam, aide) => aide.delete(`${sam.path}/members/${aide.id}`)],
    ['the student is deleted', (sam) => sam.owner.delete(sam.path)],
    ['the owner’s account is deleted', (sam) => sam.owner.delete('/account')],
  ])('a student leaves the groups when %s', async (_, loseAccess) => {
    const sam = await aStudent();
    const aide = await server.join(sam);
    const own = await addStudent(aide);
    const [pair, alone] = [aGroup(aide, [sam, own]), aGroup(aide, [sam])];
    expect([await pair.save(), await alone.save()]).toEqual(['200', '200']);
    const cursor = await cursorOf(aide);
    expect((await loseAccess(sam, aide)).outcome).toBe('200');
    expect(await cursorOf(aide)).not.toBe(cursor);
    expect([await pair.save(), await pair.save({ version: 2 })]).toEqual(['200', '404 not_found']);
    expect((await plannerOf(aide)).groups).toMatchObject([{ studentIds: [own.id] }, { studentIds: [] }]);
    expect(await server.tablesHolding(sam.id)).not.toContain('app.groups');
  });

  test('a lapsed user reads the planner, and changes nothing in it', async () => {
    const sam = await aStudent();
    const group = aGroup(sam.owner, [sam]);
    await group.save();
    await server.lapse(sam.owner);
    expect([
      await aGroup(sam.owner, [sam]).save(),
      await group.save({ version: 2 }),
      await group.remove(),
      await saveCalendar(sam.owner),
    ]).toEqual(Array(4).fill('402 lapsed'));
    expect((await plannerOf(sam.owner)).groups).toMatchObject([group.form]);
  });

  test(`a user has at most ${MOST_GROUPS}, not counting deleted ones`, async () => {
    const sam = await aStudent();
    await server.sql`
      insert into app.groups (user_id, id, student_ids, meetings)
      select ${sam.owner.id}, gen_random_uuid(), '{}', '[]' from generate_series(2, ${MOST_GROUPS}::integer)`;
    const [last, extra] = [aGroup(sam.owner, [sam]), aGroup(sam.owner, [sam])];
    expect([await last.save(), await extra.save()]).toEqual(['200', '400 invalid']);
    expect([await last.save({ version: 2 }), await last.remove(), await extra.save()]).toEqual(
      Array(3).fill('200'),
    );
  });
});
