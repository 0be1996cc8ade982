import { expect, test } from 'vitest';
import { anEmail } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { acceptHandover, caseloadOf, invite, offerHandover } from '../testing/teams';

const WRONG = '400 invalid code';

describeServer('invites', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  test('one code admits its address to several teams, and each record shows only its own part', async () => {
    const sam = await aStudent();
    const [max, aide, email] = [await addStudent(sam.owner), await server.join(sam), anEmail()];
    const { cursor } = await sam.read();
    const { id, code, expiresAt, acceptAs } = await invite([sam, max], email.toUpperCase());
    expect(code).toMatch(/^[2-9A-HJKMNP-TV-Z]{8}$/);
    expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(14, 1);
    const pending = await sam.read(sam.owner, cursor);
    expect(pending.plan.invites).toEqual([{ id, email, role: 'slp', code, expiresAt }]);
    expect(JSON.stringify(pending)).not.toContain(max.id);
    expect((await sam.read(aide)).plan.invites).toEqual([]);

    const therapist = await server.signIn(email);
    const replies = await Promise.all([1, 2, 3].map(() => acceptAs(therapist)));
    expect(replies.map(({ body }) => body)).toEqual(Array(3).fill({ studentIds: [sam.id, max.id].sort() }));
    expect((await max.read(therapist)).plan).toMatchObject({ role: 'slp', student: { note: null } });
    expect((await sam.read(sam.owner, pending.cursor)).plan).toMatchObject({
      invites: [],
      members: { length: 3 },
    });
  });

  test('a repeat answers the same and revives nothing, and another use of the id is a conflict', async () => {
    const [sam, therapist] = [await aStudent(), await server.signIn()];
    const { outcome, send, acceptAs, ...first } = await invite([sam], therapist.email);
    await sam.owner.delete(`${sam.path}/invites/${first.id}`);
    await server.lapse(sam.owner);
    expect((await send()).body).toEqual(first);
    expect((await send({ role: 'aide' })).outcome).toBe('409 conflict');
    expect((await acceptAs(therapist)).outcome).toBe(WRONG);
  });

  test('only the owner invites, never as owner, and only someone who is missing from a team', async () => {
    const sam = await aStudent();
    const [max, aide] = [await addStudent(sam.owner), await server.join(sam, 'aide')];
    expect((await invite([{ ...sam, owner: aide }], anEmail())).outcome).toBe('403 forbidden');
    expect((await invite([sam], anEmail(), 'owner')).outcome).toBe('400 invalid role');
    await expect(
      server.sqlAs(
        sam.owner,
      )`select app.invite(gen_random_uuid(), 'a@b.example', 'owner', array[${sam.id}::uuid], 'X', 1)`,
    ).rejects.toThrow('invites_role_check');
    expect((await invite([sam], sam.owner.email)).outcome).toBe('400 invalid email');
    expect((await invite([sam], aide.email)).outcome).toBe('400 invalid email');
    expect((await (await invite([sam, max], aide.email)).acceptAs(aide)).body.studentIds).toEqual([max.id]);
    expect((await sam.read(aide)).plan.role).toBe('aide');
  });

  test('a wrong, foreign, replaced or used code gets one answer, and only your own says that it expired', async () => {
    const [sam, therapist, other] = [await aStudent(), await server.signIn(), await server.signIn()];
    const [replaced, expired] = [await invite([sam], therapist.email), await invite([sam], therapist.email)];
    const wrong = await therapist.post('/invites/accept', { code: '22222222' });
    expect(wrong.outcome).toBe(WRONG);
    expect((await expired.acceptAs(other)).body).toEqual(wrong.body);
    await server.sql`update app.invites set expires_at = now() where student_id = ${sam.id}`;
    expect((await replaced.acceptAs(therapist)).body).toEqual(wrong.body);
    expect((await expired.acceptAs(other)).body).toEqual(wrong.body);
    expect((await expired.acceptAs(therapist)).body.error.message).toContain('expired');
    expect((await sam.read()).plan.invites).toMatchObject([{ id: expired.id }]);

    const used = await invite([sam], therapist.email);
    await server.sql`update private.users set email_verified = false where id = ${therapist.id}`;
    expect((await used.acceptAs(therapist)).body).toEqual(wrong.body);
    await server.sql`update private.users set email_verified = true where id = ${therapist.id}`;
    expect((await used.acceptAs(therapist)).outcome).toBe('200');
    await sam.owner.delete(`${sam.path}/members/${therapist.id}`);
    expect((await used.acceptAs(therapist)).body).toEqual(wrong.body);
    expect([await caseloadOf(therapist), await caseloadOf(other)]).toEqual([[], []]);
  });

  test('canceling, handing over or deleting a student takes that student alone out of an invite', async () => {
    const owner = await server.signIn();
    const [kept, canceled, handed, deleted] = await Promise.all([1, 2, 3, 4].map(() => addStudent(owner)));
    const [heir, therapist] = [await server.join(handed), await server.signIn()];
    const { id, acceptAs } = await invite([kept, canceled, handed, deleted], therapist.email);
    const { cursor } = await canceled.read();
    for (let time = 0; time < 2; time++)
      expect((await owner.delete(`${canceled.path}/invites/${id}`)).body).toEqual({ id, deleted: true });
    expect((await canceled.read(owner, cursor)).plan.invites).toEqual([]);
    await offerHandover([handed], heir);
    await acceptHandover([handed], heir);
    expect(await server.sqlAs(heir)`select code from app.invites`).toEqual([]);
    // It stays dead even when the student comes back.
    await offerHandover([{ ...handed, owner: heir }], owner);
    expect(await acceptHandover([handed], owner)).toBe('200');
    await owner.delete(deleted.path);
    expect((await acceptAs(therapist)).body.studentIds).toEqual([kept.id]);
  });

  test('of a cancel and an acceptance at once, one wins and the other is told', async () => {
    for (let round = 0; round < 5; round++) {
      const [sam, therapist] = [await aStudent(), await server.signIn()];
      const { id, acceptAs } = await invite([sam], therapist.email);
      const cancel = () => sam.owner.delete(`${sam.path}/invites/${id}`);
      const replies = round
        ? await Promise.all([acceptAs(therapist), cancel()])
        : [await acceptAs(therapist), await cancel()];
      expect([
        ['200', '409 conflict', 1],
        [WRONG, '200', 0],
      ]).toContainEqual([...replies.map(({ outcome }) => outcome), (await caseloadOf(therapist)).length]);
    }
  });

  test('wrong guesses are limited, and a right one buys no more of them', async () => {
    const [sam, guesser] = [await aStudent(), await server.signIn()];
    const { acceptAs } = await invite([sam], guesser.email);
    const guess = async () => (await guesser.post('/invites/accept', { code: '22222222' })).outcome;
    for (let tries = 0; tries < 10; tries++) {
      expect((await acceptAs(guesser)).outcome).toBe('200');
      expect(await guess()).toBe(WRONG);
    }
    expect(await guess()).toBe('429 rate_limited');
  });
});
