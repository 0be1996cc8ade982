import type { Lock, StoredChange, Tabs } from '@iep/sync';

export const lock: Lock = async (name, work) => await navigator.locks.request(`iep-tracker/${name}`, work);

const channel = new BroadcastChannel('iep-tracker');

export const tabs: Tabs = {
  tell: (change) => channel.postMessage(change),
  listen(listener) {
    const onMessage = ({ data }: MessageEvent<StoredChange>) => listener(data);
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
