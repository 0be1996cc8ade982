import { createLocalLock, type Tabs } from '@iep/sync';

export const lock = createLocalLock();

/** A phone runs one copy of the app, so there is nobody to tell. */
export const tabs: Tabs = { tell: () => undefined, listen: () => () => undefined };
