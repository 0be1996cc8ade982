import {
  PROVIDERS,
  SESSION_KIND_HEADER,
  type ChallengeReply,
  type CodeRequest,
  type CodeSignIn,
  type PasswordChange,
  type PasswordReset,
  type PasswordSignIn,
  type ProviderSignIn,
  type ProviderStart,
  type SecondStep,
  type SignInOutcome,
  type SignInReply,
} from '@iep/domain';
import { eventsVault } from '../access-log/device-events';
import { createApi } from '../api/api';
import { credentialHeaders } from '../api/connection';
import { ApiError, hasCode } from '../api/error';
import { routes, type Call } from '../api/routes';
import type { Device } from '../device';
import { forgetScreenLock, unlockBySignIn } from '../screen-lock/stored';
import { queueVault, STORE_LOCK } from '../store/shelf';
import { wipe, type SessionStore } from './stored';

/** Held while a request may change the cookie, so that an old sign-out cannot end a new sign-in. */
const AUTH_LOCK = 'auth';

const NOT_STORED = 'This device couldn’t store your sign-in. Free up some space, then try again.';
const NOT_WIPED = 'This device couldn’t remove everything that it stored. Clear this app’s data to be sure.';

/** `follow` makes the app show the stored session, and is called with the store's lock held. */
export function createAuth(device: Device, sessions: SessionStore, follow: () => Promise<void>) {
  const locked = <Result>(work: () => Promise<Result>) => device.lock(STORE_LOCK, work);

  const post = <Reply>(call: Call<Reply>, headers: Record<string, string> = {}) =>
    createApi(device, () => headers)
      .send(call)
      .catch((error: unknown) => {
        if (!hasCode(error, 'unreachable')) throw error;
        throw new ApiError('unreachable', 'Can’t reach sign-in. Check your connection and try again.');
      });

  async function endSignIns() {
    for (const token of (await locked(sessions.read)).toEnd) {
      await post(routes.signOut(), credentialHeaders(token)).catch((error: unknown) => {
        if (!hasCode(error, 'signed_out')) throw error;
      });
      await locked(async () => {
        const { current, toEnd } = await sessions.read();
        await sessions.write({ current, toEnd: toEnd.filter((other) => other !== token) });
      });
    }
  }

  async function storeSignIn({ account, token }: SignInReply) {
    const { current, toEnd } = await sessions.read();
    const isSameUser = current?.account.id === account.id;
    if (current && !isSameUser) await wipe(device, current.account.id);
    await unlockBySignIn(device, account.id);
    const id = device.newId();
    await sessions.write({
      current: {
        stayId: isSameUser ? current.stayId : id,
        id,
        account,
        checkedAt: device.clock.now(),
        token: token ?? null,
      },
      // The new cookie has replaced the old one, so only tokens are left to end.
      toEnd: [...toEnd, current?.token].filter((old) => typeof old === 'string'),
    });
    await follow();
  }

  const wantsToken = device.sessionKind === 'token';
  const kindHeaders: Record<string, string> = wantsToken ? { [SESSION_KIND_HEADER]: 'token' } : {};

  /** Resolves with null once signed in, or with the challenge that `finishSignIn` must answer. */
  const signIn = (call: Call<SignInOutcome>) =>
    device.lock(AUTH_LOCK, async (): Promise<ChallengeReply | null> => {
      // This is the last moment at which the browser holds the old cookie.
      if (!wantsToken) await endSignIns().catch(() => undefined);
      const reply = await post(call, kindHeaders);
      if ('challenge' in reply) return reply;
      await locked(() => storeSignIn(reply)).catch(() =>
        Promise.reject(new ApiError('internal', NOT_STORED)),
      );
      // The token that this one replaces stops working now, and not at the next poll.
      if (wantsToken) await endSignIns().catch(() => undefined);
      return null;
    });

  /** Tells the server of sign-outs that it has not heard of. Never rejects. */
  const finishSignOuts = () => device.lock(AUTH_LOCK, endSignIns).catch(() => undefined);

  async function storeSignOut() {
    const { current, toEnd } = await sessions.read();
    try {
      // Wiping comes first: it frees space, and an app killed halfway has not yet said "signed out".
      if (current) await wipe(device, current.account.id);
    } finally {
      await sessions.signOut(current ? [...toEnd, current.token] : toEnd);
      await follow();
    }
  }

  /** A late answer to an earlier sign-in says nothing about this one. */
  async function storeRevocation(signInId: string) {
    if ((await sessions.read()).current?.id === signInId) await storeSignOut();
  }

  /** The server has already ended every sign-in of a deleted account. */
  async function storeDeletion(userId: string) {
    const { current, toEnd } = await sessions.read();
    try {
      await wipe(device, userId)
        .finally(() => device.storage.destroy(queueVault(userId)))
        .finally(() => forgetScreenLock(device, userId));
    } finally {
      if (current?.account.id === userId) await sessions.signOut(toEnd);
      await follow();
      // Only now has the workspace stopped writing events.
      await device.lock(eventsVault(userId), () => device.storage.destroy(eventsVault(userId)));
    }
  }

  const wiping = (work: () => Promise<void>) =>
    locked(work).catch(() => Promise.reject(new ApiError('internal', NOT_WIPED)));

  return {
    requestCode: (input: CodeRequest) => post(routes.requestCode(input)),
    signInWithCode: (input: CodeSignIn) => signIn(routes.signInWithCode(input)),
    signInWithPassword: (input: PasswordSignIn) => signIn(routes.signInWithPassword(input)),
    setPassword: (input: PasswordReset) => signIn(routes.setPassword(input)),
    changePassword: (input: PasswordChange) => signIn(routes.changePassword(input)),
    finishSignIn: (input: SecondStep) => signIn(routes.finishSignIn(input)),
    async listProviders() {
      const { providers } = await post(routes.providers());
      return PROVIDERS.filter((known) => providers.includes(known));
    },
    startWithProvider: (input: ProviderStart) => post(routes.startWithProvider(input), kindHeaders),
    signInWithProvider: (input: ProviderSignIn) => signIn(routes.signInWithProvider(input)),
    signOut: () => wiping(storeSignOut).finally(() => void finishSignOuts()),
    finishSignOuts,
    revoke: (signInId: string) => wiping(() => storeRevocation(signInId)),
    forgetUser: (userId: string) => wiping(() => storeDeletion(userId)),
  };
}
