import type { openClient } from '@iep/sync';
import { createDice } from '../dice';
import { createLedger } from '../model/ledger';
import { createServerModel } from '../model/server-model';
import { createScheduler } from '../scheduler';
import type { SimDatabase } from './database';
import type { SimDevice } from './device';
import { createSchool } from './school';
import { createServer } from './server';
import { createTrace } from './trace';

export type OpenClient = typeof openClient;
export type World = ReturnType<typeof createWorld>;

/** All that one run consists of. */
export function createWorld(seed: number, database: SimDatabase, openClient: OpenClient) {
  const dice = createDice(seed);
  const scheduler = createScheduler();
  const school = createSchool(dice);
  const ledger = createLedger();
  return {
    dice,
    scheduler,
    school,
    database,
    openClient,
    ledger,
    model: createServerModel(school, ledger, scheduler),
    server: createServer(database, school, dice),
    trace: createTrace(scheduler, school),
    devices: [] as SimDevice[],
    /** The share of requests that meet a fault, and when the server is back from a restart. */
    weather: { faultShare: 0, serverBackAt: 0 },
  };
}
