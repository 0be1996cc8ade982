import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { anEmail } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { acceptHandover, invite, offerHandover } from '../testing/teams';

// What a lapsed owner cannot do is in the permission matrix.
describeServer('a lapsed user', (server) => {
  test('can still join, revoke, hand over, leave, send feedback and delete the account', async () => {
    const sam = await addStudent(await server.signIn());
    const { owner, path } = sam;
    const [aide, heir] = [await server.join(sam), await server.signIn()];
    const [unwanted, wanted] = [await invite([sam], anEmail()), await invite([sam], heir.email)];
    await server.lapse(owner, 30);
    await server.lapse(heir, 30);
    const outcomes = [
      (await wanted.acceptAs(heir)).outcome,
      (await owner.delete(`${path}/invites/${unwanted.id}`)).outcome,
      await offerHandover([sam], aide),
      (await owner.delete(`${path}/handover`)).outcome,
      (await owner.delete(`${path}/members/${aide.id}`)).outcome,
      await offerHandover([sam], heir),
      await acceptHandover([sam], heir),
      (await owner.delete(`${path}/members/${owner.id}`)).outcome,
      (await owner.put(`/feedback/${randomUUID()}`, { category: 'idea', message: 'Hi', appVersion: '1' }))
        .outcome,
      (await heir.delete('/account')).outcome,
    ];
    expect(outcomes).toEqual(Array(10).fill('200'));
  });
});
