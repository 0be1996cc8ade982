import type { Journeys, Person } from './person';
import { recordTrials, teacherOfSam, YEAR } from './steps';

/** What confirms or issues ignores a press that comes soon enough to be the end of a double click. */
export async function pressAfterReading(person: Person, name: string) {
  await new Promise((resolve) => setTimeout(resolve, 600));
  await person.press(name);
}

/** From a student's page. Adds March as the period Spring, and ends at its first review. */
export async function reviewMarch(teacher: Person) {
  await teacher.press('Back');
  await teacher.press('Reports');
  await teacher.press('Add one period');
  await teacher.type('Name', 'Spring');
  await teacher.chooseDate('First day', `${YEAR}-03-01`);
  await teacher.chooseDate('Last day', `${YEAR}-03-31`);
  await teacher.press('Save period');
  await teacher.press('Start Spring');
}

export const REVIEWING: Journeys = {
  async 'a period’s report is edited, confirmed and issued'({ newPerson, expect }) {
    const teacher = await teacherOfSam({ newPerson });
    await recordTrials(teacher, 7, { date: `${YEAR}-03-10` });
    await reviewMarch(teacher);
    await teacher.see('Spring · student 1 of 1');
    await teacher.type('Narrative for Reads 20 words aloud', 'Sam asks to read first.');
    await pressAfterReading(teacher, 'Confirm and finish');
    await teacher.see('1 of 1 confirmed · 0 issued');
    await pressAfterReading(teacher, 'Issue all');
    await pressAfterReading(teacher, 'Issue 1 report');
    await teacher.see('Issued 1 of 1 report.');
    await teacher.press('Done');

    await teacher.press(/Sam K\..*Issued/);
    await teacher.press('View PDF');
    expect((await teacher.readPdf()).text).toMatch(/Not enough data Sam asks to read first\./);
  },
};
