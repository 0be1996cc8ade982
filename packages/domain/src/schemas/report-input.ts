import * as v from 'valibot';
import { DateField, fieldRules, Fields, OptionalText } from './fields';
import { LanguageField, ReportNotes } from './reporting-input';

export const ReportOptions = v.pipe(
  Fields({
    from: DateField,
    to: DateField,
    goalIds: v.array(v.string()),
    notes: ReportNotes,
    /** Printed in place of the short name, and never stored. */
    fullName: OptionalText({ max: 100 }),
    includeEntryNotes: v.optional(v.boolean(), false),
    /** Each goal's level before and after each long break, for deciding on an extended school year. */
    includeBreakEvidence: v.optional(v.boolean(), false),
    language: LanguageField,
  }),
  fieldRules(({ from, to }) => [
    from > to && { field: 'from', message: 'Choose a date on or before the To date.' },
  ]),
);
export type ReportOptions = v.InferOutput<typeof ReportOptions>;
