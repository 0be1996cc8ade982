import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { caseloadOf, invite, offerHandover } from '../testing/teams';
import { fillRecord } from '../testing/whole-record';

describeServer('deleting a student', (server) => {
  test('leaves their id in a tombstone, and nothing else in any table', async () => {
    const sam = await addStudent(await server.signIn());
    const [max, aide, MARK] = [await addStudent(sam.owner), await server.join(sam), 'quillon'];
    for (const version of [2, 3]) {
      await sam.edit({ version, firstName: MARK, note: MARK, school: `${MARK} ${version}` });
      await sam.editGoal({ version, text: MARK, objectives: [{ id: sam.objectiveId, text: MARK }] });
    }
    const entry = await sam.addEntry(aide, { note: MARK, objectiveId: sam.objectiveId });
    await sam.owner.put(`${entry.path}/void`, { reason: MARK });
    await aide.delete((await sam.addEntry(aide, { note: MARK })).path);
    await invite([sam, max], 'new@school.example');
    await offerHandover([sam], aide);
    const { link, service, accommodation } = await fillRecord(server, sam, MARK);
    await service.save({ version: 2 });
    await sam.addEntry(aide, { serviceId: service.id, accommodationIds: [accommodation.id] });
    expect(await link.anEntry({ note: MARK }).send()).toBe('200');
    const next = { ...sam.form.iep, previousIepId: sam.iepId, carriedGoals: [{ goalId: sam.goalId }] };
    await sam.owner.put(`${sam.path}/ieps/${randomUUID()}`, next);
    // A table that is added later must be filled here too.
    const tables =
      await server.sql`select 'app.' || tablename as name from pg_tables where schemaname = 'app' and tablename not in ('calendars', 'reporting') order by 1`;
    expect(await server.tablesHolding(sam.id)).toEqual([
      ...tables.map(({ name }) => name),
      'private.access_log',
      'private.import_batches',
    ]);
    expect(await server.tablesHolding(MARK)).toHaveLength(15);
    const other = await max.read();

    expect((await aide.delete(sam.path)).outcome).toBe('403 forbidden');
    expect((await sam.owner.delete(sam.path)).body).toEqual({ id: sam.id, deleted: true });
    expect(await server.tablesHolding(MARK)).toEqual([]);
    expect(await server.tablesHolding(sam.id)).toEqual(['private.deleted_students']);
    expect(await max.read()).toEqual(other);
  });

  test('no repeated or late write brings them back, even one that is in flight', async () => {
    for (let round = 0; round < 5; round++) {
      const sam = await addStudent(await server.signIn());
      const [entry, other] = [await sam.addEntry(), await server.signIn()];
      const writes = () =>
        Promise.all([
          sam.edit({ version: 1 }),
          sam.edit({ version: 1 }, other),
          sam.editGoal({ version: 1 }),
          entry.send(sam.owner),
          sam.anEntry().send(sam.owner),
        ]);
      const [deleted, during] = await Promise.all([sam.owner.delete(sam.path), writes()]);
      expect(deleted.outcome).toBe('200');
      expect(during.filter((outcome) => !/^(200|404)/.test(outcome))).toEqual([]);
      expect(await writes()).toEqual(Array(5).fill('404 not_found'));
      expect([await caseloadOf(sam.owner), await caseloadOf(other)]).toEqual([[], []]);
    }
  });
});
