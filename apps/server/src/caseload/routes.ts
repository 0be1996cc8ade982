import { CaseloadReply, ChangesReply } from '@iep/domain';
import { sql } from 'kysely';
import { route } from '../http/route';
import { cursorArguments } from './cursor';

const CASELOAD = sql<{ result: string }>`select app.read_caseload()::text as result`;

export const caseloadRoutes = [
  route({
    method: 'get',
    path: '/api/caseload',
    summary: 'List your students, each with the cursor of their record, and your planner’s cursor',
    reply: CaseloadReply,
    verbatim: true,
    etag: true,
    handle: ({ asUser }) => asUser(CASELOAD),
  }),
  route({
    method: 'get',
    path: '/api/students/{id}/changes',
    summary: 'Read a student’s record, or what changed in it',
    query: { since: 'The cursor of the copy that you hold.' },
    reply: ChangesReply,
    verbatim: true,
    empty: 'The cursor is current.',
    handle({ http, ids, asUser }) {
      const since = cursorArguments(http.req.query('since'));
      return asUser(sql`select app.read_changes(${ids.id}, ${since})::text as result`);
    },
  }),
];
