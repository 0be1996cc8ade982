/** Runs each seed that it is sent, on a database of its own. */
import { openClient } from '@iep/sync';
import { withFault } from './planted';
import { simulate } from './simulate';
import { openSimDatabase } from './world/database';

const [planted] = process.argv.slice(2);
const client = planted ? await withFault(planted) : openClient;
const database = await openSimDatabase();

process.on('message', async (seed: number) => process.send?.(await simulate(seed, database, client)));
process.on('disconnect', () => process.exit());
process.send?.('ready');
