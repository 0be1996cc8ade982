/** What a failed query means, whichever driver threw it. */

const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

/** The reason given to `app.refuse`, or null for any other failure. */
export const refusalReasonOf = (error: unknown): string | null =>
  codeOf(error) === 'IEP01' ? (error as Error).message : null;

export const isDuplicateKey = (error: unknown): boolean => codeOf(error) === '23505';

export const lacksPrivilege = (error: unknown): boolean => codeOf(error) === '42501';

/** Lost connections, timeouts, a full disk, a shutdown, a standby, a deadlock: all worth trying again. */
export const isTemporary = (error: unknown): boolean =>
  /^(08|40|53|55|57|58|25006|CONNECT|QUEUE_TIMEOUT|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)/.test(
    codeOf(error),
  );
