import { expect, test } from 'vitest';
import { dayOf, formatTimeOfDay, meetingsOf, nextMeeting, weeklyTimesOf } from './schedule';
import { anEntry, anId, anIep, aRecord, OWNER_ID } from './testing/builders';

const WEDNESDAY = '2026-03-04';
const [sam, ava, linh] = [aRecord(), aRecord(), aRecord()];

const aGroup = (name, records, times, weekday = 3) => ({
  id: anId(),
  name,
  studentIds: records.map(({ student }) => student.id),
  meetings: times.map((time) => ({ weekday, time })),
  minutes: 20,
  version: 1,
});

/** Each lesson is the students in it, the time that it was saved, and anything else about its entries. */
function day(groups, lessons = [], { breaks = [], records = [sam, ava, linh] } = {}) {
  const entriesOf = (record) =>
    lessons.flatMap(([present, time, fields], index) =>
      present.includes(record)
        ? anEntry(null, WEDNESDAY, {
            sessionId: `lesson ${index}`,
            recordedAt: new Date(`${WEDNESDAY}T${time}`).toISOString(),
            ...fields,
          })
        : [],
    );
  const caseload = records.map((record) => ({ ...record, entries: entriesOf(record) }));
  return dayOf({ groups, calendar: { breaks, version: 1 } }, caseload, OWNER_ID, WEDNESDAY);
}

const listed = ({ meetings }) => meetings.map(({ group, time }) => `${time} ${group.name}`);
const recorded = ({ meetings }) => listed({ meetings: meetings.filter(({ isRecorded }) => isRecorded) });

const reading = aGroup('Reading', [sam, ava, linh], ['13:30']);
const speech = aGroup('Speech', [sam], ['09:00', '14:00']);
const math = aGroup('Math', [sam, ava], ['10:00'], 4);

test('lists the day’s meetings in time order, and the groups that do not meet', () => {
  const today = day([reading, speech, math]);
  expect(listed(today)).toEqual(['09:00 Speech', '13:30 Reading', '14:00 Speech']);
  expect(today.otherGroups).toEqual([math]);
});

test('nothing meets during a break, nor does a group whose IEPs are all archived', () => {
  const breaks = [{ name: 'Snow day', from: WEDNESDAY, to: WEDNESDAY }];
  expect(day([reading], [], { breaks })).toEqual({
    schoolBreak: breaks[0],
    meetings: [],
    otherGroups: [reading],
  });
  const records = [{ ...sam, ieps: [anIep({ status: 'archived' })] }, ava, linh];
  const { meetings } = day([reading, speech], [], { records });
  expect(meetings.map(({ group }) => group.studentIds)).toEqual([[ava.student.id, linh.student.id]]);
});

test('a lesson marks the one meeting that it was, and not the others of its students', () => {
  const groups = [reading, speech];
  expect(recorded(day(groups, [[[sam, ava, linh], '13:50']]))).toEqual(['13:30 Reading']);
  expect(recorded(day(groups, [[[ava, linh], '13:50']]))).toEqual(['13:30 Reading']);
  expect(recorded(day(groups, [[[ava], '13:50']]))).toEqual([]);
  expect(recorded(day([reading, math], [[[sam, ava], '13:50']]))).toEqual([]);
});

test('a group that meets twice needs two lessons, each going to the meeting that had begun', () => {
  const after = (...times) =>
    recorded(
      day(
        [speech],
        times.map((time) => [[sam], time]),
      ),
    );
  expect(after('08:55')).toEqual(['09:00 Speech']);
  expect(after('13:00')).toEqual(['09:00 Speech']);
  expect(after('14:20')).toEqual(['14:00 Speech']);
  expect(after('15:00', '15:05')).toEqual(['09:00 Speech', '14:00 Speech']);
});

test('someone else’s lesson, or one for another date, marks nothing', () => {
  for (const fields of [{ authorId: anId() }, { sessionDate: '2026-03-03' }])
    expect(recorded(day([speech], [[[sam], '09:20', fields]]))).toEqual([]);
});

test('the next meeting is the first that is neither recorded nor over', () => {
  const next = (now, lessons = []) => nextMeeting(day([reading, speech], lessons).meetings, now)?.time;
  expect([next('07:00'), next('09:19'), next('09:20'), next('18:00')]).toEqual([
    '09:00',
    '09:00',
    '13:30',
    '09:00',
  ]);
  expect(next('09:15', [[[sam], '09:14']])).toBe('13:30');
});

test('weekdays that share a time are gathered, and a repeated one meets once', () => {
  const meetings = meetingsOf([
    { weekdays: [5], time: '13:00' },
    { weekdays: [3, 1], time: '09:15' },
    { weekdays: [1], time: '09:15' },
  ]);
  expect(meetings).toHaveLength(3);
  expect(weeklyTimesOf(meetings)).toEqual([
    { weekdays: [1, 3], time: '09:15' },
    { weekdays: [5], time: '13:00' },
  ]);
});

test('times read on a 12-hour clock', () => {
  expect(['00:05', '09:15', '12:00', '13:30'].map(formatTimeOfDay)).toEqual([
    '12:05 AM',
    '9:15 AM',
    '12:00 PM',
    '1:30 PM',
  ]);
});
