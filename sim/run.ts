import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { PLANTED } from './planted';
import { runOnWorkers } from './workers';

/** Later failures are listed without their traces. */
const MOST_TRACES = 3;

function refuse(problem: string): never {
  console.error(
    `${problem}\nUsage: npm run sim -- [--runs N] [--seed S] [--workers N] [--trace] [--plant FAULT]`,
  );
  console.error(`Faults: ${Object.keys(PLANTED).join(', ')}`);
  process.exit(2);
}

function readArguments() {
  try {
    return parseArgs({
      options: {
        runs: { type: 'string', default: '100' },
        seed: { type: 'string', default: '1' },
        workers: { type: 'string', default: String(availableParallelism()) },
        trace: { type: 'boolean' },
        plant: { type: 'string' },
      },
    }).values;
  } catch (error) {
    return refuse(error instanceof Error ? error.message : String(error));
  }
}

const options = readArguments();
const { plant } = options;
if (plant !== undefined && !Object.hasOwn(PLANTED, plant)) refuse(`There is no fault named "${plant}".`);

function wholeNumber(name: 'runs' | 'seed' | 'workers', least: number) {
  const text = options[name];
  if (/^\d{1,15}$/.test(text) && Number(text) >= least) return Number(text);
  return refuse(`--${name} takes a whole number from ${least}, of at most 15 digits.`);
}

const [runs, seed, workers] = [wholeNumber('runs', 1), wholeNumber('seed', 0), wholeNumber('workers', 1)];
const fired = new Map<string, number>();
let [passed, failed] = [0, 0];

await runOnWorkers({ seed, runs, workers, plant }, (result) => {
  const { broken, trace, digest } = result;
  for (const [event, count] of Object.entries(result.fired))
    fired.set(event, (fired.get(event) ?? 0) + count);
  if (options.trace || (broken && failed < MOST_TRACES))
    console.log([`Seed ${result.seed}, trace ${digest}`, ...trace].join('\n'));
  if (broken) {
    failed++;
    console.log(`FAILED seed ${result.seed}: ${broken.invariant}. ${broken.detail}`);
    console.log(`  Replay: npm run sim -- --runs 1 --seed ${result.seed}${plant ? ` --plant ${plant}` : ''}`);
  } else passed++;
  if ((passed + failed) % 500 === 0) console.log(`Ran ${passed + failed} of ${runs}…`);
});

for (const [event, count] of [...fired].sort(([a], [b]) => a.localeCompare(b, 'en')))
  console.log(`${String(count).padStart(8)}  ${event}`);
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
