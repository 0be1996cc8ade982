import { pdfText } from '@iep/report/testing';
import {
  addStudent,
  addTrialsGoal,
  joinTeamOfSam,
  recordTrials,
  SAM,
  signUp,
  teacherOfSam,
  YEAR,
} from '../journeys/steps';
import { expectAccessible } from './axe';
import { deskOf, inviteFamily, joinAsParent, SPRING, SPRING_DATES } from './family-steps';
import { expect, LAPTOP, test } from './fixtures';

const STAFF_WORDS = /caseload|trial|subscri|team|sync|pending|read-only/i;

test('an issued report stays byte for byte the same after entries and goals change', async ({
  newPerson,
  server,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 7, { date: `${YEAR}-03-02` });
  await teacher.press('Activity');
  await teacher.notSee('Pending');
  const { pdf } = await (await deskOf(server, teacher)).issue();

  await teacher.press(/70% \(7 of 10\)/);
  await teacher.type('Number correct', '2');
  await teacher.press(/^Save/);
  await teacher.see('20% (2 of 10)');
  await teacher.press('Goals');
  await teacher.press(/^Reads 20 words/);
  await teacher.press('Edit goal');
  await teacher.type('Goal', 'Spells 30 words');
  await teacher.press('Save goal');
  await teacher.see('Goal saved');
  await teacher.press('Back');

  await teacher.press('Reports');
  await teacher.see(/^Issued .* by Dana Rivera$/);
  await teacher.setOnline(false);
  await teacher.press(SPRING_DATES);
  await teacher.see('Connect to open this report');
  await teacher.setOnline(true);
  const saved = await teacher.download('Save PDF');
  expect(saved.equals(pdf)).toBe(true);
  expect(await pdfText(saved)).toMatch(/Reads 20 words.*70% \(7 of 10\)/);
  await teacher.press('Large text');
  await teacher.see('Score: 70% (7 of 10)');
  await expectAccessible(teacher);

  await teacher.press(/^Manage the report/);
  await teacher.press('Start a corrected report');
  await expect(teacher.page).toHaveURL(new RegExp(`/review\\?from=${SPRING.from}&to=${SPRING.to}$`));
  await teacher.see(/^Spells 30 words/);
});

test('a parent sees a correction in place of the first report, and no withdrawn one', async ({
  newPerson,
  server,
}) => {
  const [teacher, parent] = [await teacherOfSam({ newPerson }), await newPerson()];
  const desk = await deskOf(server, teacher);
  await joinAsParent(parent, await inviteFamily(teacher, parent));
  await parent.see('No reports yet');
  const first = await desk.issue({ notes: 'First try.' });
  await parent.openApp();
  await parent.press(SPRING_DATES);
  expect((await parent.download('Save PDF')).equals(first.pdf)).toBe(true);

  const second = await desk.issue({ notes: 'Corrected.', supersedesId: first.id });
  await parent.page.reload();
  await parent.see('This report is no longer available');
  await parent.press('See my reports');
  await expect(parent.page.getByRole('link', { name: SPRING_DATES })).toHaveCount(1);
  await parent.press(SPRING_DATES);
  expect((await parent.download('Save PDF')).equals(second.pdf)).toBe(true);

  await teacher.page.reload();
  await teacher.press('Reports');
  await teacher.press(/Superseded$/);
  await teacher.see(/^A corrected report replaced this one/);
  await teacher.press('Open the correction');
  await teacher.press(/^Manage the report/);
  await teacher.press('Withdraw report');
  await teacher.press('Withdraw');
  await teacher.see('This report was withdrawn. The family no longer sees it.');
  await teacher.press('Back');
  await teacher.see('Withdrawn');

  await parent.page.reload();
  await parent.see('This report is no longer available');
  await parent.press('Back');
  await parent.see('No reports yet');
});

test('a parent is shown and sent only their own child’s reports, with no paywall, until removed', async ({
  newPerson,
  server,
}) => {
  const [teacher, parent] = [await teacherOfSam({ newPerson }), await newPerson({ viewport: LAPTOP })];
  const link = await inviteFamily(teacher, parent);
  await teacher.press('Invite');
  expect(await teacher.stateOf('Family')).toBe('absent');
  await teacher.openApp();
  await addStudent(teacher, 'Zoltan', 'Q');
  await teacher.press(/Zoltan Q\..*Grade 3/);
  await addTrialsGoal(teacher, 'Ties both shoes');
  const desk = await deskOf(server, teacher);
  const [own, other] = [await desk.issue(), await desk.issue({ firstName: 'Zoltan' })];

  const traffic = [];
  parent.page.on('response', async (reply) => {
    if (reply.url().includes('/api/')) traffic.push(await reply.text().catch(() => ''));
  });
  const expectNoStaffWords = () => expect(parent.page.locator('#root')).not.toContainText(STAFF_WORDS);
  await parent.page.goto(link);
  await parent.see('Your child’s progress reports');
  await expectNoStaffWords();
  await signUp(parent, 'Maya Kim');
  await parent.see('Accept your invite');
  await expectNoStaffWords();
  await parent.press('Accept invite');
  await parent.see('Sam K.');

  await server.command('grant', parent.email, '--until', `${YEAR}-06-30`);
  const student = `/students/${own.studentId}`;
  for (const address of [
    '/',
    '/today',
    '/settings',
    '/subscription',
    '/students/new',
    student,
    `${student}/issued/${own.id}`,
    '/nowhere',
  ]) {
    await parent.page.goto(address);
    await parent.see(SPRING_DATES);
    await expect(parent.page).toHaveURL('/family');
    await expectNoStaffWords();
  }
  await parent.page.goto(`/family/${other.studentId}/${other.id}`);
  await parent.see('This report is no longer available');
  expect(traffic.join()).toContain('Sam K.');
  expect(traffic.join()).not.toMatch(/Zoltan|Ties both|Reads|JVBERi0/);
  await parent.openApp();
  await parent.press(SPRING_DATES);
  expect((await parent.download('Save PDF')).equals(own.pdf)).toBe(true);

  await teacher.page.goto(`${student}/team`);
  await teacher.see(parent.email);
  await teacher.press('Remove Maya Kim');
  await teacher.press('Remove');
  await teacher.see('Removed Maya Kim');
  await parent.page.reload();
  await parent.see('This report is no longer available');
  await parent.openApp();
  await parent.see('No reports are shared with you');
  await expectNoStaffWords();
});

