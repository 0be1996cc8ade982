import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { clusterUrl, describeEngines, describeOnPostgres } from '../testing/engines';
import { freePort } from '../testing/postgres-cluster';
import { administer, createDatabase, createOwner } from '../testing/postgres-databases';
import { addStudent } from '../testing/students';
import { startTestServer } from '../testing/test-server';
import { openDatabase } from './open';

const open = (env) => openDatabase(readSettings(env));
const emptyDatabase = async (owner) => ({
  DATABASE_URL: await createDatabase(clusterUrl, { owner, template: 'template0' }),
});

describeEngines('migrations', (newStore) => {
  test('refuse data from a newer version', async () => {
    const store = await newStore();
    const database = await open(store);
    await sql`insert into private.migrations (name) values ('9999-later.sql')`.execute(database.owner);
    await database.close();
    await expect(open(store)).rejects.toThrow('newer IEP Tracker');
  });
});

describeOnPostgres('a shared Postgres', () => {
  test('servers that start at once migrate once, in one database or several, and share sign-ins', async () => {
    await createOwner(clusterUrl, 'North-District');
    const [first, second] = [await emptyDatabase('North-District'), await emptyDatabase('North-District')];
    const servers = await Promise.all([first, first, first, second].map((store) => startTestServer(store)));
    for (const server of servers) onTestFinished(server.stop);
    const sam = await addStudent(await servers[0].signIn());
    const headers = { Authorization: `Bearer ${sam.owner.token}` };
    const replies = await Promise.all(
      servers.map(({ visitor }) => visitor.get(`${sam.path}/changes`, headers)),
    );
    expect(replies.map(({ outcome }) => outcome)).toEqual(['200', '200', '200', '401 signed_out']);
    await addStudent(await servers[3].signIn());
  });

  test('the owner of one database gains nothing in another’s', async () => {
    await createOwner(clusterUrl, 'neighbor');
    await (await open(await emptyDatabase('neighbor'))).close();
    const database = await open({ DATABASE_URL: await createDatabase(clusterUrl) });
    onTestFinished(database.close);
    const { rows } = await sql`select has_schema_privilege('neighbor', 'app', 'usage') as may`.execute(
      database.owner,
    );
    expect(rows).toEqual([{ may: false }]);
  });

  test('a user without CREATEROLE is told what is needed', async () => {
    await createOwner(clusterUrl, 'limited', 'nocreaterole');
    await expect(open(await emptyDatabase('limited'))).rejects.toThrow(/DATABASE_URL.*CREATEROLE/);
  });

  test('an unreachable database is named, without its password', async () => {
    const error = await open({
      DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/iep`,
    }).catch(String);
    expect(error).toContain('DATABASE_URL');
    expect(error).not.toContain('hunter2');
  });

  test('while the database turns connections away the answer is 503, and then it recovers', async () => {
    const name = 'interrupted';
    const server = await startTestServer({ DATABASE_URL: await createDatabase(clusterUrl, { name }) });
    onTestFinished(server.stop);
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    const sam = await addStudent(await server.signIn());
    const entry = sam.anEntry();

    await administer(clusterUrl, `alter database ${name} allow_connections false`);
    await administer(
      clusterUrl,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    expect([await entry.send(sam.owner), await sam.edit({})]).toEqual(['503 unavailable', '503 unavailable']);
    await administer(clusterUrl, `alter database ${name} allow_connections true`);
    await expect.poll(() => entry.send(sam.owner), { timeout: 30_000 }).toBe('200');
    expect(await sam.edit({})).toBe('200');
  });
});
