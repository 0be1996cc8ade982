/** Who downloaded, viewed, changed, exported or shared a student's record. */
import * as v from 'valibot';
import { namesOf } from '../vocabulary';
import { Fields, Id, Instant } from './fields';
import { CorrectionSchema } from './package';

export const ACCESS_KIND_LABELS = {
  viewed: 'Viewed',
  changed: 'Changed',
  downloaded: 'Downloaded',
  exported: 'Exported',
  shared: 'Shared',
};
export type AccessKind = keyof typeof ACCESS_KIND_LABELS;

/** Every file that can leave the app, as the end of a sentence. */
export const DOCUMENT_LABELS = {
  report: 'a progress report',
  issued_report: 'an issued report',
  reports: 'a file of several students’ reports',
  service_log: 'a service log',
  records_package: 'a records package',
  csv: 'the goals and entries as CSV',
  json: 'the record as JSON',
  link_sheet: 'a recording link’s sheet',
  access_log: 'this history as CSV',
};
export type DocumentKind = keyof typeof DOCUMENT_LABELS;

export const EXPORT_LABELS = { made: 'Made', saved: 'Saved', shared: 'Shared', printed: 'Printed' };
export type ExportAction = keyof typeof EXPORT_LABELS;

export const MOST_EVENTS_A_BATCH = 200;
export const MOST_EVENTS_A_PAGE = 1000;

const ABOUT = { id: Id, studentId: Id, at: Instant };

/** What only a device can know. `at` is by its own clock. */
export const DeviceEventSchema = v.variant('action', [
  v.object({ ...ABOUT, action: v.literal('viewed') }),
  v.object({
    ...ABOUT,
    action: v.picklist(namesOf(EXPORT_LABELS)),
    document: v.picklist(namesOf(DOCUMENT_LABELS)),
  }),
]);
export type DeviceEvent = v.InferOutput<typeof DeviceEventSchema>;

export const DeviceEventsInput = Fields({
  events: v.pipe(
    v.array(DeviceEventSchema, 'Send a list of events.'),
    v.maxLength(MOST_EVENTS_A_BATCH, `Send at most ${MOST_EVENTS_A_BATCH} events at a time.`),
  ),
});

/** Counts the events sent, stored or not, so that it says nothing of any student. */
export const DeviceEventsReply = v.object({ received: v.number() });

export const AccessLogQuery = v.object({
  kind: v.optional(v.picklist(namesOf(ACCESS_KIND_LABELS), 'This is not a kind of event.')),
  person: v.optional(Id),
  before: v.optional(v.pipe(v.string(), v.regex(/^\d{1,15}\.\d{1,15}$/, 'Use the last page’s “next”.'))),
  size: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (size) => /^[1-9]\d*$/.test(size) && Number(size) <= MOST_EVENTS_A_PAGE,
        `Ask for 1 to ${MOST_EVENTS_A_PAGE} events.`,
      ),
    ),
  ),
});
export type AccessLogQuery = v.InferInput<typeof AccessLogQuery>;

const Person = {
  /** Null for someone with no name, or a deleted account. */
  name: v.nullable(v.string()),
  /** In words. */
  role: v.string(),
};

const AccessEventSchema = v.object({
  key: v.string(),
  kind: v.picklist(namesOf(ACCESS_KIND_LABELS)),
  /** By the device's clock for a view, an export or a new entry. */
  at: v.string(),
  receivedAt: v.string(),
  ...Person,
  /** Such as "Edited entry of Mar 1, 2027: Reading fluency". */
  summary: v.string(),
  changes: CorrectionSchema.entries.changes,
});
export type AccessEvent = v.InferOutput<typeof AccessEventSchema>;

export const AccessLogReply = v.object({
  /** The last to reach the server comes first. */
  events: v.array(AccessEventSchema),
  /** The `before` of the next page, or null at the end. A short page need not be the last. */
  next: v.nullable(v.string()),
  /** Whom the log can be filtered by. */
  people: v.array(v.object({ id: v.string(), ...Person })),
});
export type AccessLogReply = v.InferOutput<typeof AccessLogReply>;
