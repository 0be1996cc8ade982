import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';

describeServer('voiding', (server) => {
  async function anAidesEntry() {
    const sam = await addStudent(await server.signIn());
    const aide = await server.join(sam, 'aide');
    const entry = await sam.addEntry(aide);
    const path = `${entry.path}/void`;
    return {
      ...{ sam, aide, entry },
      voidAs: async (person, reason = 'Wrong probe') => (await person.put(path, { reason })).outcome,
      liftAs: async (person) => (await person.delete(path)).outcome,
    };
  }

  test('only the owner voids and lifts, and each reaches devices as a change', async () => {
    const { sam, aide, voidAs, liftAs } = await anAidesEntry();
    const { cursor } = await sam.read(aide);
    expect([await voidAs(aide), await voidAs(sam.owner, ' ')]).toEqual([
      '403 forbidden',
      '400 invalid reason',
    ]);
    expect(await voidAs(sam.owner)).toBe('200');
    const voided = await sam.read(aide, cursor);
    expect(voided.entries).toMatchObject([{ voidReason: 'Wrong probe', sdiMinutes: 15, authorId: aide.id }]);
    expect([await voidAs(sam.owner), await liftAs(aide)]).toEqual(['200', '403 forbidden']);
    expect(await sam.read(aide, voided.cursor)).toBeUndefined();
    expect([await liftAs(sam.owner), await liftAs(sam.owner)]).toEqual(['200', '200']);
    expect((await sam.read(aide, voided.cursor)).entries).toMatchObject([{ voidReason: null }]);
  });

  test('the author’s repeats lift nothing, and their waiting edit applies once the void is lifted', async () => {
    const { sam, aide, entry, voidAs, liftAs } = await anAidesEntry();
    const [sent, waiting] = [
      { version: 2, note: 'Sent' },
      { version: 3, note: 'Waiting' },
    ];
    await entry.send(aide, sent);
    await voidAs(sam.owner);
    expect([await entry.send(aide), await entry.send(aide, sent), await entry.send(aide, waiting)]).toEqual([
      '200',
      '200',
      '403 forbidden',
    ]);
    expect((await sam.read()).entries).toMatchObject([{ ...sent, voidReason: 'Wrong probe' }]);
    await liftAs(sam.owner);
    expect([await entry.send(aide, waiting), await entry.send(aide, sent)]).toEqual(['200', '200']);
    expect((await sam.read()).entries).toMatchObject([{ ...waiting, voidReason: null }]);
  });

  test('a deleted entry cannot be voided, and an archived one stays as it is', async () => {
    const [deleted, archived] = [await anAidesEntry(), await anAidesEntry()];
    await deleted.aide.delete(deleted.entry.path);
    expect(await deleted.voidAs(deleted.sam.owner)).toBe('404 not_found');
    await archived.voidAs(archived.sam.owner);
    await server.archive(archived.sam);
    expect(await archived.liftAs(archived.sam.owner)).toBe('409 archived');
  });
});
