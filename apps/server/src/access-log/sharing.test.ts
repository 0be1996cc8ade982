import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addLink } from '../testing/links';
import { addParent, issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { acceptHandover, invite, offerHandover } from '../testing/teams';
import { anEvent, linesOf, named, pageOf, sendEvents } from './testing/log';

describeServer('sharing in the log', (server) => {
  const aStudent = async () => addStudent(await named(server, 'Dana'));

  test('a team’s comings and goings are logged once each, and go to the next owner', async () => {
    const [sam, lee] = [await aStudent(), await named(server, 'Lee')];
    const mistake = await invite([sam], 'wrong@school.example', 'aide');
    await sam.owner.delete(`${sam.path}/invites/${mistake.id}`);
    for (const remover of [sam.owner, lee, null]) {
      const { send, acceptAs } = await invite([sam], lee.email);
      await send();
      await acceptAs(lee);
      await remover?.delete(`${sam.path}/members/${lee.id}`);
    }
    for (const ender of [sam.owner, lee, null]) {
      await offerHandover([sam], lee);
      await offerHandover([sam], lee);
      await ender?.delete(`${sam.path}/handover`);
    }
    await acceptHandover([sam], lee);
    await lee.put('/account', { displayName: 'Lee Park' });

    const joining = [`Dana: Invited ${lee.email} (Speech therapist)`, 'Lee Park: Joined the team'];
    const asking = 'Dana: Asked Lee Park (Speech therapist) to take over';
    expect(await linesOf({ ...sam, owner: lee }, 'shared')).toEqual([
      'Dana: Invited wrong@school.example (Aide)',
      'Dana: Canceled the invite to wrong@school.example (Aide)',
      ...[...joining, 'Dana: Removed Lee Park (Speech therapist) from the team'],
      ...[...joining, 'Lee Park: Left the team', ...joining],
      ...[asking, 'Dana: Withdrew the hand-over to Lee Park (Speech therapist)'],
      ...[asking, 'Lee Park: Declined to take over', asking, 'Lee Park: Took over as case manager'],
    ]);
    expect((await sam.owner.get(`${sam.path}/access-log`)).outcome).toBe('403 forbidden');
  });

  test('family, links and reports are logged, and a lapsed owner reads them', async () => {
    const [sam, rosa] = [await aStudent(), await named(server, 'Rosa')];
    for (const remover of [sam.owner, rosa]) {
      await addParent(sam, rosa);
      await remover.delete(`${sam.path}/family/${rosa.id}`);
    }
    const link = await addLink(server, sam);
    await link.revoke();
    await link.revoke();
    const report = await issue(sam, { supersedesId: (await issue(sam)).id });
    await report.remove();
    await report.remove();
    await server.lapse(sam.owner, 30);

    const joining = [`Dana: Invited ${rosa.email} (Family)`, 'Rosa: Joined as family'];
    expect(await linesOf(sam, 'shared')).toEqual([
      ...[...joining, 'Dana: Ended access to reports for Rosa (Family)'],
      ...[...joining, 'Rosa: Gave up access to reports'],
      'Dana: Made the recording link “Room 12” for 1 goal',
      'Dana: Revoked the recording link “Room 12”',
      ...['Issued', 'Replaced', 'Issued', 'Withdrew'].map(
        (verb) => `Dana: ${verb} the report for Mar 1, 2025 – Mar 31, 2025`,
      ),
    ]);
    expect((await pageOf(sam)).people).toContainEqual({ id: rosa.id, name: 'Rosa', role: 'Family' });
  });

  test('a deleted account’s events stay under its role, and a deleted student’s go', async () => {
    const [sam, lee] = [await aStudent(), await named(server, 'Lee')];
    await (await invite([sam], lee.email)).acceptAs(lee);
    await offerHandover([sam], lee);
    await (await sam.addEntry(lee)).send(lee, { version: 2, note: 'Tired' });
    await sendEvents(lee, anEvent(sam));
    expect((await lee.delete('/account')).outcome).toBe('200');

    const { events, people } = await pageOf(sam);
    expect(events.filter(({ name }) => name === null)).toMatchObject(
      ['Deleted their account', 'Opened the record', 'Edited entry', 'Added entry', 'Joined the team'].map(
        (start) => ({ role: 'Speech therapist', summary: expect.stringContaining(start) }),
      ),
    );
    expect(JSON.stringify([events, people])).not.toContain('Lee');
    for (const trace of [lee.id, lee.email])
      expect(await server.tablesHolding(trace)).not.toContain('private.access_log');

    await addParent(sam, await server.signIn());
    expect((await sam.owner.delete(sam.path)).outcome).toBe('200');
    expect(await server.tablesHolding(sam.id)).toEqual(['private.deleted_students']);
  });
});
