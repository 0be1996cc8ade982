import type { ImportedReply, ImportRequest } from '@iep/domain';
import { sql, type RawBuilder } from 'kysely';
import { asColumns, columnsOf } from '../db/as-columns';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { pdfBytes } from '../reports/pdf-bytes';
import { lockPlan } from '../students/plan-edits';
import { checkPlan } from './check-plan';

/** Keeps each statement's memory small, however long the file. */
const ENTRIES_AT_ONCE = 1000;

function planOf({ student, entries, corrections, reports, ...request }: ImportRequest) {
  const { label, source, goalsSeen, seenStudentIds, ...parts } = request;
  const lists = Object.entries({ ...parts, reports: reports.map(({ pdf, model, ...report }) => report) });
  return asColumns({
    ...{ label, source, goalsSeen, seenStudentIds, corrections },
    student: student && columnsOf(student),
    ...Object.fromEntries(lists.map(([name, list]) => [name, list.map(columnsOf)])),
  });
}

export async function saveImport(
  queries: Queries,
  importId: string,
  studentId: string,
  request: ImportRequest,
): Promise<ImportedReply> {
  async function call<Result>(work: RawBuilder<unknown>) {
    const { rows } = await sql<{ result: Result }>`select ${work} as result`.execute(queries);
    return rows[0]?.result as Result;
  }

  const { batch, ...reply } = await call<ImportedReply & { batch?: number }>(
    sql`app.begin_import(${importId}, ${studentId}, ${planOf(request)})`,
  );
  if (batch === undefined) return reply;
  const plan = await lockPlan(queries, studentId);
  if (!plan) throw refusal('not_found');
  checkPlan(plan, request);

  for (const [index, { id, fileName, pdf, model }] of request.reports.entries()) {
    const bytes = pdfBytes(pdf, `reports.${index}.pdf`);
    await call(sql`app.import_report_file(${batch}, ${id}, ${fileName}, ${bytes},
      ${JSON.stringify(model)}::text::json)`);
  }
  for (let start = 0; start < request.entries.length; start += ENTRIES_AT_ONCE) {
    const entries = request.entries
      .slice(start, start + ENTRIES_AT_ONCE)
      .map((entry) => ({ ...entry, accommodationIds: [...new Set(entry.accommodationIds)] }));
    // Half of what Postgres would parse is nulls.
    const json = JSON.stringify(entries, (_, value: unknown) => value ?? undefined);
    reply.addedEntries += await call<number>(sql`app.import_entries(${batch}, ${json}::text::json)`);
  }
  return reply;
}
