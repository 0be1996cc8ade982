import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addAccommodation, addService } from '../testing/services';
import { addStudent } from '../testing/students';

const NO_TRIALS = { correct: null, attempts: null };
const STEPS = ['Say "hi", {wave}', 'NULL', 'Back\\slash'];

describeServer('the details of an entry', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  /** Saves `first` and then `second`, and checks reading, repeats, rivals and history. */
  async function expectKept(sam, first, second) {
    const entry = await sam.addEntry(sam.owner, first);
    expect((await sam.read()).entries).toMatchObject([first]);
    const edit = { ...second, version: 2 };
    expect([await entry.send(sam.owner, edit), await entry.send(sam.owner, edit)]).toEqual(['200', '200']);
    expect((await sam.read()).entries).toMatchObject([edit]);
    expect(await entry.send(sam.owner, { version: 2 })).toBe('409 conflict');
    expect([await entry.send(sam.owner, { version: 3 }), await entry.send(sam.owner, edit)]).toEqual([
      '200',
      '200',
    ]);
    expect((await sam.read()).entries).toMatchObject([{ ...first, version: 3 }]);
  }

  test('marks', async () => expectKept(await aStudent(), { marks: '00261+5---' }, { marks: '+++++++---' }));

  test('a prompt level', async () =>
    expectKept(await aStudent(), { promptLevel: 'verbal' }, { promptLevel: 'model' }));

  test('steps', async () => {
    const sam = await aStudent();
    await sam.editGoal({ measure: 'task_analysis', steps: STEPS });
    expect((await sam.read()).plan.goals[0].steps).toEqual(STEPS);
    const score = { measure: 'task_analysis', marks: '++-', correct: 2, attempts: 3, value: 67 };
    await expectKept(sam, { ...score, steps: STEPS }, { steps: ['One', 'Two', 'Three'] });
  });

  test('a count over observed minutes', async () => {
    const sam = await aStudent();
    await sam.editGoal({ measure: 'hourly_rate' });
    const rate = { measure: 'hourly_rate', ...NO_TRIALS, value: 24 };
    await expectKept(sam, { ...rate, count: 3, observedMinutes: 7.5 }, { count: 6, observedMinutes: 15 });
  });

  test('a missed session of a service', async () => {
    const sam = await aStudent();
    const [speech, other] = [await addService(sam), await addService(sam)];
    const missed = { ...NO_TRIALS, value: null, sdiMinutes: 0, missedReason: 'student_absent' };
    await expectKept(
      sam,
      { ...missed, serviceId: speech.id, missedMinutes: 30 },
      { serviceId: other.id, missedMinutes: 20 },
    );
  });

  test('accommodations, each counted once', async () => {
    const sam = await aStudent();
    const [time, room] = [(await addAccommodation(sam)).id, (await addAccommodation(sam)).id];
    await expectKept(sam, { accommodationIds: [time, room] }, { accommodationIds: [room] });
    await sam.addEntry(sam.owner, { sessionDate: '2025-03-11', accommodationIds: [time, time] });
    expect((await sam.read()).entries[1].accommodationIds).toEqual([time]);
    expect(await sam.anEntry({ accommodationIds: [time, randomUUID()] }).send(sam.owner)).toBe(
      '404 not_found',
    );
  });

  test('a make-up is stored alike whether it names nothing or another team’s entry', async () => {
    const [sam, max] = [await aStudent(), await aStudent()];
    const [service, theirs] = [await addService(sam), await max.addEntry()];
    const before = await max.read();
    await expectKept(sam, { serviceId: service.id, makesUpId: theirs.id }, { makesUpId: randomUUID() });
    expect(await max.read()).toEqual(before);
  });
});
