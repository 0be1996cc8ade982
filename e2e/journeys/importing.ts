import type { Journeys, Person } from './person';
import { pressAfterReading } from './reviewing';
import { SAM, signUp, YEAR } from './steps';

export async function pasteCells(person: Person, rows: string[][]) {
  await person.press('Paste cells');
  await person.type('Cells', rows.map((row) => row.join('\t')).join('\n'));
  await person.press('Preview');
}

export const IMPORTING: Journeys = {
  async 'pasted cells become a student with a goal and entries'({ newPerson }) {
    const teacher = await newPerson();
    await signUp(teacher);
    await teacher.press('Import a spreadsheet');
    await pasteCells(teacher, [
      ['Student', 'Grade', 'Goal', 'Date', 'Score'],
      ['Kimball, Sam', '3rd', 'Reads words with 80% accuracy', `3/2/${YEAR}`, '6 out of 10'],
      ['Kimball, Sam', '3rd', 'Reads words with 80% accuracy', `3/16/${YEAR}`, '7/10'],
    ]);
    await teacher.see('New, as Sam K.');
    await pressAfterReading(teacher, 'Import 1 student');
    await teacher.see('Imported 1 of 1 student.');
    await teacher.press('Go to caseload');
    await teacher.press(SAM);
    await teacher.press('Activity');
    await teacher.see(/7 of 10/);
  },
};
