import { randomUUID as newId } from 'node:crypto';
import { anEvent } from '../../access-log/testing/log';
import { columnsOf } from '../../db/as-columns';
import { anEmail, type Person } from '../../testing/api-client';
import { aPdf, MARCH } from '../../testing/reports';
import { plannerVersion } from './samples';
import type { School } from './school';

/** `me` is the caller, or the owner for a caller with no account. `arrange` runs first, past the policies. */
type MakeCall = (school: School, me: Person) => Call | Promise<Call>;
type Call = unknown[] | { arrange: string; args: unknown[] };

const json = (form: object) => JSON.stringify(columnsOf(form));
const list = (...ids: string[]) => `{${ids}}`;
const PDF = Buffer.from(aPdf(), 'base64').toString();
const NO_PARTS = Object.fromEntries(
  'ieps redatedIeps goals measuredGoals objectives services accommodations comments reports corrections'
    .split(' ')
    .map((part) => [part, []]),
);
const asStored = (entry: object) => json({ ...entry, missedMinutes: 0, accommodationIds: [] });

/** Only the transaction that began a batch can add to it. */
async function inOpenBatch({ server, sam }: School, ...args: unknown[]) {
  const [{ id }] = await server.sql`select id from private.import_batches where student_id = ${sam.id}`;
  const arrange = `with gone as (delete from app.report_files where report_id = '${sam.report.id}')
    update private.import_batches set saved_at = now()`;
  return { arrange, args: [id, ...args] };
}

/** Valid arguments for each row of functions.md that takes any. */
export const CALLS: Record<string, MakeCall> = {
  'app.changes': ({ sam }) => [sam.id, null, null],
  'app.read_changes': ({ sam }) => [sam.id, null, null],
  'app.download_in': ({ sam }) => [sam.id, null, null],
  'app.log_download': ({ sam }) => [sam.id, 'record'],
  'app.read_access_log': ({ sam }) => [sam.id, null, null, null, null, 1000],
  'app.log_device_events printing an issued report': ({ sam }) => [
    JSON.stringify([anEvent(sam, { action: 'printed', document: 'issued_report' })]),
    10,
  ],
  'app.plan': ({ sam }) => [sam.id, 'owner'],
  'app.owner_breaks': ({ sam }) => [sam.id],
  'app.owner_reporting': ({ sam }) => [sam.id],
  'app.lock_record': ({ sam }) => [sam.id],
  'app.require_unarchived an archived IEP': ({ sam }) => ({
    arrange: 'update app.ieps set archived_at = now()',
    args: [sam.id, sam.iepId],
  }),
  'app.entry_was_saved their own': ({ sam, writtenBy }, me) => [
    sam.id,
    writtenBy(me).entry.id,
    '{"version": 1}',
  ],
  'app.entry_was_deleted their own': ({ sam, writtenBy }, me) => ({
    arrange: 'update app.entries set deleted_at = now()',
    args: [sam.id, writtenBy(me).entry.id],
  }),
  'app.refuse_entry_change': ({ sam }) => [sam.id, sam.entry.id],

  'app.save_entry': ({ sam }) => [sam.id, newId(), asStored(sam.entry.body)],
  'app.delete_entry their own': ({ sam, writtenBy }, me) => [sam.id, writtenBy(me).entry.id],
  'app.save_comment': ({ sam }) => [sam.id, newId(), json(sam.comment.form), 100],
  'app.delete_comment their own': ({ sam, writtenBy }, me) => [sam.id, writtenBy(me).comment.id],
  'app.void_entry': ({ sam }) => [sam.id, sam.entry.id, 'Wrong probe'],
  'app.delete_goal': ({ sam }) => [sam.id, sam.ids.unusedGoalId],
  'app.delete_service': ({ sam }) => [sam.id, sam.service.id],
  'app.delete_accommodation': ({ sam }) => [sam.id, sam.accommodation.id],
  'app.delete_student': ({ sam }) => [sam.id],
  'app.issue_report': async ({ sam }) => [
    ...[sam.id, newId(), ...(await sam.read()).cursor.split('.')],
    ...[json({ ...MARCH, language: 'en', fileName: 'Report.pdf' }), PDF, '{}', 100],
  ],
  'app.begin_import': ({ sam }) => [newId(), sam.id, json({ source: 'second', ...NO_PARTS })],
  'app.undo_import': ({ sam }) => [sam.ids.importId, sam.id],
  'app.save_review': ({ sam }) => [
    ...[sam.id, sam.review.id],
    json({
      ...sam.review.form,
      version: 2,
      language: 'en',
      leftOutCommentIds: [],
      includeEntryNotes: false,
      includeBreakEvidence: false,
    }),
    100,
  ],
  'app.withdraw_report': ({ sam }) => [sam.id, sam.report.id],
  'app.import_entries the owner’s open import': (school) => inOpenBatch(school, '[]'),
  'app.import_report_file the owner’s open import': (school) =>
    inOpenBatch(school, school.sam.report.id, 'Report.pdf', PDF, '{}'),

  'app.invite': ({ sam }) => [newId(), anEmail(), 'aide', list(sam.id), 'ABCDEFGH', 14],
  'app.mark_invite_emailed': ({ sam }) => ({
    arrange: 'update app.invites set emailed = false',
    args: [sam.invited.id],
  }),
  'app.cancel_invite': ({ sam }) => [sam.id, sam.invited.id],
  'app.accept_invite sent to someone else': ({ sam }) => [sam.invited.code],
  'app.remove_member': ({ sam }) => [sam.id, sam.colleague.id],
  'app.remove_family': ({ sam }) => [sam.id, sam.parent.id],
  'app.offer_handover': ({ sam, callers }) => [list(sam.id), callers.Contributor.person?.id],
  'app.end_handover': ({ sam }) => [sam.id],
  'app.accept_handover offered to a colleague': ({ sam }) => [list(sam.id)],
  'app.create_link': ({ sam }) => [sam.id, newId(), sam.iepId, 'Room 12', list(sam.goalId), 30, 'hash'],
  'app.revoke_link': ({ sam }) => [sam.id, sam.link.id],
  'app.link_entry_was_saved': () => [newId()],
  'app.save_link_entry': ({ sam }) => [newId(), 'Ms. Ortiz', json(sam.link.anEntry().body)],

  'app.set_display_name': () => ['Dana'],
  'app.instant': () => ['2025-03-10'],
  'app.save_calendar': (school, me) => [json({ version: plannerVersion(school, me), breaks: [] })],
  'app.save_reporting': (school, me) => [
    json({ version: plannerVersion(school, me), periods: [], statusLabels: {} }),
  ],
  'app.save_group': ({ sam }) => [newId(), json(sam.group.form), 100],
  'app.delete_group the owner’s': ({ sam }) => [sam.group.id],
  'app.refuse': () => ['conflict'],
};
