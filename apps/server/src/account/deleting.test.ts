import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { aGroup } from '../testing/planners';
import { addStudent } from '../testing/students';
import { acceptHandover, caseloadOf, invite, offerHandover } from '../testing/teams';
import { fillRecord } from '../testing/whole-record';

describeServer('deleting an account', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  test('needs this very session to be fresh', async () => {
    const sam = await aStudent();
    await server.sql`update private.sessions set created_at = now() - interval '11 minutes' where user_id = ${sam.owner.id}`;
    const fresh = await server.signIn(sam.owner.email);
    expect((await sam.owner.delete('/account')).outcome).toBe('403 stale_sign_in');
    const { body, headers } = await fresh.delete('/account');
    expect(body).toEqual({ id: fresh.id, deleted: true });
    expect(headers.get('Set-Cookie')).toContain('Max-Age=0');
    expect((await fresh.get('/caseload')).outcome).toBe('401 signed_out');
    // This answer makes a device remove what it holds.
    expect((await sam.owner.get('/caseload')).outcome).toBe('401 device_signed_out');
    expect(await caseloadOf(await server.signIn(fresh.email))).toEqual([]);
  });

  test('leaves no name or address, and only the entries on other people’s students', async () => {
    const [theirs, inviting] = [await aStudent(), await aStudent()];
    const leaver = await server.join(theirs, 'ot');
    const [own, NAME] = [await addStudent(leaver), 'Quillon Marsh'];
    await leaver.put('/account', { displayName: NAME });
    await fillRecord(server, own, NAME);
    await aGroup(leaver, [theirs], { name: NAME }).save();
    const entry = await theirs.addEntry(leaver);
    await entry.send(leaver, { version: 2, sdiMinutes: 20 });
    await offerHandover([theirs], leaver);
    await invite([inviting], leaver.email);
    await invite([own], 'new@school.example');
    await leaver.put(`/feedback/${randomUUID()}`, { category: 'idea', message: NAME, appVersion: '1.0.0' });
    await leaver.put(`/billing/purchases/${randomUUID()}`, { plan: 'monthly' });
    await server.visitor.post('/auth/code', { email: leaver.email });
    expect(await server.tablesHolding(leaver.email)).toEqual([
      'app.invites',
      'private.access_log',
      'private.codes',
      'private.rate_limits',
      'private.users',
    ]);
    const cursors = [(await theirs.read()).cursor, (await inviting.read()).cursor];

    expect((await leaver.delete('/account')).outcome).toBe('200');
    expect([await server.tablesHolding(leaver.email), await server.tablesHolding(NAME)]).toEqual([[], []]);
    expect(await server.tablesHolding(leaver.id)).toEqual(['app.history']);
    expect(await server.tablesHolding(own.id)).toEqual(['private.deleted_students']);
    expect(await theirs.read(theirs.owner, cursors[0])).toMatchObject({
      complete: false,
      plan: { handoverTo: null, members: [{ role: 'owner' }] },
      entries: [{ authorId: null, authorRole: 'ot', sdiMinutes: 20 }],
    });
    expect((await inviting.read(inviting.owner, cursors[1])).plan.invites).toEqual([]);
  });

  test('a student who is being handed over is either kept by the new owner or refused to them', async () => {
    for (let round = 0; round < 6; round++) {
      const sam = await aStudent();
      const heir = await server.join(sam);
      await sam.addEntry();
      await offerHandover([sam], heir);
      const accepting = acceptHandover([sam], heir);
      if (round === 0) await accepting;
      expect((await sam.owner.delete('/account')).outcome).toBe('200');
      expect([
        ['200', 1],
        ['404 not_found', undefined],
      ]).toContainEqual([await accepting, (await sam.read(heir)).entries?.length]);
    }
  });
});
