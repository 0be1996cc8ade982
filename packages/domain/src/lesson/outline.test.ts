import { expect, test } from 'vitest';
import { afterTap, afterTyping, afterUndo, blankAttendee, blankLesson } from './lesson';
import { differInScoresAlone, haveSameOutline } from './outline';
import { blankTally, withMarks } from './tally';

const attendee = (id) =>
  blankAttendee(id, 'iep', [blankTally(0, id, { goalId: 'goal', objectiveId: null, measure: 'trials' })]);
const [AVA, SAM] = ['ava', 'sam'].map((studentId) => ({ studentId, tallyKey: 0 }));
const blank = blankLesson('session', '2025-10-01', [attendee('ava'), attendee('sam')]);
const begun = afterTap(blank, AVA, withMarks('+'));

test('further scores leave the outline as it is', () => {
  expect(haveSameOutline(begun, afterTap(begun, AVA, withMarks('+-')))).toBe(true);
  expect(haveSameOutline(begun, afterTap(begun, SAM, withMarks('-')))).toBe(true);
});

test.each([
  ['the first score', blank, begun],
  ['the first typed score', blank, afterTyping(blank, AVA, { correct: '7' })],
  ['undoing the only tap', begun, afterUndo(begun)],
  ['minutes', begun, afterTap(begun, {}, { minutes: '5' })],
  ['an absence', begun, afterTap(begun, { studentId: 'sam' }, { missedReason: 'student_absent' })],
  ['a service', begun, afterTyping(begun, { studentId: 'sam' }, { serviceId: null })],
  ['a stopwatch', begun, afterTap(begun, SAM, { watchStartedAt: 1 })],
  ['a student leaving', begun, { ...begun, attendees: begun.attendees.slice(0, 1) }],
])('%s changes it', (_, before, after) => {
  expect(haveSameOutline(before, after)).toBe(false);
});

test('a row differs in more than scores when a goal gets its first score, or loses its last', () => {
  const avaIn = (lesson) => lesson.attendees[0];
  const isAlike = (before, after) => differInScoresAlone(avaIn(before), avaIn(after));
  expect(isAlike(begun, afterTap(begun, AVA, withMarks('+-')))).toBe(true);
  expect(isAlike(blank, begun)).toBe(false);
  expect(isAlike(begun, afterUndo(begun))).toBe(false);
  expect(isAlike(begun, afterTyping(begun, AVA, { note: 'Tired' }))).toBe(false);
});
