import { randomUUID } from 'node:crypto';
import { ChangesReply } from '@iep/domain';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { fillRecord } from '../testing/whole-record';

describeServer('keeping a copy of the caseload', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  test('the caseload lists current cursors, and is 304 until one changes', async () => {
    const owner = await server.signIn();
    expect((await owner.get('/caseload')).body).toEqual({ students: [], plannerCursor: expect.any(String) });
    const sam = await addStudent(owner);
    const { body, headers } = await owner.get('/caseload');
    expect(body.students).toEqual([{ id: sam.id, cursor: (await sam.read()).cursor }]);
    const poll = async (prefix = '') =>
      (await owner.get('/caseload', { 'If-None-Match': prefix + headers.get('ETag') })).outcome;
    await aStudent();
    expect([await poll(), await poll('W/')]).toEqual(['304', '304']);
    await sam.addEntry();
    expect(await poll()).toBe('200');
  });

  test('a record holds exactly what its schema names, since it is sent as Postgres wrote it', async () => {
    const sam = await aStudent();
    await fillRecord(server, sam);
    await sam.editGoal({ objectives: [{ id: randomUUID(), text: 'Reads 10 words' }] });
    await sam.owner.put(`/invites/${randomUUID()}`, {
      email: 'aide@school.example',
      role: 'aide',
      studentIds: [sam.id],
    });
    await sam.addEntry();
    const record = await sam.read();
    expect(record).toEqual(v.parse(ChangesReply, record));
    expect(Object.entries(record.plan).filter(([, part]) => part?.length === 0)).toEqual([]);
  });

  test('a poll brings only what changed, deletions included', async () => {
    const sam = await aStudent();
    const [, edited, deleted] = [await sam.addEntry(), await sam.addEntry(), await sam.addEntry()];
    const { cursor } = await sam.read();
    expect((await sam.owner.get(`${sam.path}/changes?since=${cursor}`)).outcome).toBe('204');

    await edited.send(sam.owner, { version: 2 });
    await sam.owner.delete(deleted.path);
    const next = await sam.read(sam.owner, cursor);
    expect(next).toMatchObject({
      complete: false,
      plan: null,
      entries: [{ id: edited.id }],
      deletedEntryIds: [deleted.id],
    });

    await sam.editGoal({ target: 90 });
    expect(await sam.read(sam.owner, next.cursor)).toMatchObject({
      complete: false,
      plan: { goals: [{ target: 90 }] },
      entries: [],
      deletedEntryIds: [],
    });
    expect((await sam.read()).deletedEntryIds).toEqual([]);
  });

  test('a cursor that cannot be followed brings the whole record', async () => {
    const sam = await aStudent();
    await sam.addEntry();
    const whole = await sam.read();
    expect(whole).toMatchObject({ complete: true, plan: { role: 'owner' }, entries: [{ correct: 7 }] });
    const fromTheFuture = `${whole.cursor}0`;
    for (const cursor of ['nonsense', '%00', 'a.1', fromTheFuture, whole.cursor + '9'.repeat(30)]) {
      expect(await sam.read(sam.owner, cursor)).toEqual(whole);
    }
    await server.sql`update private.store set epoch = default`;
    expect((await sam.read(sam.owner, whole.cursor)).complete).toBe(true);
  });

  test('a change of role brings the whole record, without the owner’s note', async () => {
    const sam = await aStudent();
    const { cursor } = await sam.read();
    await server.sql`update app.members set role = 'teacher' where student_id = ${sam.id}`;
    expect(await sam.read(sam.owner, cursor)).toMatchObject({
      complete: true,
      plan: { student: { note: null } },
    });
  });

  test('a new display name reaches teammates', async () => {
    const sam = await aStudent();
    const therapist = await server.join(sam);
    const { cursor } = await sam.read();
    expect((await therapist.put('/account', { displayName: ' Priya  Nair ' })).body.displayName).toBe(
      'Priya Nair',
    );
    expect((await sam.read(sam.owner, cursor)).plan.members[1].displayName).toBe('Priya Nair');
    expect((await (await addStudent(therapist)).read()).plan.members[0].displayName).toBe('Priya Nair');
  });

  test('a revoked member loses the student at once, and their entries stay', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam, 'aide');
    await sam.addEntry(aide);
    const { cursor } = await sam.read(aide);
    await server.revoke(aide);
    expect((await aide.get('/caseload')).body.students).toEqual([]);
    expect((await sam.read(aide, cursor)).error).toEqual({
      code: 'not_found',
      message: 'You no longer have access',
    });
    expect(await sam.read()).toMatchObject({
      entries: [{ authorId: aide.id }],
      plan: { members: [{ leftAt: null }, { userId: aide.id, leftAt: expect.any(String) }] },
    });
  });

  test('a device that polls during many writes misses none, and each reply matches its cursor', async () => {
    const sam = await aStudent();
    const authors = [sam.owner, await server.join(sam), await server.join(sam)];
    const revisionOf = (cursor) => Number(cursor.split('.')[1]);
    let { cursor } = await sam.read();
    let isWriting = true;
    const writes = Promise.all(
      [...authors, ...authors].map(async (author) => {
        for (let i = 0; i < 15; i++) await sam.addEntry(author);
      }),
    ).finally(() => (isWriting = false));

    const seen = new Set();
    for (let isLast = false; !isLast;) {
      isLast = !isWriting;
      const changes = await sam.read(sam.owner, cursor);
      if (!changes) continue;
      expect(changes.entries).toHaveLength(revisionOf(changes.cursor) - revisionOf(cursor));
      for (const { id } of changes.entries) seen.add(id);
      cursor = changes.cursor;
    }
    await writes;
    expect(seen.size).toBe(90);
    expect((await sam.owner.get(`${sam.path}/changes`)).headers.get('Content-Encoding')).toBe('gzip');
  });
});
