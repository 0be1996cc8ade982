/** What guards an account beyond its first proof: an authenticator, a school's sign-in, and the list of devices. */
import * as v from 'valibot';
import { Code, CODE_LENGTH } from './account';
import { Fields } from './fields';

export const RECOVERY_CODE_LENGTH = 24;

/** A value that the server made, and the app only hands back. */
const Ticket = v.pipe(v.string('This is required.'), v.maxLength(8192, 'This is too long.'));

/** Answers a right first proof for an account that has an authenticator. */
export const ChallengeReply = v.object({ challenge: v.string() });
export type ChallengeReply = v.InferOutput<typeof ChallengeReply>;

const eitherCode = `Enter the ${CODE_LENGTH}-digit code or a ${RECOVERY_CODE_LENGTH}-character recovery code.`;
export const SecondStep = Fields({
  challenge: Ticket,
  code: v.pipe(
    v.string(eitherCode),
    v.maxLength(100, eitherCode),
    v.transform((typed) => typed.replace(/[\s-]/g, '').toUpperCase()),
    v.regex(new RegExp(`^(\\d{${CODE_LENGTH}}|[A-Z\\d]{${RECOVERY_CODE_LENGTH}})$`), eitherCode),
  ),
});
export type SecondStep = v.InferOutput<typeof SecondStep>;

export const AuthenticatorKeyReply = v.object({ key: v.string(), uri: v.string() });
export type AuthenticatorKeyReply = v.InferOutput<typeof AuthenticatorKeyReply>;

export const AuthenticatorCode = Fields({ code: Code });
export type AuthenticatorCode = v.InferOutput<typeof AuthenticatorCode>;

export const RecoveryCodesReply = v.object({ recoveryCodes: v.array(v.string()) });

const SignedInDevice = v.object({
  id: v.string(),
  /** Such as "Chrome on Windows". */
  name: v.string(),
  kind: v.picklist(['phone', 'tablet', 'computer']),
  firstUsedAt: v.string(),
  lastUsedAt: v.string(),
  isCurrent: v.boolean(),
  /** False once it must sign in again. It may still hold records. */
  hasAccess: v.boolean(),
});
export type SignedInDevice = v.InferOutput<typeof SignedInDevice>;

export const SecurityReply = v.object({
  authenticator: v.nullable(v.object({ recoveryCodesLeft: v.number() })),
  devices: v.array(SignedInDevice),
});
export type SecurityReply = v.InferOutput<typeof SecurityReply>;

export const PROVIDER_NAMES = { google: 'Google', microsoft: 'Microsoft' };
export type Provider = keyof typeof PROVIDER_NAMES;
export const PROVIDERS: Provider[] = ['google', 'microsoft'];

/** Where the browser goes with a provider's answer, which follows a `#`. */
export const PROVIDER_RETURNS = { web: '/sign-in', app: 'iep-tracker://sign-in' };

export const ProvidersReply = v.object({ providers: v.array(v.string()) });

export const ProviderStart = Fields({ provider: v.picklist(PROVIDERS, 'Choose google or microsoft.') });
export type ProviderStart = v.InferOutput<typeof ProviderStart>;

/** The browser opens `url`. The app keeps `attempt`, without which the answer is useless. */
export const ProviderStartReply = v.object({ url: v.string(), attempt: v.string() });
export type ProviderStartReply = v.InferOutput<typeof ProviderStartReply>;

export const ProviderSignIn = Fields({ attempt: Ticket, answer: Ticket });
export type ProviderSignIn = v.InferOutput<typeof ProviderSignIn>;
