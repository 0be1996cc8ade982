import { DeletedReply, DoneReply, IssueInput, MOST_REPORTS, ReportFileReply, type Role } from '@iep/domain';
import { sql } from 'kysely';
import { cursorArguments } from '../caseload/cursor';
import { asColumns } from '../db/as-columns';
import { refusal } from '../http/refusals';
import { route } from '../http/route';
import { pdfBytes } from './pdf-bytes';

/** The largest PDF as base64, and room for its model. */
const REPORT_MEGABYTES = 16;

export function issuedReportRoutes(onIssued?: () => void) {
  return [
    route({
      method: 'put',
      path: '/api/students/{id}/reports/{reportId}',
      summary: 'Issue a report, which freezes it and shows it to the student’s family',
      body: IssueInput,
      largeBody: {
        megabytes: REPORT_MEGABYTES,
        async admit({ ids, asUser }) {
          const role = await asUser(
            sql<{
              result: Role | undefined;
            }>`select role as result from app.caseload where student_id = ${ids.id}`,
          );
          if (role !== 'owner') throw refusal(role ? 'not_owner' : 'not_found');
        },
      },
      reply: DoneReply,
      async handle({ ids, body: { cursor, pdf, model, ...fields }, asUser }) {
        await asUser(sql`
          select app.issue_report(${ids.id}, ${ids.reportId}, ${cursorArguments(cursor)}, ${asColumns(fields)},
            ${pdfBytes(pdf, 'pdf')}, ${JSON.stringify(model)}::text::json, ${MOST_REPORTS})`);
        onIssued?.();
        return { id: ids.reportId };
      },
    }),
    route({
      method: 'delete',
      path: '/api/students/{id}/reports/{reportId}',
      summary: 'Withdraw an issued report, so that family no longer see it',
      reply: DeletedReply,
      async handle({ ids, asUser }) {
        await asUser(sql`select app.withdraw_report(${ids.id}, ${ids.reportId})`);
        return { id: ids.reportId, deleted: true };
      },
    }),
    route({
      method: 'get',
      path: '/api/students/{id}/reports/{reportId}',
      summary: 'Read an issued report',
      reply: ReportFileReply,
      async handle({ ids, asUser }) {
        // Postgres breaks base64 into lines.
        const file = await asUser(sql<{ result: ReportFileReply | undefined }>`
          select json_build_object('id', report_id, 'fileName', file_name, 'model', model,
            'pdf', replace(encode(pdf, 'base64'), chr(10), '')) as result,
            app.log_download(student_id, 'report', report_id)
          from app.report_files where student_id = ${ids.id} and report_id = ${ids.reportId}`);
        if (!file) throw refusal('not_found');
        return file;
      },
    }),
  ];
}
