import { formatNumber, type Scale } from '@iep/domain';
import type { ReportEntry } from '../model';
import type { Words } from '../words';
import { joined, type Cell, type Table } from './blocks';

function entryTable(
  entries: ReportEntry[],
  words: Words,
  caption: string,
  outcomeOf: (entry: ReportEntry) => Cell,
): Table {
  return {
    kind: 'table',
    look: 'ruled',
    columns: [
      { caption: words.date, share: 23 },
      { caption, share: 30 },
      { caption: words.sdiMinutes, share: 15, alignRight: true },
      { caption: words.recordedBy, share: 32 },
    ],
    rows: entries.map((entry) => ({
      cells: [
        { text: words.format.date(entry.date) },
        entry.missedReason
          ? { text: words.missedReasons[entry.missedReason], muted: true, detail: entry.service ?? undefined }
          : outcomeOf(entry),
        { text: formatNumber(entry.sdiMinutes) },
        { text: entry.recordedBy },
      ],
      note: joined('\n', [
        joined(' ', [
          entry.missedMinutes > 0 && words.minutesMissed(entry.missedMinutes),
          ...entry.madeUp.map(({ minutes, date }) => words.madeUpOn(minutes, words.format.date(date))),
          ...entry.makesUp.map(({ minutes, date }) => words.makesUp(minutes, words.format.date(date))),
        ]),
        entry.note && words.note(entry.note),
        entry.voidReason && words.voidReason(entry.voidReason),
      ]),
    })),
  };
}

export const scoresTable = (entries: ReportEntry[], scale: Scale, words: Words): Table =>
  entryTable(entries, words, words.score, ({ score, voided }) =>
    score.value === null
      ? { text: voided ? words.voided : words.noScore, muted: true }
      : { text: words.format.score(scale, score), detail: words.format.help(score) ?? undefined },
  );

export const sessionsTable = (entries: ReportEntry[], words: Words): Table =>
  entryTable(entries, words, words.session, ({ service }) => ({
    text: words.held,
    detail: service ?? undefined,
  }));
