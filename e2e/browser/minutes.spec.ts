import { randomUUID } from 'node:crypto';
import { addDays, formatDate, formatDateRange, localDateOf, weekOf } from '@iep/domain';
import { pdfText } from '@iep/report/testing';
import { joinTeamOfSam, teacherOfSam, YEAR } from '../journeys/steps';
import { expect, test } from './fixtures';

const MONDAY = weekOf(`${YEAR}-03-10`).from;
const day = (offset) => addDays(MONDAY, offset);
const today = () => localDateOf(new Date());

/** From the student's page, to the Minutes tab. */
async function addSpeech(teacher) {
  await teacher.press('Minutes');
  await teacher.press('Add service');
  await teacher.press('Speech');
  await teacher.type('Minutes', '30');
  await teacher.type('Times', '2');
  expect((await teacher.field('Starts')).value).toBe(today());
  await teacher.chooseDate('Starts', MONDAY);
  await teacher.press('Save service');
  await teacher.see('Service saved');
  await teacher.page.waitForURL(/\/minutes/);
}

async function showTwoWeeks(person) {
  await person.press(/^Period/);
  await person.press('Other dates');
  await person.chooseDate('From', MONDAY);
  await person.chooseDate('To', day(13));
  await person.see(formatDateRange({ from: MONDAY, to: day(13) }));
}

/** Stores entries for the open student as another device would, and reloads. */
async function record({ page, api }, entriesOf) {
  const student = `/students/${/students\/([\w-]+)/.exec(page.url())[1]}`;

  const { plan } = await api('GET', `${student}/changes`);
  for (const { id = randomUUID(), ...entry } of entriesOf(plan)) {
    const body = {
      version: 1,
      iepId: plan.ieps[0].id,
      sessionId: randomUUID(),
      recordedAt: new Date(),
      serviceId: plan.services[0]?.id,
      ...entry,
    };

    expect(await api('PUT', `${student}/entries/${id}`, body)).toEqual({ id, version: 1 });
  }
  await page.reload();
}

const seeLine = ({ page }, label, minutes) =>
  expect(
    page.getByText(label, { exact: true }).filter({ visible: true }).first().locator('..'),
  ).toContainText(`${label}${minutes} min`);

test('minutes add up on screen and in the log, offline too', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await addSpeech(teacher);
  await showTwoWeeks(teacher);
  const missedId = randomUUID();
  await record(teacher, ({ goals }) => [
    { sessionDate: day(0), sdiMinutes: 30, goalId: goals[0].id, measure: 'trials', note: 'Worked on blends' },
    { id: missedId, sessionDate: day(2), missedReason: 'provider_absent', missedMinutes: 30 },
    { sessionDate: day(7), sdiMinutes: 25 },
    { sessionDate: day(8), sdiMinutes: 20, makesUpId: missedId },
    { sessionDate: day(9), sdiMinutes: 15, serviceId: null },
  ]);

  await teacher.see('75 of 120 min scheduled');
  for (const [label, minutes] of Object.entries({
    Delivered: 55,
    'Made up': 20,
    'Not delivered': 45,
    'Provider absent · 1 session': 30,
    'No goal': 60,
    Total: 90,
  }))
    await seeLine(teacher, label, minutes);
  await teacher.see('No service');
  await teacher.see(`${formatDate(day(2))} · Provider absent · 10 min left`);
  await expect(teacher.control(/^Make up Speech/)).toHaveAttribute(
    'href',
    new RegExp(`makesUp=${missedId}$`),
  );
  await teacher.press('By week or month');
  await expect(teacher.page.getByRole('cell')).toHaveText(['60', '30', '20', '10', '60', '25', '0', '35']);

  await teacher.press('Service log');
  const log = await pdfText(await teacher.download('Save PDF'));
  expect(log).toMatch(/Sam K\..*Speech.*120.*55.*20.*45/);
  expect(log).not.toMatch(/Worked on blends|draft|\bowed\b/i);
  await teacher.setOnline(false);
  await teacher.press('Log options');
  await teacher.type('Student’s full name', 'Samuel Kim');
  await teacher.press('Include the team’s entry notes');
  await teacher.press('Update log');
  await expect(teacher.page.getByTestId('pdf-pages')).toContainText(/draft/i);
  expect(await pdfText(await teacher.download('Save PDF'))).toMatch(/Samuel Kim.*Worked on blends/s);
});

test('a missed session is made up from the list, and then leaves it', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await addSpeech(teacher);
  await showTwoWeeks(teacher);
  await record(teacher, () => [{ sessionDate: day(2), missedReason: 'provider_absent', missedMinutes: 30 }]);
  await teacher.see('0 of 120 min scheduled');

  await teacher.press(/^Make up Speech/);
  await teacher.see('Make-up · Speech');
  await teacher.type('SDI minutes', '30');
  await teacher.press('Save entry');
  await teacher.see('30 of 120 min scheduled');
  await seeLine(teacher, 'Made up', 30);
  await teacher.notSee('Still to make up on this IEP');
});

