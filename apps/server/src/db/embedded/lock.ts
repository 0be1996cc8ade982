import { readFile, rm, writeFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { StartupError } from '../../startup-error';

const STALE_MS = 5000;
const PATIENCE_MS = STALE_MS + 3000;

/**
 * A paused or busy server stops refreshing its lock, which then looks abandoned. Its process id tells the
 * two apart, unless the computer has restarted since and the id means something else.
 */
async function isHolderRunning(pidFile: string): Promise<boolean> {
  try {
    const { pid, since } = JSON.parse(await readFile(pidFile, 'utf8')) as { pid: number; since: number };
    return pid !== process.pid && since > Date.now() - uptime() * 1000 && process.kill(pid, 0);
  } catch {
    return false;
  }
}

async function tryLock(dataDir: string) {
  try {
    return await lockfile.lock(dataDir, {
      lockfilePath: join(dataDir, 'server.lock'),
      stale: STALE_MS,
      update: 1000,
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ELOCKED') return null;
    throw error;
  }
}

/** Two processes on one store would lose rows. Waits out a dead holder, and refuses a live one. */
export async function lockStore(dataDir: string): Promise<() => Promise<void>> {
  const pidFile = join(dataDir, 'server.pid');
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(200)) {
    const release = (await isHolderRunning(pidFile)) ? null : await tryLock(dataDir);
    if (!release) continue;
    await writeFile(pidFile, JSON.stringify({ pid: process.pid, since: Date.now() }));
    return async () => {
      await rm(pidFile, { force: true });
      await release();
    };
  }
  throw new StartupError(
    `Another IEP Tracker is using ${dataDir}. Stop it, or set DATA_DIR to another folder. ` +
      `If none is running, delete ${pidFile}.`,
  );
}
