import { pasteCells } from './importing';
import type { Person } from './person';
import { pressAfterReading, reviewMarch } from './reviewing';
import { addTrialsGoal, recordTrials, signUp, YEAR } from './steps';

/** Every text about a child in these steps holds this, so a search for it finds any of them. */
export const MARK = 'qzvx';
export const CHILD = /Qzvxanna K\..*Grade 3/;

/** The mark as it would lie in a file or a message: in either case, as UTF-8, UTF-16 or hex. */
const SPELLINGS = [MARK, 'Qzvx'].flatMap((mark) => [
  Buffer.from(mark),
  Buffer.from(mark, 'utf16le'),
  Buffer.from(Buffer.from(mark).toString('hex')),
]);

/** What surrounds each mark that is found, to show where it came from. */
export function marksIn(stored: string | Uint8Array): string[] {
  const bytes = Buffer.from(stored);
  return SPELLINGS.map((spelling) => bytes.indexOf(spelling))
    .filter((at) => at >= 0)
    .map((at) => bytes.toString('latin1', Math.max(0, at - 80), at + 80));
}

async function addMarkedStudents(teacher: Person) {
  await teacher.press('Import a spreadsheet');
  await pasteCells(teacher, [
    ['Student', 'Grade', 'Goal', 'Date', 'Score', 'Note'],
    ['Qzvxberg, Qzvxleo', '2nd', 'Counts qzvx beads with 80% accuracy', `3/2/${YEAR}`, '6/10', 'qzvx slept'],
  ]);
  await pressAfterReading(teacher, 'Import 1 student');
  await teacher.press('Go to caseload');

  await teacher.press('Add student');
  await teacher.type('First name', 'Qzvxanna');
  await teacher.type('Last initial', 'K');
  await teacher.press('3');
  await teacher.type('School', 'Qzvx Elementary');
  await teacher.press('More options');
  await teacher.type('District ID', 'qzvx-1001');
  await teacher.type('Note', 'Takes qzvx at noon');
  await teacher.chooseDate('IEP starts', `${YEAR}-01-15`);
  await teacher.chooseDate('IEP ends', `${YEAR + 2}-01-14`);
  await teacher.press('Save student');
  await teacher.press(CHILD);
  await addTrialsGoal(teacher, 'Reads qzvx words');
  await recordTrials(teacher, 7, { minutes: 15, date: `${YEAR}-03-10` });
}

/** Ends on the child's page. */
export async function startMarkedCaseload(teacher: Person) {
  await signUp(teacher);
  await addMarkedStudents(teacher);
}

/** From the child's page, and ends with the issued report open. */
export async function issueMarkedReport(teacher: Person) {
  await reviewMarch(teacher);
  await teacher.type('Narrative for Reads qzvx words', 'Qzvxanna asks to read first.');
  await pressAfterReading(teacher, 'Confirm and next');
  await teacher.see('Spring · student 2 of 2');
  await pressAfterReading(teacher, 'Confirm and finish');
  await pressAfterReading(teacher, 'Issue all');
  await pressAfterReading(teacher, 'Issue 2 reports');
  await teacher.see('Issued 2 of 2 reports.');
  await teacher.press('Done');
  await teacher.press(/Qzvxanna K\..*Issued/);
  await teacher.press('View PDF');
}

/** Leaves on the device an unsent entry, a half-typed form and an unsaved lesson. */
export async function leaveMarkedWork(teacher: Person) {
  await teacher.openApp();
  await teacher.press(CHILD);
  await teacher.setOnline(false);
  await teacher.press('Record progress');
  await teacher.press('Correct');
  await teacher.type('Note', 'Unsent qzvx note');
  await teacher.press('Save entry');
  await teacher.press('Add goal');
  await teacher.type('Goal', 'Half a qzvx sentence');
  await teacher.press('Back');
  await teacher.press('Record progress');
  await teacher.press('Correct');
  await teacher.type('Note', 'Unsaved qzvx note');
  await teacher.see('1 of 1 · 100%');
}
