import * as v from 'valibot';
import type { Queries } from '../db/database';
import { appliedMigrations, knownMigrations } from '../db/migrate';
import { Refusal, refusal } from '../http/refusals';
import { route } from '../http/route';
import { inTime } from '../in-time';

/** Less than a health check usually waits, so that it gets the cause and not a timeout. */
const PATIENCE_MS = 3000;
const Ok = v.object({ status: v.literal('ok') });

const notReady = (message: string) => new Refusal('unavailable', message, { retryAfterSeconds: 1 });
const tooSlow = () => refusal('database_slow');

export async function healthRoutes(owner: Queries, isStopping: () => boolean) {
  const known = (await knownMigrations()).join();
  // Anyone may ask, so those who ask at once share one connection to the database.
  let asking: Promise<string[] | null> | undefined;
  const applied = () => (asking ??= appliedMigrations(owner).finally(() => (asking = undefined)));

  return [
    route({
      method: 'get',
      path: '/api/health',
      summary: 'Check that the server is up',
      reply: Ok,
      handle: () => ({ status: 'ok' }),
    }),
    route({
      method: 'get',
      path: '/api/ready',
      summary: 'Check that the server can take requests',
      reply: Ok,
      async handle() {
        if (isStopping()) throw notReady('The server is stopping.');
        if ((await inTime(applied(), PATIENCE_MS, tooSlow))?.join() !== known)
          throw notReady('The database belongs to another version of the server.');
        return { status: 'ok' };
      },
    }),
  ];
}
