import { ACCOUNT_HEADER } from '@iep/domain';
import { accessLogActions } from './access-log/actions';
import { createDeviceEvents } from './access-log/device-events';
import { accountActions } from './actions/account';
import { createBilling } from './actions/billing';
import { importActions } from './actions/imports';
import { createOnline } from './actions/online';
import { plannerActions } from './actions/planner';
import { reportActions } from './actions/reports';
import { studentActions } from './actions/students';
import { teamActions } from './actions/team';
import type { Send } from './api/api';
import { createConnection } from './api/connection';
import { ApiError, hasCode } from './api/error';
import { routes } from './api/routes';
import { createCache } from './cache/cache';
import { createRefresher } from './cache/refresh';
import { coalesce } from './coalesce';
import type { Device, StoredChange } from './device';
import { createDrafts } from './drafts';
import { createObservable, type Observable } from './observable';
import { createQueue, type EntryChange } from './queue/queue';
import { createScreenLock } from './screen-lock/screen-lock';
import type { Owner } from './session/owner';
import { STORE_LOCK } from './store/shelf';
import type { UserStore } from './store/user-store';
import { createViewer, EMPTY_VIEW, type View } from './view';

export type Workspace = ReturnType<typeof createWorkspace>;

const ignore = () => undefined;

/**
 * One user's cache, queue and drafts, from sign-in to sign-out. A save that was under way can still land after
 * that, and `showInSuccessor` then tells whichever workspace has taken this one's place.
 */
export function createWorkspace(device: Device, owner: Owner, showInSuccessor: () => unknown) {
  const view = createObservable(EMPTY_VIEW);
  let isOpen = true;
  let refreshFailed = false;

  const publish = (): void => view.set(isOpen ? buildView(refreshFailed) : EMPTY_VIEW);
  const store: UserStore = {
    device,
    userId: owner.userId,

    locked: (work) =>
      device.lock(STORE_LOCK, () => work().finally(() => (isOpen ? publish() : showInSuccessor()))),
    whileSignedIn: (work) =>
      store.locked(async () => {
        if (isOpen && (await owner.isSignedIn())) return work();
        throw new ApiError('signed_out', 'You have signed out.');
      }),
  };
  const connection = createConnection(device, { [ACCOUNT_HEADER]: owner.userId }, owner.token, publish);
  const send: Send = (call) =>
    owner
      .whileAllowed(() => connection.send(call))
      .catch(async (error: unknown) => {
        // The screens then offer the paywall or the authenticator's setup, and not the same change again.
        if (hasCode(error, 'lapsed', 'needs_authenticator'))
          await owner.updateAccount(() => connection.send(routes.account()), 'poll').catch(ignore);
        throw error;
      });
  const cache = createCache(store);
  const queue = createQueue(store, {
    get: (id) => cache.copies.get(id)?.record,
    hasEntry: cache.hasEntry,
    reread: (id) => cache.reread([id]),
  });
  const drafts = createDrafts(store, (studentId) => cache.missing.has(studentId));
  const screenLock = createScreenLock(device, owner.userId);
  const refresher = createRefresher(store, send, cache, queue, drafts);
  const buildView = createViewer(connection, cache, queue);

  const sendQueue = coalesce(async () => {
    const refusedStudents = await queue.drain(send);
    // Not awaited, so that a slow refresh never holds back the next entry.
    for (const id of refusedStudents) void refresher.refreshStudent(id).catch(ignore);
  });
  const showSent = coalesce(() => refresher.refreshStudents(queue.studentsAwaitingRefresh()));
  const sendSoon = () => void sendQueue().then(showSent).catch(ignore);
  const changeEntries = (changes: EntryChange[]) => queue.changeEntries(changes).then(sendSoon);
  const online = createOnline(send, cache, refresher, queue, sendQueue);
  const billing = createBilling(device, owner, send, queue, sendSoon);

  const events = createDeviceEvents(device, owner.userId, send, () => isOpen);

  const showAccount = () => billing.checkEntitlements().catch(ignore);

  const refresh = coalesce(async () => {
    try {
      void drafts.flush();
      // Takes in what a tab queued just before it was closed. This also notices the 30-day lock.
      await store.locked(queue.load);
      await sendQueue().catch((error: unknown) => {
        if (hasCode(error, 'unreachable', 'signed_out')) throw error;
      });
      void events.sendAll();
      await refresher.refreshCaseload();
      refreshFailed = false;
      await showAccount();
    } catch {
      refreshFailed = true;
    }
    publish();
  });

  return {
    id: device.newId(),
    view: view as Observable<View>,
    billing,
    entitlement: owner.entitlement,
    drafts: drafts.forScreens,
    screenLock: screenLock.forScreens,
    actions: {
      ...accountActions(owner, { ...connection, send }, () => sendQueue().finally(events.sendAll)),
      ...accessLogActions(events, send),
      ...studentActions(online, async () => owner.isFamilyOnly() && showAccount()),
      ...teamActions(online, owner.userId, showAccount),
      ...reportActions(online, send),
      ...importActions(online, send, cache, showAccount),
      ...plannerActions(online, owner.userId),
      /** All or nothing on disk, then sent in this order. */
      changeEntries,
      retryRefused: (entryId: string) => queue.retry(entryId).then(sendSoon),
      discardRefused: queue.discard,
      refresh,
    },
    /** Never rejects. */
    pollStudent: (id: string) => refresher.refreshStudent(id).catch(ignore),

    /** The caller holds the store's lock. */
    async load() {
      await Promise.all([cache.load(), drafts.load(), screenLock.load()]);
      await queue.load();
      publish();
    },
    /** Takes in what another tab stored. The caller holds the store's lock. */
    async takeIn(stored: StoredChange) {
      for (const part of [cache, queue]) await part.takeIn(stored);
      publish();
    },
    /** The caller holds the store's lock. */
    rereadQueue: () => queue.load().then(publish, ignore),
    renew: connection.renew,
    rereadLock: screenLock.load,
    close() {
      isOpen = false;
      connection.close();
      drafts.close();
      screenLock.close();
      publish();
    },
  };
}
