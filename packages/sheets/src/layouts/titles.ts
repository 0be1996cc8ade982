/** What a tab says once, in its name or above its headings, in place of a column. */
import { columnOf, GOAL_COLUMNS, STUDENT_COLUMNS, type Column } from '../columns';
import type { Cell, Row } from '../interpretation';
import { splitAtLabels } from './labels';

export type Given = Partial<Record<Column, Cell>>;

const LABELED = new Set<Column | undefined>([...STUDENT_COLUMNS, ...GOAL_COLUMNS]);
const LONGEST_TITLE = 200;

/** “Student: Sam Kim” in one cell, among other labels in it, or across two. */
export function labeledIn(tab: string, { number, cells }: Row): Given {
  const given: Given = {};
  const filled = [...cells.entries()].flatMap(([position, text]) =>
    text ? splitAtLabels(text).map((fact) => [position, fact] as const) : [],
  );
  for (let at = 0; at < filled.length; at++) {
    const [position = 0, text = ''] = filled[at] ?? [];
    const [, label = '', rest] = /^([^:]{1,40})(?::\s*(.*))?$/s.exec(text) ?? [];
    const column = columnOf(label);
    if (!column || !LABELED.has(column)) continue;
    const [valueAt, value = ''] = rest ? [position, rest] : (filled[at + 1] ?? []);
    if (valueAt === undefined || (!rest && /^[^:\d]{1,40}:/.test(value))) continue;
    given[column] = { tab, row: number, position: valueAt, column: label, text: value };
    if (!rest) at++;
  }
  return given;
}

const NOT_A_NAME = new Set(
  `data sheet sheets datasheet tab table page copy new old blank template example sample summary overview master
  all of for and the my form responses iep goal goals objective objectives progress monitoring tracking tracker
  collection log record records report scores probes notes instructions student students roster caseload class
  list group minutes service services weekly daily monthly quarter semester term week year fall winter spring
  summer january february march july september october november december reading writing math ela speech
  language behavior social skills fluency comprehension spelling phonics sight words articulation motor fine
  gross ot pt slp life attendance special education resource dob born age`.split(/\s+/),
);
const NOT_A_CHILD =
  /\b(?:mrs?|ms|miss|mx|dr|teacher|school|elementary|middle|high|academy|district|room|grade)\b/i;
const NAME = /^(?:\p{L}[\p{L}\p{M}'’-]*\.?,? ?){1,4}$/u;

/** "Sam Kim" from "Sam Kim’s reading data - spring 2026". */
function nameIn(title: string): string | undefined {
  if (title.length > LONGEST_TITLE || /^[^:]*(?:teacher|manager|provider|by):/i.test(title)) return undefined;
  return title
    .split(/\s[-–—]\s|[:|()_–—]/)
    .filter((part) => !NOT_A_CHILD.test(part))
    .map((part) =>
      part
        .replace(/['’]s\b/i, '')
        .split(/\s+/)
        .filter((word) => word && !/\d/.test(word) && !NOT_A_NAME.has(word.toLowerCase()))
        .join(' '),
    )
    .find(
      (name) =>
        name.split(' ').every((word) => NAME.test(word) && word.length < 25) && name.split(' ').length <= 4,
    );
}

/** A title is taken for a name only when it has two words or more, both capitalized. */
export function studentInTitle(tab: string, { number, cells }: Row): Cell | undefined {
  const position = cells.findIndex(Boolean);
  const title = cells[position] ?? '';
  const text = columnOf(title.split(':')[0] ?? '') ? undefined : nameIn(title);
  return text && /^\p{Lu}.* \p{Lu}/u.test(text)
    ? { tab, row: number, position, column: 'title', text }
    : undefined;
}

/** Whom a tab with no column for students is about. */
export function studentOfTab(tab: string, titles: Row[], chosen?: string): Cell | undefined {
  const cellOf = (text?: string) =>
    text ? { tab, row: 1, position: null, column: 'name of the tab', text } : undefined;
  const named = cellOf(nameIn(tab));
  return (
    cellOf(chosen?.trim()) ??
    titles.map((row) => labeledIn(tab, row).student).find(Boolean) ??
    (named?.text.includes(' ') ? named : undefined) ??
    titles.map((row) => studentInTitle(tab, row)).find(Boolean) ??
    named
  );
}
