import { pdfPageTexts, pdfText } from '@iep/report/testing';
import { unzipSync } from 'fflate';
import { pressAfterReading, REVIEWING } from '../journeys/reviewing';
import { YEAR } from '../journeys/steps';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';
import {
  confirmStudent,
  FLAT,
  NARRATIVE,
  RISING,
  SPRING,
  startSpring,
  teacherWithCaseload,
} from './review-steps';

for (const [title, journey] of Object.entries(REVIEWING))
  test(title, ({ newPerson }) => journey({ newPerson, expect }));

test('accepting the drafts for 30 students takes at most 35 clicks', async ({ newPerson, server }) => {
  test.slow();
  const names = ['Ana', 'Ben', 'Cora', 'Dev', 'Eli', 'Faye'].flatMap((start) =>
    ['lee', 'lin', 'mar', 'ros', 'ton'].map((end) => start + end),
  );
  const scores = Object.fromEntries(names.map((name, index) => [name, index % 2 ? FLAT : RISING]));
  const { teacher } = await teacherWithCaseload({ newPerson, server }, scores);
  await teacher.see('Analee K.');
  await teacher.page.evaluate(() => {
    window.clicks = 0;
    addEventListener('click', ({ isTrusted }) => isTrusted && window.clicks++, true);
  });

  await startSpring(teacher);
  for (let place = 1; place <= 30; place++) await confirmStudent(teacher, place, 30);
  await teacher.press('Make a ZIP');
  const files = Object.entries(unzipSync(await teacher.download('Save ZIP')));

  const clicks = await teacher.page.evaluate(() => window.clicks);
  expect(clicks).toBeGreaterThanOrEqual(30);
  expect(clicks).toBeLessThanOrEqual(35);
  expect(files.map(([name]) => name)).toEqual(
    names.map((name) => `${name} K progress report ${SPRING.from} to ${SPRING.to}.pdf`),
  );
  for (const [index, [, bytes]] of files.entries()) {
    const text = await pdfText(bytes);
    expect(names.filter((name) => text.includes(name))).toEqual([names[index]]);
    expect(text).toContain(
      `${index % 2 ? 'No progress' : 'Sufficient progress'} ${names[index]} began at 40%`,
    );
  }
});

