import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { saveCalendar } from '../testing/planners';
import { aComment, aPdf, aReport, aReview, issue, MARCH, saveReporting } from '../testing/reports';
import { addService } from '../testing/services';
import { addStudent } from '../testing/students';
import { acceptHandover, offerHandover } from '../testing/teams';

describeServer('issuing a report', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const statusesOf = async (student) => (await student.read()).plan.reports.map(({ status }) => status);

  test('it reads the same after edits, a repeat, a hand-over and the end of its issuer’s account', async () => {
    const sam = await aStudent();
    const heir = await server.join(sam);
    await sam.owner.put('/account', { displayName: 'Dana Rivera' });
    const model = { format: 1, z: 'José \u0000 \ud83d', a: [0.1, null] };
    const report = await issue(sam, { model, language: 'es', reviewMark: 'abc/1' });
    await sam.editGoal({ target: 90 });
    await sam.owner.put('/account', { displayName: 'Dana Moss' });
    expect(await report.save({ pdf: aPdf('Another') })).toBe('200');
    await offerHandover([sam], heir);
    await acceptHandover([sam], heir);
    expect((await sam.owner.delete('/account')).outcome).toBe('200');

    const { body, headers } = await heir.get(report.path);
    expect(body).toEqual({ id: report.id, fileName: 'Report.pdf', pdf: report.form.pdf, model });
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect((await sam.read(heir)).plan.reports).toEqual([
      {
        id: report.id,
        ...MARCH,
        language: 'es',
        issuedAt: expect.any(String),
        issuedBy: 'Dana Rivera',
        status: 'issued',
        supersedesId: null,
        reviewMark: 'abc/1',
      },
    ]);
  });

  test.each([
    ['an entry is added', (sam) => sam.addEntry()],
    ['an entry is deleted', (sam, entry) => sam.owner.delete(entry.path)],
    ['an entry is voided', (sam, entry) => sam.owner.put(`${entry.path}/void`, { reason: 'Wrong probe' })],
    ['a goal is edited', (sam) => sam.editGoal({ target: 90 })],
    ['a service is added', (sam) => addService(sam)],
    ['a comment is added', (sam) => aComment(sam).save()],
    ['the student is renamed', (sam) => sam.edit({ firstName: 'Samuel' })],
    ['the calendar changes', (sam) => saveCalendar(sam.owner)],
    ['a status is renamed', (sam) => saveReporting(sam.owner, { statusLabels: { mastered: 'Met' } })],
  ])('one made before %s is refused', async (_what, change) => {
    const sam = await aStudent();
    const entry = await sam.addEntry();
    const report = await aReport(sam);
    await change(sam, entry);
    expect(await report.save()).toBe('409 conflict');
    expect(await report.save({ cursor: (await sam.read()).cursor })).toBe('200');
  });

  test('a saved review or a new teammate is no obstacle, and a made-up cursor is', async () => {
    const sam = await aStudent();
    const report = await aReport(sam);
    await aReview(sam).save();
    await server.join(sam);
    for (const cursor of ['nonsense', `${report.form.cursor}000`, `x${report.form.cursor}`])
      expect(await report.save({ cursor })).toBe('409 conflict');
    expect(await report.save()).toBe('200');
  });

  test('of two devices that issue or replace the same report, one is told', async () => {
    const sam = await aStudent();
    const rivals = [await aReport(sam), await aReport(sam)];
    const spanish = await aReport(sam, { language: 'es' });
    const outcomes = await Promise.all(rivals.map(({ save }) => save()));
    expect([...outcomes].sort()).toEqual(['200', '409 conflict']);
    expect(await spanish.save()).toBe('200');

    const supersedesId = rivals[outcomes.indexOf('200')].id;
    await issue(sam, { supersedesId });
    expect(await (await aReport(sam, { supersedesId })).save()).toBe('409 conflict');
    expect(await statusesOf(sam)).toEqual(['issued', 'issued', 'superseded']);
  });

  test('only an entitled owner issues; a lapsed one withdraws, and the team still opens it', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam);
    await server.archive(sam);
    const [report, next] = [await issue(sam), await aReport(sam)];
    expect([await next.save({}, aide), await report.remove(aide)]).toEqual(Array(2).fill('403 forbidden'));
    await server.lapse(sam.owner);
    expect([await next.save(), await report.remove(), await report.remove(), await report.save()]).toEqual([
      '402 lapsed',
      '200',
      '200',
      '200',
    ]);
    expect(await statusesOf(sam)).toEqual(['withdrawn']);
    expect((await aide.get(report.path)).body.pdf).toBe(report.form.pdf);
  });
});
