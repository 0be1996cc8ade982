/** What a device holds about one recording link, apart from its entries. */
import { LinkViewSchema, type LinkView } from '@iep/domain';
import * as v from 'valibot';
import { ApiError } from '../api/error';
import type { Device } from '../device';
import { createDrafts, wipeDrafts } from '../drafts';
import { cacheVault, createShelf, type ShelfKind } from '../store/shelf';
import type { UserStore } from '../store/user-store';

/** The vault that lists the links opened here, and the lock that stands for the store's in all of them. */
export const LINKS = 'links';

/** Its key is a random id, which names the link's vaults as a user's id names theirs. */
const Listing = v.object({
  secret: v.string(),
  /** Null until the server has answered. */
  status: v.nullable(v.picklist(['ready', 'paused', 'ended'])),
});
type Listing = v.InferOutput<typeof Listing>;
export const LISTINGS: ShelfKind<Listing> = { prefix: 'link/', format: 1, schema: Listing };

const VIEWS: ShelfKind<LinkView> = { prefix: 'view/', format: 1, schema: LinkViewSchema };
const RECORDERS: ShelfKind<string> = { prefix: 'recorder/', format: 1, schema: v.string() };
const KEY = 'current';

export const hasEnded = () => new ApiError('link_ended', 'This link has ended. Ask for a new one.');

export function createHeldLink(device: Device, id: string, secret: string, publish: () => void) {
  const listings = createShelf(device, LINKS, LISTINGS);
  const views = createShelf(device, cacheVault(id), VIEWS);
  const recorders = createShelf(device, cacheVault(id), RECORDERS);
  const status = () => listings.items.get(id)?.status ?? null;
  const view = () => (status() === 'ended' ? null : (views.items.get(KEY) ?? null));

  const store: UserStore = {
    device,
    userId: id,
    locked: (work) => device.lock(LINKS, () => work().finally(publish)),
    whileSignedIn: (work) =>
      store.locked(async () => {
        await reread();
        if (view()) return work();
        throw hasEnded();
      }),
  };
  const drafts = createDrafts(store, () => false);

  function forget() {
    views.items.clear();
    recorders.items.clear();
    drafts.forget();
  }

  async function reread() {
    await Promise.all([listings.reread([id]), views.reread([KEY]), recorders.reread([KEY])]);
    if (status() === 'ended') forget();
  }

  async function become(next: Listing['status']) {
    if (next !== status()) await listings.keep(id, { secret, status: next });
  }

  const change = (work: () => Promise<void>) => store.locked(() => reread().then(work));

  return {
    store,
    drafts,
    status,
    view,
    recorder: () => recorders.items.get(KEY) ?? null,
    /** The caller holds the lock. */
    reread,
    setRecorder: (name: string) => store.whileSignedIn(() => recorders.keep(KEY, name)),
    show: (fetched: LinkView) =>
      change(async () => {
        if (JSON.stringify(fetched) !== JSON.stringify(view())) await views.keep(KEY, fetched);
        await become('ready');
        await drafts.load();
      }),
    pause: () => change(() => become('paused')),
    end: () =>
      change(async () => {
        forget();
        try {
          await Promise.all([device.storage.destroy(cacheVault(id)), wipeDrafts(device, id)]);
        } finally {
          await become('ended');
        }
      }),
  };
}
