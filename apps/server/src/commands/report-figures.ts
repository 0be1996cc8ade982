import {
  entriesWithin,
  goalProgress,
  groupBy,
  localDateOf,
  minutesSummary,
  totalMinutes,
  type DateRange,
  type Progress,
  type StudentRecord,
} from '@iep/domain';

const progressFigures = ({ aim, summary, trend, mastery, outlook }: Progress) => ({
  baseline: aim.baseline,
  target: aim.target,
  scored: summary.scored,
  mean: summary.mean,
  latest: summary.latest?.value ?? null,
  independence: summary.independence,
  sdiMinutes: summary.sdiMinutes,
  slopePerWeek: trend?.perWeek ?? null,
  metOn: mastery.firstMetOn,
  stillMeeting: mastery.stillMeeting,
  outlook,
});

/** What `--json` prints for a student. Scripts depend on these names. */
export function figuresOf(record: StudentRecord, range: DateRange) {
  const { firstName, lastInitial, grade, school, externalId } = record.student;
  const { services, accommodations } = minutesSummary(record, range, localDateOf(new Date()));
  const entriesByGoal = groupBy(record.entries, ({ goalId }) => goalId);
  return {
    firstName,
    lastInitial: lastInitial || null,
    grade,
    school,
    externalId,
    sdiMinutes: totalMinutes(entriesWithin(record.entries, range)),
    services: services.map(({ service, ...minutes }) => ({ name: service?.name ?? null, ...minutes })),
    accommodations: accommodations.map(({ accommodation, given }) => ({ text: accommodation.text, given })),
    goals: record.goals.map((goal) => {
      const progress = goalProgress({ ...record, entries: entriesByGoal.get(goal.id) ?? [] }, goal, range);
      const { n, of, by, mostHelp } = goal.mastery;
      return {
        text: goal.text,
        measure: goal.measure,
        unit: goal.unit,
        direction: goal.direction,
        mastery: { n, of },
        masteryBy: by,
        mostHelp,
        startDate: progress.aim.startDate,
        dueDate: progress.aim.dueDate,
        ...progressFigures(progress),
        sdiMinutes: progress.totalMinutes,
        objectives: progress.objectives.map((each) => ({
          text: each.objective.text,
          ...progressFigures(each),
        })),
      };
    }),
  };
}
