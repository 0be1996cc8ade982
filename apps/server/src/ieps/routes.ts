import { DoneReply, IepStatusInput, NextIepInput } from '@iep/domain';
import { route } from '../http/route';
import { setIepStatus, startNextIep } from './life-cycle';

export const iepRoutes = [
  route({
    method: 'put',
    path: '/api/students/{id}/ieps/{iepId}',
    summary: 'Start the next IEP, archiving the previous one and carrying over goals and services',
    body: NextIepInput,
    reply: DoneReply,
    async handle({ ids, body, asUser }) {
      await asUser((queries) => startNextIep(queries, { studentId: ids.id, iepId: ids.iepId }, body));
      return { id: ids.iepId };
    },
  }),
  route({
    method: 'put',
    path: '/api/students/{id}/ieps/{iepId}/status',
    summary: 'Archive or unarchive an IEP',
    body: IepStatusInput,
    reply: DoneReply,
    async handle({ ids, body, asUser }) {
      await asUser((queries) => setIepStatus(queries, { studentId: ids.id, iepId: ids.iepId }, body));
      return { id: ids.iepId };
    },
  }),
];
