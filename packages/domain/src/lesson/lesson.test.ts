import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  afterTap,
  afterTyping,
  afterUndo,
  blankAttendee,
  blankLesson,
  blankTally,
  lessonEntries,
  lessonOf,
  parseLevel,
  serviceOf,
  sessionSizes,
  splitTypedTime,
  suggestedSubject,
  totalMinutes,
  withClocksStopped,
  withGoalShown,
  withoutMarks,
  withoutTally,
  withSubject,
  withTrial,
} from '../index';
import { aGoal, anEntry, anId, aRecord, aService, IEP_ID, OWNER_ID } from '../testing/builders';

const TODAY = '2025-10-06';
const NOW = new Date(`${TODAY}T15:00:00Z`);
const goals = [aGoal(), aGoal(), aGoal(), aGoal({ measure: 'duration' }), aGoal({ measure: 'rating_1_4' })];
const subject = (goal) => ({ goalId: goal.id, objectiveId: null, measure: goal.measure });
const attendee = (studentId, count = 1) =>
  blankAttendee(
    studentId,
    IEP_ID,
    goals.slice(0, count).map((goal, key) => blankTally(key, anId(), subject(goal))),
  );
const aLesson = (attendees, fields = {}) => ({ ...blankLesson(anId(), TODAY, attendees), ...fields });
const SERVICE = anId();
const save = (lesson) =>
  lessonEntries(lesson, () => ({ goals, serviceId: SERVICE, usualMinutes: 30 }), { today: TODAY, now: NOW });
const inputs = (lesson) => save(lesson).entries.map(({ input }) => input);
const at = (tallyKey, studentId = 'sam') => ({ studentId, tallyKey });
const tapTrial = (lesson, place, mark) =>
  afterTap(
    lesson,
    place,
    withTrial(
      lesson.attendees.find(({ studentId }) => studentId === place.studentId).tallies[place.tallyKey],
      mark,
    ),
  );

it('divides 20 minutes over three goals as 7, 7 and 6, around any share that was typed', () => {
  const lesson = aLesson([attendee('sam', 3)], { minutes: '20' });
  const minutesOf = (each) => inputs(each).map(({ sdiMinutes }) => sdiMinutes);
  expect(minutesOf(lesson)).toEqual([7, 7, 6]);
  expect(minutesOf(afterTyping(lesson, at(1), { minutes: '15' }))).toEqual([3, 15, 2]);
  expect(save(afterTyping(lesson, at(1), { minutes: '25' })).problem).toMatchObject({
    tallyKey: 1,
    field: 'minutes',
  });
});

it('gives each student who was there the full minutes, however they are recorded and edited', () => {
  const student = fc.record({
    goals: fc.integer({ min: 1, max: 3 }),
    absent: fc.boolean(),
    marks: fc.array(fc.tuple(fc.nat(2), fc.constantFrom('+', '-')), { maxLength: 12 }),
    removed: fc.nat(2),
  });
  fc.assert(
    fc.property(
      fc.array(student, { minLength: 1, maxLength: 6 }),
      fc.integer({ min: 1, max: 480 }),
      (students, minutes) => {
        let lesson = aLesson(
          students.map((each, index) => attendee(`s${index}`, each.goals)),
          { minutes: String(minutes) },
        );
        students.forEach(({ goals: count, marks, absent }, index) => {
          for (const [key, mark] of marks) lesson = tapTrial(lesson, at(key % count, `s${index}`), mark);
          if (absent)
            lesson = afterTap(lesson, { studentId: `s${index}` }, { missedReason: 'student_absent' });
        });
        const { entries } = save(lesson);
        students.forEach(({ marks, absent, removed }, index) => {
          const own = entries
            .filter(({ studentId }) => studentId === `s${index}`)
            .map(({ entryId, input }) => anEntry(null, TODAY, { ...input, id: entryId }));
          expect(totalMinutes(own)).toBe(absent ? 0 : minutes);
          expect(own.reduce((all, { attempts }) => all + (attempts ?? 0), 0)).toBe(absent ? 0 : marks.length);

          const reopened = lessonOf('sam', own, TODAY);
          expect(own).toMatchObject(inputs(reopened).map((input) => ({ ...input, version: 1 })));
          if (own.length < 2) return;
          const fewer = afterTap(
            reopened,
            { studentId: 'sam' },
            withoutTally(reopened.attendees[0], removed % own.length),
          );
          expect(totalMinutes(inputs(fewer))).toBe(minutes);
        });
      },
    ),
    { seed: 4 },
  );
});

