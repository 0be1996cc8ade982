import type { Journeys } from './person';
import { addStudent, recordTrials, signUp, teacherOfSam, YEAR } from './steps';

export const mainJob: Journeys = {
  async 'check 1: a new account adds a student to its empty caseload'({ newPerson }) {
    const teacher = await newPerson();
    await signUp(teacher);
    await teacher.see('No students yet');
    await addStudent(teacher);
    await teacher.see('Sam K.');
    await teacher.see(/^Grade 3/);
    await teacher.notSee('No students yet');
  },

  async 'check 2: goal text is bold and italic on screen and in the PDF'({ newPerson, expect }) {
    const teacher = await teacherOfSam({ newPerson });
    await teacher.see('Reads 20 words aloud');
    expect(await teacher.styleOf('20')).toEqual({ bold: true, italic: false });
    expect(await teacher.styleOf('aloud')).toEqual({ bold: false, italic: true });

    await teacher.press('Build a report');
    await teacher.press('Generate report');
    const { text, runs } = await teacher.readPdf();
    expect(text).not.toContain('*');
    expect(runs).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ text: '20', bold: true, italic: false, size: 14 }),
        expect.objectContaining({ text: 'words', bold: false, italic: false, size: 14 }),
        expect.objectContaining({ text: 'aloud', bold: false, italic: true, size: 14 }),
      ]),
    );
  },

  async 'check 3: 7 of 10 with 15 minutes shows in Activity as 70% and 15 min'(world) {
    const teacher = await teacherOfSam(world);
    await recordTrials(teacher, 7, { minutes: 15 });
    await teacher.press('Activity');
    await teacher.see('70% (7 of 10)');
    await teacher.see('15 min');
    await teacher.see('1 entry · 15 SDI minutes');
  },

  async 'check 4: 11 of 10 is blocked, with the error on the correct field'({ newPerson, expect }) {
    const teacher = await teacherOfSam({ newPerson });
    await teacher.press('Record progress');
    await teacher.type('Number correct', '11');
    await teacher.type('Attempts', '10');
    await teacher.press('Save entry');
    const message = 'Correct can’t be more than the 10 attempts.';
    await teacher.see(message);
    expect(await teacher.field('Number correct')).toEqual({ value: '11', message });
    expect(await teacher.field('Attempts')).toEqual({ value: '10', message: '' });

    await teacher.press('Back');
    await teacher.press('Activity');
    await teacher.see('No entries yet');
  },

  async 'check 5: a report for March holds its two entries and their minutes'({ newPerson, expect }) {
    const teacher = await teacherOfSam({ newPerson });
    await recordTrials(teacher, 7, { minutes: 15, date: `${YEAR}-03-01` });
    await recordTrials(teacher, 8, { minutes: 30, date: `${YEAR}-03-10` });
    await recordTrials(teacher, 9, { minutes: 15, date: `${YEAR}-04-02` });
    await teacher.press('Build a report');
    await teacher.chooseDate('From', `${YEAR}-03-01`);
    await teacher.chooseDate('To', `${YEAR}-03-31`);
    await teacher.press('Generate report');

    const { text } = await teacher.readPdf();
    expect(text).toContain('Total SDI minutes 45');
    expect(text).toContain(`Mar 1, ${YEAR} 70% (7 of 10) 15`);
    expect(text).toContain(`Mar 10, ${YEAR} 80% (8 of 10) 30`);
    expect(text).not.toContain(`Apr 2, ${YEAR}`);
    expect(text).not.toContain('9 of 10');
  },
};
