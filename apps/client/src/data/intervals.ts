export const REFRESH_INTERVAL = 60_000;
/** While entries are waiting or the server is away. */
export const CATCH_UP_INTERVAL = 15_000;
