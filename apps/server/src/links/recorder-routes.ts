import {
  LinkEntryInput,
  linkView,
  LinkViewSchema,
  SavedReply,
  withoutName,
  type EntryInput,
} from '@iep/domain';
import { sql } from 'kysely';
import { asColumns } from '../db/as-columns';
import { rateLimited } from '../http/rate-limited';
import { route } from '../http/route';

type ViewArguments = Parameters<typeof linkView>;

interface LinkSource {
  student: ViewArguments[0];
  goals: ViewArguments[1];
  link: ViewArguments[2];
}

const SOURCE = sql<{ result: LinkSource }>`select app.open_link() as result`;

/** Null for a repeat, which is acknowledged even after the link has ended. */
const sourceOfNewEntry = (id: string, { recordedAt }: EntryInput) => sql<{ result: LinkSource | null }>`
  select case when not app.link_entry_was_saved(${id}) then app.link_source(${recordedAt}::text::timestamptz) end
    as result`;

/** A link shows steps without the student's name. The record calls them what the goal does. */
function withOwnSteps(entry: EntryInput, { student, goals }: LinkSource): EntryInput {
  const own = goals.find(({ id }) => id === entry.goalId)?.steps ?? [];
  const shown = own.map((step) => withoutName(step, student));
  const ownName = (step: string, index: number) =>
    own[shown[index] === step ? index : shown.indexOf(step)] ?? step;
  return { ...entry, steps: entry.steps?.map(ownName) ?? null };
}

export const linkRecorderRoutes = [
  route({
    method: 'get',
    path: '/api/link',
    summary: 'Read what a recording link shows',
    reply: LinkViewSchema,
    async handle({ asLink }) {
      const { student, goals, link } = await asLink(SOURCE);
      return linkView(student, goals, link);
    },
  }),
  route({
    method: 'put',
    path: '/api/link/entries/{entryId}',
    summary: 'Add an entry through a recording link',
    body: LinkEntryInput,
    reply: SavedReply,
    async handle({ ids: { entryId: id }, body: { recorder, entry }, asLink }) {
      const source = entry.steps && (await asLink(sourceOfNewEntry(id, entry)));
      const fields = asColumns(source ? withOwnSteps(entry, source) : entry);
      const secondsToWait = await asLink(
        sql<{ result: number | null }>`select app.save_link_entry(${id}, ${recorder}, ${fields}) as result`,
      );
      if (secondsToWait !== null)
        throw rateLimited('A link can add 500 entries a day.', secondsToWait, 'hour');
      return { id, version: entry.version };
    },
  }),
];
