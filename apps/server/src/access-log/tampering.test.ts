import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { hashOf } from '../auth/tokens';
import { asLink, asUser } from '../db/as-user';
import { describeServer } from '../testing/engines';
import { addLink } from '../testing/links';
import { addStudent } from '../testing/students';
import { anEvent, linesOf, sendEvents } from './testing/log';

describeServer('the log in plain SQL', (server) => {
  const rowsOf = (student) =>
    server.sql`select * from private.access_log where student_id = ${student.id} order by position`;

  test('neither the owner’s role nor a link’s can add to it, change it or empty it', async () => {
    const sam = await addStudent(await server.signIn());
    await (await sam.addEntry()).send(sam.owner, { version: 2, note: 'Tired' });
    const link = await addLink(server, sam);
    const before = await rowsOf(sam);
    const caller = { tokenHash: hashOf(sam.owner.token), accountId: null };
    for (const statement of [
      'select from private.access_log',
      'insert into private.access_log default values',
      "update private.access_log set action = 'viewed'",
      'delete from private.access_log',
      'truncate private.access_log',
      `select private.log('${sam.id}', 'shared', 'joined')`,
      'alter table app.links disable trigger write_log',
      'set session_replication_role = replica',
      // What changes are read from.
      'update app.history set replaced_by = null',
      'delete from app.history',
      'truncate app.history',
      "update app.entries set created_at = '2020-01-01'",
      'update app.entries set author_id = null',
      'delete from app.entries',
    ]) {
      const work = (queries) => sql.raw(statement).execute(queries);
      await expect(asUser(server.database, caller, work), statement).rejects.toMatchObject({ code: '42501' });
      await expect(asLink(server.database, hashOf(link.secret), work), statement).rejects.toMatchObject({
        code: '42501',
      });
    }
    expect(await rowsOf(sam)).toEqual(before);
  });

  test('nobody can log as someone else, or log what only the server does', async () => {
    const sam = await addStudent(await server.signIn());
    const [aide, stranger] = [await server.join(sam, 'aide'), await server.signIn()];
    const before = await rowsOf(sam);
    const forged = ['record', 'joined', 'added'].map((action) => anEvent(sam, { action }));
    expect((await sendEvents(aide, ...forged)).outcome).toBe('400 invalid events.0.action');
    await server.sqlAs(aide)`select app.log_device_events(${JSON.stringify(forged)}::text::jsonb, 10)`;
    for (const what of ['joined', 'corrections', 'access_log', 'goals', 'report'])
      await expect(server.sqlAs(aide)`select app.log_download(${sam.id}, ${what})`).rejects.toThrow(
        'not_found',
      );
    await expect(server.sqlAs(stranger)`select app.log_download(${sam.id}, 'record')`).rejects.toThrow(
      'not_found',
    );
    expect(await rowsOf(sam)).toEqual(before);

    const posing = anEvent(sam, { actorId: sam.owner.id, actor_id: sam.owner.id, role: 'owner' });
    await server.sqlAs(aide)`select app.log_device_events(${JSON.stringify([posing])}::text::jsonb, 10)`;
    expect(await linesOf(sam, 'viewed')).toEqual(['Aide: Opened the record']);
  });
});