test('a double click confirms one student, and Ctrl+Enter the next', async ({ newPerson, server }) => {
  const { teacher, planOf } = await teacherWithCaseload(
    { newPerson, server },
    { Ava: RISING, Ben: FLAT, Cy: FLAT },
  );
  const { page } = teacher;
  await startSpring(teacher);
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Ava began at 40%');

  // The second click lands as soon as the next student is there, which is the worst case.
  await teacher.control('Confirm and next').evaluate((button) => {
    const observer = new MutationObserver(() => {
      if (!document.body.textContent.includes('student 2 of 3') || button.ariaBusy === 'true') return;
      observer.disconnect();
      button.click();
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
  });
  await confirmStudent(teacher, 1, 3);
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Ben began at 40%');
  expect((await planOf('Ben')).reviews).toEqual([]);

  await teacher.press('Go to a student');
  await expectAccessible(teacher);
  await teacher.press(/^Ben K\./);
  await page.keyboard.press('Control+Enter');
  await teacher.see('Spring · student 3 of 3');
  await teacher.press('Previous');
  await teacher.see('Confirmed');
});

test('a contradicting status is warned about, and the printable file follows every choice', async ({
  newPerson,
  server,
}) => {
  const phone = { viewport: { width: 360, height: 640 }, colorScheme: 'dark' };
  const { teacher, students } = await teacherWithCaseload(
    { newPerson, server },
    { Ava: FLAT, Ben: RISING, Cy: RISING },
    phone,
  );
  await students.Ava.addComment('Works hard in speech.');
  await students.Ava.addComment('For the team only.');
  await teacher.openApp();
  await teacher.press('Reports');
  await teacher.press('Periods and statuses');
  await teacher.press(/^Use your district’s terms/);
  await teacher.type('Sufficient progress', 'Mastered');
  await teacher.press('Save statuses');
  await teacher.see('Another status has this name.');
  await teacher.type('Sufficient progress', 'Adequate growth');
  await teacher.press('Save statuses');
  await teacher.see('Statuses saved');
  await teacher.press('Back');
  await teacher.press('Start Spring');

  await teacher.press('Status of Decoding: No progress');
  await teacher.press('Adequate growth');
  await teacher.see(/^The data does not support this status/);
  await teacher.press(/^For the team only/);
  await teacher.type(NARRATIVE, ' ');
  await pressAfterReading(teacher, 'Confirm and next');
  await teacher.see('Decoding: Write a narrative, or restore the draft.');
  await expectAccessible(teacher);
  await teacher.press('Restore the draft for Decoding');
  await teacher.press('View PDF');
  await teacher.see(/^This is a preview/);
  await expect(teacher.page.getByTestId('pdf-pages')).toContainText('Adequate growth');
  expect(await teacher.stateOf('Save PDF')).toBe('absent');
  await teacher.press('Back to review');
  await confirmStudent(teacher, 1, 3);
  await teacher.see('Spring · student 2 of 3');
  await teacher.press('Skip');
  await confirmStudent(teacher, 3, 3);

  await teacher.press('Printable file');
  await teacher.see('1 student is not confirmed, and left out.');
  await expectAccessible(teacher);
  const pages = await pdfPageTexts(await teacher.download('Save PDF'));
  expect(
    pages
      .filter((page) => page.includes('Page 1 of'))
      .map((page) => /^IEP progress report (\w+)/.exec(page)[1]),
  ).toEqual(['Ava', 'Cy']);
  expect(pages.join()).toMatch(/Adequate growth Ava began.*Works hard in speech\./);
  expect(pages.join()).not.toMatch(/For the team only|Ben/);
});

test('a Spanish report leaves typed words as typed, and Spanish is remembered', async ({
  newPerson,
  server,
}) => {
  const { teacher } = await teacherWithCaseload({ newPerson, server }, { Ava: RISING });
  await startSpring(teacher);
  await teacher.type(NARRATIVE, 'Ava loves to read.');
  await teacher.press('Spanish');
  await teacher.see(/^The language changed, and your narrative was left as you typed it/);
  await teacher.see(/^Ava (empezó|comenzó)/);
  await confirmStudent(teacher, 1, 1);
  await teacher.press('Make a ZIP');
  const [bytes] = Object.values(unzipSync(await teacher.download('Save ZIP')));
  expect(await pdfText(bytes)).toMatch(/Progreso suficiente Ava loves to read\..*Página 1 de/);

  await teacher.press('Back');
  await teacher.press(/Ava K\..*Grade 3/);
  await expect(teacher.control('Spanish')).toBeChecked();
});

test('one student’s review ends in Issue, and a plain report can replace it', async ({
  newPerson,
  server,
}) => {
  const { teacher, students, planOf } = await teacherWithCaseload({ newPerson, server }, { Ava: RISING });
  await teacher.press('Reports');
  await teacher.press(/Ava K\..*Grade 3/);
  await teacher.chooseDate('To', SPRING.to);
  await teacher.press(/^Add statuses and narratives/);
  await pressAfterReading(teacher, 'Confirm and view');
  await teacher.press('Issue');
  await teacher.press('Issue report');
  await teacher.see('Issued');
  await teacher.press('Back');
  await teacher.press('Back');

  await teacher.press('Generate report');
  await teacher.press('Issue');
  await teacher.see(/^It replaces the report for these dates/);
  await students.Ava.addScore(15, 8);
  await teacher.press('Issue report');
  await teacher.see('The data changed after this report was made. Go back and generate it again.');
  await teacher.press('Close');
  await teacher.press('Back');
  await teacher.press('Generate report');
  await teacher.press('Issue');
  await teacher.press('Issue report');
  await expect
    .poll(async () => (await planOf('Ava')).reports.map(({ status }) => status))
    .toEqual(['issued', 'superseded']);
});

test('a year of trimesters is added at once, and a period can be edited and removed', async ({
  newPerson,
  server,
}) => {
  const { teacher } = await teacherWithCaseload({ newPerson, server }, { Ava: [] });
  await teacher.press('Reports');
  await teacher.press('Periods and statuses');
  await teacher.press('Add a school year');
  await teacher.press('Trimesters');
  await teacher.chooseDate('First day of school', `${YEAR}-09-01`);
  await teacher.chooseDate('Trimester 1 ends', `${YEAR}-11-30`);
  await teacher.chooseDate('Trimester 2 ends', `${YEAR}-03-05`);
  await teacher.chooseDate('Trimester 3 ends', `${YEAR + 1}-06-10`);
  await teacher.press('Add 3 periods');
  await teacher.see('Choose a date after the one before.');
  await expectAccessible(teacher);
  await teacher.chooseDate('Trimester 2 ends', `${YEAR + 1}-03-05`);
  await teacher.press('Add 3 periods');
  await teacher.see(`Dec 1, ${YEAR} – Mar 5, ${YEAR + 1}`);

  await teacher.press(/^Trimester 2/);
  await teacher.type('Name', 'Winter');
  await teacher.press('Save period');
  await teacher.notSee('Trimester 2');
  await teacher.press(/^Winter/);
  await teacher.press('Remove');
  await teacher.press('Remove period');
  await teacher.see('Period removed');
  await teacher.notSee('Winter');
  await teacher.see('Trimester 3');
});
