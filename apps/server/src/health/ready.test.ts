import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { expectOutage } from '../testing/outages';

describeServer('the readiness check', (server) => {
  test('fails while the database has other migrations than the server, which is still alive', async () => {
    expect((await server.visitor.get('/ready')).body).toEqual({ status: 'ok' });
    await server.sql`insert into private.migrations (name) values ('9999-later.sql')`;
    expectOutage(await server.visitor.get('/ready'), /another version/);
    expect((await server.visitor.get('/health')).outcome).toBe('200');
    await server.sql`delete from private.migrations where name = '9999-later.sql'`;
    expect((await server.visitor.get('/ready')).outcome).toBe('200');
  });

  test('does not wait for a database that does not answer', async () => {
    await server.database.owner.transaction().execute(async (transaction) => {
      await sql`lock table private.migrations`.execute(transaction);
      expectOutage(await server.visitor.get('/ready'), /took too long/);
    });
    await expect
      .poll(async () => (await server.visitor.get('/ready')).outcome, { timeout: 20_000 })
      .toBe('200');
  });
});
