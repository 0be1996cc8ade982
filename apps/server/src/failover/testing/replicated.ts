import postgres from 'postgres';
import { expect, onTestFinished, vi } from 'vitest';
import { findPostgres, startCluster } from '../../testing/postgres-cluster';
import { createDatabase, createOwner } from '../../testing/postgres-databases';

/** So that a killed cluster leaves nothing outside its folder. */
const TUNING = ['dynamic_shared_memory_type=mmap'];

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 60_000, interval: 25 });

function signal(pids: number[], name: NodeJS.Signals) {
  for (const pid of pids) {
    try {
      process.kill(pid, name);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
    }
  }
}

/** One cluster until the test ends, with a superuser's connection to the school's database. */
async function startNode(primaryUrl?: string) {
  const cluster = await startCluster(findPostgres() as string, TUNING, primaryUrl);
  const sql = postgres(cluster.url, { database: 'school', max: 1, backoff: 0.05, onnotice: () => {} });
  const stopped = new Set<number>();
  let isKilled = false;
  onTestFinished(async () => {
    signal([...stopped], 'SIGCONT');
    await sql.end({ timeout: 0 });
    // Only Postgres removes the shared memory that it left.
    if (isKilled) await cluster.resume();
    await cluster.stop();
  });

  function pause(pids: number[]) {
    signal(pids, 'SIGSTOP');
    for (const pid of pids) stopped.add(pid);
    return (name: 'SIGCONT' | 'SIGKILL') => {
      signal(pids, name);
      for (const pid of pids) stopped.delete(pid);
    };
  }
  /** Stops every process. The first goes first, so that it starts no more. */
  async function freeze() {
    await sql`select`;
    const releaseFirst = pause([cluster.pid()]);
    const releaseRest = pause((await sql`select pid from pg_stat_activity`).map(({ pid }) => pid));
    return (name: 'SIGCONT' | 'SIGKILL') => [releaseRest, releaseFirst].forEach((release) => release(name));
  }

  return {
    ...{ url: cluster.url, sql, pause, freeze },
    async kill() {
      (await freeze())('SIGKILL');
      isKilled = true;
      await cluster.halt('SIGKILL');
    },
  };
}

/** An empty database on a primary with a streaming standby, as docs/operating.md sets them up. */
export async function startReplicated(replication: 'sync' | 'async') {
  const primary = await startNode();
  await createOwner(primary.url, 'school');
  const ownerUrl = new URL(await createDatabase(primary.url, { name: 'school', template: 'template0' }));
  const standby = await startNode(primary.url);
  if (replication === 'sync') {
    await primary.sql`alter system set synchronous_standby_names = '*'`;
    await primary.sql`select pg_reload_conf()`;
  }
  await eventually(async () =>
    expect([...(await primary.sql`select state, sync_state from pg_stat_replication`)]).toEqual([
      { state: 'streaming', sync_state: replication },
    ]),
  );
  const hosts = `${ownerUrl.host},${new URL(standby.url).host}`;
  let releaseReceiver: ReturnType<typeof standby.pause> | undefined;

  return {
    primary,
    standby,
    databaseUrl: `${ownerUrl.href.replace(ownerUrl.host, hosts)}?target_session_attrs=primary`,

    /** The commits that are waiting for the standby. */
    waitingCommits: () =>
      primary.sql`select pid, application_name as server from pg_stat_activity where wait_event = 'SyncRep'`,

    /** Lets the standby catch up, then stops it from receiving more. Returns the way to resume. */
    async pauseReplication() {
      const [{ lsn }] = await primary.sql`select pg_current_wal_lsn()::text as lsn`;
      const [{ pid }] = await eventually(async () => {
        const found =
          await standby.sql`select pid from pg_stat_wal_receiver where flushed_lsn >= ${lsn}::pg_lsn`;
        expect(found).toHaveLength(1);
        return found;
      });
      const release = (releaseReceiver = standby.pause([pid]));
      return () => {
        releaseReceiver = undefined;
        release('SIGCONT');
      };
    },

    /** What a paused standby has not read is lost, as on a cut network, and is not left waiting in its socket. */
    async promote() {
      releaseReceiver?.('SIGKILL');
      // Postgres restarts its other processes when one is killed. A query that waited for the promotion could
      // hold it up, by conflicting with what is left to replay.
      await eventually(async () => {
        const asked = await standby.sql`select pg_promote(wait => false) where pg_is_in_recovery()`;
        expect(asked).toHaveLength(0);
      });
    },
  };
}
