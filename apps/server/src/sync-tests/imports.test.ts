import { randomUUID } from 'node:crypto';
import { planImport } from '@iep/sheets/merge';
import { expect, it } from 'vitest';
import { studentsIn } from '../testing/imports';
import { openSchool, TODAY } from './testing/school';

const school = openSchool();

it('imports past a student who fails, and every device follows an undo', async () => {
  const { app, email, sam } = await school.aTeacher();
  const recordOn = (device) => device.view().record(sam.id).record;
  const rows = ['Ana B.', 'Sam K.', 'Lee C.'].map((name) => `${name},Writes,${TODAY},7/10`);
  const found = await studentsIn(['Student,Goal,Date,Score', ...rows].join('\n'));
  const plans = found.map((record, index) =>
    planImport(record, index === 1 ? recordOn(app) : null, randomUUID),
  );
  plans[0].input.entries[0].sessionDate = '2099-01-01';
  const [importId, steps] = [randomUUID(), []];
  const onProgress = (done, total) => steps.push(`${done}/${total}`);
  expect(await app.actions().importStudents(importId, 'March.csv', plans, { onProgress })).toMatchObject([
    { error: expect.stringContaining('future'), addedEntries: 0 },
    ...Array(2).fill({ error: null, addedEntries: 1 }),
  ]);
  expect(steps).toEqual(['1/3', '2/3', '3/3']);

  const laptop = (await school.aDevice(email)).app;
  expect(recordOn(laptop).entries).toHaveLength(1);
  await sam.record(app, 3, { goalId: recordOn(app).goals[1].id });
  expect(await app.actions().undoImport(importId)).toEqual({
    kept: ['For Sam K., kept 1 goal changed, used or archived since the import.'],
  });
  await laptop.refresh();
  for (const device of [app, laptop]) {
    expect(recordOn(device).entries).toMatchObject([{ correct: 3 }]);
    expect(device.view().record(plans[2].studentId).record).toBeUndefined();
  }
  expect(await app.actions().listImports()).toMatchObject([{ id: importId, entries: 2, isUndone: true }]);
});
