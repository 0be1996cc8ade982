import { formatDate, formatHelp, formatNumber, formatScore, type Scale } from '@iep/domain';
import type { ReportEntry } from '../model';
import { WORDS } from '../words';
import { joined, type Cell, type Table } from './blocks';

function entryTable(entries: ReportEntry[], caption: string, outcomeOf: (entry: ReportEntry) => Cell): Table {
  return {
    kind: 'table',
    look: 'ruled',
    columns: [
      { caption: WORDS.date, share: 23 },
      { caption, share: 30 },
      { caption: WORDS.sdiMinutes, share: 15, alignRight: true },
      { caption: WORDS.recordedBy, share: 32 },
    ],
    rows: entries.map((entry) => ({
      cells: [
        { text: formatDate(entry.date) },
        entry.missedReason
          ? { text: WORDS.missedReasons[entry.missedReason], muted: true }
          : outcomeOf(entry),
        { text: formatNumber(entry.sdiMinutes) },
        { text: entry.recordedBy },
      ],
      note: joined('\n', [
        entry.note && WORDS.note(entry.note),
        entry.voidReason && WORDS.voidReason(entry.voidReason),
      ]),
    })),
  };
}

export const scoresTable = (entries: ReportEntry[], scale: Scale): Table =>
  entryTable(entries, WORDS.score, ({ score, voided }) =>
    score.value === null
      ? { text: voided ? WORDS.voided : WORDS.noScore, muted: true }
      : { text: formatScore(scale, score), detail: formatHelp(score) ?? undefined },
  );

export const sessionsTable = (entries: ReportEntry[]): Table =>
  entryTable(entries, WORDS.session, () => ({ text: WORDS.held }));
