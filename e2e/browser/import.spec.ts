import { pdfText } from '@iep/report/testing';
import { messyWorkbook } from '@iep/sheets/testing';
import { unzipSync } from 'fflate';
import { pasteCells } from '../journeys/importing';
import { pressAfterReading } from '../journeys/reviewing';
import { signUp, YEAR } from '../journeys/steps';
import { expectAccessible } from './axe';
import { expect, LAPTOP, test } from './fixtures';
import { RISING, teacherWithCaseload } from './review-steps';

const PRIVATE =
  /Barnes|Ruiz|Nguyen|Mart.{1,6}nez|Kowalczyk|Haddad|Alder|Birch|Cedar|Dogwood|2018-02|2021-05|2019-07|2020-01/i;
const SMALL_DARK_PHONE = { viewport: { width: 360, height: 640 }, colorScheme: 'dark' };

async function chooseFile({ page, press }, name, bytes) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

const dropFile = ({ page }, text, times = 1) =>
  page.evaluate(
    ([text, times]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([text.repeat(times)], 'district.csv'));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
    },
    [text, times],
  );

const expectTotals = ({ page }, title, students, goals, entries) =>
  expect(page.getByRole('heading', { name: title, exact: true }).locator('..')).toContainText(
    new RegExp(`Students${students}Goals${goals}Entries${entries}(\\D|$)`),
  );

async function openWorkbook(teacher) {
  await chooseFile(teacher, 'Barnes and others.xlsx', messyWorkbook());
  await teacher.see('Answer 1 question first.');
  expect(await teacher.stateOf(/^Import( \d|$)/)).toBe('disabled');
  await teacher.press('Yes, read such dates as scores');
}

test('an empty account and one messy workbook become a caseload’s PDFs', async ({ newPerson }) => {
  test.slow();
  const teacher = await newPerson({ viewport: LAPTOP });
  const sent = [];
  teacher.page.context().on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  await signUp(teacher);
  await teacher.press('Import a spreadsheet');

  await openWorkbook(teacher);
  await expectTotals(teacher, 'Will be added', 4, 6, 20);
  await teacher.press(/^Roster/);
  await teacher.see('Stays on this device');
  await teacher.press('Details of Theo Barnes');
  await teacher.see('from the wording');
  await expectAccessible(teacher);
  await pressAfterReading(teacher, 'Import 4 students');
  await teacher.see('Imported 4 of 4 students.');
  await expectAccessible(teacher);

  await teacher.press('Undo this import');
  await pressAfterReading(teacher, 'Undo import');
  await teacher.see('Everything that it added is gone.');
  await pressAfterReading(teacher, 'Done');
  await expectTotals(teacher, 'Will be added', 4, 6, 20);
  await pressAfterReading(teacher, 'Import 4 students');
  await expectTotals(teacher, 'Added', 4, 6, 20);

  await teacher.press('Import another file');
  await teacher.see('Undone');
  await openWorkbook(teacher);
  await teacher.see('20 entries are already there, and not added again.');
  await teacher.see('There is nothing new to import.');

  await teacher.press('Reports');
  await teacher.press('Add one period');
  await teacher.type('Name', 'Fall');
  await teacher.chooseDate('First day', '2026-09-01');
  await teacher.chooseDate('Last day', '2026-10-31');
  await teacher.press('Save period');
  await teacher.press('Start Fall');
  for (const place of [1, 2, 3, 4]) {
    await teacher.see(`Fall · student ${place} of 4`);
    await pressAfterReading(teacher, place < 4 ? 'Confirm and next' : 'Confirm and finish');
  }
  await teacher.press('Make a ZIP');
  const files = unzipSync(await teacher.download('Save ZIP'));
  expect(Object.keys(files).map((name) => name.split(' progress')[0])).toEqual([
    'Ava R',
    'José M',
    'Linh N',
    'Theo B',
  ]);
  const [ava, jose, linh, theo] = await Promise.all(Object.values(files).map((bytes) => pdfText(bytes)));
  expect(ava).toContain('no more than 2 times a lesson');
  expect(jose).toMatch(/50% \(5 of 10\).*70% \(7 of 10\).*80% \(8 of 10\)/);
  expect(linh).toMatch(/52.*58/);
  expect(theo).toMatch(/40%.*55%.*70%/);

  expect(sent.filter((request) => /imports.*"firstName":"Theo"/.test(request))).toHaveLength(2);
  expect([...sent, ava, jose, linh, theo].filter((text) => PRIVATE.test(text))).toEqual([]);
});

