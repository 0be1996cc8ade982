import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { hashOf } from '../auth/tokens';
import { describeServer } from '../testing/engines';
import { addLink, withSecret } from '../testing/links';
import { addStudent } from '../testing/students';
import { acceptHandover, offerHandover } from '../testing/teams';

describeServer('making and revoking links', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  test('the owner alone sees a link, and only a hash of its 256 bits is stored', async () => {
    const sam = await aStudent();
    const [aide, { cursor }] = [await server.join(sam), await sam.read()];
    const link = await addLink(server, sam);
    expect(Buffer.from(link.secret, 'base64url')).toHaveLength(32);
    const { links } = (await sam.read(sam.owner, cursor)).plan;
    const { days, ...shown } = link.form;
    expect(links).toEqual([
      { id: link.id, ...shown, createdAt: expect.any(String), expiresAt: link.expiresAt },
    ]);
    expect(Date.parse(link.expiresAt) - Date.parse(links[0].createdAt)).toBe(days * 86_400_000);
    expect((await sam.read(aide)).plan.links).toEqual([]);
    expect([(await aide.put(link.path, link.form)).outcome, await link.revoke(aide)]).toEqual(
      Array(2).fill('403 forbidden'),
    );

    await link.anEntry().send();
    await link.revoke();
    expect(await server.tablesHolding(link.secret)).toEqual([]);
    expect(await server.tablesHolding(hashOf(link.secret))).toEqual(['app.links']);
    expect((await sam.read()).plan.links).toEqual([]);
  });

  test('a repeat replaces the secret, and never revives a revoked link', async () => {
    const sam = await aStudent();
    const link = await addLink(server, sam);
    const { body } = await sam.owner.put(link.path, link.form);
    expect(body.expiresAt).toBe(link.expiresAt);
    const open = async () => (await withSecret(server.url, body.secret).get('/link')).outcome;
    for (const change of [{ days: 31 }, { label: 'Room 13' }, { goalIds: [randomUUID()] }])
      expect((await sam.owner.put(link.path, { ...link.form, ...change })).outcome).toBe('409 conflict');
    expect([await link.open(), await open()]).toEqual(['401 link_ended', '200']);
    expect([await link.revoke(), await link.revoke()]).toEqual(['200', '200']);
    expect([(await sam.owner.put(link.path, link.form)).outcome, await open()]).toEqual([
      '409 conflict',
      '401 link_ended',
    ]);
  });

  test('it needs active goals, an active IEP and an entitlement, and revoking needs none', async () => {
    const sam = await aStudent();
    const link = await addLink(server, sam);
    const make = async (fields = {}) => (await addLink(server, sam, fields)).outcome;
    expect(await make({ goalIds: [sam.goalId, randomUUID()] })).toBe('404 not_found');
    await sam.editGoal({ status: 'mastered' });
    expect(await make()).toBe('400 invalid goalIds');
    await server.lapse(sam.owner);
    expect([await make(), (await sam.owner.put(link.path, link.form)).outcome]).toEqual(
      Array(2).fill('402 lapsed'),
    );
    await server.archive(sam);
    expect([await make(), await link.revoke()]).toEqual(['409 archived', '200']);
  });

  test('a student has at most 50 that work', async () => {
    const sam = await aStudent();
    const [revoked, expired] = [await addLink(server, sam), await addLink(server, sam)];
    const make = async () => (await addLink(server, sam)).outcome;
    for (let count = 2; count < 50; count++) expect(await make()).toBe('200');
    expect(await make()).toBe('400 invalid');
    await revoked.revoke();
    await server.sql`update app.links set expires_at = now() where id = ${expired.id}`;
    expect([await make(), await make(), await make()]).toEqual(['200', '200', '400 invalid']);
  });

  test('it ends at a hand-over, since the former owner has its address, but what was recorded arrives', async () => {
    const sam = await aStudent();
    const [link, heir] = [await addLink(server, sam), await server.join(sam)];
    const recordNow = () => link.anEntry({ recordedAt: new Date().toISOString() });
    await offerHandover([sam], heir);
    const [unsent, unsentForLonger] = [recordNow(), recordNow()];
    expect(await link.open()).toBe('200');
    await acceptHandover([sam], heir);
    expect([await link.open(), await recordNow().send(), await unsent.send()]).toEqual([
      '401 link_ended',
      '401 link_ended',
      '200',
    ]);
    expect([(await sam.read()).plan.links, (await sam.read(heir)).plan.links]).toMatchObject([
      [],
      [{ id: link.id }],
    ]);
    const log = await heir.get(`${sam.path}/access-log`);
    expect(JSON.stringify(log.body)).toContain('Ended the recording link “Room 12” by taking over');

    expect([await link.revoke(), await link.revoke(heir)]).toEqual(['403 forbidden', '200']);
    expect(await unsentForLonger.send()).toBe('401 link_ended');
  });
});
