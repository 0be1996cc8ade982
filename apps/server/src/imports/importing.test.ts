import { randomUUID } from 'node:crypto';
import { inputOf, trialsScore } from '@iep/domain';
import { planImport } from '@iep/sheets/merge';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { anImport, imported, recordOf, sheetOf } from '../testing/imports';
import { addStudent } from '../testing/students';

const ROWS = ['Reads,3/3/2025,7/10', 'Reads,3/3/2025,7/10', 'Reads,3/4/2025,8/10', 'Reads,3/5/2025,9/10'];
const scoresIn = ({ entries }) => entries.map(({ correct }) => correct);

describeServer('importing', (server) => {
  test('a file adds only its new rows, whatever was edited or deleted since', async () => {
    const me = await server.signIn();
    const { studentId, added, read } = await imported(me, await sheetOf(...ROWS));
    const { entries, goals } = await read();
    const changes = [
      await me.delete(`/students/${studentId}/entries/${entries[0].id}`),
      await me.put(`/students/${studentId}/entries/${entries[2].id}`, {
        ...inputOf(entries[2]),
        ...trialsScore(1, 10),
        version: 2,
      }),
      await me.put(`/students/${studentId}/goals/${goals[0].id}`, {
        ...goals[0],
        text: 'Decodes',
        target: 80,
        version: 2,
      }),
    ];
    expect([added, ...changes.map(({ outcome }) => outcome)]).toEqual([4, '200', '200', '200']);
    expect((await imported(me, await sheetOf(...ROWS), studentId)).added).toBe(0);
    expect(
      (await imported(me, await sheetOf(...ROWS, ROWS[3], 'Reads,3/6/2025,2/10'), studentId)).added,
    ).toBe(2);
    expect(scoresIn(await read())).toEqual([7, 1, 9, 9, 2]);
    expect((await read()).goals).toHaveLength(1);
  });

  test('a corrected row stays out until it is included, and then comes in once', async () => {
    const me = await server.signIn();
    const { studentId, read } = await imported(me, await sheetOf('Reads,3/3/2025,1/10'));
    const updated = await sheetOf('Reads,3/3/2025,7/10', 'Reads,3/4/2025,8/10');
    expect(await imported(me, updated, studentId)).toMatchObject({ added: 1, sameDay: 1 });
    const { input } = planImport(updated, await read(), randomUUID, { addsSameDay: true });
    expect((await (await anImport(me, updated, studentId)).send(input)).body.addedEntries).toBe(1);
    expect(await imported(me, updated, studentId)).toMatchObject({ added: 0, sameDay: 0, problems: [] });
    expect(scoresIn(await read()).sort()).toEqual([1, 7, 8]);
  });

  test('two tabs and a repeated request add it once, and a namesake who was seen is another child', async () => {
    const me = await server.signIn();
    const bothTabs = async (rows, studentId) => {
      const tabs = [
        await anImport(me, await sheetOf(...rows), studentId),
        await anImport(me, await sheetOf(...rows), studentId),
      ];
      const send = async () => (await Promise.all(tabs.map((tab) => tab.send()))).map(({ body }) => body);
      const replies = await send();
      expect(await send()).toEqual(replies);
      return replies.sort((a, b) => a.addedEntries - b.addedEntries);
    };
    const [{ id }, first] = await bothTabs(ROWS);
    expect(first).toEqual({ id, addedEntries: 4 });
    const outdated = await anImport(me, await sheetOf('Writes,3/4/2025,1/2'), id);
    expect(await bothTabs(['Writes,3/3/2025,1/2'], id)).toEqual(
      [0, 1].map((addedEntries) => ({ id, addedEntries })),
    );
    expect((await outdated.send()).outcome).toBe('409 conflict');
    expect((await recordOf(me, id)).goals).toHaveLength(2);
    await (await anImport(me, await sheetOf(...ROWS))).send({ seenStudentIds: [id] });
    expect((await me.get('/caseload')).body.students).toHaveLength(2);
  });

  test('whatever breaks a rule refuses the whole student', async () => {
    const [sam, other] = [await addStudent(await server.signIn()), await addStudent(await server.signIn())];
    const [aide, taken] = [await server.join(sam), await other.addEntry()];
    const before = [await sam.read(), await other.read()];
    const { input, send } = await anImport(sam.owner, await sheetOf(...ROWS), sam.id);
    const outcome = async (changes, by) => (await send(changes, by)).outcome;
    const withEntry = (fields) =>
      outcome({ entries: [{ ...input.entries[0], ...fields }, ...input.entries.slice(1)] });
    const objective = { id: randomUUID(), goalId: sam.goalId, text: 'Reads 15' };
    expect([
      await withEntry({ sessionDate: '2099-01-01' }),
      await withEntry({ value: 71 }),
      await withEntry({ measure: 'interval' }),
      await outcome({ objectives: [{ ...objective, target: 101 }] }),
      await outcome({ ieps: [{ ...sam.form.iep, id: randomUUID(), datesAssumed: false }] }),
      await outcome({}, aide),
    ]).toEqual([
      '400 future_date sessionDate',
      '400 invalid entries.0.value',
      '400 invalid measure',
      '400 invalid goals',
      '409 conflict',
      '403 forbidden',
    ]);
    expect([
      await withEntry({ id: taken.id }),
      await withEntry({ iepId: other.iepId, goalId: other.goalId }),
      await withEntry({ accommodationIds: [randomUUID()] }),
      await outcome({ goals: [{ ...input.goals[0], id: other.goalId }] }),
      await outcome({ objectives: [{ ...objective, goalId: other.goalId }] }),
      await outcome({ student: sam.form }, other.owner),
    ]).toEqual(Array(6).fill('404 not_found'));
    expect([await sam.read(), await other.read()]).toEqual(before);
    expect((await sam.owner.get('/imports')).body.imports).toEqual([]);

    await server.archive(sam);
    expect(await outcome({})).toBe('409 archived');
    expect(await outcome({ goals: [], entries: [{ ...input.entries[0], goalId: sam.goalId }] })).toBe(
      '409 archived',
    );
    await server.lapse(sam.owner);
    expect(await outcome({})).toBe('402 lapsed');
  });

  test('a file’s name goes with any of its students', async () => {
    const [me, label] = [await server.signIn(), `${randomUUID()}.csv`];
    const { send, studentId } = await anImport(me, await sheetOf(...ROWS));
    await send({ label });
    const counts = { students: 1, goals: 1, entries: 4, isUndone: false };
    expect((await me.get('/imports')).body.imports).toMatchObject([
      { ...counts, label, studentIds: [studentId] },
    ]);
    await me.delete(`/students/${studentId}`);
    expect((await me.get('/imports')).body.imports).toMatchObject([
      { ...counts, label: null, studentIds: [] },
    ]);
    expect(await server.tablesHolding(label)).toEqual([]);
    expect((await send()).outcome).toBe('404 not_found');
  });
});
