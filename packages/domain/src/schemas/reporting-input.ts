import * as v from 'valibot';
import { LANGUAGE_LABELS, namesOf, REPORT_STATUS_LABELS } from '../vocabulary';
import { DateField, fieldRules, Fields, Id, Optional, OptionalText, RequiredText, Version } from './fields';

export const NARRATIVE_LIMIT = 2000;
export const COMMENT_LIMIT = 1000;
/** These two are for one student. The second also limits reviews. */
export const MOST_COMMENTS = 1000;
export const MOST_REPORTS = 500;
export const LARGEST_REPORT_BYTES = 8_000_000;

const Flag = v.optional(v.boolean('Use true or false.'), false);
const Status = v.picklist(namesOf(REPORT_STATUS_LABELS), 'Choose a status.');
export const LanguageField = v.optional(
  v.picklist(namesOf(LANGUAGE_LABELS), 'Choose English or Spanish.'),
  'en',
);
const inOrder = ({ from, to }: { from: string; to: string }) => [
  to < from && { field: 'to', message: 'Choose a date on or after the first day.' },
];

export const PeriodInput = v.pipe(
  Fields({ name: RequiredText({ max: 60 }, 'Name this period.'), from: DateField, to: DateField }),
  fieldRules((period) => inOrder(period)),
);

export const ReportingInput = v.pipe(
  Fields({
    version: Version,
    periods: v.pipe(v.array(PeriodInput, 'Send a list.'), v.maxLength(100, 'Keep at most 100 periods.')),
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

export const ReviewInput = v.pipe(
  Fields({
    version: Version,
    from: DateField,
    to: DateField,
    language: LanguageField,
    goals: v.pipe(
      v.array(
        Fields({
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
        }),
        'Send a list.',
      ),
      v.maxLength(200, 'A report can have at most 200 goals.'),
    ),
    leftOutCommentIds: v.optional(
      v.pipe(v.array(Id, 'Send a list.'), v.maxLength(500, 'Send at most 500.')),
      [],
    ),
    notes: OptionalText({ max: 4000, multiline: true }),
    includeEntryNotes: Flag,
    includeBreakEvidence: Flag,
    confirmedDigest: OptionalText({ max: 100 }),
  }),
  fieldRules((review) => inOrder(review)),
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
  fieldRules((report) => inOrder(report)),
);
export type IssueInput = v.InferOutput<typeof IssueInput>;
