/** In milliseconds. Node itself answers 408 and closes the connection for `headers` and `upload`. */
export const TIMEOUTS = {
  headers: 30_000,
  /** For a whole request to arrive. The app gives up at the same time. */
  upload: 120_000,
  /** Between two parts of a body that is not small. */
  stall: 20_000,
  /** For a connection on which nothing moves, as when a reply is never read. */
  silence: 150_000,
};
export type Timeouts = typeof TIMEOUTS;
