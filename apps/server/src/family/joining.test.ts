import { TRIAL_DAYS } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addParent, childrenOf, issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { acceptHandover, invite, offerHandover } from '../testing/teams';

describeServer('joining and leaving as family', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const accountOf = async (person) => (await person.get('/account')).body;
  const remove = async (student, parent, by) =>
    (await by.delete(`${student.path}/family/${parent.id}`)).outcome;

  test('an invite covers one child, and makes its address family and no member', async () => {
    const [sam, parent] = [await aStudent(), await server.signIn()];
    const max = await addStudent(sam.owner);
    expect((await invite([sam, max], parent.email, 'family')).outcome).toBe('400 invalid studentIds');
    const slip = await invite([sam], parent.email, 'aide');
    const { acceptAs } = await invite([sam], parent.email, 'family');
    expect([(await slip.acceptAs(parent)).outcome, (await acceptAs(await server.signIn())).outcome]).toEqual(
      Array(2).fill('400 invalid code'),
    );
    for (const { body } of await Promise.all([acceptAs(parent), acceptAs(parent)]))
      expect(body).toEqual({ studentIds: [sam.id] });
    expect((await invite([sam], parent.email, 'family')).outcome).toBe('400 invalid email');

    const { cursor } = await sam.read();
    await parent.put('/account', { displayName: 'Jordan Kim' });
    expect((await sam.read(sam.owner, cursor)).plan).toMatchObject({
      members: [{ role: 'owner' }],
      invites: [],
      family: [{ userId: parent.id, email: parent.email, displayName: 'Jordan Kim' }],
    });
    await addParent(max, parent);
    expect(await childrenOf(parent)).toHaveLength(2);
  });

  test('access needs no entitlement, and ends for good when the owner or the parent says so', async () => {
    const sam = await aStudent();
    const [first, second] = [await server.signIn(), (await aStudent()).owner];
    const [report, { acceptAs }] = [await issue(sam), await invite([sam], first.email, 'family')];
    await acceptAs(first);
    await server.lapse(second);
    await addParent(sam, second);
    await server.lapse(sam.owner);
    expect((await second.get(report.path)).outcome).toBe('200');

    expect([await remove(sam, first, sam.owner), await remove(sam, second, second)]).toEqual(['200', '200']);
    expect((await acceptAs(first)).outcome).toBe('400 invalid code');
    for (const parent of [first, second]) {
      expect((await parent.get(report.path)).outcome).toBe('404 not_found');
      expect(await childrenOf(parent)).toEqual([]);
    }
  });

  test('family cannot be offered a hand-over, stay through one, and go with their account or the student', async () => {
    const sam = await aStudent();
    const [stays, goes] = [
      await addParent(sam, await server.signIn()),
      await addParent(sam, await server.signIn()),
    ];
    const heir = await server.join(sam);
    expect(await offerHandover([sam], stays)).toBe('400 invalid toUserId');
    await offerHandover([sam], heir);
    await acceptHandover([sam], heir);
    expect((await sam.read()).plan.family).toEqual([]);

    const { cursor } = await sam.read(heir);
    expect((await goes.delete('/account')).outcome).toBe('200');
    expect(await server.tablesHolding(goes.email)).toEqual([]);
    expect((await sam.read(heir, cursor)).plan.family).toMatchObject([{ userId: stays.id }]);
    await heir.delete(sam.path);
    expect(await childrenOf(stays)).toEqual([]);
  });

  test('an account is `only` until it has a student, and then `also` while it is family', async () => {
    const [sam, parent] = [await aStudent(), await server.signIn()];
    const kinds = [];
    for (const step of [
      async () => undefined,
      () => addParent(sam, parent),
      () => remove(sam, parent, sam.owner),
      () => addStudent(parent),
      () => addParent(sam, parent),
    ]) {
      await step();
      kinds.push((await accountOf(parent)).family);
    }
    expect(kinds).toEqual([null, 'only', 'only', null, 'also']);
  });

  test.each([
    ['student', (parent) => addStudent(parent)],
    ['team', async (parent) => (await invite([await aStudent()], parent.email)).acceptAs(parent)],
  ])('a parent’s one trial starts with their first %s', async (_what, gain) => {
    const parent = await addParent(await aStudent(), await server.signIn());
    const passDays = (days) =>
      server.sql`update private.first_joins set joined_at = joined_at - make_interval(days => ${days}) where user_id = ${parent.id}`;
    await server.lapse(parent, 300);
    await passDays(330);
    await gain(parent);
    const { entitlement, trialEndsAt } = await accountOf(parent);
    expect([entitlement, Math.round((Date.parse(trialEndsAt) - Date.now()) / 86_400_000)]).toEqual([
      'trial',
      TRIAL_DAYS,
    ]);
    await passDays(TRIAL_DAYS + 1);
    await (await invite([await aStudent()], parent.email)).acceptAs(parent);
    await addParent(await aStudent(), parent);
    expect((await accountOf(parent)).entitlement).toBe('lapsed');
  });

  test('a lapsed teacher gets no new trial by joining as family', async () => {
    const own = await aStudent();
    await own.owner.delete(own.path);
    await server.lapse(own.owner);
    await addParent(await aStudent(), own.owner);
    expect(await accountOf(own.owner)).toMatchObject({ entitlement: 'lapsed', family: 'also' });
  });
});
