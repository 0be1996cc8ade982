import {
  IMPORT_MEGABYTES,
  ImportedReply,
  ImportRequest,
  ImportsReply,
  studentName,
  UndoneReply,
  type Student,
} from '@iep/domain';
import { sql } from 'kysely';
import { route } from '../http/route';
import { saveImport } from './save-import';

type Undone = Omit<UndoneReply, 'id' | 'name'> & Pick<Student, 'firstName' | 'lastInitial'>;

export const importRoutes = [
  route({
    method: 'put',
    path: '/api/imports/{importId}/students/{id}',
    summary: 'Add a student from a file, or add to one, in one transaction',
    body: ImportRequest,
    largeBody: {
      megabytes: IMPORT_MEGABYTES,
      admit: ({ asUser }) => asUser(sql<{ result: undefined }>`select app.require_entitlement()`),
    },
    reply: ImportedReply,
    handle: ({ ids, body, asUser }) => asUser((queries) => saveImport(queries, ids.importId, ids.id, body)),
  }),
  route({
    method: 'delete',
    path: '/api/imports/{importId}/students/{id}',
    summary: 'Undo an import for one student, keeping what people have changed or built on since',
    reply: UndoneReply,
    async handle({ ids, asUser }) {
      const undone = await asUser(
        sql<{ result: Undone }>`select app.undo_import(${ids.importId}, ${ids.id}) as result`,
      );
      return { ...undone, id: ids.id, name: studentName(undone) };
    },
  }),
  route({
    method: 'get',
    path: '/api/imports',
    summary: 'List your latest imports',
    reply: ImportsReply,
    handle: async ({ asUser }) => ({ imports: await asUser(sql`select app.imports() as result`) }),
  }),
];