test('a Spanish device joins in Spanish, keeps a change of language, and deletes its account', async ({
  newPerson,
}) => {
  const [teacher, parent] = [await teacherOfSam({ newPerson }), await newPerson({ locale: 'es-MX' })];
  await parent.page.goto(await inviteFamily(teacher, parent));
  await parent.press('Enviarme un código');
  expect((await parent.field('Correo electrónico')).message).toMatch(/^Escriba una dirección/);
  await parent.type('Correo electrónico', parent.email);
  await parent.press('Enviarme un código');
  await parent.type('Código', await parent.emailedCode());
  await parent.press('Iniciar sesión');
  await parent.type('Su nombre', 'Maya Kim');
  await parent.press('Continuar');
  await parent.press('Aceptar invitación');
  await parent.see('Todavía no hay informes');
  await parent.press('English');
  await parent.press('Account');
  await parent.press('I work in a school');
  await parent.see('No students yet');
  await parent.page.reload();
  await parent.press('Back to your child’s reports');
  await parent.see('No reports yet');

  await parent.press('Account');
  await parent.press('Delete account');
  await parent.press('Email me a code');
  await parent.type('Code', await parent.emailedCode());
  await parent.press('Continue');
  await parent.press('Delete for good');
  await parent.see('Your account has been deleted.');
  await parent.see('Your child’s progress reports');
  await teacher.page.reload();
  await teacher.see('Invite family');
  await teacher.notSee(parent.email);
});

test('a parent who signed in with another address can change it, and keeps the invite', async ({
  newPerson,
}) => {
  const [teacher, parent] = [await teacherOfSam({ newPerson }), await newPerson()];
  const other = await newPerson();
  await parent.page.goto(await inviteFamily(teacher, parent));
  await signUp({ ...parent, email: other.email, emailedCode: other.emailedCode }, 'Maya Kim');
  await parent.press('Accept invite');
  await parent.see(new RegExp(`^Check the 8-character code, and that it was sent to ${other.email}`));
  await parent.press('Use a different address');
  await parent.see('Your child’s progress reports');
  await signUp(parent, 'Maya Kim');
  await parent.press('Accept invite');
  await parent.see('Sam K.');
});

test('a teacher who is also a parent keeps their caseload, and reaches the reports from Settings', async ({
  newPerson,
}) => {
  const [teacher, parent] = [await teacherOfSam({ newPerson }), await newPerson()];
  await signUp(parent, 'Maya Kim');
  await addStudent(parent, 'Theo', 'B');
  await parent.page.goto(await inviteFamily(teacher, parent));
  await parent.press('Accept invite');
  await parent.see('No reports yet');
  await parent.openApp();
  await parent.see('Theo B.');
  await parent.notSee('Sam K.');
  await parent.press('Settings');
  await parent.press('My family’s reports');
  await parent.see('Sam K.');
});

test('a teammate’s comment is dated in its period, read by the owner, and printed', async ({
  newPerson,
  server,
}) => {
  const { teacher, therapist } = await joinTeamOfSam({ newPerson });
  const desk = await deskOf(server, teacher);
  await desk.put('/reporting', { version: 1, periods: [{ name: 'Spring', ...SPRING }], statusLabels: {} });
  async function openSpring(person) {
    await person.openApp();
    await person.press(SAM);
    await person.press('Reports');
    await person.press('Reporting period: Other dates');
    await person.press(/^Spring/);
  }

  await openSpring(therapist);
  expect(await therapist.stateOf('New progress report')).toBe('absent');
  await therapist.press(/^Comment on Reads 20 words/);
  await therapist.see(/^It can be printed for the family/);
  await therapist.press('Save comment');
  expect((await therapist.field('Your comment')).message).toBe('Write your comment.');
  await therapist.type('Your comment', 'Sam now sounds out new words.');
  await therapist.setOnline(false);
  await therapist.press('Save comment');
  await therapist.see(/^Can’t reach the server/);
  await therapist.setOnline(true);
  await openSpring(therapist);
  await therapist.press(/^Finish draft/);
  await therapist.press('Save comment');
  await therapist.see(`You · Speech therapist · Apr 30, ${YEAR}`);
  await therapist.press(/^Edit your comment/);
  await therapist.type('Your comment', 'Sam now sounds out long words.');
  await therapist.press('Save comment');
  await therapist.see('Sam now sounds out long words.');

  await openSpring(teacher);
  await teacher.see(`Priya Nair · Speech therapist · Apr 30, ${YEAR}`);
  expect(await teacher.stateOf(/^Edit your comment/)).toBe('absent');
  expect(await pdfText((await desk.issue()).pdf)).toContain('Sam now sounds out long words.');

  await therapist.press(/^Edit your comment/);
  await therapist.press('Delete comment');
  await therapist.press('Delete');
  await therapist.see('Comment deleted');
  await therapist.notSee('Sam now sounds out long words.');
  expect((await desk.read('Sam')).plan.comments).toEqual([]);
});