test('pasted cells are corrected, matched and imported past a failure, then undone', async ({
  newPerson,
  server,
}) => {
  const { teacher, planOf } = await teacherWithCaseload(
    { newPerson, server },
    { Ava: RISING },
    SMALL_DARK_PHONE,
  );
  await teacher.press('Import a spreadsheet');
  await pasteCells(teacher, [
    ['Student', 'Goal', 'Date', 'Score', 'With me'],
    ['Ava Kim', 'Adds to 20', `3/16/${YEAR}`, '7/10', '15'],
    ['Ben Ortiz', 'Adds to 20', `3/16/${YEAR}`, '4/10', '25'],
    ['Ben Ortiz', 'Adds to 20', `3/17/${YEAR}`, '14/10', '25'],
  ]);
  await teacher.see(/^Row 4, Score \(“14\/10”\)/);
  await teacher.see('Answer 1 question first.');
  await teacher.press(/^Yes, Ava K\./);
  await teacher.press(/^Columns/);
  await teacher.press('Column With me: Not used');
  await teacher.press('Minutes');
  await teacher.notSee('Stays on this device');
  await expectTotals(teacher, 'Will be added', 1, 2, 2);
  await expectAccessible(teacher);

  await teacher.page.route('**/api/imports/*/students/*', (route) =>
    route.request().postData()?.includes('"Ben"') ? route.abort() : route.continue(),
  );
  await pressAfterReading(teacher, 'Import 2 students');
  await teacher.see('Leave out 1 problem?');
  await teacher.press('Import the rest');
  await teacher.see('Imported 1 of 2 students.');
  await teacher.see('Ben Ortiz');
  await expectAccessible(teacher);
  await teacher.page.unrouteAll();
  await pressAfterReading(teacher, 'Try again');
  await teacher.see('Imported 2 of 2 students.');
  expect((await planOf('Ava')).goals.map(({ text }) => text)).toEqual(['Reads words', 'Adds to 20']);

  await teacher.press('Go to caseload');
  await teacher.press(/^Ben O\./);
  await teacher.press('Activity');
  await teacher.see(/25 min/);

  await teacher.openApp();
  await teacher.press('Import a spreadsheet');
  await teacher.see('Pasted cells · 1 student · 2 goals · 2 entries');
  await teacher.press(/^Undo the import of/);
  await pressAfterReading(teacher, 'Undo import');
  await teacher.see('Import undone');
  expect((await planOf('Ava')).goals.map(({ text }) => text)).toEqual(['Reads words']);
});

test('a dropped roster of a district is searched, and an oversized file refused', async ({ newPerson }) => {
  const teacher = await newPerson({ viewport: LAPTOP });
  await signUp(teacher);
  await teacher.press('Settings');
  await teacher.press('Import');
  await teacher.see('Drop a spreadsheet here');
  await dropFile(teacher, 'a'.repeat(1024), 20 * 1024 + 1);
  await teacher.see('The file is larger than 20 MB. Split it into smaller files.');

  const rows = Array.from({ length: 1000 }, (_, index) => `${70_000 + index},Kim,Lee,3`);
  await dropFile(
    teacher,
    ['Student ID,First name,Last name,Grade', ...rows, '80000,Zoe,Okafor,KG'].join('\n'),
  );
  await teacher.see('0 of 1,001 selected');
  expect(await teacher.page.getByRole('checkbox').count()).toBeLessThan(200);
  await teacher.page.getByPlaceholder('Search students').fill('okafor');
  await teacher.press('Select these');
  await pressAfterReading(teacher, 'Import 1 student');
  await teacher.press('Go to caseload');
  await teacher.see('1 student');
  await teacher.see('Zoe O.');
});
