import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';

describeServer('the life of an IEP', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const setStatus = async (sam, status, iepId = sam.iepId, by = sam.owner) =>
    (await by.put(`${sam.path}/ieps/${iepId}/status`, { status })).outcome;
  const deleteGoal = async (sam, goalId = sam.goalId, by = sam.owner) =>
    (await by.delete(`${sam.path}/goals/${goalId}`)).outcome;
  async function startNext(sam, id, fields = {}, by = sam.owner) {
    const form = {
      previousIepId: sam.iepId,
      startDate: '2025-09-01',
      endDate: '2026-08-31',
      carriedGoals: [{ goalId: sam.goalId, baseline: 85 }],
    };
    return (await by.put(`${sam.path}/ieps/${id}`, { ...form, ...fields })).outcome;
  }

  test('the owner archives and unarchives, and a repeat keeps the first time', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam);
    expect([
      await setStatus(sam, 'archived', sam.iepId, aide),
      await startNext(sam, randomUUID(), {}, aide),
      await deleteGoal(sam, sam.goalId, aide),
    ]).toEqual(Array(3).fill('403 forbidden'));
    expect(await setStatus(sam, 'archived')).toBe('200');
    const archived = await sam.read();
    expect(archived.plan.ieps).toMatchObject([{ status: 'archived' }]);
    expect([await setStatus(sam, 'archived'), await sam.editGoal({}), await deleteGoal(sam)]).toEqual([
      '200',
      '409 archived',
      '409 archived',
    ]);
    expect(await sam.read()).toEqual(archived);
    expect([await setStatus(sam, 'active'), await sam.editGoal({})]).toEqual(['200', '200']);
  });

  test('the next IEP copies the chosen goals and their active objectives, once', async () => {
    const [sam, id] = [await aStudent(), randomUUID()];
    const objectives = [
      { id: randomUUID(), text: 'Done', status: 'mastered' },
      { id: sam.objectiveId, text: 'Going on', target: 70, dueDate: '2025-05-01' },
    ];
    await sam.editGoal({ objectives, startDate: '2024-10-01', dueDate: '2025-06-01', status: 'mastered' });
    await sam.owner.put(`${sam.path}/goals/${randomUUID()}`, { ...sam.goalForm, objectives: [] });
    const before = (await sam.read()).plan.goals;
    expect(await Promise.all([1, 2, 3].map(() => startNext(sam, id)))).toEqual(['200', '200', '200']);

    const { ieps, goals } = (await sam.read()).plan;
    expect(ieps).toMatchObject([{ status: 'archived' }, { id, status: 'active' }]);
    expect(goals).toMatchObject([
      ...before,
      {
        ...{ iepId: id, carriedFromId: sam.goalId, text: sam.goalForm.text, mastery: before[0].mastery },
        ...{
          baseline: 85,
          target: 80,
          direction: 'increase',
          startDate: null,
          dueDate: null,
          status: 'active',
          version: 1,
        },
        objectives: [{ text: 'Going on', target: 70, dueDate: null }],
      },
    ]);
    expect([
      await startNext(sam, id, { carriedGoals: [] }),
      await startNext(sam, randomUUID()),
      await setStatus(sam, 'active'),
    ]).toEqual(Array(3).fill('409 conflict'));
  });

  test('a refused next IEP changes nothing', async () => {
    const sam = await aStudent();
    const [before, { goalId }] = [await sam.read(), sam];
    expect(await startNext(sam, randomUUID(), { carriedGoals: [{ goalId, baseline: 101 }] })).toBe(
      '400 invalid carriedGoals.0.baseline',
    );
    expect(await startNext(sam, randomUUID(), { carriedGoals: [{ goalId }, { goalId }] })).toBe(
      '400 invalid carriedGoals.1.goalId',
    );
    expect(await startNext(sam, sam.iepId)).toBe('409 conflict');
    expect(await sam.read()).toEqual(before);
  });

  test('the newest IEP is last whatever its dates, and takes no entry that was meant for the one before', async () => {
    const [sam, id] = [await aStudent(), randomUUID()];
    const waiting = sam.anEntry();
    await startNext(sam, id, { startDate: '2023-09-01' });
    await setStatus(sam, 'archived', id);
    expect(await waiting.send(sam.owner)).toBe('200');
    expect(await sam.read()).toMatchObject({
      plan: { ieps: [{ id: sam.iepId }, { id }] },
      entries: [{ iepId: sam.iepId }],
    });
  });

  test('a goal is deleted only without entries, and nothing brings it or its deleted entries back', async () => {
    const sam = await aStudent();
    const entry = await sam.addEntry(sam.owner, { objectiveId: sam.objectiveId });
    expect(await deleteGoal(sam)).toBe('409 conflict');
    await sam.owner.delete(entry.path);
    const { cursor } = await sam.read();
    expect([await deleteGoal(sam), await deleteGoal(sam), await entry.send(sam.owner)]).toEqual(
      Array(3).fill('200'),
    );
    expect([
      await sam.editGoal({ version: 1 }),
      await sam.editGoal({}),
      await sam.anEntry().send(sam.owner),
    ]).toEqual(Array(3).fill('404 not_found'));
    expect(await sam.read(sam.owner, cursor)).toMatchObject({ plan: { goals: [] }, entries: [] });
  });

  test('a goal that was carried can be deleted, and so can its copy', async () => {
    const [sam, id] = [await aStudent(), randomUUID()];
    await startNext(sam, id);
    await setStatus(sam, 'archived', id);
    await setStatus(sam, 'active');
    expect(await deleteGoal(sam)).toBe('200');
    const { goals } = (await sam.read()).plan;
    expect(goals).toMatchObject([{ iepId: id, carriedFromId: null }]);
    await setStatus(sam, 'archived');
    await setStatus(sam, 'active', id);
    expect(await deleteGoal(sam, goals[0].id)).toBe('200');
  });
});
