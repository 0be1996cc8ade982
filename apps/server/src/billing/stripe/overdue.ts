import { sql } from 'kysely';
import type { Queries } from '../../db/database';
import { Refusal } from '../../http/refusals';
import { logFailure } from '../../log';

const HOUR_MS = 3_600_000;

/** A refusal has been logged already. */
function note(error: unknown): void {
  if (!(error instanceof Refusal)) logFailure('Checking renewals', error);
}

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
      .orderBy(sql`renews_at`)
      .execute();
    for (const { customerId } of overdue) if (!isStopped) await refresh(customerId).catch(note);
  }

  const round = () => askAboutEach().catch(note);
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
