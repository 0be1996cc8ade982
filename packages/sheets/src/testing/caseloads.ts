import {
  addDays,
  AREA_LABELS,
  GOAL_STATUS_LABELS,
  GRADES,
  MEASURE_NAMES,
  MEASURES,
  MISSED_REASON_LABELS,
  namesOf,
  trialsScore,
} from '@iep/domain';
import { aGoal, anEntry, anId, anIep, anObjective, aRecord, aStudent } from '@iep/domain/testing';
import fc from 'fast-check';

/** Texts that a spreadsheet, or the reader of people's own sheets, would take for something else. */
const AWKWARD_TEXTS = [
  ...['=1+1', '+1', '-', '@SUM(A1)', '＝1', "'", "'=1", '007', '7/10', '1E5', 'N/A', 'Same', '"', 'Sam Jr.'],
  ...['Reads **20** words', 'reads 20 words.', 'a, "b"; c', 'Kim, Sam', 'José 李 🙂', 'First name'],
];

const oneOf = (values) => fc.constantFrom(...values);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const few = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength });
const line = oneOf(AWKWARD_TEXTS);
const lines = oneOf([...AWKWARD_TEXTS, 'One,\n"two"\n=3']);
// Few days, so that many entries share one.
const date = fc.nat(12).map((weeks) => addDays('2026-02-01', 7 * weeks));
const status = oneOf(namesOf(GOAL_STATUS_LABELS));

function valueIn(measure, isWhole) {
  const { min, max, valueNames } = MEASURES[measure ?? 'number'];
  const whole = fc.oneof(fc.integer({ min, max }), oneOf([min, 1, Math.min(max, 45_000)]));
  return isWhole || valueNames ? whole : fc.oneof(whole, fc.double({ min, max, noNaN: true }));
}

const trials = fc
  .tuple(fc.nat(44), fc.integer({ min: 1, max: 44 }))
  .map(([a, b]) => trialsScore(Math.min(a, b), b));

function entriesOf(measure, isScored) {
  const score =
    measure === 'trials'
      ? trials
      : fc.record({ value: valueIn(measure, MEASURES[measure ?? 'number'].wholeScores) });
  const outcome = fc.oneof(
    fc.record({ missedReason: oneOf(namesOf(MISSED_REASON_LABELS)), sdiMinutes: fc.constant(0) }),
    fc.record({ note: lines }),
    fc.record({ sdiMinutes: fc.integer({ min: 1, max: 480 }) }),
    {
      weight: isScored ? 6 : 0,
      arbitrary: fc
        .tuple(score, fc.option(line, { freq: 2 }))
        .map(([fields, voidReason]) => ({ ...fields, voidReason })),
    },
  );
  return few(fc.record({ date, sdiMinutes: fc.nat(60), outcome }), 8);
}

const goal = oneOf([...MEASURE_NAMES, null]).chain((measure) => {
  const level = maybe(valueIn(measure));
  const aim = {
    text: lines,
    baseline: level,
    target: level,
    dueDate: maybe(fc.constant('2026-08-01')),
    status,
  };
  const entries = entriesOf(measure, true);
  return fc.record({
    ...{
      ...aim,
      entries,
      measure: fc.constant(measure),
      unit: measure === 'number' ? line : fc.constant(null),
    },
    ...{ title: maybe(line), area: maybe(oneOf(namesOf(AREA_LABELS))), startDate: maybe(date) },
    direction: oneOf(['increase', 'decrease']),
    mastery: fc.record({ n: oneOf([1, 2]), of: oneOf([2, 3]), by: oneOf(['entries', 'days']) }),
    objectives: few(fc.record({ ...aim, entries }), 2),
  });
});

const iep = fc.record({
  startDate: oneOf(['2025-09-08', '2026-03-01']),
  goals: few(goal, 3),
  entries: entriesOf(null, false),
});

const student = fc.record({
  firstName: fc.oneof(fc.constant('Sam'), line),
  lastInitial: oneOf(['K', 'É', '=', '']),
  grade: maybe(oneOf(GRADES)),
  school: maybe(line),
  externalId: maybe(oneOf(['007', '12'])),
});

function recordOf([studentFields, years]) {
  const [ieps, goals, entries] = [[], [], []];
  const add = (list, goal, place) =>
    entries.push(
      ...list.map(({ date, sdiMinutes, outcome }) =>
        anEntry(goal, date, { ...place, sdiMinutes, ...outcome }),
      ),
    );
  for (const year of years) {
    const iepId = anId();
    ieps.push(anIep({ id: iepId, startDate: year.startDate }));
    add(year.entries, null, { iepId });
    for (const { entries, objectives, ...fields } of year.goals) {
      const goal = aGoal({ ...fields, iepId });
      goals.push(goal);
      add(entries, goal);
      for (const { entries, ...objective } of objectives) {
        goal.objectives.push(anObjective(objective));
        add(entries, goal, { objectiveId: goal.objectives.at(-1).id });
      }
    }
  }
  return aRecord({ student: aStudent(studentFields), ieps, goals, entries });
}

const record = fc.tuple(student, fc.array(iep, { minLength: 1, maxLength: 3 }));

/** Students, often of one name, with IEPs that may overlap and goals that may read alike. */
export const caseloads = fc.array(record.map(recordOf), { minLength: 1, maxLength: 4 });
