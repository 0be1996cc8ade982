import type { Device } from '@iep/sync';

/** A phone's app has no reload, and is told nothing when it is killed. */
export const parting: Device['parting'] = undefined;
