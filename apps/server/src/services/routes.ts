import { AccommodationInput, DeletedReply, SavedReply, ServiceInput } from '@iep/domain';
import { sql } from 'kysely';
import { route } from '../http/route';
import { saveListed } from './save-listed';

export const serviceRoutes = [
  route({
    method: 'put',
    path: '/api/students/{id}/services/{serviceId}',
    summary: 'Add or edit a service',
    body: ServiceInput,
    reply: SavedReply,
    async handle({ ids: { id: studentId, serviceId: id }, body, asUser }) {
      await asUser((queries) => saveListed(queries, 'services', { studentId, id }, body));
      return { id, version: body.version };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/services/{serviceId}',
    summary: 'Delete a service that has no entries',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.delete_service(${ids.id}, ${ids.serviceId})`);
      return { id: ids.serviceId, deleted: true };
    },
  }),
  route({
    method: 'put',
    path: '/api/students/{id}/accommodations/{accommodationId}',
    summary: 'Add, edit or retire an accommodation',
    body: AccommodationInput,
    reply: SavedReply,
    async handle({ ids: { id: studentId, accommodationId: id }, body, asUser }) {
      await asUser((queries) => saveListed(queries, 'accommodations', { studentId, id }, body));
      return { id, version: body.version };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/accommodations/{accommodationId}',
    summary: 'Delete an accommodation that no entry names',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.delete_accommodation(${ids.id}, ${ids.accommodationId})`);
      return { id: ids.accommodationId, deleted: true };
    },
  }),
];
