import { ApiError } from '../api/error';
import type { Device } from '../device';
import { createObservable, type Observable } from '../observable';
import { MOST_WRONG_TRIES, pinProblem } from './pin';
import { isAboutToLock, isProven, unlocked, type IdleMinutes, type Watch } from './rules';
import { createLockStore, type Setup } from './stored';
import { createWatcher } from './watcher';

export interface LockStatus extends Pick<Watch, 'stage' | 'openLessons'> {
  idleMinutes: IdleMinutes;
  isAboutToLock: boolean;
  /** What this kind of device unlocks with, besides a sign-in. */
  key: 'pin' | 'passcode';
  isKeySet: boolean;
  triesLeft: number;
  /** Whether the PIN may be changed, and the idle time lengthened. */
  isProven: boolean;
  isOfferDismissed: boolean;
}

const NOT_STORED = 'This device couldn’t store that. Free up some space, then try again.';
const NOT_PROVEN = 'Confirm that it’s you first.';

export type ScreenLock = ReturnType<typeof createScreenLock>['forScreens'];

/** One user's lock, shared by every tab. It sets no timers: the app calls `check`. It never holds back the queue. */
export function createScreenLock(device: Device, userId: string) {
  const { clock, hashPin, passcode, newId } = device;
  const store = createLockStore(device, userId);
  const watcher = createWatcher(device, store, publish);
  const status = createObservable(statusNow());

  function statusNow(): LockStatus {
    const watch = watcher.current();
    const { idleMinutes, pin, wrongTries, hasPasscode, isOfferDismissed } = store.setup();
    return {
      stage: watch.stage,
      openLessons: watch.openLessons,
      idleMinutes,
      isAboutToLock: isAboutToLock(watch, idleMinutes, clock.now()),
      key: passcode ? 'passcode' : 'pin',
      isKeySet: passcode ? hasPasscode : pin !== null,
      triesLeft: MOST_WRONG_TRIES - wrongTries,
      isProven: isProven(watch, clock.now()),
      isOfferDismissed,
    };
  }

  function publish() {
    const next = statusNow();
    if (JSON.stringify(next) !== JSON.stringify(status.get())) status.set(next);
  }

  const afresh = <Result>(work: () => Promise<Result>) => store.afresh(work).finally(publish);
  const changeSetup = (change: Partial<Setup>) =>
    store.changeSetup(change).catch(() => Promise.reject(new ApiError('internal', NOT_STORED)));

  function requireProof() {
    if (!isProven(watcher.current(), clock.now())) throw new ApiError('forbidden', NOT_PROVEN);
  }

  /** Unlocking is no proof, or the lock could be changed by whoever came by just afterward. */
  function letIn() {
    const [watch, now] = [watcher.current(), clock.now()];
    return store.keepWatch(
      watch.stage === 'awake' ? { ...watch, provenAt: now } : unlocked(newId(), now, false),
    );
  }

  const load = () => afresh(async () => undefined);
  const stopListening = device.tabs.listen((change) => {
    if (store.isAbout(change)) load().catch(() => undefined);
  });

  return {
    forScreens: {
      status: status as Observable<LockStatus>,
      check: watcher.check,
      /** For when the app is hidden or shown: stores the last activity, and reads the other tabs'. */
      catchUp: () => watcher.update(),
      noteActivity: watcher.noteActivity,
      lockNow: watcher.lockNow,

      /** Says whether it was right. The try is counted before it is checked, so closing the page saves none. */
      enterPin: (typed: string) =>
        afresh(async () => {
          const { pin, wrongTries } = store.setup();
          if (!pin || !hashPin || wrongTries >= MOST_WRONG_TRIES) return false;
          await changeSetup({ wrongTries: wrongTries + 1 });
          if ((await hashPin(typed, pin.salt)) !== pin.hash) return false;
          await changeSetup({ wrongTries: 0 });
          await letIn();
          return true;
        }),

      /** Asks for the phone's own face, finger or passcode, and says whether it was given. */
      async askForPasscode(prompt: string) {
        if (!passcode || !store.setup().hasPasscode) return false;
        if (!(await passcode.isSet())) {
          await afresh(() => changeSetup({ hasPasscode: false }));
          return false;
        }
        const isOwner = await passcode.ask(prompt);
        if (isOwner) await afresh(letIn);
        return isOwner;
      },

      setPin: (pin: string) =>
        afresh(async () => {
          requireProof();
          if (!hashPin || pinProblem(pin)) throw new ApiError('invalid', 'That can’t be used as a PIN.');
          const salt = newId();
          await changeSetup({ pin: { salt, hash: await hashPin(pin, salt) }, wrongTries: 0 });
        }),

      setIdleMinutes: (idleMinutes: IdleMinutes) =>
        afresh(async () => {
          if (idleMinutes > store.setup().idleMinutes) requireProof();
          await changeSetup({ idleMinutes });
        }),

      dismissOffer: () => afresh(() => changeSetup({ isOfferDismissed: true })),

      /** Only while awake, so that a lock can't be used to open another lesson. */
      async setLessonOpen(path: string, isOpen: boolean) {
        if (watcher.current().stage !== 'awake') return;
        // The phone may sleep through the idle time before this is stored.
        await watcher.update((watch) => {
          if (watch.stage === 'locked' || watch.openLessons.includes(path) === isOpen) return watch;
          const others = watch.openLessons.filter((other) => other !== path);
          return { ...watch, openLessons: isOpen ? [...others, path] : others };
        });
      },
    },
    load,
    close: stopListening,
  };
}