it('undoes taps one by one across students, and leaves what was typed since', () => {
  const blank = aLesson([attendee('sam'), attendee('ava')]);
  const tapped = tapTrial(tapTrial(blank, at(0), '+'), at(0, 'ava'), '-');
  expect(afterUndo(afterUndo(tapped))).toEqual(blank);
  const typed = afterTyping(tapped, at(0, 'ava'), { correct: '7', attempts: '10', marks: '' });
  expect(inputs(afterUndo(typed))).toMatchObject([{ correct: 7, attempts: 10 }]);
});

it('adds taps to typed totals, and keeps the help of both', () => {
  const typed = afterTyping(aLesson([attendee('sam')]), at(0), {
    correct: '2',
    attempts: '3',
    promptLevel: 'model',
  });
  expect(inputs(tapTrial(typed, at(0), '+'))).toMatchObject([
    { correct: 3, attempts: 4, marks: null, promptLevel: 'model' },
  ]);
  expect(inputs(tapTrial(typed, at(0), '0'))).toMatchObject([{ marks: '44-0', promptLevel: null }]);
});

it('keeps a score with its goal when a row turns to another, and never carries one into another measure', () => {
  const [sam] = tapTrial(aLesson([attendee('sam')]), at(0), '+').attendees;
  const turn = (from, goal) => ({ ...from, ...withGoalShown(from, subject(goal), anId()) });
  expect(turn(sam, goals[1]).tallies.map(({ marks }) => marks)).toEqual(['+', '']);
  expect(turn(turn(sam, goals[1]), goals[0])).toEqual(sam);
  const rated = { ...blankTally(0, anId(), subject(goals[4])), value: '3' };
  expect(withSubject(rated, subject(goals[3]), goals).value).toBe('');
});

it('asks about a stopwatch that ran overnight, and saves one that is merely still running', () => {
  const timing = (hours) =>
    aLesson([
      blankAttendee('sam', IEP_ID, [
        { ...blankTally(0, anId(), subject(goals[3])), watchStartedAt: +NOW - hours * 3_600_000 },
      ]),
    ]);
  expect(inputs(withClocksStopped(timing(0.5), +NOW))).toMatchObject([{ value: 1800 }]);
  for (const hours of [9, -1])
    expect(save(withClocksStopped(timing(hours), +NOW)).problem.field).toBe('value');
});

it('suggests a service by goal, then by role, and never another role’s', () => {
  const [reading, math, speech] = [
    aService({ providerRole: 'owner' }),
    aService({ providerRole: 'owner' }),
    aService({ providerRole: 'slp' }),
  ];
  const suggested = (fields) => serviceOf(aRecord(fields), attendee('sam'), OWNER_ID, TODAY);
  const entries = [
    anEntry(goals[0], '2025-10-01', { serviceId: reading.id }),
    anEntry(goals[1], '2025-10-02', { serviceId: math.id }),
  ];
  expect(suggested({ services: [reading, math, speech], entries })).toBe(reading.id);
  expect(suggested({ services: [math, speech] })).toBe(math.id);
  expect(suggested({ services: [reading, math] })).toBeNull();
  expect(suggested({ services: [speech] })).toBeNull();
});

it.each([
  ['2 min 30 sec', 150],
  [' min 90 sec', 90],
  ['1,5 min  sec', 90],
  ['x min 3 sec', NaN],
  ['2 min -3 sec', NaN],
  ['80 %', 80],
])('reads the level %j as %d', (typed, level) => {
  expect(parseLevel(typed)).toBe(level);
});

