/** Reads a row's scores in the light of its attendance and its attempts. */
import { absenceInNote, isFiller } from '../cells/attendance';
import type { Mark } from '../cells/marks';
import { meansNothing } from '../cells/words';
import { scoreKindOf } from '../columns';
import type { Findings } from '../findings';
import type { Cell } from '../interpretation';
import { quote, refuse } from '../problems';
import type { Line, Statements } from './lines';
import type { MappedRow } from './mapped-row';

const LONGEST_ABSENCE = 30;

/** A note that says only “Absent” is the row's attendance, unless there is a real score. */
function notedAbsence({ note, source }: Line, row: MappedRow): Line['attendance'] {
  if (!note || source.isExport || note.value.length > LONGEST_ABSENCE) return undefined;
  const value = absenceInNote(note.value);
  if (!value) return undefined;
  const scores = [...(row.scores ?? [row.cell('score')]), ...row.parts.flatMap(({ score }) => score ?? [])];
  return scores.every(({ text }) => meansNothing(text) || isFiller(text))
    ? { value, cell: note.cell }
    : undefined;
}

function conflictOf(mark: Mark, cell: Cell, { attendance, attempts, scores }: Line): string | undefined {
  if (attendance)
    return `${quote(attendance.cell.text)} under ${quote(attendance.cell.column)} says that this session was missed. Remove the score, or correct that.`;
  const mayBeCount = mark.kind === 'number' && mark.value >= 1 && mark.value <= Number(attempts?.value);
  return mayBeCount && !scores && scoreKindOf(cell.column) === 'percent'
    ? `This could be a count or a percentage. Write ${mark.value}/${attempts?.value} or ${mark.value}%.`
    : undefined;
}

export function scoreStater(read: (into: Statements, cell: Cell) => void, findings: Findings) {
  function stateScore(into: Statements, cell: Cell, line: Line): void {
    const { attendance, attempts, incorrect } = line;
    if (attendance && isFiller(cell.text)) return;
    read(into, cell);
    const mark = into.score?.value;
    if (!mark) return;
    const conflict = conflictOf(mark, cell, line);
    if (conflict) {
      findings.attempt(() => refuse(cell, conflict));
      into.score = undefined;
      (into.unread ??= []).push('score');
    } else if (mark.kind === 'number' && ['score', 'count'].includes(scoreKindOf(cell.column))) {
      const outOf = attempts?.value ?? (incorrect && mark.value + incorrect.value);
      if (outOf === undefined) return;
      into.score = undefined;
      read(into, { ...cell, text: `${cell.text} of ${outOf}` });
    }
  }

  function stateRivals(line: Line, cells: Cell[]): void {
    line.scores = [];
    for (const cell of cells) {
      const own: Statements = {};
      stateScore(own, cell, line);
      line.missed ??= own.missed;
      if (own.unread) (line.unread ??= []).push(...own.unread);
      if (own.score) line.scores.push(own.score);
    }
    // Beside “absent”, a formula's 0% is no score.
    if (line.missed) line.scores = line.scores.filter(({ cell }) => !isFiller(cell.text));
    line.score = line.scores[0];
  }

  function stateRowScore(line: Line, row: MappedRow): void {
    const attendance = line.attendance ?? notedAbsence(line, row);
    if (attendance) line.attendance = attendance;
    if (row.scores) stateRivals(line, row.scores);
    else if (row.columns.includes('score')) stateScore(line, row.cell('score'), line);
    if (attendance) line.missed ??= attendance;
  }

  return { stateScore, stateRowScore };
}