test('a new amount leaves the past as it was, unless it is dated back', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await addSpeech(teacher);
  await showTwoWeeks(teacher);
  await teacher.press('Edit Speech');
  await teacher.type('Minutes', '45');
  expect((await teacher.field('New amount takes effect')).value).toBe(today());
  await teacher.see('45 minutes twice a week');
  await teacher.notSee(/recounts the past/);
  await teacher.press('Save service');
  await teacher.see('0 of 120 min scheduled');

  await teacher.press('Edit Speech');
  await teacher.chooseDate('This amount holds from', day(7));
  await teacher.see(/^This recounts the past/);
  await teacher.press('Save service');
  await teacher.see('0 of 150 min scheduled');

  await teacher.press('Edit Speech');
  await teacher.chooseDate('Ends', day(-1));
  await teacher.press('Save service');
  await teacher.see('Choose a date on or after the start.');
  await teacher.press('More');
  await teacher.press('Delete service');
  await teacher.press('Delete service');
  await teacher.see('No services on this IEP');
});

test('an edit that meets another keeps its draft, and saves only what it changed', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await addSpeech(teacher);
  await teacher.press('Edit Speech');
  await teacher.type('Service', 'Speech and language');
  await teacher.press('Back');
  const student = `/students/${/students\/([\w-]+)/.exec(teacher.page.url())[1]}`;
  const [service] = (await teacher.api('GET', `${student}/changes`)).plan.services;
  const terms = [{ ...service.terms[0], minutes: 20 }];
  await teacher.api('PUT', `${student}/services/${service.id}`, { ...service, version: 2, terms });
  await teacher.press('Edit Speech');
  await teacher.press('Save service');
  await teacher.press('Save mine');
  await teacher.see('Speech and language');
  await teacher.notSee('Edit service');
  await teacher.see('20 minutes twice a week · Speech therapist');
});

test('the case manager’s calendar sets the scheduled minutes for a team that only reads', async ({
  newPerson,
}) => {
  const { teacher, therapist } = await joinTeamOfSam({ newPerson });
  await addSpeech(teacher);
  await showTwoWeeks(teacher);
  await teacher.press('Add breaks');
  await teacher.press('Add break');
  await teacher.chooseDate('First day', day(4));
  await teacher.press('Save break');
  await teacher.see('No school');
  await teacher.press('US holidays');
  await teacher.press(/^Memorial Day/);
  await teacher.press('Add 1 holiday');
  await teacher.notSee('Select all');
  await teacher.see(/^Monday, May (2[5-9]|3[01])$/);
  await teacher.press('Back');
  await teacher.see('0 of 108 min scheduled');

  await therapist.page.goto(teacher.page.url());
  await therapist.see('0 of 108 min scheduled');
  for (const name of ['Edit Speech', 'Add service', 'Add accommodations'])
    expect(await therapist.stateOf(name)).toBe('absent');
  await therapist.page.goto(teacher.page.url().replace(/minutes.*/, 'services/new'));
  await therapist.see('Read-only');
});

test('accommodations are counted and retired, and go on to the next IEP with the services', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await addSpeech(teacher);
  await teacher.press('Add accommodations');
  await teacher.type('Accommodation', 'Wobble stool');
  await teacher.press('Extended time');
  await teacher.press('Calculator');
  await teacher.press('Save accommodations');
  await teacher.see('Added 3 accommodations');
  await record(teacher, ({ accommodations }) => [
    { sessionDate: today(), accommodationIds: [accommodations[0].id] },
  ]);
  await teacher.see('Given in 1 session');

  await teacher.press('Manage Extended time');
  expect(await teacher.stateOf('Delete')).toBe('absent');
  await teacher.press('Retire');
  await teacher.see('Retired · Given in 1 session');
  await teacher.press('Manage Calculator');
  await teacher.press('Delete');
  await teacher.press('Delete accommodation');
  await teacher.notSee('Calculator');
  await teacher.press('Manage Wobble stool');
  await teacher.press('Reword');
  await teacher.type('Accommodation', 'Flexible seating');
  await teacher.press('Save accommodation');
  await teacher.see('Accommodation saved');

  await teacher.press('More');
  await teacher.press('Start next IEP');
  await teacher.see('Speech, 1 accommodation');
  await teacher.press('Start next IEP');
  await teacher.see('The next IEP has started');
  for (const name of ['Edit Speech', 'Manage Flexible seating'])
    await expect(teacher.control(name)).toBeVisible();
  expect(await teacher.stateOf('Manage Extended time')).toBe('absent');
});
