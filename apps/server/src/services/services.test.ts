import { randomUUID } from 'node:crypto';
import { MOST_ACCOMMODATIONS, MOST_SERVICES } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addAccommodation, addService, TWICE_A_WEEK } from '../testing/services';
import { addStudent } from '../testing/students';

const KINDS = [
  {
    list: 'services',
    add: addService,
    most: MOST_SERVICES,
    change: { terms: [TWICE_A_WEEK, { ...TWICE_A_WEEK, from: '2025-01-06', times: 3 }] },
    ending: { endDate: '2025-02-01' },
    naming: (id) => ({ serviceId: id }),
    field: 'serviceId',
  },
  {
    list: 'accommodations',
    add: addAccommodation,
    most: MOST_ACCOMMODATIONS,
    change: { text: 'A quiet room' },
    ending: { retired: true },
    naming: (id) => ({ accommodationIds: [id] }),
    field: 'accommodationIds',
  },
];

for (const { list, add, most, change, ending, naming, field } of KINDS) {
  describeServer(list, (server) => {
    const aStudent = async () => addStudent(await server.signIn());

    test('reach the team in the order added, and keep the versions that were replaced', async () => {
      const sam = await aStudent();
      const [aide, first, second] = [await server.join(sam), await add(sam), await add(sam)];
      const { cursor } = await sam.read(aide);
      expect(await first.save({ version: 2, ...change })).toBe('200');
      expect((await sam.read(aide, cursor)).plan[list]).toEqual([
        { id: first.id, ...first.form, ...change, version: 2 },
        { id: second.id, ...second.form },
      ]);
      expect(
        await server.sql`select table_name, previous -> 'version' as version from app.history where row_id = ${first.id}`,
      ).toEqual([{ tableName: list, version: 1 }]);
    });

    test('a repeat changes nothing, and a rival edit is told', async () => {
      const sam = await aStudent();
      const item = await add(sam);
      await item.save({ version: 2, ...change });
      const before = await sam.read();
      expect([await item.save(), await item.save({ version: 2, ...change })]).toEqual(['200', '200']);
      expect([
        await item.save(change),
        await item.save({ version: 2 }),
        await item.save({ version: 4 }),
      ]).toEqual(Array(3).fill('409 conflict'));
      expect(await sam.read()).toEqual(before);
    });

    test('only an entitled owner changes them, in an active IEP', async () => {
      const sam = await aStudent();
      const [aide, item] = [await server.join(sam), await add(sam)];
      const writes = async (by) => [
        (await by.put(`${sam.path}/${list}/${randomUUID()}`, item.form)).outcome,
        await item.save({ version: 2 }, by),
        await item.remove(by),
      ];
      expect(await writes(aide)).toEqual(Array(3).fill('403 forbidden'));
      await server.archive(sam);
      expect(await writes(sam.owner)).toEqual(Array(3).fill('409 archived'));
      await sam.owner.put(`${sam.path}/ieps/${sam.iepId}/status`, { status: 'active' });
      await server.lapse(sam.owner);
      expect(await writes(sam.owner)).toEqual(Array(3).fill('402 lapsed'));
    });

    test('one that has ended still takes entries, and is deleted only without them', async () => {
      const sam = await aStudent();
      const item = await add(sam, ending);
      const entry = await sam.addEntry(sam.owner, naming(item.id));
      expect(await item.remove()).toBe('409 conflict');
      await sam.owner.delete(entry.path);
      expect([await item.remove(), await item.remove(), await entry.send(sam.owner)]).toEqual(
        Array(3).fill('200'),
      );
      expect([await item.save(), await item.save({ version: 2 })]).toEqual(Array(2).fill('404 not_found'));
      expect((await sam.read()).plan[list]).toEqual([]);

      const queued = sam.anEntry(naming(item.id));
      expect((await sam.owner.put(queued.path, queued.body)).body.error).toEqual({
        code: 'not_found',
        message: expect.stringContaining('The case manager deleted'),
        field,
      });
    });

    test('they stay in their IEP, and only its entries can name them', async () => {
      const [sam, iepId] = [await aStudent(), randomUUID()];
      const item = await add(sam);
      await sam.owner.put(`${sam.path}/ieps/${iepId}`, {
        ...sam.form.iep,
        previousIepId: sam.iepId,
        carriedGoals: [],
      });
      expect(await item.save({ version: 2, iepId })).toBe('400 invalid iepId');
      const minutesAlone = { iepId, goalId: null, measure: null, correct: null, attempts: null, value: null };
      const entry = await sam.addEntry(sam.owner, minutesAlone);
      for (const id of [item.id, randomUUID()]) {
        expect(await sam.anEntry({ ...minutesAlone, ...naming(id) }).send(sam.owner)).toBe('404 not_found');
        expect(await entry.send(sam.owner, { version: 2, ...naming(id) })).toBe('404 not_found');
      }
    });

    test(`an IEP has at most ${most}, not counting deleted ones`, async () => {
      const sam = await aStudent();
      const item = await add(sam);
      for (let count = 1; count < most; count++) await add(sam);
      const addOneMore = () => sam.owner.put(`${sam.path}/${list}/${randomUUID()}`, item.form);
      expect((await addOneMore()).body.error.message).toBe(`An IEP can have at most ${most} ${list}.`);
      expect([await item.save({ version: 2 }), await item.remove()]).toEqual(['200', '200']);
      expect((await addOneMore()).outcome).toBe('200');
    });
  });
}
