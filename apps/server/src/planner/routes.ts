import {
  CalendarInput,
  DeletedReply,
  GroupInput,
  MOST_GROUPS,
  PlannerReply,
  ReportingInput,
  SavedReply,
  type DateRange,
} from '@iep/domain';
import { sql } from 'kysely';
import { asColumns } from '../db/as-columns';
import { route } from '../http/route';

const PLANNER = sql<{ result: PlannerReply }>`
  select json_build_object('cursor', app.planner_cursor(), 'planner', app.planner()) as result`;

const inOrder = (ranges: DateRange[]) =>
  [...ranges].sort((a, b) => a.from.localeCompare(b.from) || a.to.localeCompare(b.to));

export const plannerRoutes = [
  route({
    method: 'get',
    path: '/api/planner',
    summary: 'Read your groups, school calendar and reporting periods',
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
      const calendar = asColumns({ version, breaks: inOrder(breaks) });
      return { id: await asUser(sql`select app.save_calendar(${calendar}) as result`), version };
    },
  }),
  route({
    method: 'put',
    path: '/api/reporting',
    summary: 'Replace your reporting periods and your names for statuses',
    body: ReportingInput,
    reply: SavedReply,
    async handle({ body, asUser }) {
      const reporting = asColumns({ ...body, periods: inOrder(body.periods) });
      return {
        id: await asUser(sql`select app.save_reporting(${reporting}) as result`),
        version: body.version,
      };
    },
  }),
];
