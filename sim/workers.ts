import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { RunResult } from './simulate';

const WORKER = fileURLToPath(new URL('worker.ts', import.meta.url));

interface Batch {
  seed: number;
  runs: number;
  workers: number;
  plant?: string;
}

/** Runs the seeds from `seed` upward, each on whichever worker is free. */
export async function runOnWorkers(
  { seed, runs, workers, plant }: Batch,
  report: (result: RunResult) => void,
) {
  let started = 0;
  const work = () =>
    new Promise<void>((resolve, reject) => {
      const worker = fork(WORKER, plant ? [plant] : []);
      let doing = 'starting';
      worker.on('message', (result: RunResult | 'ready') => {
        if (result !== 'ready') report(result);
        if (started === runs) return worker.disconnect();
        doing = `running seed ${seed + started}`;
        worker.send(seed + started++);
      });
      worker.on('exit', (code) =>
        code === 0 ? resolve() : reject(new Error(`A worker died while ${doing}.`)),
      );
    });
  await Promise.all(Array.from({ length: Math.min(workers, runs) }, work));
}
