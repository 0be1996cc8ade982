import {
  addDays,
  AREA_LABELS,
  GOAL_STATUS_LABELS,
  GRADES,
  markedScore,
  MEASURE_NAMES,
  definitionOf,
  MEASURES,
  MISSED_REASON_LABELS,
  namesOf,
  PROMPT_LEVELS,
  rateScore,
  SERVICE_PERIODS,
  trialsScore,
} from '@iep/domain';
import { aGoal, anEntry, anId, anIep, anObjective, aRecord, aService, aStudent } from '@iep/domain/testing';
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
  const { min, max, valueNames } = definitionOf(measure);
  const whole = fc.oneof(fc.integer({ min, max }), oneOf([min, 1, Math.min(max, 45_000)]));
  return isWhole || valueNames ? whole : fc.oneof(whole, fc.double({ min, max, noNaN: true }));
}

const trials = fc
  .tuple(fc.nat(44), fc.integer({ min: 1, max: 44 }))
  .map(([a, b]) => trialsScore(Math.min(a, b), b));

const promptLevel = maybe(oneOf(PROMPT_LEVELS));

function scoreOf(measure) {
  const { hasTrials, perMinutes, wholeScores } = definitionOf(measure);
  const withHelp = (score) =>
    fc.tuple(score, promptLevel).map(([fields, promptLevel]) => ({ ...fields, promptLevel }));
  const marked = fc
    .array(fc.tuple(oneOf([...'-+0123456']), line), { minLength: 1, maxLength: 5 })
    .map((marks) => ({
      ...markedScore(marks.map(([mark]) => mark).join('')),
      steps: measure === 'task_analysis' ? marks.map(([, step]) => step) : null,
    }));
  const rate = fc
    .tuple(fc.nat(40), fc.double({ min: 0.01, max: 1440, noNaN: true }))
    .map(([count, minutes]) => rateScore(measure, count, minutes));
  if (hasTrials) return fc.oneof(withHelp(trials), marked);
  return withHelp(perMinutes ? rate : fc.record({ value: valueIn(measure, wholeScores) }));
}

function entriesOf(measure, isScored) {
  const score = scoreOf(measure);
  const outcome = fc.oneof(
    fc.record({
      missedReason: oneOf(namesOf(MISSED_REASON_LABELS)),
      sdiMinutes: fc.constant(0),
      missedMinutes: fc.nat(60),
    }),
    fc.record({ note: lines }),
    fc.record({ sdiMinutes: fc.integer({ min: 1, max: 480 }) }),
    {
      weight: isScored ? 6 : 0,
      arbitrary: fc
        .tuple(score, fc.option(line, { freq: 2 }))
        .map(([fields, voidReason]) => ({ ...fields, voidReason })),
    },
  );
  return few(
    fc.record({
      date,
      sdiMinutes: fc.nat(60),
      outcome,
      ties: fc.tuple(fc.nat(2), fc.nat(5), fc.nat(3), fc.nat(3)),
    }),
    8,
  );
}

const isRubric = (measure) => MEASURES[measure].kind === 'rating';
const measures = fc.oneof(
  { weight: 8, arbitrary: oneOf([...MEASURE_NAMES.filter((name) => !isRubric(name)), null]) },
  oneOf(MEASURE_NAMES.filter(isRubric)),
);

const goal = measures.chain((measure) => {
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
    mastery: fc.record({
      n: oneOf([1, 2]),
      of: oneOf([2, 3]),
      by: oneOf(['entries', 'days']),
      mostHelp: promptLevel,
    }),
    tracksPrompts: fc.boolean(),
    steps: few(line, measure === 'task_analysis' ? 3 : 0),
    intervals:
      measure === 'interval'
        ? fc.record({
            seconds: oneOf([5, 600]),
            count: oneOf([2, 20]),
            method: oneOf(['momentary', 'partial', 'whole']),
          })
        : fc.constant(null),
    instructionChanges: few(fc.record({ date: fc.constant('2026-03-08'), label: line }), 2),
    objectives: few(fc.record({ ...aim, entries }), 2),
  });
});

const termFrom = (from) =>
  fc.record({
    from: fc.constant(from),
    minutes: oneOf([1, 30, 1200]),
    times: oneOf([1, 2, 5]),
    per: oneOf(SERVICE_PERIODS),
  });

const service = fc.record({
  name: line,
  terms: fc.oneof(fc.tuple(termFrom('2026-01-05')), fc.tuple(termFrom('2026-01-05'), termFrom('2026-03-11'))),
  endDate: maybe(date),
});

const iep = fc.record({
  services: few(service, 2),
  accommodations: few(fc.record({ text: line, retired: fc.boolean() }), 3),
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

/** Puts an IEP's entries into shared sessions and services, and has some make up others or come by link. */
function tie(entries, services, accommodations) {
  const missed = entries.filter(({ missedReason }) => missedReason);
  for (const entry of entries) {
    const [service, madeUp, given, session] = entry.ties;
    delete entry.ties;
    entry.sessionId = `${entry.iepId} ${entry.sessionDate} ${session}`;
    entry.serviceId = services[service]?.id ?? null;
    if (entry.missedReason) continue;
    entry.makesUpId = (entry.serviceId && missed[madeUp]?.id) ?? null;
    entry.accommodationIds = accommodations.slice(given).map(({ id }) => id);
    if (madeUp === 5) Object.assign(entry, { authorId: null, linkId: anId(), authorLabel: '='.repeat(60) });
  }
}

function recordOf([studentFields, years, breaks]) {
  const [ieps, goals, entries, services, accommodations] = [[], [], [], [], []];
  const add = (list, goal, place) =>
    entries.push(
      ...list.map(({ date, sdiMinutes, outcome, ties }) =>
        anEntry(goal, date, { ...place, sdiMinutes, ties, ...outcome }),
      ),
    );
  for (const year of years) {
    const iepId = anId();
    ieps.push(
      anIep({
        id: iepId,
        startDate: year.startDate,
        archivedAt: year === years.at(-1) ? null : '2026-03-20T12:00:00.000Z',
      }),
    );
    const firstEntry = entries.length;
    add(year.entries, null, { iepId });
    for (const { entries, objectives, ...fields } of year.goals) {
      const goal = aGoal({
        ...fields,
        iepId,
        tracksPrompts: fields.tracksPrompts || fields.mastery.mostHelp !== null,
      });
      goals.push(goal);
      add(entries, goal);
      for (const { entries, ...objective } of objectives) {
        goal.objectives.push(anObjective(objective));
        add(entries, goal, { objectiveId: goal.objectives.at(-1).id });
      }
    }
    const own = [
      year.services.map((fields) => aService({ ...fields, iepId })),
      year.accommodations.map((fields) => ({ ...fields, id: anId(), iepId, version: 1 })),
    ];
    services.push(...own[0]);
    accommodations.push(...own[1]);
    tie(entries.slice(firstEntry), ...own);
  }
  return aRecord({
    student: aStudent(studentFields),
    ieps,
    goals,
    entries,
    services,
    accommodations,
    breaks,
  });
}

const schoolBreak = fc.tuple(line, date).map(([name, from]) => ({ name, from, to: addDays(from, 9) }));
const record = fc.tuple(student, fc.array(iep, { minLength: 1, maxLength: 3 }), few(schoolBreak, 2));

/** Students, often of one name, with IEPs that may overlap and goals that may read alike. */
export const caseloads = fc.array(record.map(recordOf), { minLength: 1, maxLength: 4 });
