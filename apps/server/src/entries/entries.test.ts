import { addDays, EntryInput, utcDateOf } from '@iep/domain';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';

const EIGHT_OF_TEN = { version: 2, correct: 8, value: 80 };

describeServer('entries', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  test('an entry is acknowledged by name and comes back as sent, under its true author', async () => {
    const sam = await aStudent();
    const entry = sam.anEntry({ objectiveId: sam.objectiveId, note: `Zoë’s "'); drop \\ 😀\nsecond line` });
    const forged = {
      authorId: sam.id,
      authorRole: 'slp',
      authorLabel: 'Someone',
      voidReason: 'No',
      linkId: sam.id,
    };
    expect((await sam.owner.put(entry.path, { ...entry.body, ...forged })).body).toEqual({
      id: entry.id,
      version: 1,
    });
    const author = { authorId: sam.owner.id, authorRole: 'owner', authorLabel: null };
    expect((await sam.read()).entries).toEqual([
      { id: entry.id, ...v.parse(EntryInput, entry.body), ...author, linkId: null, voidReason: null },
    ]);
  });

  test('service time and a missed session need no goal, and have no score', async () => {
    const sam = await aStudent();
    const noGoal = { goalId: null, measure: null, correct: null, attempts: null, value: null };
    await sam.addEntry(sam.owner, { ...noGoal, sdiMinutes: 0, missedReason: 'student_absent' });
    await sam.addEntry(sam.owner, { ...noGoal, sessionDate: '2025-03-01' });
    expect((await sam.read()).entries).toMatchObject([
      { ...noGoal, sdiMinutes: 15 },
      { ...noGoal, sdiMinutes: 0, missedReason: 'student_absent' },
    ]);
  });

  test('a decimal keeps every digit', async () => {
    const sam = await aStudent();
    await sam.editGoal({ measure: 'number', unit: 'wcpm' });
    await sam.addEntry(sam.owner, { measure: 'number', correct: null, attempts: null, value: 0.1 + 0.2 });
    expect((await sam.read()).entries[0].value).toBe(0.1 + 0.2);
  });

  test('one entry posted five times at once is five successes, one row and 15 minutes', async () => {
    const sam = await aStudent();
    const entry = sam.anEntry();
    expect(await Promise.all([1, 2, 3, 4, 5].map(() => entry.send(sam.owner)))).toEqual(Array(5).fill('200'));
    expect((await sam.read()).entries).toMatchObject([{ sdiMinutes: 15 }]);
  });

  test('correcting an unacknowledged entry leaves one entry, with both versions in its history', async () => {
    const sam = await aStudent();
    const entry = await sam.addEntry();
    for (const version of [{}, EIGHT_OF_TEN, EIGHT_OF_TEN, {}])
      expect(await entry.send(sam.owner, version)).toBe('200');
    expect((await sam.read()).entries).toMatchObject([{ version: 2, correct: 8 }]);
    expect(
      await server.sql`select previous, replaced_by from app.history where row_id = ${entry.id}`,
    ).toMatchObject([{ previous: { version: 1, correct: 7 }, replacedBy: sam.owner.id }]);
  });

  test('an old edit is acknowledged again, and a rival or skipping one is a conflict', async () => {
    const sam = await aStudent();
    const entry = await sam.addEntry();
    await entry.send(sam.owner, EIGHT_OF_TEN);
    await entry.send(sam.owner, { version: 3, note: 'Third' });
    const { cursor } = await sam.read();
    expect((await sam.owner.put(entry.path, { ...entry.body, ...EIGHT_OF_TEN })).body.version).toBe(2);
    for (const version of [2, 3, 5])
      expect(await entry.send(sam.owner, { version, note: 'Rival' })).toBe('409 conflict');
    expect((await sam.read()).cursor).toBe(cursor);
  });

  test('of several edits at once, exactly one wins', async () => {
    const sam = await aStudent();
    const entry = await sam.addEntry();
    const notes = ['a', 'b', 'c', 'd'];
    const outcomes = await Promise.all(notes.map((note) => entry.send(sam.owner, { version: 2, note })));
    expect(outcomes.filter((outcome) => outcome === '409 conflict')).toHaveLength(3);
    expect((await sam.read()).entries[0].note).toBe(notes[outcomes.indexOf('200')]);
  });

  test('a deleted entry never comes back', async () => {
    const sam = await aStudent();
    const entry = await sam.addEntry();
    await entry.send(sam.owner, EIGHT_OF_TEN);
    for (let i = 0; i < 2; i++)
      expect((await sam.owner.delete(entry.path)).body).toEqual({ id: entry.id, deleted: true });
    expect(await entry.send(sam.owner)).toBe('200');
    expect(await entry.send(sam.owner, EIGHT_OF_TEN)).toBe('200');
    expect(await entry.send(sam.owner, { version: 3 })).toBe('409 conflict');
    expect((await sam.read()).entries).toEqual([]);
  });

  test.each([
    ['America/Los_Angeles', '2025-04-01T00:30:00.000Z'],
    ['Asia/Tokyo', '2025-03-31T08:30:00.000Z'],
    ['Pacific/Kiritimati', '2025-03-31T03:30:00.000Z'],
  ])('March dates stay in March in %s', async (zone, at1730) => {
    const sam = await aStudent();
    const usualZone = process.env.TZ ?? 'UTC';
    process.env.TZ = zone;
    await sam.addEntry(sam.owner, { sessionDate: '2025-03-31', recordedAt: at1730 });
    await sam.addEntry(sam.owner, { sessionDate: '2025-03-01' });
    const { entries, plan } = await sam.read().finally(() => (process.env.TZ = usualZone));
    expect(entries).toMatchObject([
      { sessionDate: '2025-03-01' },
      { sessionDate: '2025-03-31', recordedAt: at1730 },
    ]);
    expect(plan.ieps).toMatchObject([sam.form.iep]);
  });

  test('tomorrow is accepted for the zones ahead of UTC, and a clock three days fast is named', async () => {
    const sam = await aStudent();
    const inDays = (days) => sam.anEntry({ sessionDate: addDays(utcDateOf(new Date()), days) });
    expect(await inDays(1).send(sam.owner)).toBe('200');
    expect(await inDays(2).send(sam.owner)).toBe('400 future_date sessionDate');
    const { path, body } = inDays(3);
    expect((await sam.owner.put(path, body)).body.error.message).toContain('clock');
  });

  test.each([
    [{ correct: 11 }, 'correct'],
    [{ sdiMinutes: 481 }, 'sdiMinutes'],
    [{ sessionDate: '2025-02-30' }, 'sessionDate'],
    [{ note: 'a\u0000b' }, 'note'],
    [{ measure: 'percent', correct: null, attempts: null }, 'measure'],
  ])('%o is refused on %s', async (fields, field) => {
    const sam = await aStudent();
    expect(await sam.anEntry(fields).send(sam.owner)).toBe(`400 invalid ${field}`);
    expect((await sam.read()).entries).toEqual([]);
  });
});
