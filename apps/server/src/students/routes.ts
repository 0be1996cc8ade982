import { DeletedReply, SavedReply, StudentInput } from '@iep/domain';
import { sql } from 'kysely';
import { route } from '../http/route';
import { saveStudent } from './save-student';

export const studentRoutes = [
  route({
    method: 'put',
    path: '/api/students/{id}',
    summary: 'Add a student with their first IEP, or edit both',
    body: StudentInput,
    reply: SavedReply,
    async handle({ ids, body, asUser }) {
      await asUser((queries) => saveStudent(queries, ids.id, body));
      return { id: ids.id, version: body.version };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}',
    summary: 'Delete a student and everything about them',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.delete_student(${ids.id})`);
      return { id: ids.id, deleted: true };
    },
  }),
];
