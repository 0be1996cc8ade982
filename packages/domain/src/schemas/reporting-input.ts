import * as v from 'valibot';
import { LANGUAGE_LABELS, namesOf, REPORT_STATUS_LABELS } from '../vocabulary';
import {
  DateField,
  fieldRules,
  Fields,
  Flag,
  Id,
  List,
  Optional,
  OptionalText,
  rangeProblem,
  RequiredText,
  Version,
} from './fields';

const NARRATIVE_LIMIT = 2000;
const COMMENT_LIMIT = 1000;
/** These two are for one student. The second also limits reviews. */
export const MOST_COMMENTS = 1000;
export const MOST_REPORTS = 500;
export const LARGEST_REPORT_BYTES = 8_000_000;

const Status = v.picklist(namesOf(REPORT_STATUS_LABELS), 'Choose a status.');
export const ReportNotes = OptionalText({ max: 4000, multiline: true });
export const LanguageField = v.optional(
  v.picklist(namesOf(LANGUAGE_LABELS), 'Choose English or Spanish.'),
  'en',
);

export const PeriodInput = v.pipe(
  Fields({ name: RequiredText({ max: 60 }, 'Name this period.'), from: DateField, to: DateField }),
  fieldRules((period) => [rangeProblem(period)]),
);

export const ReportingInput = v.pipe(
  Fields({
    version: Version,
    periods: List(PeriodInput, 100, 'Keep at most 100 periods.'),
    statusLabels: v.record(Status, RequiredText({ max: 40 }, 'Name this status.'), 'Send an object.'),
  }),
  fieldRules(({ statusLabels }) => {
    const labels = Object.entries({ ...REPORT_STATUS_LABELS, ...statusLabels });
    return Object.entries(statusLabels).map(
      ([status, label]) =>
        labels.some(([other, taken]) => other !== status && taken.toLowerCase() === label.toLowerCase()) && {
          field: `statusLabels.${status}`,
          message: 'Another status has this name.',
        },
    );
  }),
);
export type ReportingInput = v.InferOutput<typeof ReportingInput>;

export const CommentInput = Fields({
  version: Version,
  goalId: Id,
  date: DateField,
  text: RequiredText({ max: COMMENT_LIMIT, multiline: true }, 'Write your comment.'),
});
export type CommentInput = v.InferOutput<typeof CommentInput>;

const GoalReview = Fields({
  goalId: Id,
  leftOut: Flag,
  status: Optional(Status),
  narrative: OptionalText({ max: NARRATIVE_LIMIT, multiline: true }),
  typedOver: v.optional(
    Fields({
      language: LanguageField,
      narrative: RequiredText({ max: 2 * NARRATIVE_LIMIT, multiline: true }, 'Send the draft.'),
    }),
  ),
});

export const ReviewInput = v.pipe(
  Fields({
    version: Version,
    from: DateField,
    to: DateField,
    language: LanguageField,
    goals: List(GoalReview, 200, 'A report can have at most 200 goals.'),
    leftOutCommentIds: v.optional(List(Id, 500, 'Send at most 500.'), []),
    notes: ReportNotes,
    includeEntryNotes: Flag,
    includeBreakEvidence: Flag,
    confirmedDigest: OptionalText({ max: 100 }),
  }),
  fieldRules((review) => [rangeProblem(review)]),
);
export type ReviewInput = v.InferOutput<typeof ReviewInput>;

export const IssueInput = v.pipe(
  Fields({
    from: DateField,
    to: DateField,
    language: LanguageField,
    /** The record's cursor when the report was made. The server refuses one made from an older copy. */
    cursor: RequiredText({ max: 200 }, 'Send the record’s cursor.'),
    supersedesId: Optional(Id),
    reviewMark: OptionalText({ max: 200 }),
    fileName: RequiredText({ max: 250 }, 'Name the file.'),
    pdf: v.pipe(
      v.string('Send the PDF as base64.'),
      v.maxLength(
        Math.ceil(LARGEST_REPORT_BYTES / 3) * 4,
        'A report can be at most 8 MB. Choose fewer dates or goals.',
      ),
      v.startsWith('JVBERi0', 'This is not a PDF.'),
    ),
    model: v.looseObject({ format: Version }, 'Send the report’s model.'),
  }),
  fieldRules((report) => [rangeProblem(report)]),
);
export type IssueInput = v.InferOutput<typeof IssueInput>;
