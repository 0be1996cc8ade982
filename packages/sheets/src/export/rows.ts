import {
  AREA_LABELS,
  authorName,
  DIRECTION_LABELS,
  GOAL_STATUS_LABELS,
  goalsOf,
  MEASURES,
  MISSED_REASON_LABELS,
  type Entry,
  type Goal,
  type Measure,
  type Objective,
  type StudentRecord,
} from '@iep/domain';
import { guardText } from '../cells/guarded-text';
import { groupBy } from '../grouping';
import type { Column } from '../long/columns';

type Row = Partial<Record<Column, string | number | null>>;

// Every digit, and never an exponent.
const EXACT = new Intl.NumberFormat('en-US', { useGrouping: false, maximumSignificantDigits: 17 });

function valueCell(measure: Measure | null, value: number | null): string | null {
  if (value === null) return null;
  const digits = MEASURES[measure ?? 'number'].valueNames?.[value] ?? EXACT.format(value);
  return measure === 'trials' || measure === 'percent' ? `${digits}%` : digits;
}

function scoreCell(measure: Measure | null, { missedReason, correct, attempts, value }: Entry) {
  if (missedReason) return MISSED_REASON_LABELS[missedReason];
  // Not 7/10, of which a spreadsheet makes a date.
  return attempts === null ? valueCell(measure, value) : `${correct} of ${attempts}`;
}

const aimCells = (measure: Measure | null, { baseline, target, dueDate, status }: Goal | Objective): Row => ({
  baseline: valueCell(measure, baseline),
  target: valueCell(measure, target),
  dueDate,
  status: GOAL_STATUS_LABELS[status],
});

const goalCells = ({ title, area, text, measure, unit, direction, mastery, startDate }: Goal): Row => ({
  goalTitle: guardText(title),
  area: area && AREA_LABELS[area],
  goal: guardText(text),
  measure: measure && MEASURES[measure].label,
  unit: guardText(unit),
  direction: DIRECTION_LABELS[direction],
  mastery: `${mastery.n} of ${mastery.of}${mastery.by === 'days' ? ' days' : ''}`,
  goalStart: startDate,
});

/** A student's rows, by IEP, goal and objective. One with no entries has a row all the same. */
export function rowsOf(record: StudentRecord): Row[] {
  const { id, firstName, lastInitial, externalId, grade, school } = record.student;
  const student: Row = {
    studentKey: id,
    firstName: guardText(firstName),
    surname: guardText(lastInitial),
    externalId: guardText(externalId),
    grade,
    school: guardText(school),
  };
  const entriesBySubject = groupBy(
    record.entries,
    (entry) => entry.objectiveId ?? entry.goalId ?? entry.iepId,
  );

  const entryRows = (subjectId: string, cells: Row, measure: Measure | null) =>
    entriesBySubject.get(subjectId)?.map((entry): Row => ({
      ...cells,
      date: entry.sessionDate,
      score: scoreCell(measure, entry),
      voidReason: guardText(entry.voidReason),
      minutes: entry.sdiMinutes,
      note: guardText(entry.note),
      recordedBy: guardText(authorName(record, entry)),
    }));

  function goalRows(goal: Goal, place: Row): Row[] {
    const rowsFor = (subject: Goal | Objective, own: Row) => {
      const cells = { ...place, ...goalCells(goal), ...aimCells(goal.measure, subject), ...own };
      return entryRows(subject.id, cells, goal.measure) ?? [cells];
    };
    return [
      ...rowsFor(goal, {}),
      ...goal.objectives.flatMap((objective, index) =>
        rowsFor(objective, { objectiveKey: index + 1, objective: guardText(objective.text) }),
      ),
    ];
  }

  return record.ieps.flatMap((iep, index) => {
    const place = { ...student, iepKey: index + 1, iepStart: iep.startDate, iepEnd: iep.endDate };
    const rows = [
      ...goalsOf(record, iep.id).flatMap((goal, at) => goalRows(goal, { ...place, goalKey: at + 1 })),
      ...(entryRows(iep.id, place, null) ?? []),
    ];
    return rows.length > 0 ? rows : [place];
  });
}
