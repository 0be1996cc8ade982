import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { acceptHandover, caseloadOf, invite, offerHandover } from '../testing/teams';

describeServer('members and hand-overs', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const remove = async (student, member, by = student.owner) =>
    (await by.delete(`${student.path}/members/${member.id}`)).outcome;
  const endHandover = async (student, by) => (await by.delete(`${student.path}/handover`)).outcome;

  test('the owner revokes, a member leaves, and their entries stay', async () => {
    const sam = await aStudent();
    const [aide, therapist] = [await server.join(sam, 'aide'), await server.join(sam)];
    await sam.addEntry(aide);
    expect([
      await remove(sam, aide, therapist),
      await remove(sam, sam.owner, aide),
      await remove(sam, sam.owner),
    ]).toEqual(Array(3).fill('403 forbidden'));
    expect([
      await remove(sam, aide),
      await remove(sam, aide),
      await remove(sam, therapist, therapist),
    ]).toEqual(Array(3).fill('200'));
    expect([await caseloadOf(aide), await caseloadOf(therapist)]).toEqual([[], []]);
    const { plan, entries } = await sam.read();
    expect(plan.members.map(({ leftAt }) => leftAt !== null)).toEqual([false, true, true]);
    expect(entries).toMatchObject([{ authorId: aide.id }]);
  });

  test('someone who left can be invited back in another role, and their entries are still theirs', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam, 'aide');
    const entry = await sam.addEntry(aide);
    await remove(sam, aide, aide);
    await (await invite([sam], aide.email, 'teacher')).acceptAs(aide);
    expect((await sam.read(aide)).plan).toMatchObject({ role: 'teacher', members: [{}, { leftAt: null }] });
    expect(await entry.send(aide, { version: 2, sdiMinutes: 20 })).toBe('200');
  });

  test('a hand-over moves the students, with note and history, once it is accepted', async () => {
    const sam = await aStudent();
    const [max, heir, aide] = [await addStudent(sam.owner), await server.join(sam), await server.join(sam)];
    await sam.editGoal({ target: 90 });
    expect(await offerHandover([sam, max], heir)).toBe('400 invalid toUserId');
    expect(await offerHandover([sam], sam.owner)).toBe('400 invalid toUserId');
    expect(await offerHandover([{ ...sam, owner: heir }], aide)).toBe('403 forbidden');
    expect(await acceptHandover([sam], heir)).toBe('403 forbidden');
    await (await invite([max], heir.email)).acceptAs(heir);

    const [heirs, owners] = [await sam.read(heir), await sam.read()];
    await offerHandover([sam], aide);
    expect([await offerHandover([sam, max], heir), await offerHandover([sam, max], heir)]).toEqual([
      '200',
      '200',
    ]);
    expect((await sam.read(heir, heirs.cursor)).plan).toMatchObject({ role: 'slp', handoverTo: heir.id });
    expect(await acceptHandover([sam], aide)).toBe('403 forbidden');
    expect([await acceptHandover([sam, max], heir), await acceptHandover([sam, max], heir)]).toEqual([
      '200',
      '200',
    ]);

    expect((await sam.read(heir, heirs.cursor)).plan).toMatchObject({
      role: 'owner',
      handoverTo: null,
      student: { note: sam.form.note },
    });
    expect(await sam.read(sam.owner, owners.cursor)).toMatchObject({
      complete: true,
      plan: { role: 'teacher', student: { note: null } },
    });
    expect(await server.sqlAs(heir)`select table_name from app.history`).toEqual([{ tableName: 'goals' }]);
    expect([await max.edit({}), await max.edit({}, heir)]).toEqual(['403 forbidden', '200']);
  });

  test.each([
    ['it is withdrawn', (sam) => endHandover(sam, sam.owner)],
    ['it is declined', (sam, heir) => endHandover(sam, heir)],
    ['the member is revoked', (sam, heir) => remove(sam, heir)],
  ])('a hand-over ends when %s, and a repeat of that is harmless', async (_, end) => {
    const sam = await aStudent();
    const [heir, aide] = [await server.join(sam), await server.join(sam)];
    await offerHandover([sam], heir);
    const { cursor } = await sam.read();
    expect(await endHandover(sam, aide)).toBe('403 forbidden');
    expect([await end(sam, heir), await end(sam, heir)]).toEqual(['200', '200']);
    expect((await sam.read(sam.owner, cursor)).plan.handoverTo).toBeNull();
    expect(await acceptHandover([sam], heir)).not.toBe('200');
  });

  test('leaving ends it too, and coming back does not revive it', async () => {
    const sam = await aStudent();
    const heir = await server.join(sam);
    await offerHandover([sam], heir);
    await remove(sam, heir, heir);
    await (await invite([sam], heir.email)).acceptAs(heir);
    expect(await acceptHandover([sam], heir)).toBe('403 forbidden');
  });

  test('an acceptance and a revoke at once leave exactly one owner', async () => {
    for (let round = 0; round < 8; round++) {
      const sam = await aStudent();
      const heir = await server.join(sam);
      await offerHandover([sam], heir);
      const outcomes = await Promise.all([acceptHandover([sam], heir), remove(sam, heir)]);
      const owners = (await sam.read()).plan.members.filter(
        ({ role, leftAt }) => role === 'owner' && !leftAt,
      );
      expect([
        ['200', '403 forbidden', heir.id],
        ['404 not_found', '200', sam.owner.id],
      ]).toContainEqual([...outcomes, ...owners.map(({ userId }) => userId)]);
    }
  });
});
