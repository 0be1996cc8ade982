import { absenceIn } from '../cells/attendance';
import { looksLikeDate } from '../cells/dates';
import { missedReasonOf } from '../cells/marks';
import { meansNothing } from '../cells/words';
import { columnOf } from '../columns';
import type { Row } from '../interpretation';
import type { Table } from './header';

const MOST_SAMPLES = 30;

/** What a column holds, as far as it takes to tell what it is. */
export interface Contents {
  position: number;
  heading: string;
  /** The first cells that are not empty. */
  samples: string[];
  filled: number;
  /** Whether it is a Status that says of any session that it was missed. */
  tellsOfAbsence: boolean;
}

export const looksLikeScore = (text: string): boolean =>
  /^(?:\d|[.:]\d|'?[+-]+$|(?:y|n|yes|no|true|false)$)/i.test(text) && !looksLikeDate(text);

export const isSummary = ({ cells }: Row): boolean =>
  /^(?:class |group |grand )?(?:total|average|avg|mean)s?:?$/i.test(cells.find(Boolean) ?? '');

export function holdsScores({ samples }: Contents): boolean {
  const said = samples.filter((text) => !meansNothing(text));
  return said.filter((text) => looksLikeScore(text) || missedReasonOf(text)).length * 2 > said.length;
}

/** The columns with a heading or any content. */
export function contentsOf({ header, body }: Table): Contents[] {
  const columns = new Map<number, Contents>();
  function columnAt(position: number): Contents {
    const heading = header.cells[position] ?? '';
    const tellsOfAbsence =
      columnOf(heading) === 'status' && body.some(({ cells }) => absenceIn(cells[position] ?? ''));
    const column = { position, heading, samples: [], filled: 0, tellsOfAbsence };
    columns.set(position, column);
    return column;
  }
  header.cells.forEach((heading, position) => heading && columnAt(position));
  for (const { cells } of body.filter((row) => !isSummary(row))) {
    cells.forEach((text, position) => {
      if (!text) return;
      const column = columns.get(position) ?? columnAt(position);
      if (column.filled++ < MOST_SAMPLES) column.samples.push(text);
    });
  }
  return [...columns.values()].sort((a, b) => a.position - b.position);
}
