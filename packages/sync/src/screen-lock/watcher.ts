import type { Device } from '../device';
import { locked, watchAt, withActivity, type Watch } from './rules';
import type { LockStore } from './stored';

/** Activity is stored this often. Other tabs, and the next launch, lock that much too soon at most. */
const STORE_EVERY = 15_000;

/** The stored watch, with what this tab has seen since. A lock shows at once, and is stored afterward. */
export function createWatcher({ clock }: Device, store: LockStore, publish: () => void) {
  let seen = { unlockId: '', latest: -Infinity, activeAt: -Infinity, isLockAsked: false };
  let isStoring = false;

  function current(): Watch {
    const [watch, now] = [store.watch(), clock.now()];
    if (seen.unlockId !== watch.unlockId)
      seen = { unlockId: watch.unlockId, latest: now, activeAt: -Infinity, isLockAsked: false };
    seen.latest = Math.max(seen.latest, now);
    if (seen.isLockAsked) return locked(watch);
    return watchAt(withActivity(watch, seen.activeAt), store.setup().idleMinutes, now, seen.latest);
  }

  /** Reads the disk first, since a tab that slept may have missed another's activity. Never rejects. */
  const update = (change: (watch: Watch) => Watch = (watch) => watch) =>
    store
      .afresh(async () => {
        const next = change(current());
        if (JSON.stringify(next) !== JSON.stringify(store.watch())) await store.keepWatch(next);
      })
      .catch(() => undefined)
      .then(publish);

  function check() {
    const [watch, stored] = [current(), store.watch()];
    const isUnstored = watch.activeAt > stored.activeAt && clock.now() - stored.activeAt >= STORE_EVERY;
    publish();
    if (isStoring || (watch.stage === stored.stage && !isUnstored)) return;
    isStoring = true;
    void update().then(() => (isStoring = false));
  }

  return {
    current,
    update,
    check,
    noteActivity() {
      // The first touch after a long sleep must meet the lock, and not put it off.
      if (current().stage === 'awake') seen.activeAt = clock.now();
      check();
    },
    lockNow() {
      current();
      seen.isLockAsked = true;
      publish();
      return update(locked);
    },
  };
}
