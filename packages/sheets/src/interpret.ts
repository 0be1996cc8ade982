import { localDateOf } from '@iep/domain';
import { Findings } from './findings';
import type { Choices, Context, Interpretation, SheetProblem, Workbook } from './interpretation';
import { readTabs } from './layouts/tabs';
import { refuse } from './problems';
import { recordOf } from './students/records';
import { studentsOf } from './students/students';

const MOST_PROBLEMS = 500;

function inSheetOrder<Found extends SheetProblem>(found: Iterable<Found>, { tabs }: Workbook): Found[] {
  const places = new Map(tabs.map(({ name }, place) => [name, place]));
  return [...found].sort(
    (a, b) =>
      (places.get(a.tab) ?? 0) - (places.get(b.tab) ?? 0) ||
      (a.cell?.row ?? 0) - (b.cell?.row ?? 0) ||
      (a.cell?.position ?? 0) - (b.cell?.position ?? 0),
  );
}

/** Reads a workbook as far as it can be read without guessing. It changes nothing, and never throws. */
export function interpret(workbook: Workbook, choices: Choices, { now, newId }: Context): Interpretation {
  const findings = new Findings(choices.answers ?? {});
  const reading = { today: localDateOf(now), now: now.toISOString(), newId, findings, wordings: new Map() };
  const { tabs, lines } = readTabs(workbook, choices, reading);
  const students = findings.sound(studentsOf(lines, findings), (student) => recordOf(student, reading));

  const isOpen = [...findings.questions.values()].some(({ answer }) => answer === null);
  if (students.length === 0 && findings.problems.size === 0 && !isOpen)
    findings.attempt(() => refuse(null, 'There are no students to import. Add a row for each entry.'));
  return {
    tabs,
    questions: inSheetOrder(findings.questions.values(), workbook),
    problems: inSheetOrder(findings.problems.values(), workbook).slice(0, MOST_PROBLEMS),
    problemCount: findings.problems.size,
    notices: findings.notices,
    records: students.map(({ record }) => record),
    students: students.map(({ record, ...student }) => student),
  };
}
