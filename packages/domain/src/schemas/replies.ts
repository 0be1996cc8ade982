/** What the API answers. The server writes through these schemas and the app reads through them. */
import * as v from 'valibot';
import { AccountSchema } from './account';
import { EntrySchema, PlanSchema } from './record';
import { ChallengeReply } from './security';

/** Names the account that a request is meant for, since tabs share one cookie. */
export const ACCOUNT_HEADER = 'X-Account';
/** `token` asks a sign-in for a bearer token in place of a cookie. */
export const SESSION_KIND_HEADER = 'X-Session-Kind';

export const ERROR_STATUSES = {
  invalid: 400,
  future_date: 400,
  wrong_credentials: 400,
  signed_out: 401,
  device_signed_out: 401,
  link_ended: 401,
  stale_sign_in: 403,
  needs_authenticator: 403,
  lapsed: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  archived: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const ErrorReply = v.object({
  error: v.object({ code: v.string(), message: v.string(), field: v.optional(v.string()) }),
});
export type ErrorReply = v.InferOutput<typeof ErrorReply>;

export const CodeReply = v.object({ delivery: v.picklist(['email', 'terminal']) });
export type CodeReply = v.InferOutput<typeof CodeReply>;

export const SignInReply = v.object({ account: AccountSchema, token: v.optional(v.string()) });
export type SignInReply = v.InferOutput<typeof SignInReply>;

export const SignInOutcome = v.union([SignInReply, ChallengeReply]);
export type SignInOutcome = v.InferOutput<typeof SignInOutcome>;

/** A cursor is opaque. It changes with the record, the reader's role, and a restore of the store. */
export const CaseloadReply = v.object({
  students: v.array(v.object({ id: v.string(), cursor: v.string() })),
  plannerCursor: v.string(),
});
export type CaseloadReply = v.InferOutput<typeof CaseloadReply>;

export const ChangesReply = v.object({
  cursor: v.string(),
  /** True when this is the whole record, which replaces what the device holds. */
  complete: v.boolean(),
  /** Null when the plan has not changed. */
  plan: v.nullable(PlanSchema),
  entries: v.array(EntrySchema),
  deletedEntryIds: v.array(v.string()),
});
export type ChangesReply = v.InferOutput<typeof ChangesReply>;

/** Acknowledges a write by naming it, which a Wi-Fi sign-in page that answers 200 cannot do. */
export const SavedReply = v.object({
  id: v.string(),
  version: v.number(),
  /** Only for an entry whose version 1 was already stored, and says something else. */
  unread: v.optional(v.literal(true)),
});
export type SavedReply = v.InferOutput<typeof SavedReply>;

/** Acknowledges a change to something that has no version. */
export const DoneReply = v.object({ id: v.string() });

export const DeletedReply = v.object({ id: v.string(), deleted: v.literal(true) });
export type DeletedReply = v.InferOutput<typeof DeletedReply>;
