import { AcceptHandoverInput, DeletedReply, HandoverInput, StudentsReply } from '@iep/domain';
import { sql } from 'kysely';
import { idArray } from '../db/id-array';
import { route } from '../http/route';

export const memberRoutes = [
  route({
    method: 'delete',
    path: '/api/students/{id}/members/{userId}',
    summary: 'Revoke a member, or leave a team',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.remove_member(${ids.id}, ${ids.userId})`);
      return { id: ids.userId, deleted: true };
    },
  }),
  route({
    method: 'put',
    path: '/api/handovers',
    summary: 'Ask a team member to take over students that you own',
    body: HandoverInput,
    reply: StudentsReply,
    async handle({ body: { studentIds, toUserId }, asUser }) {
      await asUser(sql`select app.offer_handover(${idArray(studentIds)}, ${toUserId})`);
      return { studentIds };
    },
  }),
  route({
    method: 'put',
    path: '/api/handovers/accept',
    summary: 'Take over students, as their owner asked',
    body: AcceptHandoverInput,
    reply: StudentsReply,
    async handle({ body: { studentIds }, asUser }) {
      await asUser(sql`select app.accept_handover(${idArray(studentIds)})`);
      return { studentIds };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/handover',
    summary: 'Withdraw or decline a hand-over',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.end_handover(${ids.id})`);
      return { id: ids.id, deleted: true };
    },
  }),
];
