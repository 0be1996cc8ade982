import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent, instantDaysAgo } from '../testing/students';

describeServer('who may record, and when', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  // The device may have been offline when it was retired, and no entry is refused for that.
  test.each(['mastered', 'discontinued'])('a %s goal or objective still takes entries', async (status) => {
    const sam = await aStudent();
    const objectives = sam.goalForm.objectives.map((objective) => ({ ...objective, status }));
    expect(await sam.editGoal({ status, objectives })).toBe('200');
    for (const objectiveId of [null, sam.objectiveId])
      expect(await sam.anEntry({ objectiveId }).send(sam.owner)).toBe('200');
  });

  test('each member changes only their own entries, the owner too', async () => {
    const sam = await aStudent();
    const therapist = await server.join(sam);
    const [owners, therapists] = [await sam.addEntry(), await sam.addEntry(therapist)];
    for (const [person, entry] of [
      [therapist, owners],
      [sam.owner, therapists],
    ] as const) {
      expect(await entry.send(person)).toBe('403 forbidden');
      expect(await entry.send(person, { version: 2 })).toBe('403 forbidden');
      expect((await person.delete(entry.path)).outcome).toBe('403 forbidden');
    }
    expect(await therapists.send(therapist, { version: 2, sdiMinutes: 20 })).toBe('200');
    expect((await sam.read()).entries).toContainEqual(
      expect.objectContaining({ authorId: therapist.id, authorRole: 'slp', sdiMinutes: 20 }),
    );
  });

  test('a voided entry can be neither edited nor deleted', async () => {
    const sam = await aStudent();
    const entry = await sam.addEntry();
    await server.sql`update app.entries set void_reason = 'Wrong probe' where id = ${entry.id}`;
    expect(await entry.send(sam.owner, { version: 2 })).toBe('403 forbidden');
    expect((await sam.owner.delete(entry.path)).outcome).toBe('403 forbidden');
  });

  test.each([
    ['revoked', '404 not_found', (sam, aide) => server.revoke(aide)],
    ['archived long ago', '409 archived', (sam) => server.archive(sam, 31)],
    ['lapsed long ago', '402 lapsed', (sam, aide) => server.lapse(aide, 8)],
  ])('once %s, repeats are acknowledged and anything new is %s', async (_, refused, close) => {
    const sam = await aStudent();
    const aide = await server.join(sam, 'aide');
    const [edited, deleted] = [await sam.addEntry(aide), await sam.addEntry(aide)];
    await edited.send(aide, { version: 2, note: 'Edited' });
    await aide.delete(deleted.path);
    await close(sam, aide);
    const before = await sam.read();

    expect(await edited.send(aide)).toBe('200');
    expect(await edited.send(aide, { version: 2, note: 'Edited' })).toBe('200');
    expect((await aide.delete(deleted.path)).outcome).toBe('200');
    expect(await sam.anEntry().send(aide)).toBe(refused);
    expect(await edited.send(aide, { version: 3 })).toBe(refused);
    expect((await aide.delete(edited.path)).outcome).toBe(refused);
    expect(await sam.read()).toEqual(before);
    expect(before.entries).toHaveLength(1);
  });

  test.each([
    ['archiving', 29, '409 archived', (sam, days) => server.archive(sam, days)],
    ['a lapse', 6, '402 lapsed', (sam, days) => server.lapse(sam.owner, days)],
  ])('an entry recorded before %s is still accepted %i days later', async (_, days, refused, close) => {
    const sam = await aStudent();
    await close(sam, days);
    const waiting = sam.anEntry({ recordedAt: instantDaysAgo(days + 1) });
    expect(await waiting.send(sam.owner)).toBe('200');
    expect(await waiting.send(sam.owner, { version: 2 })).toBe(refused);
    expect(await sam.anEntry({ recordedAt: instantDaysAgo(days - 1) }).send(sam.owner)).toBe(refused);
  });

  test('an entry cannot be moved out of an archived IEP', async () => {
    const sam = await aStudent();
    const entry = await sam.addEntry();
    await server.archive(sam);
    const [next] = await server.sql`
      insert into app.ieps (id, student_id, start_date, end_date)
      values (gen_random_uuid(), ${sam.id}, '2025-09-01', '2026-08-31') returning id`;
    const minutesOnly = { goalId: null, measure: null, correct: null, attempts: null, value: null };
    expect(await entry.send(sam.owner, { version: 2, iepId: next.id, ...minutesOnly })).toBe('409 archived');
    expect(await sam.anEntry({ iepId: next.id }).send(sam.owner)).toBe('404 not_found');
  });

  test('a lapsed user still reads everything, and a teammate in trial still records', async () => {
    const sam = await aStudent();
    await server.lapse(sam.owner, 10);
    await sam.addEntry(await server.join(sam));
    expect((await sam.owner.get('/account')).body.entitlement).toBe('lapsed');
    expect((await sam.read()).entries).toHaveLength(1);
  });
});
