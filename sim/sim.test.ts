import { spawnSync } from 'node:child_process';
import { openClient } from '@iep/sync';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { STEPS } from './actions/steps';
import { PLANTED, withFault } from './planted';
import { simulate } from './simulate';
import { openSimDatabase } from './world/database';
import { NETWORK_FAULTS } from './world/network';

const RUNS = 30;
/** Only a search that fails goes this far. */
const MOST_RUNS = 400;
const PATIENCE = 600_000;

let database;
const batch = [];
beforeAll(async () => {
  database = await openSimDatabase();
  for (let seed = 1; seed <= RUNS; seed++) batch.push(await simulate(seed, database, openClient));
}, PATIENCE);
afterAll(() => database.close());

async function firstRun(client, isWanted) {
  for (let seed = 1; seed <= MOST_RUNS; seed++) {
    const result = await simulate(seed, database, client);
    if (isWanted(result)) return result;
  }
}

function command(...args) {
  const options = { encoding: 'utf8' } as const;
  const { status, stdout } = spawnSync(process.execPath, ['--import=tsx', 'sim/run.ts', ...args], options);
  return { status, stdout, lastLine: stdout.trimEnd().split('\n').at(-1) };
}

it('breaks no invariant', () => {
  expect(batch.filter(({ broken }) => broken).map(({ seed, broken }) => ({ seed, ...broken }))).toEqual([]);
});

it(
  'fires every action and fault',
  async () => {
    const unfired = new Set([
      ...STEPS.map(({ name }) => name),
      ...NETWORK_FAULTS,
      ...['server away', 'write refused', 'killed in a write that lands', 'killed in a write that is lost'],
    ]);
    const firesTheLast = ({ fired }) => {
      for (const name of Object.keys(fired)) unfired.delete(name);
      return unfired.size === 0;
    };
    if (!batch.some(firesTheLast)) await firstRun(openClient, firesTheLast);
    expect([...unfired]).toEqual([]);
  },
  PATIENCE,
);

it(
  'gives a seed the same trace in another process and another batch',
  () => {
    const { status, stdout, lastLine } = command('--runs', '3', '--seed', '20', '--workers', '1', '--trace');
    for (const { seed, digest } of batch.slice(19, 22))
      expect(stdout).toContain(`Seed ${seed}, trace ${digest}`);
    expect(new Set(batch.map(({ digest }) => digest)).size).toBe(RUNS);
    expect([status, lastLine]).toEqual([0, '3 passed, 0 failed']);
  },
  PATIENCE,
);

it.each(Object.keys(PLANTED))(
  'catches the planted fault %s',
  async (name) => {
    const result = await firstRun(await withFault(name), ({ broken }) => broken);
    expect(result).toBeDefined();
    expect(result.broken.invariant).not.toBe('nothing crashes');
    expect(
      (batch[result.seed - 1] ?? (await simulate(result.seed, database, openClient))).broken,
    ).toBeUndefined();
  },
  PATIENCE,
);

it(
  'reports a failed run with its trace and the command that replays it',
  async () => {
    const { seed, broken, trace } = await firstRun(await withFault('outage-as-sent'), (run) => run.broken);
    const args = ['--runs', '1', '--seed', String(seed), '--plant', 'outage-as-sent'];
    const { status, stdout, lastLine } = command(...args);
    expect(stdout).toContain(`${trace.join('\n')}\nFAILED seed ${seed}: ${broken.invariant}.`);
    expect(stdout).toContain(`npm run sim -- ${args.join(' ')}`);
    expect([status, lastLine]).toEqual([1, '0 passed, 1 failed']);
  },
  PATIENCE,
);
