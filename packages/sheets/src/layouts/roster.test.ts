import { studentName } from '@iep/domain';
import { expect, it } from 'vitest';
import { answered, recordsOf, refusalOf, workbookOf } from '../testing/sheets';

const listed = (records) =>
  records.map(({ student }) => [studentName(student), student.grade, student.externalId]);

it.each(
  Object.entries({
    OneRoster: [
      'sourcedId,status,role,givenName,familyName,identifier,grades,password',
      '7,active,student,Sam,Kim,,03,secret',
      '1,active,teacher,Pat,Lee,,"03,04",',
      '2,,guardian,Jo,Kim,,,',
      '8,,student,Sam,Kim,,KG,',
      '9,tobedeleted,student,Ava,Ruiz,,01,',
    ],
    'Clever, with a row for each contact': [
      'School_id,Student_id,Student_number,State_id,Last_name,Middle_name,First_name,Grade,DOB,Contact_name',
      '1,a1,7,900,Kim,Lee,Sam,3,2/11/2018,Jo Kim',
      '1,a1,7,900,Kim,Lee,Sam,3,2/11/2018,Al Kim',
      '1,a2,8,901,Kim,,Sam,Kindergarten,5/3/2021,',
    ],
    'School Data Sync': [
      'SIS ID,School SIS ID,First Name,Last Name,Username,Grade,Status',
      '7,1,Sam,Kim,skim,3,Active',
      '8,1,Sam,Kim,skim2,K,Active',
    ],
    'a district’s export': [
      'ID,Full name,Gr,Entry date,Zip,Gender,Enrollment status',
      '7,"Kim, Sam J.",3rd,8/25/2023,02143,M,Active',
      '8,"Kim, Sam",KG,8/25/2026,02143,F,Active',
      '9,"Ruiz, Ava",1,8/25/2025,02144,F,Withdrawn',
    ],
  }),
)('takes only the students from %s, and keeps namesakes apart', (_, lines) => {
  const records = recordsOf(...lines);
  expect(listed(records)).toEqual([
    ['Sam K.', '3', '7'],
    ['Sam K.', 'K', '8'],
  ]);
  expect(records.flatMap(({ goals, entries }) => [...goals, ...entries])).toEqual([]);
  expect(JSON.stringify(records)).not.toMatch(/kim|secret|2018|02143/i);
});

it('refuses a list of teachers', () => {
  expect(refusalOf('School_id,Teacher_id,First_name,Last_name', '1,t1,Pat,Lee')).toContain(
    'This lists adults',
  );
});

it('asks who is a student when a list of users does not say', () => {
  const workbook = workbookOf({
    '': ['sourcedId,givenName,familyName,grades', '7,Sam,Kim,03', '1,Pat,Lee,'],
  });
  expect(answered(workbook).records).toEqual([]);
  expect(listed(answered(workbook, 'graded').records)).toEqual([['Sam K.', '3', '7']]);
});

it('reads a roster that a spreadsheet has been over', () => {
  const header = 'State ID,Local ID,Name,Role';
  expect(listed(recordsOf(header, '900,7.0,Sam Kim,STUDENT.', 'Total,,,student'))).toEqual([
    ['Sam K.', null, '7'],
  ]);
  expect(refusalOf(header, '900,1.23E+11,Sam Kim,student')).toContain('shortened this ID');
});
