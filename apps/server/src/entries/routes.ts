import { DeletedReply, DoneReply, EntryInput, SavedReply, VoidInput } from '@iep/domain';
import { sql } from 'kysely';
import { asColumns } from '../db/as-columns';
import { route } from '../http/route';

export const entryRoutes = [
  route({
    method: 'put',
    path: '/api/students/{id}/entries/{entryId}',
    summary: 'Record an entry, or edit your own',
    body: EntryInput,
    reply: SavedReply,
    async handle({ ids, body, asUser }) {
      // One that is listed twice was still given once.
      const entry = { ...body, accommodationIds: [...new Set(body.accommodationIds)] };
      const unread = await asUser(
        sql`select app.save_entry(${ids.id}, ${ids.entryId}, ${asColumns(entry)}) as result`,
      );
      return { id: ids.entryId, version: body.version, unread: unread || undefined };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/entries/{entryId}',
    summary: 'Delete your own entry',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.delete_entry(${ids.id}, ${ids.entryId})`);
      return { id: ids.entryId, deleted: true };
    },
  }),
  route({
    method: 'put',
    path: '/api/students/{id}/entries/{entryId}/void',
    summary: 'Void an entry’s score, with a reason',
    body: VoidInput,
    reply: DoneReply,
    async handle({ ids, body, asUser }) {
      await asUser(sql`select app.void_entry(${ids.id}, ${ids.entryId}, ${body.reason})`);
      return { id: ids.entryId };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/entries/{entryId}/void',
    summary: 'Let a voided score count again',
    reply: DoneReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.void_entry(${ids.id}, ${ids.entryId}, null)`);
      return { id: ids.entryId };
    },
  }),
];
