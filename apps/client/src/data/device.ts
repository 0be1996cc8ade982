import type { Device } from '@iep/sync';
import { APP_PLATFORM, APP_VERSION } from '@/platform/app-version';
import { clearSharedFiles } from '@/platform/files';
import { newId } from '@/platform/ids';
import { hasNetwork } from '@/platform/network';
import { parting } from '@/platform/parting';
import { unlocking } from '@/platform/screen-lock';
import { fetchFromServer, sessionKind } from '@/platform/server';
import { openStorage } from '@/platform/storage';
import { lock, tabs } from '@/platform/tabs';

export const openDevice = async (): Promise<Device> => ({
  app: { platform: APP_PLATFORM, version: APP_VERSION },
  storage: await openStorage(),
  lock,
  tabs,
  parting,
  ...unlocking,
  clock: {
    now: () => Date.now(),
    after(milliseconds, callback) {
      const timer = setTimeout(callback, milliseconds);
      return () => clearTimeout(timer);
    },
  },
  newId,
  fetch: fetchFromServer,
  hasNetwork,
  sessionKind,
  clearSharedFiles: async () => clearSharedFiles(),
});
