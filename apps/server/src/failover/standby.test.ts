import { expect, onTestFinished, test } from 'vitest';
import { describeOnPostgres } from '../testing/engines';
import { entryIdsOf, expectOutage, expectSavedInTime, quietLog } from '../testing/outages';
import { addStudent } from '../testing/students';
import { startTestServer } from '../testing/test-server';
import { eventually, startReplicated } from './testing/replicated';

async function aSchool() {
  quietLog();
  const database = await startReplicated('sync');
  const server = await startTestServer({ DATABASE_URL: database.databaseUrl });
  onTestFinished(server.stop);
  const sam = await addStudent(await server.signIn());

  /** Starts a write that must wait for the standby, and ends that wait, which leaves it on the primary alone. */
  async function interrupt(write, how = 'pg_cancel_backend') {
    let answered;
    const reply = write().then((answer) => (answered = answer));
    const waiting = await eventually(async () => {
      const commits = await database.waitingCommits();
      expect(answered ?? commits[0]).toBeDefined();
      return commits;
    });
    for (const { pid } of waiting) await database.primary.sql`select ${database.primary.sql(how)}(${pid})`;
    return reply;
  }
  const put =
    (author, { path, body }) =>
    () =>
      author.put(path, body);
  return { database, server, sam, interrupt, put };
}

describeOnPostgres('a server with a synchronous standby', { timeout: 180_000 }, () => {
  test('acknowledges no write, and no repeat of one, that the standby lacks', async () => {
    const { database, server, sam, interrupt, put } = await aSchool();
    const { owner } = sam;
    const aide = await server.join(sam, 'aide');
    const [cutOff, canceled, aides] = [sam.anEntry(), sam.anEntry(), sam.anEntry()];
    const [mistake, aidesMistake] = [await sam.addEntry(), await sam.addEntry(aide)];
    const aidesWrites = [put(aide, aides), () => aide.delete(aidesMistake.path)];
    const writes = [
      put(owner, canceled),
      () => owner.delete(mistake.path),
      // Unlike an entry, this takes several queries in a transaction.
      put(owner, { path: sam.path, body: { ...sam.form, version: 2, grade: '4' } }),
      ...aidesWrites,
    ];
    const resume = await database.pauseReplication();

    expectOutage(await interrupt(put(owner, cutOff), 'pg_terminate_backend'), /can’t reach its database/);
    for (const write of [...writes, ...writes, put(owner, cutOff)])
      expectOutage(await interrupt(write), /standby/);
    // A repeat is acknowledged even after its author has left the team.
    expectOutage(await interrupt(() => owner.delete(`${sam.path}/members/${aide.id}`)), /standby/);
    for (const write of aidesWrites) expectOutage(await interrupt(write), /standby/);

    resume();
    for (const write of [...writes, put(owner, cutOff)]) expect((await write()).outcome).toBe('200');
    expect(await entryIdsOf(sam)).toEqual([cutOff.id, canceled.id, aides.id].sort());
  });

  test('sends the whole record to a device that read what a failover lost', async () => {
    const { database, sam, interrupt, put } = await aSchool();
    const [kept, lost] = [await sam.addEntry(), sam.anEntry()];
    const before = await sam.read();
    await database.pauseReplication();
    await interrupt(put(sam.owner, lost), 'pg_terminate_backend');
    const ahead = await eventually(async () => {
      const changes = await sam.read(sam.owner, before.cursor);
      expect(changes.entries).toMatchObject([{ id: lost.id }]);
      return changes;
    });
    await database.primary.kill();
    await database.promote();

    // This one takes the revision that the lost one had.
    const later = sam.anEntry();
    await expectSavedInTime(later, sam.owner);
    const changes = await sam.read(sam.owner, ahead.cursor);
    expect(changes?.complete).toBe(true);
    expect(changes.entries.map(({ id }) => id).sort()).toEqual([kept.id, later.id].sort());
  });

  test('gives up on a paused standby, and leaves a primary that has gone silent', async () => {
    const { database, server, sam, put } = await aSchool();
    server.database.limitQueries(2);
    const entry = sam.anEntry();
    await database.pauseReplication();
    await eventually(async () => expectOutage(await put(sam.owner, entry)(), /standby/));

    await database.primary.freeze();
    await database.promote();
    await expectSavedInTime(entry, sam.owner);
    expect([...(await database.standby.sql`select id from app.entries`)]).toEqual([{ id: entry.id }]);
  });
});
