import * as v from 'valibot';

/** `id` is another student's when the same file has just added that one, as from a second tab. */
export const ImportedReply = v.object({ id: v.string(), addedEntries: v.number() });
export type ImportedReply = v.InferOutput<typeof ImportedReply>;

const ImportSummarySchema = v.object({
  id: v.string(),
  /** Null once any of its students is deleted or handed over, since a file's name may hold a child's. */
  label: v.nullable(v.string()),
  importedAt: v.string(),
  /** What it added. */
  students: v.number(),
  goals: v.number(),
  entries: v.number(),
  /** The students for whom it can still be undone. */
  studentIds: v.array(v.string()),
  isUndone: v.boolean(),
});
export type ImportSummary = v.InferOutput<typeof ImportSummarySchema>;

/** Newest first. */
export const ImportsReply = v.object({ imports: v.array(ImportSummarySchema) });

/** What stayed, because people have changed it or built on it since. */
export const UndoneReply = v.object({
  id: v.string(),
  name: v.string(),
  keptStudent: v.boolean(),
  keptGoals: v.number(),
  keptEntries: v.number(),
  /** Services, accommodations, comments and reports. */
  keptOthers: v.number(),
});
export type UndoneReply = v.InferOutput<typeof UndoneReply>;
