import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addService, TWICE_A_WEEK } from '../testing/services';
import { addStudent } from '../testing/students';

describeServer('corrections', (server) => {
  async function linesOf({ owner, path }) {
    const { corrections } = (await owner.get(`${path}/corrections`)).body;
    return corrections.map(({ by, action, subject, changes }) => [
      `${by} ${action} ${subject}`,
      ...changes.map(({ field, before, after }) => `${field}: ${before} > ${after}`),
    ]);
  }

  test('tell each edit, void and deletion in order, to a lapsed owner and to nobody else', async () => {
    const sam = await addStudent(await server.signIn());
    const therapist = await server.join(sam);
    const [entry, service] = [await sam.addEntry(therapist), await addService(sam)];
    expect(await linesOf(sam)).toEqual([]);

    await entry.send(therapist, { version: 2, correct: 8, value: 80, note: 'Miscounted' });
    await sam.owner.put(`${entry.path}/void`, { reason: 'Wrong probe' });
    await sam.owner.delete(`${entry.path}/void`);
    await therapist.delete(entry.path);
    await sam.editGoal({ target: 90, objectives: [] });
    await service.save({ version: 2, terms: [{ ...TWICE_A_WEEK, minutes: 45 }] });
    await sam.edit({ note: 'Private' });
    await server.lapse(sam.owner);

    const theEntry = 'Entry of Mar 10, 2025: Reads 20 words aloud';
    expect(await linesOf(sam)).toEqual([
      [
        `Speech therapist edited ${theEntry}`,
        'Score: 70% (7 of 10) > 80% (8 of 10)',
        'Note: null > Miscounted',
      ],
      [
        `Case manager voided ${theEntry}`,
        'Score: 80% (8 of 10) > Voided',
        'Reason for voiding: null > Wrong probe',
      ],
      [`Case manager unvoided ${theEntry}`, 'Reason for voiding: Wrong probe > null'],
      [
        `Speech therapist deleted ${theEntry}`,
        'Date: Mar 10, 2025 > null',
        'IEP: Sep 1, 2024 – Aug 31, 2025 > null',
        'Goal: Reads 20 words aloud > null',
        'Score: 80% (8 of 10) > null',
        'Minutes: 15 > null',
        'Note: Miscounted > null',
      ],
      ['Case manager edited Goal: Reads 20 words aloud', 'Target: 80% > 90%'],
      [
        'Case manager deleted Objective: Reads 10 words',
        'Wording: Reads 10 words > null',
        'Status: Active > null',
      ],
      [
        'Case manager edited Service: Speech',
        'Amount: 30 minutes twice a week from Sep 1, 2024 > 45 minutes twice a week from Sep 1, 2024',
      ],
    ]);
    expect((await therapist.get(`${sam.path}/corrections`)).outcome).toBe('403 forbidden');
  });

  test('outlive their author’s account, whose deletion is not one', async () => {
    const sam = await addStudent(await server.signIn());
    const therapist = await server.join(sam);
    await (await sam.addEntry(therapist)).send(therapist, { version: 2, sdiMinutes: 20 });
    await server.sql`delete from private.users where id = ${therapist.id}`;
    expect(await linesOf(sam)).toEqual([
      ['Former team member edited Entry of Mar 10, 2025: Reads 20 words aloud', 'Minutes: 15 > 20'],
    ]);
  });

  test('an entry that has the id of a goal hides and garbles nothing, here or in the access log', async () => {
    const sam = await addStudent(await server.signIn());
    const [aide, { body }] = [await server.join(sam), sam.anEntry()];
    await sam.editGoal({ target: 90 });
    await aide.put(`${sam.path}/entries/${sam.goalId}`, body);
    await aide.put(`${sam.path}/entries/${sam.goalId}`, { ...body, version: 2, sdiMinutes: 20 });
    const { corrections } = (await sam.owner.get(`${sam.path}/corrections`)).body;
    expect(corrections.map(({ changes }) => changes.map(({ field }) => field))).toEqual([
      ['Target'],
      ['Minutes'],
    ]);
    const { events } = (await sam.owner.get(`${sam.path}/access-log?kind=changed&person=${aide.id}`)).body;
    expect(events).toHaveLength(2);
  });
});
