import { VersionReply } from '@iep/domain';
import lt from 'semver/functions/lt';
import valid from 'semver/functions/valid';
import * as v from 'valibot';
import { createApi } from './api/api';
import { routes } from './api/routes';
import { coalesce } from './coalesce';
import type { Device } from './device';
import { createObservable, type Observable } from './observable';
import { createShelf, DEVICE_VAULT, STORE_LOCK, type ShelfKind } from './store/shelf';

const CHECK_EVERY = 24 * 60 * 60 * 1000;

const Known = v.object({ reply: VersionReply, checkedAt: v.number(), dismissed: v.nullable(v.string()) });
type Known = v.InferOutput<typeof Known>;
const VERSIONS: ShelfKind<Known> = { prefix: 'version/', format: 1, schema: Known };
const KEY = 'last';

export interface UpdateStatus {
  kind: 'none' | 'optional' | 'required';
  latest: string | null;
  updateUrl: string | null;
}

export const NO_UPDATE: UpdateStatus = { kind: 'none', latest: null, updateUrl: null };

function statusOf(
  { reply: { latest, minimum, updateUrl }, dismissed }: Known,
  installed: string,
): UpdateStatus {
  const isNewer = (version: string | null) =>
    version !== null && valid(version) !== null && lt(installed, version);
  if (isNewer(minimum)) return { kind: 'required', latest: isNewer(latest) ? latest : minimum, updateUrl };
  return { kind: isNewer(latest) && latest !== dismissed ? 'optional' : 'none', latest, updateUrl };
}

/** Whether this version of the app may go on. It belongs to the device, whoever is signed in. */
export function createUpdates(device: Device) {
  const shelf = createShelf(device, DEVICE_VAULT, VERSIONS);
  const api = createApi(device, () => ({}));
  const status = createObservable(NO_UPDATE);
  let wasAnswered = false;

  function show(known: Known | undefined) {
    if (known) status.set(statusOf(known, device.app.version));
  }

  /** The caller holds the store's lock. */
  async function load() {
    await shelf.reread([KEY]);
    show(shelf.items.get(KEY));
  }

  /** Starts from what is on disk, since another tab may have changed it. */
  const update = (next: (known: Known | undefined) => Known | undefined) =>
    device.lock(STORE_LOCK, async () => {
      await shelf.reread([KEY]);
      const known = next(shelf.items.get(KEY));
      if (known) await shelf.keep(KEY, known);
      show(known);
    });

  async function ask() {
    const reply = await api.send(routes.version(device.app.platform));
    wasAnswered = true;
    await update((known) => ({ reply, checkedAt: device.clock.now(), dismissed: known?.dismissed ?? null }));
  }

  async function askIfDue() {
    await device.lock(STORE_LOCK, load);
    const known = shelf.items.get(KEY);
    const isRecent = known && Math.abs(device.clock.now() - known.checkedAt) < CHECK_EVERY;
    // A blocked app asks at each launch, in case the minimum was a mistake.
    if (!isRecent || (status.get().kind === 'required' && !wasAnswered)) await ask();
  }

  return {
    status: status as Observable<UpdateStatus>,
    /** Asks the server if a check is due. Never rejects. */
    check: coalesce(() => askIfDue().catch(() => undefined)),
    /** Asks whether or not a check is due. Never rejects. */
    checkNow: () => ask().catch(() => undefined),
    dismiss() {
      const { latest } = status.get();
      return update((known) => known && { ...known, dismissed: latest }).catch(() => undefined);
    },
    load,
    close: api.close,
  };
}
