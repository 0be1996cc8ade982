import type { Account } from '@iep/domain';
import type { Device } from './device';
import { isAboutDrafts } from './drafts';
import { createLinks } from './link/links';
import { createObservable, type Observable } from './observable';
import { isAboutScreenLock } from './screen-lock/stored';
import { createAuth } from './session/auth';
import { createOwner } from './session/owner';
import { createSessionStore, type SignIn } from './session/stored';
import { STORE_LOCK } from './store/shelf';
import { createUpdates } from './updates';
import { createWorkspace, type Workspace } from './workspace';

export type ClientSession =
  | { status: 'signed-out'; wasAccountDeleted?: boolean }
  | { status: 'signed-in'; account: Account; workspace: Workspace };

export type Client = Awaited<ReturnType<typeof openClient>>;

const SIGNED_OUT: ClientSession = { status: 'signed-out' };

/** Resolves once everything stored is in memory. It sets no timers: the app says when to refresh. */
export async function openClient(device: Device) {
  const sessions = createSessionStore(device);
  const session = createObservable(SIGNED_OUT);
  const locked = (work: () => Promise<void>) => device.lock(STORE_LOCK, work);
  let open: { signIn: SignIn; workspace: Workspace } | null = null;
  let isClosed = false;
  const updates = createUpdates(device);
  const links = createLinks(device);
  const { finishSignOuts, forgetUser, revoke, ...auth } = createAuth(device, sessions, follow);

  /** Shows the stored session, whichever tab stored it. The caller holds the store's lock. */
  async function follow() {
    const { current: signIn } = await sessions.read();
    if (isClosed) return;
    if (open && open.signIn.stayId !== signIn?.stayId) {
      open.workspace.close();
      open = null;
      session.set(SIGNED_OUT);
    }
    if (!signIn || signIn === open?.signIn) return;
    const workspace =
      open?.workspace ??
      createWorkspace(
        device,
        createOwner(device, sessions, signIn, { follow, forgetUser: showDeletion, revoke }),
        () => open?.workspace.rereadQueue(),
      );
    if (!open) await workspace.load();
    else if (open.signIn.id !== signIn.id) {
      workspace.renew(signIn.token);
      void workspace.actions.refresh();
      await workspace.rereadLock();
    }
    open = { signIn, workspace };
    session.set({ status: 'signed-in', account: signIn.account, workspace });
  }

  async function showDeletion(userId: string) {
    await forgetUser(userId);
    if (!open) session.set({ status: 'signed-out', wasAccountDeleted: true });
  }

  const stopListening = device.tabs.listen((change) => {
    if (isAboutDrafts(change) || isAboutScreenLock(change)) return;
    const takeIn = async () => (sessions.isAbout(change) ? follow() : open?.workspace.takeIn(change));
    // The next refresh makes up for a failure here.
    locked(takeIn).catch(() => undefined);
  });

  function close() {
    isClosed = true;
    stopListening();
    updates.close();
    links.close();
    open?.workspace.close();
  }

  await locked(() => updates.load().then(follow)).catch((error: unknown) => {
    close();
    throw error;
  });

  return {
    session: session as Observable<ClientSession>,
    auth,
    updates,
    links,

    /** Does everything that is waiting for the server. Never rejects. */
    async refresh() {
      await locked(follow).catch(() => undefined);
      await Promise.all([finishSignOuts(), open?.workspace.actions.refresh(), links.catchUp()]);
    },
    close,
  };
}
