import { DeletedReply, FamilyReply, studentName, type Student } from '@iep/domain';
import { sql } from 'kysely';
import { route } from '../http/route';

type Child = Omit<FamilyReply['children'][number], 'name'> & Pick<Student, 'firstName' | 'lastInitial'>;

// The policies would show more than `issued` to a parent who is also on the team.
const CHILDREN = sql<{ result: Child[] }>`
  select coalesce(json_agg(child), '[]') as result from (
    select c.id as "studentId", first_name as "firstName", last_initial as "lastInitial",
      array(
        select to_json(r) from (
          select id, "from", "to", language, app.instant(issued_at) as "issuedAt", issued_by as "issuedBy"
          from app.reports where student_id = c.id and status = 'issued' order by revision desc) r) as reports
    from app.children() c order by first_name, c.id) child`;

export const familyRoutes = [
  route({
    method: 'get',
    path: '/api/family',
    summary: 'List your children, each with their issued reports',
    reply: FamilyReply,
    async handle({ asUser }) {
      const children = await asUser(CHILDREN);
      return { children: children.map((child) => ({ ...child, name: studentName(child) })) };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/family/{userId}',
    summary: 'End a parent’s access to a student’s reports, or your own',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.remove_family(${ids.id}, ${ids.userId})`);
      return { id: ids.userId, deleted: true };
    },
  }),
];
