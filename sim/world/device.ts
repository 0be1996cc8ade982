import type { StoredChange } from '@iep/sync';
import type { SimApp } from './app';
import { createLocks } from './locks';

/** A phone, or a browser whose tabs share its disk, locks and cookie. */
export class SimDevice {
  /** The latest launch in each tab. A phone has one. */
  readonly apps: SimApp[] = [];
  readonly disk = { vaults: new Map<string, Map<string, string>>(), isFull: false };
  readonly locks = createLocks();
  readonly listeners = new Map<(change: StoredChange) => void, SimApp>();
  hasNetwork = true;
  clockOffset = 0;
  cookie: string | null = null;

  constructor(
    readonly name: string,
    readonly kind: 'phone' | 'browser',
  ) {}
}
