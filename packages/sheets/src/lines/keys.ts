import { groupBy, type NonEmpty } from '@iep/domain';
import { refuse } from '../problems';
import type { Line } from './lines';

type Key = 'studentKey' | 'iepKey' | 'goalKey' | 'objectiveKey' | 'serviceKey';

/** An export's keys tell apart what reads alike, such as two students of one name. */
export const areExported = (lines: Line[]): boolean => lines.some((line) => line.source.isExport);

export const keyOf = (line: Line, key: Key): string =>
  line[key]?.value ??
  refuse(line.cell(key), 'Copy this key from a row that it belongs with, or make up a new one.');

export const byKey = <Row extends Line>(lines: Row[], key: Key): NonEmpty<Row>[] => [
  ...groupBy(lines, (line) => keyOf(line, key)).values(),
];
