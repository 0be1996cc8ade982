import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { down, failingWith, holdNextReply, isRecordFetch, loseNextReply, only } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();
const recordOn = ({ app }, student) => app.view().record(student.id).record;
const isDeletion = ({ method }) => method === 'DELETE';

async function aTeam() {
  const [teacher, aide] = await Promise.all([school.aTeacher('Zebulon'), school.aTeacher('Ava')]);
  await school.addAide(teacher.sam, aide);
  return { teacher, aide, student: teacher.sam };
}

it('shows an invite, its cancellation, an acceptance and a revocation as soon as each resolves', async () => {
  const [teacher, aide] = await Promise.all([school.aTeacher(), school.aTeacher('Ava')]);
  const { sam } = teacher;
  const actions = teacher.app.actions();
  const input = { email: aide.email, role: 'slp', studentIds: [sam.id] };
  const first = await actions.invite(randomUUID(), input);
  expect(recordOn(teacher, sam).invites).toMatchObject([{ id: first.id, code: first.code }]);
  await actions.cancelInvite(sam.id, first.id);
  expect(recordOn(teacher, sam).invites).toEqual([]);
  await expect(aide.app.actions().acceptInvite({ code: first.code })).rejects.toMatchObject({
    field: 'code',
  });

  const { code } = await actions.invite(randomUUID(), input);
  expect(await aide.app.actions().acceptInvite({ code })).toEqual([sam.id]);
  expect(recordOn(aide, sam).role).toBe('slp');
  await actions.removeMember(sam.id, aide.userId);
  expect(recordOn(teacher, sam).members.filter(({ leftAt }) => leftAt)).toMatchObject([
    { userId: aide.userId },
  ]);
});

it('offers, declines and accepts a handover', async () => {
  const { teacher, aide, student } = await aTeam();
  const offer = () =>
    teacher.app.actions().offerHandover({ toUserId: aide.userId, studentIds: [student.id] });
  await offer();
  expect(recordOn(teacher, student).handoverTo).toBe(aide.userId);
  await aide.app.actions().endHandover(student.id);
  expect(recordOn(aide, student).handoverTo).toBeNull();
  await offer();
  await aide.app.actions().acceptHandover([student.id]);
  expect(recordOn(aide, student).role).toBe('owner');
});

it('sends a member’s unsent entries before they leave, also when the reply to leaving is lost', async () => {
  const { aide, student } = await aTeam();
  aide.device.hasNetwork = false;
  await student.record(aide.app, 7);
  await aide.device.settled();
  aide.device.hasNetwork = true;
  loseNextReply(aide.device, isDeletion);
  await aide.app.actions().removeMember(student.id, aide.userId);
  await aide.device.settled();
  expect(await school.scoresOf(student)).toEqual([7]);
  expect(aide.app.view().record(student.id).status).toBe('missing');
  expect(aide.device.disk.everything()).not.toContain('Zebulon');
});

it('lets no late reply bring back a deleted student, though nothing more can be fetched', async () => {
  const { teacher, aide, student } = await aTeam();
  const { app, device } = teacher;
  await student.record(aide.app, 7);
  await aide.device.settled();
  const { answered, release } = holdNextReply(device, isRecordFetch);
  const polling = app.workspace().pollStudent(student.id);
  await answered;
  device.network = (request, deliver) => (isDeletion(request) ? deliver(request).finally(release) : down());
  await Promise.all([app.actions().deleteStudent(student.id), polling]);
  expect(app.view().caseload.records).toEqual([]);
  expect(device.disk.everything()).not.toContain('Zebulon');
});

it('does not call itself offline for being told to slow down', async () => {
  const { app, device } = await school.aTeacher();
  device.network = only(({ path }) => path.includes('/invites/'), failingWith(429, 'rate_limited'));
  await expect(app.actions().acceptInvite({ code: 'ABCD2345' })).rejects.toMatchObject({
    code: 'rate_limited',
  });
  expect(app.view().sync.state).toBe('online');
});
