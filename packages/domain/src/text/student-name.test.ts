import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plainText } from './rich-text';
import { withName, withoutName } from './student-name';

describe('withoutName', () => {
  test.each([
    ['Sam', 'K', 'Given a list, Sam will read.', 'Given a list, the student will read.'],
    ['Sam', 'K', 'SAM will read the same sample.', 'The student will read the same sample.'],
    ['Sam', 'K', 'sam will sort. Help sam.', 'The student will sort. Help the student.'],
    ['Sam', 'K', 'Today **Sam** will, and *S*am may.', 'Today **the student** will, and *the student* may.'],
    ['Sam', 'K', 'In Sam’s folder, Sams pen', 'In the student’s folder, the student’s pen'],
    ['James', 'K', "Check James' work", 'Check the student’s work'],
    ['Sam', 'K', 'Sam K. will read to Sam K.', 'The student will read to the student.'],
    ['Sam', 'K', "Use Sam Kim's and Sam Kim-Lee's", "Use the student's and the student's"],
    ['Sam', 'K', 'sam kim will read', 'The student will read'],
    ['Sam', 'K', 'Today **Sam** **Kim** will', 'Today **the student** will'],
    ['Sam', 'K', 'Give Sam keys', 'Give the student keys'],
    ['Sam', 'W', 'SAM WILL READ', 'The student WILL READ'],
    ['Sam', 'A', 'Give Sam a book', 'Give the student a book'],
    ['Sam', 'O', 'Ask Sam O’Brien', 'Ask the student'],
    ['Sam', 'K', 'Ask Kim, Sam to read', 'Ask the student to read'],
    ['Sam', 'K', 'The student, Sam, will read', 'The student will read'],
    ['Zoë', 'É', 'Ask Zoe, ZOË or Zoe\u0308 Eluard', 'Ask the student, the student or the student'],
    ['Lukasz', 'K', 'Ask Łukasz', 'Ask the student'],
    ['Mary-Jane', 'P', 'Ask Mary Jane, Maryjane, Jane', 'Ask the student, the student, the student'],
    ['Juan Carlos', 'R', 'Ask Carlos or Juan-Carlos R', 'Ask the student or the student'],
    ['D’Andre', 'P', "Ask D'Andre or Dandre", 'Ask the student or the student'],
    ['A.J.', 'P', 'Ask AJ for a pen', 'Ask the student for a pen'],
    ['Jo(+[', 'P', 'Ask Jo(+[ now', 'Ask the student now'],
    ['小明', '王', '给王小明读书', '给the student读书'],
    ['Sam', 'K', '给Sam读书', '给the student读书'],
    ['Will', 'T', 'Will will mark 3 answers', 'The student will mark 3 answers'],
    ['Will', 'T', 'will will read', 'The student will read'],
    ['Will', 'T', 'WILL WILL READ', 'The student WILL READ'],
    ['Will', 'T', 'Will T. will try; remind will to sit', 'The student will try; remind the student to sit'],
    ['Will', 'T', 'Given a list, he will read', 'Given a list, he will read'],
    ['Will', 'T', 'Will will sit when will reads', 'The student will sit when the student reads'],
    ['Mark', 'T', 'Mark will mark a question mark.', 'The student will mark a question mark.'],
    ['Mark', 'T', 'mark will hand it to mark', 'The student will hand it to the student'],
    ['Mark', 'T', 'Mark will use quotation marks', 'The student will use quotation marks'],
    ['May', 'T', 'By May 2027, May will read', 'By May 2027, the student will read'],
    ['Max', 'T', 'With max cues, Max will read', 'With max cues, the student will read'],
    ['Grace', 'T', 'Given a list grace will read', 'Given a list the student will read'],
    ['An', 'T', 'Given an essay, An will edit', 'Given an essay, the student will edit'],
    ['Thi', 'T', 'This year Thi will read', 'This year the student will read'],
  ])('%s %s.: %s', (firstName, lastInitial, text, sent) => {
    expect(withoutName(text, { firstName, lastInitial })).toBe(sent);
  });

  test('takes any printable name out of the subject’s place', () => {
    const names = fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
      .filter((name) => name.trim() === name);
    const property = fc.property(names, (firstName) => {
      expect(withoutName(`Today ${firstName} will read`, { firstName, lastInitial: 'K' })).toMatch(
        /^(Today|The student) \W*the student\W* will/i,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('withName', () => {
  const suggestion = 'The student will hand the student’s work to the students on the student council.';

  test('names only the student', () => {
    expect(withName(suggestion, { firstName: 'Zoë' })).toBe(
      'Zoë will hand Zoë’s work to the students on the student council.',
    );
  });

  test.each(['$& $1', 'A*', '4*'])('keeps %s as typed', (firstName) => {
    expect(withName('The student will read.', { firstName })).toBe(`${firstName} will read.`);
  });

  test.each(['*Star*', 'A*B', '**Bo**'])('makes no markup of %s', (firstName) => {
    const named = withName(suggestion, { firstName });
    expect(plainText(named)).toBe(named);
    expect(withoutName(named, { firstName, lastInitial: 'K' })).not.toMatch(/Star|B/);
  });
});
