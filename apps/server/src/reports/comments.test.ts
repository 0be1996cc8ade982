import { MOST_COMMENTS } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { aComment } from '../testing/reports';
import { addStudent } from '../testing/students';

describeServer('comments', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const commentsOn = async (student) => (await student.read()).plan.comments;

  test('the team reads them in date order; a repeat changes nothing, and a rival edit is told', async () => {
    const sam = await aStudent();
    const therapist = await server.join(sam, 'ot');
    const [later, earlier] = [aComment(sam, therapist), aComment(sam, sam.owner, { date: '2025-03-02' })];
    expect(await Promise.all([later.save(), later.save(), earlier.save()])).toEqual(['200', '200', '200']);
    expect(await later.save({ version: 2, text: 'Tires quickly' })).toBe('200');
    const { cursor, plan } = await sam.read(therapist);
    expect(plan.comments).toEqual([
      { id: earlier.id, ...earlier.form, authorId: sam.owner.id, authorRole: 'owner', authorLabel: null },
      {
        id: later.id,
        ...later.form,
        version: 2,
        text: 'Tires quickly',
        authorId: therapist.id,
        authorRole: 'ot',
        authorLabel: null,
      },
    ]);
    expect([await later.save(), await later.save({ version: 2, text: 'Rival' })]).toEqual([
      '200',
      '409 conflict',
    ]);
    expect(await sam.read(therapist, cursor)).toBeUndefined();
  });

  test('only the author changes one, history keeps each version, and a deleted one stays deleted', async () => {
    const sam = await aStudent();
    const comment = aComment(sam, await server.join(sam));
    await comment.save();
    expect([await comment.save({ version: 2 }, sam.owner), await comment.remove(sam.owner)]).toEqual(
      Array(2).fill('403 forbidden'),
    );
    await comment.save({ version: 2, text: 'Second' });
    expect([await comment.remove(), await comment.remove(), await comment.save()]).toEqual([
      '200',
      '200',
      '200',
    ]);
    expect(await comment.save({ version: 3 })).toBe('404 not_found');
    expect(await commentsOn(sam)).toEqual([]);
    expect(
      await server.sql`select previous ->> 'text' as text from app.history where row_id = ${comment.id} order by revision`,
    ).toEqual([{ text: 'Works hard' }, { text: 'Second' }]);
  });

  test('an archived IEP takes them, and a lapsed or revoked author cannot write', async () => {
    const sam = await aStudent();
    const therapist = await server.join(sam);
    const comment = aComment(sam, therapist);
    await server.archive(sam);
    expect(await comment.save()).toBe('200');
    const writes = async () => [
      await aComment(sam, therapist).save(),
      await comment.save({ version: 2 }),
      await comment.remove(),
    ];
    await server.lapse(therapist);
    expect([await comment.save(), ...(await writes())]).toEqual(['200', ...Array(3).fill('402 lapsed')]);
    await server.revoke(therapist);
    expect(await writes()).toEqual(Array(3).fill('404 not_found'));
    expect(await commentsOn(sam)).toMatchObject([{ authorId: therapist.id }]);
  });

  test('they outlast their author’s account under the role, and go with their goal', async () => {
    const sam = await aStudent();
    const therapist = await server.join(sam, 'pt');
    await aComment(sam, therapist).save();
    expect((await therapist.delete('/account')).outcome).toBe('200');
    expect(await commentsOn(sam)).toMatchObject([{ authorId: null, authorRole: 'pt' }]);
    expect((await sam.owner.delete(sam.goalPath)).outcome).toBe('200');
    expect(await commentsOn(sam)).toEqual([]);
    expect(await aComment(sam).save()).toBe('404 not_found');
  });

  test('a student has a limit, which edits and deleted ones do not count toward', async () => {
    const sam = await aStudent();
    await server.sql`
      insert into app.comments (id, student_id, goal_id, date, text, author_role)
      select gen_random_uuid(), ${sam.id}, ${sam.goalId}, '2025-03-01', 'Earlier', 'ot'
      from generate_series(2, ${MOST_COMMENTS}::int)`;
    const [last, over] = [aComment(sam), aComment(sam)];
    expect([await last.save(), await over.save(), await last.save({ version: 2 })]).toEqual([
      '200',
      '400 invalid',
      '200',
    ]);
    expect([await last.remove(), await over.save()]).toEqual(['200', '200']);
  });
});
