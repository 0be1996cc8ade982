import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addAccommodation, addService, TWICE_A_WEEK } from '../testing/services';
import { addStudent } from '../testing/students';

describeServer('what the next IEP carries over', (server) => {
  async function startNext(sam, fields) {
    const id = randomUUID();
    const form = {
      previousIepId: sam.iepId,
      startDate: '2025-09-01',
      endDate: '2026-08-31',
      carriedGoals: [],
    };
    for (let sent = 0; sent < 2; sent++)
      expect((await sam.owner.put(`${sam.path}/ieps/${id}`, { ...form, ...fields })).outcome).toBe('200');
    const { plan } = await sam.read();
    return (list) => plan[list].filter(({ iepId }) => iepId === id);
  }

  test('services that ran to the end, at their last amounts, and unretired accommodations', async () => {
    const sam = await addStudent(await server.signIn());
    const daily = { from: '2025-01-06', minutes: 15, times: 1, per: 'day' };
    await addService(sam, { terms: [TWICE_A_WEEK, daily] });
    await addService(sam, { name: 'Ended early', endDate: '2025-08-30' });
    await addService(sam, { name: 'To the last day', endDate: '2025-08-31' });
    await (await addService(sam, { name: 'Deleted' })).remove();
    await (await addAccommodation(sam)).save({ version: 2 });
    await addAccommodation(sam, { text: 'Retired', retired: true });
    const before = (await sam.read()).plan;

    const carried = await startNext(sam, { carryServices: true });
    expect(carried('services')).toMatchObject([
      { name: 'Speech', providerRole: 'slp', terms: [{ ...daily, from: '2025-09-01' }], endDate: null },
      { name: 'To the last day', terms: [{ ...TWICE_A_WEEK, from: '2025-09-01' }], endDate: null },
    ]);
    expect(carried('accommodations')).toMatchObject([{ text: 'Extra time', retired: false, version: 1 }]);
    expect((await sam.read()).plan.services.slice(0, 3)).toEqual(before.services);
  });

  test('none of them unless asked', async () => {
    const sam = await addStudent(await server.signIn());
    await addService(sam);
    await addAccommodation(sam);
    const carried = await startNext(sam, {});
    expect([carried('services'), carried('accommodations')]).toEqual([[], []]);
  });

  test.each([
    { measure: 'task_analysis', steps: ['Wet hands', 'Use soap'] },
    { measure: 'interval', intervals: { seconds: 30, count: 20, method: 'partial' } },
  ])('how a goal of $measure is measured, but not its changes of instruction', async (measuring) => {
    const sam = await addStudent(await server.signIn());
    const kept = {
      ...measuring,
      tracksPrompts: true,
      mastery: { n: 2, of: 3, by: 'days', mostHelp: 'verbal' },
    };
    const instructionChanges = [{ date: '2025-02-03', label: 'Picture cards' }];
    expect(await sam.editGoal({ ...kept, instructionChanges })).toBe('200');
    expect((await sam.read()).plan.goals).toMatchObject([{ ...kept, instructionChanges }]);
    const carried = await startNext(sam, { carriedGoals: [{ goalId: sam.goalId }] });
    expect(carried('goals')).toMatchObject([{ ...kept, instructionChanges: [] }]);
  });
});
