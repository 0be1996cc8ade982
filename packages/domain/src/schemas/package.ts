/** What a records package holds besides the student's record. */
import * as v from 'valibot';
import { namesOf } from '../vocabulary';
import { Instant } from './fields';
import { ReportFileReply } from './reporting';

export const CORRECTION_LABELS = {
  edited: 'Edited',
  deleted: 'Deleted',
  restored: 'Restored',
  voided: 'Score voided',
  unvoided: 'Void removed',
};

const Words = v.pipe(
  v.string(),
  v.maxLength(20_000),
  v.check((text) => !/[\0\p{Cs}]/u.test(text), 'Remove the hidden control characters.'),
);

/**
 * One change to something already recorded. It is all words and no ids, so an import keeps it as it is
 * (a row of app.imported_corrections), and it still reads the same when what it names is gone.
 */
export const CorrectionSchema = v.object({
  at: Instant,
  /** A name, or a role when there is none. */
  by: Words,
  action: v.picklist(namesOf(CORRECTION_LABELS)),
  /** Such as "Entry of Mar 1, 2027: Reading fluency". */
  subject: Words,
  /** Null is no value. */
  changes: v.pipe(
    v.array(v.object({ field: Words, before: v.nullable(Words), after: v.nullable(Words) })),
    v.maxLength(200),
  ),
});
export type Correction = v.InferOutput<typeof CorrectionSchema>;

/** Oldest first. */
export const CorrectionsReply = v.object({ corrections: v.array(CorrectionSchema) });

export const PackageExtrasSchema = v.object({
  ...CorrectionsReply.entries,
  /** One for each of the record's `reports`, with the same id. */
  reportFiles: v.array(ReportFileReply),
});
export type PackageExtras = v.InferOutput<typeof PackageExtrasSchema>;
