import { CalendarInput, DeletedReply, GroupInput, MOST_GROUPS, PlannerReply, SavedReply } from '@iep/domain';
import { sql } from 'kysely';
import { asColumns } from '../db/as-columns';
import { route } from '../http/route';

const PLANNER = sql<{ result: PlannerReply }>`
  select json_build_object('cursor', app.planner_cursor(), 'planner', app.planner()) as result`;

export const plannerRoutes = [
  route({
    method: 'get',
    path: '/api/planner',
    summary: 'Read your groups and your school calendar',
    reply: PlannerReply,
    handle: ({ asUser }) => asUser(PLANNER),
  }),
  route({
    method: 'put',
    path: '/api/groups/{groupId}',
    summary: 'Add or edit a group and its weekly times',
    body: GroupInput,
    reply: SavedReply,
    async handle({ ids, body, asUser }) {
      await asUser(sql`select app.save_group(${ids.groupId}, ${asColumns(body)}, ${MOST_GROUPS})`);
      return { id: ids.groupId, version: body.version };
    },
  }),
  route({
    method: 'delete',
    path: '/api/groups/{groupId}',
    summary: 'Delete a group',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.delete_group(${ids.groupId})`);
      return { id: ids.groupId, deleted: true };
    },
  }),
  route({
    method: 'put',
    path: '/api/calendar',
    summary: 'Replace the breaks in your school calendar',
    body: CalendarInput,
    reply: SavedReply,
    async handle({ body: { version, breaks }, asUser }) {
      const inOrder = [...breaks].sort((a, b) => a.from.localeCompare(b.from) || a.to.localeCompare(b.to));
      const calendar = asColumns({ version, breaks: inOrder });
      return { id: await asUser(sql`select app.save_calendar(${calendar}) as result`), version };
    },
  }),
];
