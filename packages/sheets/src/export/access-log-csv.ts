import { ACCESS_KIND_LABELS, type AccessEvent } from '@iep/domain';
import { guardText } from '../cells/guarded-text';
import { CHANGE_HEADINGS, changeRows, timeCell } from './change-rows';
import { csvText } from './csv';

const HEADINGS = ['When (UTC)', 'Received (UTC)', 'Who', 'Role', 'Kind', 'What', ...CHANGE_HEADINGS];

/** One row for each event, or for each field that it changed. */
export function accessLogCsv(events: AccessEvent[]): string {
  const rows = events.flatMap(({ at, receivedAt, name, role, kind, summary, changes }) => {
    const about = [
      timeCell(at),
      timeCell(receivedAt),
      guardText(name),
      role,
      ACCESS_KIND_LABELS[kind],
      guardText(summary),
    ];
    return changeRows(about, changes);
  });
  return csvText([HEADINGS, ...rows]);
}
