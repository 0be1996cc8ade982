import type { Notice } from 'postgres';

/**
 * When a commit's wait for the synchronous standby is canceled, Postgres only warns, and reports success for
 * data that a failover would lose. The driver does not say which query a warning belongs to, so every query
 * under way at the time fails.
 */
export function standbyWatch() {
  let canceledWaits = 0;
  return {
    onNotice({ routine }: Notice): void {
      // Unlike the message, this is the same in every language.
      if (routine === 'SyncRepWaitForLSN') canceledWaits++;
    },
    async confirmed<Result>(query: () => PromiseLike<Result>): Promise<Result> {
      const before = canceledWaits;
      const result = await query();
      if (canceledWaits === before) return result;
      throw Object.assign(new Error('The standby has not confirmed a commit.'), { code: 'NOT_REPLICATED' });
    },
  };
}
