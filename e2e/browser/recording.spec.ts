import { recordTrials, teacherOfSam, YEAR } from '../journeys/steps';
import { expect, test } from './fixtures';
import { unlockBySignIn } from './lock-steps';
import { MIDDAY_ZONE } from './midday-zone';

test.use({ timezoneId: MIDDAY_ZONE });

const MEASURES = [
  { measure: /^Percent/, target: '80', enter: (person) => person.type('Score', '85.5'), shown: '85.5%' },
  {
    measure: /^Count/,
    target: '0',
    enter: (person) => person.press('Set the count to zero'),
    shown: '0 times',
  },
  {
    measure: /^Number/,
    unit: 'wcpm',
    target: '90',
    enter: (person) => person.type('Score', '52,5'),
    shown: '52.5 wcpm',
  },
  { measure: /^Rating/, target: '4', enter: (person) => person.press('3'), shown: '3 of 4' },
  { measure: /^Yes or no/, enter: (person) => person.press('No'), shown: 'No' },
];

test('each measure is recorded with its own control', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  for (const [index, { measure, unit, target, enter, shown }] of MEASURES.entries()) {
    await teacher.press('Add goal');
    await teacher.type('Goal', `Skill ${index}`);
    await teacher.press(measure);
    if (unit) await teacher.type('Unit', unit);
    if (target) await teacher.type('Baseline', '2');
    await (target ? teacher.type('Target', target) : teacher.press('Yes'));
    await teacher.press('Save goal');
    await teacher.press('Record progress');
    await teacher.press(/^Goal or objective/);
    await teacher.press(`Skill ${index}`);
    await enter(teacher);
    await teacher.press('Save entry');
    await teacher.see(`Saved ${shown} for Sam K.`);
  }
  await teacher.press('Activity');
  for (const { shown } of MEASURES) await teacher.see(shown);
});

test('taps are counted, undone, and survive a reload', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Record progress');
  for (const tap of ['Correct', 'Incorrect', 'Correct', 'Correct', 'Undo last tap']) await teacher.press(tap);
  await teacher.press('Add 5 minutes');
  await teacher.see('2 of 3 · 67%');
  await teacher.page.reload();
  await teacher.see('2 of 3 · 67%');
  await teacher.press('Save entry');
  await teacher.press('Record progress');
  await expect(teacher.input('Attempts')).toHaveValue('');
});

test('opening and leaving records nothing, and a double tap on Save records once', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Record progress');
  await teacher.press('Save entry');
  await teacher.see('Enter a score, minutes or a note.');
  await teacher.press('Back');
  await teacher.press('Activity');
  await teacher.see('No entries yet');

  await teacher.press('Record progress');
  await teacher.press('Correct');
  await teacher.control('Save entry').dblclick();
  await teacher.see('1 entry · 0 SDI minutes');
});

test('a timer shows on other screens, survives a reload, and is added on saving', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  const start = Date.now();
  await teacher.setClock(start);
  await teacher.press('Record progress');
  await teacher.press('Start timer');
  await teacher.press('Back');
  await teacher.see(/^Timing/);
  await teacher.setClock(start + 20 * 60_000);
  await teacher.page.reload();
  await unlockBySignIn(teacher);
  await teacher.press('Timing Sam K. · 20:00');
  await teacher.press('Save entry');
  await teacher.press('Activity');
  await teacher.see('1 entry · 20 SDI minutes');
  await teacher.notSee(/^Timing/);
});

test('a timer left running past 480 minutes asks', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  const start = Date.now();
  await teacher.setClock(start - 9 * 3_600_000);
  await unlockBySignIn(teacher);
  await teacher.press('Record progress');
  await teacher.press('Correct');
  await teacher.press('Start timer');
  await teacher.setClock(start);
  await unlockBySignIn(teacher);
  await teacher.press('Save entry');
  await teacher.see('The timer ran for 9:00:00. How many minutes was the session?');
  await teacher.press('Save entry');
  await expect(teacher.input('SDI minutes')).toHaveValue('');
  await teacher.type('SDI minutes', '25');
  await teacher.press('Save entry');
  await teacher.press('Activity');
  await teacher.see('1 entry · 25 SDI minutes');
});

test('a future date is blocked, and one outside the IEP warns and saves', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Record progress');
  await teacher.press('Correct');
  await teacher.chooseDate('Session date', `${YEAR + 2}-01-10`);
  await teacher.press('Save entry');
  await expect(teacher.input('Session date')).toHaveAccessibleDescription('Choose today or an earlier date.');
  await teacher.chooseDate('Session date', `${YEAR}-01-02`);
  await teacher.see(/^This date is outside the IEP/);
  await teacher.press('Save entry');
  await teacher.see(/^Saved 100%/);
});

test('Activity filters, totals, edits, deletes and undoes', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 7, { minutes: 15, date: `${YEAR}-03-01` });
  await recordTrials(teacher, 9, { minutes: 30, date: `${YEAR}-04-02` });
  await teacher.press('Record progress');
  await teacher.press(/^Attendance/);
  await teacher.press('Student absent');
  await teacher.press('Save entry');
  await teacher.press('Activity');
  await teacher.see('3 entries · 45 SDI minutes');
  await teacher.press('Filter');
  await teacher.chooseDate('To', `${YEAR}-03-31`);
  await teacher.see('1 entry · 15 SDI minutes');

  await teacher.press(/^70%/);
  await teacher.type('Number correct', '8');
  await teacher.press('Save entry');
  await teacher.press(/^80%/);
  await teacher.press('Delete entry');
  await teacher.press('Delete the whole session');
  await teacher.see('No entries match');
  await teacher.press('Undo');
  await teacher.see('80% (8 of 10)');
  await teacher.notSee('Pending');
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati']) {
  test(`entries on March 1 and late on March 31 stay in March in ${timezoneId}`, async ({ newPerson }) => {
    const teacher = await teacherOfSam({ newPerson: () => newPerson({ timezoneId }) });
    await teacher.setClock(await teacher.page.evaluate((year) => +new Date(year, 2, 31, 17, 30), YEAR));
    await unlockBySignIn(teacher);
    await recordTrials(teacher, 7, { minutes: 15, date: `${YEAR}-03-01` });
    await recordTrials(teacher, 8, { minutes: 30 });
    await teacher.press('Build a report');
    await teacher.chooseDate('From', `${YEAR}-03-01`);
    await teacher.chooseDate('To', `${YEAR}-03-31`);
    await teacher.press('Generate report');
    const { text } = await teacher.readPdf();
    expect(text).toContain(`Mar 1, ${YEAR} 70%`);
    expect(text).toContain(`Mar 31, ${YEAR} 80%`);
  });
}

test('taps made in the last moment before a reload are kept, and never in the clear', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Record progress');
  await teacher.press('Correct');
  // Writes that never finish stand for a reload that comes too soon for them.
  await teacher.page.evaluate(() => (crypto.subtle.encrypt = () => new Promise(() => {})));
  await teacher.press('Incorrect');
  await teacher.type('Note', 'Tired today');
  await teacher.page.addInitScript(() => (window.carried = Object.values(sessionStorage).join()));
  await teacher.page.reload();
  await teacher.see('1 of 2 · 50%');
  await expect(teacher.input('Note')).toHaveValue('Tired today');
  expect(await teacher.page.evaluate(() => window.carried)).toMatch(/^\d+ [0-9a-f]+$/);
});
