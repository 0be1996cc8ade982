import { expect, test } from 'vitest';
import { addAuthenticator } from '../../auth/testing/authenticators';
import { AS_TOKEN } from '../../testing/api-client';
import { clusterUrl, describeOnPostgres } from '../../testing/engines';
import { recordOf } from '../../testing/imports';
import { createDatabase } from '../../testing/postgres-databases';
import { addStudent } from '../../testing/students';
import { acceptHandover, invite, offerHandover } from '../../testing/teams';
import { at, backupOf, restoreTo, serving, withDataDir } from '../testing/stores';

const newStore = async () => withDataDir({ DATABASE_URL: await createDatabase(clusterUrl) });

describeOnPostgres('a restore', { timeout: 180_000 }, () => {
  test('brings back no trace of a deleted account’s address', async () => {
    const store = await newStore();
    const { file, aide } = await serving(store, async (server) => {
      const aide = await server.signIn();
      await invite([await addStudent(await server.signIn())], aide.email);
      expect(await server.tablesHolding(aide.email)).toContain('private.access_log');
      const file = await backupOf(store);
      expect((await aide.delete('/account')).outcome).toBe('200');
      return { file, aide };
    });
    await restoreTo(store, file, true);
    await serving(store, async (server) => expect(await server.tablesHolding(aide.email)).toEqual([]));
  });

  test('does not show a new case manager what was taken out of the note before the hand-over', async () => {
    const store = await newStore();
    const { file, sam, heir } = await serving(store, async (server) => {
      const sam = await addStudent(await server.signIn());
      const heir = await server.join(sam);
      const file = await backupOf(store);
      expect(await sam.edit({ note: 'Likes trains' })).toBe('200');
      await offerHandover([sam], heir);
      expect(await acceptHandover([sam], heir)).toBe('200');
      return { file, sam, heir };
    });
    await restoreTo(store, file, true);
    await serving(store, async (server) =>
      expect((await recordOf(at(server, heir), sam.id)).student.note).toBe('Likes trains'),
    );
  });

  test('over an older backup, tried first on a new server, keeps the newer one’s authenticators', async () => {
    const [lost, store] = [await newStore(), await newStore()];
    const { monday, friday, me, phone } = await serving(lost, async (server) => {
      const me = await server.signIn();
      const phone = await server.signIn(me.email);
      const monday = await backupOf(lost);
      await addAuthenticator(me);
      expect((await me.delete('/account/devices')).outcome).toBe('204');
      return { monday, friday: await backupOf(lost), me, phone };
    });
    const signIn = async (server) => {
      const proof = { email: me.email, code: await server.newCode(me.email) };
      return (await server.visitor.post('/auth/sign-in/code', proof, AS_TOKEN)).body;
    };
    await restoreTo(store, monday);
    await serving(store, async (server) => {
      expect(await signIn(server)).toHaveProperty('token');
      await server.sql`insert into private.purchases (user_id, id, plan, starts_at, ends_at)
        values (${me.id}, gen_random_uuid(), 'yearly', now(), now() + interval '1 year')`;
    });

    await restoreTo(store, friday, true);
    await serving(store, async (server) => {
      expect(await signIn(server)).toEqual({ challenge: expect.any(String) });
      expect((await at(server, phone).get('/account')).outcome).toBe('401 device_signed_out');
      expect(await server.tablesHolding(me.id)).toContain('private.purchases');
    });
  });
});
