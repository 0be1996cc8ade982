import { randomUUID } from 'node:crypto';
import { addMonths } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent, instantDaysAgo } from '../testing/students';
import { grant } from './grants';

const [FAR, PAST] = ['2099-06-30T23:59:59.999Z', '2020-01-01T23:59:59.999Z'];
const daysLeft = ({ entitledUntil }) => Math.round((Date.parse(entitledUntil) - Date.now()) / 86_400_000) + 0;

describeServer('entitlement', (server) => {
  const give = (grantee, endsAt) => grant(server.database.owner, { grantee, endsAt });
  const accountOf = async (person) => (await person.get('/account')).body;
  const buy = (person, plan, id = randomUUID()) => person.put(`/billing/purchases/${id}`, { plan });

  test('a purchase is added to the time left, once however often it is sent', async () => {
    const [person, id] = [await server.signIn(), randomUUID()];
    const trial = await accountOf(person);
    expect([trial.entitlement, trial.plan, daysLeft(trial)]).toEqual(['trial', null, 30]);
    const month = addMonths(trial.trialEndsAt.slice(0, 10), 1);
    for (const { body } of await Promise.all([1, 2, 3].map(() => buy(person, 'monthly', id)))) {
      expect(body).toMatchObject({
        entitlement: 'active',
        plan: 'monthly',
        entitledUntil: month + trial.trialEndsAt.slice(10),
      });
    }
    expect((await buy(person, 'yearly', id)).outcome).toBe('409 conflict');
    await Promise.all([buy(person, 'yearly'), buy(person, 'yearly')]);
    expect((await accountOf(person)).entitledUntil).toContain(addMonths(addMonths(month, 12), 12));
  });

  test('after a lapse a purchase starts now, and the grace counts from its end', async () => {
    const sam = await addStudent(await server.signIn());
    await server.lapse(sam.owner, 100);
    expect(daysLeft((await buy(sam.owner, 'yearly')).body)).toBeGreaterThanOrEqual(365);
    expect(await sam.edit({})).toBe('200');
    for (const [days, outcome] of [
      [6, '200'],
      [8, '402 lapsed'],
    ] as const) {
      await server.sql`update private.purchases set ends_at = ${instantDaysAgo(days)} where user_id = ${sam.owner.id}`;
      expect(await accountOf(sam.owner)).toMatchObject({ entitlement: 'lapsed', plan: 'yearly' });
      expect(await sam.anEntry({ recordedAt: instantDaysAgo(9) }).send(sam.owner)).toBe(outcome);
    }
  });

  test('a domain’s grant covers later accounts at exactly that domain, and an address’s overrides it', async () => {
    await give('barred@north.example', PAST);
    await give('north.example', FAR);
    const emails = [
      'a@north.example',
      'barred@north.example',
      'a@sub.north.example',
      'north.example@south.example',
    ];
    const people = await Promise.all(emails.map((email) => server.signIn(email)));
    const states = async () =>
      (await Promise.all(people.map(accountOf))).map(({ entitlement }) => entitlement);
    expect(await states()).toEqual(['active', 'lapsed', 'trial', 'trial']);
    expect(await accountOf(people[0])).toMatchObject({ plan: 'license', entitledUntil: FAR });
    await give('barred@north.example', FAR);
    expect(await give('north.example', PAST)).toEqual({ accounts: 2 });
    expect(await states()).toEqual(['lapsed', 'active', 'trial', 'trial']);
  });

  test('a past date ends the trial as it is given, so entries that were waiting still arrive', async () => {
    const sam = await addStudent(await server.signIn());
    await give(sam.owner.email, PAST);
    const account = await accountOf(sam.owner);
    expect([account.entitlement, account.plan, daysLeft(account)]).toEqual(['lapsed', null, 0]);
    expect(await sam.anEntry({ recordedAt: instantDaysAgo(1) }).send(sam.owner)).toBe('200');
    expect(await sam.anEntry({ recordedAt: instantDaysAgo(-0.001) }).send(sam.owner)).toBe('402 lapsed');
  });

  test('a past date opens no new grace for someone who lapsed long ago', async () => {
    const sam = await addStudent(await server.signIn());
    await server.lapse(sam.owner, 20);
    await give(sam.owner.email, PAST);
    expect(await sam.anEntry({ recordedAt: instantDaysAgo(21) }).send(sam.owner)).toBe('402 lapsed');
  });

  test('ending a license leaves the time that was bought, and no more', async () => {
    const person = await server.signIn();
    await give(person.email, FAR);
    await buy(person, 'monthly');
    await buy(person, 'monthly');
    await give(person.email, PAST);
    const account = await accountOf(person);
    expect([account.entitlement, account.plan, daysLeft(account)]).toEqual(['active', 'monthly', 61]);
  });
});
