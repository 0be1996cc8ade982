import { randomUUID } from 'node:crypto';
import { inputOf, trialsScore } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { imported, sheetOf, studentsIn } from '../testing/imports';
import { invite } from '../testing/teams';

const ROWS = ['Reads,3/3/2025,7/10', 'Reads,3/4/2025,8/10', 'Writes,3/5/2025,1/2', 'Counts,3/6/2025,3/4'];
const NOTHING = { keptStudent: false, keptGoals: 0, keptEntries: 0, keptOthers: 0 };

describeServer('undoing an import', (server) => {
  test('puts back what it filled in, leaves no trace, and lets the file in again', async () => {
    const me = await server.signIn();
    const list = await imported(me, (await studentsIn('Student,Goal\nSam K.,Reads'))[0]);
    const { goals, ieps } = await list.read();
    for (let round = 0; round < 2; round++) {
      const scores = await imported(me, await sheetOf(...ROWS), list.studentId);
      const filled = await list.read();
      expect([scores.added, filled.goals[0].measure, filled.ieps[0].startDate]).toEqual([
        4,
        'trials',
        '2025-03-03',
      ]);
      await me.delete(`/students/${list.studentId}/entries/${filled.entries[0].id}`);
      expect([await scores.undo(), await scores.undo()]).toMatchObject([NOTHING, NOTHING]);
      expect(await list.read()).toMatchObject({
        ieps,
        goals: [{ id: goals[0].id, measure: null }],
        entries: [],
      });
    }
    expect(await list.undo()).toMatchObject(NOTHING);
    expect(await server.tablesHolding(list.studentId)).toEqual(['private.deleted_students']);
    expect((await me.get('/imports')).body.imports).toMatchObject(
      Array(3).fill({ isUndone: true, label: null }),
    );
  });

  test('keeps what people edited or added, and importing again doubles none of it', async () => {
    const me = await server.signIn();
    const { studentId, read, undo } = await imported(me, await sheetOf(...ROWS));
    const [path, { entries }] = [`/students/${studentId}/entries`, await read()];
    await me.put(`${path}/${entries[0].id}`, { ...inputOf(entries[0]), ...trialsScore(6, 10), version: 2 });
    await me.put(`${path}/${randomUUID()}`, {
      ...inputOf(entries[2]),
      ...trialsScore(2, 2),
      sessionDate: '2025-04-01',
    });
    expect(await undo()).toMatchObject({ keptStudent: true, keptGoals: 2, keptEntries: 1 });
    expect((await read()).entries.map(({ correct }) => correct)).toEqual([6, 2]);
    await imported(me, await sheetOf(...ROWS), studentId);
    expect((await read()).entries.map(({ correct }) => correct)).toEqual([6, 8, 1, 3, 2]);
  });

  test.each([
    ['a teammate', (student) => server.join(student), 0],
    ['an invite', (student) => invite([student], 'new@school.example'), 0],
    ['an archived IEP', (student) => server.archive(student), 4],
  ])('keeps a student who has %s since', async (_, change, keptEntries) => {
    const owner = await server.signIn();
    const { studentId, read, undo } = await imported(owner, await sheetOf(...ROWS));
    await change({ id: studentId, owner });
    expect(await undo()).toMatchObject({ keptStudent: true, keptEntries });
    expect(await read()).toMatchObject({ ieps: { length: 1 }, entries: { length: keptEntries } });
  });
});
