import * as v from 'valibot';
import { Fields, RequiredText } from './fields';

export const CODE_LENGTH = 6;
export const SHORTEST_PASSWORD = 10;
const LONGEST_PASSWORD = 128;
export const TRIAL_DAYS = 30;

export const Email = v.pipe(
  v.string('Enter your email address.'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your email address.'),
  v.maxLength(254, 'Use at most 254 characters.'),
  // The RFC form, since staff addresses such as o'brien@ fail the simpler check.
  v.rfcEmail('Enter an address like name@school.org.'),
  v.regex(/@.+\./, 'Enter an address like name@school.org.'),
);

const codeMessage = `Enter the ${CODE_LENGTH}-digit code.`;
export const Code = v.pipe(
  v.string(codeMessage),
  v.maxLength(100, codeMessage),
  v.transform((typed) => typed.replace(/[\s-]/g, '')),
  v.digits(codeMessage),
  v.length(CODE_LENGTH, codeMessage),
);

const Password = v.pipe(
  v.string('Enter a password.'),
  v.nonEmpty('Enter a password.'),
  v.maxLength(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters.`),
);
const NewPassword = v.pipe(
  Password,
  v.minLength(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`),
);

export const CodeRequest = Fields({ email: Email });
export type CodeRequest = v.InferOutput<typeof CodeRequest>;

export const CodeSignIn = Fields({ email: Email, code: Code });
export type CodeSignIn = v.InferOutput<typeof CodeSignIn>;

export const PasswordSignIn = Fields({ email: Email, password: Password });
export type PasswordSignIn = v.InferOutput<typeof PasswordSignIn>;

/** Sets a password, first or new, with a fresh code as proof of the address. */
export const PasswordReset = Fields({ email: Email, code: Code, password: NewPassword });
export type PasswordReset = v.InferOutput<typeof PasswordReset>;

export const PasswordChange = Fields({ email: Email, password: Password, newPassword: NewPassword });
export type PasswordChange = v.InferOutput<typeof PasswordChange>;

export const ProfileInput = Fields({ displayName: RequiredText({ max: 60 }, 'Enter your name.') });
export type ProfileInput = v.InferOutput<typeof ProfileInput>;

export const AccountSchema = v.object({
  id: v.string(),
  email: v.string(),
  /** Null until the person has been asked for it, after their first sign-in. */
  displayName: v.nullable(v.string()),
  hasPassword: v.boolean(),
  /** The server requires one of staff, and answers little else until this account has it. */
  needsAuthenticator: v.optional(v.boolean(), false),
  entitlement: v.picklist(['trial', 'active', 'lapsed']),
  /** What gives an active entitlement, or last gave a lapsed one; null for the trial. */
  plan: v.nullable(v.picklist(['monthly', 'yearly', 'license'])),
  /** When the entitlement ends, or ended. */
  entitledUntil: v.string(),
  /** When a subscription is next charged. The entitlement runs a little past that, so that the payment can arrive. */
  renewsAt: v.nullish(v.string()),
  trialEndsAt: v.string(),
  /** `only` has joined as family and never had a student or a team. Such an account is shown no trial or paywall. */
  family: v.nullable(v.picklist(['only', 'also'])),
});
export type Account = v.InferOutput<typeof AccountSchema>;
