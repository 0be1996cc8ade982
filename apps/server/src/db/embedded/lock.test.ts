import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'vitest';
import { newDataDir, scratchFolder } from '../../testing/engines';
import { spawnServer } from '../../testing/spawn-server';
import { lockStore } from './lock';

const IN_USE = 'Another IEP Tracker is using';

test.concurrent(
  'a second server is refused, even while the first is paused',
  async ({ expect, onTestFinished }) => {
    const env = { DATA_DIR: await newDataDir() };
    const first = await spawnServer({ env });
    onTestFinished(first.stop);
    process.kill(Number(first.pid()), 'SIGSTOP');
    const second = await spawnServer({ env }).then((server) => server.stop(), String);
    process.kill(Number(first.pid()), 'SIGCONT');
    expect(second).toContain(IN_USE);
    expect((await fetch(`${first.url}/api/health`)).status).toBe(200);
  },
);

test.concurrent(
  'a holder whose process id says nothing, as in another container, is refused too',
  async ({ expect }) => {
    const dataDir = await scratchFolder();
    const unlock = await lockStore(dataDir);
    await expect(lockStore(dataDir).finally(unlock)).rejects.toThrow(IN_USE);
  },
);

test.concurrent('a process id from before the computer restarted is ignored', async ({ expect }) => {
  const dataDir = await scratchFolder();
  await writeFile(join(dataDir, 'server.pid'), JSON.stringify({ pid: process.ppid, since: 0 }));
  await expect(lockStore(dataDir).then((unlock) => unlock())).resolves.toBeUndefined();
});
