import {
  authorName,
  goalsOf,
  groupBy,
  type Goal,
  type Iep,
  type Objective,
  type StudentRecord,
} from '@iep/domain';
import { guardText } from '../cells/guarded-text';
import { writeBreaks } from '../cells/lists';
import { aimCells, goalCells, scoreCells, setupCells, type Row } from './goal-cells';
import { serviceRowsOf } from './service-rows';

/** One row in parts, of which a later one wins. Joining them into one object took most of an export's time. */
export type Layers = Row[];

/** An IEP's rows, by goal and objective. One of those with no entries has a row all the same. */
function iepRows(record: StudentRecord, iep: Iep): Layers[] {
  const services = serviceRowsOf(record, iep.id);
  const entriesBySubject = groupBy(
    record.entries,
    (entry) => entry.objectiveId ?? entry.goalId ?? entry.iepId,
  );

  const entryRows = (subjectId: string, cells: Row) =>
    entriesBySubject.get(subjectId)?.map((entry): Layers => [
      cells,
      scoreCells(entry),
      services.cellsOf(entry),
      {
        date: entry.sessionDate,
        minutes: entry.sdiMinutes,
        note: guardText(entry.note),
        recordedBy: guardText(authorName(record, entry)),
      },
    ]);

  function goalRows(goal: Goal, place: number): Layers[] {
    const rowsFor = (subject: Goal | Objective, own: Row) => {
      const cells = { goalKey: place + 1, ...goalCells(goal), ...aimCells(goal.measure, subject), ...own };
      return entryRows(subject.id, cells) ?? [[cells]];
    };
    const [first = [], ...others] = rowsFor(goal, {});
    return [
      [...first, setupCells(goal)],
      ...others,
      ...goal.objectives.flatMap((objective, index) =>
        rowsFor(objective, { objectiveKey: index + 1, objective: guardText(objective.text) }),
      ),
    ];
  }

  return [
    ...goalsOf(record, iep.id).flatMap(goalRows),
    ...(entryRows(iep.id, {}) ?? []),
    ...services.rows.map((row) => [row]),
  ];
}

export function rowsOf(record: StudentRecord): Layers[] {
  const { id, firstName, lastInitial, externalId, grade, school } = record.student;
  const student: Row = {
    studentKey: id,
    firstName: guardText(firstName),
    surname: guardText(lastInitial),
    externalId: guardText(externalId),
    grade,
    school: guardText(school),
  };
  const breaks = writeBreaks(record.breaks);
  return record.ieps.flatMap((iep, index) => {
    const place = { ...student, iepKey: index + 1, iepStart: iep.startDate, iepEnd: iep.endDate };
    const rows = iepRows(record, iep);
    if (breaks && iep === record.ieps.at(-1)) rows.push([{ breaks }]);
    return rows.length > 0 ? rows.map((row) => [place, ...row]) : [[place]];
  });
}
