import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { failingWith, isEntryWrite, loseNextReply, only, working } from './testing/networks';
import { openSchool, TODAY } from './testing/school';

const school = openSchool();
const DATES = { from: TODAY, to: TODAY };
const PDF = new Uint8Array([...Buffer.from('%PDF-1.7\n'), 0, 255, 128]);
const made = { ...DATES, fileName: 'Sam K.pdf', pdf: PDF, model: { format: 1, title: 'Frozen words' } };
const recordIn = (app, student) => app.view().record(student.id).record;

it('shows periods, a comment and a review once saved, and after an offline restart', async () => {
  const { app, device, sam } = await school.aTeacher();
  const [periods, commentId] = [[{ name: 'Today', ...DATES }], randomUUID()];
  await app.actions().saveReporting({ version: 1, periods, statusLabels: {} });
  await app
    .actions()
    .saveComment(sam.id, commentId, { version: 1, goalId: sam.goalId, date: TODAY, text: 'Keen' });
  await app.actions().saveReview(sam.id, randomUUID(), { version: 1, ...DATES, goals: [], notes: 'Draft' });
  device.hasNetwork = false;
  for (const each of [app, await device.launch()]) {
    expect(each.view().planner.reporting.periods).toEqual(periods);
    expect(recordIn(each, sam)).toMatchObject({
      reporting: { periods },
      comments: [{ text: 'Keen' }],
      reviews: [{ notes: 'Draft' }],
    });
  }
  device.hasNetwork = true;
  await app.actions().deleteComment(sam.id, commentId);
  expect(recordIn(app, sam).comments).toEqual([]);
});

it('makes a report only once its entries are sent, from the server’s record, and issues it once', async () => {
  const { app, device, email, sam } = await school.aTeacher();
  const laptop = await school.aDevice(email);
  await sam.record(laptop.app, 3);
  await laptop.app.refresh();
  device.network = only(isEntryWrite, failingWith(429, 'rate_limited'));
  await sam.record(app, 7);
  const [id, make] = [randomUUID(), vi.fn(async (_record) => made)];
  await expect(app.actions().issueReport(sam.id, id, make)).rejects.toThrow('haven’t been sent yet');
  expect(make).not.toHaveBeenCalled();

  device.network = working;
  await app.refresh();
  await sam.record(laptop.app, 9);
  await laptop.app.refresh();
  loseNextReply(device, ({ path }) => path.includes('/reports/'));
  await app.actions().issueReport(sam.id, id, make);
  expect(make.mock.calls[0][0].entries.map(({ correct }) => correct)).toEqual([3, 7, 9]);
  expect(recordIn(app, sam).reports).toMatchObject([{ id, status: 'issued' }]);
  await app.actions().withdrawReport(sam.id, id);
  expect(recordIn(app, sam).reports).toMatchObject([{ id, status: 'withdrawn' }]);
});

it.each(['this device', 'another'])(
  'issues nothing if %s records while the report is made',
  async (where) => {
    const { app, device, email, sam } = await school.aTeacher();
    const recorder = where === 'another' ? (await school.aDevice(email)).app : app;
    device.network = only(isEntryWrite, failingWith(429, 'rate_limited'));
    const issuing = app.actions().issueReport(sam.id, randomUUID(), async () => {
      await sam.record(recorder, 7);
      await recorder.refresh();
      return made;
    });
    await expect(issuing).rejects.toMatchObject({ code: 'conflict' });
    expect(recordIn(app, sam)).toMatchObject({ reports: [], entries: [{ correct: 7 }] });
  },
);

it('lets a parent read a report, and stores nothing of the child on their device', async () => {
  const { app, sam } = await school.aTeacher('Quillon');
  const parent = await school.aDevice(`${randomUUID()}@home.example`);
  const [id, actions] = [randomUUID(), parent.app.actions()];
  await app.actions().issueReport(sam.id, id, async () => made);
  const { code } = await app
    .actions()
    .invite(randomUUID(), { email: parent.email, role: 'family', studentIds: [sam.id] });
  expect(await actions.acceptInvite({ code })).toEqual([sam.id]);
  expect(parent.app.session.get().account.family).toBe('only');

  await parent.app.refresh();
  expect(await actions.fetchFamily()).toMatchObject({
    children: [{ name: 'Quillon K.', reports: [{ id }] }],
  });
  expect(await actions.fetchReport(sam.id, id)).toEqual({
    fileName: made.fileName,
    pdf: PDF,
    model: made.model,
  });
  expect(parent.app.view().caseload.records).toEqual([]);
  expect(parent.device.disk.everything()).not.toMatch(/Quillon|Frozen words|JVBERi0/);

  await app.actions().removeFamily(sam.id, parent.userId);
  expect(recordIn(app, sam).family).toEqual([]);
  await expect(actions.fetchReport(sam.id, id)).rejects.toMatchObject({ code: 'not_found' });
  await school.addStudent(parent.app, 'Max');
  expect(parent.app.session.get().account.family).toBeNull();
});
