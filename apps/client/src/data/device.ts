import type { Device } from '@iep/sync';
import { APP_PLATFORM, APP_VERSION } from '@/platform/app-version';
import { clearSharedFiles } from '@/platform/files';
import { newId } from '@/platform/ids';
import { hasNetwork } from '@/platform/network';
import { parting } from '@/platform/parting';
import { unlocking } from '@/platform/screen-lock';
import { fetchFrom, openServer, sessionKind } from '@/platform/server';
import { openStorage } from '@/platform/storage';
import { lock, tabs } from '@/platform/tabs';

const deviceFor = async (server: string): Promise<Device> => ({
  app: { platform: APP_PLATFORM, version: APP_VERSION },
  storage: await openStorage(server),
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
  fetch: fetchFrom(server),
  hasNetwork,
  sessionKind,
  clearSharedFiles: async () => clearSharedFiles(),
});

export const openDevice = (): Promise<Device> => openServer().then(deviceFor);
