import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { fillRecord } from '../testing/whole-record';

// An id is unique only within its table, so an imported part may have the id of something of another kind.
describeServer('an import whose parts have the ids of other things', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  function anImport({ owner, path, iepId }, ids, fields = {}) {
    const importPath = `/imports/${randomUUID()}${path}`;
    const accommodations = ids.map((id) => ({ id, iepId, version: 1, text: 'Extra time', retired: false }));
    return {
      send: async () => (await owner.put(importPath, { source: 'file', accommodations, ...fields })).outcome,
      undo: async () => (await owner.delete(importPath)).body,
    };
  }

  test.each(['another team’s', 'the same'])(
    'is undone without touching those of %s student',
    async (whose) => {
      const mine = await aStudent();
      const other = whose === 'the same' ? mine : await aStudent();
      const { comment, report, service } = await fillRecord(server, other);
      const entry = await other.addEntry();
      await entry.send(other.owner, { version: 2, sdiMinutes: 20 });
      const record = async () => {
        const { plan, entries } = await other.read();
        return [plan, entries, (await other.owner.get(`${other.path}/corrections`)).body];
      };
      const before = await record();

      const { send, undo } = anImport(mine, [comment.id, report.id, service.id, entry.id]);
      expect(await send()).toBe('200');
      const undone = await undo();
      expect(await record()).toEqual(before);
      expect(undone).toMatchObject({ keptGoals: 0, keptOthers: 0 });
    },
  );

  test('still cannot add entries to an archived IEP', async () => {
    const sam = await aStudent();
    const next = {
      startDate: '2025-09-01',
      endDate: '2026-08-31',
      previousIepId: sam.iepId,
      carriedGoals: [],
    };
    const iepId = randomUUID();
    await sam.owner.put(`${sam.path}/ieps/${iepId}`, next);
    const entries = [{ ...sam.anEntry().body, id: randomUUID(), authorRole: 'owner', occurrence: 1 }];
    expect(await anImport({ ...sam, iepId }, [sam.iepId], { entries }).send()).toBe('409 archived');
  });
});
