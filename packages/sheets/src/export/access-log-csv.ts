import { ACCESS_KIND_LABELS, type AccessEvent } from '@iep/domain';
import { guardText } from '../cells/guarded-text';
import { csvText } from './csv';

const HEADINGS = ['When (UTC)', 'Received (UTC)', 'Who', 'Role', 'Kind', 'What', 'Field', 'Before', 'After'];

const timeCell = (instant: string) => instant.slice(0, 19).replace('T', ' ');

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
    const fields = changes.map(({ field, before, after }) => [field, before, after].map(guardText));
    return (fields.length > 0 ? fields : [[null, null, null]]).map((cells) => [...about, ...cells]);
  });
  return csvText([HEADINGS, ...rows]);
}
