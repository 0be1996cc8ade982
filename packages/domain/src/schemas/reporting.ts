/** What goes into a progress report besides the entries, and what is kept of it, as the server sends them. */
import * as v from 'valibot';
import { LANGUAGE_LABELS, namesOf, REPORT_STATUS_LABELS, ROLE_LABELS } from '../vocabulary';

const text = v.string();
const maybeText = v.nullable(text);
const language = v.picklist(namesOf(LANGUAGE_LABELS));
const status = v.picklist(namesOf(REPORT_STATUS_LABELS));

const PeriodSchema = v.object({ name: text, from: text, to: text });
export type ReportingPeriod = v.InferOutput<typeof PeriodSchema>;

/** A case manager's own settings. They travel with each of their students' records. */
export const ReportingSchema = v.object({
  /** In date order. */
  periods: v.array(PeriodSchema),
  /** Only the statuses that were renamed. */
  statusLabels: v.record(status, text),
});
export type Reporting = v.InferOutput<typeof ReportingSchema>;

export const CommentSchema = v.object({
  id: text,
  goalId: text,
  /** It goes into the reports whose dates include this one. */
  date: text,
  text,
  /** Null once the author's account is deleted; the role stays. */
  authorId: maybeText,
  authorRole: v.picklist(namesOf(ROLE_LABELS)),
  /** Who wrote it, when it came in a records package and so has the importer as its author. */
  authorLabel: v.nullish(text),
  version: v.number(),
});
export type GoalComment = v.InferOutput<typeof CommentSchema>;

/** The owner's work on one student's report for one range of dates. */
export const ReviewSchema = v.object({
  id: text,
  from: text,
  to: text,
  language,
  /** A goal that is not listed takes the draft as it stands. */
  goals: v.array(
    v.object({
      goalId: text,
      leftOut: v.boolean(),
      /** Null takes the drafted one, and so follows the data. */
      status: v.nullable(status),
      narrative: maybeText,
      /** The draft that a typed narrative replaced, to tell when its figures may be out of date. */
      typedOver: v.optional(v.object({ language, narrative: text })),
    }),
  ),
  leftOutCommentIds: v.array(text),
  notes: maybeText,
  includeEntryNotes: v.boolean(),
  includeBreakEvidence: v.boolean(),
  /** A digest of the figures, drafts and comments that the owner confirmed. Null while it is work in progress. */
  confirmedDigest: maybeText,
  version: v.number(),
});
export type Review = v.InferOutput<typeof ReviewSchema>;

export const IssuedReportSchema = v.object({
  id: text,
  from: text,
  to: text,
  language,
  issuedAt: text,
  /** The issuer's name on that day. */
  issuedBy: text,
  status: v.picklist(['issued', 'superseded', 'withdrawn']),
  supersedesId: maybeText,
  /** The review's `confirmedDigest` and version, if it came from one. It tells whether that review is issued already. */
  reviewMark: maybeText,
});
export type IssuedReport = v.InferOutput<typeof IssuedReportSchema>;

/** An issued report, exactly as it was sent. `pdf` is base64, and `model` is the report package's to read. */
export const ReportFileReply = v.object({ id: text, fileName: text, pdf: text, model: v.unknown() });
export type ReportFileReply = v.InferOutput<typeof ReportFileReply>;

/** All that a parent is told: each child's name, and the reports that stand. */
export const FamilyReply = v.object({
  children: v.array(
    v.object({
      studentId: text,
      name: text,
      /** Newest first. */
      reports: v.array(v.pick(IssuedReportSchema, ['id', 'from', 'to', 'language', 'issuedAt', 'issuedBy'])),
    }),
  ),
});
export type FamilyReply = v.InferOutput<typeof FamilyReply>;
