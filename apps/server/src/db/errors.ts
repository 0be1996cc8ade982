/** What a failed query means, whichever driver threw it. */

const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

/** The reason given to `app.refuse`, or null for any other failure. */
export const refusalReasonOf = (error: unknown): string | null =>
  codeOf(error) === 'IEP01' ? (error as Error).message : null;

export const isDuplicateKey = (error: unknown): boolean => codeOf(error) === '23505';

export const lacksPrivilege = (error: unknown): boolean => codeOf(error) === '42501';

const OUTAGES = [
  [/^(53100|ENOSPC|EDQUOT)$/, 'database_full'],
  [/^25006$/, 'database_read_only'],
  [/^(57014|QUEUE_TIMEOUT|QUERY_TIMEOUT)$/, 'database_slow'],
  [/^NOT_REPLICATED$/, 'standby_behind'],
  // Lost connections, a shutdown, a deadlock, a lack of memory, a failing disk.
  [
    /^(08|40|53|55|57|58|25P03|CONNECT|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)/,
    'database_down',
  ],
] as const;

/** The reason to give for a failure that is worth trying again, or undefined for any other. */
export const outageOf = (error: unknown) => OUTAGES.find(([codes]) => codes.test(codeOf(error)))?.[1];
