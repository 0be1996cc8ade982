import { randomUUID } from 'node:crypto';
import { MOST_REPORTS } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { plannerOf } from '../testing/planners';
import { aReview, MARCH, saveReporting } from '../testing/reports';
import { addStudent } from '../testing/students';
import { acceptHandover, offerHandover } from '../testing/teams';

describeServer('reviews and reporting periods', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  test('a review is kept whole; a repeat changes nothing, and a rival edit is told', async () => {
    const sam = await aStudent();
    const review = aReview(sam);
    const edit = {
      version: 2,
      language: 'es',
      goals: [
        { goalId: sam.goalId, leftOut: false, status: 'mastered', narrative: 'Lee bien.\n"Muy" bien.' },
      ],
      leftOutCommentIds: [randomUUID()],
      notes: 'Thank you',
      includeEntryNotes: true,
      includeBreakEvidence: true,
      confirmedDigest: 'abc',
    };
    expect([await review.save(), await review.save(edit)]).toEqual(['200', '200']);
    const { cursor, plan } = await sam.read();
    expect(plan.reviews).toEqual([{ id: review.id, ...MARCH, ...edit }]);
    expect([await review.save(), await review.save(edit), await review.save({ version: 2 })]).toEqual([
      '200',
      '200',
      '409 conflict',
    ]);
    expect(await sam.read(sam.owner, cursor)).toBeUndefined();
  });

  test('a range of dates has one review, and a student a limited number', async () => {
    const sam = await aStudent();
    const outcomes = await Promise.all([aReview(sam).save(), aReview(sam).save()]);
    expect(outcomes.sort()).toEqual(['200', '409 conflict']);
    await server.sql`
      insert into app.reviews
      select gen_random_uuid(), ${sam.id}, '2020-01-01', '2020-01-01'::date + day, 'en', '[]', '{}', null, false, false
      from generate_series(3, ${MOST_REPORTS}::int) day`;
    const last = aReview(sam, { to: '2025-04-30' });
    expect([
      await last.save(),
      await last.save({ version: 2, ...MARCH }),
      await last.save({ version: 2 }),
    ]).toEqual(['200', '409 conflict', '200']);
    expect(await aReview(sam, { to: '2025-05-31' }).save()).toBe('400 invalid');
  });

  test('a review is the owner’s alone, lapsed or not, and goes to the next owner', async () => {
    const sam = await aStudent();
    const [heir, review] = [await server.join(sam), aReview(sam)];
    await server.lapse(sam.owner);
    expect([await review.save({}, heir), await review.save()]).toEqual(['403 forbidden', '200']);
    expect((await sam.read(heir)).plan.reviews).toEqual([]);
    await offerHandover([sam], heir);
    await acceptHandover([sam], heir);
    expect([await review.save({ version: 2 }), await review.save({ version: 2 }, heir)]).toEqual([
      '403 forbidden',
      '200',
    ]);
    expect((await sam.read(heir)).plan.reviews).toMatchObject([{ id: review.id }]);
    expect((await sam.read()).plan.reviews).toEqual([]);
  });

  test('periods are kept in order, and reach the teams of the students that their user owns', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam);
    const plannerCursor = async () => (await sam.owner.get('/caseload')).body.plannerCursor;
    const [{ cursor }, before] = [await sam.read(aide), await plannerCursor()];
    const periods = [
      { name: 'March', ...MARCH },
      { name: 'April', from: '2025-04-01', to: '2025-04-30' },
    ];
    const statusLabels = { not_introduced: 'Not yet taught' };
    const save = () => saveReporting(sam.owner, { periods: [...periods].reverse(), statusLabels });
    expect([await save(), await save(), await saveReporting(sam.owner), await saveReporting(aide)]).toEqual([
      '200',
      '200',
      '409 conflict',
      '200',
    ]);
    expect(await plannerCursor()).not.toBe(before);
    expect((await plannerOf(sam.owner)).reporting).toEqual({ periods, statusLabels, version: 1 });
    expect((await sam.read(aide, cursor)).plan.reporting).toEqual({ periods, statusLabels });

    await offerHandover([sam], aide);
    await acceptHandover([sam], aide);
    expect((await sam.read()).plan.reporting).toEqual({ periods: [periods[0]], statusLabels: {} });
    await server.lapse(aide);
    expect(await saveReporting(aide, { version: 2 })).toBe('402 lapsed');
  });
});
