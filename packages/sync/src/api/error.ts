import type { ErrorCode } from '@iep/domain';

/** Its message is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode | 'unreachable';
  readonly field?: string;

  constructor(code: ApiError['code'], message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export const unreachable = () =>
  new ApiError('unreachable', 'Can’t reach the server. Check your connection and try again.');

export const hasCode = (error: unknown, ...codes: ApiError['code'][]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** The same request may well succeed in a moment. */
export const isOutage = (error: unknown) => hasCode(error, 'unreachable', 'internal', 'unavailable');

/** The server judged the request itself, and said no. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  !isOutage(error) &&
  !hasCode(error, 'signed_out', 'needs_authenticator', 'rate_limited');
