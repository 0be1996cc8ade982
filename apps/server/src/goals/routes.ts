import { DeletedReply, GoalInput, SavedReply } from '@iep/domain';
import { sql } from 'kysely';
import { route } from '../http/route';
import { saveGoal } from './save-goal';

export const goalRoutes = [
  route({
    method: 'put',
    path: '/api/students/{id}/goals/{goalId}',
    summary: 'Add or edit a goal with all of its objectives',
    body: GoalInput,
    reply: SavedReply,
    async handle({ ids, body, asUser }) {
      await asUser((queries) => saveGoal(queries, { studentId: ids.id, goalId: ids.goalId }, body));
      return { id: ids.goalId, version: body.version };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/goals/{goalId}',
    summary: 'Delete a goal that has no entries',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.delete_goal(${ids.id}, ${ids.goalId})`);
      return { id: ids.goalId, deleted: true };
    },
  }),
];