it('shows stored seconds as minutes and seconds', () => {
  expect([splitTypedTime('150.1'), splitTypedTime('45'), splitTypedTime('')]).toEqual([
    ['2', '30.1'],
    ['', '45'],
    ['', ''],
  ]);
});

it('keeps the most help given when a tapped total is corrected', () => {
  const tapped = ['0', '6', '-'].reduce(
    (lesson, mark) => tapTrial(lesson, at(0), mark),
    aLesson([attendee('sam')]),
  );
  const corrected = afterTyping(tapped, at(0), {
    ...withoutMarks(tapped.attendees[0].tallies[0]),
    correct: '3',
  });
  expect(inputs(corrected)).toMatchObject([{ value: 100, marks: null, promptLevel: 'full_physical' }]);
});

it('never lets Undo bring a removed goal back over what was typed since', () => {
  const both = aLesson([attendee('sam', 2)]);
  const one = afterTap(both, { studentId: 'sam' }, withoutTally(both.attendees[0], 1));
  expect(inputs(afterUndo(afterTyping(one, at(0), { correct: '7', attempts: '10' })))).toMatchObject([
    { value: 70 },
  ]);
});

it('keeps each interval’s answer while the cues run, and a task’s marks for a goal with the same steps', () => {
  const tally = blankTally(0, anId(), subject(goals[0]));
  expect(withTrial({ ...tally, cues: { startedAt: 0, seconds: 30, count: 5 } }, '+').marks).toBe('+');
  const [carried, other] = [
    ['Wet', 'Dry'],
    ['Open', 'Shut'],
  ].map((steps) => aGoal({ measure: 'task_analysis', steps }));
  const marked = { ...tally, measure: 'task_analysis', marks: '+-', steps: ['Wet', 'Dry'] };
  expect(
    [carried, other].map(
      (goal) => ({ ...marked, ...withSubject(marked, subject(goal), [carried, other]) }).marks,
    ),
  ).toEqual(['+-', '']);
});

it('records a lesson at its first tap, and misses no more minutes when a make-up is missed', () => {
  const absent = { ...attendee('sam'), missedReason: 'student_absent' };
  const startedAt = `${TODAY}T13:00:00.000Z`;
  expect(inputs(aLesson([absent], { startedAt }))).toMatchObject([
    { recordedAt: startedAt, missedMinutes: 30 },
  ]);
  expect(inputs(aLesson([{ ...absent, makesUpId: anId() }]))).toMatchObject([{ missedMinutes: 0 }]);
});

it('goes on suggesting a service while the annual review is late', () => {
  const service = aService();
  expect(serviceOf(aRecord({ services: [service] }), attendee('sam'), OWNER_ID, '2026-10-01')).toBe(
    service.id,
  );
});

it('opens a group on the goal that it last worked on, and not on another group’s', () => {
  const [reading, math] = [anId(), anId()];
  const recordOf = (...sessions) =>
    aRecord({
      goals,
      entries: sessions.map((sessionId) =>
        sessionId === reading
          ? anEntry(goals[1], '2025-10-01', { sessionId })
          : anEntry(goals[2], '2025-10-02', { sessionId }),
      ),
    });
  const group = [recordOf(reading, math), recordOf(reading, math), recordOf(reading)];
  const suggested = (records) =>
    suggestedSubject(records[0], IEP_ID, OWNER_ID, { sizes: sessionSizes(records) }).goalId;
  expect([suggested(group), suggested(group.slice(0, 1))]).toEqual([goals[1].id, goals[2].id]);
});

it('asks for the minutes of a make-up', () => {
  const lesson = tapTrial(aLesson([{ ...attendee('sam'), makesUpId: anId() }]), at(0), '+');
  expect(save(lesson).problem).toEqual({ field: 'minutes', message: 'Enter how long the make-up was.' });
});
