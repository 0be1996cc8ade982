/** Recording links: entries for chosen goals from someone with no account. */
import * as v from 'valibot';
import { MEASURE_NAMES } from '../measures';
import { EntryInput } from './entry-input';
import { Fields, Id, List, RequiredText, WholeNumber } from './fields';
import { IntervalsSchema } from './record';

/** Carries a link's secret. */
export const LINK_HEADER = 'X-Link';
export const LONGEST_LINK_DAYS = 366;

export const LinkInput = Fields({
  iepId: Id,
  /** Who it is for. Only the owner sees it. */
  label: RequiredText({ max: 60 }, 'Say who the link is for.'),
  goalIds: v.pipe(List(Id, 30, 'Choose at most 30 goals.'), v.nonEmpty('Choose at least one goal.')),
  days: WholeNumber(1, LONGEST_LINK_DAYS),
});
export type LinkInput = v.InferOutput<typeof LinkInput>;

/** The server keeps only the secret's hash, so this is the one time that it is shown. */
export const NewLinkReply = v.object({ id: v.string(), secret: v.string(), expiresAt: v.string() });
export type NewLinkReply = v.InferOutput<typeof NewLinkReply>;

export const LinkViewSchema = v.object({
  initials: v.string(),
  iepId: v.string(),
  expiresAt: v.string(),
  goals: v.array(
    v.object({
      id: v.string(),
      title: v.string(),
      instructions: v.nullable(v.string()),
      measure: v.picklist(MEASURE_NAMES),
      unit: v.nullable(v.string()),
      steps: v.array(v.string()),
      intervals: v.nullable(IntervalsSchema),
      tracksPrompts: v.boolean(),
    }),
  ),
});
export type LinkView = v.InferOutput<typeof LinkViewSchema>;

export const RecorderName = RequiredText({ max: 60 }, 'Enter your name.');

/** A link adds scores and notes. Minutes, services and attendance are the team's to record. */
export const LinkEntryInput = Fields({
  recorder: RecorderName,
  entry: v.pipe(
    EntryInput,
    v.check(
      (entry) =>
        entry.version === 1 &&
        entry.goalId !== null &&
        entry.sdiMinutes === 0 &&
        entry.accommodationIds.length === 0 &&
        [entry.objectiveId, entry.serviceId, entry.missedReason].every((field) => field === null),
      'A link can add only a score or a note on one of its goals.',
    ),
  ),
});
export type LinkEntryInput = v.InferOutput<typeof LinkEntryInput>;
