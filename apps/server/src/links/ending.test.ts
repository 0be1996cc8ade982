import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addLink } from '../testing/links';
import { addStudent, instantDaysAgo } from '../testing/students';

describeServer('the end of a link', (server) => {
  async function aUsedLink() {
    const sam = await addStudent(await server.signIn());
    const link = await addLink(server, sam);
    const stored = link.anEntry();
    expect(await stored.send()).toBe('200');
    const record = (daysAgo) => link.anEntry({ recordedAt: instantDaysAgo(daysAgo) }).send();
    return { sam, link, stored, record };
  }

  test.each([
    {
      cause: 'it expired',
      grace: 7,
      refusal: '401 link_ended',
      end: ({ link }, days) =>
        server.sql`update app.links set expires_at = now() - make_interval(days => ${days}) where id = ${link.id}`,
    },
    {
      cause: 'its IEP was archived',
      grace: 30,
      refusal: '401 link_ended',
      end: ({ sam }, days) => server.archive(sam, days),
    },
    {
      cause: 'its owner lapsed',
      grace: 7,
      refusal: '402 lapsed',
      end: ({ sam }, days) => server.lapse(sam.owner, days),
    },
  ])('an entry recorded before $cause has $grace days to arrive', async ({ grace, refusal, end }) => {
    const used = await aUsedLink();
    const { link, stored, record } = used;
    await end(used, grace - 1);
    expect([await link.open(), await record(grace - 2), await record(grace)]).toEqual([
      refusal,
      refusal,
      '200',
    ]);
    await end(used, grace);
    expect([await record(grace + 1), await stored.send()]).toEqual([refusal, '200']);
  });

  test('after revoking, only what is already stored is acknowledged', async () => {
    const { sam, link, stored, record } = await aUsedLink();
    await link.revoke();
    expect([await link.open(), await record(1), await stored.send()]).toEqual([
      '401 link_ended',
      '401 link_ended',
      '200',
    ]);
    expect((await sam.read()).entries).toMatchObject([{ id: stored.id, voidReason: null }]);
  });

  test('nothing works once the student is deleted', async () => {
    const { sam, link, stored, record } = await aUsedLink();
    await sam.owner.delete(sam.path);
    expect([await link.open(), await record(1), await stored.send()]).toEqual(
      Array(3).fill('401 link_ended'),
    );
  });
});
