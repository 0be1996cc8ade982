import { CorrectionsReply, ROLE_LABELS, type Correction, type Role } from '@iep/domain';
import { sql } from 'kysely';
import { refusal } from '../http/refusals';
import { route } from '../http/route';
import { correctionsOf, type History } from './corrections';
import { WORDINGS } from './wording';

type Stored = History & { role: Role | null; imported: Correction[] };

const PLAN_TABLES = Object.keys(WORDINGS).filter((table) => table !== 'entries');

/** One statement, so that the history and the rows that it leads up to are of one moment. */
const storedCorrections = (studentId: string) => sql<{ result: Stored }>`
  select json_build_object(
    'role', (select role from app.caseload where student_id = ${studentId}),
    'imported', array(select correction from app.imported_corrections where student_id = ${studentId} order by position),
    'replaced', array(
      select json_build_object('table', table_name, 'previous', previous, 'at', app.instant(replaced_at),
        'by', case
          when replaced_by is null and previous ->> 'link_id' is not null then (previous ->> 'author_label') || ' (by link)'
          when m.display_name not like '%@%' then m.display_name
          else ${JSON.stringify(ROLE_LABELS)}::text::jsonb ->> m.role end)
      from app.history h left join app.members m on (m.student_id, m.user_id) = (h.student_id, h.replaced_by)
      where h.student_id = ${studentId} and table_name in (${sql.join(Object.keys(WORDINGS))}) order by revision),
    'current', array(
      select jsonb_build_object('table', 'entries', 'row', e) from app.entries e where student_id = ${studentId}
        and (missed_reason is not null or id in (select row_id from app.history where student_id = ${studentId}))
      ${sql.join(
        PLAN_TABLES.map(
          (table) =>
            sql`union all select jsonb_build_object('table', ${sql.lit(table)}, 'row', part)
              from ${sql.table(`app.${table}`)} part where student_id = ${studentId}`,
        ),
        sql` `,
      )})
  ) as result, (
    select app.log_download(student_id, 'corrections') from app.caseload where student_id = ${studentId} and role = 'owner')`;

export const correctionsRoute = route({
  method: 'get',
  path: '/api/students/{id}/corrections',
  summary: 'List every edit, deletion and void in a student’s record, in words',
  reply: CorrectionsReply,
  async handle({ ids, asUser }) {
    const { role, imported, ...history } = await asUser(storedCorrections(ids.id));
    if (role !== 'owner') throw refusal(role ? 'not_owner' : 'not_found');
    const corrections = [...imported, ...correctionsOf(history)];
    return { corrections: corrections.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)) };
  },
});
