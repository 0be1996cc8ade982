import { inputOf, trialsScore } from '@iep/domain';
import { sql } from 'kysely';
import { TOTP } from 'otpauth';
import { expect, test, vi } from 'vitest';
import { AS_TOKEN } from '../../testing/api-client';
import { describeEngines } from '../../testing/engines';
import { imported, recordOf, sheetOf } from '../../testing/imports';
import { addLink, withSecret } from '../../testing/links';
import { plannerOf } from '../../testing/planners';
import { addParent, childrenOf } from '../../testing/reports';
import { addStudent } from '../../testing/students';
import { acceptHandover, caseloadOf, invite, offerHandover } from '../../testing/teams';
import { fillRecord } from '../../testing/whole-record';
import { inspect } from '../testing/contents';
import { at, backupOf, restoreTo, serving, withDataDir } from '../testing/stores';

// Each test opens the embedded store several times.
vi.setConfig({ testTimeout: 180_000 });

const [OLD, NEW] = ['an early, rare passphrase', 'a later, rarer passphrase'];

async function succeed(...requests) {
  for (const request of requests) expect((await request()).outcome).toMatch(/^20/);
}

describeEngines('after a restore over a readable store', (newStore) => {
  test('what was deleted stays deleted, and what was saved since is counted', async () => {
    const store = await withDataDir(await newStore());
    const { file, sam, ava, kept, sheet, spared, parent } = await serving(store, async (server) => {
      const me = await server.signIn();
      const [sam, ava] = [await addStudent(me), await addStudent(me)];
      const { comment, service, accommodation, group, parent } = await fillRecord(server, sam);
      const [kept, deleted, voided] = [await sam.addEntry(), await sam.addEntry(), await sam.addEntry()];
      const sheet = await imported(
        me,
        await sheetOf('Reads,3/3/2025,7/10', 'Reads,3/4/2025,8/10', 'Writes,3/5/2025,1/2'),
      );
      const [spared] = (await sheet.read()).entries;
      const file = await backupOf(store);

      const edit = { ...inputOf(spared), ...trialsScore(6, 10), version: 2 };
      await succeed(
        ...[ava, deleted, comment, service, accommodation, group].map(
          ({ path }) =>
            () =>
              me.delete(path),
        ),
        () => me.put(`${voided.path}/void`, { reason: 'Wrong probe' }),
        () => me.put(`/students/${sheet.studentId}/entries/${spared.id}`, edit),
      );
      await sheet.undo();
      await sam.addEntry();
      await (await addStudent(me)).addEntry();
      await sam.read(me);
      // The accident that the restore is for.
      await server.sql`delete from app.entries where id = ${kept.id}`;
      return { file, sam, ava, kept, sheet, spared, parent };
    });
    const downloads = sql`select received_at from private.access_log where kind = 'downloaded' and student_id = ${sam.id}`;
    const logged = await inspect(store, (owner) => downloads.execute(owner));

    expect((await restoreTo(store, file, true)).split('\n').slice(1)).toEqual([
      'Reapplied from after the backup:',
      ...['deleted student', 'undone import', 'deleted entry', 'voided entry', 'deleted comment'].map(
        (kind) => `  1 ${kind}`,
      ),
      ...['service', 'accommodation', 'group'].map((kind) => `  1 deleted ${kind}`),
      expect.stringContaining('Accounts keep'),
      'NOT in the restored data, only in the data that was replaced: 1 student, 2 entries, later edits to 1 entry.',
      expect.stringMatching(/kept for 30 days in .*replaced\.iepbackup$/),
    ]);
    await serving(store, async (server) => {
      expect((await downloads.execute(server.database.owner)).rows).toEqual(logged.rows);
      const me = at(server, sam.owner);
      expect(await server.tablesHolding(ava.id)).toEqual(['private.deleted_students']);
      expect(await recordOf(me, sam.id)).toMatchObject({ comments: [], services: [], accommodations: [] });
      const { entries } = await recordOf(me, sam.id);
      expect(entries.map(({ id, voidReason }) => voidReason ?? id).sort()).toEqual(
        [kept.id, 'Wrong probe'].sort(),
      );
      expect(await recordOf(me, sheet.studentId)).toMatchObject({ goals: [{}], entries: [spared] });
      expect((await plannerOf(me)).groups).toEqual([]);
      expect(await childrenOf(at(server, parent))).toMatchObject([{ reports: [{}] }]);
    });
  });

  test('nothing that was revoked works again', async () => {
    const store = await withDataDir(await newStore());
    const before = await serving(store, async (server) => {
      const me = await server.signIn();
      const [sam, handed] = [await addStudent(me), await addStudent(await server.signIn())];
      const { link, report, parent } = await fillRecord(server, sam);
      const [aide, guest, visitor, stayer] = [
        await server.join(sam),
        await server.signIn(),
        await server.signIn(),
        await server.signIn(),
      ];
      await addParent(sam, stayer);
      const [canceled, used] = [await invite([sam], guest.email), await invite([sam], visitor.email)];
      const [tablet, forgetful] = [await server.signIn(me.email), await server.signIn()];
      const setPassword = async (password) =>
        server.visitor.post(
          '/auth/password',
          { email: forgetful.email, code: await server.newCode(forgetful.email), password },
          AS_TOKEN,
        );
      await succeed(() => setPassword(OLD));
      await handed.addEntry();
      const handedLink = await addLink(server, handed);
      const file = await backupOf(store);

      const { key } = (await guest.post('/account/authenticator/key', {})).body;
      await succeed(
        () => guest.post('/account/authenticator', { code: new TOTP({ secret: key }).generate() }),
        () => used.acceptAs(visitor),
        ...[
          `members/${aide.id}`,
          `members/${visitor.id}`,
          `family/${parent.id}`,
          `invites/${canceled.id}`,
        ].map((path) => () => me.delete(`${sam.path}/${path}`)),
        ...[link, report].map(
          ({ path }) =>
            () =>
              me.delete(path),
        ),
        () => tablet.post('/auth/sign-out', {}),
        () => setPassword(NEW),
      );
      // The new owner has no account in the backup, and the old one leaves altogether, then comes back.
      const heir = await server.join(handed);
      await offerHandover([handed], heir);
      expect(await acceptHandover([handed], heir)).toBe('200');
      await succeed(() => handed.owner.delete('/account'));
      const returned = await server.signIn(handed.owner.email);
      return {
        file,
        sam,
        handed,
        links: [link, handedLink],
        parent,
        aide,
        guest,
        visitor,
        stayer,
        canceled,
        used,
        tablet,
        forgetful,
        heir,
        returned,
      };
    });
    const { file, sam, handed, links, guest, forgetful } = before;

    const said = await restoreTo(store, file, true);
    for (const line of [
      '1 changed password',
      '1 changed authenticator',
      '1 hand-over',
      '1 deleted account',
      '1 removed team member',
      '1 removed parent',
      '2 canceled or used invites',
      '1 revoked link',
      '1 withdrawn or superseded report',
    ])
      expect(said).toContain(`\n  ${line}\n`);
    await serving(store, async (server) => {
      const as = (name) => at(server, before[name]);
      const withPassword = async (password) =>
        (await server.visitor.post('/auth/sign-in/password', { email: forgetful.email, password }, AS_TOKEN))
          .outcome;
      expect([await withPassword(OLD), await withPassword(NEW)]).toEqual([
        expect.stringMatching(/^4/),
        '200',
      ]);
      expect((await as('tablet').get('/account')).outcome).toBe('401 signed_out');
      for (const { secret } of links)
        expect((await withSecret(server.url, secret).get('/link')).outcome).toContain('link_ended');
      await before.canceled.acceptAs(as('guest'));
      await before.used.acceptAs(as('visitor'));
      for (const name of ['aide', 'guest', 'visitor', 'returned'])
        expect(await caseloadOf(as(name))).toEqual([]);
      expect(await childrenOf(as('parent'))).toEqual([]);
      expect(await childrenOf(as('stayer'))).toMatchObject([{ reports: [] }]);
      expect(await server.tablesHolding(guest.id)).toEqual(
        expect.arrayContaining(['private.authenticators', 'private.recovery_codes']),
      );
      expect(await recordOf(as('heir'), handed.id)).toMatchObject({
        role: 'owner',
        entries: [{ authorId: null }],
      });
      expect(await server.sql`select id from private.users where id = ${handed.owner.id}`).toEqual([]);
      expect(await caseloadOf(at(server, sam.owner))).toEqual([sam.id]);
    });
  });

  test('trying an older backup first loses nothing of a newer one, and forgets no removal', async () => {
    const store = await withDataDir(await newStore());
    const { monday, tuesday, sam, kept, aide } = await serving(store, async (server) => {
      await server.signIn();
      const monday = await backupOf(store);
      const sam = await addStudent(await server.signIn());
      const [kept, deleted, link, aide] = [
        await sam.addEntry(),
        await sam.addEntry(),
        await addLink(server, sam),
        await server.join(sam),
      ];
      const tuesday = await backupOf(store);
      await succeed(
        ...[deleted.path, link.path, `${sam.path}/members/${aide.id}`].map(
          (path) => () => sam.owner.delete(path),
        ),
      );
      return { monday, tuesday, sam, kept, aide };
    });
    await restoreTo(store, monday, true);
    await restoreTo(store, tuesday, true);
    await serving(store, async (server) => {
      expect(await recordOf(at(server, sam.owner), sam.id)).toMatchObject({
        entries: [{ id: kept.id }],
        links: [],
      });
      expect(await caseloadOf(at(server, aide))).toEqual([]);
    });
  });
});
