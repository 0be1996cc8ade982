import { expect, onTestFinished, test } from 'vitest';
import { knownMigrations } from '../db/migrate';
import { describeOnPostgres } from '../testing/engines';
import { quietLog } from '../testing/outages';
import { startTestServer } from '../testing/test-server';
import { audit } from './testing/audit';
import { findNginx } from './testing/nginx';
import { eventually, startReplicated } from './testing/replicated';
import { startRecording } from './testing/staff';
import { startTwoServers } from './testing/two-servers';

/** For each device, before, between and after the faults. Setting it also prints the figures. */
const WRITES = Number(process.env.FAILOVER_WRITES ?? 40);
const nginxProgram = findNginx();

/** Holds commits back until some are surely under way. */
async function catchCommits(database) {
  const resume = await database.pauseReplication();
  return eventually(async () => {
    const waiting = await database.waitingCommits();
    expect(waiting.length).toBeGreaterThan(1);
    return { waiting, resume };
  });
}

/** Milliseconds from a fault until the first device, and the last, had a write acknowledged. */
function pauseAfter(fault, { teachers, acknowledged }) {
  const pauses = teachers.map(
    ({ device }) => acknowledged.find((write) => write.device === device && write.at > fault).at - fault,
  );
  return [Math.min(...pauses), Math.max(...pauses)].map(Math.round);
}

describeOnPostgres('teachers who keep recording', { timeout: 300_000 }, () => {
  test.skipIf(!nginxProgram)('lose nothing when a server is killed, and then the primary', async () => {
    const database = await startReplicated('sync');
    const site = await startTwoServers(nginxProgram, database.databaseUrl);
    const ledger = await database.primary.sql`select name, xmin::text from private.migrations order by name`;
    expect(ledger.map(({ name }) => name)).toEqual(await knownMigrations());
    expect(new Set(ledger.map(({ xmin }) => xmin)).size).toBe(1);

    const staff = await startRecording(site);
    await staff.progress(WRITES);
    for (const port of site.servers.keys())
      expect(await site.nginx.log('access')).toMatch(
        new RegExp(`PUT \\S+/entries/\\S+ 200 \\S+ 127.0.0.1:${port}\n`),
      );

    const { waiting, resume } = await catchCommits(database);
    const victim = waiting[0].server;
    const serverKilledAt = performance.now();
    expect(await site.servers.get(victim).kill('SIGKILL')).toBeNull();
    resume();
    await staff.progress(WRITES);
    // The server died with a request in hand, and nginx had the other one answer.
    expect(site.nginx.errors()).toMatch(/while reading response header from upstream.*"(PUT|DELETE) /);
    expect(await site.nginx.log('access')).toMatch(
      new RegExp(`/entries/\\S+ 200 \\S+ 127.0.0.1:${victim}, `),
    );

    const caught = await catchCommits(database);
    await database.primary.kill();
    const primaryKilledAt = performance.now();
    await database.promote();
    const promotedAt = performance.now();
    await staff.progress(WRITES);
    await staff.finish();

    expect(await audit(database.standby.sql, staff)).toEqual({
      lost: [],
      doubled: [],
      neverAcknowledged: [],
      needsAttention: [],
      unlikeWhatWasMeant: [],
      unlikeOnADevice: [],
    });
    if (!process.env.FAILOVER_WRITES) return;
    const until = (time) => staff.acknowledged.filter(({ at }) => at < time).length;
    console.log({
      acknowledgedBy: [serverKilledAt, primaryKilledAt, Infinity].map(until),
      commitsCaught: [waiting.length, caught.waiting.length],
      pauseForServer: pauseAfter(serverKilledAt, staff),
      pauseForPrimary: pauseAfter(primaryKilledAt, staff),
      promotion: Math.round(promotedAt - primaryKilledAt),
    });
  });

  test('lose entries that an asynchronous standby never got, and their devices show it', async () => {
    quietLog();
    const database = await startReplicated('async');
    const server = await startTestServer({ DATABASE_URL: database.databaseUrl });
    onTestFinished(server.stop);
    const staff = await startRecording(server);
    await staff.progress(10);
    await database.pauseReplication();
    await staff.progress(10);
    await database.primary.kill();
    await database.promote();
    await staff.progress(20);
    await staff.finish();

    const { lost, unlikeWhatWasMeant, unlikeOnADevice } = await audit(database.standby.sql, staff);
    expect(lost.length).toBeGreaterThanOrEqual(10 * staff.teachers.length);
    expect(unlikeWhatWasMeant).not.toEqual([]);
    expect(unlikeOnADevice).toEqual([]);
    if (process.env.FAILOVER_WRITES)
      console.log({ acknowledged: staff.acknowledged.length, lost: lost.length });
  });
});
