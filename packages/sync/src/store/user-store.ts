import type { Device } from '../device';

/** What the cache, the queue and the drafts of one signed-in user share. A recording link has one too. */
export interface UserStore {
  device: Device;
  userId: string;
  /** Holds the store's lock during `work`, then publishes whatever it changed. */
  locked<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Like `locked`, but rejects once any tab has signed out or ended the link, so that nothing wiped is written again. */
  whileSignedIn<Result>(work: () => Promise<Result>): Promise<Result>;
}
