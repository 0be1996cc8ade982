import {
  DeviceEventSchema,
  MOST_EVENTS_A_BATCH,
  type DeviceEvent,
  type DocumentKind,
  type ExportAction,
} from '@iep/domain';
import type { Send } from '../api/api';
import { routes } from '../api/routes';
import { coalesce } from '../coalesce';
import type { Device } from '../device';
import { createShelf, type ShelfKind } from '../store/shelf';

/** Outlasts sign-out, as the queue of entries does. */
export const eventsVault = (userId: string) => `events/${userId}`;

const EVENTS: ShelfKind<DeviceEvent> = { prefix: 'event/', format: 1, schema: DeviceEventSchema };

/** Opening a record, or making the same document, again within this time is not logged. The server agrees. */
const ONE_SITTING = 60 * 60 * 1000;

type Deed = { action: 'viewed' } | { action: ExportAction; document: DocumentKind };

export type DeviceEvents = ReturnType<typeof createDeviceEvents>;

/** A user's views and exports on their way to the server. They have their own vault and lock, so no entry waits for them. */
export function createDeviceEvents(device: Device, userId: string, send: Send, isOpen: () => boolean) {
  const vault = eventsVault(userId);
  const shelf = createShelf(device, vault, EVENTS);
  const lastNoted = new Map<string, number>();
  // Once closed, the account may be deleted, and a write would bring its vault back.
  const locked = (work: () => Promise<void>) =>
    device.lock(vault, async () => (isOpen() ? work() : undefined));

  /** Never rejects. Whatever is not acknowledged waits for the next call. */
  const sendAll = coalesce(async () => {
    try {
      await locked(async () => shelf.reread(await shelf.allKeys()));
      const waiting = [...shelf.items.values()].sort((a, b) => a.at.localeCompare(b.at));
      while (waiting.length > 0) {
        const batch = waiting.splice(0, MOST_EVENTS_A_BATCH);
        await send(routes.logEvents(batch));
        await locked(() => shelf.commit(batch.map(({ id }) => [id, null])));
      }
    } catch {
      // Nobody is waiting for these.
    }
  });

  function isRepeat(deed: Deed, studentId: string, now: number) {
    if (deed.action !== 'viewed' && deed.action !== 'made') return false;
    const key = [studentId, ...Object.values(deed)].join();
    if (Math.abs(now - (lastNoted.get(key) ?? -Infinity)) < ONE_SITTING) return true;
    lastNoted.set(key, now);
    return false;
  }

  /** Resolves once stored, and never rejects: with a full disk the events are sent from memory. */
  async function note(deed: Deed, studentIds: string[]) {
    const now = device.clock.now();
    const at = new Date(Math.max(now, 0)).toISOString();
    const events = studentIds
      .filter((studentId) => !isRepeat(deed, studentId, now))
      .map((studentId): [string, DeviceEvent] => {
        const id = device.newId();
        return [id, { id, studentId, at, ...deed }];
      });
    if (events.length === 0) return;
    await locked(() => shelf.commit(events)).catch(() => {
      for (const [id, event] of events) shelf.items.set(id, event);
    });
    void sendAll();
  }

  return { note, sendAll };
}
