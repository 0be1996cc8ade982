import { sql } from 'kysely';
import type { Queries } from '../../db/database';
import { Refusal } from '../../http/refusals';
import { logFailure } from '../../log';

const HOUR_MS = 3_600_000;

/**
 * Now and every hour, asks about renewals that are due and that no event has told of, as with a broken endpoint or
 * after restoring an older backup. Otherwise people who have paid would turn read-only.
 */
export function watchOverdue(owner: Queries, refresh: (customer: string) => Promise<unknown>) {
  let isStopped = false;

  async function askAboutEach() {
    const overdue = await owner
      .selectFrom('private.stripeCustomers')
      .select('customerId')
      .where(sql<boolean>`renews_at < now()`)
      // The least asked first, so that one that always fails cannot hold up the rest for good.
      .orderBy('lastAsked')
      .execute();
    for (const { customerId } of overdue) if (!isStopped) await refresh(customerId);
  }

  // A refusal has been logged already.
  const round = () =>
    askAboutEach().catch((error: unknown) => {
      if (!(error instanceof Refusal)) logFailure('Checking renewals', error);
    });

  let running = round();
  const timer = setInterval(() => (running = running.then(round)), HOUR_MS);
  return {
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
