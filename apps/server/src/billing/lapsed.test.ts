import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { anEmail } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { acceptHandover, invite, offerHandover } from '../testing/teams';

describeServer('a lapsed user', (server) => {
  test('can create, change and delete nothing', async () => {
    const sam = await addStudent(await server.signIn());
    const { owner, path, iepId } = sam;
    const [archived, entry, voided] = [await addStudent(owner), await sam.addEntry(), await sam.addEntry()];
    await owner.put(`${voided.path}/void`, { reason: 'Wrong probe' });
    await server.archive(archived);
    await server.lapse(owner);
    const before = [await sam.read(), await archived.read()];
    const next = { ...sam.form.iep, carriedGoals: [] };
    const replies = [
      await invite([sam], anEmail()),
      await owner.put(`${entry.path}/void`, { reason: 'Wrong probe' }),
      await owner.delete(`${voided.path}/void`),
      await owner.put(`${path}/ieps/${iepId}/status`, { status: 'archived' }),
      await owner.put(`${archived.path}/ieps/${archived.iepId}/status`, { status: 'active' }),
      await owner.put(`${path}/ieps/${randomUUID()}`, { ...next, previousIepId: iepId }),
      await owner.put(`${archived.path}/ieps/${randomUUID()}`, { ...next, previousIepId: archived.iepId }),
      await owner.delete(sam.goalPath),
      await owner.delete(path),
      await owner.post('/suggest-objectives', { goal_text: sam.goalForm.text, measure: 'trials' }),
    ];
    expect(replies.map(({ outcome }) => outcome)).toEqual(Array(10).fill('402 lapsed'));
    expect([await sam.read(), await archived.read()]).toEqual(before);
  });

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
