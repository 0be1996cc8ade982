import { groupBy, MOST_OBJECTIVES, plainText, type Objective } from '@iep/domain';
import { areExported, keyOf } from '../lines/keys';
import type { Line } from '../lines/lines';
import { said } from '../lines/stated';
import { refuse } from '../problems';
import type { ValueReader } from './values';

/** Groups rows by their wording, however it is styled, capitalized or spaced. Rows with none come under ''. */
export function byWording(lines: Line[], column: 'goal' | 'objective'): Map<string, Line[]> {
  if (areExported(lines)) return groupBy(lines, (line) => (line[column] ? keyOf(line, `${column}Key`) : ''));
  const texts = new Set(lines.map((line) => line[column]?.value ?? ''));
  const keys = new Map(
    [...texts].map((text) => [
      text,
      plainText(text)
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .replace(/[‘’]/g, "'")
        .replace(/(.)\.$/, '$1'),
    ]),
  );
  return groupBy(lines, (line) => keys.get(line[column]?.value ?? '') ?? '');
}

/** What a goal and an objective each have of their own. */
export function aimOf(lines: Line[], values: ValueReader) {
  const level = (column: 'baseline' | 'target') =>
    said(
      [...new Set(lines.map((line) => line[column]))],
      (mark) => mark && { cell: mark.cell, value: values.level(mark) },
    );
  return {
    baseline: level('baseline'),
    target: level('target'),
    dueDate: said(lines, (line) => line.dueDate),
    status: said(lines, (line) => line.status) ?? 'active',
  };
}

/** A goal's objectives, the one that each line is about, and the lines about the goal itself. */
export function objectivesOf(lines: Line[], values: ValueReader, newId: () => string) {
  const parts = byWording(lines, 'objective');
  const own = parts.get('') ?? [];
  parts.delete('');
  const objectiveIds = new Map<Line, string>();
  const objectives = [...parts.values()].map((part, index): Objective => {
    const stated = part[0]?.objective;
    if (index >= MOST_OBJECTIVES)
      refuse(stated?.cell ?? null, `A goal can have at most ${MOST_OBJECTIVES} objectives.`);
    const id = newId();
    for (const line of part) objectiveIds.set(line, id);
    return { id, text: stated?.value ?? '', ...aimOf(part, values), source: 'manual' };
  });
  return { own, objectives, objectiveIds };
}
