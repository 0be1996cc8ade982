import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  ALL_TIME,
  entriesWithin,
  localDateOf,
  type DateRange,
  type Language,
  type ReportOptions,
  type StudentRecord,
} from '@iep/domain';
import { buildReport, fileNamer, reportFileName } from '@iep/report';
import { renderReportOnNode } from '@iep/report/node';
import { fileFailure } from './report-sheet';

/** An end of the range that was not asked for is that of the student's data, or else of their IEPs. */
function rangeFor({ entries, ieps }: StudentRecord, asked: DateRange): DateRange {
  const first = entries[0]?.sessionDate ?? ieps[0]?.startDate ?? asked.from;
  const last = entries.at(-1)?.sessionDate ?? ieps.at(-1)?.endDate ?? asked.to;
  const from = asked.from !== ALL_TIME.from ? asked.from : first < asked.to ? first : asked.to;
  return { from, to: asked.to !== ALL_TIME.to ? asked.to : last > from ? last : from };
}

/** Leaves out the goals of other years' IEPs, unless that would leave none. */
function goalIdsFor({ goals, ieps, entries }: StudentRecord, asked: DateRange): string[] {
  const iepIds = new Set([
    ...ieps
      .filter(({ startDate, endDate }) => startDate <= asked.to && endDate >= asked.from)
      .map(({ id }) => id),
    ...entriesWithin(entries, asked).map(({ iepId }) => iepId),
  ]);
  return goals.filter(({ iepId }) => iepIds.size === 0 || iepIds.has(iepId)).map(({ id }) => id);
}

const NOBODY_NAMED: Record<Language, string> = { en: 'Not given', es: 'No se indica' };

/** Writes one PDF a student, and yields each one's path. */
export async function* writeReports(
  records: StudentRecord[],
  asked: DateRange,
  folder: string,
  language: Language,
) {
  await mkdir(folder, { recursive: true }).catch((error: unknown) => {
    throw fileFailure(`make the folder ${folder}`, error);
  });
  const freeName = fileNamer();
  for (const record of records) {
    const options: ReportOptions = {
      ...rangeFor(record, asked),
      goalIds: goalIdsFor(record, asked),
      notes: null,
      fullName: null,
      includeEntryNotes: false,
      includeBreakEvidence: false,
      language,
    };
    // A sheet that does not say who took the data must not be read as naming the case manager.
    const entries = record.entries.map((entry) => ({
      ...entry,
      authorLabel: entry.authorLabel ?? NOBODY_NAMED[language],
    }));
    const model = buildReport({ ...record, entries }, options, {
      preparedOn: localDateOf(new Date()),
      preparedBy: null,
    });
    const path = join(folder, freeName(reportFileName(model)));
    await writeFile(path, await renderReportOnNode(model), { mode: 0o600 }).catch((error: unknown) => {
      throw fileFailure(`write ${path}`, error);
    });
    yield path;
  }
}
