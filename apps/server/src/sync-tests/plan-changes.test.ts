import { randomUUID } from 'node:crypto';
import { addDays } from '@iep/domain';
import { expect, it } from 'vitest';
import { down, failingWith, isEntryWrite, isRecordFetch, only, working } from './testing/networks';
import { openSchool, TODAY } from './testing/school';

const school = openSchool();
const recordOf = (app, sam) => app.view().record(sam.id).record;

const archive = (actions, sam) => actions.setIepStatus(sam.id, sam.iepId, 'archived');
const startNextIep = (actions, sam) =>
  actions.startNextIep(sam.id, randomUUID(), {
    ...{ previousIepId: sam.iepId, startDate: TODAY, endDate: addDays(TODAY, 364) },
    carriedGoals: [{ goalId: sam.goalId, baseline: 70 }],
  });
const deleteGoal = (actions, sam) => actions.deleteGoal(sam.id, sam.goalId);

async function aTeacherWithAnUnsentEntry() {
  const teacher = await school.aTeacher();
  teacher.device.network = only(isEntryWrite, failingWith(503, 'unavailable'));
  const entryId = await teacher.sam.record(teacher.app, 7);
  await teacher.device.settled();
  return { ...teacher, entryId };
}

it.each([
  ['archiving', archive, ['archived']],
  ['the next IEP', startNextIep, ['archived', 'active']],
])('holds back %s until the unsent entries have been sent', async (_what, change, statuses) => {
  const { app, device, sam } = await aTeacherWithAnUnsentEntry();
  await expect(change(app.actions(), sam)).rejects.toMatchObject({ code: 'unavailable' });
  device.network = working;
  await change(app.actions(), sam);
  expect(recordOf(app, sam).ieps.map(({ status }) => status)).toEqual(statuses);
  expect([await school.scoresOf(sam), app.view().sync.pendingIds.size]).toEqual([[7], 0]);
});

it('deletes a goal, but not one whose only entry is still on this device', async () => {
  const { app, device, sam } = await aTeacherWithAnUnsentEntry();
  device.network = working;
  await expect(deleteGoal(app.actions(), sam)).rejects.toMatchObject({ code: 'conflict' });
  expect(await school.scoresOf(sam)).toEqual([7]);

  const ava = await school.addStudent(app, 'Ava');
  await deleteGoal(app.actions(), ava);
  expect(recordOf(app, ava).goals).toEqual([]);
});

it('voids a teammate’s score, and lifts that', async () => {
  const [{ app, sam }, aide] = await Promise.all([school.aTeacher(), school.aTeacher('Ava')]);
  await school.addAide(sam, aide);
  const entryId = await sam.record(aide.app, 7);
  await aide.device.settled();
  await app.actions().voidEntry(sam.id, entryId, { reason: 'Wrong student' });
  expect(app.entries(sam.id)).toMatchObject([{ voidReason: 'Wrong student' }]);
  await app.actions().unvoidEntry(sam.id, entryId);
  expect(app.entries(sam.id)).toMatchObject([{ voidReason: null }]);
});

it('reports a change as saved when only the refresh after it fails, and catches up', async () => {
  const { app, device, sam } = await school.aTeacher();
  device.network = only(isRecordFetch, down);
  await app.actions().saveStudent(sam.id, { ...sam.input, version: 2, firstName: 'Samuel' });
  await archive(app.actions(), sam);
  expect(app.view().sync.state).toBe('offline');
  device.network = working;
  await app.refresh();
  expect(recordOf(app, sam)).toMatchObject({
    student: { firstName: 'Samuel' },
    ieps: [{ status: 'archived' }],
  });
});
