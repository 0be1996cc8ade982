import { randomUUID } from 'node:crypto';
import { DEFAULT_MASTERY, MEASURE_NAMES, MOST_OBJECTIVES } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';

const anObjective = (text) => ({ id: randomUUID(), text });

describeServer('goals', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const goalOf = async (sam) => (await sam.read()).plan.goals[0];

  test('every field comes back as it was saved', async () => {
    const sam = await aStudent();
    expect(await goalOf(sam)).toMatchObject({ ...sam.goalForm, mastery: DEFAULT_MASTERY, status: 'active' });
    const levels = { baseline: 12.5, target: 0, dueDate: '2025-05-01', status: 'mastered' };
    const fields = {
      ...levels,
      title: 'Latency',
      area: 'behavior',
      measure: 'number',
      unit: 'seconds',
      direction: 'decrease',
      mastery: { n: 4, of: 5, by: 'days' },
      instructions: 'Start timing\nafter the request.',
      dataSchedule: 'daily',
      startDate: '2024-10-01',
      objectives: [{ ...anObjective('Within *5*'), ...levels, source: 'ai' }],
    };
    expect(await sam.editGoal(fields)).toBe('200');
    expect(await goalOf(sam)).toMatchObject({ ...fields, version: 2 });
  });

  test('each measure can be saved, and goals keep the order in which they were added', async () => {
    const sam = await aStudent();
    for (const measure of MEASURE_NAMES) {
      const goal = {
        ...sam.goalForm,
        measure,
        unit: 'cm',
        steps: ['First', 'Second'],
        intervals: { seconds: 30, count: 10, method: 'whole' },
        baseline: null,
        target: 1,
        direction: 'increase',
        objectives: [],
      };
      await sam.owner.put(`${sam.path}/goals/${randomUUID()}`, goal);
    }
    await sam.editGoal({ target: 90 });
    expect((await sam.read()).plan.goals.map(({ measure }) => measure)).toEqual(['trials', ...MEASURE_NAMES]);
  });

  test('direction follows the baseline and target unless it is set', async () => {
    const sam = await aStudent();
    await sam.editGoal({ baseline: 80, target: 20 });
    expect((await goalOf(sam)).direction).toBe('decrease');
    await sam.editGoal({ version: 3, baseline: 80, target: 20, direction: 'increase' });
    expect((await goalOf(sam)).direction).toBe('increase');
  });

  test('objectives are added, reordered, removed and put back', async () => {
    const sam = await aStudent();
    const [first, second, third] = [sam.goalForm.objectives[0], anObjective('Second'), anObjective('Third')];
    for (const [index, objectives] of [
      [first, second, third],
      [third, second],
      [],
      [second, first],
    ].entries()) {
      expect(await sam.editGoal({ version: index + 2, objectives })).toBe('200');
      expect((await goalOf(sam)).objectives).toMatchObject(objectives);
    }
    expect(await sam.anEntry({ objectiveId: third.id }).send(sam.owner)).toBe('404 not_found');
  });

  test('the largest goal that the form allows fits in a request', async () => {
    const sam = await aStudent();
    const objectives = Array.from({ length: MOST_OBJECTIVES }, () => anObjective('😀'.repeat(1000)));
    expect(await sam.editGoal({ text: '😀'.repeat(2000), objectives })).toBe('200');
  });

  test('entries lock the measure and their objective, until they are deleted', async () => {
    const sam = await aStudent();
    const entry = await sam.addEntry(sam.owner, { objectiveId: sam.objectiveId });
    expect(await sam.editGoal({ measure: 'percent' })).toBe('400 invalid measure');
    expect(await sam.editGoal({ text: 'Changed', objectives: [] })).toBe('400 invalid objectives');
    expect(await goalOf(sam)).toMatchObject(sam.goalForm);
    await sam.owner.delete(entry.path);
    expect(await sam.editGoal({ measure: 'percent', objectives: [] })).toBe('200');
  });

  test('a change of measure that races an entry never leaves the two in disagreement', async () => {
    const owner = await server.signIn();
    for (let round = 0; round < 8; round++) {
      const sam = await addStudent(owner);
      const outcomes = await Promise.all([sam.editGoal({ measure: 'percent' }), sam.anEntry().send(owner)]);
      expect(outcomes.sort()).toEqual(['200', '400 invalid measure']);
    }
  });

  test('earlier text and targets are kept with their date', async () => {
    const sam = await aStudent();
    await sam.editGoal({ text: 'Reads 30 words', target: 90 });
    await sam.editGoal({ version: 3, objectives: [{ id: sam.objectiveId, text: 'Reads 15 words' }] });
    const history = await server.sqlAs(sam.owner)`
      select previous ->> 'text' as text, previous -> 'target' as target, replaced_at
      from app.history order by revision`;
    expect(history).toEqual([
      { text: 'Reads **20** words *aloud*', target: 80, replacedAt: expect.any(Date) },
      { text: 'Reads 30 words', target: 90, replacedAt: expect.any(Date) },
      { text: 'Reads 10 words', target: null, replacedAt: expect.any(Date) },
    ]);
  });

  test('of two edits at once the later is told, and only the winner can be repeated', async () => {
    const sam = await aStudent();
    const race = () => Promise.all([85, 95].map((target) => sam.editGoal({ target })));
    const outcomes = await race();
    expect([...outcomes].sort()).toEqual(['200', '409 conflict']);
    expect(await race()).toEqual(outcomes);
    expect(await goalOf(sam)).toMatchObject({ version: 2, target: outcomes[0] === '200' ? 85 : 95 });
  });

  test('dates are checked against the IEP’s', async () => {
    const sam = await aStudent();
    expect(await sam.editGoal({ dueDate: '2024-09-01' })).toBe('400 invalid dueDate');
    expect(await sam.editGoal({ startDate: '2025-08-31' })).toBe('400 invalid startDate');
    expect((await goalOf(sam)).version).toBe(1);
  });

  test('a contributor cannot edit goals, and nobody can once the IEP is archived', async () => {
    const sam = await aStudent();
    expect(await sam.editGoal({}, await server.join(sam))).toBe('403 forbidden');
    await server.archive(sam);
    expect(await sam.editGoal({})).toBe('409 archived');
    expect((await sam.owner.put(`${sam.path}/goals/${randomUUID()}`, sam.goalForm)).outcome).toBe(
      '409 archived',
    );
  });
});
