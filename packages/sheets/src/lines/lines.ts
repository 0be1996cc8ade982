import { studentName } from '@iep/domain';
import type { Mark } from '../cells/marks';
import { readExportedName, readName, type Name } from '../cells/names';
import { isDitto } from '../cells/words';
import { GOAL_COLUMNS, STUDENT_COLUMNS, type Column } from '../columns';
import type { Cell } from '../interpretation';
import { quote, refuse } from '../problems';
import type { MappedRow, Source } from './mapped-row';
import { readersFor, type TabSettings } from './readers';
import { scoreStater } from './row-scores';
import type { Stated } from './stated';

type Readers = ReturnType<typeof readersFor>;
type Field = keyof Readers;

/** What some cells say. One that is empty is left out. */
export type Statements = { [Key in Field]?: Stated<NonNullable<ReturnType<Readers[Key]>>> } & {
  /** The cells with a problem or an open question. Whatever depends on them is not imported. */
  unread?: (Field | 'name')[];
};

/** One row with each of its cells read. */
export interface Line extends Statements {
  source: Source;
  name?: Stated<Name>;
  /** Each that could be the score, on a tab with several such columns. The goal settles which is. */
  scores?: Stated<Mark>[];
  /** The scores of a row of a grid or a form. */
  parts?: Statements[];
  cell(column: Column): Cell;
}

const DETAILS = new Set([...STUDENT_COLUMNS, ...GOAL_COLUMNS]);

const MOST_RECENT = 12;

export const hasUnread = ({ unread }: Statements, fields: (Field | 'name')[]): boolean =>
  unread?.some((field) => fields.includes(field)) ?? false;

/** A row with a date and nothing else is a lesson still to come, and a note with no date is not about one. */
export const isEntry = (line: Line): boolean =>
  Boolean(
    line.score || line.missed || line.minutes?.value || (line.date && (line.note || line.accommodations)),
  );

export function linesOf(rows: MappedRow[], source: Source, settings: TabSettings): Line[] {
  const readers = readersFor(rows, source, settings);
  const { findings } = settings;
  // Most cells repeat an earlier row's, so each text is read once.
  const known = new Map(
    [...Object.keys(readers), 'name'].map((field) => [field, new Map<string, unknown>()]),
  );

  function state(
    into: Statements,
    field: Field | 'name',
    cell: Cell,
    read: (cell: Cell) => unknown,
    key = cell.text,
  ) {
    const values = known.get(field);
    let value = values?.get(key);
    if (value === undefined) values?.set(key, (value = findings.attempt(() => read(cell))));
    if (value === undefined) (into.unread ??= []).push(field);
    else if (value !== null) (into as Record<string, unknown>)[field] = { value, cell };
  }

  function stateCell(into: Statements, column: Column, cell: Cell): void {
    if (cell.text === '' || !(column in readers)) return;
    state(into, column as Field, cell, readers[column as Field]);
    if (column === 'score') state(into, 'missed', cell, readers.missed);
  }

  const { stateScore, stateRowScore } = scoreStater((into, cell) => stateCell(into, 'score', cell), findings);

  const nameBeside =
    (surname: string) =>
    (cell: Cell): Name | null => {
      if (cell.text === '' || (!source.isExport && isDitto(cell.text)))
        return surname && !isDitto(surname) ? refuse(cell, 'Enter a first name.') : null;
      const name = source.isExport ? readExportedName(cell, surname) : readName(cell, surname, findings);
      if (name.isCutShort)
        findings.notice(
          cell,
          `This was shortened to ${quote(studentName(name))} To keep more of a first name, write the surname first, before a comma.`,
        );
      return name;
    };

  function stateName(line: Line, { columns, cell: cellOf }: MappedRow): void {
    const isSplit =
      columns.includes('firstName') && (columns.includes('surname') || !columns.includes('student'));
    const cell = cellOf(isSplit ? 'firstName' : 'student');
    const surname = columns.includes('surname') ? cellOf('surname').text : '';
    state(line, 'name', cell, nameBeside(surname), surname ? `${cell.text}\n${surname}` : cell.text);
  }

  /** The latest rows of the student above, which are most likely one for each of their goals. */
  let recent: Line[] = [];
  return rows.map((row) => {
    const line: Line = { source, cell: row.cell };
    if (!row.isSound) return { ...line, unread: ['name'] };
    stateName(line, row);
    // A goal's rows mostly repeat its details, and sharing them halves the memory that a large sheet needs.
    if (recent[0]?.name?.value !== line.name?.value) recent = [];
    const { text: goalText } = row.cell('goal');
    const same = recent.find(({ goal }) => goal?.cell.text === goalText);
    for (const column of row.columns) {
      if (column === 'score') continue;
      const cell = row.cell(column);
      const stated = DETAILS.has(column) ? same?.[column as Field] : undefined;
      if (stated?.cell.text === cell.text) (line as Statements as Record<string, unknown>)[column] = stated;
      else stateCell(line, column, cell);
    }
    if (same) recent[recent.indexOf(same)] = line;
    else if (line.goal) recent = [line, ...recent.slice(0, MOST_RECENT - 1)];

    stateRowScore(line, row);
    if (row.parts.length === 0) return line;
    line.parts = row.parts.map(({ score, ...cells }) => {
      const part: Statements = {};
      for (const [column, cell] of Object.entries(cells)) stateCell(part, column as Column, cell);
      if (score) stateScore(part, score, line);
      if (part.attendance) part.missed = part.attendance;
      return part;
    });
    return line;
  });
}
