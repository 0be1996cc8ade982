import postgres from 'postgres';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { describeOnPostgres } from '../testing/engines';
import { entryIdsOf, expectOutage, expectSavedInTime, quietLog } from '../testing/outages';
import { findPostgres, startCluster } from '../testing/postgres-cluster';
import { administer, createDatabase, createOwner } from '../testing/postgres-databases';
import { addStudent } from '../testing/students';
import { startTestServer } from '../testing/test-server';

describeOnPostgres('a server whose Postgres fails', () => {
  let cluster, server, databaseUrl;
  beforeAll(async () => {
    cluster = await startCluster(findPostgres());
    await createOwner(cluster.url, 'school');
    databaseUrl = await createDatabase(cluster.url, { name: 'school', template: 'template0' });
    server = await startTestServer({ DATABASE_URL: databaseUrl });
  });
  afterAll(async () => {
    await server?.stop();
    await cluster.stop();
  });

  /** A student with one saved entry and one to send, and the check that both end up stored once. */
  async function aLesson() {
    quietLog();
    const sam = await addStudent(await server.signIn());
    const [earlier, entry] = [await sam.addEntry(), sam.anEntry()];
    return {
      sam,
      save: () => sam.owner.put(entry.path, entry.body),
      // Unlike an entry, this takes several queries in a transaction.
      edit: () => sam.owner.put(sam.path, { ...sam.form, version: 2, grade: '4' }),
      async expectRecovery() {
        await expectSavedInTime(entry, sam.owner);
        await expect.poll(async () => (await this.edit()).outcome, { timeout: 20_000 }).toBe('200');
        expect(await entryIdsOf(sam)).toEqual([earlier.id, entry.id].sort());
      },
    };
  }

  /** Holds a student's record until `count` writes wait for it. */
  async function withWritesWaiting({ sam }, count, startWrites) {
    const other = postgres(databaseUrl, { max: 2, onnotice: () => {} });
    onTestFinished(() => other.end({ timeout: 0 }));
    const holder = await other.reserve();
    await holder`begin`;
    await holder`select from app.revisions where student_id = ${sam.id} for update`;
    const replies = Promise.all(startWrites());
    const waiting = () => other`select pid from pg_stat_activity where wait_event_type = 'Lock'`;
    await vi.waitFor(async () => expect(await waiting()).toHaveLength(count), 20_000);
    return { replies };
  }

  test('says so while it is stopped, and carries on once it starts', async () => {
    const lesson = await aLesson();
    await cluster.halt('SIGINT');
    const { owner } = lesson.sam;
    for (const ask of [
      lesson.save,
      lesson.edit,
      () => owner.get('/caseload'),
      () => server.visitor.get('/ready'),
      () => server.visitor.post('/auth/code', { email: owner.email }),
    ])
      expectOutage(await ask(), /can’t reach its database/);
    await cluster.resume();
    await lesson.expectRecovery();
  });

  test('does not acknowledge the writes that a crash cut off', async () => {
    const lesson = await aLesson();
    const { replies } = await withWritesWaiting(lesson, 2, () => [lesson.save(), lesson.edit()]);
    await cluster.halt('SIGQUIT');
    for (const reply of await replies) expectOutage(reply, /can’t reach its database/);
    await cluster.resume();
    await lesson.expectRecovery();
  });

  test('reads from a standby, and writes once it is promoted', async () => {
    const lesson = await aLesson();
    await cluster.halt('SIGINT');
    await cluster.resume({ asStandby: true });
    await expect
      .poll(async () => (await lesson.sam.owner.get('/caseload')).outcome, { timeout: 20_000 })
      .toBe('200');
    for (const write of [lesson.save, lesson.edit]) expectOutage(await write(), /read-only/);
    await administer(cluster.url, 'select pg_promote()');
    await lesson.expectRecovery();
  });

  test('leaves connections that stay read-only after the database no longer is', async () => {
    const lesson = await aLesson();
    await administer(cluster.url, 'alter database school set default_transaction_read_only = on');
    await administer(
      cluster.url,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = 'school'`,
    );
    await vi.waitFor(async () => expectOutage(await lesson.save(), /read-only/), 20_000);
    expect((await lesson.sam.owner.get('/caseload')).outcome).toBe('200');
    await administer(cluster.url, 'alter database school reset default_transaction_read_only');
    await lesson.expectRecovery();
  });

  test('says that the disk is full, and still reads', async () => {
    const lesson = await aLesson();
    await server.sql`create function private.no_room() returns trigger language plpgsql as 'begin raise disk_full; end'`;
    await server.sql`create trigger no_room before update on app.revisions execute function private.no_room()`;
    for (const write of [lesson.save, lesson.edit]) expectOutage(await write(), /disk is full/);
    expect(await entryIdsOf(lesson.sam)).toHaveLength(1);
    await server.sql`drop function private.no_room cascade`;
    await lesson.expectRecovery();
  });

  test('gives statements 30 seconds, and says when one was stopped', async () => {
    expect(await server.sql`select current_setting('statement_timeout') as patience`).toEqual([
      { patience: '30s' },
    ]);
    const lesson = await aLesson();
    const { replies } = await withWritesWaiting(lesson, 1, () => [lesson.save()]);
    // The timeout ends a statement with the same error.
    await administer(
      cluster.url,
      `select pg_cancel_backend(pid) from pg_stat_activity where wait_event_type = 'Lock'`,
    );
    expectOutage((await replies)[0], /took too long/);
  });
});
