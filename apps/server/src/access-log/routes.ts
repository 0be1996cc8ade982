import {
  AccessLogQuery,
  AccessLogReply,
  DeviceEventsInput,
  DeviceEventsReply,
  formatNumber,
  MOST_EVENTS_A_PAGE,
  problemOf,
} from '@iep/domain';
import { sql } from 'kysely';
import * as v from 'valibot';
import { finderOf, type TableRow } from '../corrections/corrections';
import { rateLimited } from '../http/rate-limited';
import { invalid } from '../http/refusals';
import { route } from '../http/route';
import { ACTOR_LABELS, eventInWords, type ActorRole, type StoredEvent } from './wording';

const USUAL_PAGE = 50;
/** Room to export a caseload of 500 twenty times. */
const MOST_EVENTS_A_DAY = 10_000;

interface StoredPage {
  events: StoredEvent[];
  parts: TableRow[];
  people: { id: string; name: string | null; role: ActorRole }[];
}

function pageInWords({ events, parts, people }: StoredPage, size: number): AccessLogReply {
  const find = finderOf(parts);
  return {
    events: events.slice(0, size).flatMap((event) => eventInWords(event, find) ?? []),
    next: (events.length > size && events[size - 1]?.key) || null,
    people: people.map((person) => ({ ...person, role: ACTOR_LABELS[person.role] })),
  };
}

export const accessLogRoutes = [
  route({
    method: 'get',
    path: '/api/students/{id}/access-log',
    summary: 'Read a page of who downloaded, viewed, changed, exported or shared a student’s record',
    query: {
      kind: 'Only `downloaded`, `viewed`, `changed`, `exported` or `shared`.',
      person: 'Only what one of `people` did, by id.',
      before: 'The `next` of the previous page.',
      size: `At most this many events: ${USUAL_PAGE} unless given, and up to ${MOST_EVENTS_A_PAGE}.`,
    },
    reply: AccessLogReply,
    async handle({ http, ids, asUser }) {
      const query = v.safeParse(AccessLogQuery, http.req.query());
      if (!query.success) throw invalid(problemOf(query.issues[0]));
      const { kind = null, person = null, before } = query.output;
      const [revision = null, position = null] = before?.split('.') ?? [];
      const size = Number(query.output.size ?? USUAL_PAGE);
      const page = await asUser(sql<{ result: StoredPage }>`
        select app.read_access_log(${ids.id}, ${revision}::text::bigint, ${position}::text::bigint,
          ${kind}, ${person}, ${size + 1}) as result`);
      return pageInWords(page, size);
    },
  }),
  route({
    method: 'put',
    path: '/api/access-events',
    summary: 'Log what you viewed and exported on a device',
    body: DeviceEventsInput,
    reply: DeviceEventsReply,
    async handle({ body: { events }, asUser }) {
      const seconds = await asUser(sql<{ result: number | null }>`
        select app.log_device_events(${JSON.stringify(events)}::text::jsonb, ${MOST_EVENTS_A_DAY}) as result`);
      if (seconds === null) return { received: events.length };
      const limit = `An account can log ${formatNumber(MOST_EVENTS_A_DAY)} views and exports a day.`;
      throw rateLimited(limit, seconds, 'hour');
    },
  }),
];
