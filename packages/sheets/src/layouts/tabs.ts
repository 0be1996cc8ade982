import { isDate } from '../cells/dates';
import type { Choices, Layout, Tab, TabChoices, TabReading, Workbook } from '../interpretation';
import { checkScores } from '../limits';
import { dateOrdersOf } from '../lines/date-orders';
import { linesOf, type Line } from '../lines/lines';
import { withNames, type NamedLine } from '../lines/named-lines';
import { refuse } from '../problems';
import type { Reading } from '../reading';
import { attendanceOfTab } from './attendance';
import { checkColumns } from './column-checks';
import { contentsOf, holdsScores, type Contents } from './contents';
import { guessLayout } from './guess';
import { findHeader, headingAt, type Table } from './header';
import { mappedRowsOf } from './mapped-rows';
import { isSpread, MEANINGS, withMeanings } from './meanings';
import { studentRows } from './roster';
import { studentOfTab } from './titles';

const NO_STUDENT =
  'No column is headed “Student”. Add one, or a title like “Student: Sam K.” above the headings.';

function tableOf(tab: Tab, headingRow = findHeader(tab)?.number ?? 0): Table {
  return {
    tab,
    titles: tab.rows.filter(({ number }) => number < headingRow),
    header: tab.rows.find(({ number }) => number === headingRow) ?? { number: headingRow, cells: [] },
    body: tab.rows.filter(({ number }) => number > headingRow),
  };
}

const seemsToHoldData = (contents: Contents[]) =>
  contents.some(({ heading, samples }) => isDate(heading) || samples.some(isDate)) &&
  contents.some(holdsScores);

/** What a tab is, before any of its rows is read. */
function planOf(tab: Tab, choices: TabChoices, isAlone: boolean) {
  const table = tableOf(tab, choices.headingRow);
  const contents = contentsOf(table);
  const chosen = contents.map((column) => ({ ...column, meaning: choices.columns?.[column.position] }));
  const likely = choices.layout ?? guessLayout(chosen);
  const columns = withMeanings(contents, likely, choices.columns);
  if (
    attendanceOfTab(table, columns) === 'Attendance' &&
    !columns.some(({ meaning }) => meaning === 'attendance')
  ) {
    const marks = columns.find(({ meaning }) => meaning === 'score');
    if (marks) marks.meaning = 'attendance';
  }
  const hasNames = columns.some(({ meaning }) => meaning === 'student' || meaning === 'firstName');
  const mayBeOnePerson = !hasNames && likely !== 'skip' && likely !== 'roster';
  const student = mayBeOnePerson ? studentOfTab(tab.name, table.titles, choices.student) : undefined;
  const isNamed = hasNames || student !== undefined;

  const isAside =
    !isNamed && !isAlone && !choices.columns && likely === 'roster' && !seemsToHoldData(contents);
  const isLeftOut = !choices.layout && (tab.hidden || isAside || tab.rows.length === 0);
  const layout: Layout = isLeftOut ? 'skip' : likely;
  return layout === 'skip'
    ? { table, layout, columns: withMeanings(contents, layout), student: undefined, isNamed }
    : { table, layout, columns, student, isNamed };
}

/** Each tab as it was understood, and the lines of them all. */
export function readTabs({ tabs }: Workbook, choices: Choices, { findings, today }: Reading) {
  const isAlone = tabs.filter(({ rows, hidden }) => rows.length > 0 && !hidden).length <= 1;
  const linesByTab: NamedLine[][] = [];
  let scores = 0;

  const readings = tabs.map((tab): TabReading => {
    const chosen = choices.tabs?.[tab.name] ?? {};
    const { table, layout, columns, student, isNamed } = planOf(tab, chosen, isAlone);
    let dates: TabReading['dates'] = null;

    function read(): Line[] {
      if (!isNamed)
        refuse(tab.name, isAlone ? NO_STUDENT : `${NO_STUDENT} Or hide this tab, to leave it out.`);
      checkColumns(table, layout, columns, findings);
      for (const { meaning, filled } of columns) if (isSpread(meaning)) checkScores((scores += filled));
      if (
        student &&
        !chosen.student &&
        !/student|name/i.test(student.position === null ? '' : student.column)
      )
        findings.notice(student, 'This was taken to be the student that the tab is about.');
      const body = layout === 'roster' ? studentRows(table, columns, findings) : table.body;
      const rows = mappedRowsOf({ ...table, body }, columns, student, findings);
      const { orders, shown } = dateOrdersOf(rows, chosen.dateOrder, findings);
      dates = shown;
      const source = {
        tab,
        layout,
        isAlone,
        isExport: columns.some(({ meaning }) => meaning === 'studentKey'),
      };
      return linesOf(rows, source, { orders, today, findings });
    }

    if (layout !== 'skip') linesByTab.push(withNames(findings.attempt(read) ?? [], findings));
    else if (!chosen.layout && tab.rows.length > 0)
      findings.notice(
        tab.name,
        `This tab ${tab.hidden ? 'is hidden' : 'names no students'}, and was left out.`,
      );
    return {
      name: tab.name,
      hidden: tab.hidden,
      layout,
      headingRow: table.header.number || null,
      dates,
      student: student?.text ?? null,
      columns: columns.map(({ position, meaning, samples: [sample = ''] }) => ({
        position,
        heading: headingAt(table.header, position),
        meaning,
        sample,
      })),
      meanings: MEANINGS[layout],
    };
  });
  return { tabs: readings, lines: linesByTab.flat() };
}
